import { ieltsEquivalent, isToeflBand, toeflOutOf120 } from "../eligibility/concordance.ts";
import type { EnglishScore } from "../eligibility/concordance.ts";
import { GRADE_MARGIN, judgeEnglish, judgeGrade } from "../eligibility/criteria.ts";
import { formatScore } from "../eligibility/score-scale.ts";
import { hundredths } from "../eligibility/typed-number.ts";
import { wordReason } from "../eligibility/word-reason.ts";
import { isImplausibleFee } from "../institutes/fee.ts";
import type { Institute } from "../institutes/institute.ts";
import { formatMoney } from "../money/format-money.ts";
import { convert } from "../money/rates.ts";
import type { Rates } from "../money/rates.ts";
import type { Closeness } from "./fields-of-study.ts";

export const PARTS = ["grade", "english", "budget", "field"] as const;
export type Part = (typeof PARTS)[number];
export const WEIGHTS: Record<Part, number> = { grade: 40, english: 30, budget: 20, field: 10 };

/** How one part of an institute suits a student. */
export interface Fit {
  points: number;
  /** The institute has not stated what this part goes by. */
  isAssumed: boolean;
  /** Worded on demand, since only the top few of many thousands are shown. */
  reason: () => string;
}

/** Full points with no shortfall, falling evenly to none at `reach`. Any shortfall costs a point. */
function fading(weight: number, shortfall: number, reach: number): number {
  if (shortfall <= 0) return weight;
  return Math.max(0, Math.floor((weight * (reach - shortfall)) / reach));
}

const USUAL_MINIMUM = ". That is the destination's usual minimum; its own is unknown";

export function gradeFit(grade: number, own: number | null, usual: number): Fit {
  const minimum = own ?? usual;
  const shortfall = hundredths(minimum) - hundredths(grade);
  return {
    points: fading(WEIGHTS.grade, shortfall, hundredths(2 * GRADE_MARGIN)),
    isAssumed: own === null,
    reason: () =>
      wordReason(judgeGrade(grade, minimum).reason) + (own === null ? USUAL_MINIMUM : ""),
  };
}

const ENGLISH_POINTS = {
  eligible: WEIGHTS.english,
  borderline: WEIGHTS.english / 2,
  not_eligible: 0,
};
/** What half an IELTS band spans on each scale, around the minimums that institutes set. */
const HALF_BAND = { IELTS: 0.5, TOEFL: 10, PTE: 8 };

function againstOwnMinimum({ test, score }: EnglishScore, minimum: number): Fit {
  const scaled = test === "TOEFL" ? toeflOutOf120 : Number;
  const shortfall = scaled(minimum) - scaled(score);
  const areBands = [score, minimum].map((each) => isToeflBand({ test, score: each }));
  const isClose = areBands.every(Boolean) ? minimum - score <= 0.5 : shortfall <= HALF_BAND[test];
  const estimate = areBands[0] === areBands[1] ? "" : ", an estimate across TOEFL's two scales";
  const standing = shortfall <= 0 ? "meets" : "below";
  return {
    points: ENGLISH_POINTS[shortfall <= 0 ? "eligible" : isClose ? "borderline" : "not_eligible"],
    isAssumed: false,
    reason: () =>
      `${test} ${standing} ${formatScore(test, minimum)}: you have ${formatScore(test, score)}${estimate}`,
  };
}

/** The institute's minimum as an IELTS band, and the test that it was converted from, if another. */
function ownBand(own: Institute["min_english"]): { band: number; from: string } | undefined {
  for (const test of ["IELTS", "TOEFL", "PTE"] as const) {
    const score = own[test];
    const band = score === undefined ? null : ieltsEquivalent({ test, score });
    if (band === null) continue;
    return { band, from: test === "IELTS" ? "" : `. It asks for ${test} ${score}` };
  }
  return undefined;
}

/** An institute's own minimum for the student's test comes first, then the concordance, then the destination. */
export function englishFit(
  english: EnglishScore | null,
  own: Institute["min_english"],
  usualIelts: number,
): Fit {
  const direct = english ? own[english.test] : undefined;
  if (english && direct !== undefined) return againstOwnMinimum(english, direct);
  const stated = ownBand(own);
  const { outcome, reason } = judgeEnglish(english, stated?.band ?? usualIelts);
  return {
    points: ENGLISH_POINTS[outcome],
    isAssumed: !stated,
    reason: () => wordReason(reason) + (stated?.from ?? USUAL_MINIMUM),
  };
}

/** The share of the budget by which a fee must exceed it to earn nothing. */
const BUDGET_REACH = 0.5;

/** With how far the fee is from the budget, which is without end if that is unknown. */
export function budgetFit(
  budget: number,
  budgetCurrency: string,
  { tuition_per_year: fee, currency }: Pick<Institute, "tuition_per_year" | "currency">,
  rates: Rates,
): Fit & { distance: number } {
  const worth = fee === null ? null : convert(fee, currency, budgetCurrency, rates);
  if (fee === null || worth === null) {
    const reason = (): string =>
      fee === null
        ? "The fee is unknown: ask your counsellor"
        : `${formatMoney(fee, currency)} a year cannot be compared with a budget in ${budgetCurrency}`;
    return { points: WEIGHTS.budget / 2, isAssumed: true, distance: Infinity, reason };
  }
  const excess = worth - budget;
  return {
    points: fading(WEIGHTS.budget, excess, budget * BUDGET_REACH),
    isAssumed: false,
    distance: Math.abs(excess),
    reason() {
      const standing = excess <= 0 ? "within" : `${formatMoney(excess, budgetCurrency)} over`;
      const doubt = isImplausibleFee(fee, currency) ? ". That fee is unusual, so check it" : "";
      return `${formatMoney(fee, currency)} a year is ${standing} your budget${doubt}`;
    },
  };
}

const FIELD_POINTS = { same: WEIGHTS.field, related: 6, unknown: 3, other: 0 };

export function fieldFit(
  wanted: string,
  offered: readonly string[],
  closeness: (offered: string) => Closeness,
): Fit {
  const fit = (kind: keyof typeof FIELD_POINTS, reason: () => string): Fit => ({
    points: FIELD_POINTS[kind],
    isAssumed: kind === "unknown",
    reason,
  });
  if (wanted === "") return fit("same", () => "You asked for any field");
  if (offered.length === 0) {
    return fit("unknown", () => `Its fields are unknown: ask whether it teaches ${wanted}`);
  }
  const same = offered.find((field) => closeness(field) === "same");
  if (same) return fit("same", () => `Teaches ${same}`);
  const related = offered.find((field) => closeness(field) === "related");
  if (related) return fit("related", () => `Teaches ${related}, which is related to ${wanted}`);
  return fit("other", () => `Does not list ${wanted}`);
}
