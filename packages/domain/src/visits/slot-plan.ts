import { z } from "zod";
import { MAX_SLOTS, type Slot, type SlotRequest, visitFields } from "./visit.ts";

/** How staff describe a visit's slots: back to back from `start` to `end`, on the branch's clock. */
export interface SlotPlan {
  date: string;
  start: string;
  end: string;
  minutes: number;
}

const LAST_MINUTE = 24 * 60 - 1;

function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

function clockTime(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

/** Every whole slot that fits. */
export function planSlots({ date, start, end, minutes }: SlotPlan): SlotRequest[] {
  const first = minuteOfDay(start);
  const length = Math.floor((minuteOfDay(end) - first) / minutes);
  return Array.from({ length }, (_, index) => ({
    starts_at: `${date}T${clockTime(first + index * minutes)}:00`,
    minutes,
  }));
}

/** The plan that spans a visit's slots, to start an edit from. */
export function planOf({
  date,
  slots,
}: {
  date: string;
  slots: Pick<Slot, "local_start" | "minutes">[];
}): SlotPlan {
  const starts = slots.map(({ local_start }) => minuteOfDay(local_start.slice(11)));
  const minutes = slots.at(-1)?.minutes ?? 0;
  const end = Math.min(Math.max(...starts) + minutes, LAST_MINUTE);
  return { date, start: clockTime(Math.min(...starts)), end: clockTime(end), minutes };
}

export const hoursFields = {
  start: z.iso.time("Enter when the first slot starts"),
  end: z.iso.time("Enter when the last slot ends"),
  minutes: visitFields.shape.slots.element.shape.minutes,
};

export const visitPlanSchema = visitFields
  .omit({ slots: true })
  .extend(hoursFields)
  .superRefine(
    (plan, context) => {
      const { length } = planSlots(plan);
      if (length === 0) {
        context.addIssue({
          code: "custom",
          path: ["end"],
          message: "End at least one slot after the start",
        });
      } else if (length > MAX_SLOTS) {
        const message = `That makes ${length} slots, and a visit has at most ${MAX_SLOTS}`;
        context.addIssue({ code: "custom", path: ["minutes"], message });
      }
    },
    { when: ({ issues }) => issues.length === 0 },
  );
