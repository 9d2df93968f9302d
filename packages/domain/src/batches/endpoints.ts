import { z } from "zod";
import { attendeeSchema, eventQuery, newEventFields } from "../branches/branch-event.ts";
import { wasField } from "../contract/edit.ts";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { idField, idParams, instantField } from "../contract/fields.ts";
import { batchFields, batchSchema, examSchema } from "./batch.ts";

export const listBatches = endpoint({
  method: "get",
  path: "/batches",
  summary: "Batches that start from today on, by date; with `mine`, earlier ones too",
  access: "signed_in",
  query: eventQuery.extend({
    exam: examSchema.optional(),
    mode: batchFields.shape.mode.optional(),
  }),
  response: listOf(batchSchema),
});

export const createBatch = endpoint({
  method: "post",
  path: "/batches",
  summary: "Publish a batch at the caller's branch",
  access: "counsellor",
  body: batchFields.extend(newEventFields),
  response: batchSchema,
});

export const editBatch = endpoint({
  method: "patch",
  path: "/batches/:id",
  summary: "Change a batch; 409 for a capacity below its enrolment",
  access: "counsellor",
  params: idParams,
  body: batchFields.partial().extend({ was: wasField }),
  response: batchSchema,
});

export const cancelBatch = endpoint({
  method: "post",
  path: "/batches/:id/cancel",
  summary: "Cancel a batch",
  access: "counsellor",
  params: idParams,
  response: batchSchema,
});

export const listAttendees = endpoint({
  method: "get",
  path: "/batches/:id/attendees",
  summary: "The names and phones of those registered, in the order that they did so",
  access: "counsellor",
  params: idParams,
  response: listOf(attendeeSchema),
});

export const enrol = endpoint({
  method: "post",
  path: "/batches/:id/enrolment",
  summary: "Register interest; 409 if full, already registered, started or cancelled",
  access: "student",
  params: idParams,
  response: z.object({
    id: idField,
    batch_id: idField,
    student_id: idField,
    created_at: instantField,
  }),
});

export const withdraw = endpoint({
  method: "delete",
  path: "/batches/:id/enrolment",
  summary: "Give up a seat, or take a cancelled batch off the caller's own list",
  access: "student",
  params: idParams,
});
