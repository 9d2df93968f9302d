import { isDeepStrictEqual } from "node:util";
import { lettersAndDigits } from "./columns.ts";
import type { Findings } from "./findings.ts";

export interface Coded {
  code?: string | null;
}

export interface Incoming<Values extends Coded> {
  place: string;
  values: Values;
}

/** What a record is known by when it has no code. */
type NameKey = (record: object) => string;

export function nameKeyOf(columns: string[]): NameKey {
  return (record) => columns.map((key) => lettersAndDigits(record[key as keyof object])).join("|");
}

const codeKey = ({ code }: Coded): string | undefined => code?.toLowerCase();

/** Drops a row that repeats another exactly, and refuses two that differ yet claim one record. */
function withoutRepeats<Values extends Coded>(
  rows: Incoming<Values>[],
  nameKey: NameKey,
  findings: Findings,
): Incoming<Values>[] {
  const firstByCode = new Map<string, Incoming<Values>>();
  const firstByName = new Map<string, Incoming<Values>>();
  return rows.filter((row) => {
    const [code, name] = [codeKey(row.values), nameKey(row.values)];
    const namesake = firstByName.get(name);
    const sameCode = code ? firstByCode.get(code) : undefined;
    const earlier = sameCode ?? (code && namesake?.values.code ? undefined : namesake);
    if (!earlier) {
      if (code) firstByCode.set(code, row);
      if (!namesake) firstByName.set(name, row);
      return true;
    }
    const other = earlier.place.replace(/^./, (letter) => letter.toLowerCase());
    if (isDeepStrictEqual(earlier.values, row.values)) {
      findings.warn(row.place, "skipped", `it repeats ${other}`);
    } else if (sameCode) {
      findings.error(row.place, "code", `"${row.values.code}" is also the code in ${other}`);
    } else {
      const cause = `the same name and city as ${other}. Remove one, or give each its own code`;
      findings.error(row.place, "name", cause);
    }
    return false;
  });
}

/**
 * Pairs each row with the stored record that it means: by code, else by name. A row
 * with a new code adopts a namesake that has none, such as one that a counsellor added.
 */
export function reconcile<Stored extends Coded, Values extends Coded>(
  rows: Incoming<Values>[],
  records: Stored[],
  nameKey: NameKey,
  findings: Findings,
): (Incoming<Values> & { stored: Stored | undefined })[] {
  const byCode = new Map(records.filter(codeKey).map((record) => [codeKey(record), record]));
  const codesInFile = new Set(rows.map(({ values }) => codeKey(values)).filter(Boolean));
  const unclaimed = Map.groupBy(
    records.filter((record) => !codesInFile.has(codeKey(record))),
    nameKey,
  );

  return withoutRepeats(rows, nameKey, findings).map(({ place, values }) => {
    const coded = byCode.get(codeKey(values));
    if (coded) return { place, values, stored: coded };
    const namesakes = unclaimed.get(nameKey(values)) ?? [];
    const uncoded = namesakes.findIndex(({ code }) => !code);
    if (uncoded >= 0) return { place, values, stored: namesakes.splice(uncoded, 1)[0] };

    const codes = namesakes
      .map(({ code }) => `"${code}"`)
      .sort()
      .join(" and ");
    if (values.code && namesakes.length > 0) {
      findings.warn(place, "code", `added as new, though ${codes} has the same name and city`);
    } else if (namesakes.length > 1) {
      findings.error(
        place,
        "code",
        `${codes} share this name and city. Give the code that is meant`,
      );
    }
    return { place, values, stored: values.code ? undefined : namesakes[0] };
  });
}
