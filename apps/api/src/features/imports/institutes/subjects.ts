import { split, textUpTo } from "../cells.ts";
import type { Cell } from "../sheets/sheet.ts";
import { PG_AWARD, PG_LETTERS, UG_LETTERS } from "./levels.ts";

const LONGEST_FIELD = 120;
const readField = textUpTo(LONGEST_FIELD);
/** As in "11 - Food, Hospitality and Personal Services". */
const CLASSIFICATION_CODE = /^\d{2,6} - /;

/** Commas part fields only where nothing else does, and never the one field that a register has numbered. */
export function readFields(cell: Cell): string[] {
  const keepsCommas = /[|;\n]/.test(String(cell)) || CLASSIFICATION_CODE.test(String(cell));
  const fields = split(cell, keepsCommas ? /[|;\n]/ : /,/);
  return fields.map((field) => readField(field.replace(CLASSIFICATION_CODE, "")));
}

const DEGREE = String.raw`(?:bachelor|master|associate)(?:['’]?s)?(?: degree)?(?: of (?:applied )?(?:science|arts|research|philosophy)(?= in | ?[(:–-]))?`;
const AWARD = new RegExp(
  String.raw`\b(?:${PG_AWARD}|${DEGREE}|(?:the )?degree|doctor(?= of)|(?:advanced )?diploma|certificate|HN[CD]|MEng|MSci|${UG_LETTERS}|${PG_LETTERS})(?![\p{L}\p{N}])(?: (?:of|in|with)\b)?`,
  "giu",
);
const HONOURS = / ?\(?\b(?:with )?(?:hons|honou?rs)\b\)?/gi;
/** How a course is taken, which says nothing of its subject. */
const MANNER =
  /^(?:by )?(?:research|coursework|extended|extension|advanced|professional|executive|global|international|online)(?: degree| practice)?$|\b(?:placement|sandwich|top[ -]?up|(?:full|part)[ -]time|apprenticeship|distance learning|co-?op|years?|months?)\b/i;
/** Awards whose letters are all that names the subject. */
const SUBJECTS_OF_AWARDS: [RegExp, string][] = [
  [/\b(E?MBA|BBA)\b/i, "Business Administration"],
  [/\b[BM]Comm?\b/i, "Commerce"],
  [/\bLL[BM]\b/i, "Law"],
  [/\bMIS\b/i, "Information Systems"],
  [/\bMFin\b/i, "Finance"],
  [/\b([BM]Ed|PGCE)\b/, "Education"],
  [/\bMPH\b/i, "Public Health"],
  [/\b(MBBS|MBChB)\b/i, "Medicine"],
  [/\bBDS\b/i, "Dentistry"],
  [/\b[BM]Pharm\b/i, "Pharmacy"],
  [/\b[BM]Arch\b/, "Architecture"],
];

/**
 * What a course teaches: "BSc (Hons) Accounting with Placement" is "Accounting". The shortlist takes
 * a field that opens with a word it does not know for another subject, so the award has to go.
 */
export function subjectsOf(courseName: string): string[] {
  const name = courseName.replaceAll(".", "").replaceAll(HONOURS, "");
  const written = split(name.replaceAll(AWARD, "|"), /[|()[\]]| with | [-–] /)
    .map((part) => part.replaceAll(/^(?:[\s,/:&–-]|and\b)+|(?:[\s,/:&–-]|\band)+$/g, ""))
    .filter((part) => /\p{L}{2}/u.test(part) && !MANNER.test(part) && part.length <= LONGEST_FIELD);
  const implied = SUBJECTS_OF_AWARDS.filter(([award]) => award.test(name));
  return [...implied.map(([, subject]) => subject), ...written];
}
