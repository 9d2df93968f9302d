import type { Role } from "@overseas/domain/accounts/profile";
import type { Application } from "@overseas/domain/applications/application";
import { isNewToStudent } from "@overseas/domain/applications/history";
import type { NextStep } from "@overseas/domain/applications/next-step";
import { isFinal, STATUS_PATH } from "@overseas/domain/applications/status";
import { daysFromToday } from "@/ui/format-date";
import type { Tone } from "@/ui/tokens";

const WEEK = 7;

/** Negative once overdue, and infinite with no due date. */
export function daysLeft(step: NextStep | null, now: Date): number {
  return step?.due_on ? daysFromToday(step.due_on, now) : Infinity;
}

export function isOwedThisWeek({ next_step }: Application, viewer: Role, now: Date): boolean {
  return next_step?.owner === viewer && (!next_step.due_on || daysLeft(next_step, now) <= WEEK);
}

export function hasNews(application: Application): boolean {
  return application.events.some((event) => isNewToStudent(application, event));
}

export function stepTone(step: NextStep, viewer: Role, now: Date): Tone {
  if (daysLeft(step, now) < 0) return "red";
  return step.owner === viewer ? "amber" : "blue";
}

export function applicationTone({ status, next_step }: Application, viewer: Role, now: Date): Tone {
  if (next_step) return stepTone(next_step, viewer, now);
  if (status === "visa_granted") return "green";
  return status === "refused" ? "red" : "neutral";
}

/**
 * Steps that are due lead, then those that the viewer owes, then other open
 * applications, furthest along first. Reading one does not change its place.
 */
export function byUrgency(
  applications: readonly Application[],
  viewer: Role,
  now: Date,
): Application[] {
  function rank({ status, next_step }: Application): number[] {
    const days = daysLeft(next_step, now);
    const owed = next_step?.owner === viewer;
    return [
      Number(isFinal(status)),
      Number(days > 0),
      Number(!owed),
      owed || days <= 0 ? Math.min(days, Number.MAX_SAFE_INTEGER) : 0,
      -STATUS_PATH.findIndex((step) => step === status),
    ];
  }
  return [...applications].sort((a, b) => {
    const other = rank(b);
    return (
      rank(a)
        .map((value, index) => value - (other[index] ?? 0))
        .find(Boolean) ?? 0
    );
  });
}
