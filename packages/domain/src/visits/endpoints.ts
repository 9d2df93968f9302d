import { z } from "zod";
import { eventQuery, newEventFields } from "../branches/branch-event.ts";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { calendarDateField, idParams, requiredId } from "../contract/fields.ts";
import { slotSchema, visitSchema } from "./visit.ts";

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

export const listVisits = endpoint({
  method: "get",
  path: "/visits",
  summary: "Visits from today on, by date, with cancelled ones marked",
  access: "signed_in",
  query: eventQuery,
  response: listOf(visitSchema),
});

export const createVisit = endpoint({
  method: "post",
  path: "/visits",
  summary: "Publish a visit at the caller's branch",
  access: "counsellor",
  body: visitFields.extend(newEventFields),
  response: visitSchema,
});

export const editVisit = endpoint({
  method: "patch",
  path: "/visits/:id",
  summary: "Change a visit; 409 if that would drop or alter a booking",
  access: "counsellor",
  params: idParams,
  body: visitFields.partial(),
  response: visitSchema,
});

export const cancelVisit = endpoint({
  method: "post",
  path: "/visits/:id/cancel",
  summary: "Cancel a visit, free its slots and notify those booked",
  access: "counsellor",
  params: idParams,
  response: visitSchema,
});

export const bookSlot = endpoint({
  method: "post",
  path: "/slots/:id/booking",
  summary: "Book a slot; 409 if it is taken or past, or the caller holds another of the visit",
  access: "student",
  params: idParams,
  response: slotSchema,
});

export const cancelBooking = endpoint({
  method: "delete",
  path: "/slots/:id/booking",
  summary: "Give up a slot; 409 within 2 hours of its start",
  access: "student",
  params: idParams,
});
