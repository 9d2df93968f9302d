import { z } from "zod";
import { plausibleFees } from "../institutes/fee.ts";
import { formatMoney, formatRupees, LAKH } from "./format-money.ts";
import { convert, HOME_CURRENCY } from "./rates.ts";
import type { Rates } from "./rates.ts";
import { readAmount } from "./typed-amount.ts";

const MAX_BUDGET = 100_000_000;
/** Below these, the writer has left out "lakh" or "thousand". */
const LEAST_RUPEES = LAKH / 2;
const LEAST_ABROAD = 100;
/** A bare figure this many times the dearest fee was not meant in the destination's currency. */
const ABSURD_MULTIPLE = 3;
const INDIAN_GROUPING = /\p{Nd},\p{Nd}{2},\p{Nd}{3}/u;

export type TypedBudget = number | string;

/** A budget as JSON or as typed. What it is worth takes the rates, so that is for `readBudget`. */
export function budgetField(ask: string): z.ZodType<TypedBudget, TypedBudget> {
  return z
    .union([z.number(), z.string().trim().max(60, { error: ask, abort: true })], ask)
    .refine((typed) => (readAmount(typed)?.amount ?? 0) >= 1, ask);
}

/** The currency that a bare figure is in: the expected one, unless it is grouped and sized like rupees. */
function bareCurrency(typed: TypedBudget, isAbsurd: boolean, expected: string): string {
  return isAbsurd && INDIAN_GROUPING.test(String(typed)) ? HOME_CURRENCY : expected;
}

/**
 * A budget's worth in `currency`, or the question to put to its writer.
 * A JSON number is a program's, and is taken at its word.
 */
export function readBudget(typed: TypedBudget, currency: string, rates: Rates): number | string {
  const { amount, currencies } = readAmount(typed) ?? {};
  if (amount === undefined || !currencies) return "Enter one sum, such as 20 lakh";
  const isBare = currencies.length === 0;
  const isAbsurd = isBare && amount > ABSURD_MULTIPLE * plausibleFees(currency).high;
  const [named, other] = currencies.includes(currency) ? [currency] : currencies;
  if (other) return `Which dollar? Write its code, as in ${formatMoney(amount, "USD")}`;

  const written = named ?? bareCurrency(typed, isAbsurd, currency);
  const exact = convert(amount, written, currency, rates);
  if (exact === null) return `We have no rate for ${written}. Enter your budget in rupees`;
  const worth = written === currency ? exact : Math.round(exact);
  if (worth > MAX_BUDGET) return `Enter at most ${formatMoney(MAX_BUDGET, currency)}`;
  if (typeof typed === "number") return worth;

  const sum = formatMoney(amount, written);
  if (isAbsurd && written === currency) {
    return `Did you mean ${formatRupees(amount)}? Write ₹ before rupees, or write ${sum} if you mean that`;
  }
  const least = currency === HOME_CURRENCY ? LEAST_RUPEES : LEAST_ABROAD;
  return worth < least ? `Only ${sum} for a year? Write the whole sum, such as 20 lakh` : worth;
}

/** What to write so that a budget keeps its worth when the currency that it is read in changes. */
export function carryBudget(typed: string, from: string, to: string, rates: Rates): string {
  if (from === to || readAmount(typed)?.currencies.length === 1) return typed;
  const worth = readBudget(typed, from, rates);
  const carried = typeof worth === "number" ? convert(worth, from, to, rates) : null;
  return carried === null ? typed : Math.round(carried).toLocaleString("en-GB");
}
