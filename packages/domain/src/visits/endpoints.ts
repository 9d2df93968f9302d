import { eventQuery, newEventFields } from "../branches/branch-event.ts";
import { wasField } from "../contract/edit.ts";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { idParams } from "../contract/fields.ts";
import { hoursFields } from "./slot-plan.ts";
import { slotSchema, visitFields, visitSchema } from "./visit.ts";

export const listVisits = endpoint({
  method: "get",
  path: "/visits",
  summary:
    "Visits from today on, by date, with cancelled ones marked; with `mine`, only the caller's slots",
  access: "signed_in",
  query: eventQuery,
  response: listOf(visitSchema),
});

export const createVisit = endpoint({
  method: "post",
  path: "/visits",
  summary:
    "Publish a visit at the caller's branch; 409 if the institute is already there at those times",
  access: "counsellor",
  body: visitFields.extend(newEventFields),
  response: visitSchema,
});

export const editVisit = endpoint({
  method: "patch",
  path: "/visits/:id",
  summary:
    "Change a visit, giving either `slots` or any of `start`, `end` and `minutes`; 409 if that would drop or alter a booking",
  access: "counsellor",
  params: idParams,
  body: visitFields.extend(hoursFields).partial().extend({ was: wasField }),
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
  summary:
    "Book a slot; 409 if it is taken or past, or the caller holds another of the visit or at that time",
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
