import { tz, tzOffset } from "@date-fns/tz";
import type { SlotRequest } from "@overseas/domain/visits/visit";
import { addMinutes } from "date-fns/addMinutes";
import { endOfDay } from "date-fns/endOfDay";
import { max } from "date-fns/max";
import { parseISO } from "date-fns/parseISO";
import { badFields } from "../../platform/refusal.ts";

/** An instant as the branch's clock shows it: `2027-01-12T11:30`. */
export function localStart(instant: string, timeZone: string): string {
  const at = new Date(instant);
  return addMinutes(at, tzOffset(timeZone, at)).toISOString().slice(0, 16);
}

function instantOf(written: string, timeZone: string): string {
  return new Date(parseISO(written, { in: tz(timeZone) }).getTime()).toISOString();
}

/** Soonest first, with each start an instant in UTC. */
export function inOrder(slots: readonly SlotRequest[], timeZone: string): SlotRequest[] {
  return slots
    .map(({ starts_at, minutes }) => ({ starts_at: instantOf(starts_at, timeZone), minutes }))
    .toSorted((a, b) => Date.parse(a.starts_at) - Date.parse(b.starts_at));
}

export interface Schedule {
  slots: SlotRequest[];
  listed_until: string;
}

/** Reads a visit's slots, and refuses any that are off its date or overlap. */
export function readSchedule(
  date: string,
  requested: readonly SlotRequest[],
  timeZone: string,
): Schedule {
  // A caller in another zone may mean the date as they wrote it, or as the branch has it.
  const isOnDate = ({ starts_at }: SlotRequest): boolean =>
    starts_at.startsWith(date) ||
    localStart(instantOf(starts_at, timeZone), timeZone).startsWith(date);
  if (!requested.every(isOnDate))
    throw badFields({ slots: "Every slot must be on the visit's date" });

  const slots = inOrder(requested, timeZone);
  let lastEnd = new Date(0);
  for (const { starts_at, minutes } of slots) {
    if (new Date(starts_at) < lastEnd) throw badFields({ slots: "Slots must not overlap" });
    lastEnd = addMinutes(starts_at, minutes);
  }
  return {
    slots,
    listed_until: max([lastEnd, endOfDay(parseISO(date, { in: tz(timeZone) }))]).toISOString(),
  };
}
