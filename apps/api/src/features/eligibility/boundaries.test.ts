import { assess } from "@overseas/domain/eligibility/assess";
import { describe, expect, test } from "vitest";
import { BUILT_IN_GUIDES } from "../destinations/guides/built-in-guides.ts";

/** Grade and IELTS at each level, written out apart from the guides so that a slip in either fails. */
const MINIMUMS = {
  australia: { UG: [60, 6], PG: [60, 6.5], diploma: [55, 6] },
  uk: { UG: [60, 6], PG: [55, 6.5], diploma: [50, 5.5] },
  usa: { UG: [60, 6], PG: [60, 6.5], diploma: [55, 5.5] },
  canada: { UG: [65, 6.5], PG: [65, 6.5], diploma: [55, 6] },
  new_zealand: { UG: [65, 6], PG: [60, 6.5], diploma: [50, 5.5] },
  uae: { UG: [55, 6], PG: [50, 6.5], diploma: [50, 5.5] },
  europe: { UG: [60, 6], PG: [60, 6.5], diploma: [55, 5.5] },
  ireland: { UG: [60, 6], PG: [60, 6.5], diploma: [55, 6] },
};

/** By minimum band: the lowest score that meets, the next below, the lowest borderline, the next below. */
const ENGLISH_EDGES = {
  5.5: [
    ["IELTS", 5.5, 5, 5, 4.5],
    ["TOEFL", 51, 50, 37, 36],
    ["TOEFL", 3.5, 3, 3, 2.5],
    ["PTE", 39, 38, 31, 30],
  ],
  6: [
    ["IELTS", 6, 5.5, 5.5, 5],
    ["TOEFL", 67, 66, 51, 50],
    ["TOEFL", 4, 3.5, 3.5, 3],
    ["PTE", 47, 46, 39, 38],
  ],
  6.5: [
    ["IELTS", 6.5, 6, 6, 5.5],
    ["TOEFL", 81, 80, 67, 66],
    ["TOEFL", 4.5, 4, 4, 3.5],
    ["PTE", 55, 54, 47, 46],
  ],
};
const ACROSS_THE_EDGES = ["eligible", "borderline", "borderline", "not_eligible"];

const rows = Object.entries(MINIMUMS).flatMap(([destination, levels]) =>
  Object.entries(levels).map(([level, [grade, ielts]]) => ({ destination, level, grade, ielts })),
);

describe.each(rows)(
  "$destination $level asks for $grade and $ielts",
  ({ destination, level, grade, ielts }) => {
    const atTheMinimum = {
      education_level: "bachelors",
      grade_pct: grade,
      english_test: "IELTS",
      english_score: ielts,
      english_lowest_section: null,
      gap_years: 5,
      target_level: level,
    };
    const outcomeWith = (changes) =>
      assess({ ...atTheMinimum, ...changes }, BUILT_IN_GUIDES[destination], new Date()).outcome;

    test("grade", () => {
      const grades = [grade, Number(`${grade - 1}.99`), grade - 5, Number(`${grade - 6}.99`)];
      expect(grades.map((grade_pct) => outcomeWith({ grade_pct }))).toEqual(ACROSS_THE_EDGES);
    });

    test.each(ENGLISH_EDGES[ielts])("%s from %d", (english_test, ...scores) => {
      expect(scores.map((english_score) => outcomeWith({ english_test, english_score }))).toEqual(
        ACROSS_THE_EDGES,
      );
    });

    test("the worst criterion decides", () => {
      const noTest = { english_test: "none", english_score: null };
      expect(outcomeWith({ gap_years: 6, grade_pct: 100, english_score: 9 })).toBe("not_eligible");
      expect(outcomeWith({ grade_pct: grade - 5, english_score: ielts - 0.5 })).toBe("borderline");
      expect(outcomeWith({ ...noTest, grade_pct: 100 })).toBe("borderline");
      expect(outcomeWith({ ...noTest, grade_pct: grade - 6 })).toBe("not_eligible");
    });
  },
);
