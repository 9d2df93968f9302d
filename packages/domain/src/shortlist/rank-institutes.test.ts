import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { closenessTo } from "./fields-of-study.ts";
import { rankInstitutes } from "./rank-institutes.ts";

const USUAL = { min_grade_pct: 55, min_ielts: 6 };
const STUDENT = { grade_pct: 70, english_test: "IELTS", english_score: 6.5 };
const SEARCH = { destination: "uk", target_level: "PG", field: "computing", budget: 20_000 };
const INSTITUTE = {
  id: "1",
  name: "Northfield",
  destination: "uk",
  city: "Leeds",
  levels: ["PG"],
  fields: ["Computer Science"],
  min_grade_pct: 60,
  min_english: { IELTS: 6.5 },
  tuition_per_year: 18_000,
  currency: "GBP",
};

const rank = (institutes, student = {}, search = {}) =>
  rankInstitutes(
    institutes.map((institute) => ({ ...INSTITUTE, ...institute })),
    { ...STUDENT, ...student },
    { ...SEARCH, ...search },
    USUAL,
    { currency: "INR", per_unit: { GBP: 125, EUR: 100 } },
  );
const match = (institute, ...rest) => rank([institute], ...rest)[0];

test("a perfect fit earns 40, 30, 20 and 10", () => {
  expect(match({})).toMatchObject({
    score: 100,
    points: { grade: 40, english: 30, budget: 20, field: 10 },
  });
});

test.each([
  [60, 40],
  [59.99, 39],
  [55, 20],
  [50, 0],
])("a grade of %d against 60 earns %d", (grade_pct, points) => {
  expect(match({}, { grade_pct }).points.grade).toBe(points);
});

test.each([
  [20_000, 20],
  [0, 20],
  [20_001, 19],
  [25_000, 10],
  [30_000, 0],
  [null, 10],
])("a fee of %s against 20,000 earns %d", (tuition_per_year, points) => {
  expect(match({ tuition_per_year }).points.budget).toBe(points);
});

test("a fee in another currency is converted", () => {
  const { points, reasons } = match({ tuition_per_year: 31_250, currency: "EUR" });
  expect([points.budget, reasons[2]]).toEqual([
    10,
    "EUR 31,250 a year is GBP 5,000 over your budget",
  ]);
});

test("a fee in a currency with no rate is not compared", () => {
  const { points, reasons } = match({ tuition_per_year: 1500, currency: "CHF" });
  expect(points.budget).toBe(10);
  expect(reasons[2]).toBe("CHF 1,500 a year cannot be compared with a budget in GBP");
});

test.each([
  ["IELTS", 6, { IELTS: 6.5 }, 15, "IELTS below 6.5: you have 6.0"],
  ["IELTS", 5.5, { IELTS: 6.5 }, 0, "IELTS below 6.5"],
  ["none", null, { IELTS: 6.5 }, 15, "No English test yet"],
  ["TOEFL", 82, { IELTS: 6.5 }, 30, "converts to IELTS 6.5"],
  // The concordance would pass the first and fail the second.
  ["TOEFL", 82, { IELTS: 6.5, TOEFL: 90 }, 15, "TOEFL below 90: you have 82"],
  ["PTE", 50, { IELTS: 7, PTE: 50 }, 30, "PTE meets 50"],
  ["TOEFL", 5, { TOEFL: 90 }, 30, "an estimate"],
  ["TOEFL", 4, { TOEFL: 4.5 }, 15, "TOEFL below 4.5: you have 4.0"],
  ["IELTS", 6.5, { TOEFL: 91 }, 15, "It asks for TOEFL 91"],
  ["IELTS", 6, {}, 30, "the destination's usual minimum"],
])("%s %s against %j earns %d", (english_test, english_score, min_english, points, reason) => {
  const found = match({ min_english }, { english_test, english_score });
  expect([found.points.english, found.reasons[1]]).toEqual([
    points,
    expect.stringContaining(reason),
  ]);
});

test.each([
  [["Law"], "", 10],
  [["Law", "IT"], "Data Science", 6],
  [[], "Nursing", 3],
  [["Law"], "Nursing", 0],
])("fields %j for %j earn %d", (fields, field, points) => {
  expect(match({ fields }, {}, { field }).points.field).toBe(points);
});

