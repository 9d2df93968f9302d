import { plural, t } from "@lingui/core/macro";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

// Each function takes an ISO instant, shown in the device's zone, or a `YYYY-MM-DD` date.
// parseISO reads the latter as local midnight, where `new Date` would shift it by the zone.

/** A line never breaks between the two. */
const DAY_AND_MONTH = "d\u00A0MMM";

function withYearIfOther(value: string, pattern: string, now: Date): string {
  const date = parseISO(value);
  return format(date, date.getFullYear() === now.getFullYear() ? pattern : `${pattern} yyyy`);
}

/** "09:42" */
export function formatTime(instant: string): string {
  return format(parseISO(instant), "HH:mm");
}

/** "10 Jan", with the year when it is another. */
export function formatDate(value: string, now = new Date()): string {
  return withYearIfOther(value, DAY_AND_MONTH, now);
}

/** "Tue 12 Jan", with the year when it is another. */
export function formatWeekday(value: string, now = new Date()): string {
  return withYearIfOther(value, `EEE ${DAY_AND_MONTH}`, now);
}

/** Calendar days from today: 0 today, 1 tomorrow, -1 yesterday. */
export function daysFromToday(value: string, now: Date): number {
  return differenceInCalendarDays(parseISO(value), now);
}

/** "Today", "Yesterday", "Tomorrow" or "2 Dec". */
export function formatDay(value: string, now: Date): string {
  const near: Record<number, string> = { [-1]: t`Yesterday`, 0: t`Today`, 1: t`Tomorrow` };
  return near[daysFromToday(value, now)] ?? formatDate(value, now);
}

/** "Today, 09:42" or "2 Dec, 18:04". */
export function formatMoment(instant: string, now: Date): string {
  return `${formatDay(instant, now)}, ${formatTime(instant)}`;
}

/** How long ago, as "20 min", "5 hours" or "2 days". Never less than a minute, as clocks differ. */
export function formatElapsed(instant: string, now: Date): string {
  const minutes = Math.max(1, differenceInMinutes(now, parseISO(instant)));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 0) return plural(days, { one: "# day", other: "# days" });
  if (hours > 0) return plural(hours, { one: "# hour", other: "# hours" });
  return t`${minutes} min`;
}
