import { z } from "zod";
import { statusSchema } from "../applications/status.ts";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { cursorField, idParams, searchField } from "../contract/fields.ts";
import { studentSummarySchema } from "./student-summary.ts";

export const listStudents = endpoint({
  method: "get",
  path: "/students",
  summary: "The caller's students: those with a step due first, then the longest wait first",
  access: "counsellor",
  query: z.object({
    /** Part of a name, e-mail, phone number or institute. */
    q: searchField,
    status: statusSchema.optional(),
    waiting: z.enum(["true"]).optional(),
    cursor: cursorField,
  }),
  response: listOf(studentSummarySchema).extend({
    /** Of the whole caseload, whatever the search and filters. */
    counts: z.object({
      all: z.number(),
      waiting: z.number(),
      by_status: z.record(statusSchema, z.number()),
    }),
  }),
});

export const getStudent = endpoint({
  method: "get",
  path: "/students/:id",
  summary: "One of the caller's students",
  access: "counsellor",
  params: idParams,
  response: studentSummarySchema,
});

export const acknowledgeHandOver = endpoint({
  method: "delete",
  path: "/students/:id/hand-over",
  summary: "Clear the flag on a student who was handed over",
  access: "counsellor",
  params: idParams,
});
