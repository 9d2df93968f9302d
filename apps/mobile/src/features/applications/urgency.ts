import { daysFromToday } from "@/ui/format-date";

/** Negative once overdue, and infinite with no due date. */
export function daysLeft(step: { due_on: string | null } | null, now: Date): number {
  return step?.due_on ? daysFromToday(step.due_on, now) : Infinity;
}
