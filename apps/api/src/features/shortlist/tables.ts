import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import type { ShortlistItem } from "@overseas/domain/shortlist/endpoints";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../platform/columns.ts";
import { profiles } from "../profiles/tables.ts";
import { institutes } from "../institutes/tables.ts";

/** Each student's latest search. */
export const shortlistSearches = pgTable("shortlist_searches", {
  student_id: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: "cascade" }),
  destination: text({ enum: DESTINATIONS }).notNull(),
  target_level: text({ enum: TARGET_LEVELS }).notNull(),
  field: text().notNull(),
  budget: numeric({ mode: "number" }).notNull(),
  budget_typed: text(),
  searched_at: instant().notNull(),
});

/** The results of that search, and what was saved from earlier ones. A match is an institute for one level and field. */
export const shortlistItems = pgTable(
  "shortlist_items",
  {
    id: uuid().primaryKey().defaultRandom(),
    student_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    institute_id: uuid()
      .notNull()
      .references(() => institutes.id),
    /** Its place in the latest search; null if it is from an earlier one. */
    rank: integer(),
    score: integer().notNull(),
    points: jsonb().$type<ShortlistItem["points"]>().notNull(),
    reasons: text().array().notNull(),
    saved: boolean().notNull().default(false),
    target_level: text({ enum: TARGET_LEVELS }).notNull(),
    field: text().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [
    unique("shortlist_items_one_each").on(
      table.student_id,
      table.institute_id,
      table.target_level,
      table.field,
    ),
    check("shortlist_items_score", sql`${table.score} between 0 and 100`),
    check("shortlist_items_have_reasons", sql`cardinality(${table.reasons}) > 0`),
  ],
);
