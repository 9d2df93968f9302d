import { currenciesMeant, readAmount } from "@overseas/domain/money/typed-amount";
import type { TypedAmount } from "@overseas/domain/money/typed-amount";
import { orUnknown } from "../cells.ts";
import { phrases, SURENESS, wordsOf } from "../columns.ts";
import type { Column, Columns } from "../columns.ts";
import { doubtful } from "../findings.ts";
import { unreadable } from "../sheets/sheet.ts";
import type { Cell } from "../sheets/sheet.ts";

/** What a fee pays for. A part is a semester, a month or a credit, of which a year has no fixed number. */
type Period = "year" | "course" | "part";

export interface Fee extends TypedAmount {
  period: Period | undefined;
}

const PERIODS: [Period, RegExp][] = [
  [
    "part",
    /\b((se|tri)mesters?|sem|term(ly)?|quarter(ly)?|month(ly)?|week(ly)?|credits?|ects|module|unit|subject|hour)\b/,
  ],
  ["course", /\b([2-6]|two|three|four|all) years\b/],
  ["year", /\b(year(ly)?|yr|annual(ly)?|annum|p ?a)\b/],
  ["course", /\b(total|whole|entire|full(?! time)|per (course|program(me)?))\b/],
];
const INTERNATIONAL =
  /\b(international|intl?|overseas|foreign|non (eu|eea|resident)( eea)?|out (of )?state)\b/;
const LOCAL =
  /\b(local(?! currency)|home|domestic|national|residents?|citizens?|in state|uk(?! pounds)|eu|eea|csp)\b/;
/** All that a tuition fee's heading says besides. Any other word makes it another fee: "Visa fee". */
const FEE_WORDS =
  /^(tuition|tution|fees?|per|for|in|of|the|students?|course|program(me)?|amount|cost|first|st|full|time|average|avg|approx|estimated|indicative|gross|local|currency|lakhs?|1|\d{2,4})$/;

const CURRENCY_CODES = new Set(Intl.supportedValuesOf("currency").filter((code) => code !== "ALL"));

/** Also those that nobody here budgets in, so that a fee in yen is never taken for pounds. */
function currenciesIn(mark: string): readonly string[] {
  return CURRENCY_CODES.has(mark.toUpperCase()) ? [mark.toUpperCase()] : currenciesMeant(mark);
}

function periodIn(words: string): Period | undefined {
  return PERIODS.find(([, pattern]) => pattern.test(words))?.[0];
}

export function isForLocals(words: string): boolean {
  return LOCAL.test(words) && !INTERNATIONAL.test(words);
}

function judgeFee(wanted: "year" | "course"): Column<unknown>["judge"] {
  return (words, sureness) => {
    if (!sureness && !/\b(tui?tion|fees?)\b/.test(words)) return 0;
    const period = periodIn(words);
    if (isForLocals(words)) return "a fee for local students";
    if (period === "part") return "a fee for part of a year";
    if ((period ?? "year") !== wanted) return 0;
    const patterns = [INTERNATIONAL, LOCAL, ...PERIODS.map(([, pattern]) => pattern)];
    const rest = patterns.reduce((text, pattern) => text.replace(pattern, ""), words).match(/\S+/g);
    if (!sureness && !rest?.every((word) => FEE_WORDS.test(word) || currenciesIn(word)[0]))
      return 0;
    if (!period && /\b(course|program)/.test(words)) {
      return "a year's or a whole course's? Name it as tuition_per_year or tuition_total with --column";
    }
    const bonus = (words.includes("tuition") ? 0.2 : 0) + (period ? 0.1 : 0);
    if (INTERNATIONAL.test(words)) return SURENESS.preferred + bonus;
    return sureness || SURENESS.likely + bonus;
  };
}

const PERIOD_NOTE =
  /[\s/(]*(?:in |for the |per |an? )?\b(?:total|(?:full|whole|entire)(?: course| program(?:me)?)?|(?:academic |first )?year(?:ly)?|annual(?:ly)?)\)?$/i;

function readSum(cell: Cell): TypedAmount {
  // Programs that export data sets write 100000 as 1e+05.
  if (/^\d(\.\d+)?e\+0?\d$/i.test(String(cell))) return readSum(Number(cell));
  const text = String(cell).replace(PERIOD_NOTE, "");
  if (/^((tuition[ -])?free|no (tuition( fees?)?|fees?))$/i.test(text))
    return { amount: 0, currencies: [] };
  const code = text.match(/\b[A-Z]{3}\b/g)?.find((word) => CURRENCY_CODES.has(word));
  const isRare = code !== undefined && currenciesMeant(code).length === 0;
  const sum = readAmount(typeof cell === "number" ? cell : isRare ? text.replace(code, "") : text);
  if (sum) return isRare ? { ...sum, currencies: [code] } : sum;
  const isProse = text.match(/\p{L}{3,}/gu)?.some((word) => currenciesIn(word).length === 0);
  throw (isProse ? doubtful : unreadable)(
    "Give one yearly fee, such as 18,500, or leave it empty if unknown",
  );
}

