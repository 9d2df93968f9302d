import { tz, tzOffset } from "@date-fns/tz";
import type { SlotRequest } from "@overseas/domain/visits/endpoints";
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

export interface Schedule {
  /** In order, with each start an instant in UTC. */
  slots: SlotRequest[];
  listed_until: string;
}

/** Reads a visit's slots, and refuses any that are off its date or overlap. */
export function readSchedule(
  date: string,
  requested: readonly SlotRequest[],
  timeZone: string,
): Schedule {
  const onBranchClock = { in: tz(timeZone) };
  const slots = requested
    .map(({ starts_at: written, minutes }) => {
      const starts_at = new Date(parseISO(written, onBranchClock).getTime()).toISOString();
      // A caller in another zone may mean the date as they wrote it, or as the branch has it.
      if (!written.startsWith(date) && !localStart(starts_at, timeZone).startsWith(date)) {
        throw badFields({ slots: "Every slot must be on the visit's date" });
      }
      return { starts_at, minutes };
    })
    .toSorted((a, b) => Date.parse(a.starts_at) - Date.parse(b.starts_at));

  let lastEnd = new Date(0);
  for (const { starts_at, minutes } of slots) {
    if (new Date(starts_at) < lastEnd) throw badFields({ slots: "Slots must not overlap" });
    lastEnd = addMinutes(starts_at, minutes);
  }
  return {
    slots,
    listed_until: max([lastEnd, endOfDay(parseISO(date, onBranchClock))]).toISOString(),
  };
}
