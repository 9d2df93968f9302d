import { lettersAndDigits, meaningFinder, readHeadings, SURENESS } from "./columns.ts";
import type { Columns, FindMeaning } from "./columns.ts";
import { findHeader } from "./find-header.ts";
import { quoted } from "./findings.ts";
import type { Findings } from "./findings.ts";
import { openSheets } from "./sheets/open-sheets.ts";
import { topOf, unreadable } from "./sheets/sheet.ts";
import type { Line, Sheet } from "./sheets/sheet.ts";
import { Table } from "./table.ts";

/** A file, and what the operator says of it. */
export interface FileRequest {
  path: string;
  encoding: string;
  /** With none, every sheet is read. */
  sheets: string[];
  /** Our column, and the file's heading for it. */
  headings: [ours: string, theirs: string][];
  /** By column, for rows that lack it. An option that was not given is undefined. */
  supplied: Record<string, string | undefined>;
}

function namedColumns(
  request: FileRequest,
  columns: Columns,
  findMeaning: FindMeaning,
): Map<string, string> {
  return new Map(
    request.headings.map(([ours, theirs]) => {
      const meaning = findMeaning(ours);
      if (typeof meaning === "object") return [meaning.key, theirs];
      throw unreadable(`--column: "${ours}" is none of ours: ${Object.keys(columns).join(", ")}`);
    }),
  );
}

function pickSheets(sheets: Sheet[], wanted: string[]): Sheet[] {
  return wanted.map((choice) => {
    const sheet =
      sheets.find(({ name }) => name === choice) ??
      sheets.find(({ name }) => name && lettersAndDigits(name) === lettersAndDigits(choice));
    if (sheet) return sheet;
    const names = quoted(sheets.flatMap(({ name }) => name ?? [])) || "none, as it is CSV";
    throw unreadable(`--sheet: there is no "${choice}". The file has ${names}`);
  });
}

/** Finds and reads the headings of every sheet. No rows are read yet. */
export async function openTables(
  request: FileRequest,
  columns: Columns,
  findings: Findings,
): Promise<Table[]> {
  const findMeaning = meaningFinder(columns);
  const named = namedColumns(request, columns, findMeaning);
  const rate = (line: Line): number =>
    new Set(readHeadings(line, findMeaning, named).map(({ key }) => key)).size;
  const sheets = await openSheets(
    request.path,
    request.encoding,
    (lines) => findHeader(lines, rate).rating,
  );
  const picked = pickSheets(sheets, request.sheets);

  const file = { findings, findMeaning, rowsRead: 0, hasOneSheet: sheets.length === 1 };
  const tables: Table[] = [];
  for (const sheet of sheets) {
    const { header } = findHeader(await topOf(sheet.lines()), rate);
    const readings = readHeadings(header, findMeaning, named);
    const isPicked = picked.length === 0 || picked.includes(sheet);
    tables.push(new Table(file, sheet, header, readings, isPicked));
  }
  for (const [key, heading] of named) {
    const isFound = tables.some(({ headings }) => headings.get(key)?.sureness === SURENESS.named);
    if (isFound || heading === "") continue;
    const found = tables.map((table) => table.listHeadings());
    throw unreadable([`--column: no column is headed "${heading}"`, ...found].join("\n"));
  }
  return tables;
}
