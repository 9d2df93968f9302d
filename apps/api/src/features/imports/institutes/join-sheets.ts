import { isDeepStrictEqual } from "node:util";
import { isUnknown } from "../cells.ts";
import { lettersAndDigits, SURENESS, wordsOf } from "../columns.ts";
import type { Columns } from "../columns.ts";
import type { Findings } from "../findings.ts";
import { missingFrom, sourcesIn } from "../read-rows.ts";
import type { RowRules, Sources } from "../read-rows.ts";
import type { Entry, Table } from "../table.ts";
import { isForLocals } from "./fee-columns.ts";

const COURSE_CODES = ["course_code", "course_id"];
const INSTITUTE_CODES = ["code", "institute_id"];
const INSTITUTE_KEYS = [...INSTITUTE_CODES, "name"];

/** The rows of one sheet, each followed by the rows of other sheets that say more of it. */
export interface Joined {
  table: Table;
  sources: Sources;
  rows: [Entry, ...Entry[]][];
}

/** A column of the leading sheet, and that of another which holds the same values. */
type Link = [lead: string, other: string];

function sameColumn(lead: Table, other: Table, keys: string[]): Link | undefined {
  const key = keys.find((each) => lead.has(each) && other.has(each));
  return key ? [key, key] : undefined;
}

/** One sheet's "Course ID" is often the next one's "Course code". */
function anyColumn(lead: Table, other: Table, keys: string[]): Link | undefined {
  const [ours, theirs] = [lead, other].map((table) => keys.find((key) => table.has(key)));
  return ours && theirs ? [ours, theirs] : undefined;
}

/** The columns that must agree for a row of `other` to be about a row of `lead`. */
function linksBetween(lead: Table, other: Table): Link[] {
  const institute =
    sameColumn(lead, other, INSTITUTE_KEYS) ?? anyColumn(lead, other, INSTITUTE_CODES);
  if (!other.has("course", ...COURSE_CODES)) return institute ? [institute] : [];
  const code = sameColumn(lead, other, COURSE_CODES) ?? anyColumn(lead, other, COURSE_CODES);
  // Sheets of UG and PG courses may each number theirs from 1.
  const name = institute && sameColumn(lead, other, ["course"]);
  return code ? [code, institute, name].filter((link) => link !== undefined) : [];
}

/** Undefined if the first cell, the code, is empty. */
function keyOf({ cells }: Entry, columns: string[]): string | undefined {
  const parts = columns.map((key) => String(cells[key]).toLowerCase());
  return isUnknown(parts[0] ?? "") ? undefined : parts.join("\n");
}

function warnOf(
  { table, number, cells }: Entry,
  key: string,
  cause: string,
  findings: Findings,
): void {
  const column = `column "${table.headings.get(key)?.text}" has "${cells[key]}"`;
  findings.warnOnce({ place: table.placeOf(number), number }, column, cause, table.name + cause);
}

/** Lists name an institute once, often in a merged cell, and leave it blank for its other courses. */
function fillDown({ cells }: Entry, above: Entry["cells"]): void {
  if (!cells.course || !above.name || (cells.name !== "" && cells.name !== above.name)) return;
  if (cells.city && cells.city !== above.city && cells.name) return;
  for (const key of [...INSTITUTE_KEYS, "city", "destination"]) {
    if (cells[key] === "") cells[key] = above[key];
  }
}

async function entriesOf(table: Table): Promise<Entry[]> {
  const entries: Entry[] = [];
  for await (const entry of table.entries()) {
    fillDown(entry, entries.at(-1)?.cells ?? {});
    entries.push(entry);
  }
  return entries;
}

/** Warns of a course code that an institute uses twice, and drops a row that only repeats another. */
function withoutRepeats(table: Table, entries: Entry[], findings: Findings): Entry[] {
  const code = COURSE_CODES.find((key) => table.has(key));
  if (!code) return entries;
  const firsts = new Map<string | undefined, Entry>();
  return entries.filter((entry) => {
    const key = keyOf(entry, [code, ...INSTITUTE_KEYS, "fee_type"]);
    const first = firsts.get(key);
    if (key && !first) firsts.set(key, entry);
    if (!first) return true;
    const isCopy = isDeepStrictEqual(first.cells, entry.cells);
    warnOf(
      entry,
      code,
      `the code is repeated, ${isCopy ? "and the course counts once" : "and both courses count"}`,
      findings,
    );
    return !isCopy;
  });
}

