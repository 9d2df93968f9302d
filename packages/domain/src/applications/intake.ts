const MONTHS = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];
/** The month in which each season's term usually starts, north of the equator. */
const SEASONS = new Map([
  ["winter", { name: "Winter", month: 1 }],
  ["spring", { name: "Spring", month: 1 }],
  ["summer", { name: "Summer", month: 5 }],
  ["fall", { name: "Fall", month: 9 }],
  ["autumn", { name: "Fall", month: 9 }],
  ["michaelmas", { name: "Michaelmas", month: 10 }],
  ["wintersemester", { name: "Wintersemester", month: 10 }],
  ["sommersemester", { name: "Sommersemester", month: 4 }],
]);
const TERM_NAMES = ["Semester", "Term", "Trimester", "Quarter", "Session"];
const ORDINALS = [/\b(1st|first|one|i)\b/, /\b(2nd|second|two|ii)\b/, /\b(3rd|third|three|iii)\b/];
/** The month in which each numbered term usually starts, where terms go by number. */
const TERM_MONTHS = [2, 7, 10, 11];
const MAX_YEARS_AHEAD = 6;

interface IntakeReading {
  /** One spelling for all the ways to write it: "Sep 2027", "Fall 2027", "Semester 1 2028". */
  label: string;
  year: number;
  /** 1 is January. Unless `exact`, only good for sorting: seasons and terms differ by country. */
  month: number;
  exact: boolean;
}
type Period = Omit<IntakeReading, "year">;

function monthPeriod(month: number): Period | undefined {
  const name = MONTHS[month - 1];
  return name ? { label: name.slice(0, 3), month, exact: true } : undefined;
}

function startingWith(names: readonly string[], word: string): string | undefined {
  return names.find((name) => name.toLowerCase().startsWith(word));
}

/** What is left of an intake without its year: a month, a season, a numbered term or a month's number. */
function readPeriod(text: string): Period | undefined {
  const words = text.match(/\p{L}+/gu) ?? [];
  const number = Number(/\d+/.exec(text)?.[0]);

  const [month] = words.flatMap((word) => (word.length >= 3 && startingWith(MONTHS, word)) || []);
  if (month) return monthPeriod(MONTHS.indexOf(month) + 1);

  const [season] = words.flatMap((word) => SEASONS.get(word) ?? []);
  if (season) return { label: season.name, month: season.month, exact: false };

  const [term] = words.flatMap((word) => startingWith(TERM_NAMES, word) ?? []);
  const termMonth = TERM_MONTHS[number - 1];
  if (term && termMonth) return { label: `${term} ${number}`, month: termMonth, exact: false };

  return words.length === 0 ? monthPeriod(number) : undefined;
}

/** A year in full, perhaps as "2027/28"; else the last two digits that stand alone. */
const YEARS = [/(?<!\d)(\d{4})(?:[/–-](?:20)?[2-9]\d)?(?!\d)/, /(?<!\d)(\d{2})(?!\d|.*\d{2})/];

/** An intake as people write it: "Sep 2027", "09/2027", "Fall '27", "Semester 1 2028". Null if it is none. */
function readIntake(typed: string): IntakeReading | null {
  const text = ORDINALS.reduce(
    (words, ordinal, index) => words.replace(ordinal, String(index + 1)),
    typed.normalize("NFKC").toLowerCase(),
  );
  const pattern = YEARS.find((candidate) => candidate.test(text));
  const period = pattern && readPeriod(text.replace(pattern, " "));
  if (!period) return null;
  const year = Number(pattern.exec(text)?.[1]?.padStart(4, "20"));
  return { ...period, label: `${period.label} ${year}`, year };
}

/** What to say beside a newly typed intake, or null if it will do. A stored one is never judged. */
export function intakeProblem(typed: string, today: string): string | null {
  const [year = 0, month = 0] = today.split("-").map(Number);
  const intake = readIntake(typed);
  if (!intake) return `Enter a month or term with its year, such as Sep ${year + 1}`;
  if (intake.year < year || (intake.year === year && intake.exact && intake.month < month)) {
    return "That intake has passed. Enter one that is still to come";
  }
  if (intake.year > year + MAX_YEARS_AHEAD) return "That intake is too far off. Check the year";
  return null;
}

/** What to compare, group and filter intakes by. A stored one that cannot be read stands for itself. */
export function intakeLabel(typed: string): string {
  return readIntake(typed)?.label ?? typed;
}

/** In the calendar's order, with those that cannot be read last. */
export function byIntake(a: string, b: string): number {
  const [first = 0, second = 0] = [a, b]
    .map(readIntake)
    .map((intake) => (intake ? intake.year * 12 + intake.month : Number.MAX_SAFE_INTEGER));
  return first - second || a.localeCompare(b);
}

/** The next starts after this month, as one-tap answers. `starts` are a guide's `intakes.starts`. */
export function intakeChoices(
  starts: readonly { month: number }[],
  today: string,
  count = 4,
): string[] {
  const [thisYear = 0, thisMonth = 0] = today.split("-").map(Number);
  const months = starts.map(({ month }) => month).sort((a, b) => a - b);
  return [thisYear, thisYear + 1, thisYear + 2]
    .flatMap((year) =>
      months
        .filter((month) => year > thisYear || month > thisMonth)
        .map((month) => `${monthPeriod(month)?.label} ${year}`),
    )
    .slice(0, count);
}
