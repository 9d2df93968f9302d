import { plural, t } from "@lingui/core/macro";
import type { Profile } from "@overseas/domain/accounts/profile";
import type { Standing } from "@overseas/domain/applications/offer";
import type { Step } from "@overseas/domain/applications/step";
import { isAskedOfStudent } from "@overseas/domain/applications/urgency";
import { CANCEL_NOTICE_HOURS, type Session } from "@overseas/domain/visits/booking-rules";
import { subHours } from "date-fns/subHours";
import type { Reminder } from "@/device/scheduled-reminders";
import {
  type Clocks,
  dayOf,
  daysBefore,
  type DueDate,
  lastCall,
  lastDayOf,
  morningOf,
} from "./reminder-times";

interface AgendaItem {
  step: Step;
  application: Standing;
}

export interface Plans {
  /** A student's own. */
  agenda?: readonly AgendaItem[];
  sessions?: readonly Session[];
  /** The dates on which any step of a counsellor's students falls due. */
  caseloadDates?: readonly DueDate[];
}

interface Wanted {
  at: number;
  title: string;
  href: string;
}

// The titles name no step or institute, since a lock screen may show them.

function stepsTitle(count: number, daysLeft: number): string {
  if (daysLeft === 0)
    return plural(count, { one: "A step is due today", other: "# steps are due today" });
  if (daysLeft === 1)
    return plural(count, { one: "A step is due tomorrow", other: "# steps are due tomorrow" });
  return plural(count, { one: "A step is due in a week", other: "# steps are due in a week" });
}

function forOwnSteps(agenda: readonly AgendaItem[], clocks: Clocks): Wanted[] {
  /** Steps that fall due together share a reminder. */
  const shared = new Map<string, { at: number; daysLeft: number; applicationIds: string[] }>();
  for (const { step, application } of agenda) {
    const due = isAskedOfStudent(step, application) && lastDayOf(step, clocks);
    if (!due) continue;
    const last = Math.min(morningOf(due.day, clocks), lastCall(due.deadline, clocks));
    const times = [
      { at: morningOf(daysBefore(due.day, 7), clocks), daysLeft: 7 },
      { at: morningOf(daysBefore(due.day, 1), clocks), daysLeft: 1 },
      { at: last, daysLeft: dayOf(last, clocks) === due.day ? 0 : 1 },
    ];
    for (const time of times) {
      const key = `${time.at} ${time.daysLeft}`;
      const others = shared.get(key)?.applicationIds ?? [];
      shared.set(key, { ...time, applicationIds: [...others, step.application_id] });
    }
  }
  return [...shared.values()].map(({ at, daysLeft, applicationIds: ids }) => ({
    at,
    title: stepsTitle(ids.length, daysLeft),
    href: new Set(ids).size === 1 ? `/applications/${ids[0]}` : "/home",
  }));
}

function forSession({ visit, slot }: Session, clocks: Clocks): Wanted[] {
  if (visit.status !== "scheduled") return [];
  const start = Date.parse(slot.starts_at);
  return [
    {
      at: morningOf(daysBefore(dayOf(start, clocks), 1), clocks),
      title: t`You have a session tomorrow`,
      href: "/visits",
    },
    {
      at: lastCall(subHours(start, CANCEL_NOTICE_HOURS).getTime(), clocks),
      title: t`Your session is soon. Cancel now if you cannot go`,
      href: "/visits",
    },
  ];
}

function forCaseload(dates: readonly DueDate[], clocks: Clocks): Wanted[] {
  const days = new Set(dates.flatMap((date) => lastDayOf(date, clocks)?.day ?? []));
  return [...days].map((day) => ({
    at: morningOf(day, clocks),
    title: t`Something is due today`,
    href: "/staff/due",
  }));
}

/** Every reminder that these plans call for, past ones included. */
export function wantedReminders(
  { id, muted_pushes }: Pick<Profile, "id" | "muted_pushes">,
  { agenda = [], sessions = [], caseloadDates = [] }: Plans,
  clocks: Clocks,
): Reminder[] {
  if (muted_pushes.includes("reminder")) return [];
  const wanted = [
    ...forOwnSteps(agenda, clocks),
    ...sessions.flatMap((session) => forSession(session, clocks)),
    ...forCaseload(caseloadDates, clocks),
  ];
  return wanted.map(({ at, title, href }) => ({ at, title, link: { account_id: id, href } }));
}
