import { sql } from "drizzle-orm";
import { integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../platform/columns.ts";
import { profiles } from "../accounts/tables.ts";

export const threads = pgTable("threads", {
  student_id: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: "cascade" }),
  last_seq: integer().notNull().default(0),
  student_delivered_seq: integer().notNull().default(0),
  student_read_seq: integer().notNull().default(0),
  counsellor_delivered_seq: integer().notNull().default(0),
  counsellor_read_seq: integer().notNull().default(0),
  /** When the student first wrote after the counsellor last did. */
  unanswered_since: instant(),
});

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    student_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    seq: integer().notNull(),
    sender_id: uuid().notNull(),
    body: text().notNull(),
    attachment_key: text(),
    sent_at: instant()
      .notNull()
      .default(sql`now()`),
    read_at: instant(),
  },
  (table) => [unique("messages_in_thread").on(table.student_id, table.seq)],
);
