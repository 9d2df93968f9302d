import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import type { TargetLevel } from "@overseas/domain/eligibility/target-level";
import { split } from "../cells.ts";
import type { Skip } from "../findings.ts";
import { unreadable } from "../sheets/sheet.ts";
import type { Cell } from "../sheets/sheet.ts";

type Level = TargetLevel | "doctorate" | "other";

export const UG_LETTERS =
  "BA|BSc?|BASc|BEng|BTech|BBA|BComm?|BFA|BEd|BDes|BArch|BMus|BN|BPharm|BDS|LLB|MBBS|MBChB|FdA|FdSc";
export const PG_LETTERS =
  "MA|MSc?|MASc|E?MBA|MRes|MPhil|MTech|MComm?|MFA|MEd|MDes|MArch|MMus|MFin|MLitt|MSt|MPH|MPA|MSW|MIM|MIS|LLM";
/** With what it is often paired with: "Postgraduate Certificate/Diploma". */
export const PG_AWARD = String.raw`(?:(?:post[ -]?)?grad(?:uate)?|PG)[ -]?(?:cert(?:ificate)?|dip(?:loma)?)s?(?: ?(?:/|&|and|or) ?(?:certificate|diploma)s?)?|PG(?:CE|DM|C|D)`;

const IS_PG_AWARD = new RegExp(String.raw`(?<!under[ -])\b(?:${PG_AWARD})\b`, "i");
const IS_DOCTORATE =
  /\b(?:MPhil ?\/ ?)?(?:PhDs?|DPhil|EdD|EngD|DBA|doctora(?:l|tes?)|doctor of philosophy)\b(?: ?\/ ?MPhil)?/i;

/** What a course's name or a level's cell may say. The first that fits counts. */
const AWARDS: [Level, RegExp][] = [
  ["doctorate", IS_DOCTORATE],
  [
    "other",
    /\bpre[ -]?(master|sessional)|^(international )?foundation (year|program|cert)|^certificate (I+|IV)\b|^undergraduate cert/i,
  ],
  ["UG", /\bintegrated master/i],
  [
    "PG",
    new RegExp(String.raw`\b(PG[TR]?|post[ -]?grad(uate|uation)?|masters?|${PG_LETTERS})\b`, "i"),
  ],
  ["diploma", /\b(dip|diplomas?|HN[CD]|associates?( degree| of|$))\b/i],
  [
    "UG",
    new RegExp(
      String.raw`\b(UG|under[ -]?grad(uate|uation)?|bachelors?|hons|honours|foundation degree|${UG_LETTERS})\b`,
      "i",
    ),
  ],
  ["doctorate", /^doctor\b/i],
];
/** In a course's name these words are its subject, as in "Primary Education". */
const LEVELS: [Level, RegExp][] = [
  ...AWARDS,
  ["PG", /\bgraduate\b/i],
  [
    "other",
    /cert|foundation|pathway|prep|school|secondary|primary|kinder|apprentice|professional|vocational|language|english|elicos|\besl\b|short|\bnon\b|exchange/i,
  ],
];

/** Without the marks in "Ph.D." and "Master's", and with each award that holds a separator as one word. */
function plain(cell: Cell): string {
  return String(cell)
    .normalize("NFKC")
    .replaceAll(/[.'’]/g, "")
    .replaceAll("_", " ")
    .replace(IS_DOCTORATE, "PhD")
    .split(IS_PG_AWARD)
    .join("PG");
}

function levelIn(text: string, patterns: [Level, RegExp][]): Level | undefined {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

function levelsIn(cell: Cell): (Level | undefined)[] {
  const parts = split(plain(cell), /(?:[|;,/&+\n]|\band\b)(?![^(]*\))/i);
  return parts.map((part) => levelIn(part, LEVELS));
}

export function targetsAmong(levels: (Level | undefined)[]): TargetLevel[] {
  return TARGET_LEVELS.filter((level) => levels.includes(level));
}

export function readLevels(cell: Cell): TargetLevel[] {
  const levels = levelsIn(cell);
  if (levels.includes(undefined)) throw unreadable("Use UG, PG or diploma, with | between them");
  return targetsAmong(levels);
}

/** Lists file a PhD under "Postgraduate" and a Graduate Diploma under "Diploma", so there the name wins. */
function withName(stated: (Level | undefined)[], name: string): (Level | undefined)[] {
  const named = levelIn(plain(name), AWARDS);
  const isDecisive = IS_DOCTORATE.test(plain(name)) || IS_PG_AWARD.test(name);
  return isDecisive || !stated.some(Boolean) ? [named] : stated;
}

export function levelsOfCourse(stated: TargetLevel[], name: string): TargetLevel[] {
  return targetsAmong(withName(stated, name));
}

/** Skips a row that is only for levels at which no student here is placed. */
export function skipForLevel(cell: Cell, courseName: string): Skip | undefined {
  const levels = withName(levelsIn(cell), courseName);
  if (levels.includes(undefined) || targetsAmong(levels).length > 0) return undefined;
  if (levels.includes("doctorate")) return { reason: "for doctorates" };
  return { reason: "at other levels", example: String(cell) || courseName };
}
