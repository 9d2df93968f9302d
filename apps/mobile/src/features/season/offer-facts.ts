import { t } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import { daysUntil, type Moment } from "@overseas/domain/applications/moment";
import {
  conditionsOf,
  isUndecided,
  offerStep,
  unmetConditions,
} from "@overseas/domain/applications/offer";
import {
  costOfParts,
  type FirstYearCost,
  firstYearCost,
  isLowest,
} from "@overseas/domain/destinations/first-year-cost";
import { formatMoney, formatRupees } from "@overseas/domain/money/format-money";
import type { Range } from "@overseas/domain/money/range";
import { inRupees, type Rates } from "@overseas/domain/money/rates";
import { courseLength } from "@/features/applications/offers/offer-words";
import { dueDate, dueWords } from "@/features/applications/steps/step-words";
import { describeCost, describeUnknown } from "@/features/destinations/cost-wording";
import type { GuidesAndRates } from "@/features/destinations/use-guides";
import type { Tone } from "@/ui/tokens";

export const FACT_NAMES = [
  "total",
  "tuition",
  "living",
  "length",
  "conditions",
  "reply",
  "deposit",
  "work",
] as const;
export type FactName = (typeof FACT_NAMES)[number];

export interface OfferFact {
  value: string;
  note?: string;
  tone?: Tone;
  /** Praise that only one offer can have. */
  tag?: string;
}

export interface ComparedOffer {
  application: Application;
  facts: Record<FactName, OfferFact>;
}

export function factLabel(name: FactName): string {
  return {
    total: t`First year, about`,
    tuition: t`Tuition after scholarship`,
    living: t`Living funds and visa`,
    length: t`Course length`,
    conditions: t`Conditions left`,
    reply: t`Reply by`,
    deposit: t`Deposit`,
    work: t`Work after study`,
  }[name];
}

/** In rupees over the sum as the letter gives it, or as that alone if its currency has no rate. */
function sumFact(amount: number | Range, currency: string, rates: Rates): OfferFact {
  const stated = formatMoney(amount, currency);
  const rupees = inRupees(amount, currency, rates);
  return rupees ? { value: formatRupees(rupees), note: stated } : { value: stated };
}

function totalFact(cost: FirstYearCost, all: FirstYearCost[]): OfferFact {
  // A sum without its largest part would look like a bargain beside the others.
  if (cost.unknown.includes("tuition")) return { value: t`Unknown` };
  return {
    value: describeCost(cost),
    note: describeUnknown(cost),
    tag: isLowest(cost, all) ? t`Lowest` : undefined,
  };
}

function tuitionFact({ parts }: FirstYearCost, rates: Rates): OfferFact {
  const tuition = parts.find(({ kind }) => kind === "tuition");
  return tuition?.amount
    ? sumFact(tuition.amount, tuition.currency, rates)
    : { value: t`Not given` };
}

function conditionsFact(application: Application): OfferFact {
  const unmet = unmetConditions(application).map(({ text }) => text);
  if (unmet.length > 0) return { value: unmet.join("; ") };
  return { value: conditionsOf(application).length > 0 ? t`All met` : t`None given` };
}

function replyFact(application: Application, moment: Moment): OfferFact {
  if (application.status !== "offer_received") return { value: t`Accepted` };
  const step = offerStep(application, "reply");
  const value = (step && dueDate(step)) ?? t`No date given`;
  if (!step?.due_on || !isUndecided(application)) return { value };
  const note = dueWords(step, moment.today);
  const tone = daysUntil(step.due_on, moment) < 0 ? "red" : "amber";
  return note ? { value, note, tone } : { value };
}

function depositFact(application: Application, rates: Rates): OfferFact {
  const { deposit = null, currency } = application.offer ?? {};
  const step = offerStep(application, "deposit");
  const date = step && dueDate(step);
  const when = step?.state === "done" ? t`paid` : date && t`by\u00A0${date}`;
  const sum =
    deposit !== null && currency ? sumFact(deposit, currency, rates) : { value: t`Not given` };
  return { value: sum.value, note: [sum.note, when].filter(Boolean).join(" ") };
}

export function compareOffers(
  offers: readonly Application[],
  { guides, rates }: GuidesAndRates,
  moment: Moment,
): ComparedOffer[] {
  const priced = offers.map((application) => {
    const { offer, institute } = application;
    const guide = guides[institute.destination];
    return {
      application,
      guide,
      cost: firstYearCost(guide, rates, { offer, city: institute.city }),
    };
  });
  const costs = priced.map(({ cost }) => cost);

  return priced.map(({ application, guide, cost }) => {
    const months = application.offer?.course_months;
    const living = costOfParts(cost.parts.filter(({ kind }) => kind !== "tuition"));
    return {
      application,
      facts: {
        total: totalFact(cost, costs),
        tuition: tuitionFact(cost, rates),
        living: { value: describeCost(living) },
        length: { value: months ? courseLength(months) : t`Not given` },
        conditions: conditionsFact(application),
        reply: replyFact(application, moment),
        deposit: depositFact(application, rates),
        work: { value: guide.work.after.value },
      },
    };
  });
}
