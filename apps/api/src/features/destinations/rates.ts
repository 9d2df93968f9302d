import { HOME_CURRENCY } from "@overseas/domain/money/rates";
import type { Rates } from "@overseas/domain/money/rates";
import { inArray, sql } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields } from "../../platform/refusal.ts";
import { exchangeRates } from "./tables.ts";

export type Quote = typeof exchangeRates.$inferSelect;

/** Market rates, from the npm package @fawazahmed0/currency-api of that day. */
export const BUILT_IN_QUOTES: Quote[] = Object.entries({
  AED: 26.16,
  AUD: 67.44,
  CAD: 67.72,
  EUR: 109.16,
  GBP: 127.2,
  NZD: 54.37,
  SEK: 9.63,
  USD: 96.09,
}).map(([currency, rupees]) => ({ currency, rupees, quoted_on: "2026-09-29" }));

/** A rate that moves this many times over has lost its point, or is upside down. */
const LARGEST_MOVE = 5;

/** The rate in force for each currency, with its own date. */
export async function loadQuotes(db: Db): Promise<Quote[]> {
  const set = await db.select().from(exchangeRates).orderBy(exchangeRates.currency);
  const byCurrency = new Map([...BUILT_IN_QUOTES, ...set].map((quote) => [quote.currency, quote]));
  return [...byCurrency.values()];
}

/** The rates are shown under one date, so it is the oldest of theirs. */
export async function loadRates(db: Db): Promise<Rates> {
  const quotes = await loadQuotes(db);
  return {
    currency: HOME_CURRENCY,
    on: quotes.map(({ quoted_on }) => quoted_on).reduce((a, b) => (a < b ? a : b)),
    per_unit: Object.fromEntries(quotes.map(({ currency, rupees }) => [currency, rupees])),
  };
}

function announceRates({ bus }: Platform): void {
  bus.publish("everyone", { type: "changed", topics: ["destinations"] });
}

/** Sets the rates given, all or none, and leaves the others alone. */
export async function setRates(platform: Platform, quotes: Quote[]): Promise<void> {
  const { per_unit } = await loadRates(platform.db);
  for (const { currency, rupees } of quotes) {
    const was = per_unit[currency] ?? rupees;
    if (Math.max(rupees / was, was / rupees) < LARGEST_MOVE) continue;
    throw badFields({
      [currency]: `${rupees} is too far from ${was}. Give the rupees for one ${currency}`,
    });
  }
  await platform.db
    .insert(exchangeRates)
    .values(quotes)
    .onConflictDoUpdate({
      target: exchangeRates.currency,
      set: { rupees: sql`excluded.rupees`, quoted_on: sql`excluded.quoted_on` },
    });
  announceRates(platform);
}

/** Puts currencies back to their built-in rates, or to none. */
export async function resetRates(platform: Platform, currencies: string[]): Promise<void> {
  await platform.db.delete(exchangeRates).where(inArray(exchangeRates.currency, currencies));
  announceRates(platform);
}
