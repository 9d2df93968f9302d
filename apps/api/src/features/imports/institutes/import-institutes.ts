import { DESTINATION_CURRENCIES } from "@overseas/domain/destinations/destination";
import { isImplausibleFee } from "@overseas/domain/institutes/fee";
import { formatMoney } from "@overseas/domain/money/format-money";
import { convert } from "@overseas/domain/money/rates";
import type { Rates } from "@overseas/domain/money/rates";
import type { Platform } from "../../../platform/platform.ts";
import { loadRates } from "../../destinations/rates.ts";
import { institutes } from "../../institutes/tables.ts";
import { INSTITUTE_TOPICS } from "../feature.ts";
import type { Findings } from "../findings.ts";
import type { Incoming } from "../reconcile.ts";
import { runImport } from "../run-import.ts";
import type { ImportReport, ImportRequest } from "../run-import.ts";
import { KNOWN_BY } from "./described-institute.ts";
import type { DescribedInstitute } from "./described-institute.ts";
import { INSTITUTE_COLUMNS } from "./institute-columns.ts";
import { readInstitutes } from "./read-institutes.ts";
import { currencyOf } from "./yearly-fee.ts";

type Stored = typeof institutes.$inferSelect;
type InstituteRow = Incoming<DescribedInstitute>;

/** The file's value, even an unknown one, unless the file has no such column. */
function stated<Value>(inFile: Value | null | undefined, stored: Value | undefined): Value | null {
  return (inFile === undefined ? stored : inFile) ?? null;
}

function feeOf(
  { place, values }: InstituteRow,
  stored: Stored | undefined,
  findings: Findings,
  rates: Rates,
): Pick<Stored, "tuition_per_year" | "currency"> {
  const { fee, currency: inColumn, destination } = values;
  const local = DESTINATION_CURRENCIES[destination];
  const found = currencyOf(
    fee?.currencies,
    inColumn,
    (inColumn === undefined && stored?.currency) || local,
  );
  const { currency = local } = found;
  const amount = stated(fee && fee.amount, stored?.tuition_per_year);

  if (found.currency === undefined) {
    findings.error(place, "currency", found.cause);
  } else if (amount !== null && isImplausibleFee(amount, currency)) {
    const cause = `${formatMoney(amount, currency)} a year is implausible for ${values.name}`;
    findings.warn(place, "tuition_per_year", cause);
  } else if (amount !== null && currency !== local) {
    const outcome =
      convert(amount, currency, local, rates) === null
        ? `not compare this ${currency} fee until "overseas rates set" gives its rate`
        : `convert this ${currency} fee`;
    findings.warn(
      place,
      "currency",
      `budgets there are in ${local}, so shortlists will ${outcome}`,
    );
  }
  return { tuition_per_year: amount, currency };
}

function mergeInstitute(
  row: InstituteRow,
  stored: Stored | undefined,
  findings: Findings,
  rates: Rates,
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
    ...feeOf(row, stored, findings, rates),
  };
}

export async function importInstitutes(
  platform: Platform,
  request: ImportRequest,
): Promise<ImportReport> {
  const rates = await loadRates(platform.db);
  return runImport<typeof INSTITUTE_COLUMNS, DescribedInstitute, Stored>(
    platform,
    {
      table: institutes,
      columns: INSTITUTE_COLUMNS,
      read: (tables, rules) => readInstitutes(tables, rules, rates),
      knownBy: KNOWN_BY,
      merge: (row, stored, findings) => mergeInstitute(row, stored, findings, rates),
      topics: INSTITUTE_TOPICS,
    },
    request,
  );
}
