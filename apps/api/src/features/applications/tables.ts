import { EVENT_KINDS } from "@overseas/domain/applications/application";
import type { EventDetail } from "@overseas/domain/applications/application";
import { CHOICES } from "@overseas/domain/applications/offer";
import {
  STEP_KINDS,
  STEP_OWNERS,
  STEP_STATES,
  UNFINISHED_STATES,
} from "@overseas/domain/applications/step";
import { STATUSES } from "@overseas/domain/applications/status";
import { sql } from "drizzle-orm";
import {
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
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
    previous_application_id: uuid().references((): AnyPgColumn => applications.id, {
      onDelete: "set null",
    }),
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

export const steps = pgTable(
  "steps",
  {
    id: uuid().primaryKey(),
    application_id: uuid()
      .notNull()
      .references(() => applications.id, { onDelete: "cascade" }),
    seq: integer().notNull(),
    kind: text({ enum: STEP_KINDS }).notNull(),
    text: text().notNull(),
    owner: text({ enum: STEP_OWNERS }).notNull(),
    due_on: date(),
    due_time: text(),
    state: text({ enum: STEP_STATES }).notNull(),
    since: instant().notNull(),
    usual_for: text({ enum: STATUSES }),
    returned_reason: text(),
    chased_at: instant(),
  },
  (table) => [
    unique("steps_in_order").on(table.application_id, table.seq),
    check("steps_kind", isOneOf(table.kind, STEP_KINDS)),
    check("steps_owner", isOneOf(table.owner, STEP_OWNERS)),
    check("steps_state", isOneOf(table.state, STEP_STATES)),
    check("steps_time_has_date", sql`${table.due_time} is null or ${table.due_on} is not null`),
    index("steps_unfinished")
      .on(table.application_id)
      .where(isOneOf(table.state, UNFINISHED_STATES)),
    uniqueIndex("steps_one_reply_and_deposit")
      .on(table.application_id, table.kind)
      .where(sql`${isOneOf(table.kind, ["reply", "deposit"])} and ${table.state} <> 'dropped'`),
  ],
);

const money = { precision: 11, scale: 2, mode: "number" } as const;

export const offers = pgTable(
  "offers",
  {
    application_id: uuid()
      .primaryKey()
      .references(() => applications.id, { onDelete: "cascade" }),
    reference: text(),
    currency: text(),
    tuition: numeric(money),
    scholarship: numeric(money),
    deposit: numeric(money),
    course_months: integer(),
    choice: text({ enum: CHOICES }),
  },
  (table) => [
    check("offers_choice", isOneOf(table.choice, CHOICES)),
    check(
      "offers_sums_have_currency",
      sql`${table.currency} is not null or num_nonnulls(${table.tuition}, ${table.scholarship}, ${table.deposit}) = 0`,
    ),
  ],
);
