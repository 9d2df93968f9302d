import type { Rates } from "@overseas/domain/money/rates";
import { isUnknown } from "../cells.ts";
import type { Skip } from "../findings.ts";
import { completeAmong, readRow, readRows } from "../read-rows.ts";
import type { RowRules } from "../read-rows.ts";
import type { Incoming } from "../reconcile.ts";
import type { Cell } from "../sheets/sheet.ts";
import type { Table } from "../table.ts";
import { isCountryTitle, isOtherCountry } from "./countries.ts";
import type { DescribedInstitute, ListRow } from "./described-institute.ts";
import { foldCourses, foldKey } from "./fold-courses.ts";
import { COURSE_COLUMNS } from "./institute-columns.ts";
import type { INSTITUTE_COLUMNS } from "./institute-columns.ts";
import { joinSheets, leadingTables } from "./join-sheets.ts";
import type { Joined } from "./join-sheets.ts";
import { skipForLevel } from "./levels.ts";
import { yearlyFee } from "./yearly-fee.ts";

type Rules = RowRules<typeof INSTITUTE_COLUMNS>;

const ENDED = /^(expired|inactive|withdrawn|discontinued|suspended|cancell?ed|archived)$/i;
const YES = /^(y|yes|true|1)$/i;

function whySkipped(cellIn: (key: string) => Cell): Skip | undefined {
  const country = String(cellIn("destination"));
  if (isOtherCountry(country)) return { reason: "in other countries", example: country };
  return skipForLevel(cellIn("levels"), String(cellIn("course")));
}

function whyCourseSkipped(cellIn: (key: string) => Cell): Skip | undefined {
  if (ENDED.test(String(cellIn("status"))) || YES.test(String(cellIn("expired")))) {
    return { reason: "for expired courses" };
  }
  const lacking = ["destination", "city"].find((key) => isUnknown(cellIn(key)));
  const reason = `with no ${lacking}, which --${lacking} would give`;
  return whySkipped(cellIn) ?? (lacking ? { reason, example: String(cellIn("name")) } : undefined);
}

/** One course among thousands must not stop the rest, so no cell is an error here. */
function* coursesIn(sheets: Joined[], rules: Rules): Generator<ListRow> {
  const lenient = { ...rules, whySkipped: whyCourseSkipped, isLenient: true };
  for (const { rows, sources } of completeAmong(sheets, rules)) {
    for (const entries of rows) {
      const row = readRow(entries, sources, lenient);
      if (row) yield row;
    }
  }
}

/** With no heading to say so: each row has one level at most, and an institute's rows differ in what they teach. */
function areCourses(rows: ListRow[]): boolean {
  const taught = ({ values }: ListRow): string => JSON.stringify([values.levels, values.fields]);
  return (
    rows.every(({ values }) => (values.levels?.length ?? 0) <= 1) &&
    [...Map.groupBy(rows, foldKey).values()].some(
      (group) =>
        group.every(({ values }) => values.name === group[0]?.values.name) &&
        new Set(group.map(taught)).size > 1,
    )
  );
}

/** The institutes of a file that has a row for each of them, or for each of their courses. */
export async function readInstitutes(
  tables: Table[],
  rules: Rules,
  rates: Rates,
): Promise<Incoming<DescribedInstitute>[]> {
  const { findings } = rules;
  for (const table of tables) table.readTitleAs("destination", isCountryTitle);
  if (leadingTables(tables).length > 0)
    return foldCourses(coursesIn(await joinSheets(tables, rules), rules), rates, findings);

  for (const { headings } of tables)
    for (const key of Object.keys(COURSE_COLUMNS)) headings.delete(key);
  const rows = await readRows(tables, { ...rules, whySkipped });
  if (areCourses(rows)) return foldCourses(rows, rates, findings);
  return rows.map((row) => ({
    place: row.place,
    values: Object.assign(row.values, { fee: yearlyFee(row, findings) }),
  }));
}
