import { Refusal } from "../../platform/refusal.ts";
import { readSheets, unreadable } from "./read-sheets.ts";
import type { Cell, Sheet } from "./read-sheets.ts";

const LONGEST_CELL = 5000;

export interface Column<Value> {
  /** Other headings that mean this column. Case, spaces and punctuation never matter. */
  headings: string[];
  required?: true;
  /** What the template shows. Without one, the template leaves the column out. */
  example?: string;
  /** Throws a `Refusal` that gives the cause. */
  read: (cell: Cell, heading: string) => Value;
}
export type Columns = Record<string, Column<unknown>>;

/** A row's values. One is undefined where the file lacks that optional column altogether. */
export type Values<C extends Columns> = {
  [K in keyof C]: ReturnType<C[K]["read"]> | (C[K]["required"] extends true ? never : undefined);
};

export interface Row<C extends Columns> {
  /** As the operator's spreadsheet shows it: "Row 12", or "Sheet UK, row 12". */
  place: string;
  values: Values<C>;
}

/** What reading a file found. One error stops the import; warnings do not. */
export class Findings {
  readonly errors: string[] = [];
  readonly warnings: string[] = [];

  error(place: string, column: string, cause: string): void {
    this.errors.push(`${place}, ${column}: ${cause}`);
  }

  warn(place: string, column: string, cause: string): void {
    this.warnings.push(`${place}, ${column}: ${cause}`);
  }
}

/** Text without its case, accents, spaces and punctuation, for telling what was meant. */
export function lettersAndDigits(text: Cell): string {
  return String(text)
    .normalize("NFKD")
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{N}\p{M}]|[\u0300-\u036f]/gu, "");
}

/** Finds the column that a heading means, with or without a note in brackets: "Fee (GBP)". */
function columnFinder(columns: Columns): (heading: Cell) => string | undefined {
  const keys = new Map(
    Object.entries(columns).flatMap(([key, { headings }]) =>
      [key, ...headings].map((heading) => [lettersAndDigits(heading), key]),
    ),
  );
  return (heading) =>
    keys.get(lettersAndDigits(heading)) ??
    keys.get(lettersAndDigits(String(heading).replace(/[([].*/s, "")));
}

function readRows<C extends Columns>(
  { name, rows, header }: Sheet,
  columns: C,
  findings: Findings,
): Row<C>[] {
  const placeOf = (index: number): string => `${name ? `Sheet ${name}, row` : "Row"} ${index + 1}`;
  const headings = (rows[header] ?? []).map(String);
  const keys = headings.map(columnFinder(columns));
  for (const [position, key] of keys.entries()) {
    const heading = `column "${headings[position]}"`;
    if (key && keys.indexOf(key) < position) {
      findings.error(placeOf(header), heading, `a second column for ${key}. Remove or rename one`);
    } else if (!key && headings[position]) {
      findings.warn(placeOf(header), heading, "not a column that is imported, so it is ignored");
    }
  }
  const width = headings.findLastIndex(Boolean) + 1;

  return rows.flatMap((cells, index) => {
    const isBlank = cells.every((cell) => cell === "");
    const repeatsHeader = headings.every((heading, position) => heading === cells[position]);
    if (index <= header || isBlank || repeatsHeader) return [];
    const place = placeOf(index);
    const stray = cells.findIndex((cell, position) => position >= width && cell !== "");
    if (stray >= 0) {
      const cause = `"${cells[stray]}" is under no heading. Is a value with a comma missing its quotes?`;
      findings.error(place, `column ${stray + 1}`, cause);
      return [];
    }

    const errorsBefore = findings.errors.length;
    const values: Record<string, unknown> = {};
    for (const [position, key] of keys.entries()) {
      const [cell = "", heading = ""] = [cells[position], headings[position]];
      try {
        if (!key) continue;
        if (String(cell).length > LONGEST_CELL)
          throw unreadable("It is far too long. Is a quotation mark out of place?");
        values[key] = columns[key]?.read(cell, heading);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const shown = cell === "" ? "is empty" : `has "${String(cell).slice(0, 60)}"`;
        findings.error(place, `column "${heading}" ${shown}`, error.message);
      }
    }
    return findings.errors.length > errorsBefore ? [] : [{ place, values: values as Values<C> }];
  });
}

/** The sound rows of every sheet that has the required columns. What is wrong with the rest goes to `findings`. */
export async function readTable<C extends Columns>(
  { path, encoding }: { path: string; encoding: string },
  columns: C,
  findings: Findings,
): Promise<Row<C>[]> {
  const findColumn = columnFinder(columns);
  const named = (row: Cell[] = []): Set<string | undefined> =>
    new Set(row.map(findColumn).filter(Boolean));
  const required = Object.keys(columns).filter((key) => columns[key]?.required);
  const sheets = (await readSheets(path, encoding, (row) => named(row).size)).map((sheet) => {
    const present = named(sheet.rows[sheet.header]);
    return { ...sheet, missing: required.filter((key) => !present.has(key)) };
  });

  const [nearest] = sheets.toSorted((a, b) => a.missing.length - b.missing.length);
  if (nearest?.missing.length !== 0) {
    const missing = (nearest?.missing ?? required).join(", ");
    throw unreadable(`No column is headed: ${missing}. "overseas template" shows the headings`);
  }
  return sheets.flatMap((sheet) => {
    if (sheet.missing.length === 0) return readRows(sheet, columns, findings);
    findings.warn(`Sheet ${sheet.name}`, "skipped", `no column is headed ${sheet.missing[0]}`);
    return [];
  });
}
