import type { Destination } from "../destinations/destination.ts";
import { OUTCOMES } from "./assessment.ts";
import type { Assessment } from "./assessment.ts";
import { judgeEnglish, judgeGap, judgeGrade } from "./criteria.ts";
import { englishScoreOf } from "./qualification.ts";
import type { QualificationFacts } from "./qualification.ts";
import { describeRemedies, findRemedies } from "./remedies.ts";
import type { Threshold, Thresholds } from "./thresholds.ts";

function stricterNotes(facts: QualificationFacts, threshold: Threshold): string[] {
  const { grade_pct, target_level } = facts;
  return (threshold.stricter ?? []).map(({ country, min_grade_pct, also }) => {
    const meets = judgeGrade(grade_pct, min_grade_pct).outcome === "eligible";
    const standing = `your ${grade_pct}% ${meets ? "meets" : "is below"} that`;
    const besides = also ? `. It also asks for ${also}` : "";
    return `${country} asks for ${min_grade_pct}% for ${target_level}: ${standing}${besides}`;
  });
}

/** Whether a student can go to one destination at their target level, why, and what would help. */
export function assess(
  facts: QualificationFacts,
  destination: Destination,
  thresholds: Thresholds,
): Assessment {
  const threshold = thresholds[facts.target_level];
  const criteria = {
    grade: judgeGrade(facts.grade_pct, threshold.min_grade_pct),
    english: judgeEnglish(englishScoreOf(facts), threshold.min_ielts),
    gap: judgeGap(facts.gap_years),
  };
  const judged = Object.values(criteria);
  const outcome =
    OUTCOMES.findLast((worst) => judged.some((each) => each.outcome === worst)) ?? "eligible";
  const notes = stricterNotes(facts, threshold);
  const remedies = outcome === "eligible" ? [] : findRemedies(facts, thresholds);
  return {
    destination,
    outcome,
    reasons: [...judged.map(({ reason }) => reason), ...notes],
    criteria,
    notes,
    remedies,
    advice: outcome === "eligible" ? null : describeRemedies(remedies),
  };
}
