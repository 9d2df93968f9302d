import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import { OUTCOMES } from "@overseas/domain/eligibility/assessment";
import type { Assessment } from "@overseas/domain/eligibility/assessment";
import { EDUCATION_LEVELS } from "@overseas/domain/eligibility/education-level";
import { APTITUDE_TESTS, ENGLISH_TESTS } from "@overseas/domain/eligibility/score-scale";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import { sql } from "drizzle-orm";
import { check, integer, jsonb, numeric, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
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
    aptitude_test: text({ enum: APTITUDE_TESTS }).notNull(),
    aptitude_score: integer(),
    gap_years: integer().notNull(),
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
    check(
      "qualifications_scores_match_tests",
      sql`(${table.english_test} = 'none') = (${table.english_score} is null)
        and (${table.aptitude_test} = 'none') = (${table.aptitude_score} is null)`,
    ),
  ],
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
    criteria: jsonb().$type<Assessment["criteria"]>().notNull(),
    notes: text().array().notNull(),
    remedies: jsonb().$type<Assessment["remedies"]>().notNull(),
    advice: text(),
    computed_at: instant().notNull(),
  },
  (table) => [
    unique("eligibility_results_one_each").on(table.student_id, table.destination),
    check("eligibility_results_destination", isOneOf(table.destination, DESTINATIONS)),
    check("eligibility_results_outcome", isOneOf(table.outcome, OUTCOMES)),
    check("eligibility_results_have_reasons", sql`cardinality(${table.reasons}) > 0`),
  ],
);
