import { z } from "zod";
import { idField } from "../contract/fields.ts";
import { destinationSchema } from "../destinations/destination.ts";
import { targetLevelSchema } from "../eligibility/target-level.ts";

/** A figure that the institute has not stated is null or absent, never zero. */
export const instituteSchema = z.object({
  id: idField,
  name: z.string(),
  destination: destinationSchema,
  city: z.string(),
  levels: z.array(targetLevelSchema),
  fields: z.array(z.string()),
  min_grade_pct: z.number().nullable(),
  min_english: z.partialRecord(z.enum(["IELTS", "TOEFL", "PTE"]), z.number()),
  tuition_per_year: z.number().nullable(),
  currency: z.string(),
});
export type Institute = z.infer<typeof instituteSchema>;

/** Enough of an institute to name it. */
export const instituteLabelSchema = instituteSchema.pick({
  id: true,
  name: true,
  destination: true,
  city: true,
});
export type InstituteLabel = z.infer<typeof instituteLabelSchema>;
