import { DESTINATION_CURRENCIES } from "@overseas/domain/destinations/destination";
import { scaleOf } from "@overseas/domain/eligibility/score-scale";
import type { EnglishTest } from "@overseas/domain/eligibility/score-scale";
import type { TargetLevel } from "@overseas/domain/eligibility/target-level";
import { hundredths } from "@overseas/domain/eligibility/typed-number";
import { isImplausibleFee } from "@overseas/domain/institutes/fee";
import { formatMoney } from "@overseas/domain/money/format-money";
import { convert } from "@overseas/domain/money/rates";
import type { Rates } from "@overseas/domain/money/rates";
import { lettersAndDigits } from "../columns.ts";
import type { Findings } from "../findings.ts";
import { nameKeyOf } from "../reconcile.ts";
import type { Incoming } from "../reconcile.ts";
import { checkLimit } from "../sheets/limits.ts";
import { KNOWN_BY } from "./described-institute.ts";
import type { DescribedInstitute, ListRow } from "./described-institute.ts";
import { levelsOfCourse, targetsAmong } from "./levels.ts";
import { subjectsOf } from "./subjects.ts";
import { currencyOf, yearlyFee } from "./yearly-fee.ts";

type Stated<Value> = Value | null | undefined;
type Some<Value> = [Value, ...Value[]];
type Identity = Pick<DescribedInstitute, "code" | "name" | "city" | "destination">;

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

/** All that is kept of a row until the rest of its institute's have been read. */
interface Course extends Record<EnglishTest | "grade", Stated<number>> {
  city: string;
  levels: Stated<TargetLevel[]>;
  subjects: Stated<string[]>;
  fee: Stated<Sum>;
}

function courseIn(row: ListRow, rates: Rates, findings: Findings): Course {
  const { city, course, levels, fields, min_english, ...values } = row.values;
  const score = (test: EnglishTest, own: Stated<number>): Stated<number> =>
    // Lists write 0 for a test that a course does not take.
    own === undefined && min_english === undefined ? undefined : own || min_english?.[test] || null;
  const found = levelsOfCourse(levels ?? [], course ?? "");
  return {
    city,
    levels: found.length > 0 ? found : levels,
    subjects: course ? (fields ?? []).concat(subjectsOf(course)) : fields?.flatMap(subjectsOf),
    grade: values.min_grade_pct,
    IELTS: score("IELTS", values.min_ielts),
    TOEFL: score("TOEFL", values.min_toefl),
    PTE: score("PTE", values.min_pte),
    fee: feeOf(row, rates, findings),
  };
}

function fold({ code, name, city, destination }: Identity, courses: Course[]): DescribedInstitute {
  const all = <Key extends keyof Course>(key: Key): Course[Key][] =>
    courses.map((course) => course[key]);
  const score = (test: EnglishTest): Stated<number> =>
    summary(all(test), (scores) => median(scores, (each) => scaleOf(test, each)));
  return {
    code,
    name,
    destination,
    city: commonestFirst(all("city"))[0] ?? city,
    levels: summary(all("levels"), (lists) => targetsAmong(lists.flat())),
    fields: summary(all("subjects"), (lists) => commonestFirst(lists.flat())),
    min_grade_pct: summary(all("grade"), (grades) => hundredths(median(grades)) / 100),
    min_ielts: score("IELTS"),
    min_toefl: score("TOEFL"),
    min_pte: score("PTE"),
    fee: summary(all("fee"), medianFee),
  };
}

/** The same for all of one institute's courses. */
export function foldKey({ values }: ListRow): string {
  return values.code?.toLowerCase() ?? nameKeyOf(KNOWN_BY)(values);
}

/** One institute for all its courses, with their levels and subjects, and their median fee and minimums. */
export function foldCourses(
  rows: Iterable<ListRow>,
  rates: Rates,
  findings: Findings,
): Incoming<DescribedInstitute>[] {
  const groups = new Map<string, Identity & { place: string; courses: Course[] }>();
  for (const row of rows) {
    const { code, name, city, destination } = row.values;
    const [key, course] = [foldKey(row), courseIn(row, rates, findings)];
    const group = groups.get(key);
    if (group) group.courses.push(course);
    else groups.set(key, { code, name, city, destination, place: row.place, courses: [course] });
    checkLimit(groups.size, "records");
  }
  return Array.from(groups.values(), (group) => ({
    place: group.place,
    values: fold(group, group.courses),
  }));
}
