import { EVENT_STATUSES } from "@overseas/domain/branches/branch-event";
import { sql } from "drizzle-orm";
import { check, date, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, isOneOf } from "../../platform/columns.ts";
import { profiles } from "../profiles/tables.ts";
import { branches } from "../branches/tables.ts";
import { institutes } from "../institutes/tables.ts";

export const visits = pgTable(
  "visits",
  {
    id: uuid().primaryKey().defaultRandom(),
    branch_id: uuid()
      .notNull()
      .references(() => branches.id),
    institute_id: uuid()
      .notNull()
      .references(() => institutes.id),
    date: date().notNull(),
    status: text({ enum: EVENT_STATUSES }).notNull().default("scheduled"),
    /** The end of its day on the branch's clock, after which it is no longer upcoming. */
    listed_until: instant().notNull(),
  },
  (table) => [
    check("visits_status", isOneOf(table.status, EVENT_STATUSES)),
    index("visits_by_date").on(table.date, table.id),
    index("visits_by_branch").on(table.branch_id, table.date, table.id),
  ],
);

export const visitSlots = pgTable(
  "visit_slots",
  {
    id: uuid().primaryKey().defaultRandom(),
    visit_id: uuid()
      .notNull()
      .references(() => visits.id, { onDelete: "cascade" }),
    starts_at: instant().notNull(),
    minutes: integer().notNull(),
    student_id: uuid().references(() => profiles.id, { onDelete: "set null" }),
    /** Who held it when the visit was cancelled, so that they see so even if the push is lost. */
    cancelled_for: uuid().references(() => profiles.id, { onDelete: "set null" }),
  },
  (table) => [
    check("visit_slots_minutes", sql`${table.minutes} > 0`),
    uniqueIndex("visit_slots_by_start").on(table.visit_id, table.starts_at),
    uniqueIndex("visit_slots_one_per_student")
      .on(table.student_id, table.visit_id)
      .where(sql`${table.student_id} is not null`),
    index("visit_slots_by_cancelled_for")
      .on(table.cancelled_for)
      .where(sql`${table.cancelled_for} is not null`),
  ],
);
