import { DESTINATION_CURRENCIES } from "@overseas/domain/destinations/destination";
import { isImplausibleFee } from "@overseas/domain/institutes/fee";
import { formatMoney } from "@overseas/domain/money/format-money";
import type { Platform } from "../../platform/platform.ts";
import { institutes } from "../institutes/tables.ts";
import { INSTITUTE_COLUMNS } from "./institute-columns.ts";
import { lettersAndDigits } from "./read-table.ts";
import type { Findings, Row } from "./read-table.ts";
import { runImport } from "./run-import.ts";
import type { ImportReport, ImportRequest } from "./run-import.ts";

type Stored = typeof institutes.$inferSelect;
type InstituteRow = Row<typeof INSTITUTE_COLUMNS>;

/** The file's value, even an unknown one, unless the file has no such column. */
function stated<Value>(inFile: Value | null | undefined, stored: Value | undefined): Value | null {
  return (inFile === undefined ? stored : inFile) ?? null;
}

function feeOf(
  { place, values }: InstituteRow,
  stored: Stored | undefined,
  findings: Findings,
): Pick<Stored, "tuition_per_year" | "currency"> {
  const { tuition_per_year: fee, currency: inColumn, destination } = values;
  const local = DESTINATION_CURRENCIES[destination];
  const usual = (inColumn === undefined && stored?.currency) || local;
  const claims = [fee?.currencies, inColumn].filter((claim) => claim?.length);
  const agreed = (claims[0] ?? [usual]).filter((code) => claims[1]?.includes(code) ?? true);
  const currency = agreed.length === 1 ? agreed[0] : agreed.find((code) => code === usual);
  const amount = stated(fee && fee.amount, stored?.tuition_per_year);

  if (!currency) {
    const cause =
      agreed.length === 0
        ? `the fee is written in ${claims[0]?.join(" or ")}, but this says ${claims[1]?.join(" or ")}`
        : "$ could be several currencies here. Give the code, such as USD";
    findings.error(place, "currency", cause);
  } else if (amount !== null && isImplausibleFee(amount, currency)) {
    const cause = `${formatMoney(amount, currency)} a year is implausible for ${values.name}`;
    findings.warn(place, "tuition_per_year", cause);
  } else if (amount !== null && currency !== local) {
    const cause = `budgets there are in ${local}, so shortlists will not compare this ${currency} fee`;
    findings.warn(place, "currency", cause);
  }
  return { tuition_per_year: amount, currency: currency ?? local };
}

function mergeInstitute(
  row: InstituteRow,
  stored: Stored | undefined,
  findings: Findings,
): Omit<Stored, "id" | "code"> {
  const { values } = row;
  const english = stated(values.min_english, stored?.min_english);
  const scores = {
    IELTS: stated(values.min_ielts, english?.IELTS),
    TOEFL: stated(values.min_toefl, english?.TOEFL),
    PTE: stated(values.min_pte, english?.PTE),
  };
  return {
    name: values.name,
    destination: values.destination,
    city: values.city,
    levels: stated(values.levels, stored?.levels) ?? [],
    fields: stated(values.fields, stored?.fields) ?? [],
    min_grade_pct: stated(values.min_grade_pct, stored?.min_grade_pct),
    min_english: Object.fromEntries(Object.entries(scores).filter(([, score]) => score !== null)),
    ...feeOf(row, stored, findings),
  };
}

export function importInstitutes(
  platform: Platform,
  request: ImportRequest,
): Promise<ImportReport> {
  return runImport(
    platform,
    {
      table: institutes,
      columns: INSTITUTE_COLUMNS,
      nameKey: ({ name, city, destination }) =>
        `${lettersAndDigits(name)}|${lettersAndDigits(city)}|${destination}`,
      merge: mergeInstitute,
      topics: ["institutes", "shortlist", "applications", "visits"],
    },
    request,
  );
}
