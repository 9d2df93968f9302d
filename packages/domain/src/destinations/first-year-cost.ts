import type { TargetLevel } from "../eligibility/target-level.ts";
import type { Institute } from "../institutes/institute.ts";
import { addRanges, asRange, spanOf } from "../money/range.ts";
import type { Range } from "../money/range.ts";
import { inRupees } from "../money/rates.ts";
import type { Rates } from "../money/rates.ts";
import { DESTINATION_CURRENCIES } from "./destination.ts";
import type { Guide, Sum } from "./guide.ts";

export type CostKind = "tuition" | "living" | "visa" | "health";

export interface CostPart {
  kind: CostKind;
  currency: string;
  /** Null if nobody has stated it. */
  amount: Range | null;
  /** Null too if its currency has no rate. */
  rupees: Range | null;
}

/** Private insurance and flights are never in it. */
export interface FirstYearCost {
  /** With `health` only where the government charges for it. */
  parts: CostPart[];
  /** The known parts together, in rupees. It is the total only if nothing is `unknown`. */
  known: Range;
  unknown: CostKind[];
}

interface OfferFees {
  currency: string | null;
  tuition: number | null;
  scholarship: number | null;
}

/** A destination at one level, an institute there, or an offer from an institute in `city`. */
export type CostSubject =
  | { level: TargetLevel }
  | { institute: Pick<Institute, "city" | "tuition_per_year" | "currency"> }
  | { offer: OfferFees | null; city: string };

function plainWords(name: string): string {
  const unaccented = name.normalize("NFD").replaceAll(/\p{M}/gu, "");
  return ` ${unaccented.toLowerCase().replaceAll(/\P{L}+/gu, " ")} `;
}

/** What a guide's sum comes to in a city or, with none, across the destination. Null if unknown. */
export function amountOf(sum: Sum, city = ""): Range | null {
  if (!("amount" in sum)) return null;
  const { amount, except_in: exceptions = [] } = sum;
  if (!city) {
    const others = exceptions.flatMap((exception) => exception.amount ?? []);
    return spanOf([asRange(amount), ...others.map(asRange)]);
  }
  const there = exceptions.find(({ places }) =>
    places.some((place) => plainWords(city).includes(plainWords(place))),
  );
  const local = there ? there.amount : amount;
  return local === null ? null : asRange(local);
}

export function tuitionAfterScholarship({ tuition, scholarship }: OfferFees): number | null {
  return tuition === null ? null : Math.max(0, tuition - (scholarship ?? 0));
}

interface Tuition {
  amount: number | Range | null;
  currency?: string | null;
  city?: string;
}

function tuitionOf({ costs }: Guide, subject: CostSubject): Tuition {
  if ("level" in subject) return { amount: costs.tuition[subject.level]?.per_year ?? null };
  if ("institute" in subject) {
    const { tuition_per_year, currency, city } = subject.institute;
    return { amount: tuition_per_year, currency, city };
  }
  const { offer, city } = subject;
  return { amount: offer && tuitionAfterScholarship(offer), currency: offer?.currency, city };
}

/** Some parts of a cost added up, such as all but tuition. */
export function costOfParts(parts: CostPart[]): FirstYearCost {
  return {
    parts,
    known: addRanges(parts.flatMap(({ rupees }) => rupees ?? [])),
    unknown: parts.filter(({ rupees }) => !rupees).map(({ kind }) => kind),
  };
}

/** Tuition after any scholarship, the living funds that the visa asks for, and the government's fees. */
export function firstYearCost(guide: Guide, rates: Rates, subject: CostSubject): FirstYearCost {
  const local = DESTINATION_CURRENCIES[guide.destination];
  const { amount: tuition, currency: tuitionCurrency, city } = tuitionOf(guide, subject);
  const { fee, health_fee } = guide.visa;

  function part(kind: CostKind, amount: number | Range | null, currency = local): CostPart {
    if (amount === null) return { kind, currency, amount, rupees: null };
    return { kind, currency, amount: asRange(amount), rupees: inRupees(amount, currency, rates) };
  }
  return costOfParts([
    part("tuition", tuition, tuitionCurrency ?? local),
    part("living", amountOf(guide.costs.living_funds, city)),
    part("visa", amountOf(fee, city)),
    ...(health_fee ? [part("health", amountOf(health_fee, city))] : []),
  ]);
}

/** Whether it is sure to cost less than each of the others, whatever their unknown parts come to. */
export function isLowest(cost: FirstYearCost, among: FirstYearCost[]): boolean {
  const others = among.filter((other) => other !== cost);
  return (
    cost.unknown.length === 0 &&
    others.length > 0 &&
    others.every(({ known }) => cost.known.high < known.low)
  );
}

export type BudgetStanding = "within" | "partly" | "unknown" | "over";

/** A cost with an unknown part can be over a budget, but never within it. */
export function budgetStanding({ known, unknown }: FirstYearCost, budget: number): BudgetStanding {
  if (known.low > budget) return "over";
  if (unknown.length > 0) return "unknown";
  return known.high <= budget ? "within" : "partly";
}
