import {
  budgetStanding,
  firstYearCost,
  isLowest,
} from "@overseas/domain/destinations/first-year-cost";
import { intakeOutlook, intakesAt } from "@overseas/domain/destinations/intake-calendar";
import { prospectOf, rankProspects } from "@overseas/domain/eligibility/prospects";
import { formatRupees } from "@overseas/domain/money/format-money";
import { describe, expect, test } from "vitest";
import { GRADUATE } from "../eligibility/testing/graduate.ts";
import { BUILT_IN_GUIDES } from "./guides/built-in-guides.ts";
import { BUILT_IN_QUOTES } from "./rates.ts";

const per_unit = Object.fromEntries(
  BUILT_IN_QUOTES.map(({ currency, rupees }) => [currency, rupees]),
);
const rates = { currency: "INR", on: "2026-09-29", per_unit };
const costOf = (destination, subject) =>
  firstYearCost(BUILT_IN_GUIDES[destination], rates, subject);
const offerIn = (destination, city, terms) =>
  costOf(destination, {
    city,
    offer: { currency: null, tuition: null, scholarship: null, ...terms },
  });

// Written out apart from the guides, so that a slip in either fails.
test.each([
  ["australia", { tuition: [28_000, 50_400], living: [29_710], visa: [2500] }, "₹41–56 lakh"],
  [
    "uk",
    { tuition: [13_000, 40_000], living: [10_827, 14_130], visa: [558], health: [776] },
    "₹32–71 lakh",
  ],
  ["usa", { tuition: [20_000, 60_000], living: null, visa: [535] }, "₹20–58 lakh"],
  ["canada", { tuition: [18_000, 45_000], living: [23_448], visa: [235] }, "₹28–47 lakh"],
  ["new_zealand", { tuition: [32_000, 55_000], living: [20_000], visa: [850] }, "₹29–41 lakh"],
  ["uae", { tuition: [55_000, 120_000], living: null, visa: null }, "₹14–31 lakh"],
  ["europe", { tuition: [0, 20_000], living: [7200, 13_569], visa: null }, "₹8–37 lakh"],
  ["ireland", { tuition: [14_000, 31_780], living: [10_000], visa: [60] }, "₹26–46 lakh"],
])("a master's first year in %s", (destination, sums, known) => {
  const cost = costOf(destination, { level: "PG" });
  const found = cost.parts.map(({ kind, amount }) => [
    kind,
    amount && [...new Set([amount.low, amount.high])],
  ]);
  expect(Object.fromEntries(found)).toEqual(sums);
  expect(formatRupees(cost.known)).toBe(known);
});

describe("an offer", () => {
  const leeds = offerIn("uk", "Leeds", { tuition: 24_500, scholarship: 4000 });
  const sydney = offerIn("australia", "Sydney", { tuition: 38_000 });

  test("costs its tuition after scholarship, with its own city's living funds", () => {
    expect([leeds, sydney].map(({ known }) => formatRupees(known))).toEqual([
      "₹41.5 lakh",
      "₹47.3 lakh",
    ]);
    const living = (destination, city) => offerIn(destination, city).parts[1].amount?.high;
    expect(["Greater London", "Londonderry"].map((city) => living("uk", city))).toEqual([
      14_130, 10_827,
    ]);
    expect(["London", "Montréal"].map((city) => living("canada", city))).toEqual([
      23_448,
      undefined,
    ]);
  });

  test("has an unknown tuition without a figure or a rate, and none under a full scholarship", () => {
    expect(offerIn("uk", "Leeds").unknown).toEqual(["tuition"]);
    expect(offerIn("uk", "Leeds", { tuition: 900, currency: "CHF" }).unknown).toEqual(["tuition"]);
    expect(offerIn("uk", "Leeds", { tuition: 900, scholarship: 1000 }).parts[0].rupees.high).toBe(
      0,
    );
  });

  test("is lowest only if no unknown part could change that", () => {
    const cheap = offerIn("usa", "Austin", { tuition: 10_000 });
    const dear = offerIn("usa", "Austin", { tuition: 60_000 });
    const lowest = (costs) => costs.map((cost) => isLowest(cost, costs));
    expect(lowest([leeds, sydney, dear])).toEqual([true, false, false]);
    expect(lowest([leeds, cheap])).toEqual([false, false]);
    expect(lowest([leeds])).toEqual([false]);
  });
});

