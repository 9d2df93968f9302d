import { pgTable } from "drizzle-orm/pg-core";
import { instant } from "../../platform/columns.ts";

/** While this has a row, the staff of a restored backup await the operator's word, and no server starts. */
export const unconfirmedRestores = pgTable("unconfirmed_restores", {
  at: instant().primaryKey(),
});
