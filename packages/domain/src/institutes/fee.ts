import { readTypedNumber } from "../eligibility/typed-number.ts";

const DOLLARS = ["AUD", "CAD", "NZD", "USD"];
/** What people write for a currency, besides its code. A bare dollar sign could be any of four. */
const CURRENCY_MARKS = new Map<string, readonly string[]>([
  ...["$", "DOLLAR", "DOLLARS"].map((mark) => [mark, DOLLARS] as const),
  ...Object.entries({
    AUD: ["A$", "AU$", "AUD$"],
    CAD: ["C$", "CA$", "CAD$"],
    NZD: ["NZ$", "NZD$"],
    USD: ["US$", "USD$"],
    GBP: ["£", "GBP£", "POUND", "POUNDS"],
    EUR: ["€", "EUR€", "EURO", "EUROS"],
    AED: ["DH", "DHS", "DIRHAM", "DIRHAMS"],
    INR: ["₹", "RS", "RUPEES"],
  }).flatMap(([code, marks]) => [code, ...marks].map((mark) => [mark, [code]] as const)),
  ...["CHF", "CZK", "DKK", "HUF", "ISK", "NOK", "PLN", "RON", "SEK"].map(
    (code) => [code, [code]] as const,
  ),
]);

/** The currencies that a code, sign or word could mean; none if it is not a currency. */
export function currenciesMeant(mark: string): readonly string[] {
  return CURRENCY_MARKS.get(mark.toUpperCase().replaceAll(/[\s.]/g, "")) ?? [];
}

const PER_YEAR = /(\/-|(\/|per|\ba)\s*(year|yr|annum)|p\.?a\.?)$/i;
const AMOUNT =
  /^(?<before>\P{Nd}*)(?<digits>\p{Nd}(?:[\p{Nd} ,.'’]*\p{Nd})?)\s*(?<scale>k\b|la(?:kh|c)s?\b)?(?<after>\P{Nd}*)$/iu;
/** In threes or, the Indian way, in twos and then three. No price here has three decimals. */
const GROUPED =
  /^(?<whole>(?!0)\p{Nd}{1,3}(?<mark>[ ,.'’])(?:\p{Nd}{2,3}\k<mark>)*\p{Nd}{3})(?<fraction>(?!\k<mark>)[.,]\p{Nd}+)?$/u;

function readDigits(digits: string): number | null {
  const { whole, mark = "", fraction = "" } = GROUPED.exec(digits)?.groups ?? {};
  if (whole) return readTypedNumber(whole.replaceAll(mark, "") + fraction);
  // A comma before more than two digits is a slip in the grouping, not a decimal mark.
  return /,\p{Nd}{3}/u.test(digits) ? null : readTypedNumber(digits);
}

export interface TypedAmount {
  amount: number;
  /** Those that the writer may have meant; empty if they named none. */
  currencies: readonly string[];
}

/** A sum of money as people write it: "£18,500", "2,00,000", "18.500,00 €", "20k". Null if it is not one sum. */
export function readAmount(typed: number | string): TypedAmount | null {
  if (typeof typed === "number") return typed >= 0 ? { amount: typed, currencies: [] } : null;
  const text = typed.normalize("NFKC").trim().replace(PER_YEAR, "");
  const { before = "", digits = "", scale, after = "" } = AMOUNT.exec(text)?.groups ?? {};
  const number = readDigits(digits);
  const [first, second = first] = [before, after]
    .filter((mark) => mark.trim())
    .map(currenciesMeant);
  const currencies = first?.filter((code) => second?.includes(code));
  if (number === null || currencies?.length === 0) return null;
  const factor = scale ? (/k$/i.test(scale) ? 1000 : 100_000) : 1;
  return { amount: Math.round(number * factor * 100) / 100, currencies: currencies ?? [] };
}

/** Always with its code, since four destinations have a dollar. */
export function formatFee(amount: number, currency: string): string {
  return `${currency} ${amount.toLocaleString("en-GB", { maximumFractionDigits: 2 })}`;
}

/** Wider than any real yearly fee. Europe's starts at nothing, as at German public universities. */
const PLAUSIBLE_FEES: Record<string, [low: number, high: number] | undefined> = {
  AED: [5000, 400_000],
  AUD: [1500, 150_000],
  CAD: [1500, 130_000],
  EUR: [0, 100_000],
  GBP: [1000, 90_000],
  NZD: [1500, 150_000],
  USD: [1000, 110_000],
};

/** Whether a yearly fee is more likely a slip than a price. */
export function isImplausibleFee(amount: number, currency: string): boolean {
  const [low, high] = PLAUSIBLE_FEES[currency] ?? [0, Infinity];
  return amount < low || amount > high;
}
