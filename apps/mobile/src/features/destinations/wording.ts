import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import { DESTINATION_CURRENCIES } from "@overseas/domain/destinations/destination";
import type { Basis, Guide } from "@overseas/domain/destinations/guide";
import { intakeOutlook } from "@overseas/domain/destinations/intake-calendar";
import type { TargetLevel } from "@overseas/domain/eligibility/target-level";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** The level shown to a student who has not chosen one. */
export const USUAL_LEVEL: TargetLevel = "PG";

/** A year, a month or a day, each as exactly as it is known: "2026", "Nov 2026", "30 Nov 2026". */
export function formatPeriod(date: string): string {
  const parts = ["d", "MMM", "yyyy"].slice(-date.split("-").length);
  return format(parseISO(date), parts.join(" "));
}

/** 1 is January. */
export function monthName(month: number, pattern: "MMMMM" | "MMM" | "MMMM" = "MMM"): string {
  return format(new Date(2000, month - 1), pattern);
}

/** "From 30 Nov 2026", or "Typical, Jan 2027". */
export function describeBasis({ standing, applies, date }: Basis): string {
  const when = formatPeriod(date);
  const wordings = {
    rule: { from: t`From ${when}`, as_of: t`As of ${when}` },
    typical: { from: t`Typical, from ${when}`, as_of: t`Typical, ${when}` },
    unsettled: { from: t`Unsettled, from ${when}`, as_of: t`Unsettled, as of ${when}` },
  };
  return wordings[standing][applies];
}

/** The two chief intakes, as in "Sep · Jan". */
export function intakeMonths({ intakes }: Guide): string {
  const { starts } = intakes;
  return [...starts.filter(({ main }) => main), ...starts.filter(({ main }) => !main)]
    .slice(0, 2)
    .map(({ month }) => monthName(month))
    .join(" · ");
}

/** The first intake that is not too late to apply for. */
export function intakeInTime({ intakes }: Guide, today: Date): string {
  const { inTime } = intakeOutlook(intakes.starts, today);
  return inTime ? formatPeriod(inTime.starts) : t`Ask your counsellor`;
}

/** "GBP 13,000 to 40,000" */
export function tuitionRange({ destination, costs }: Guide, level: TargetLevel): string {
  const range = costs.tuition[level]?.per_year;
  if (!range) return t`Ask your counsellor`;
  const currency = DESTINATION_CURRENCIES[destination];
  const low = range.low.toLocaleString(i18n.locale);
  const high = range.high.toLocaleString(i18n.locale);
  return t`${currency} ${low} to ${high}`;
}