test.each([
  ["CS", "Computing", "same"],
  ["I.T.", "Computer Science", "same"],
  ["MSc in computer science", "Information Technology", "same"],
  ["MBA", "Management and Commerce", "same"],
  ["maths", "Mathematics", "same"],
  ["Engineering", "Civil Engineering", "same"],
  ["oenology", "Viticulture and Oenology", "same"],
  ["MBA in Finance", "Accounting and Finance", "same"],
  ["Data Science & AI", "Data Science", "same"],
  ["MSc Sports Management", "Sport Management", "same"],
  ["Engineering", "Engineering and Related Technologies", "same"],
  ["B.Tech CSE", "Computing", "same"],
  ["M Tech in Civil", "Civil Engineering", "same"],
  ["B.Tech", "Engineering", "same"],
  ["Sports Management", "Business", "related"],
  ["Sports Management", "Management and Commerce", "related"],
  ["Genetic Engineering", "Engineering", "related"],
  ["Genetic Engineering", "Civil Engineering", "related"],
  ["Engineering Management", "Business", "related"],
  ["Veterinary Medicine", "Medicine", "related"],
  ["MBA", "Waste Management", "related"],
  ["Nursing", "Health", "related"],
  ["History", "Philosophy", "related"],
  ["Fashion", "Animation", "related"],
  ["Mechanical Engineering", "Civil Engineering", "related"],
  ["IT", "Architecture and Building", "other"],
  ["IT", "Food, Hospitality and Personal Services", "other"],
  ["Software Engineering", "Engineering", "other"],
  ["Hotel management", "Business", "other"],
  ["Computer Science", "Social sciences", "other"],
  ["Food Science", "Food, Hospitality and Personal Services", "other"],
  ["???", "Law", "other"],
])("%s and %s are %s", (wanted, offered, closeness) => {
  expect(closenessTo(wanted)(offered)).toBe(closeness);
});

test("40 is in and 39 is out, as are other levels and destinations", () => {
  const poor = { min_english: { IELTS: 8 }, tuition_per_year: 50_000, fields: ["Law"] };
  expect(match(poor).score).toBe(40);
  expect(match({ ...poor, min_grade_pct: 70.01 })).toBeUndefined();
  expect(rank([{ levels: ["UG"] }, { destination: "usa" }])).toEqual([]);
});

test("ties go to stated figures, more fields, the fee nearest the budget, then the name", () => {
  const ranked = rank([
    { name: "D", min_grade_pct: null, tuition_per_year: 20_000 },
    { name: "C", tuition_per_year: 9000 },
    { name: "B" },
    { name: "A" },
    { name: "E", tuition_per_year: 5000, fields: ["IT", "Law"] },
  ]);
  expect(ranked.map(({ institute }) => institute.name)).toEqual(["E", "A", "B", "C", "D"]);
});

describe("for any institutes", () => {
  const anyInstitute = fc.record({
    id: fc.uuid(),
    name: fc.constantFrom("A", "B"),
    fields: fc.subarray(["IT", "Law", "Data Science"]),
    min_grade_pct: fc.constantFrom(null, 50, 72.5, 90),
    min_english: fc.constantFrom({}, { IELTS: 7 }, { TOEFL: 100 }, { PTE: 20 }),
    tuition_per_year: fc.constantFrom(null, 9000, 21_000, 90_000),
  });
  const options = { seed: 1, numRuns: 100 };

  test("the list is the same in any order, and is the best 20", async () => {
    const many = fc.uniqueArray(anyInstitute, { selector: ({ id }) => id, minLength: 30 });
    const holds = fc.property(many, (institutes) => {
      const ranked = rank(institutes);
      expect(rank(institutes.toReversed())).toEqual(ranked);
      const scores = institutes.flatMap((institute) => match(institute)?.score ?? []);
      expect(ranked.map(({ score }) => score)).toEqual(scores.sort((a, b) => b - a).slice(0, 20));
    });
    await fc.assert(holds, options);
  });

  test("a better grade, band or budget never lowers a score", async () => {
    const holds = fc.property(anyInstitute, fc.nat(9), (institute, step) => {
      const scoreAt = (at) =>
        match(
          institute,
          { grade_pct: 45 + at * 5, english_score: 4 + at / 2 },
          { budget: 5000 + at * 3000 },
        )?.score ?? 0;
      expect(scoreAt(step + 1)).toBeGreaterThanOrEqual(scoreAt(step));
    });
    await fc.assert(holds, options);
  });
});
