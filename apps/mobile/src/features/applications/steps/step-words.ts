import { plural, t } from "@lingui/core/macro";
import { daysUntil } from "@overseas/domain/applications/moment";
import type { Step, StepOwner } from "@overseas/domain/applications/step";
import type { Viewer } from "@overseas/domain/applications/urgency";
import { formatWeekday } from "@/ui/format-date";

export type Due = Pick<Step, "due_on" | "due_time">;

const COUNTDOWN_DAYS = 7;

function withTime(day: string, { due_time }: Due): string {
  return due_time ? `${day}, ${due_time}` : day;
}

/** "Mon 11 Jan, 09:00", whose day never breaks across lines. Undefined if nobody gave a date. */
export function dueDate(step: Due): string | undefined {
  if (!step.due_on) return undefined;
  return withTime(formatWeekday(step.due_on).replace(" ", "\u00A0"), step);
}

/** "2 days late", "Today", "Tomorrow, 09:00" or "In 4 days". Undefined if undated or over a week off. */
export function dueWords(step: Due, today: string): string | undefined {
  const days = step.due_on ? daysUntil(step.due_on, { today }) : Infinity;
  if (days > COUNTDOWN_DAYS) return undefined;
  if (days < 0) return plural(-days, { one: "# day late", other: "# days late" });
  if (days > 1) return t`In ${days} days`;
  return withTime(days === 0 ? t`Today` : t`Tomorrow`, step);
}

export function ownerName(owner: StepOwner, viewer: Viewer = "counsellor"): string {
  if (owner === viewer) return t`You`;
  return {
    student: t`Student`,
    counsellor: t`Your counsellor`,
    institute: t`Institute`,
    visa_office: t`Visa office`,
  }[owner];
}