/** A heading such as "Total fee (INR lakh)" says for each cell what the cell does not. */
function readFee(cell: Cell, heading: string): Fee {
  const words = wordsOf(heading);
  const scale = /\b(lakh|lac|crore|thousand)s?\b/.exec(
    words.replace(/\b(000|k)\b/, "thousand"),
  )?.[1];
  const { amount, currencies } = readSum(cell);
  const factor = scale && /\d$/.test(String(cell)) ? readAmount(`1 ${scale}`) : null;
  const marks = heading.split(/[\s()[\],_/]/).flatMap(currenciesIn);
  const inHeading = marks.length > 0 ? marks : words.split(" ").flatMap(currenciesIn);
  const agreed = currencies.filter((code) => inHeading.includes(code));
  return {
    amount: amount * (factor?.amount ?? 1),
    currencies:
      [agreed, currencies, inHeading].find((codes) => codes.length > 0) ?? factor?.currencies ?? [],
    period: periodIn(wordsOf(cell)) ?? periodIn(words),
  };
}

function readCurrency(cell: Cell): readonly string[] {
  const currencies = currenciesIn(String(cell));
  if (currencies.length === 0) throw unreadable("Give a currency's code, such as GBP");
  return currencies;
}

/** What a row says of its fee in another column: "Home", or "Per semester". */
const readTerms = orUnknown((cell) => ({
  period: periodIn(wordsOf(cell)),
  isLocal: isForLocals(wordsOf(cell)),
}));

const IN_A_YEAR = { y: 1, sem: 2, mo: 12, w: 52 };
const LENGTH = /(\d+(?:[.,]\d+)?) ?(y|sem|mo|w)[a-z]*/g;

/** "18 months", "1 year, 6 months", or 104 under "Duration (Weeks)". A range or a choice has no `years`. */
function readDuration(cell: Cell, heading: string): { years: number | null; isInWeeks: boolean } {
  const unit = /year|yr|semester|month|week/i.exec(heading)?.[0] ?? "";
  const text = `${cell}`
    .replace(/ ?½/, ".5")
    .replace(/(?<=\d)$/, unit)
    .toLowerCase();
  const parts = [...text.matchAll(LENGTH)].map(
    ([, count = "", per]) =>
      Number(count.replace(",", ".")) / IN_A_YEAR[per as keyof typeof IN_A_YEAR],
  );
  const units = new Set([...text.matchAll(LENGTH)].map(([, , per]) => per));
  const isOneLength =
    units.size === parts.length && !/\d|\/|\b(or|to|part)\b/.test(text.replaceAll(LENGTH, ""));
  const years = parts.reduce((sum, part) => sum + part, 0);
  return { years: isOneLength && years > 0 ? years : null, isInWeeks: units.has("w") };
}

export const FEE_COLUMNS = {
  tuition_per_year: {
    headings: phrases("|annual|yearly", "tuition|tuition fee|tuition fees|fee|fees|fee per year"),
    judge: judgeFee("year"),
    example: "18500",
    read: orUnknown(readFee),
  },
  tuition_total: {
    headings: [],
    judge: judgeFee("course"),
    read: orUnknown((cell, heading): Fee => {
      const fee = readFee(cell, heading);
      return { ...fee, period: fee.period ?? "course" };
    }),
  },
  currency: {
    headings: ["currency code"],
    likely: phrases("tuition|tuition fee|fee|fees", "currency"),
    example: "GBP",
    read: orUnknown(readCurrency),
  },
  duration: {
    headings: [],
    likely: phrases(
      "|course|program|programme",
      "duration|length",
      "|in",
      "|years|months|weeks|semesters",
    ),
    read: orUnknown(readDuration),
  },
  fee_period: {
    headings: [],
    likely: [
      ...phrases(
        "fee|fees|tuition|tuition fee",
        "period|basis|frequency|unit|per|price specification",
      ),
      "per",
    ],
    read: readTerms,
  },
  fee_type: {
    headings: [],
    likely: [...phrases("fee|tuition|student", "type|status|category"), "residency"],
    read: readTerms,
  },
} satisfies Columns;
