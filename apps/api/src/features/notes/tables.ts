import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../platform/columns.ts";
import { profiles } from "../profiles/tables.ts";

export const privateNotes = pgTable(
  "private_notes",
  {
    id: uuid().primaryKey(),
    student_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    text: text().notNull(),
    by_id: uuid()
      .notNull()
      .references(() => profiles.id),
    at: instant().notNull(),
    edited_at: instant(),
  },
  (table) => [index("private_notes_by_student").on(table.student_id, table.at)],
);
