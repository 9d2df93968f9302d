import { t } from "@lingui/core/macro";
import { type CostKind, type FirstYearCost } from "@overseas/domain/destinations/first-year-cost";
import { formatRupees } from "@overseas/domain/money/format-money";
import { areRatesOld, type Rates } from "@overseas/domain/money/rates";
import { formatPeriod } from "./wording";

/** "₹41.6 lakh". With a part unknown it is "₹20–58 lakh + unknown", and with every part, "Unknown". */
export function describeCost({ parts, known, unknown }: FirstYearCost): string {
  if (unknown.length === parts.length) return t`Unknown`;
  const sum = formatRupees(known);
  return unknown.length === 0 ? sum : t`${sum} + unknown`;
}

/** "Unknown and extra: living costs, visa fee". Undefined if the cost is whole. */
export function describeUnknown({ unknown }: FirstYearCost): string | undefined {
  if (unknown.length === 0) return undefined;
  const names: Record<CostKind, string> = {
    tuition: t`tuition`,
    living: t`living costs`,
    visa: t`visa fee`,
    health: t`health fee`,
  };
  const missing = unknown.map((kind) => names[kind]).join(", ");
  return t`Unknown and extra: ${missing}`;
}

/** The small print under any sum in rupees. */
export function describeRates(rates: Rates, today: Date): string {
  const day = formatPeriod(rates.on);
  return areRatesOld(rates, today)
    ? t`At rates of ${day}, which are old: check today's.`
    : t`At rates of ${day}.`;
}

/** The small print under a first year's cost. */
export function describeExtras(): string {
  return t`Private insurance and flights are extra.`;
}
