import type { BodyOf } from "@overseas/domain/contract/endpoint";
import type { editVisit } from "@overseas/domain/visits/endpoints";
import { planOf, planSlots, visitPlanSchema } from "@overseas/domain/visits/slot-plan";
import { visitFields } from "@overseas/domain/visits/visit";
import type { SlotRequest } from "@overseas/domain/visits/visit";
import type { z } from "zod";
import { badFields } from "../../platform/refusal.ts";
import { refuseClash } from "../../platform/refuse-clash.ts";
import { inOrder, localStart } from "./slot-times.ts";

type VisitFields = z.infer<typeof visitFields>;

function slotsOfPlan(plan: object): SlotRequest[] {
  const { data, error } = visitPlanSchema.safeParse(plan);
  if (data) return planSlots(data);
  throw badFields(
    Object.fromEntries(error.issues.map(({ path, message }) => [path.join("."), message])),
  );
}

/**
 * What a visit is to be after an edit. Whatever the edit leaves out stays as it stands
 * now, so one person's new date and another's new hours both hold.
 */
export function readEdit(
  current: VisitFields,
  {
    was,
    institute_id = current.institute_id,
    date = current.date,
    slots,
    ...hours
  }: BodyOf<typeof editVisit>,
  timeZone: string,
): VisitFields {
  const onClock = current.slots.map(({ starts_at, minutes }) => ({
    local_start: localStart(starts_at, timeZone),
    minutes,
  }));
  const plan = planOf({ date: current.date, slots: onClock });
  // The slots that the caller saw may be written with any offset, or whole as they were answered.
  const seenSlots = visitFields.shape.slots.safeParse(was?.slots).data;
  refuseClash(
    { ...plan, institute_id: current.institute_id, slots: inOrder(current.slots, timeZone) },
    seenSlots ? { ...was, slots: inOrder(seenSlots, timeZone) } : was,
  );

  const visit = { institute_id, date };
  if (Object.keys(hours).length > 0) {
    if (slots) throw badFields({ slots: "Give either the slots, or their start, end and minutes" });
    return { ...visit, slots: slotsOfPlan({ ...plan, ...visit, ...hours }) };
  }
  if (slots || date === current.date) return { ...visit, slots: slots ?? current.slots };
  const moved = onClock.map(({ local_start, minutes }) => ({
    starts_at: date + local_start.slice(10),
    minutes,
  }));
  return { ...visit, slots: moved };
}
