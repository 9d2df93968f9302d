import { asRange } from "./range.ts";
import type { Range } from "./range.ts";

export const LAKH = 100_000;
export const CRORE = 100 * LAKH;

/** "GBP 20,500" or "GBP 13,000–40,000". Always with its code, since four destinations have a dollar. */
export function formatMoney(amount: number | Range, currency: string): string {
  const { low, high } = asRange(amount);
  const ends = [...new Set([low, high])].map((end) => {
    const decimals = Number.isInteger(end) ? 0 : 2;
    return end.toLocaleString(currency === "INR" ? "en-IN" : "en-GB", {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  });
  return `${currency} ${ends.join("–")}`;
}

interface Spoken {
  figure: string;
  unit: "" | " lakh" | " crore";
}

/** The unit is chosen after rounding, so that 99.97 lakh is "1 crore" and never "100 lakh". */
function spoken(rupees: number, lakhDecimals: number): Spoken {
  const rounded = Math.round(Number(rupees.toPrecision(3)));
  if (rounded < LAKH) return { figure: rounded.toLocaleString("en-IN"), unit: "" };
  const lakhs = Number((rupees / LAKH).toFixed(lakhDecimals));
  if (lakhs < CRORE / LAKH) return { figure: String(lakhs), unit: " lakh" };
  const figure = (rupees / CRORE).toLocaleString("en-IN", { maximumFractionDigits: 2 });
  return { figure, unit: " crore" };
}

/** Across a range this wide, tenths of a lakh would only pretend to be exact. */
const WIDE_RANGE = 5 * LAKH;

/** Rupees as people say them, rounded: "₹71,000", "₹26.1 lakh", "₹26–46 lakh", "₹1.25 crore". */
export function formatRupees(rupees: number | Range): string {
  const range = asRange(rupees);
  const lakhDecimals = range.high - range.low >= WIDE_RANGE ? 0 : 1;
  const low = spoken(range.low, lakhDecimals);
  const high = spoken(range.high, lakhDecimals);
  if (low.unit !== high.unit) return `₹${low.figure}${low.unit}–${high.figure}${high.unit}`;
  return `₹${[...new Set([low.figure, high.figure])].join("–")}${high.unit}`;
}

/** Rupees to the last one, as a field shows them: "40 lakh", or "12,34,567". */
export function exactRupees(rupees: number): string {
  const isRound = rupees >= LAKH && rupees % 1000 === 0;
  return isRound ? `${rupees / LAKH} lakh` : rupees.toLocaleString("en-IN");
}
