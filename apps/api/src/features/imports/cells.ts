import { requiredText } from "@overseas/domain/contract/fields";
import { validate } from "../../platform/read-input.ts";
import { unreadable } from "./sheets/sheet.ts";
import type { Cell } from "./sheets/sheet.ts";

const UNKNOWN =
  /^([-–—?]*|#?n\.?\/?a\.?|null|nan|none|unknown|tb[acd]|not (known|stated|available))$/i;

/** Whether a cell is empty, or says in the usual words that nobody knows. */
export function isUnknown(cell: Cell): boolean {
  return UNKNOWN.test(String(cell));
}

/** Lets a cell be unknown. That is null, never zero. */
export function orUnknown<Value>(
  read: (cell: Cell, heading: string) => Value,
): (cell: Cell, heading: string) => Value | null {
  return (cell, heading) => (isUnknown(cell) ? null : read(cell, heading));
}

/** Text on one line: `lineBreak` takes the place of each break within the cell. */
export function textUpTo(max: number, lineBreak = " "): (cell: Cell) => string {
  const schema = requiredText(max, "Fill it in").regex(/^\P{Cc}*$/u, "Remove its control codes");
  return (cell) =>
    validate(
      schema,
      String(cell).replaceAll(`${lineBreak.trim()}\n`, "\n").replaceAll("\n", lineBreak),
    );
}

export function split(cell: Cell, separator: RegExp): string[] {
  const parts = String(cell).split(separator);
  return [...new Set(parts.map((part) => part.trim()).filter(Boolean))];
}

const readCodeText = textUpTo(100);
export const readCode = orUnknown((cell): string => {
  if (/^\d[.,]\d+E\+\d+$/i.test(String(cell))) {
    throw unreadable(
      "A spreadsheet has rounded this code. Format the column as text and retype it",
    );
  }
  return readCodeText(cell);
});

const readCityText = textUpTo(100);
/** Registers shout some cities: "NORTH RYDE" becomes "North Ryde", while "NYC" stays. */
export function readCity(cell: Cell): string {
  const city = readCityText(cell);
  if (city.length <= 3 || city !== city.toUpperCase()) return city;
  return city.replaceAll(/(?<=\p{L})\p{L}+|(?<=')S\b/gu, (rest) => rest.toLowerCase());
}
