import { EVENT_KINDS } from "@overseas/domain/applications/application";
import type { EventDetail } from "@overseas/domain/applications/application";
import type { NextStep } from "@overseas/domain/applications/next-step";
import { STATUSES } from "@overseas/domain/applications/status";
import { sql } from "drizzle-orm";
import { check, index, integer, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { instant, isOneOf } from "../../platform/columns.ts";
import { profiles } from "../profiles/tables.ts";
import { institutes } from "../institutes/tables.ts";

export const applications = pgTable(
  "applications",
  {
    id: uuid().primaryKey(),
    /** Null once the student's account is deleted and the record is anonymous. */
    student_id: uuid().references(() => profiles.id, { onDelete: "set null" }),
    institute_id: uuid()
      .notNull()
      .references(() => institutes.id),
    course: text().notNull(),
    intake: text().notNull(),
    status: text({ enum: STATUSES }).notNull(),
    next_step: jsonb().$type<NextStep>(),
    previous_application_id: uuid().references((): AnyPgColumn => applications.id, {
      onDelete: "set null",
    }),
    seen_seq: integer().notNull().default(0),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [
    check("applications_status", isOneOf(table.status, STATUSES)),
    index("applications_by_student").on(table.student_id),
    index("applications_by_previous")
      .on(table.previous_application_id)
      .where(sql`${table.previous_application_id} is not null`),
  ],
);

export const statusEvents = pgTable(
  "status_events",
  {
    id: uuid().primaryKey(),
    application_id: uuid()
      .notNull()
      .references(() => applications.id, { onDelete: "cascade" }),
    seq: integer().notNull(),
    kind: text({ enum: EVENT_KINDS }).notNull(),
    from_status: text({ enum: STATUSES }),
    to_status: text({ enum: STATUSES }).notNull(),
    note: text(),
    detail: jsonb().$type<EventDetail>().notNull().default({}),
    by_id: uuid().references(() => profiles.id, { onDelete: "set null" }),
    at: instant().notNull(),
  },
  (table) => [
    unique("status_events_in_order").on(table.application_id, table.seq),
    check("status_events_kind", isOneOf(table.kind, EVENT_KINDS)),
    index("status_events_by_author").on(table.by_id),
  ],
);
