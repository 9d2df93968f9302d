import { z } from "zod";
import { takenEnglishTestSchema } from "./score-scale.ts";
import { targetLevelSchema } from "./target-level.ts";

const score = { test: takenEnglishTestSchema, score: z.number() };

/** Why an outcome is what it is, as a code with its values. `word-reason.ts` puts it in words. */
export const reasonSchema = z.discriminatedUnion("code", [
  z.object({
    code: z.enum(["grade_meets", "grade_below"]),
    grade: z.number(),
    minimum: z.number(),
  }),
  z.object({
    code: z.enum(["english_meets", "english_below"]),
    ...score,
    /** The score as an IELTS band; null below the concordance. */
    band: z.number().nullable(),
    minimum: z.number(),
  }),
  z.object({ code: z.literal("no_english_test"), minimum: z.number() }),
  z.object({ code: z.enum(["gap_within", "gap_over"]), years: z.number(), limit: z.number() }),
  z.object({
    code: z.enum(["country_meets", "country_below"]),
    country: z.string(),
    level: targetLevelSchema,
    grade: z.number(),
    minimum: z.number(),
    also: z.string().nullable(),
  }),
]);
export type Reason = z.infer<typeof reasonSchema>;

/** What a counsellor would warn of. A caution never changes an outcome. */
export const cautionSchema = z.discriminatedUnion("code", [
  z.object({
    code: z.literal("test_expiry"),
    test: takenEnglishTestSchema,
    lapses_on: z.string(),
    /** The month of the intake that it would miss; null if it has lapsed already. */
    intake: z.string().nullable(),
  }),
  z.object({ code: z.literal("low_section"), ...score, asked_band: z.number() }),
  z.object({ code: z.literal("backlogs"), count: z.number(), limit: z.number() }),
  z.object({ code: z.literal("higher_score"), ...score, asked: z.number(), band: z.number() }),
]);
export type Caution = z.infer<typeof cautionSchema>;
