import { z } from "zod";
import { requiredText } from "../contract/fields.ts";
import { LOWEST_CONCORDED_BAND } from "./concordance.ts";
import { targetLevelSchema } from "./target-level.ts";

const PERCENTAGE = "Use a percentage from 0 to 100, with at most two decimals";
const BAND = `Use an IELTS band from ${LOWEST_CONCORDED_BAND} to 9, in halves`;

const minGradeField = z
  .number(PERCENTAGE)
  .min(0, PERCENTAGE)
  .max(100, PERCENTAGE)
  .multipleOf(0.01, PERCENTAGE);

const thresholdSchema = z.strictObject({
  min_grade_pct: minGradeField,
  min_ielts: z.number(BAND).min(LOWEST_CONCORDED_BAND, BAND).max(9, BAND).multipleOf(0.5, BAND),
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