/** Adds to each of the lead's rows the entry about it, and gives the entries that are about any. */
function attach(lead: Joined, table: Table, entries: Entry[], rules: RowRules<Columns>): Entry[] {
  const wanted = wantedFrom(table, lead, rules);
  const links = linksBetween(lead.table, table);
  const [ours, theirs] = [links.map(([key]) => key), links.map(([, key]) => key)];
  const rowsByKey = Map.groupBy(lead.rows, ([first]) => keyOf(first, ours));
  rowsByKey.delete(undefined);
  const entriesByKey = Map.groupBy(entries, (entry) => keyOf(entry, theirs));

  for (const [key, rows] of wanted.length > 0 ? rowsByKey : []) {
    const found =
      entriesByKey.get(key)?.filter(({ cells }) => !isForLocals(wordsOf(cells.fee_type ?? ""))) ??
      [];
    const isPaired = found.length === rows.length;
    for (const [index, row] of rows.entries())
      row.push(...found.slice(isPaired ? index : 0).slice(0, 1));
    const cause = `it is repeated, so ${isPaired ? "its rows are joined in order" : "its first row is used"}`;
    if (found[1]) warnOf(found[1], theirs[0] ?? "", cause, rules.findings);
  }
  const joined = entries.filter((entry) => rowsByKey.has(keyOf(entry, theirs)));
  if (joined.length > 0) for (const key of wanted) lead.sources.set(key, table);
  return joined;
}

/** The columns that a lead lacks, or has only under a vaguer heading: "Fee", against "International fee". */
function wantedFrom(table: Table, { sources }: Joined, rules: RowRules<Columns>): string[] {
  if (!table.isPicked) return missingFrom(sources, rules).filter((key) => table.has(key));
  return [...sourcesIn(table).keys()].filter((key) => {
    const [held, offered = 0] = [sources.get(key), table].map(
      (each) => each?.headings.get(key)?.sureness,
    );
    return held === undefined || offered >= Math.max(SURENESS.preferred, Math.floor(held) + 1);
  });
}

/** A bare "Code" or "ID" is the course's, unless the sheet's rows are plainly named for institutes. */
function settleBareCode(table: Table): void {
  const { headings } = table;
  const code = headings.get("code");
  if (!code || !["code", "id"].includes(lettersAndDigits(code.text))) return;
  const name = headings.get("name");
  if (name && (!table.has("course", ...COURSE_CODES) || lettersAndDigits(name.text) === "name"))
    return;
  headings.delete("code");
  const key = COURSE_CODES.find((each) => !table.has(each));
  if (key) headings.set(key, code);
}

/** The sheets that list courses with their institutes. */
export function leadingTables(tables: Table[]): Table[] {
  const candidates = tables.filter((table) => table.isPicked && table.has(...INSTITUTE_KEYS));
  const named = candidates.filter((table) => table.has("course"));
  return named.length > 0 ? named : candidates.filter((table) => table.has(...COURSE_CODES));
}

/**
 * Joins a workbook's sheets to its sheets of courses, by course code or by institute. A row
 * that is about no earlier one stands by itself, if it names its institute.
 */
export async function joinSheets(tables: Table[], rules: RowRules<Columns>): Promise<Joined[]> {
  const { findings } = rules;
  for (const table of tables) settleBareCode(table);
  const leading = leadingTables(tables);
  const leads: Joined[] = [];
  for (const table of new Set([...leading, ...tables])) {
    const sources = sourcesIn(table);
    const linked = leads.filter((lead) => linksBetween(lead.table, table).length > 0);
    const standsAlone =
      leading.includes(table) || (table.isPicked && missingFrom(sources, rules).length === 0);
    if (!standsAlone && linked.every((lead) => wantedFrom(table, lead, rules).length === 0)) {
      const cause = linked[0]
        ? "it adds no column"
        : "it shares no course code or institute with a sheet of courses";
      if (table.isPicked) findings.warn(table.name, "skipped", cause);
      continue;
    }

    const entries = await entriesOf(table);
    const joined = new Set(linked.flatMap((lead) => attach(lead, table, entries, rules)));
    const rest = entries.filter((entry) => !joined.has(entry));
    if (standsAlone) {
      const rows = withoutRepeats(table, rest, findings).map((entry): [Entry] => [entry]);
      leads.push({ table, sources, rows });
    } else if (table.isPicked) {
      const key = [...COURSE_CODES, ...INSTITUTE_KEYS].find((each) => table.has(each)) ?? "";
      for (const entry of rest)
        warnOf(entry, key, "no course has it, so the row is ignored", findings);
    }
  }
  return leads;
}
