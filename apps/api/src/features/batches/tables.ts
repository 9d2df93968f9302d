import { BATCH_MODES, EXAMS } from "@overseas/domain/batches/batch";
import { EVENT_STATUSES } from "@overseas/domain/branches/branch-event";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, isOneOf } from "../../platform/columns.ts";
import { profiles } from "../profiles/tables.ts";
import { branches } from "../branches/tables.ts";

export const batches = pgTable(
  "batches",
  {
    id: uuid().primaryKey().defaultRandom(),
    branch_id: uuid()
      .notNull()
      .references(() => branches.id),
    exam: text({ enum: EXAMS }).notNull(),
    start_date: date().notNull(),
    timing: text().notNull(),
    mode: text({ enum: BATCH_MODES }).notNull(),
    capacity: integer().notNull(),
    /** The count of its enrolments, changed in the same transaction as they are. */
    enrolled: integer().notNull().default(0),
    status: text({ enum: EVENT_STATUSES }).notNull().default("scheduled"),
  },
  (table) => [
    check("batches_exam", isOneOf(table.exam, EXAMS)),
    check("batches_mode", isOneOf(table.mode, BATCH_MODES)),
    check("batches_status", isOneOf(table.status, EVENT_STATUSES)),
    check("batches_seats", sql`${table.enrolled} between 0 and ${table.capacity}`),
    index("batches_by_date").on(table.start_date, table.id),
    index("batches_by_branch").on(table.branch_id, table.start_date, table.id),
  ],
);

export const enrolments = pgTable(
  "batch_enrolments",
  {
    id: uuid().primaryKey().defaultRandom(),
    batch_id: uuid()
      .notNull()
      .references(() => batches.id, { onDelete: "cascade" }),
    student_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    created_at: instant().notNull(),
    /** The student has taken the cancelled batch off their own list. Staff still see them on it. */
    dismissed: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex("batch_enrolments_once").on(table.student_id, table.batch_id),
    index("batch_enrolments_by_batch").on(table.batch_id),
  ],
);
