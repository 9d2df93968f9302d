import { Refusal } from "../../../platform/refusal.ts";

const HEADINGS_WITHIN_ROWS = 50;

/** Only a workbook has cells that are numbers. An empty cell is "". */
export type Cell = string | number;

/** A row that is not blank. */
export interface Line {
  /** As the operator's spreadsheet shows it, from 1. */
  number: number;
  /** Those that are not empty, by their position from 0, so a far cell costs no more than a near one. */
  cells: Map<number, Cell>;
}

export interface Sheet {
  /** A CSV file's one sheet has none. */
  name?: string;
  /** Reads from the top on each call, and holds only a few rows at a time. */
  lines: () => AsyncIterable<Line>;
}

export function unreadable(message: string): Refusal {
  return new Refusal(400, "unreadable", message);
}

/** Without invisible marks, and with one space or line break for each gap. */
export function tidy(text: string): string {
  return text
    .normalize()
    .replaceAll(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, "")
    .replaceAll(/\s{2,}|[^\S ]/g, (gap) => (/[\r\n]/.test(gap) ? "\n" : " "))
    .trim();
}

/** The lines among which the headings are. */
export async function topOf(lines: AsyncIterable<Line>): Promise<Line[]> {
  const top: Line[] = [];
  for await (const line of lines) if (top.push(line) === HEADINGS_WITHIN_ROWS) break;
  return top;
}
