import type { Remedy } from "./assessment.ts";
import { lowestScoreFor } from "./concordance.ts";
import { judgeEnglish, judgeGap, judgeGrade, LONGEST_GAP_YEARS } from "./criteria.ts";
import { naturalNextLevels } from "./education-level.ts";
import { englishScoreOf } from "./qualification.ts";
import type { QualificationFacts } from "./qualification.ts";
import { formatScore } from "./score-scale.ts";
import type { TargetLevel } from "./target-level.ts";
import type { Thresholds } from "./thresholds.ts";

const LEVEL_PHRASES: Record<TargetLevel, string> = {
  UG: "a bachelor's",
  PG: "a master's",
  diploma: "a diploma",
};

function remedyAt(level: TargetLevel, facts: QualificationFacts, thresholds: Thresholds): Remedy {
  const { min_grade_pct, min_ielts } = thresholds[level];
  const english = englishScoreOf(facts);
  const gradeMeets = judgeGrade(facts.grade_pct, min_grade_pct).outcome === "eligible";
  const englishMeets = judgeEnglish(english, min_ielts).outcome === "eligible";
  return {
    target_level: level,
    grade_pct: gradeMeets ? null : min_grade_pct,
    english: englishMeets ? null : lowestScoreFor(min_ielts, english),
  };
}

/**
 * For a student who is not yet eligible: the least that would do at their own level, then
 * each other level that spares them the new grade or the retake. Nothing shortens a gap.
 */
export function findRemedies(facts: QualificationFacts, thresholds: Thresholds): Remedy[] {
  if (judgeGap(facts.gap_years).outcome !== "eligible") return [];
  const own = remedyAt(facts.target_level, facts, thresholds);
  const nearer = naturalNextLevels(facts.education_level)
    .filter((level) => level !== facts.target_level)
    .map((level) => remedyAt(level, facts, thresholds))
    .filter((other) => other.grade_pct === null && (own.grade_pct !== null || !other.english));
  return [own, ...nearer];
}

/** The student's qualifications as they would be after a remedy. */
export function withRemedy(facts: QualificationFacts, remedy: Remedy): QualificationFacts {
  return {
    ...facts,
    target_level: remedy.target_level,
    grade_pct: remedy.grade_pct ?? facts.grade_pct,
    english_test: remedy.english?.test ?? facts.english_test,
    english_score: remedy.english?.score ?? facts.english_score,
  };
}

function figuresOf({ grade_pct, english }: Remedy): string {
  return [
    grade_pct !== null && `${grade_pct}%`,
    english && `${english.test} ${formatScore(english.test, english.score)}`,
  ]
    .filter(Boolean)
    .join(" and ");
}

export function describeRemedies([own, ...others]: Remedy[]): string {
  if (!own) {
    return `No retake or other level would change this, because the gap is over ${LONGEST_GAP_YEARS} years. Your counsellor can tell you where work experience counts.`;
  }
  const sentences = [
    `With ${figuresOf(own)} you would be eligible.`,
    ...others.map((other) =>
      other.english
        ? `For ${LEVEL_PHRASES[other.target_level]}, ${figuresOf(other)} alone would do.`
        : `For ${LEVEL_PHRASES[other.target_level]} you already are.`,
    ),
  ];
  if (own.grade_pct !== null && others.length === 0) {
    sentences.push("No test retake or other level makes up for the grade, so ask your counsellor.");
  }
  return sentences.join(" ");
}
