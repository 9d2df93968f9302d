import { createReadStream } from "node:fs";
import { Readable } from "node:stream";
import { ReadableStream, TextDecoderStream } from "node:stream/web";
import { CsvError, parse } from "csv-parse";
import type { Info } from "csv-parse";
import { tidy, topOf, unreadable } from "./sheet.ts";
import type { Line, Sheet } from "./sheet.ts";

const DELIMITERS = [",", ";", "\t", "|"];

/** How well the best of these lines would do as the headings. */
export type RateLines = (lines: Line[]) => number;

async function* textOf(path: string, encoding: string): AsyncGenerator<string> {
  try {
    const decoder = new TextDecoderStream(encoding, { fatal: true });
    yield* ReadableStream.from(createReadStream(path)).pipeThrough(decoder);
  } catch {
    throw unreadable(
      `The file is not ${encoding} text. Save it as "CSV UTF-8" or .xlsx, or name its encoding: ` +
        "--encoding windows-1252 for Excel's plain CSV, --encoding utf-16 for its Unicode Text",
    );
  }
}

async function* linesOf(
  text: AsyncIterable<string>,
  delimiter: string,
  isTrial = false,
): AsyncGenerator<Line> {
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
  const source = Readable.from(text).on("error", (error) => parser.destroy(error));
  const rows: AsyncIterable<{ record: string[]; info: Info }> = source.pipe(parser);
  try {
    for await (const { record, info } of rows) {
      const cells = new Map([...record.map(tidy).entries()].filter(([, cell]) => cell !== ""));
      if (cells.size > 0) yield { number: info.records + info.empty_lines, cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const { records, empty_lines } = parser.info;
    throw unreadable(`Row ${records + empty_lines + 1}: a quotation mark (") is out of place`);
  } finally {
    source.destroy();
  }
}

/** The delimiter is the one that reveals the headings, which no title or comma-laden list can confuse. */
export async function openCsv(path: string, encoding: string, rate: RateLines): Promise<Sheet> {
  let best = { delimiter: ",", rating: 0 };
  for (const delimiter of DELIMITERS) {
    const rating = rate(await topOf(linesOf(textOf(path, encoding), delimiter, true)));
    if (rating > best.rating) best = { delimiter, rating };
  }
  return { lines: () => linesOf(textOf(path, encoding), best.delimiter) };
}
