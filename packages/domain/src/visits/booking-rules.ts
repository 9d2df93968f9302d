import { isAfter } from "date-fns/isAfter";
import { subHours } from "date-fns/subHours";
import type { Slot, Visit } from "./visit.ts";

export const CANCEL_NOTICE_HOURS = 2;

export function hasStarted(startsAt: string, now: Date): boolean {
  return !isAfter(startsAt, now);
}

export function canCancel(startsAt: string, now: Date): boolean {
  return !isAfter(now, subHours(startsAt, CANCEL_NOTICE_HOURS));
}

export function openSlots({ status, slots }: Visit): Slot[] {
  return status === "scheduled" ? slots.filter((slot) => !slot.taken && !slot.started) : [];
}

export interface Session {
  visit: Visit;
  slot: Slot;
}

/** A student's bookings, soonest first, with those that a cancelled visit took away. */
export function sessionsOf(visits: readonly Visit[], studentId: string): Session[] {
  return visits
    .flatMap((visit) => visit.slots.map((slot) => ({ visit, slot })))
    .filter(({ slot }) => slot.student_id === studentId || slot.was_mine)
    .sort((a, b) => Date.parse(a.slot.starts_at) - Date.parse(b.slot.starts_at));
}
