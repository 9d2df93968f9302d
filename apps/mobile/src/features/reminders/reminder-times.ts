import { deadlineOf, momentAt } from "@overseas/domain/applications/moment";
import type { Step } from "@overseas/domain/applications/step";

/** Time zones. Deadlines go by the consultancy's, and mornings by the phone's. */
export interface Clocks {
  consultancy: string;
  phone: string;
}

export type DueDate = Pick<Step, "due_on" | "due_time">;

const DAY_MS = 86_400_000;
/** Android may fire a reminder an hour late, and there must still be time to act. */
const LEAST_WARNING_MS = 90 * 60_000;

function timeOn(day: string, time: string, { phone }: Clocks): number {
  return Number(deadlineOf({ due_on: day, due_time: time }, phone));
}

export function dayOf(instant: number, { phone }: Clocks): string {
  return momentAt(new Date(instant), phone).today;
}

export function daysBefore(day: string, days: number): string {
  return new Date(Date.parse(day) - days * DAY_MS).toISOString().slice(0, 10);
}

export function morningOf(day: string, clocks: Clocks): number {
  return timeOn(day, "08:00", clocks);
}

/** The latest time to warn of a deadline: the evening before, if it would otherwise be at night. */
export function lastCall(deadline: number, clocks: Clocks): number {
  const latest = deadline - LEAST_WARNING_MS;
  const day = dayOf(latest, clocks);
  return latest < timeOn(day, "07:00", clocks)
    ? timeOn(daysBefore(day, 1), "20:00", clocks)
    : latest;
}

/** A step's last day where the phone is. West of the consultancy, that can be before its date. */
export function lastDayOf(step: DueDate, clocks: Clocks): { day: string; deadline: number } | null {
  if (!step.due_on) return null;
  const deadline = Number(deadlineOf(step, clocks.consultancy));
  const day = dayOf(deadline, clocks);
  return { day: day < step.due_on ? day : step.due_on, deadline };
}
