import { plural, t } from "@lingui/core/macro";
import type { OfferTerms } from "@overseas/domain/applications/offer";
import { formatMoney } from "@overseas/domain/money/format-money";
import { formatWeekday } from "@/ui/format-date";

export type TermName = keyof OfferTerms;

/** "1 year" or "18 months". */
export function courseLength(months: number): string {
  return months % 12 === 0
    ? plural(months / 12, { one: "# year", other: "# years" })
    : plural(months, { one: "# month", other: "# months" });
}

export function termLabel(name: TermName): string {
  return {
    reply_by: t`Reply by`,
    reference: t`Reference`,
    currency: t`Currency`,
    tuition: t`Tuition a year`,
    scholarship: t`Scholarship a year`,
    deposit: t`Deposit`,
    deposit_by: t`Deposit by`,
    course_months: t`Course length`,
  }[name];
}

export function termValue(
  name: TermName,
  value: string | number,
  currency: string | null | undefined,
): string {
  if (typeof value === "string") {
    return name === "reply_by" || name === "deposit_by" ? formatWeekday(value) : value;
  }
  return name === "course_months" ? courseLength(value) : formatMoney(value, currency ?? "").trim();
}