test.each([
  ["ireland", 5_000_000, "within"],
  ["ireland", 4_000_000, "partly"],
  ["australia", 4_000_000, "over"],
  ["europe", 9_000_000, "unknown"],
  ["usa", 9_000_000, "unknown"],
  ["usa", 1_000_000, "over"],
])("%s against %d rupees is %s", (destination, budget, standing) => {
  expect(budgetStanding(costOf(destination, { level: "PG" }), budget)).toBe(standing);
});

test("destinations go by outcome and then cost, with the unpriced after all that are in reach", () => {
  const assessments = [
    { destination: "canada", outcome: "borderline" },
    { destination: "ireland", outcome: "not_eligible" },
  ];
  const outlook = { level: "PG", assessments, budget: null, rates, today: new Date() };
  const ranked = rankProspects(Object.values(BUILT_IN_GUIDES), outlook);
  expect(ranked.map(({ guide }) => guide.destination).join(" ")).toBe(
    "europe new_zealand uk australia canada uae usa ireland",
  );
});

test.each([
  ["uk", "UG", "2027-01-13", "2027-09", "2027-01-13"],
  ["uk", "UG", "2027-01-14", "2028-09", "2028-01"],
  ["uk", "PG", "2027-01-14", "2027-09", "2027-06"],
  ["usa", "UG", "2027-01-07", "2027-08", "2027-01-15"],
  ["usa", "PG", "2027-01-20", "2027-08", "2027-02"],
])("%s %s on %s can reach %s, by %s", (destination, level, day, starts, closes) => {
  const intakes = intakesAt(BUILT_IN_GUIDES[destination], level);
  expect(intakeOutlook(intakes, new Date(`${day}T23:00`)).inTime).toMatchObject({
    starts,
    window: { closes },
  });
});

const prospectOn = (day, destination, level, more = {}) =>
  prospectOf(BUILT_IN_GUIDES[destination], {
    level,
    assessments: [],
    facts: null,
    budget: null,
    rates,
    today: new Date(`${day}T12:00`),
    ...more,
  });

test.each([
  ["uk", "UG", "2027-01-13", undefined],
  ["uk", "UG", "2027-01-14", { starts: "2027-09", until: "2027-06-30" }],
  ["uk", "PG", "2027-07-01", { starts: "2028-01", until: null }],
  ["uk", "diploma", "2027-07-01", undefined],
  ["usa", "PG", "2027-01-07", undefined],
  ["usa", "PG", "2027-03-01", { starts: "2028-01", until: null }],
  ["europe", "PG", "2027-01-07", undefined],
  ["europe", "PG", "2027-04-01", { starts: "2027-10", until: "2027-07-15" }],
])("%s %s on %s may start sooner: %j", (destination, level, day, sooner) => {
  expect(prospectOn(day, destination, level).sooner).toEqual(sooner);
});

test("only tuition that is years old says so", () => {
  const years = [
    ["australia", "PG"],
    ["usa", "UG"],
    ["usa", "PG"],
    ["uk", "diploma"],
  ].map(([destination, level]) => prospectOn("2027-01-07", destination, level).oldFeesOf);
  expect(years).toEqual([2023, 2023, undefined, undefined]);
});

test("a result that was kept warns of a lapsing score once its intake has closed", () => {
  const kept = {
    assessments: [{ destination: "uk", outcome: "eligible", cautions: [] }],
    facts: {
      ...GRADUATE,
      english_taken_on: "2026-02-01",
      english_lowest_section: null,
      backlogs: null,
    },
  };
  const cautionsOn = (day) => prospectOn(day, "uk", "PG", kept).assessment.cautions;
  expect(cautionsOn("2027-06-30")).toEqual([]);
  expect(cautionsOn("2027-07-01")).toMatchObject([{ code: "test_expiry", intake: "2028-09" }]);
});
