import { plural, t } from "@lingui/core/macro";
import type { Assessment, Outcome } from "@overseas/domain/eligibility/assessment";
import { isToeflBand } from "@overseas/domain/eligibility/concordance";
import type { EducationLevel } from "@overseas/domain/eligibility/education-level";
import {
  englishScoreOf,
  type QualificationFacts,
} from "@overseas/domain/eligibility/qualification";
import { formatScore } from "@overseas/domain/eligibility/score-scale";
import type { TargetLevel } from "@overseas/domain/eligibility/target-level";
import type { Option } from "@/ui/option";

export function outcomeLabel(outcome: Outcome): string {
  return { eligible: t`Eligible`, borderline: t`Borderline`, not_eligible: t`Not eligible` }[
    outcome
  ];
}

export function educationLabel(level: EducationLevel): string {
  return {
    secondary: t`Class X`,
    higher_secondary: t`Class XII`,
    diploma: t`Diploma`,
    bachelors: t`Bachelor's degree`,
    masters: t`Master's degree`,
  }[level];
}

export function levelLabel(level: TargetLevel): string {
  return { UG: t`Bachelor's (UG)`, PG: t`Master's (PG)`, diploma: t`Diploma` }[level];
}

export function shortLevelLabel(level: TargetLevel): string {
  return { UG: t`UG`, PG: t`PG`, diploma: t`Diploma` }[level];
}

/** "IELTS 6.5", or that there is no score yet. */
export function englishLabel(facts: QualificationFacts): string {
  const english = englishScoreOf(facts);
  return english
    ? `${english.test} ${formatScore(english.test, english.score)}`
    : t`No English test`;
}

export function gapLabel(years: number): string {
  return plural(years, { 0: "No gap", one: "# year gap", other: "# year gap" });
}

/** "PG · 62% · IELTS 6.5 · 1 year gap", which wraps only between figures. */
export function summariseFacts(facts: QualificationFacts): string {
  const { target_level, grade_pct, gap_years } = facts;
  return [shortLevelLabel(target_level), `${grade_pct}%`, englishLabel(facts), gapLabel(gap_years)]
    .map((figure) => figure.replaceAll(" ", "\u00A0"))
    .join(" · ");
}

/** The reasons of an eligible result, cut to a line or two. */
export function summariseEligible({ criteria }: Assessment, facts: QualificationFacts): string {
  const grade = facts.grade_pct;
  const minimumGrade = criteria.grade.limit;
  const taken = englishScoreOf(facts);
  const score = englishLabel(facts);
  const band = criteria.english.limit.toFixed(1);
  const estimated = taken !== null && isToeflBand(taken);
  const converted = estimated
    ? t`${score} meets IELTS ${band}, by estimate`
    : t`${score} meets IELTS ${band}`;
  const english = taken?.test === "IELTS" ? t`${score} meets ${band}` : converted;
  return t`${grade}% meets ${minimumGrade}% · ${english}`;
}

/** Tests go by their own names. */
export function testOptions<Test extends string>(tests: readonly Test[]): Option<Test>[] {
  return tests.map((value) => ({ value, label: value === "none" ? t`None` : value }));
}
