import type { Range } from "../money/range.ts";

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

export function plausibleFees(currency: string): Range {
  const [low, high] = PLAUSIBLE_FEES[currency] ?? [0, Infinity];
  return { low, high };
}

/** Whether a yearly fee is more likely a slip than a price. */
export function isImplausibleFee(amount: number, currency: string): boolean {
  const { low, high } = plausibleFees(currency);
  return amount < low || amount > high;
}
