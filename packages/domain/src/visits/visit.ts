import { z } from "zod";
import { attendeeSchema, EVENT_STATUSES } from "../branches/branch-event.ts";
import { calendarDateField, idField, instantField, requiredId } from "../contract/fields.ts";
import { instituteLabelSchema } from "../institutes/institute.ts";

export const MAX_SLOTS = 100;

const slotRequest = z.object({
  /** Without an offset, it is read on the branch's clock. */
  starts_at: z.iso.datetime({ offset: true, local: true, error: "Enter a date and time" }),
  minutes: z
    .int("Enter whole minutes, such as 20")
    .min(5, "A slot lasts at least 5 minutes")
    .max(240, "A slot lasts at most 240 minutes"),
});
export type SlotRequest = z.infer<typeof slotRequest>;

export const visitFields = z.object({
  institute_id: requiredId("Choose an institute"),
  date: calendarDateField,
  slots: z
    .array(slotRequest, "Add at least one slot")
    .min(1, "Add at least one slot")
    .max(MAX_SLOTS, `A visit has at most ${MAX_SLOTS} slots`),
});

export const slotSchema = z.object({
  id: idField,
  visit_id: idField,
  starts_at: instantField,
  minutes: z.number(),
  /** The start on the branch's clock, such as `2027-01-12T11:30`, so that apps need no zone data. */
  local_start: z.string(),
  /** Shown only to the holder and to the branch's staff. `taken` tells everyone else. */
  student_id: idField.nullable(),
  taken: z.boolean(),
  /** For the branch's staff: who holds it, or held it when the visit was cancelled. */
  attendee: attendeeSchema.nullable(),
  /** The caller held it when the visit was cancelled. */
  was_mine: z.boolean(),
  /** Both go by the server's clock, at the time of the answer. */
  started: z.boolean(),
  can_cancel: z.boolean(),
});
export type Slot = z.infer<typeof slotSchema>;

export const visitSchema = z
  .object({
    id: idField,
    branch_id: idField,
    institute_id: idField,
    date: calendarDateField,
    status: z.enum(EVENT_STATUSES),
    branch_name: z.string(),
    branch_phone: z.string(),
    time_zone: z.string(),
    institute: instituteLabelSchema,
    slots: z.array(slotSchema),
  })
  .meta({ id: "Visit" });
export type Visit = z.infer<typeof visitSchema>;
