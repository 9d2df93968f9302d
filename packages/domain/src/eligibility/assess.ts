import { OUTCOMES } from "./assessment.ts";
import type { Assessment, Criterion } from "./assessment.ts";
import { findCautions } from "./cautions.ts";
import type { EntryRules } from "./cautions.ts";
import { judgeEnglish, judgeGap, judgeGrade } from "./criteria.ts";
import type { Judgement } from "./criteria.ts";
import { englishScoreOf } from "./qualification.ts";
import type { QualificationFacts } from "./qualification.ts";
import type { Reason } from "./reason.ts";
import { describeRemedies, findRemedies } from "./remedies.ts";
import type { Threshold } from "./thresholds.ts";
import { wordReason } from "./word-reason.ts";

function stricterCountries(facts: QualificationFacts, { stricter = [] }: Threshold): Reason[] {
  const { grade_pct: grade, target_level: level } = facts;
  return stricter.map(({ country, min_grade_pct: minimum, also = null }) => {
    const meets = judgeGrade(grade, minimum).outcome === "eligible";
    return {
      code: meets ? "country_meets" : "country_below",
      country,
      level,
      grade,
      minimum,
      also,
    };
  });
}

function worded(judgement: Judgement): Criterion {
  return { ...judgement, reason: wordReason(judgement.reason) };
}

/** Whether a student can go to one destination at their target level, why, and what would help. */
export function assess(facts: QualificationFacts, guide: EntryRules, today: Date): Assessment {
  const { thresholds } = guide.entry;
  const threshold = thresholds[facts.target_level];
  const grade = judgeGrade(facts.grade_pct, threshold.min_grade_pct);
  const english = judgeEnglish(englishScoreOf(facts), threshold.min_ielts);
  const gap = judgeGap(facts.gap_years);
  const judged = [grade, english, gap];
  const outcome =
    OUTCOMES.findLast((worst) => judged.some((each) => each.outcome === worst)) ?? "eligible";
  const countries = stricterCountries(facts, threshold);
  const reason_codes = [...judged.map(({ reason }) => reason), ...countries];
  const remedies = outcome === "eligible" ? [] : findRemedies(facts, thresholds);
  return {
    destination: guide.destination,
    outcome,
    reasons: reason_codes.map(wordReason),
    reason_codes,
    criteria: { grade: worded(grade), english: worded(english), gap: worded(gap) },
    notes: countries.map(wordReason),
    cautions: findCautions(facts, guide, today),
    remedies,
    advice: outcome === "eligible" ? null : describeRemedies(remedies),
  };
}
