import { expect, test } from "vitest";
import { carryBudget, readBudget } from "./budget.ts";

const per_unit = { GBP: 127.2, AED: 26.16, AUD: 67.44, USD: 96.09 };
const RATES = { currency: "INR", on: "2026-09-29", per_unit };

test.each([
  ["20 lakh", "GBP", 15_723],
  ["₹20,00,000", "GBP", 15_723],
  ["20,00,000", "GBP", 15_723],
  ["20,000", "GBP", 20_000],
  ["1,00,000", "AED", 100_000],
  ["10,00,000", "AED", 38_226],
  ["2,50,000", "GBP", 1965],
  ["about ₹20 lakh", "GBP", 15_723],
  ["Upto 20L", "GBP", 15_723],
  ["approx. 20 lakhs yearly", "GBP", 15_723],
  ["₹2 mn max", "GBP", 15_723],
  ["£20,000", "AED", 97_248],
  ["$30,000", "AUD", 30_000],
  ["GBP 2,000,000", "GBP", 2_000_000],
  [2_000_000, "GBP", 2_000_000],
  ["4000000", "INR", 4_000_000],
  ["USD 50,000", "INR", 4_804_500],
])("%j in %s is %d", (typed, currency, worth) => {
  expect(readBudget(typed, currency, RATES)).toBe(worth);
});

test.each([
  ["2000000", "GBP", "Did you mean ₹20 lakh?"],
  ["1000000", "AED", "Did you mean ₹10 lakh?"],
  ["500000", "AED", "Did you mean ₹5 lakh?"],
  ["400000", "AUD", "Did you mean ₹4 lakh?"],
  ["20000 lakh", "GBP", "at most ₹10 crore"],
  ["20 up to 25 lakh", "GBP", "one sum"],
  ["20", "GBP", "Only GBP 20 for a year?"],
  ["40", "INR", "Only ₹40 for a year?"],
  ["$20,000", "GBP", "Which dollar?"],
  ["CHF 20,000", "GBP", "no rate for CHF"],
  ["400 crore", "INR", "at most"],
])("%j in %s is questioned", (typed, currency, question) => {
  expect(readBudget(typed, currency, RATES)).toContain(question);
});

test.each([
  ["20,000", "GBP", "AED", "97,248"],
  ["100,000", "GBP", "AED", "AED 486,239"],
  ["$30,000", "USD", "AUD", "42,745"],
  ["20 lakh", "GBP", "AED", "20 lakh"],
  ["£20,000", "GBP", "AED", "£20,000"],
  ["a lot", "GBP", "AED", "a lot"],
  ["", "GBP", "AED", ""],
])("%j goes from %s to %s as %j", (typed, from, to, carried) => {
  expect(carryBudget(typed, from, to, RATES)).toBe(carried);
});
