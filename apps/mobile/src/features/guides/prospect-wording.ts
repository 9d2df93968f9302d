import { t } from "@lingui/core/macro";
import type { CostKind, CostPart } from "@overseas/domain/destinations/first-year-cost";
import type { Basis, Guide } from "@overseas/domain/destinations/guide";
import { isDrawable, type Outlook, type Prospect } from "@overseas/domain/eligibility/prospects";
import type { TargetLevel } from "@overseas/domain/eligibility/target-level";
import { formatMoney, formatRupees } from "@overseas/domain/money/format-money";
import {
  describeExtras,
  describeRates,
  describeUnknown,
} from "@/features/destinations/cost-wording";

/** "₹32–71 lakh" or, lacking a large part, a sum that says what it is. Put `costCaveats` beside it. */
export function describeFirstYear({ cost }: Prospect): string {
  const known = formatRupees(cost.known);
  if (isDrawable(cost)) return known;
  const tuition = cost.parts.find(({ kind }) => kind === "tuition")?.rupees;
  if (!tuition) return cost.unknown.includes("living") ? t`Cost unknown` : t`${known} + tuition`;
  const sum = formatRupees(tuition);
  return t`Tuition ${sum}`;
}

/** Each way in which a first year will cost more than its figure. */
export function costCaveats({ cost, oldFeesOf }: Prospect): string[] {
  const year = oldFeesOf?.toString();
  return [describeUnknown(cost), year && t`At fees of ${year}: expect more`].filter(
    (caveat) => caveat !== undefined,
  );
}

export function describeBudget(budget: number): string {
  const sum = formatRupees(budget);
  return t`Budget ${sum}`;
}

/** Undefined without a budget, and while an unknown part leaves the answer open. */
export function describeStanding(
  { cost, standing }: Prospect,
  budget: number | null,
): string | undefined {
  if (!standing || budget === null) return undefined;
  const excess = formatRupees(Math.max(0, cost.known.low - budget));
  return {
    within: t`Within budget`,
    partly: t`Cheaper courses fit your budget`,
    over: t`At least ${excess} over budget`,
    unknown: undefined,
  }[standing];
}

/** The cost with all that qualifies it, in one line for plain text. */
export function describeMoney(prospect: Prospect, budget: number | null): string {
  const cost = describeFirstYear(prospect);
  return [t`First year: ${cost}`, describeStanding(prospect, budget), ...costCaveats(prospect)]
    .filter(Boolean)
    .join(". ");
}

/** One part of a destination's cost, with what its guide says of it. */
export interface CostLine {
  label: string;
  /** Undefined if the sum is unknown. */
  rupees: string | undefined;
  /** In the destination's currency, or the guide's words for why there is no figure. */
  local: string;
  detail?: string;
  basis?: Basis;
}

export function costLine({ costs, visa }: Guide, level: TargetLevel, part: CostPart): CostLine {
  const sources: Record<CostKind, Omit<CostLine, "rupees" | "local"> & { value?: string }> = {
    tuition: { ...costs.tuition[level], label: t`Tuition` },
    living: costs.living_funds,
    visa: visa.fee,
    health: visa.health_fee ?? { label: t`Health fee` },
  };
  const { label, value = t`Ask your counsellor`, detail, basis } = sources[part.kind];
  const local = part.amount ? formatMoney(part.amount, part.currency) : value;
  return {
    label,
    rupees: part.rupees ? formatRupees(part.rupees) : undefined,
    local,
    detail,
    basis,
  };
}

export function costSmallPrint({ rates, today }: Outlook): string {
  const counted = t`A first year counts typical tuition, the living funds that the visa asks for, and government fees.`;
  return `${counted} ${describeExtras()} ${describeRates(rates, today)}`;
}

export function outcomeSmallPrint(): string {
  return t`This is guidance from typical minimums, not an admission or visa decision.`;
}
