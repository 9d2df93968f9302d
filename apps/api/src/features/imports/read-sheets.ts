import { readFile, stat } from "node:fs/promises";
import { CsvError, parse } from "csv-parse/sync";
import readExcelFile from "read-excel-file/node";
import { Refusal } from "../../platform/refusal.ts";

const MAX_MEGABYTES = 50;
const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN_ROWS = 50;
const ZIP_SIGNATURE = "504b0304";
const OLD_OR_LOCKED_EXCEL_SIGNATURE = "d0cf11e0";
const NOT_A_WORKBOOK = "The workbook cannot be read. Save it as .xlsx with no password, or as CSV";

/** Only a workbook has cells that are numbers. An empty cell is "". */
export type Cell = string | number;

export interface Sheet {
  /** Set only where a workbook has several sheets. */
  name?: string;
  rows: Cell[][];
  /** The index of the row that names the most columns. */
  header: number;
}

/** How many of the wanted columns a row names. */
type RateHeader = (row: Cell[]) => number;

export function unreadable(message: string): Refusal {
  return new Refusal(400, "unreadable", message);
}

function cellOf(value: unknown): Cell {
  if (typeof value === "number") return value;
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  const text = typeof value === "string" || typeof value === "boolean" ? String(value) : "";
  return text
    .normalize()
    .replaceAll(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, "")
    .replaceAll(/\s+/g, (gap) => (/[\r\n]/.test(gap) ? "\n" : " "))
    .trim();
}

function findHeader(rows: Cell[][], rate: RateHeader): { index: number; rating: number } {
  const ratings = rows.slice(0, HEADER_WITHIN_ROWS).map(rate);
  const rating = Math.max(0, ...ratings);
  return { index: ratings.indexOf(rating), rating };
}

async function readWorkbook(bytes: Buffer, rate: RateHeader): Promise<Sheet[]> {
  const sheets = await readExcelFile(bytes).catch(() => {
    throw unreadable(NOT_A_WORKBOOK);
  });
  return sheets.map(({ sheet, data }) => {
    const rows = data.map((row) => row.map(cellOf));
    const name = sheets.length > 1 ? sheet : undefined;
    return { name, rows, header: findHeader(rows, rate).index };
  });
}

function decode(bytes: Buffer, encoding: string): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw unreadable(
      `The file is not ${encoding} text. Save it as "CSV UTF-8" or .xlsx, or name its encoding: ` +
        "--encoding windows-1252 for Excel's plain CSV, --encoding utf-16 for its Unicode Text",
    );
  }
}

function parseRows(text: string, delimiter: string, to?: number): Cell[][] {
  const rows = parse(text, {
    delimiter,
    to,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: to !== undefined,
  });
  return rows.map((row) => row.map(cellOf));
}

/** The delimiter is the one that reveals the header, which no title or comma-laden list can confuse. */
function readDelimited(text: string, rate: RateHeader): Sheet {
  const { delimiter, index } = DELIMITERS.map((candidate) => ({
    delimiter: candidate,
    ...findHeader(parseRows(text, candidate, HEADER_WITHIN_ROWS), rate),
  })).reduce((best, next) => (next.rating > best.rating ? next : best));
  try {
    return { rows: parseRows(text, delimiter), header: index };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(`Row ${Number(error.records) + 1}: a quotation mark (") is out of place`);
  }
}

/** The sheets of an XLSX workbook, or the one sheet of a CSV file, told apart by their bytes. */
export async function readSheets(
  path: string,
  encoding: string,
  rate: RateHeader,
): Promise<Sheet[]> {
  const found = await stat(path).catch(() => undefined);
  if (!found || found.isDirectory()) throw unreadable(`There is no file at ${path}`);
  if (found.size > MAX_MEGABYTES * 1e6) {
    throw unreadable(`The file is over ${MAX_MEGABYTES} MB. Split it, and import each part`);
  }
  const bytes = await readFile(path);
  const signature = bytes.toString("hex", 0, 4);
  if (signature === ZIP_SIGNATURE) return readWorkbook(bytes, rate);
  if (signature === OLD_OR_LOCKED_EXCEL_SIGNATURE) throw unreadable(NOT_A_WORKBOOK);
  return [readDelimited(decode(bytes, encoding), rate)];
}
