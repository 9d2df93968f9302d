import { z } from "zod";
import { plausibleFees } from "../institutes/fee.ts";
import { formatMoney, formatRupees, LAKH } from "./format-money.ts";
import { convert, HOME_CURRENCY } from "./rates.ts";
import type { Rates } from "./rates.ts";
import { readAmount } from "./typed-amount.ts";
import type { TypedAmount } from "./typed-amount.ts";

const MAX_BUDGET = 100_000_000;
/** Below these, the writer has left out "lakh" or "thousand". */
const LEAST_RUPEES = LAKH / 2;
const LEAST_ABROAD = 100;
/** A bare figure this many times the dearest fee was not meant in the destination's currency. */
const ABSURD_MULTIPLE = 1.2;
const INDIAN_GROUPING = /\p{Nd},\p{Nd}{2},\p{Nd}{3}/u;
/** A budget is a rough ceiling anyway, so words that say so change nothing. */
const HEDGES =
  /~|\b(about|around|approx(imately)?|roughly|up ?to|under|below|within|max(imum)?|or (so|less))\b\.?/gi;

export type TypedBudget = number | string;

/** The sum that a budget names, in the currency that it was written in. */
export function statedSum(typed: TypedBudget): TypedAmount | null {
  return readAmount(typeof typed === "string" ? typed.replace(HEDGES, "") : typed);
}

/** A budget as JSON or as typed. What it is worth takes the rates, so that is for `readBudget`. */
export function budgetField(ask: string): z.ZodType<TypedBudget, TypedBudget> {
  return z
    .union([z.number(), z.string().trim().max(60, { error: ask, abort: true })], ask)
    .refine((typed) => (statedSum(typed)?.amount ?? 0) >= 1, ask);
}

function isAbsurdIn(currency: string, amount: number): boolean {
  return amount > ABSURD_MULTIPLE * plausibleFees(currency).high;
}

function said(amount: number, currency: string): string {
  return currency === HOME_CURRENCY ? formatRupees(amount) : formatMoney(amount, currency);
}

/**
 * A budget's worth in `currency`, or the question to put to its writer. A bare figure is in that
 * currency, unless it is grouped and sized like rupees. A JSON number is a program's, and is taken at its word.
 */
export function readBudget(typed: TypedBudget, currency: string, rates: Rates): number | string {
  const { amount, currencies } = statedSum(typed) ?? {};
  if (amount === undefined || !currencies) return "Enter one sum, such as 20 lakh";
  const [named, other] = currencies.includes(currency) ? [currency] : currencies;
  if (other) return `Which dollar? Write its code, as in ${formatMoney(amount, "USD")}`;

  const isAbsurd = !named && isAbsurdIn(currency, amount);
  const looksLikeRupees = isAbsurd && INDIAN_GROUPING.test(String(typed));
  const written = named ?? (looksLikeRupees ? HOME_CURRENCY : currency);
  const exact = convert(amount, written, currency, rates);
  if (exact === null) return `We have no rate for ${written}. Enter your budget in rupees`;
  const worth = written === currency ? exact : Math.round(exact);
  if (amount > MAX_BUDGET) return `Enter at most ${said(MAX_BUDGET, written)}`;
  if (worth > MAX_BUDGET) return `Enter at most ${said(MAX_BUDGET, currency)}`;
  if (typeof typed === "number") return worth;

  const sum = said(amount, written);
  if (isAbsurd && !looksLikeRupees) {
    return `Did you mean ${formatRupees(amount)}? Write ₹ before rupees, or write ${sum} if you mean that`;
  }
  const least = currency === HOME_CURRENCY ? LEAST_RUPEES : LEAST_ABROAD;
  return worth < least ? `Only ${sum} for a year? Write the whole sum, such as 20 lakh` : worth;
}

/** What to write so that a budget keeps its worth when the currency that it is read in changes. */
export function carryBudget(typed: string, from: string, to: string, rates: Rates): string {
  if (from === to || statedSum(typed)?.currencies.length === 1) return typed;
  const worth = readBudget(typed, from, rates);
  const exact = typeof worth === "number" ? convert(worth, from, to, rates) : null;
  if (exact === null) return typed;
  const carried = Math.round(exact);
  return isAbsurdIn(to, carried) ? formatMoney(carried, to) : carried.toLocaleString("en-GB");
}
