import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import { OUTCOMES } from "@overseas/domain/eligibility/assessment";
import { EDUCATION_LEVELS } from "@overseas/domain/eligibility/education-level";
import { APTITUDE_TESTS, ENGLISH_TESTS } from "@overseas/domain/eligibility/score-scale";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import { sql } from "drizzle-orm";
import { check, date, integer, numeric, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, isOneOf } from "../../platform/columns.ts";
import { profiles } from "../profiles/tables.ts";

export const qualifications = pgTable(
  "qualifications",
  {
    id: uuid().primaryKey().defaultRandom(),
    student_id: uuid()
      .notNull()
      .unique()
      .references(() => profiles.id, { onDelete: "cascade" }),
    education_level: text({ enum: EDUCATION_LEVELS }).notNull(),
    grade_pct: numeric({ mode: "number" }).notNull(),
    passing_year: integer().notNull(),
    english_test: text({ enum: ENGLISH_TESTS }).notNull(),
    english_score: numeric({ mode: "number" }),
    english_taken_on: date(),
    english_lowest_section: numeric({ mode: "number" }),
    aptitude_test: text({ enum: APTITUDE_TESTS }).notNull(),
    aptitude_score: integer(),
    gap_years: integer().notNull(),
    backlogs: integer(),
    target_level: text({ enum: TARGET_LEVELS }).notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [
    check("qualifications_education", isOneOf(table.education_level, EDUCATION_LEVELS)),
    check("qualifications_english_test", isOneOf(table.english_test, ENGLISH_TESTS)),
    check("qualifications_aptitude_test", isOneOf(table.aptitude_test, APTITUDE_TESTS)),
    check("qualifications_target", isOneOf(table.target_level, TARGET_LEVELS)),
    check("qualifications_grade", sql`${table.grade_pct} between 0 and 100`),
    check("qualifications_gap", sql`${table.gap_years} >= 0`),
    check("qualifications_backlogs", sql`${table.backlogs} >= 0`),
    check(
      "qualifications_scores_match_tests",
      sql`(${table.english_test} = 'none') = (${table.english_score} is null)
        and (${table.aptitude_test} = 'none') = (${table.aptitude_score} is null)`,
    ),
  ],
);

/** What a family can spend on the whole first year. */
export const familyBudgets = pgTable(
  "family_budgets",
  {
    student_id: uuid()
      .primaryKey()
      .references(() => profiles.id, { onDelete: "cascade" }),
    rupees: numeric({ mode: "number" }).notNull(),
  },
  (table) => [check("family_budgets_positive", sql`${table.rupees} > 0`)],
);

/** The results last worked out. Read them through the service, which renews any that no longer hold. */
export const eligibilityResults = pgTable(
  "eligibility_results",
  {
    id: uuid().primaryKey().defaultRandom(),
    student_id: uuid()
      .notNull()
      .references(() => qualifications.student_id, { onDelete: "cascade" }),
    destination: text({ enum: DESTINATIONS }).notNull(),
    outcome: text({ enum: OUTCOMES }).notNull(),
    reasons: text().array().notNull(),
    computed_at: instant().notNull(),
  },
  (table) => [
    unique("eligibility_results_one_each").on(table.student_id, table.destination),
    check("eligibility_results_destination", isOneOf(table.destination, DESTINATIONS)),
    check("eligibility_results_outcome", isOneOf(table.outcome, OUTCOMES)),
    check("eligibility_results_have_reasons", sql`cardinality(${table.reasons}) > 0`),
  ],
);
