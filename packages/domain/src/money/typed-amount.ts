import { readTypedNumber } from "../eligibility/typed-number.ts";
import { CRORE, LAKH } from "./format-money.ts";
import { HOME_CURRENCY } from "./rates.ts";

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
    INR: ["₹", "INR₹", "RS", "RUPEE", "RUPEES", "INDIANRUPEES", "रु", "रू", "रुपये", "रुपए"],
  }).flatMap(([code, marks]) => [code, ...marks].map((mark) => [mark, [code]] as const)),
  ...["CHF", "CZK", "DKK", "HUF", "ISK", "NOK", "PLN", "RON", "SEK"].map(
    (code) => [code, [code]] as const,
  ),
]);

/** The currencies that a code, sign or word could mean; none if it is not a currency. */
export function currenciesMeant(mark: string): readonly string[] {
  return CURRENCY_MARKS.get(mark.toUpperCase().replaceAll(/[\s.]/g, "")) ?? [];
}

/** In threes or, the Indian way, in twos and then three. No price here has three decimals. */
const GROUPED =
  /^(?<whole>(?!0)\p{Nd}{1,3}(?<mark>[ ,.'’])(?:\p{Nd}{2,3}\k<mark>)*\p{Nd}{3})(?<fraction>(?!\k<mark>)[.,]\p{Nd}+)?$/u;

function readDigits(digits: string): number | null {
  const { whole, mark = "", fraction = "" } = GROUPED.exec(digits)?.groups ?? {};
  if (whole) return readTypedNumber(whole.replaceAll(mark, "") + fraction);
  // A comma before more than two digits is a slip in the grouping, not a decimal mark.
  return /,\p{Nd}{3}/u.test(digits) ? null : readTypedNumber(digits);
}

const UNITS =
  "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
    " ",
  );
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const SPELT_NUMBER = new RegExp(
  `\\b(?:(${TENS.join("|")})(?:[ -]?(${UNITS.slice(0, 9).join("|")}))?|(${UNITS.join("|")}))\\b`,
  "g",
);

/** "twenty-five lakh" becomes "25 lakh". */
function withDigitsForWords(text: string): string {
  return text.replace(SPELT_NUMBER, (_, tens?: string, afterTens?: string, alone?: string) =>
    String(
      (tens ? (TENS.indexOf(tens) + 2) * 10 : 0) + UNITS.indexOf(afterTens ?? alone ?? "") + 1,
    ),
  );
}

const SCALES = [
  { factor: CRORE, words: "crores?|cr|करोड़?|कोटी" },
  { factor: 1_000_000, words: "million|mn" },
  { factor: LAKH, words: "la(?:kh|c|ck|k)s?|lkhs?|lpa|l|लाख" },
  { factor: 1000, words: "thousand|k|हज़?ार" },
];
/** Digits, then one group for each scale. */
const TERM = new RegExp(
  `(\\p{Nd}(?:[\\p{Nd} ,.'’]*\\p{Nd})?)\\s*(?:(?:${SCALES.map(({ words }) => `(${words})`).join("|")})(?![\\p{L}\\p{M}])\\.?\\s*)?`,
  "guy",
);

interface Figure {
  amount: number;
  /** Nothing but rupees is counted in lakh or crore, unless the writer says so. */
  isIndian: boolean;
  /** What is written after it. */
  rest: string;
}

/** The figure that a text starts with, which may fall through several scales: "1 crore 20 lakh". */
function readFigure(text: string): Figure | null {
  const figure = { amount: 0, isIndian: false, rest: text };
  let ceiling = Infinity;
  for (const [term, digits = "", ...scales] of text.matchAll(TERM)) {
    const factor = SCALES[scales.findIndex(Boolean)]?.factor ?? 1;
    // Before a scale a point is always a decimal point: "1.250 crore".
    const isDecimal = factor > 1 && digits.includes(".");
    const number = isDecimal ? readTypedNumber(digits) : readDigits(digits);
    if (number === null || number * factor >= ceiling) return null;
    ceiling = factor;
    figure.amount += number * factor;
    figure.isIndian ||= factor === LAKH || factor === CRORE;
    figure.rest = figure.rest.slice(term.length);
  }
  return figure;
}

export interface TypedAmount {
  amount: number;
  /** Those that the writer may have meant; empty if they named none. */
  currencies: readonly string[];
}

const TRAILING_WORDS =
  /(\s*(\/[-=]|only|yearly|annually|(\/|per|\ba)\s*(year|yr|annum)|(?<![a-z])p\.?a\.?))+$/;

/** A sum of money as people write it: "£18,500", "18.500,00 €", "20k", "Rs 20 lakh". Null if it is not one sum. */
export function readAmount(typed: number | string): TypedAmount | null {
  if (typeof typed === "number") return typed >= 0 ? { amount: typed, currencies: [] } : null;
  const visible = typed.normalize("NFKC").replaceAll(/\p{Cf}/gu, "");
  const text = withDigitsForWords(visible.toLowerCase().trim()).replace(TRAILING_WORDS, "");
  const start = text.search(/\p{Nd}/u);
  const figure = start < 0 ? null : readFigure(text.slice(start));
  if (!figure) return null;
  const [first, second = first] = [text.slice(0, start), figure.rest]
    .filter((mark) => mark.trim())
    .map(currenciesMeant);
  const named = first?.filter((code) => second?.includes(code));
  if (named?.length === 0) return null;
  return {
    amount: Math.round(figure.amount * 100) / 100,
    currencies: named ?? (figure.isIndian ? [HOME_CURRENCY] : []),
  };
}
