import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import type { Destination } from "@overseas/domain/destinations/destination";
import { looksLikeCgpa } from "@overseas/domain/eligibility/doubts";
import { scaleOf, VALID_SCORES } from "@overseas/domain/eligibility/score-scale";
import type { EnglishTest } from "@overseas/domain/eligibility/score-scale";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import type { TargetLevel } from "@overseas/domain/eligibility/target-level";
import { hundredths, readTypedNumber } from "@overseas/domain/eligibility/typed-number";
import { currenciesMeant, readAmount } from "@overseas/domain/money/typed-amount";
import type { TypedAmount } from "@overseas/domain/money/typed-amount";
import type { Institute } from "@overseas/domain/institutes/institute";
import { oneOf, orUnknown, readCity, readCode, textUpTo } from "./cells.ts";
import { unreadable } from "./read-sheets.ts";
import type { Cell } from "./read-sheets.ts";
import type { Column, Columns } from "./read-table.ts";

const readDestination = oneOf<Destination>(
  {
    australia: ["AU", "AUS"],
    uk: "United Kingdom, Great Britain, Britain, GB, England, Scotland, Wales, Northern Ireland".split(
      ",",
    ),
    usa: ["US", "United States", "United States of America", "America"],
    canada: ["CA", "CAN"],
    new_zealand: ["NZ", "NZL"],
    uae: ["United Arab Emirates", "Emirates", "AE", "Dubai"],
    europe: `EU, Austria, Belgium, Bulgaria, Croatia, Cyprus, Czechia, Czech Republic, Denmark,
      Estonia, Finland, France, Germany, Greece, Hungary, Iceland, Italy, Latvia, Lithuania,
      Luxembourg, Malta, Netherlands, The Netherlands, Norway, Poland, Portugal, Romania, Slovakia,
      Slovenia, Spain, Sweden, Switzerland`.split(","),
    ireland: ["Republic of Ireland", "IE", "Eire"],
  },
  `Use one of ${Object.values(DESTINATION_NAMES).join(", ")}, or a European country`,
);

const readLevel = oneOf<TargetLevel>(
  {
    UG: ["undergraduate", "undergrad", "bachelor", "bachelors"],
    PG: ["postgraduate", "postgrad", "graduate", "master", "masters"],
    diploma: ["diplomas", "dip"],
  },
  "Use UG, PG or diploma, with | between them",
);

function split(cell: Cell, separator: RegExp): string[] {
  const parts = String(cell).split(separator);
  return [...new Set(parts.map((part) => part.trim()).filter(Boolean))];
}

function readLevels(cell: Cell): TargetLevel[] {
  const levels = split(cell, /[|;,/&+\n]|\band\b/i).map(readLevel);
  return TARGET_LEVELS.filter((level) => levels.includes(level));
}

const readField = textUpTo(120);
/** Commas part fields only where nothing else does: registers have "Food, Hospitality and Personal Services". */
function readFields(cell: Cell): string[] {
  return split(cell, /[|;\n]/.test(String(cell)) ? /[|;\n]/ : /,/).map(readField);
}

function readMinimumGrade(cell: Cell): number {
  // A workbook holds 72% as the number 0.72.
  const typed = typeof cell === "number" && cell <= 1 ? cell * 100 : cell;
  const grade = readTypedNumber(typed, { unit: /(%|per ?cent)$/i });
  if (grade === null || grade < 0 || grade > 100) {
    throw unreadable("Give a percentage from 0 to 100, or leave it empty if unknown");
  }
  if (grade > 0 && looksLikeCgpa(grade)) {
    throw unreadable("That looks like a GPA or a fraction. Give a percentage, such as 72");
  }
  return hundredths(grade) / 100;
}

function readScore(test: EnglishTest, cell: Cell): number {
  const score = readTypedNumber(cell);
  if (score === null || !scaleOf(test, score)) throw unreadable(VALID_SCORES[test]);
  return score;
}

function minimumScore(test: EnglishTest, example: string): Column<number | null> {
  const headings = [test, `minimum ${test}`, `${test} score`, `${test} min`, `${test} minimum`];
  return { headings, example, read: orUnknown((cell) => readScore(test, cell)) };
}

/** Every test in one cell: "IELTS 6.5, TOEFL 88", or the same as JSON. */
function readScores(cell: Cell): Institute["min_english"] {
  const named = [...String(cell).matchAll(/(IELTS|TOEFL|PTE)[^\d,;|/]{0,12}(\d+(?:[.,]\d+)?)/gi)];
  if (named.length === 0 && cell !== "{}") {
    throw unreadable('Name each test before its score, such as "IELTS 6.5, TOEFL 88"');
  }
  return Object.fromEntries(
    named.map(([, name = "", score = ""]) => {
      const test = name.toUpperCase() as EnglishTest;
      return [test, readScore(test, score)];
    }),
  );
}

/** A heading such as "Fee (GBP)" names the currency of each cell that names none. */
function readFee(cell: Cell, heading: string): TypedAmount {
  const fee = readAmount(cell);
  if (!fee) throw unreadable("Give one yearly fee, such as 18,500, or leave it empty if unknown");
  if (/semester|term|month|total/i.test(heading)) throw unreadable("Give the fee for one year");
  const inHeading = heading.split(/[\s()[\],]/).flatMap(currenciesMeant);
  return fee.currencies.length > 0 ? fee : { ...fee, currencies: inHeading };
}

function readCurrency(cell: Cell): readonly string[] {
  const currencies = currenciesMeant(String(cell));
  if (currencies.length === 0) throw unreadable("Give a currency's code, such as GBP");
  return currencies;
}

export const INSTITUTE_COLUMNS = {
  code: { headings: ["institute code", "provider code", "id"], example: "UK-001", read: readCode },
  name: {
    headings: ["institute", "institution", "university"].flatMap((word) => [word, `${word} name`]),
    required: true,
    example: "Example University",
    read: textUpTo(200),
  },
  destination: { headings: ["country"], required: true, example: "UK", read: readDestination },
  city: { headings: ["town", "location"], required: true, example: "Leeds", read: readCity },
  levels: {
    headings: ["level", "study levels", "levels of study"],
    example: "UG|PG",
    read: orUnknown(readLevels),
  },
  fields: {
    headings: ["field", "fields of study", "subjects", "courses", "programmes", "programs"],
    example: "Computer Science|Business",
    read: orUnknown(readFields),
  },
  min_grade_pct: {
    headings: [
      "min grade",
      "minimum grade",
      "grade",
      "min percentage",
      "minimum percentage",
      "min %",
      "minimum %",
    ],
    example: "60",
    read: orUnknown(readMinimumGrade),
  },
  min_ielts: minimumScore("IELTS", "6.5"),
  min_toefl: minimumScore("TOEFL", "88"),
  min_pte: minimumScore("PTE", "58"),
  min_english: { headings: ["english", "minimum english"], read: orUnknown(readScores) },
  tuition_per_year: {
    headings: ["", "annual ", "yearly "].flatMap((period) =>
      ["tuition", "tuition fee", "tuition fees", "fee", "fees", "fee per year"].map(
        (words) => period + words,
      ),
    ),
    example: "18500",
    read: orUnknown(readFee),
  },
  currency: { headings: ["currency code"], example: "GBP", read: orUnknown(readCurrency) },
} satisfies Columns;
