import { isDeepStrictEqual } from "node:util";
import { DESTINATION_CURRENCIES } from "@overseas/domain/destinations/destination";
import { guideSchema } from "@overseas/domain/destinations/guide";
import type { Fact, Guide, Intake, Sum } from "@overseas/domain/destinations/guide";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { z } from "zod";
import { BUILT_IN_GUIDES } from "./guides/built-in-guides.ts";
import { asNumber } from "./worded-sum.ts";

const { shape } = guideSchema;

/** A guide as an operator stored or exported it, perhaps before these three keys existed. */
export const writtenGuideSchema = guideSchema.extend({
  intakes: shape.intakes.partial({ by_level: true }),
  entry: shape.entry.partial({ typical: true }),
  visa: shape.visa.partial({ health_fee: true }),
});
export type WrittenGuide = z.infer<typeof writtenGuideSchema>;

/** Whether one of the operator's facts has all these words, however they have phrased it. */
function states(facts: Fact[], ...words: (string | number)[]): boolean {
  return facts.some(({ label, value, detail = "" }) =>
    words.every((word) => new RegExp(`\\b${word}`, "i").test(`${label} ${value} ${detail}`)),
  );
}

/** An intake without any exact day that the operator's facts no longer give. */
function withStatedDays({ closes_on, late_until, ...intake }: Intake, facts: Fact[]): Intake {
  const isStated = (day?: string): boolean =>
    day !== undefined && states(facts, format(parseISO(day), "d'(st|nd|rd|th)?' MMM"));
  return {
    ...intake,
    ...(isStated(closes_on) && { closes_on }),
    ...(isStated(late_until) && { late_until }),
  };
}

/**
 * The operator's one calendar, for a level that the built-in guide dates apart. An intake
 * that they changed keeps their words, and takes the level's season unless theirs closes first.
 */
function calendarAtLevel(
  written: WrittenGuide["intakes"],
  usual: Intake[],
  atLevel: Intake[],
): Intake[] {
  return written.starts.flatMap((intake) => {
    const found = atLevel.find(({ month }) => month === intake.month);
    const dated = found && withStatedDays(found, written.facts);
    if (usual.some((each) => isDeepStrictEqual(each, intake))) return dated ?? [];
    const closesFirst = (intake.months_ahead?.low ?? 0) > (dated?.months_ahead?.low ?? 0);
    return !dated || closesFirst ? intake : { ...dated, main: intake.main, note: intake.note };
  });
}

const HEALTH_FEE = /surcharge|\b[IN]HS\b|health (fee|charge)/i;

/** The first guides listed the government's health fee among the visa's facts, or added it to the visa fee. */
function withHealthFee(visa: WrittenGuide["visa"], builtIn: Sum | null): Guide["visa"] {
  if (visa.health_fee !== undefined) return { ...visa, health_fee: visa.health_fee };
  if ("value" in visa.fee && HEALTH_FEE.test(visa.fee.value)) return { ...visa, health_fee: null };
  const listed = builtIn && visa.facts.find(({ label }) => HEALTH_FEE.test(label));
  const facts = visa.facts.filter((fact) => fact !== listed);
  return { ...visa, facts, health_fee: listed ?? builtIn };
}

/**
 * A written guide in today's shape. What it lacks comes from the built-in guide,
 * except a date or a score that the operator's own facts no longer give.
 */
export function completeGuide(written: WrittenGuide): Guide {
  const { destination, intakes, entry, costs } = written;
  const builtIn = BUILT_IN_GUIDES[destination];
  const currency = DESTINATION_CURRENCIES[destination];
  const visa = withHealthFee(written.visa, builtIn.visa.health_fee);
  const calendars = Object.entries(builtIn.intakes.by_level).map(
    ([level, atLevel]) =>
      [level, calendarAtLevel(intakes, builtIn.intakes.starts, atLevel)] as const,
  );
  const higher_scores = builtIn.entry.typical.higher_scores.filter(({ test, score }) =>
    states(entry.facts, test, score),
  );
  return {
    ...written,
    intakes: { ...intakes, by_level: intakes.by_level ?? Object.fromEntries(calendars) },
    entry: { ...entry, typical: entry.typical ?? { ...builtIn.entry.typical, higher_scores } },
    costs: {
      ...costs,
      living_funds: asNumber(costs.living_funds, currency, builtIn.costs.living_funds),
    },
    visa: {
      ...visa,
      fee: asNumber(visa.fee, currency),
      health_fee: visa.health_fee && asNumber(visa.health_fee, currency),
    },
  };
}
