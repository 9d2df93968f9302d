import { z } from "zod";
import { calendarDateField, cursorField, idField } from "../contract/fields.ts";

// What visits and batches, the two kinds of event that a branch holds, have in common.

export const EVENT_STATUSES = ["scheduled", "cancelled"] as const;

/** All that staff learn of someone who booked or registered, who may not be their student. */
export const attendeeSchema = z.object({
  full_name: z.string().nullable(),
  phone: z.string().nullable(),
});
export type Attendee = z.infer<typeof attendeeSchema>;

export const eventQuery = z.object({
  branch_id: idField.optional(),
  /** List from this date instead of from today. */
  from: calendarDateField.optional(),
  /** Only those that the caller booked or registered for. */
  mine: z.enum(["true", "false"], "Use true or false").optional(),
  cursor: cursorField,
});

export const newEventFields = {
  /** Made by the client, so that a repeated request publishes once. */
  id: idField.optional(),
  /** If given, it must be the caller's own. */
  branch_id: idField.optional(),
};
