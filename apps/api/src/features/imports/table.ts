import { SURENESS } from "./columns.ts";
import type { FindMeaning, Heading } from "./columns.ts";
import { quoted } from "./findings.ts";
import type { Findings } from "./findings.ts";
import { checkLimit } from "./sheets/limits.ts";
import type { Cell, Line, Sheet } from "./sheets/sheet.ts";

/** The position of a column that the sheet's name stands for. */
const IN_TITLE = -1;

/** What the tables of one file share. */
interface OpenFile {
  findings: Findings;
  findMeaning: FindMeaning;
  hasOneSheet: boolean;
  rowsRead: number;
}

/** A row's cells under the headings that are read, by our name for each column. */
export interface Entry {
  table: Table;
  number: number;
  cells: Record<string, Cell | undefined>;
}

/** A sheet whose headings have been found. */
export class Table {
  /** The heading that is read for each column. */
  readonly headings = new Map<string, Heading>();
  /** False if the operator picked other sheets. */
  readonly isPicked: boolean;
  readonly #file: OpenFile;
  readonly #sheet: Sheet;
  readonly #header: Line;
  readonly #readings: Heading[];

  constructor(file: OpenFile, sheet: Sheet, header: Line, readings: Heading[], isPicked: boolean) {
    this.#file = file;
    this.#sheet = sheet;
    this.#header = header;
    this.#readings = readings;
    this.isPicked = isPicked;
    for (const reading of readings.toReversed()) this.headings.set(reading.key, reading);
  }

  get name(): string {
    return this.#file.hasOneSheet ? "The file" : `Sheet ${this.#sheet.name}`;
  }

  /** Where the sheet has no such column, its name stands for one if `isValue` takes it: "Canada". */
  readTitleAs(key: string, isValue: (title: string) => boolean): void {
    const text = this.#sheet.name;
    if (this.has(key) || !text || !isValue(text)) return;
    this.headings.set(key, { key, text, position: IN_TITLE, sureness: SURENESS.usual });
  }

  has(...anyOf: string[]): boolean {
    return anyOf.some((key) => this.headings.has(key));
  }

  /** As the operator's spreadsheet shows it: "Row 12", or "Sheet UK, row 12". */
  placeOf(number = this.#header.number): string {
    return this.#file.hasOneSheet ? `Row ${number}` : `${this.name}, row ${number}`;
  }

  listHeadings(): string {
    const headings = quoted(this.#header.cells.values());
    return headings ? `${this.name} has the headings ${headings}` : `${this.name} is empty`;
  }

  #whyIgnored(position: number, text: Cell): string | undefined {
    const lost = this.#readings.find((reading) => reading.position === position);
    const rival = lost && this.headings.get(lost.key);
    if (!rival) {
      const meaning = this.#file.findMeaning(text);
      return typeof meaning === "string" ? meaning : undefined;
    }
    if (lost.sureness === SURENESS.usual && rival.sureness === SURENESS.usual) {
      const cause = `a second column for ${lost.key}. Remove one, or choose with --column ${lost.key}="${rival.text}"`;
      this.#file.findings.error(this.placeOf(), `column "${text}"`, cause);
    }
    return `"${rival.text}" is read for ${lost.key}`;
  }

  #reportHeadings(): void {
    const { findings, hasOneSheet } = this.#file;
    const read = Map.groupBy(this.headings, ([, { position }]) => position);
    const ignored: string[] = [];
    for (const [position, text] of this.#header.cells) {
      const keys = read.get(position)?.map(([key]) => key);
      const why = keys ? undefined : this.#whyIgnored(position, text);
      const note = why ? ` (${why})` : "";
      if (!keys) ignored.push(quoted([text]) + note);
      const reading = `${quoted([text])} -> ${keys?.join(" and ") ?? "ignored"}${note}`;
      findings.headings.push(hasOneSheet ? reading : `${this.name}, ${reading}`);
    }
    for (const [key] of read.get(IN_TITLE) ?? [])
      findings.headings.push(`${this.name}, its name -> ${key}`);
    if (ignored.length === 0) return;
    const columns = `${ignored.length === 1 ? "column" : "columns"} ${ignored.join(", ")}`;
    findings.warn(this.placeOf(), columns, "not imported, so ignored");
  }

  /** Reports how the headings were read, then gives the rows under them. */
  async *entries(): AsyncGenerator<Entry> {
    this.#reportHeadings();
    const { findings } = this.#file;
    const header = [...this.#header.cells];
    const lastPosition = header.at(-1)?.[0] ?? -1;
    for await (const { number, cells } of this.#sheet.lines()) {
      if (number <= this.#header.number) continue;
      if (header.every(([position, text]) => cells.get(position) === text)) continue;
      checkLimit((this.#file.rowsRead += 1), "rows");

      const [stray, ...others] = [...cells].filter(([position]) => position > lastPosition);
      if (stray) {
        const [place, column] = [this.placeOf(number), `column ${stray[0] + 1}`];
        const cause = `${quoted([stray[1]])} is under no heading`;
        // In a workbook it is a note in the margin. In CSV, the whole row may have shifted.
        if (this.#sheet.name)
          findings.warnOnce(
            { place, number },
            column,
            `${cause}, so it is ignored`,
            `${this.name} margin`,
          );
        else findings.error(place, column, `${cause}. Is a value with a comma missing its quotes?`);
        if (!this.#sheet.name || others.length + 1 === cells.size) continue;
      }

      cells.set(IN_TITLE, this.#sheet.name ?? "");
      const entry: Entry = { table: this, number, cells: {} };
      for (const [key, { position }] of this.headings) entry.cells[key] = cells.get(position) ?? "";
      yield entry;
    }
  }
}
