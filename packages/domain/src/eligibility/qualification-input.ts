import { z } from "zod";
import { calendarDateField } from "../contract/fields.ts";
import { educationLevelSchema, whyUnreachable } from "./education-level.ts";
import { englishScoreOf } from "./qualification.ts";
import type { QualificationFacts } from "./qualification.ts";
import { aptitudeTestSchema, englishTestSchema, scaleOf, VALID_SCORES } from "./score-scale.ts";
import type { ScoredTest } from "./score-scale.ts";
import { whyNotLowestSection } from "./section-score.ts";
import { targetLevelSchema } from "./target-level.ts";
import { hundredths, readTypedNumber } from "./typed-number.ts";

const EARLIEST_PASSING_YEAR = 1960;
/** Long enough for someone in the first year of a medical degree. */
const MAX_YEARS_TO_PASSING = 6;
const MAX_GAP_YEARS = 60;
const MAX_BACKLOGS = 99;
/** The furthest that any clock runs ahead of UTC. */
const EARLIEST_ZONE_MS = 14 * 3_600_000;

const PERCENT = /(%|per ?cent)$/i;
const YEARS = /(years?|yrs?)$/i;
const CGPA_MARKS = /[cs]?gpa|[cs]pi|\/\s*(10|4)\b/i;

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

export function readGrade(typed: Typed): number | string {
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

export function readPassingYear(typed: Typed): number | string {
  const year = readTypedNumber(typed);
  const { earliest, latest } = passingYears();
  return year !== null && Number.isInteger(year) && year >= earliest && year <= latest
    ? year
    : `Enter a year from ${earliest} to ${latest}`;
}

function readCount(typed: Typed, unit: RegExp, max: number): number | null {
  const count = readTypedNumber(typed, { unit });
  return count !== null && Number.isInteger(count) && count >= 0 && count <= max
    ? Math.abs(count)
    : null;
}

export function readGap(typed: Typed): number | string {
  return readCount(typed, YEARS, MAX_GAP_YEARS) ?? `Enter whole years from 0 to ${MAX_GAP_YEARS}`;
}

function readBacklogs(typed: Typed | null | undefined): number | null {
  return readCount(typed ?? "", /backlogs?$/i, MAX_BACKLOGS);
}

const ASK_FOR_BACKLOGS = `Enter a whole number from 0 to ${MAX_BACKLOGS}, or leave it empty`;
const backlogsField = typedField(ASK_FOR_BACKLOGS)
  .nullish()
  .refine((typed) => isBlank(typed) || readBacklogs(typed) !== null, ASK_FOR_BACKLOGS)
  .transform(readBacklogs);

const pastDateField = calendarDateField.refine(
  (date) => !(Date.parse(date) > Date.now() + EARLIEST_ZONE_MS),
  "Enter the day you took the test, not one still to come",
);

/** The score meant by what was typed; null without a test, or if the test cannot give that score. */
export function readScore(
  test: ScoredTest | "none",
  typed: Typed | null | undefined,
): number | null {
  if (test === "none") return null;
  const score = readTypedNumber(typed ?? "", { grouped: test === "SAT" });
  return score !== null && scaleOf(test, score) ? Math.abs(score) : null;
}

const statedFields = z.object({
  education_level: educationLevelSchema,
  grade_pct: numberField("Enter the percentage on your marksheet", readGrade),
  passing_year: numberField("Enter the year you passed, or expect to", readPassingYear),
  english_test: englishTestSchema,
  english_score: typedField("Enter your score").nullish(),
  english_taken_on: z
    .string("Enter a date")
    .nullish()
    .transform((date) => (isBlank(date) ? null : date))
    .pipe(pastDateField.nullish()),
  english_lowest_section: typedField("Enter your lowest section score").nullish(),
  aptitude_test: aptitudeTestSchema.default("none"),
  aptitude_score: typedField("Enter your score").nullish(),
  gap_years: numberField("Enter your study gap in years, or 0", readGap),
  backlogs: backlogsField,
  target_level: targetLevelSchema,
});
type StatedFields = z.output<typeof statedFields>;

/** A rule between fields, shown beside the last. It runs once its own fields are sound, so all errors show at once. */
function across(
  fields: (keyof StatedFields)[],
  problem: (stated: StatedFields) => string | null,
): z.core.$ZodCheck<StatedFields> {
  return z.superRefine(
    (stated: StatedFields, context) => {
      const message = problem(stated);
      if (message) context.addIssue({ code: "custom", path: fields.slice(-1), message });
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

function sectionProblem(stated: StatedFields): string | null {
  const { english_test, english_score, english_lowest_section: section } = stated;
  const overall = englishScoreOf({
    english_test,
    english_score: readScore(english_test, english_score),
  });
  if (!overall || isBlank(section)) return null;
  return whyNotLowestSection(overall, readTypedNumber(section ?? ""));
}

/** What was said about an English test is dropped with the test. */
function asFacts(stated: StatedFields): QualificationFacts {
  const taken = stated.english_test === "none" ? undefined : stated;
  return {
    ...stated,
    english_score: readScore(stated.english_test, stated.english_score),
    english_taken_on: taken?.english_taken_on ?? null,
    english_lowest_section: readTypedNumber(taken?.english_lowest_section ?? ""),
    aptitude_score: readScore(stated.aptitude_test, stated.aptitude_score),
  };
}

/** The qualifications form and the body of its routes. Numbers may come as people type them. */
export const qualificationInputSchema = statedFields
  .check(
    across(["english_test", "english_score"], (stated) =>
      scoreProblem(stated.english_test, stated.english_score),
    ),
    across(["english_test", "english_score", "english_lowest_section"], sectionProblem),
    across(["aptitude_test", "aptitude_score"], (stated) =>
      scoreProblem(stated.aptitude_test, stated.aptitude_score),
    ),
    across(["education_level", "target_level"], (stated) =>
      whyUnreachable(stated.education_level, stated.target_level),
    ),
  )
  .transform(asFacts);
export type QualificationInput = z.input<typeof qualificationInputSchema>;
