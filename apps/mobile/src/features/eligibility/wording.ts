import { plural, t } from "@lingui/core/macro";
import type { Outcome } from "@overseas/domain/eligibility/assessment";
import type { EducationLevel } from "@overseas/domain/eligibility/education-level";
import {
  englishScoreOf,
  type QualificationFacts,
} from "@overseas/domain/eligibility/qualification";
import { formatScore } from "@overseas/domain/eligibility/score-scale";
import type { TargetLevel } from "@overseas/domain/eligibility/target-level";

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

/** "PG · 62% · IELTS 6.5", which wraps only between figures. */
export function summariseFacts(facts: QualificationFacts): string {
  return [shortLevelLabel(facts.target_level), `${facts.grade_pct}%`, englishLabel(facts)]
    .map((figure) => figure.replaceAll(" ", "\u00A0"))
    .join(" · ");
}
