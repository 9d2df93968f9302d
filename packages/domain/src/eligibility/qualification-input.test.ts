import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { gapByYear, looksLikeCgpa } from "./doubts.ts";
import { qualificationInputSchema } from "./qualification-input.ts";

const graduate = {
  education_level: "bachelors",
  grade_pct: 72,
  passing_year: 2025,
  english_test: "IELTS",
  english_score: 6.5,
  gap_years: 1,
  target_level: "PG",
};
const read = (changes) => qualificationInputSchema.parse({ ...graduate, ...changes });

function faults(changes) {
  const { error } = qualificationInputSchema.safeParse({ ...graduate, ...changes });
  return Object.fromEntries((error?.issues ?? []).map(({ path, message }) => [path[0], message]));
}

describe("grade", () => {
  test.each([
    ["72%", 72],
    ["72,5", 72.5],
    [" 72.5 % ", 72.5],
    ["72.", 72],
    ["72 percent", 72],
    ["७२.५", 72.5],
    ["௭௨", 72],
    ["７２％", 72],
    ["66,667", 66.66],
    [54.999, 54.99],
    [58.29, 58.29],
    [0, 0],
    [100, 100],
  ])("%j is %d", (grade_pct, meant) => {
    expect(read({ grade_pct }).grade_pct).toBe(meant);
  });

  test.each(["abc", "70-75", "7 2", "1e2", "0x40", "72.5.1", "%", -1, 100.01])(
    "%j is refused",
    (grade_pct) => {
      expect(faults({ grade_pct })).toEqual({
        grade_pct: "Enter a percentage from 0 to 100, such as 72.5",
      });
    },
  );

  test.each(["", "  ", null, undefined])("%j is asked for, never read as zero", (grade_pct) => {
    expect(faults({ grade_pct })).toEqual({ grade_pct: "Enter the percentage on your marksheet" });
  });

  test("a CGPA is asked about and never converted", () => {
    for (const grade_pct of ["8.2 CGPA", "8.2/10", "GPA 3.4"])
      expect(faults({ grade_pct }).grade_pct).toContain("Is this a CGPA?");
    expect(["8,2", 10, "10.01", "72", ""].map(looksLikeCgpa)).toEqual([
      true,
      true,
      false,
      false,
      false,
    ]);
  });
});

describe("scores", () => {
  test.each([
    ["english", "IELTS", [0, 6.5, 9, " 6.5 ", "6,5"], [-0.5, 6.3, 6.25, 9.5, 65]],
    ["english", "TOEFL", [0, 1, 4.5, 6, 7, 120], [0.5, 4.25, 6.5, 90.5, 121]],
    ["english", "PTE", [10, 58, 90], [9, 58.5, 91]],
    ["aptitude", "GRE", [260, 315, 340], [160, 259, 315.5, 341]],
    ["aptitude", "GMAT", [200, 205, 645, 700, 800, 805], [195, 642, 810]],
    ["aptitude", "SAT", [400, 1600, "1,400"], [390, 1405, 1610]],
  ])("%s: %s", (kind, name, real, impossible) => {
    const faultOf = (score) =>
      faults({ [`${kind}_test`]: name, [`${kind}_score`]: score })[`${kind}_score`];
    for (const score of real) expect(faultOf(score)).toBeUndefined();
    for (const score of [...impossible, "", null, "good"]) expect(faultOf(score)).toContain(name);
  });

  test("a score left behind after choosing no test is dropped", () => {
    expect(
      read({ english_test: "none", english_score: "6.3x", aptitude_score: 300 }),
    ).toMatchObject({ english_score: null, aptitude_score: null });
  });
});

test("an expected year of passing is allowed, within reason", () => {
  const year = new Date().getFullYear();
  expect(read({ passing_year: ` ${year + 2}` }).passing_year).toBe(year + 2);
  for (const passing_year of [year + 7, 25, 2024.5])
    expect(faults({ passing_year })).toHaveProperty("passing_year");
});

test("a gap is whole years", () => {
  expect(read({ gap_years: "2 years" }).gap_years).toBe(2);
  for (const gap_years of [-1, 1.5, 61, ""])
    expect(faults({ gap_years })).toHaveProperty("gap_years");
});

test.each([
  [2012, 0, 14],
  [2024, 0, 2],
  [2020, 5, 6],
  [2026, 8, 0],
  [2029, 3, 0],
  [2025, 0, null],
  [2025, 2, null],
  [2012, 14, null],
  [2012, "", null],
])("in 2027, passing in %d with a gap of %j suggests %s", (passing_year, gap_years, likely) => {
  expect(gapByYear({ passing_year, gap_years }, 2027)).toBe(likely);
});

test.each([
  ["secondary", ["diploma"]],
  ["higher_secondary", ["UG", "diploma"]],
  ["diploma", ["UG", "diploma"]],
  ["bachelors", ["UG", "PG", "diploma"]],
  ["masters", ["UG", "PG", "diploma"]],
])("%s leads to %j", (education_level, open) => {
  const accepted = ["UG", "PG", "diploma"].filter(
    (target_level) => !faults({ education_level, target_level }).target_level,
  );
  expect(accepted).toEqual(open);
});

test("every fault shows at once", () => {
  expect(
    faults({ education_level: "diploma", grade_pct: "", english_score: 12, gap_years: undefined }),
  ).toEqual({
    grade_pct: "Enter the percentage on your marksheet",
    gap_years: "Enter your study gap in years, or 0",
    english_score: "IELTS bands run from 0 to 9 in halves, such as 6.5",
    target_level: expect.stringContaining("needs a bachelor's degree"),
  });
});

test("no input throws, and what was read once reads the same again", async () => {
  const spoiled = fc.tuple(
    fc.constantFrom(
      ...Object.keys(graduate),
      "english_taken_on",
      "english_lowest_section",
      "backlogs",
    ),
    fc.oneof(fc.jsonValue(), fc.double({ min: 0, max: 100 })),
  );
  const inputs = fc.oneof(
    fc.jsonValue(),
    spoiled.map(([field, value]) => ({ ...graduate, [field]: value })),
  );
  await fc.assert(
    fc.property(inputs, (input) => {
      const { data } = qualificationInputSchema.safeParse(input);
      expect(qualificationInputSchema.safeParse(data).data).toEqual(data);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
