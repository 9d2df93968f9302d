import { Refusal } from "../../platform/refusal.ts";
import { isUnknown } from "./cells.ts";
import { SURENESS } from "./columns.ts";
import type { Columns, Values } from "./columns.ts";
import { DOUBTFUL, quoted } from "./findings.ts";
import type { Findings, Skip } from "./findings.ts";
import type { FileRequest } from "./open-tables.ts";
import { checkLimit } from "./sheets/limits.ts";
import { tidy, unreadable } from "./sheets/sheet.ts";
import type { Cell } from "./sheets/sheet.ts";
import type { Entry, Table } from "./table.ts";

const LONGEST_CELL = 5000;

export interface Row<C extends Columns> {
  /** As the operator's spreadsheet shows it: "Row 12", or "Sheet UK, row 12". */
  place: string;
  number: number;
  values: Values<C>;
}

/** The table that each column is read from, in the order in which faults are told. */
export type Sources = Map<string, Table>;

export function sourcesIn(table: Table): Sources {
  const headings = [...table.headings].sort(([, a], [, b]) => a.position - b.position);
  return new Map(headings.map(([key]) => [key, table]));
}

export interface RowRules<C extends Columns> {
  columns: C;
  supplied: FileRequest["supplied"];
  findings: Findings;
  /** Asked first, so that nothing else is said of a row that is not wanted. */
  whySkipped?: (cellIn: (key: string) => Cell) => Skip | undefined;
  /** A cell that cannot be read costs only its own figure, or its row if it is required. */
  isLenient?: boolean;
}

export function missingFrom(sources: Sources, { columns, supplied }: RowRules<Columns>): string[] {
  return Object.keys(columns).filter(
    (key) => columns[key]?.required && !sources.has(key) && supplied[key] === undefined,
  );
}

/** The sheets that have every required column. If none has, the refusal says what would do. */
export function completeAmong<Candidate extends { table: Table; sources: Sources }>(
  candidates: Candidate[],
  rules: RowRules<Columns>,
): Candidate[] {
  const lacking = candidates
    .map(({ table, sources }) => ({ table, missing: missingFrom(sources, rules) }))
    .filter(({ missing }) => missing.length > 0);
  const [nearest] = lacking.toSorted((a, b) => a.missing.length - b.missing.length);
  if (nearest && lacking.length === candidates.length) {
    const remedies = nearest.missing.map((key) => {
      const supply = key in rules.supplied ? `give it with --${key} <${key}>, or ` : "";
      return `For ${key}, ${supply}name its heading with --column ${key}=<heading>`;
    });
    const cause = `No column is headed: ${nearest.missing.join(", ")}`;
    throw unreadable([cause, nearest.table.listHeadings(), ...remedies].join("\n"));
  }
  for (const { table, missing } of lacking) {
    rules.findings.warn(table.name, "skipped", `no column is headed ${missing[0]}`);
  }
  return candidates.filter((each) => !lacking.some(({ table }) => table === each.table));
}

/** Refuses an option whose value no row could take. */
export function checkSupplied(supplied: FileRequest["supplied"], columns: Columns): void {
  for (const [key, value] of Object.entries(supplied)) {
    try {
      if (value === undefined) continue;
      if (!columns[key]) throw unreadable("This kind of list has no such column");
      columns[key].read(tidy(value), key);
    } catch (error) {
      throw error instanceof Refusal ? unreadable(`--${key} "${value}": ${error.message}`) : error;
    }
  }
}

/** Reads the row that one entry makes, or several joined. What is wrong with it goes to `findings`. */
export function readRow<C extends Columns>(
  entries: [Entry, ...Entry[]],
  sources: Sources,
  { columns, supplied, findings, whySkipped, isLenient }: RowRules<C>,
): Row<C> | undefined {
  const [first] = entries;
  const entryFor = (key: string): Entry | undefined =>
    entries.find(({ table }) => table === sources.get(key));
  const cellIn = (key: string): Cell => {
    const [cell = "", given] = [entryFor(key)?.cells[key], supplied[key]];
    return given !== undefined && isUnknown(cell) ? tidy(given) : cell;
  };
  const skip = whySkipped?.(cellIn);
  if (skip) {
    findings.skip(skip);
    return undefined;
  }

  const values: Record<string, unknown> = {};
  let isSound = true;
  for (const key of new Set([
    ...sources.keys(),
    ...Object.keys(supplied).filter((each) => supplied[each]),
  ])) {
    const { table, number } = entryFor(key) ?? first;
    const { text = key, sureness = SURENESS.named } = table.headings.get(key) ?? {};
    const cell = cellIn(key);
    try {
      if (String(cell).length > LONGEST_CELL) {
        throw unreadable("It is far too long. Is a quotation mark out of place?");
      }
      values[key] = columns[key]?.read(cell, text);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const place = table.placeOf(number);
      const column = `column "${text}" ${cell === "" ? "is empty" : `has ${quoted([cell])}`}`;
      const isRequired = columns[key]?.required;
      // A heading that only seemed to be ours must not stop a file that is otherwise sound.
      const isOurs = sureness === SURENESS.usual || sureness === SURENESS.named;
      if (isLenient || (!isRequired && (error.code === DOUBTFUL || !isOurs))) {
        const cause = `${isRequired ? "the row is skipped" : "left unknown"}. ${error.message}`;
        findings.warnOnce({ place, number }, column, cause, `${table.name} ${key} ${cause}`);
        if (isRequired) {
          findings.skip({ reason: `with no ${key}` });
          return undefined;
        }
        values[key] = null;
      } else {
        findings.error(place, column, error.message);
        isSound = false;
      }
    }
  }
  const { table, number } = first;
  return isSound
    ? { place: table.placeOf(number), number, values: values as Values<C> }
    : undefined;
}

/** The sound rows of every picked sheet that has the required columns. */
export async function readRows<C extends Columns>(
  tables: Table[],
  rules: RowRules<C>,
): Promise<Row<C>[]> {
  const picked = tables
    .filter(({ isPicked }) => isPicked)
    .map((table) => ({ table, sources: sourcesIn(table) }));
  const rows: Row<C>[] = [];
  for (const { table, sources } of completeAmong(picked, rules)) {
    for await (const entry of table.entries()) {
      const row = readRow([entry], sources, rules);
      if (row) checkLimit(rows.push(row), "records");
    }
  }
  return rows;
}
