import { t } from "@lingui/core/macro";
import { readBudget, statedSum } from "@overseas/domain/money/budget";
import { formatMoney, formatRupees } from "@overseas/domain/money/format-money";
import { HOME_CURRENCY, inRupees, type Rates } from "@overseas/domain/money/rates";
import { describeRates } from "./cost-wording";

/** How a budget that is being typed will be read, with any conversion. Undefined until it is a sum. */
export function describeBudgetReading(
  typed: string,
  currency: string,
  rates: Rates,
  today: Date,
): string | undefined {
  const worth = readBudget(typed, currency, rates);
  if (typeof worth === "string") return undefined;
  const rupees = formatRupees(inRupees(worth, currency, rates) ?? worth);
  const smallPrint = describeRates(rates, today);
  if (currency !== HOME_CURRENCY) {
    const local = formatMoney(worth, currency);
    return t`Read as ${local}, about ${rupees}. ${smallPrint}`;
  }
  const isForeign = statedSum(typed)?.currencies.some((each) => each !== HOME_CURRENCY);
  return isForeign ? t`Read as ${rupees}. ${smallPrint}` : t`Read as ${rupees}.`;
}
