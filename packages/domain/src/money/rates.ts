import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";
import { calendarDateField } from "../contract/fields.ts";
import { asRange } from "./range.ts";
import type { Range } from "./range.ts";

/** What the families who use the app count in. */
export const HOME_CURRENCY = "INR";
const FRESH_FOR_DAYS = 90;

export const ratesSchema = z.object({
  currency: z.literal(HOME_CURRENCY),
  /** The day of the oldest rate. */
  on: calendarDateField,
  /** Rupees for one unit of each currency. */
  per_unit: z.record(z.string(), z.number()),
});
export type Rates = z.infer<typeof ratesSchema>;

function rupeesPer(currency: string, rates: Rates): number | undefined {
  return currency === rates.currency ? 1 : rates.per_unit[currency];
}

/** The same worth in another currency, to two decimals; null if either has no rate. */
export function convert(amount: number, from: string, to: string, rates: Rates): number | null {
  if (from === to) return amount;
  const given = rupeesPer(from, rates);
  const wanted = rupeesPer(to, rates);
  return given && wanted ? Math.round((amount * given * 100) / wanted) / 100 : null;
}

/** A sum or a range in rupees; null if its currency has no rate. */
export function inRupees(amount: number | Range, currency: string, rates: Rates): Range | null {
  const rate = rupeesPer(currency, rates);
  const { low, high } = asRange(amount);
  return rate ? { low: Math.round(low * rate), high: Math.round(high * rate) } : null;
}

export function areRatesOld({ on }: Rates, today: Date): boolean {
  return differenceInCalendarDays(today, parseISO(on)) > FRESH_FOR_DAYS;
}
