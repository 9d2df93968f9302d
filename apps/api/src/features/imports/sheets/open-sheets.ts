import { readFile, stat } from "node:fs/promises";
import { openCsv } from "./csv.ts";
import type { RateLines } from "./csv.ts";
import { unreadable } from "./sheet.ts";
import type { Sheet } from "./sheet.ts";
import { openWorkbook } from "./workbook.ts";

const MAX_MEGABYTES = 50;
/** A ZIP archive's, and that of an old or locked Excel file. */
const WORKBOOK_SIGNATURES = ["504b0304", "d0cf11e0"];

/** The sheets of an XLSX workbook, or the one sheet of a CSV file, told apart by their bytes. */
export async function openSheets(
  path: string,
  encoding: string,
  rate: RateLines,
): Promise<Sheet[]> {
  const found = await stat(path).catch(() => undefined);
  if (!found || found.isDirectory()) throw unreadable(`There is no file at ${path}`);
  if (found.size > MAX_MEGABYTES * 1e6) {
    throw unreadable(`The file is over ${MAX_MEGABYTES} MB. Split it, and import each part`);
  }
  const bytes = await readFile(path);
  if (WORKBOOK_SIGNATURES.includes(bytes.toString("hex", 0, 4))) return openWorkbook(bytes);
  return [await openCsv(bytes, encoding, rate)];
}
