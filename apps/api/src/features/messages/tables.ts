import type { FileInfo } from "@overseas/domain/files/file-info";
import type { Subject } from "@overseas/domain/messages/message";
import { sql } from "drizzle-orm";
import { check, index, integer, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../platform/columns.ts";
import { profiles } from "../profiles/tables.ts";

/** The counter and marks of one thread. The first message makes the row. */
export const threads = pgTable(
  "threads",
  {
    student_id: uuid()
      .primaryKey()
      .references(() => profiles.id, { onDelete: "cascade" }),
    last_seq: integer().notNull().default(0),
    student_delivered_seq: integer().notNull().default(0),
    student_read_seq: integer().notNull().default(0),
    counsellor_delivered_seq: integer().notNull().default(0),
    counsellor_read_seq: integer().notNull().default(0),
    /** The student's first message that awaits an answer, if any does. */
    unanswered_seq: integer(),
    /** How many of the messages are the student's. It counts up with `last_seq`. */
    student_tally: integer().notNull().default(0),
  },
  (table) => [
    check(
      "threads_marks_in_order",
      sql`${table.student_delivered_seq} between ${table.student_read_seq} and ${table.last_seq}
        and ${table.counsellor_delivered_seq} between ${table.counsellor_read_seq} and ${table.last_seq}`,
    ),
    check(
      "threads_unanswered_exists",
      sql`${table.unanswered_seq} between 1 and ${table.last_seq}`,
    ),
  ],
);

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    student_id: uuid()
      .notNull()
      .references(() => threads.student_id, { onDelete: "cascade" }),
    seq: integer().notNull(),
    /** The thread's tally once this was sent. Unread is the difference of two, however many lie between. */
    student_tally: integer().notNull(),
    sender_id: uuid().notNull(),
    sender_name: text(),
    body: text().notNull(),
    attachment_key: text(),
    attachment: jsonb().$type<FileInfo>(),
    about: jsonb().$type<Subject>(),
    /** A seq and not an id, so that a quote cannot come from another thread. */
    reply_to_seq: integer(),
    sent_at: instant()
      .notNull()
      .default(sql`now()`),
    delivered_at: instant(),
    read_at: instant(),
  },
  (table) => [
    unique("messages_in_thread").on(table.student_id, table.seq),
    check("messages_quote_is_earlier", sql`${table.reply_to_seq} between 1 and ${table.seq} - 1`),
    index("messages_by_attachment")
      .on(table.attachment_key)
      .where(sql`${table.attachment_key} is not null`),
  ],
);
