import { z } from "zod";
import { idField, instantField } from "../contract/fields.ts";
import { destinationSchema } from "../destinations/destination.ts";
import { cautionSchema, reasonSchema } from "./reason.ts";
import { takenEnglishTestSchema } from "./score-scale.ts";
import { targetLevelSchema } from "./target-level.ts";

/** From best to worst. */
export const OUTCOMES = ["eligible", "borderline", "not_eligible"] as const;
const outcomeSchema = z.enum(OUTCOMES);
export type Outcome = z.infer<typeof outcomeSchema>;

const criterionSchema = z.object({
  /** The outcome if this were the only criterion. */
  outcome: outcomeSchema,
  /** The student's figure, in the unit of `limit`. Null for English that has no IELTS equivalent. */
  value: z.number().nullable(),
  /** A minimum percentage, a minimum IELTS band, or the most years of gap. */
  limit: z.number(),
  reason: z.string(),
});
export type Criterion = z.infer<typeof criterionSchema>;

/** Figures that would make the student eligible at a level. Null means that theirs will do. */
const remedySchema = z.object({
  target_level: targetLevelSchema,
  grade_pct: z.number().nullable(),
  english: z.object({ test: takenEnglishTestSchema, score: z.number() }).nullable(),
});
export type Remedy = z.infer<typeof remedySchema>;

export const assessmentSchema = z.object({
  destination: destinationSchema,
  outcome: outcomeSchema,
  /** The three criteria's reasons, then the notes. */
  reasons: z.array(z.string()),
  /** The same reasons, as codes with their values. */
  reason_codes: z.array(reasonSchema),
  criteria: z.object({ grade: criterionSchema, english: criterionSchema, gap: criterionSchema }),
  /** About countries within the destination that ask for more. */
  notes: z.array(z.string()),
  cautions: z.array(cautionSchema.and(z.object({ text: z.string() }))),
  /** The smallest change at the target level, then any other level that is nearer. */
  remedies: z.array(remedySchema),
  /** The remedies in words, or why there are none. Null when eligible. */
  advice: z.string().nullable(),
});
export type Assessment = z.infer<typeof assessmentSchema>;

/** An assessment of a student's saved qualifications. */
export const eligibilityResultSchema = assessmentSchema.extend({
  id: idField,
  student_id: idField,
  computed_at: instantField,
});
export type EligibilityResult = z.infer<typeof eligibilityResultSchema>;
