import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import type { Guide } from "@overseas/domain/destinations/guide";
import { check, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { instant, isOneOf } from "../../platform/columns.ts";

/** The guides that an operator has edited. A destination with no row follows the built-in guide. */
export const editedGuides = pgTable(
  "edited_guides",
  {
    destination: text({ enum: DESTINATIONS }).primaryKey(),
    guide: jsonb().$type<Guide>().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [check("edited_guides_destination", isOneOf(table.destination, DESTINATIONS))],
);
