import { requiredText } from "@overseas/domain/contract/fields";
import { validate } from "../../platform/read-input.ts";
import { unreadable } from "./read-sheets.ts";
import type { Cell } from "./read-sheets.ts";
import { lettersAndDigits } from "./read-table.ts";

const UNKNOWN =
  /^([-–—?]*|#?n\.?\/?a\.?|null|nan|none|unknown|tb[acd]|not (known|stated|available))$/i;

/** Lets a cell be empty, or say in the usual words that nobody knows. That is null, never zero. */
export function orUnknown<Value>(
  read: (cell: Cell, heading: string) => Value,
): (cell: Cell, heading: string) => Value | null {
  return (cell, heading) => (UNKNOWN.test(String(cell)) ? null : read(cell, heading));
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

/** Reads one of a few values by any of the names that people give it. */
export function oneOf<Value extends string>(
  names: Record<Value, string[]>,
  advice: string,
): (cell: Cell) => Value {
  const values = new Map(
    (Object.keys(names) as Value[]).flatMap((value) =>
      [value, ...names[value]].map((name) => [lettersAndDigits(name), value]),
    ),
  );
  return (cell) => {
    const value = values.get(lettersAndDigits(cell));
    if (!value) throw unreadable(advice);
    return value;
  };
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
