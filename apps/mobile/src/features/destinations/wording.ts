import { t } from "@lingui/core/macro";
import type { Basis, Guide } from "@overseas/domain/destinations/guide";
import {
  type DatedIntake,
  type IntakeOutlook,
  intakesAt,
} from "@overseas/domain/destinations/intake-calendar";
import type { TargetLevel } from "@overseas/domain/eligibility/target-level";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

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
export function intakeMonths(guide: Guide, level?: TargetLevel): string {
  const starts = level ? intakesAt(guide, level) : guide.intakes.starts;
  return [...starts.filter(({ main }) => main), ...starts.filter(({ main }) => !main)]
    .slice(0, 2)
    .map(({ month }) => monthName(month))
    .join(" · ");
}

/** "Apply by Mar for Sep 2027". The date to apply by takes its year only when that is not this one. */
export function describeIntake(dated: DatedIntake | undefined, today: Date): string {
  if (!dated?.window) return t`Each institute sets its own dates`;
  const closes = formatPeriod(dated.window.closes).replace(` ${today.getFullYear()}`, "");
  const starts = formatPeriod(dated.starts);
  return dated.intake.main
    ? t`Apply by ${closes} for ${starts}`
    : t`Apply by ${closes} for ${starts} (fewer courses)`;
}

export function describeSooner(sooner: IntakeOutlook["sooner"]): string | undefined {
  if (!sooner) return undefined;
  const starts = formatPeriod(sooner.starts);
  if (!sooner.until) return t`Or ask about ${starts}, whose dates vary`;
  const until = formatPeriod(sooner.until);
  return t`For ${starts}, some courses stay open until ${until}`;
}

export function closesThisMonth(dated: DatedIntake | undefined, today: Date): boolean {
  return dated?.window?.closes.startsWith(format(today, "yyyy-MM")) ?? false;
}

export function whenToApply(dated: DatedIntake | undefined): string {
  if (!dated?.window) return t`Each institute sets its own date, so ask now.`;
  const opens = formatPeriod(dated.window.opens);
  const closes = formatPeriod(dated.window.closes);
  const when = {
    ahead: t`Apply between ${opens} and ${closes}.`,
    open: t`Apply now, and by ${closes} for most courses.`,
    closed: t`Most applications were in by ${closes}.`,
  }[dated.window.state];
  return dated.intake.main ? when : t`A smaller intake. ${when}`;
}
