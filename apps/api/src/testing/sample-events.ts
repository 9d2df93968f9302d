import type { Batch } from "@overseas/domain/batches/batch";
import { createBatch } from "@overseas/domain/batches/endpoints";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import { createVisit } from "@overseas/domain/visits/endpoints";
import { planSlots } from "@overseas/domain/visits/slot-plan";
import type { Visit } from "@overseas/domain/visits/visit";
import { addDays } from "date-fns/addDays";
import type { Caller } from "./caller.ts";

export function daysAhead(days: number): string {
  return addDays(new Date(), days).toISOString().slice(0, 10);
}

let datesGiven = 0;

/** So that sample visits are never twins, and sessions at them never clash. */
function unusedDate(): string {
  return daysAhead(5 + datesGiven++);
}

/** Slots at 10:00, 10:30, 11:00 and 11:30 on the branch's clock. Some institute must be listed. */
export async function sampleVisit(counsellor: Caller, date = unusedDate()): Promise<Visit> {
  const { items } = await counsellor.call(listInstitutes, { query: {} });
  const slots = planSlots({ date, start: "10:00", end: "12:00", minutes: 30 });
  return counsellor.call(createVisit, { body: { institute_id: items[0]?.id ?? "", date, slots } });
}

export function sampleBatch(counsellor: Caller, fields: Partial<Batch> = {}): Promise<Batch> {
  const usual = {
    exam: "IELTS",
    timing: "Mon to Fri, 18:00",
    mode: "in_person",
    capacity: 10,
  } as const;
  return counsellor.call(createBatch, { body: { ...usual, start_date: daysAhead(10), ...fields } });
}
