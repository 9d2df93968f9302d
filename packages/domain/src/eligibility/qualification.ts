import { z } from "zod";
import { idField, instantField } from "../contract/fields.ts";
import type { EnglishScore } from "./concordance.ts";
import { educationLevelSchema, whyUnreachable } from "./education-level.ts";
import { aptitudeTestSchema, englishTestSchema, scaleOf, VALID_SCORES } from "./score-scale.ts";
import type { ScoredTest } from "./score-scale.ts";
import { targetLevelSchema } from "./target-level.ts";
import { hundredths, readTypedNumber } from "./typed-number.ts";

const EARLIEST_PASSING_YEAR = 1960;
/** Long enough for someone in the first year of a medical degree. */
const MAX_YEARS_TO_PASSING = 6;
const MAX_GAP_YEARS = 60;
const HIGHEST_CGPA = 10;

const PERCENT = /(%|per ?cent)$/i;
const YEARS = /(years?|yrs?)$/i;
const CGPA_MARKS = /[cs]?gpa|[cs]pi|\/\s*(10|4)\b/i;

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
  aptitude_test: aptitudeTestSchema,
  aptitude_score: z.number().nullable(),
  gap_years: z.number(),
  target_level: targetLevelSchema,
  updated_at: instantField,
});
export type Qualification = z.infer<typeof qualificationSchema>;
/** What a student states about themselves. */
export type QualificationFacts = Omit<Qualification, "id" | "student_id" | "updated_at">;

type Typed = number | string;

function typedField(ask: string): z.ZodType<Typed, Typed> {
  return z.union([z.number(), z.string().max(40, ask)], ask);
}

/** A number as JSON or as typed. `read` answers with the number, or with what is wrong. */
function numberField(
  ask: string,
  read: (typed: Typed) => number | string,
): z.ZodType<number, Typed> {
  return typedField(ask).transform((typed, context) => {
    const reading = isBlank(typed) ? ask : read(typed);
    if (typeof reading === "number") return reading;
    context.addIssue({ code: "custom", message: reading });
    return z.NEVER;
  });
}

function isBlank(typed: Typed | null | undefined): boolean {
  return String(typed ?? "").trim() === "";
}

function readGrade(typed: Typed): number | string {
  if (CGPA_MARKS.test(String(typed))) {
    return "Is this a CGPA? Enter the percentage on your marksheet instead";
  }
  const grade = readTypedNumber(typed, { unit: PERCENT });
  if (grade === null || grade < 0 || grade > 100) {
    return "Enter a percentage from 0 to 100, such as 72.5";
  }
  return Math.abs(hundredths(grade)) / 100;
}

export function passingYears(): { earliest: number; latest: number } {
  return {
    earliest: EARLIEST_PASSING_YEAR,
    latest: new Date().getFullYear() + MAX_YEARS_TO_PASSING,
  };
}

function readPassingYear(typed: Typed): number | string {
  const year = readTypedNumber(typed);
  const { earliest, latest } = passingYears();
  return year !== null && Number.isInteger(year) && year >= earliest && year <= latest
    ? year
    : `Enter a year from ${earliest} to ${latest}`;
}

function readGap(typed: Typed): number | string {
  const years = readTypedNumber(typed, { unit: YEARS });
  return years !== null && Number.isInteger(years) && years >= 0 && years <= MAX_GAP_YEARS
    ? Math.abs(years)
    : `Enter whole years from 0 to ${MAX_GAP_YEARS}`;
}

/** The score meant by what was typed; null without a test, or if the test cannot give that score. */
export function readScore(
  test: ScoredTest | "none",
  typed: Typed | null | undefined,
): number | null {
  if (test === "none") return null;
  const score = readTypedNumber(typed ?? "", { grouped: test === "SAT" });
  return score !== null && scaleOf(test, score) ? Math.abs(score) : null;
}

/**
 * Whether a grade is low enough to be a CGPA. It is still a valid percentage, so the form
 * asks and the server accepts. Nothing converts one: universities' rules differ by nine points.
 */
export function looksLikeCgpa(typed: Typed): boolean {
  const grade = readTypedNumber(typed, { unit: PERCENT });
  return grade !== null && grade >= 0 && grade <= HIGHEST_CGPA;
}

const statedFields = z.object({
  education_level: educationLevelSchema,
  grade_pct: numberField("Enter the percentage on your marksheet", readGrade),
  passing_year: numberField("Enter the year you passed, or expect to", readPassingYear),
  english_test: englishTestSchema,
  english_score: typedField("Enter your score").nullish(),
  aptitude_test: aptitudeTestSchema.default("none"),
  aptitude_score: typedField("Enter your score").nullish(),
  gap_years: numberField("Enter your study gap in years, or 0", readGap),
  target_level: targetLevelSchema,
});
type StatedFields = z.output<typeof statedFields>;

/** A rule between fields. It runs once its own fields are sound, so all errors show at once. */
function across(
  fields: [keyof StatedFields, keyof StatedFields],
  problem: (stated: StatedFields) => string | null,
): z.core.$ZodCheck<StatedFields> {
  return z.superRefine(
    (stated: StatedFields, context) => {
      const message = problem(stated);
      if (message) context.addIssue({ code: "custom", path: [fields[1]], message });
    },
    {
      when: ({ issues }) =>
        issues.every(({ path }) => path?.length && !fields.some((field) => field === path[0])),
    },
  );
}

function scoreProblem(test: ScoredTest | "none", typed: Typed | null | undefined): string | null {
  if (test === "none" || readScore(test, typed) !== null) return null;
  return isBlank(typed) ? `Enter your ${test} score` : VALID_SCORES[test];
}

/** The qualifications form and the body of its routes. Numbers may come as people type them. */
export const qualificationInputSchema = statedFields
  .check(
    across(["english_test", "english_score"], (stated) =>
      scoreProblem(stated.english_test, stated.english_score),
    ),
    across(["aptitude_test", "aptitude_score"], (stated) =>
      scoreProblem(stated.aptitude_test, stated.aptitude_score),
    ),
    across(["education_level", "target_level"], (stated) =>
      whyUnreachable(stated.education_level, stated.target_level),
    ),
  )
  .transform((stated): QualificationFacts => ({
    ...stated,
    english_score: readScore(stated.english_test, stated.english_score),
    aptitude_score: readScore(stated.aptitude_test, stated.aptitude_score),
  }));
export type QualificationInput = z.input<typeof qualificationInputSchema>;

/** A student's English score; null if they have taken no test. */
export function englishScoreOf({
  english_test: test,
  english_score: score,
}: Pick<QualificationFacts, "english_test" | "english_score">): EnglishScore | null {
  return test === "none" || score === null ? null : { test, score };
}
