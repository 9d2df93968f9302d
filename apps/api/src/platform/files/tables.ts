import { pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../columns.ts";

/** Files on their way into or out of the store, which no row may name yet, or any more. */
export const looseFiles = pgTable("loose_files", {
  key: text().primaryKey(),
  since: instant().notNull(),
});
