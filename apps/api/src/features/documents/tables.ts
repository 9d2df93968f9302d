import { sql } from "drizzle-orm";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../platform/columns.ts";
import { profiles } from "../accounts/tables.ts";

export const documents = pgTable(
  "documents",
  {
    id: uuid().primaryKey(),
    student_id: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    status: text({ enum: ["pending", "verified", "rejected"] }).notNull(),
    uploaded_at: instant().notNull(),
  },
  (table) => [
    index("documents_pending")
      .on(table.student_id, table.uploaded_at)
      .where(sql`${table.status} = 'pending'`),
  ],
);
