import * as fc from "fast-check";
import { expect, test } from "vitest";
import { exactRupees, formatMoney, formatRupees } from "./format-money.ts";
import { areRatesOld } from "./rates.ts";
import { readAmount } from "./typed-amount.ts";
import { withRupees } from "./with-rupees.ts";

const RATES = { currency: "INR", on: "2026-09-29", per_unit: { GBP: 127.2, EUR: 109.16 } };

test.each([
  [0, "₹0"],
  [70_978, "₹71,000"],
  [99_960, "₹1 lakh"],
  [2_607_600, "₹26.1 lakh"],
  [4_000_000, "₹40 lakh"],
  [9_997_000, "₹1 crore"],
  [12_460_000, "₹1.25 crore"],
  [{ low: 2_626_390, high: 4_567_254 }, "₹26–46 lakh"],
  [{ low: 1_377_194, high: 1_797_336 }, "₹13.8–18 lakh"],
  [{ low: 0, high: 2_183_200 }, "₹0–22 lakh"],
  [{ low: 8_000_000, high: 11_000_000 }, "₹80 lakh–1.1 crore"],
  [{ low: 2_620_000, high: 2_621_000 }, "₹26.2 lakh"],
])("%j is said as %s", (rupees, said) => {
  expect(formatRupees(rupees)).toBe(said);
});

test("a foreign sum keeps its code and its cents", () => {
  expect(formatMoney(877.5, "EUR")).toBe("EUR 877.50");
  expect(formatMoney({ low: 13_000, high: 40_000 }, "GBP")).toBe("GBP 13,000–40,000");
});

test("what a field shows reads back as the same rupees", async () => {
  const rupees = fc.oneof(
    fc.nat(1e8),
    fc.nat(1e5).map((thousands) => thousands * 1000),
  );
  const holds = fc.property(rupees, (sum) => {
    expect(readAmount(exactRupees(sum)).amount).toBe(sum);
  });
  await fc.assert(holds, { seed: 1 });
});

test.each([
  ["EUR 877.50 a month", "EUR 877.50 (about ₹95,800) a month"],
  ["GBP 1,203, or GBP 1,570.", "GBP 1,203 (about ₹1.5 lakh), or GBP 1,570 (about ₹2 lakh)."],
  ["EUR 2,300 to 6,800", "EUR 2,300 to 6,800 (about ₹2.5–7.4 lakh)"],
  ["PTE 47, CLB 7 and CHF 900", "PTE 47, CLB 7 and CHF 900"],
  ["GBP 20k or EUR 1,00,000", "GBP 20k or EUR 1,00,000"],
])("%s is shown as %s", (text, shown) => {
  expect(withRupees(text, RATES)).toBe(shown);
});

test("rates are old after 90 days", () => {
  const days = ["2026-12-28", "2026-12-29"];
  expect(days.map((day) => areRatesOld(RATES, new Date(`${day}T12:00`)))).toEqual([false, true]);
});

test("a sum with a sign, or a no-break space, gains its rupees too", () => {
  const rates = { currency: "INR", per_unit: { GBP: 100, EUR: 50 } };
  expect(withRupees("£500 or EUR\u00a0200", rates)).toBe(
    "£500 (about ₹50,000) or EUR\u00a0200 (about ₹10,000)",
  );
});
