import type { Criterion, Outcome } from "./assessment.ts";
import { ieltsEquivalent } from "./concordance.ts";
import type { EnglishScore } from "./concordance.ts";
import type { Reason } from "./reason.ts";
import { hundredths } from "./typed-number.ts";

export const GRADE_MARGIN = 5;
export const BAND_MARGIN = 0.5;
export const LONGEST_GAP_YEARS = 5;

/** A criterion whose reason is not yet in words. */
export type Judgement = Omit<Criterion, "reason"> & { reason: Reason };

function outcomeOf(shortfall: number, margin: number): Outcome {
  if (shortfall <= 0) return "eligible";
  return shortfall <= margin ? "borderline" : "not_eligible";
}

export function judgeGrade(grade: number, minimum: number): Judgement {
  const shortfall = (hundredths(minimum) - hundredths(grade)) / 100;
  return {
    outcome: outcomeOf(shortfall, GRADE_MARGIN),
    value: grade,
    limit: minimum,
    reason: { code: shortfall > 0 ? "grade_below" : "grade_meets", grade, minimum },
  };
}

export function judgeEnglish(english: EnglishScore | null, minimum: number): Judgement {
  if (!english) {
    const reason: Reason = { code: "no_english_test", minimum };
    return { outcome: "borderline", value: null, limit: minimum, reason };
  }
  const band = ieltsEquivalent(english);
  const outcome = band === null ? "not_eligible" : outcomeOf(minimum - band, BAND_MARGIN);
  const code = outcome === "eligible" ? "english_meets" : "english_below";
  return { outcome, value: band, limit: minimum, reason: { code, ...english, band, minimum } };
}

export function judgeGap(years: number): Judgement {
  const within = years <= LONGEST_GAP_YEARS;
  return {
    outcome: within ? "eligible" : "not_eligible",
    value: years,
    limit: LONGEST_GAP_YEARS,
    reason: { code: within ? "gap_within" : "gap_over", years, limit: LONGEST_GAP_YEARS },
  };
}
