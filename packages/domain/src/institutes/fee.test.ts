import { expect, test } from "vitest";
import { readAmount } from "./fee.ts";

test.each([
  ["20000", 20_000],
  [" 20,000 ", 20_000],
  ["2,00,000", 200_000],
  ["1,500,000", 1_500_000],
  ["20\u202f000", 20_000],
  ["20'000", 20_000],
  ["20.000", 20_000],
  ["18.500,50", 18_500.5],
  ["18,500.50", 18_500.5],
  ["1500,5", 1500.5],
  ["20k", 20_000],
  ["1.5 lakh", 150_000],
  ["२०,०००", 20_000],
  ["20,000/-", 20_000],
  ["18,500 per year", 18_500],
  ["0", 0],
])("%s is %d", (typed, amount) => {
  expect(readAmount(typed)).toEqual({ amount, currencies: [] });
});

test.each([
  ["£18,500", ["GBP"]],
  ["18.500,00 €", ["EUR"]],
  ["Rs. 2,00,000", ["INR"]],
  ["aud 30000 p.a.", ["AUD"]],
  ["$30,000 CAD", ["CAD"]],
  ["$30k", ["AUD", "CAD", "NZD", "USD"]],
])("%s is in %j", (typed, currencies) => {
  expect(readAmount(typed)?.currencies).toEqual(currencies);
});

test.each([
  "",
  "free",
  "-500",
  "(500)",
  "12,000-15,000",
  "20,0000",
  "1,2,3",
  "1.85E+04",
  "£500 USD",
  "9,000 a term",
  "20 m",
])("%j is not one sum", (typed) => {
  expect(readAmount(typed)).toBeNull();
});
