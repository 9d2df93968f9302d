import { isDeepStrictEqual } from "node:util";
import { DESTINATION_CURRENCIES } from "@overseas/domain/destinations/destination";
import { guideSchema } from "@overseas/domain/destinations/guide";
import type { Fact, Guide, Sum } from "@overseas/domain/destinations/guide";
import type { z } from "zod";
import { BUILT_IN_GUIDES } from "./guides/built-in-guides.ts";

const { shape } = guideSchema;

/** A guide as an operator stored or exported it, perhaps before these three keys existed. */
export const writtenGuideSchema = guideSchema.extend({
  intakes: shape.intakes.partial({ by_level: true }),
  entry: shape.entry.partial({ typical: true }),
  visa: shape.visa.partial({ health_fee: true }),
});
export type WrittenGuide = z.infer<typeof writtenGuideSchema>;

type Amounts = Pick<Exclude<Sum, Fact>, "amount" | "except_in">;

const NUMBER = /(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d\d?)?/g;

/** How the first guides worded their sums after the currency, with # for each number. */
const WORDINGS: [RegExp, (first: number, second: number) => Amounts][] = [
  [/^(from )?#( a year| per year)?$/i, (amount) => ({ amount })],
  [/^#,? plus # for [a-z]+$/i, (fee, extra) => ({ amount: fee + extra })],
  [/^#,? or # for multiple entry$/i, (amount) => ({ amount })],
  [
    /^#,? or # in London$/i,
    (amount, inLondon) => ({ amount, except_in: [{ places: ["London"], amount: inLondon }] }),
  ],
  [
    /^# to (about )?# a month, by country$/i,
    (low, high) => ({ amount: { low: Math.round(low * 12), high: Math.round(high * 12) } }),
  ],
];

/** A sum in words as a number, with the words kept. Any other wording stays unknown, and is never guessed at. */
function asNumber(sum: Sum, currency: string): Sum {
  if ("amount" in sum || !sum.value.includes(currency)) return sum;
  const { value, detail, ...rest } = sum;
  const pattern = value
    .replaceAll(`${currency} `, "")
    .replace(/ for (9|12) months$/, "")
    .replace(NUMBER, "#");
  const read = WORDINGS.find(([wording]) => wording.test(pattern))?.[1];
  if (!read) return sum;
  const [first = 0, second = 0] = (value.match(NUMBER) ?? []).map((digits) =>
    Number(digits.replaceAll(",", "")),
  );
  const words = [pattern !== "#" && `${value}.`, detail].filter(Boolean).join(" ");
  return { ...rest, ...read(first, second), ...(words && { detail: words }) };
}

function stillStates(written: { facts: Fact[] }, builtIn: { facts: Fact[] }): boolean {
  return builtIn.facts.every(({ value }) => written.facts.some((fact) => fact.value === value));
}

function hasSameSeasons(...calendars: WrittenGuide["intakes"][]): boolean {
  const [first, second] = calendars.map(({ starts }) =>
    starts.map(({ month, months_ahead }) => [month, months_ahead]),
  );
  return isDeepStrictEqual(first, second);
}

/** The first guides listed the government's health fee among the visa's facts. */
function withHealthFee(visa: WrittenGuide["visa"], builtIn: Sum | null): Guide["visa"] {
  if (visa.health_fee !== undefined) return { ...visa, health_fee: visa.health_fee };
  const listed = builtIn && visa.facts.find(({ label }) => /surcharge|\bIHS\b/i.test(label));
  const facts = visa.facts.filter((fact) => fact !== listed);
  return { ...visa, facts, health_fee: listed ?? builtIn };
}

/**
 * A written guide in today's shape. What it lacks comes from the built-in guide,
 * except a date or a score that the operator's own facts may contradict.
 */
export function completeGuide(written: WrittenGuide): Guide {
  const { destination, intakes, entry, costs } = written;
  const builtIn = BUILT_IN_GUIDES[destination];
  const currency = DESTINATION_CURRENCIES[destination];
  const visa = withHealthFee(written.visa, builtIn.visa.health_fee);
  const calendars =
    stillStates(intakes, builtIn.intakes) && hasSameSeasons(intakes, builtIn.intakes)
      ? builtIn.intakes.by_level
      : {};
  const higher_scores = stillStates(entry, builtIn.entry)
    ? builtIn.entry.typical.higher_scores
    : [];
  return {
    ...written,
    intakes: { ...intakes, by_level: intakes.by_level ?? calendars },
    entry: { ...entry, typical: entry.typical ?? { ...builtIn.entry.typical, higher_scores } },
    costs: { ...costs, living_funds: asNumber(costs.living_funds, currency) },
    visa: {
      ...visa,
      fee: asNumber(visa.fee, currency),
      health_fee: visa.health_fee && asNumber(visa.health_fee, currency),
    },
  };
}
