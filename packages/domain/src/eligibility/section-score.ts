import type { EnglishScore } from "./concordance.ts";
import { isOnScale, SCORE_SCALES, scaleOf } from "./score-scale.ts";
import type { ScoreScale } from "./score-scale.ts";

const TOEFL_SECTIONS = 4;
const TOEFL_SECTION_SCALE: ScoreScale = { test: "TOEFL", min: 0, max: 30, step: 1 };

/** A TOEFL total out of 120 adds its sections up. Every other test marks them as it marks the whole. */
function sectionScaleOf({ test, score }: EnglishScore): ScoreScale | undefined {
  const scale = scaleOf(test, score);
  return scale === SCORE_SCALES.toefl_120 ? TOEFL_SECTION_SCALE : scale;
}

/** The total that a student would have if every section were this one. No table converts sections themselves. */
export function sectionAsTotal(overall: EnglishScore, section: number): EnglishScore {
  const isSummed = sectionScaleOf(overall) === TOEFL_SECTION_SCALE;
  return { test: overall.test, score: isSummed ? section * TOEFL_SECTIONS : section };
}

/** Why a figure cannot be the lowest section of an overall score; null if it can. */
export function whyNotLowestSection(overall: EnglishScore, section: number | null): string | null {
  const scale = sectionScaleOf(overall);
  if (!scale) return null;
  if (section === null || !isOnScale(scale, section)) {
    const steps = scale.step === 1 ? "in whole numbers" : "in halves";
    return `${overall.test} sections run from ${scale.min} to ${scale.max} ${steps}`;
  }
  // PTE's overall score is no mean of its sections, and can lie below them all.
  const isTooHigh =
    overall.test !== "PTE" && sectionAsTotal(overall, section).score > overall.score;
  return isTooHigh ? "That is too high to be the lowest section of your overall score" : null;
}
