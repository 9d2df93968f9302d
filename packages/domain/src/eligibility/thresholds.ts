import { z } from "zod";
import { requiredText } from "../contract/fields.ts";
import { LOWEST_CONCORDED_BAND } from "./concordance.ts";
import { scaleOf } from "./score-scale.ts";
import { targetLevelSchema } from "./target-level.ts";

const PERCENTAGE = "Use a percentage from 0 to 100, with at most two decimals";
const BAND = `Use an IELTS band from ${LOWEST_CONCORDED_BAND} to 9, in halves`;

const minGradeField = z
  .number(PERCENTAGE)
  .min(0, PERCENTAGE)
  .max(100, PERCENTAGE)
  .multipleOf(0.01, PERCENTAGE);

const bandField = z
  .number(BAND)
  .min(LOWEST_CONCORDED_BAND, BAND)
  .max(9, BAND)
  .multipleOf(0.5, BAND);

const thresholdSchema = z.strictObject({
  min_grade_pct: minGradeField,
  min_ielts: bandField,
  /** Countries within the destination that ask for more. They add a reason and decide nothing. */
  stricter: z
    .array(
      z.strictObject({
        country: requiredText(60, "Name the country"),
        min_grade_pct: minGradeField,
        /** What it wants besides the grade, to follow "It also asks for". */
        also: requiredText(200, "Say what else it asks for").optional(),
      }),
    )
    .max(10)
    .optional(),
});
export type Threshold = z.infer<typeof thresholdSchema>;

/** One destination's minimums at every level. */
export const thresholdsSchema = z.record(targetLevelSchema, thresholdSchema);
export type Thresholds = z.infer<typeof thresholdsSchema>;

/** What institutes typically ask besides the minimums. Each raises a caution and decides nothing. */
export const typicalAsksSchema = z.strictObject({
  /** How many IELTS bands a section may lie below the overall minimum. */
  section_margin: z.number().min(0).max(2).multipleOf(0.5),
  max_backlogs: z.int().min(0).max(50),
  /** Where an IELTS band takes a higher score in another test than the concordance gives. */
  higher_scores: z
    .array(
      z
        .strictObject({ ielts: bandField, test: z.enum(["TOEFL", "PTE"]), score: z.number() })
        .refine(({ test, score }) => scaleOf(test, score), {
          path: ["score"],
          error: "Use a score that the test can give",
        }),
    )
    .max(20),
});
