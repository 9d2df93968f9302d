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
    /** When the student first wrote after the counsellor last did. */
    unanswered_since: instant(),
  },
  (table) => [
    check(
      "threads_marks_in_order",
      sql`${table.student_delivered_seq} between ${table.student_read_seq} and ${table.last_seq}
        and ${table.counsellor_delivered_seq} between ${table.counsellor_read_seq} and ${table.last_seq}`,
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
    sender_id: uuid().notNull(),
    sender_name: text(),
    body: text().notNull(),
    attachment_key: text(),
    attachment: jsonb().$type<FileInfo>(),
    about: jsonb().$type<Subject>(),
    sent_at: instant()
      .notNull()
      .default(sql`now()`),
    delivered_at: instant(),
    read_at: instant(),
  },
  (table) => [
    unique("messages_in_thread").on(table.student_id, table.seq),
    index("messages_by_attachment")
      .on(table.attachment_key)
      .where(sql`${table.attachment_key} is not null`),
  ],
);
