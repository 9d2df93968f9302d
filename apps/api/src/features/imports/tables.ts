import { pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../../platform/columns.ts";

/** When an import last changed each table. */
export const lastImports = pgTable("last_imports", {
  table_name: text().primaryKey(),
  imported_at: instant().notNull(),
});
