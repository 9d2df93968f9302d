import { addYears } from "date-fns/addYears";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { Guide } from "../destinations/guide.ts";
import { intakeOutlook, intakesAt } from "../destinations/intake-calendar.ts";
import type { Assessment } from "./assessment.ts";
import { ieltsEquivalent, toeflOutOf120 } from "./concordance.ts";
import type { EnglishScore } from "./concordance.ts";
import { englishScoreOf } from "./qualification.ts";
import type { QualificationFacts } from "./qualification.ts";
import type { Caution } from "./reason.ts";
import { sectionAsTotal } from "./section-score.ts";
import { wordCaution } from "./word-reason.ts";

const SCORE_LASTS_YEARS = 2;

/** The parts of a guide that a student is judged by. */
export type EntryRules = Pick<Guide, "destination" | "entry" | "intakes">;

type Finder = (facts: QualificationFacts, guide: EntryRules, today: Date) => Caution | null;

const lapsingScore: Finder = (
  { english_test: test, english_taken_on, target_level },
  guide,
  today,
) => {
  if (test === "none" || !english_taken_on) return null;
  const lapses = addYears(parseISO(english_taken_on), SCORE_LASTS_YEARS);
  const caution = {
    code: "test_expiry",
    test,
    lapses_on: lightFormat(lapses, "yyyy-MM-dd"),
  } as const;
  if (lapses <= today) return { ...caution, intake: null };
  const { next, inTime = next } = intakeOutlook(intakesAt(guide, target_level), today);
  return inTime && lapses <= parseISO(inTime.starts) ? { ...caution, intake: inTime.starts } : null;
};

const lowSection: Finder = (facts, { entry }) => {
  const english = englishScoreOf(facts);
  const section = facts.english_lowest_section;
  if (!english || section === null) return null;
  const asked_band = entry.thresholds[facts.target_level].min_ielts - entry.typical.section_margin;
  const band = ieltsEquivalent(sectionAsTotal(english, section));
  if (band !== null && band >= asked_band) return null;
  return { code: "low_section", test: english.test, score: section, asked_band };
};

const manyBacklogs: Finder = ({ backlogs: count }, { entry }) => {
  const limit = entry.typical.max_backlogs;
  return count !== null && count > limit ? { code: "backlogs", count, limit } : null;
};

function points({ test, score }: EnglishScore): number {
  return test === "TOEFL" ? toeflOutOf120(score) : score;
}

const higherScore: Finder = (facts, { entry }) => {
  const english = englishScoreOf(facts);
  const band = entry.thresholds[facts.target_level].min_ielts;
  const asked = entry.typical.higher_scores.find(
    ({ test, ielts }) => test === english?.test && ielts === band,
  );
  if (!english || !asked || points(english) >= points(asked)) return null;
  return { code: "higher_score", ...english, asked: asked.score, band };
};

export function findCautions(
  facts: QualificationFacts,
  guide: EntryRules,
  today: Date,
): Assessment["cautions"] {
  return [lapsingScore, lowSection, manyBacklogs, higherScore]
    .flatMap((find) => find(facts, guide, today) ?? [])
    .map((caution) => ({ ...caution, text: wordCaution(caution).text }));
}
