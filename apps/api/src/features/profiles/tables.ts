import { ROLES } from "@overseas/domain/accounts/profile";
import { NOTIFICATION_KINDS } from "@overseas/domain/contract/push-payload";
import { sql } from "drizzle-orm";
import { boolean, check, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { instant, isOneOf } from "../../platform/columns.ts";
import { branches } from "../branches/tables.ts";

export const profiles = pgTable(
  "profiles",
  {
    id: uuid().primaryKey().defaultRandom(),
    role: text({ enum: ROLES }).notNull(),
    full_name: text(),
    phone: text(),
    /** Proved by a code. Only then can a code reach this account. */
    phone_verified: boolean().notNull().default(false),
    email: text().unique(),
    branch_id: uuid().references(() => branches.id),
    counsellor_id: uuid().references((): AnyPgColumn => profiles.id),
    push_token: text(),
    created_at: instant()
      .notNull()
      .default(sql`now()`),
    password_hash: text(),
    muted_pushes: text({ enum: NOTIFICATION_KINDS }).array().notNull().default([]),
    /** Set when a student changes counsellor, until the new one acknowledges it. */
    handed_over_at: instant(),
    /** A disabled account cannot sign in, and a disabled counsellor is given no students. */
    disabled_at: instant(),
    /** The student has deleted the account, and the purge job has yet to remove it. */
    deleted_at: instant(),
  },
  (table) => [
    check("profiles_role", isOneOf(table.role, ROLES)),
    check(
      "profiles_staff",
      sql`${table.role} = 'student' or (${table.counsellor_id} is null and ${table.branch_id} is not null and ${table.full_name} is not null)`,
    ),
    uniqueIndex("profiles_by_proved_phone")
      .on(table.phone)
      .where(sql`${table.phone_verified}`),
    index("profiles_by_counsellor").on(table.counsellor_id),
    index("profiles_to_purge")
      .on(table.deleted_at)
      .where(sql`${table.deleted_at} is not null`),
    index("profiles_staff_by_branch")
      .on(table.branch_id)
      .where(sql`${table.role} = 'counsellor'`),
  ],
);

export type Account = typeof profiles.$inferSelect;
