import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { openCsv } from "./csv.ts";
import type { RateLines } from "./csv.ts";
import { checkLimit } from "./limits.ts";
import { unreadable } from "./sheet.ts";
import type { Sheet } from "./sheet.ts";
import { openWorkbook } from "./workbook.ts";

/** A ZIP archive's, and that of an old or locked Excel file. */
const WORKBOOK_SIGNATURES = ["504b0304", "d0cf11e0"];

/** The sheets of an XLSX workbook, or the one sheet of a CSV file, told apart by their bytes. */
export async function openSheets(
  path: string,
  encoding: string,
  rate: RateLines,
): Promise<Sheet[]> {
  const found = await stat(path).catch(() => undefined);
  if (!found?.isFile()) throw unreadable(`There is no file at ${path}`);
  checkLimit(found.size / 1e6, "MB");
  const signature = (await buffer(createReadStream(path, { end: 3 }))).toString("hex");
  if (WORKBOOK_SIGNATURES.includes(signature)) return openWorkbook(path);
  return [await openCsv(path, encoding, rate)];
}
