import { z } from "zod";
import { attendeeSchema, EVENT_STATUSES } from "../branches/branch-event.ts";
import { calendarDateField, idField, instantField } from "../contract/fields.ts";
import { instituteLabelSchema } from "../institutes/institute.ts";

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
  /** For the branch's staff. */
  attendee: attendeeSchema.nullable(),
  /** The caller held it when the visit was cancelled. */
  was_mine: z.boolean(),
  /** Both go by the server's clock. */
  started: z.boolean(),
  can_cancel: z.boolean(),
});
export type Slot = z.infer<typeof slotSchema>;

export const visitSchema = z.object({
  id: idField,
  branch_id: idField,
  institute_id: idField,
  date: calendarDateField,
  status: z.enum(EVENT_STATUSES),
  branch_name: z.string(),
  time_zone: z.string(),
  institute: instituteLabelSchema,
  slots: z.array(slotSchema),
});
export type Visit = z.infer<typeof visitSchema>;
