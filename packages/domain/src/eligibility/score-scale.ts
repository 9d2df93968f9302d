import { z } from "zod";

export const ENGLISH_TESTS = ["IELTS", "TOEFL", "PTE", "none"] as const;
export const englishTestSchema = z.enum(ENGLISH_TESTS, "Choose a test, or say you have none yet");
export const takenEnglishTestSchema = englishTestSchema.exclude(["none"]);
export type EnglishTest = z.infer<typeof takenEnglishTestSchema>;

export const APTITUDE_TESTS = ["GRE", "GMAT", "SAT", "none"] as const;
export const aptitudeTestSchema = z.enum(APTITUDE_TESTS, "Choose a test, or say you have none");

export type ScoredTest = EnglishTest | "GRE" | "GMAT" | "SAT";

/** Every score that one edition of a test can report. */
export interface ScoreScale {
  test: ScoredTest;
  min: number;
  max: number;
  step: number;
}

export const SCORE_SCALES = {
  ielts: { test: "IELTS", min: 0, max: 9, step: 0.5 },
  // First, because 1 to 6 fits both TOEFL scales and nobody applies with 6 out of 120.
  toefl_bands: { test: "TOEFL", min: 1, max: 6, step: 0.5 },
  toefl_120: { test: "TOEFL", min: 0, max: 120, step: 1 },
  pte: { test: "PTE", min: 10, max: 90, step: 1 },
  gre: { test: "GRE", min: 260, max: 340, step: 1 },
  gmat_classic: { test: "GMAT", min: 200, max: 800, step: 10 },
  gmat_focus: { test: "GMAT", min: 205, max: 805, step: 10 },
  sat: { test: "SAT", min: 400, max: 1600, step: 10 },
} as const satisfies Record<string, ScoreScale>;

/** What to tell someone whose score is on none of the test's scales. */
export const VALID_SCORES: Record<ScoredTest, string> = {
  IELTS: "IELTS bands run from 0 to 9 in halves, such as 6.5",
  TOEFL: "TOEFL is a whole number up to 120, or 1 to 6 in halves since January 2026",
  PTE: "PTE scores are whole numbers from 10 to 90",
  GRE: "GRE totals (Verbal plus Quantitative) are whole numbers from 260 to 340",
  GMAT: "GMAT totals run from 200 to 800 and end in 0, or 205 to 805 and end in 5 (Focus)",
  SAT: "SAT totals run from 400 to 1600 in tens",
};

export function isOnScale({ min, max, step }: ScoreScale, score: number): boolean {
  return score >= min && score <= max && Number.isInteger((score - min) / step);
}

/** The scale that a score was reported on; undefined if the test cannot give that score. */
export function scaleOf(test: ScoredTest, score: number): ScoreScale | undefined {
  return Object.values<ScoreScale>(SCORE_SCALES).find(
    (scale) => scale.test === test && isOnScale(scale, score),
  );
}

/** A score as its report prints it: bands keep their decimal, as in "6.0". */
export function formatScore(test: ScoredTest, score: number): string {
  return scaleOf(test, score)?.step === 0.5 ? score.toFixed(1) : String(score);
}
