import { looksLikeCgpa } from "@overseas/domain/eligibility/doubts";
import { scaleOf, VALID_SCORES } from "@overseas/domain/eligibility/score-scale";
import type { EnglishTest } from "@overseas/domain/eligibility/score-scale";
import { hundredths, readTypedNumber } from "@overseas/domain/eligibility/typed-number";
import type { Institute } from "@overseas/domain/institutes/institute";
import { orUnknown } from "../cells.ts";
import { SURENESS } from "../columns.ts";
import type { Column } from "../columns.ts";
import { doubtful } from "../findings.ts";
import { unreadable } from "../sheets/sheet.ts";
import type { Cell } from "../sheets/sheet.ts";

export function readMinimumGrade(cell: Cell, heading: string): number {
  // A workbook holds 72% as the number 0.72.
  const typed = typeof cell === "number" && cell <= 1 ? cell * 100 : cell;
  const grade = readTypedNumber(typed, { unit: /(%|per ?cent)\+?$/i });
  if (grade === null) throw doubtful("Only a percentage, such as 72, is read");
  const isHeadedGpa = /gpa/i.test(heading) && !/%|per ?cent/i.test(`${heading} ${cell}`);
  if (isHeadedGpa || (grade > 0 && looksLikeCgpa(grade))) {
    throw doubtful("That looks like a GPA, and only a percentage, such as 72, is read");
  }
  if (grade < 0 || grade > 100) {
    throw unreadable("Give a percentage from 0 to 100, or leave it empty if unknown");
  }
  return hundredths(grade) / 100;
}

const SECTION =
  /\b(reading|writing|listening|speaking|each|every|all|any|no|per band|sections?|sectional|components?|sub ?(scores?|tests?)|individual|lowest|less|below)\b/i;
const NUMBER = /\d+(?:[.,]\d+)?/g;
const BEFORE_OVERALL = /(\d+(?:[.,]\d+)?) ?\(?overall/i;
const AFTER_OVERALL = /overall[^\d,;()]{0,20}(\d+(?:[.,]\d+)?)/i;

/** The overall score in "6.5 (no band below 6.0)" or "Writing 6, overall 6.5". Never a section's. */
function overallIn(text: string): string | undefined {
  const [first = "", ...others] = text.match(NUMBER) ?? [];
  const [before = "", after = ""] = text.split(NUMBER);
  // What follows "with" or a comma is about the next number: "6.5, with writing 6.0".
  const isOfSection = SECTION.test(
    before + after.replace(/(,|;|\b(with|and|no|min)|\([^)]*$).*/is, ""),
  );
  const rest = SECTION.test(before) ? text.replace(first, "") : text;
  const labelled = (BEFORE_OVERALL.exec(rest) ?? AFTER_OVERALL.exec(rest))?.[1];
  const isRange = others.length > 0 && /^ ?([-–/]|to|or) ?$/i.test(after);
  return labelled ?? (isOfSection || isRange || before.length > 30 ? undefined : first);
}

function readScore(test: EnglishTest, cell: Cell): number {
  const score = readTypedNumber(cell) ?? readTypedNumber(overallIn(String(cell)) ?? "");
  if (score === null) throw doubtful(`Only one overall ${test} score is read`);
  if (!scaleOf(test, score)) throw unreadable(VALID_SCORES[test]);
  return score;
}

const SCORE_WORDS =
  /\b(min|minimum|overall|total|score|bands?|academic|ibt|english|req|required|requirements?)\b/g;

export function minimumScore(test: EnglishTest, example: string): Column<number | null> {
  const name = test.toLowerCase();
  return {
    headings: [test, `minimum ${test}`, `${test} score`, `${test} min`, `${test} minimum`],
    judge(words, sureness) {
      if (!words.includes(name)) return sureness;
      const isOverall = words.includes("overall");
      const isSection = SECTION.test(words) || /\bmin\w* band|\bband min/.test(words);
      if (isSection && !isOverall) return "a section's score";
      if (words.replaceAll(SCORE_WORDS, "").trim() !== name) return sureness;
      return isOverall ? SURENESS.preferred : sureness || SURENESS.likely;
    },
    example,
    read: orUnknown((cell) => readScore(test, cell)),
  };
}

/** Every test in one cell: "IELTS 6.5, TOEFL 88", or the same as JSON. */
export function readScores(cell: Cell): Institute["min_english"] {
  const scores: Institute["min_english"] = {};
  const named = /(IELTS|TOEFL|PTE)(.*?)(?=IELTS|TOEFL|PTE|Duolingo|\bDET\b|\bGRE\b|GMAT|$)/gis;
  for (const [, name = "", text = ""] of String(cell).matchAll(named)) {
    const [test, overall] = [name.toUpperCase() as EnglishTest, overallIn(text)];
    if (overall) scores[test] ??= readScore(test, overall);
  }
  if (Object.keys(scores).length > 0 || cell === "{}") return scores;
  throw doubtful('Name each test before its overall score, such as "IELTS 6.5, TOEFL 88"');
}
