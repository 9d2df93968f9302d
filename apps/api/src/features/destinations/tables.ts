import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import { sql } from "drizzle-orm";
import { check, date, jsonb, numeric, pgTable, text } from "drizzle-orm/pg-core";
import { instant, isOneOf } from "../../platform/columns.ts";
import type { WrittenGuide } from "./written-guide.ts";

/** The guides that an operator has edited. A destination with no row follows the built-in guide. */
export const editedGuides = pgTable(
  "edited_guides",
  {
    destination: text({ enum: DESTINATIONS }).primaryKey(),
    guide: jsonb().$type<WrittenGuide>().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [check("edited_guides_destination", isOneOf(table.destination, DESTINATIONS))],
);

/** The rates that an operator has set. A currency with no row follows the built-in rate. */
export const exchangeRates = pgTable(
  "exchange_rates",
  {
    currency: text().primaryKey(),
    rupees: numeric({ mode: "number" }).notNull(),
    quoted_on: date().notNull(),
  },
  (table) => [check("exchange_rates_positive", sql`${table.rupees} > 0`)],
);
