import { z } from "zod";
import { statusSchema } from "../applications/status.ts";
import { stepSchema } from "../applications/step.ts";
import { AGENDA_GROUPS } from "../applications/urgency.ts";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { cursorField, idParams } from "../contract/fields.ts";
import { destinationSchema } from "../destinations/destination.ts";
import { agendaItemSchema } from "./agenda-item.ts";
import { agendaFilterSchema, studentFilterSchema } from "./filters.ts";
import { studentLabelSchema } from "./student-label.ts";
import { studentSummarySchema } from "./student-summary.ts";

/** How many rows each choice would give, with the other filters as they are. */
const choiceCountsSchema = z.object({
  by_destination: z.record(destinationSchema, z.number()),
  by_intake: z.record(z.string(), z.number()),
});
export type ChoiceCounts = z.infer<typeof choiceCountsSchema>;

export const listStudents = endpoint({
  method: "get",
  path: "/students",
  summary: "The caller's students, most pressing first",
  access: "counsellor",
  query: studentFilterSchema.extend({ cursor: cursorField }),
  response: listOf(studentSummarySchema).extend({
    counts: choiceCountsSchema.extend({
      by_status: z.record(statusSchema, z.number()),
      matching: z.number(),
      /** These two are of the whole caseload, whatever the search and filters. */
      all: z.number(),
      for_today: z.number(),
    }),
  }),
});

export const listRoster = endpoint({
  method: "get",
  path: "/roster",
  summary: "Every one of the caller's students who matches, by name and on one page",
  access: "counsellor",
  query: studentFilterSchema,
  response: listOf(studentLabelSchema),
});

export const exportCaseload = endpoint({
  method: "get",
  path: "/caseload.csv",
  summary: "A spreadsheet with a row for each matching application of the caller's students",
  access: "counsellor",
  query: studentFilterSchema,
});

export const listAgenda = endpoint({
  method: "get",
  path: "/agenda",
  summary: "Unfinished steps, most pressing first: a student's own, or a counsellor's caseload's",
  access: "signed_in",
  query: agendaFilterSchema.extend({
    /** Only the group `later`, or only the groups before it. */
    part: z.enum(["pressing", "later"]).optional(),
    cursor: cursorField,
  }),
  response: listOf(agendaItemSchema).extend({
    /** Of both parts. */
    counts: choiceCountsSchema.extend({ by_group: z.record(z.enum(AGENDA_GROUPS), z.number()) }),
    /** The next dates and times at which a step falls due, from today on and each once. */
    dates: z.array(stepSchema.pick({ due_on: true, due_time: true })),
  }),
});

export const getStudent = endpoint({
  method: "get",
  path: "/students/:id",
  summary: "One of the caller's students",
  access: "counsellor",
  params: idParams,
  response: studentSummarySchema.omit({ name_mark: true }),
});

export const acknowledgeHandOver = endpoint({
  method: "delete",
  path: "/students/:id/hand-over",
  summary: "Clear the flag on a student who was handed over",
  access: "counsellor",
  params: idParams,
});
