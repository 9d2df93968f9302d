import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import type { Institute } from "@overseas/domain/institutes/institute";
import { sql } from "drizzle-orm";
import {
  check,
  index,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { isOneOf } from "../../platform/columns.ts";

export const institutes = pgTable(
  "institutes",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The key of the register or spreadsheet that it came from, if any. */
    code: text().unique(),
    name: text().notNull(),
    destination: text({ enum: DESTINATIONS }).notNull(),
    city: text().notNull(),
    levels: text({ enum: TARGET_LEVELS }).array().notNull().default([]),
    fields: text().array().notNull().default([]),
    min_grade_pct: numeric({ mode: "number" }),
    min_english: jsonb().$type<Institute["min_english"]>().notNull().default({}),
    tuition_per_year: numeric({ mode: "number" }),
    currency: text().notNull(),
  },
  (table) => [
    check("institutes_destination", isOneOf(table.destination, DESTINATIONS)),
    index("institutes_by_name").on(table.name, table.id),
    index("institutes_by_destination").on(table.destination, table.name, table.id),
    // Registers list namesakes under different codes; without a code, a namesake is a duplicate.
    uniqueIndex("institutes_uncoded")
      .on(sql`lower(${table.name})`, sql`lower(${table.city})`, table.destination)
      .where(sql`${table.code} is null`),
  ],
);
