import { z } from "zod";
import { idField, instantField } from "../contract/fields.ts";
import type { EnglishScore } from "./concordance.ts";
import { educationLevelSchema } from "./education-level.ts";
import { aptitudeTestSchema, englishTestSchema } from "./score-scale.ts";
import { targetLevelSchema } from "./target-level.ts";

export const qualificationSchema = z.object({
  id: idField,
  student_id: idField,
  /** Finished or in progress. */
  education_level: educationLevelSchema,
  grade_pct: z.number(),
  /** In the future for a course in progress. */
  passing_year: z.number(),
  english_test: englishTestSchema,
  english_score: z.number().nullable(),
  english_taken_on: z.string().nullable(),
  english_lowest_section: z.number().nullable(),
  aptitude_test: aptitudeTestSchema,
  aptitude_score: z.number().nullable(),
  gap_years: z.number(),
  /** Subjects failed at some attempt, cleared since or not. */
  backlogs: z.number().nullable(),
  target_level: targetLevelSchema,
  updated_at: instantField,
});
export type Qualification = z.infer<typeof qualificationSchema>;
/** What a student states about themselves. */
export type QualificationFacts = Omit<Qualification, "id" | "student_id" | "updated_at">;

/** A student's English score; null if they have taken no test. */
export function englishScoreOf({
  english_test: test,
  english_score: score,
}: Pick<QualificationFacts, "english_test" | "english_score">): EnglishScore | null {
  return test === "none" || score === null ? null : { test, score };
}
