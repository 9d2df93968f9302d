import * as fc from "fast-check";
import { expect, test } from "vitest";
import { assess } from "./assess.ts";
import { OUTCOMES } from "./assessment.ts";
import { EDUCATION_LEVELS, whyUnreachable } from "./education-level.ts";
import { qualificationInputSchema } from "./qualification-input.ts";
import { withRemedy } from "./remedies.ts";
import { SCORE_SCALES, scaleOf } from "./score-scale.ts";
import { TARGET_LEVELS } from "./target-level.ts";

function scoresOn(scale) {
  const count = (scale.max - scale.min) / scale.step + 1;
  return Array.from({ length: count }, (_, index) => scale.min + index * scale.step).filter(
    (score) => scaleOf(scale.test, score) === scale,
  );
}

const { ielts, toefl_bands, toefl_120, pte } = SCORE_SCALES;
const grade = fc.integer({ min: 3000, max: 10_000 }).map((parts) => parts / 100);
const threshold = fc.record({
  min_grade_pct: grade,
  min_ielts: fc.integer({ min: 10, max: 18 }).map((halves) => halves / 2),
});
const thresholds = fc.record({ UG: threshold, PG: threshold, diploma: threshold });
const english = fc.oneof(
  fc.constant(["none", null]),
  ...[ielts, toefl_bands, toefl_120, pte].map((scale) =>
    fc.constantFrom(...scoresOn(scale).map((score) => [scale.test, score])),
  ),
);
const student = fc
  .record({
    education_level: fc.constantFrom(...EDUCATION_LEVELS),
    target_level: fc.constantFrom(...TARGET_LEVELS),
    grade_pct: grade,
    gap_years: fc.nat(7),
    taken: english,
  })
  .filter((facts) => !whyUnreachable(facts.education_level, facts.target_level))
  .map(({ taken: [english_test, english_score], ...facts }) => ({
    ...facts,
    english_test,
    english_score,
    english_lowest_section: null,
    passing_year: 2020,
  }));

/** Runs `check` with random students against random thresholds. */
function always(check) {
  return fc.assert(
    fc.property(student, thresholds, (facts, levels) => {
      check(facts, (changes) =>
        assess(
          { ...facts, ...changes },
          { destination: "uk", entry: { thresholds: levels, typical: { higher_scores: [] } } },
        ),
      );
    }),
    { seed: 4, numRuns: 1000 },
  );
}
const badness = ({ outcome }) => OUTCOMES.indexOf(outcome);

test("a better grade, score or gap never worsens an outcome", () =>
  always((facts, judge) => {
    const scale = scaleOf(facts.english_test, facts.english_score);
    const higherScores = scale
      ? scoresOn(scale).filter((score) => score > facts.english_score)
      : [];
    const improvements = [
      ...[0.01, 1, 5, 20].map((points) => ({ grade_pct: Math.min(100, facts.grade_pct + points) })),
      ...higherScores.map((english_score) => ({ english_score })),
      { gap_years: Math.max(0, facts.gap_years - 1) },
    ];
    const worst = Math.max(...improvements.map((better) => badness(judge(better))));
    expect(worst).toBeLessThanOrEqual(badness(judge({})));
  }));

test("no English test is never eligible", () =>
  always((_facts, judge) => {
    expect(judge({ english_test: "none", english_score: null }).outcome).not.toBe("eligible");
  }));

test("every suggested change is one that the form accepts, and gives eligible", () =>
  always((facts, judge) => {
    const { outcome, remedies } = judge({});
    expect(remedies.length > 0).toBe(outcome !== "eligible" && facts.gap_years <= 5);
    for (const remedy of remedies) {
      expect(judge(qualificationInputSchema.parse(withRemedy(facts, remedy))).outcome).toBe(
        "eligible",
      );
    }
  }));

test("no smaller change would do", () =>
  always((facts, judge) => {
    for (const remedy of judge({}).remedies) {
      const smaller = [];
      if (remedy.grade_pct !== null) smaller.push({ grade_pct: remedy.grade_pct - 0.01 });
      if (remedy.english) {
        const { test: name, score } = remedy.english;
        smaller.push({ english_score: score - scaleOf(name, score).step });
      }
      for (const less of smaller) {
        expect(judge({ ...withRemedy(facts, remedy), ...less }).outcome).not.toBe("eligible");
      }
    }
  }));
