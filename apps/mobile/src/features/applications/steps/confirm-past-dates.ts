import { plural, t } from "@lingui/core/macro";
import { daysUntil, type Moment } from "@overseas/domain/applications/moment";
import { confirm } from "@/ui/confirm";
import { formatWeekday } from "@/ui/format-date";

/** A due date in the past is more often a slip than meant, so it is questioned. True if none is, or it was meant. */
export async function confirmPastDates(
  dates: readonly (string | null | undefined)[],
  moment: Moment,
): Promise<boolean> {
  const past = [...new Set(dates)].flatMap((date) =>
    date && daysUntil(date, moment) < 0 ? formatWeekday(date) : [],
  );
  if (past.length === 0) return true;
  const named = past.join(", ");
  return confirm({
    title: plural(past.length, { one: `${named} has passed`, other: `${named} have passed` }),
    message: t`A step with a date in the past shows as late at once, to you and to the student.`,
    confirmLabel: t`Save it anyway`,
    cancelLabel: t`Change the date`,
  });
}
