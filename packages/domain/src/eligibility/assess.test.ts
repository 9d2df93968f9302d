import { describe, expect, test } from "vitest";
import { assess } from "./assess.ts";

const thresholds = {
  UG: {
    min_grade_pct: 60,
    min_ielts: 6,
    stricter: [{ country: "Germany", min_grade_pct: 70, also: "a foundation year" }],
  },
  PG: { min_grade_pct: 65, min_ielts: 6.5 },
  diploma: { min_grade_pct: 55, min_ielts: 6 },
};
const graduate = {
  education_level: "bachelors",
  grade_pct: 72,
  english_test: "IELTS",
  english_score: 6.5,
  english_lowest_section: null,
  gap_years: 1,
  target_level: "PG",
};
const schoolLeaver = { education_level: "higher_secondary", target_level: "UG" };
const judge = (changes, levels = {}) =>
  assess(
    { ...graduate, ...changes },
    {
      destination: "europe",
      entry: { thresholds: { ...thresholds, ...levels }, typical: { higher_scores: [] } },
    },
  );
const english = (english_test, english_score) => ({ english_test, english_score });

describe("reasons", () => {
  test.each([
    [{ grade_pct: 64 }, "Grade below 65%: you have 64%, 1 point short"],
    [{ grade_pct: 59.99 }, "Grade below 65%: you have 59.99%, 5.01 points short"],
    [{ ...schoolLeaver, english_score: 5.5 }, "IELTS below 6.0: you have 5.5"],
    [
      english("TOEFL", 75),
      "IELTS below 6.5: your TOEFL 75 out of 120 converts to IELTS 6.0 (2023-24 study)",
    ],
    [
      english("TOEFL", 5),
      "IELTS meets 6.5: your TOEFL 5.0 on the 1-6 scale is at least 95 out of 120, which gives an estimate of IELTS 7.0 (2023-24 study)",
    ],
    [
      english("PTE", 20),
      "IELTS below 6.5: your PTE 20 converts to less than IELTS 5.0 (July 2025 table)",
    ],
    [english("none", null), "No English test yet: you need IELTS 6.5 or its equivalent"],
    [{ gap_years: 6 }, "Study gap over 5 years: you have 6 years"],
  ])("%j", (changes, reason) => {
    expect(judge(changes).reasons).toContain(reason);
  });

  test("a country that asks for more is named, and does not change the outcome", () => {
    expect(judge({ ...schoolLeaver, grade_pct: 65 })).toMatchObject({
      outcome: "eligible",
      advice: null,
      reasons: expect.arrayContaining([
        "Germany asks for 70% for UG: your 65% is below that. It also asks for a foundation year",
      ]),
    });
    expect(judge({ ...schoolLeaver, grade_pct: 70 }).notes[0]).toContain("your 70% meets that");
  });
});

test("the grade margin is exact at a minimum that floating point cannot hold", () => {
  const levels = { PG: { min_grade_pct: 64.01, min_ielts: 6.5 } };
  const outcomes = [64.01, 64, 59.01, 59].map((grade_pct) => judge({ grade_pct }, levels).outcome);
  expect(outcomes).toEqual(["eligible", "borderline", "borderline", "not_eligible"]);
});

describe("advice", () => {
  test.each([
    [{ grade_pct: 62 }, "With 65% you would be eligible. For a diploma you already are."],
    [english("IELTS", 5), "With IELTS 6.5 you would be eligible."],
    [english("TOEFL", 60), "With TOEFL 81 you would be eligible."],
    [english("TOEFL", 3), "With TOEFL 4.5 you would be eligible."],
    [english("PTE", 50), "With PTE 55 you would be eligible. For a diploma you already are."],
    [english("none", null), "With IELTS 6.5 you would be eligible."],
    [
      { grade_pct: 58, english_score: 5 },
      "With 65% and IELTS 6.5 you would be eligible. For a diploma, IELTS 6.0 alone would do.",
    ],
    [
      { grade_pct: 40 },
      expect.stringContaining("No test retake or other level makes up for the grade"),
    ],
    [
      { gap_years: 8, english_score: 5 },
      expect.stringContaining("No retake or other level would change this"),
    ],
  ])("%j", (changes, advice) => {
    expect(judge(changes).advice).toEqual(advice);
  });

  test("names IELTS where the student's own scale cannot reach the minimum", () => {
    const levels = { PG: { min_grade_pct: 65, min_ielts: 8.5 } };
    expect(judge(english("TOEFL", 6), levels).remedies[0].english).toEqual({
      test: "IELTS",
      score: 8.5,
    });
  });
});
