import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../platform/columns.ts";
import { profiles } from "../profiles/tables.ts";

/** One sign-in on one device. Deleting it revokes all its tokens at once. */
export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    profile_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    /** The newest generation of refresh token that has been used. Older ones are spent. */
    used_generation: integer().notNull().default(0),
  },
  (table) => [index("sessions_by_profile").on(table.profile_id)],
);

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    hash: text().primaryKey(),
    session_id: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    generation: integer().notNull(),
    expires_at: instant().notNull(),
  },
  (table) => [index("refresh_tokens_by_session").on(table.session_id)],
);

/** All that is kept of a deleted account's sign-ins, so that its other devices can learn of it. */
export const deletedAccountTokens = pgTable("deleted_account_tokens", {
  hash: text().primaryKey(),
  expires_at: instant().notNull(),
});

/** A texted or an administrator's code. Subject and code are both keyed hashes. */
export const oneTimeCodes = pgTable("one_time_codes", {
  subject: text().primaryKey(),
  hash: text().notNull(),
  /** Counted down for a texted code alone. */
  tries_left: integer().notNull(),
  expires_at: instant().notNull(),
});
