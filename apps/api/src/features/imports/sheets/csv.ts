import { Readable } from "node:stream";
import { CsvError, parse } from "csv-parse";
import type { Info } from "csv-parse";
import { tidy, topOf, unreadable } from "./sheet.ts";
import type { Line, Sheet } from "./sheet.ts";

const DELIMITERS = [",", ";", "\t", "|"];

/** How well the best of these lines would do as the headings. */
export type RateLines = (lines: Line[]) => number;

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

/** Given the whole text at once, the parser would hold every row. */
function* piecesOf(text: string): Generator<string> {
  for (const [piece] of text.matchAll(/.{1,16000}/gsu)) yield piece;
}

async function* linesOf(text: string, delimiter: string, isTrial = false): AsyncGenerator<Line> {
  const parser = parse({
    delimiter,
    info: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_empty_lines: true,
    skip_records_with_error: isTrial,
  });
  const rows: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(piecesOf(text)).pipe(
    parser,
  );
  try {
    for await (const { record, info } of rows) {
      const cells = new Map([...record.map(tidy).entries()].filter(([, cell]) => cell !== ""));
      if (cells.size > 0) yield { number: info.records + info.empty_lines, cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const { records, empty_lines } = parser.info;
    throw unreadable(`Row ${records + empty_lines + 1}: a quotation mark (") is out of place`);
  }
}

/** The delimiter is the one that reveals the headings, which no title or comma-laden list can confuse. */
export async function openCsv(bytes: Buffer, encoding: string, rate: RateLines): Promise<Sheet> {
  const text = decode(bytes, encoding);
  let best = { delimiter: ",", rating: 0 };
  for (const delimiter of DELIMITERS) {
    const rating = rate(await topOf(linesOf(text, delimiter, true)));
    if (rating > best.rating) best = { delimiter, rating };
  }
  return { lines: () => linesOf(text, best.delimiter) };
}
