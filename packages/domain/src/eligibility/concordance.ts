import { SCORE_SCALES, scaleOf } from "./score-scale.ts";
import type { EnglishTest } from "./score-scale.ts";

/** Which edition of each table is in use. docs/eligibility.md gives the sources. */
export const CONCORDANCE_DATES = { TOEFL: "2023-24 study", PTE: "July 2025 table" } as const;

/** The lowest score that counts as each IELTS band. Neither table goes below 5.0. */
const CONCORDANCE = [
  { IELTS: 5, TOEFL: 37, PTE: 31 },
  { IELTS: 5.5, TOEFL: 51, PTE: 39 },
  { IELTS: 6, TOEFL: 67, PTE: 47 },
  { IELTS: 6.5, TOEFL: 81, PTE: 55 },
  { IELTS: 7, TOEFL: 91, PTE: 63 },
  { IELTS: 7.5, TOEFL: 100, PTE: 71 },
  { IELTS: 8, TOEFL: 108, PTE: 79 },
  { IELTS: 8.5, TOEFL: 115, PTE: 86 },
  { IELTS: 9, TOEFL: 120, PTE: 90 },
] as const;
export const LOWEST_CONCORDED_BAND = CONCORDANCE[0].IELTS;

/** The lowest 0-120 score within each band of the scale that TOEFL has used since January 2026. */
const TOEFL_BANDS = [
  { band: 1, from: 0 },
  { band: 1.5, from: 12 },
  { band: 2, from: 24 },
  { band: 2.5, from: 34 },
  { band: 3, from: 44 },
  { band: 3.5, from: 58 },
  { band: 4, from: 72 },
  { band: 4.5, from: 86 },
  { band: 5, from: 95 },
  { band: 5.5, from: 107 },
  { band: 6, from: 114 },
] as const;

export interface EnglishScore {
  test: EnglishTest;
  score: number;
}

/** Whether this is TOEFL on the 1-6 scale, from which any conversion is an estimate. */
export function isToeflBand({ test, score }: EnglishScore): boolean {
  return scaleOf(test, score) === SCORE_SCALES.toefl_bands;
}

/** A TOEFL score of either scale as one out of 120. A band counts as its lowest score. */
export function toeflOutOf120(score: number): number {
  return TOEFL_BANDS.find(({ band }) => band === score)?.from ?? score;
}

/** The IELTS band that a score counts as; null for a TOEFL or PTE score below band 5.0. */
export function ieltsEquivalent({ test, score }: EnglishScore): number | null {
  if (test === "IELTS") return score;
  const points = test === "TOEFL" ? toeflOutOf120(score) : score;
  return CONCORDANCE.findLast((row) => row[test] <= points)?.IELTS ?? null;
}

/**
 * The lowest score that counts as an IELTS band, on the scale of the score that the
 * student has. It is the band itself when they have none, or their scale stops short of it.
 */
export function lowestScoreFor(ielts: number, like: EnglishScore | null): EnglishScore {
  const asIelts: EnglishScore = { test: "IELTS", score: ielts };
  const row = CONCORDANCE.find(({ IELTS }) => IELTS >= ielts);
  if (!like || like.test === "IELTS" || !row) return asIelts;
  if (!isToeflBand(like)) return { test: like.test, score: row[like.test] };
  const lowest = TOEFL_BANDS.find(({ from }) => from >= row.TOEFL);
  return lowest ? { test: "TOEFL", score: lowest.band } : asIelts;
}
