import { ROLES } from "@overseas/domain/accounts/profile";
import { NOTICE_KINDS } from "@overseas/domain/notices/notice";
import { check, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant, isOneOf } from "../../platform/columns.ts";
import { profiles } from "../profiles/tables.ts";

/** Only unseen notices are kept: settling one deletes it. */
export const notices = pgTable(
  "notices",
  {
    id: uuid().notNull().unique().defaultRandom(),
    student_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    /** A side and not a person, so that a counsellor's notices pass on with the student. */
    reader: text({ enum: ROLES }).notNull(),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    subject_id: uuid().notNull(),
    /** The unseen stretch of the subject's history, if it keeps one. */
    first_seq: integer(),
    last_seq: integer(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({
      name: "notices_one_per_subject",
      columns: [table.student_id, table.reader, table.kind, table.subject_id],
    }),
    check("notices_reader", isOneOf(table.reader, ROLES)),
    check("notices_kind", isOneOf(table.kind, NOTICE_KINDS)),
  ],
);
