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

// An answer may be hours old. What it closed stays closed, and the time closes the rest.

export function openSlots({ status, slots }: Visit, now: Date): Slot[] {
  if (status === "cancelled") return [];
  return slots.filter((slot) => !slot.taken && !slot.started && !hasStarted(slot.starts_at, now));
}

export function canStillCancel(slot: Slot, now: Date): boolean {
  return slot.can_cancel && canCancel(slot.starts_at, now);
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
