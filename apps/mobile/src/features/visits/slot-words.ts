import type { Slot } from "@overseas/domain/visits/visit";
import { formatWeekday } from "@/ui/format-date";

/** "11:30", on the branch's clock. */
export function slotTime({ local_start }: Slot): string {
  return local_start.slice(11);
}

/** "Tue 12 Jan, 11:30", on the branch's clock. */
export function slotMoment(slot: Slot): string {
  return `${formatWeekday(slot.local_start.slice(0, 10))}, ${slotTime(slot)}`;
}
