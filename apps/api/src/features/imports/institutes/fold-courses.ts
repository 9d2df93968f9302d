import { DESTINATION_CURRENCIES } from "@overseas/domain/destinations/destination";
import { scaleOf } from "@overseas/domain/eligibility/score-scale";
import type { EnglishTest } from "@overseas/domain/eligibility/score-scale";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import { hundredths } from "@overseas/domain/eligibility/typed-number";
import { isImplausibleFee } from "@overseas/domain/institutes/fee";
import { formatMoney } from "@overseas/domain/money/format-money";
import { convert } from "@overseas/domain/money/rates";
import type { Rates } from "@overseas/domain/money/rates";
import { lettersAndDigits } from "../columns.ts";
import type { Findings } from "../findings.ts";
import type { Incoming } from "../reconcile.ts";
import { instituteKey } from "./described-institute.ts";
import type { DescribedInstitute, ListRow } from "./described-institute.ts";
import { levelsOfCourse } from "./levels.ts";
import { subjectsOf } from "./subjects.ts";
import { currencyOf, yearlyFee } from "./yearly-fee.ts";

type Stated<Value> = Value | null | undefined;
type Some<Value> = [Value, ...Value[]];

interface Sum {
  amount: number;
  currency: string;
}

/** Sums up the figures that are known. With none, it is unknown, or undefined if no row has the column. */
function summary<Value, Result>(
  figures: Stated<Value>[],
  sumUp: (known: Some<Value>) => Result,
): Stated<Result> {
  const known = figures.filter((figure) => figure !== null && figure !== undefined);
  if (known.length > 0) return sumUp(known as Some<Value>);
  return figures.includes(null) ? null : undefined;
}

/** Where halfway between the middle two is no possible figure, such as IELTS 6.25, it is the higher. */
function median(figures: number[], isPossible: (figure: number) => unknown = () => true): number {
  const sorted = figures.toSorted((a, b) => a - b);
  const [low = 0, high = low] = sorted.slice(
    Math.ceil(sorted.length / 2) - 1,
    Math.floor(sorted.length / 2) + 1,
  );
  return isPossible((low + high) / 2) ? (low + high) / 2 : high;
}

/** Each text once however it is spelt, the commonest first. The order of the rows never matters. */
function commonestFirst(texts: string[]): string[] {
  const spellings = [...Map.groupBy(texts.toSorted(), lettersAndDigits).values()];
  return spellings.sort((a, b) => b.length - a.length).flatMap((same) => same.slice(0, 1));
}

/** A course's yearly fee, in its destination's currency if there is a rate. */
function feeOf(row: ListRow, rates: Rates, findings: Findings): Stated<Sum> {
  const fee = yearlyFee(row, findings);
  if (!fee) return fee;
  const local = DESTINATION_CURRENCIES[row.values.destination];
  const found = currencyOf(fee.currencies, row.values.currency, local);
  if (found.currency === undefined) {
    findings.warnOnce(row, "tuition_per_year", `left unknown, as ${found.cause}`);
    return null;
  }
  const amount = convert(fee.amount, found.currency, local, rates);
  if (amount === null) return { amount: fee.amount, currency: found.currency };
  if (!isImplausibleFee(amount, local)) return { amount, currency: local };
  findings.warnOnce(
    row,
    `${formatMoney(amount, local)} a year`,
    "implausible, so it is left out of the median",
  );
  return null;
}

/** Nothing is nothing in any currency. Other fees in several, with no rate between them, have no median. */
function medianFee(fees: Some<Sum>): DescribedInstitute["fee"] {
  const paid = fees.filter(({ amount }) => amount > 0);
  const currencies = [
    ...new Set((paid.length > 0 ? paid : [fees[0]]).map(({ currency }) => currency)),
  ];
  return currencies.length > 1
    ? null
    : { amount: Math.round(median(fees.map(({ amount }) => amount))), currencies };
}

function fold(rows: Some<ListRow>, rates: Rates, findings: Findings): DescribedInstitute {
  const { code, name, city, destination } = rows[0].values;
  const courses = rows.map(({ values }) => values);
  const score = (test: EnglishTest, column: `min_${Lowercase<EnglishTest>}`): Stated<number> =>
    summary(
      courses.map(
        ({ [column]: own, min_english: all }) =>
          own ?? (all === undefined ? own : (all?.[test] ?? null)),
      ),
      // Lists write 0 for a test that a course does not take.
      (scores) =>
        scores.some(Boolean) ? median(scores.filter(Boolean), (each) => scaleOf(test, each)) : null,
    );
  const levels = courses.map(({ levels: stated, course }) => {
    const found = levelsOfCourse(stated ?? [], course ?? "");
    return found.length > 0 ? found : stated;
  });
  const subjects = courses.map(({ fields, course }) =>
    course ? [...(fields ?? []), ...subjectsOf(course)] : fields?.flatMap(subjectsOf),
  );
  return {
    code,
    name,
    destination,
    city: commonestFirst(courses.map((course) => course.city))[0] ?? city,
    levels: summary(levels, (lists) =>
      TARGET_LEVELS.filter((level) => lists.some((list) => list.includes(level))),
    ),
    fields: summary(subjects, (lists) => commonestFirst(lists.flat())),
    min_grade_pct: summary(
      courses.map(({ min_grade_pct }) => min_grade_pct),
      (grades) => hundredths(median(grades)) / 100,
    ),
    min_ielts: score("IELTS", "min_ielts"),
    min_toefl: score("TOEFL", "min_toefl"),
    min_pte: score("PTE", "min_pte"),
    fee: summary(
      rows.map((row) => feeOf(row, rates, findings)),
      medianFee,
    ),
  };
}

export function byInstitute(rows: ListRow[]): Some<ListRow>[] {
  const groups = Map.groupBy(
    rows,
    ({ values }) => values.code?.toLowerCase() ?? instituteKey(values),
  );
  return [...groups.values()] as Some<ListRow>[];
}

/** One institute for all its courses, with their levels and subjects, and their median fee and minimums. */
export function foldCourses(
  rows: ListRow[],
  rates: Rates,
  findings: Findings,
): Incoming<DescribedInstitute>[] {
  return byInstitute(rows).map((courses) => ({
    place: courses[0].place,
    values: fold(courses, rates, findings),
  }));
}
