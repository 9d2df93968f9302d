import type { Criterion, Outcome } from "./assessment.ts";
import {
  CONCORDANCE_DATES,
  ieltsEquivalent,
  isToeflBand,
  LOWEST_CONCORDED_BAND,
  toeflOutOf120,
} from "./concordance.ts";
import type { EnglishScore } from "./concordance.ts";
import { formatScore } from "./score-scale.ts";
import { hundredths } from "./typed-number.ts";

export const GRADE_MARGIN = 5;
export const BAND_MARGIN = 0.5;
export const LONGEST_GAP_YEARS = 5;

function outcomeOf(shortfall: number, margin: number): Outcome {
  if (shortfall <= 0) return "eligible";
  return shortfall <= margin ? "borderline" : "not_eligible";
}

function counted(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? "" : "s"}`;
}

export function judgeGrade(grade: number, minimum: number): Criterion {
  const shortfall = (hundredths(minimum) - hundredths(grade)) / 100;
  return {
    outcome: outcomeOf(shortfall, GRADE_MARGIN),
    value: grade,
    limit: minimum,
    reason:
      shortfall > 0
        ? `Grade below ${minimum}%: you have ${grade}%, ${counted(shortfall, "point")} short`
        : `Grade meets ${minimum}%: you have ${grade}%`,
  };
}

/** The student's score, with each step of its conversion. */
function describeEnglish(english: EnglishScore, band: number | null): string {
  const { test, score } = english;
  const reported = formatScore(test, score);
  if (test === "IELTS") return `you have ${reported}`;
  const ielts =
    band === null
      ? `less than IELTS ${LOWEST_CONCORDED_BAND.toFixed(1)}`
      : `IELTS ${band.toFixed(1)}`;
  const table = CONCORDANCE_DATES[test];
  return isToeflBand(english)
    ? `your TOEFL ${reported} on the 1-6 scale is at least ${toeflOutOf120(score)} out of 120, which gives an estimate of ${ielts} (${table})`
    : `your ${test} ${reported}${test === "TOEFL" ? " out of 120" : ""} converts to ${ielts} (${table})`;
}

export function judgeEnglish(english: EnglishScore | null, minimum: number): Criterion {
  const asked = minimum.toFixed(1);
  if (!english) {
    const reason = `No English test yet: you need IELTS ${asked} or its equivalent`;
    return { outcome: "borderline", value: null, limit: minimum, reason };
  }
  const band = ieltsEquivalent(english);
  const outcome = band === null ? "not_eligible" : outcomeOf(minimum - band, BAND_MARGIN);
  const standing = outcome === "eligible" ? "meets" : "below";
  const reason = `IELTS ${standing} ${asked}: ${describeEnglish(english, band)}`;
  return { outcome, value: band, limit: minimum, reason };
}

export function judgeGap(years: number): Criterion {
  const within = years <= LONGEST_GAP_YEARS;
  return {
    outcome: within ? "eligible" : "not_eligible",
    value: years,
    limit: LONGEST_GAP_YEARS,
    reason: `Study gap ${within ? "within" : "over"} ${LONGEST_GAP_YEARS} years: you have ${counted(years, "year")}`,
  };
}
