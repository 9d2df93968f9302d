import { expect, test } from "vitest";
import { readAmount } from "./typed-amount.ts";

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
  ["twenty-five thousand", 25_000],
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
  ["AED 1.5 lakh", ["AED"]],
  ["$30k", ["AUD", "CAD", "NZD", "USD"]],
])("%s is in %j", (typed, currencies) => {
  expect(readAmount(typed)?.currencies).toEqual(currencies);
});

test.each([
  ["20 lakh", 2_000_000],
  ["20Lakhs", 2_000_000],
  ["20 lacs rupees", 2_000_000],
  ["20L", 2_000_000],
  ["20 LPA", 2_000_000],
  ["₹20,00,000", 2_000_000],
  ["\u202aRs. 20,00,000/- only\u202c", 2_000_000],
  ["INR 20.5 lakh per year", 2_050_000],
  ["Twenty five lakh", 2_500_000],
  ["seventeen lakh", 1_700_000],
  ["20 lakh 50 thousand", 2_050_000],
  ["1 crore 20 lakh", 12_000_000],
  ["0.2 Cr.", 2_000_000],
  ["1.250 crore", 12_500_000],
  ["२० लाख रुपये", 2_000_000],
  ["1 करोड़", 10_000_000],
  ["2 million rupees", 2_000_000],
])("%s is %d rupees", (typed, amount) => {
  expect(readAmount(typed)).toEqual({ amount, currencies: ["INR"] });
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
  "20-25 lakh",
  "20 lakh 30 lakh",
  "lakh",
])("%j is not one sum", (typed) => {
  expect(readAmount(typed)).toBeNull();
});
