import type { Cell, Line } from "./sheets/sheet.ts";

/** How surely a heading means a column. Of several in one file, the surest is read. */
export const SURENESS = { likely: 1, usual: 2, preferred: 3, named: 9 };

export interface Column<Value> {
  /** Its usual other headings. Case, spaces, punctuation and a note in brackets never matter. */
  headings: string[];
  /** Headings that mean it only where the sheet has no usual one, likeliest first. */
  likely?: string[];
  /** Has the last word on how surely a heading means it. Text says why one that seems to does not. */
  judge?: (words: string, sureness: number) => number | string;
  required?: true;
  /** What the template shows. Without one, the template leaves the column out. */
  example?: string;
  /** Throws a `Refusal` that gives the cause. */
  read: (cell: Cell, heading: string) => Value;
}
export type Columns = Record<string, Column<unknown>>;

/** A row's values. One is undefined where the file lacks that optional column altogether. */
export type Values<C extends Columns> = {
  [K in keyof C]: ReturnType<C[K]["read"]> | (C[K]["required"] extends true ? never : undefined);
};

/** Text without its case, accents, spaces and punctuation, for telling what was meant. */
export function lettersAndDigits(text: Cell): string {
  return String(text)
    .normalize("NFKD")
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{N}\p{M}]|[\u0300-\u036f]/gu, "");
}

/** Lower-case words between single spaces: "TuitionFee_USD" is "tuition fee usd". */
export function wordsOf(text: Cell): string {
  const parted = String(text).replaceAll(
    /(?<=[a-z])(?=[A-Z])|(?<=[A-Z]{2})(?=[A-Z][a-z]{2})/g,
    " ",
  );
  return (parted.toLowerCase().match(/\p{L}+|\p{N}+/gu) ?? []).join(" ");
}

/** Every phrase that takes one choice from each list: ("course|program", "|name") gives four. */
export function phrases(...choices: string[]): string[] {
  return choices.reduce(
    (starts, words) =>
      starts.flatMap((start) => words.split("|").map((word) => `${start} ${word}`)),
    [""],
  );
}

/** One way to read a heading. */
export interface Meaning {
  key: string;
  sureness: number;
}

/** The column that a heading most surely means, or why it means none though it seems to. */
export type FindMeaning = (heading: Cell) => Meaning | string | undefined;

export function meaningFinder(columns: Columns): FindMeaning {
  const known = Object.entries(columns).map(([key, { headings, likely = [], judge }]) => ({
    key,
    judge,
    names: new Map([
      ...likely.map(
        (name, index) => [lettersAndDigits(name), SURENESS.likely - index / 1000] as const,
      ),
      ...[key, ...headings].map((name) => [lettersAndDigits(name), SURENESS.usual] as const),
    ]),
  }));
  return (heading) => {
    const whole = lettersAndDigits(heading);
    const withoutNote = lettersAndDigits(String(heading).replace(/[([].*/s, ""));
    const words = wordsOf(heading);
    let best: Meaning | undefined;
    let objection: string | undefined;
    for (const { key, judge, names } of known) {
      const byName = names.get(whole) ?? names.get(withoutNote) ?? 0;
      const sureness = judge?.(words, byName) ?? byName;
      if (typeof sureness === "string") objection = sureness;
      else if (sureness > (best?.sureness ?? 0)) best = { key, sureness };
    }
    return best ?? objection;
  };
}

export interface Heading extends Meaning {
  position: number;
  text: string;
}

/**
 * Every reading of a row of headings, surest first. A heading that the operator has named
 * means nothing else, and a column that they have named as "" has none.
 */
export function readHeadings(
  { cells }: Line,
  findMeaning: FindMeaning,
  named: ReadonlyMap<string, string>,
): Heading[] {
  const readings = [...cells].flatMap(([position, cell]) => {
    const text = String(cell);
    const letters = lettersAndDigits(text);
    const chosen = [...named]
      .filter(([, name]) => name === text || (letters !== "" && lettersAndDigits(name) === letters))
      .map(([key]) => ({ key, sureness: SURENESS.named, position, text }));
    const meaning = chosen.length > 0 ? undefined : findMeaning(text);
    const isWanted = typeof meaning === "object" && named.get(meaning.key) !== "";
    return isWanted ? [{ ...meaning, position, text }] : chosen;
  });
  return readings.sort((a, b) => b.sureness - a.sureness);
}
