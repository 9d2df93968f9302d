import { z } from "zod";
import { idField, instantField } from "../contract/fields.ts";
import { instituteLabelSchema } from "../institutes/institute.ts";
import { nextStepSchema } from "./next-step.ts";
import { statusSchema } from "./status.ts";

export const EVENT_KINDS = [
  "created",
  "moved",
  "taken_back",
  "note",
  "details_changed",
  "step_set",
  "step_done",
] as const;

const courseChoiceSchema = z.object({ course: z.string(), intake: z.string() });

/** What an event records beyond its statuses and note. */
const eventDetailSchema = z.object({
  /** `details_changed`: the course and intake before and after. */
  before: courseChoiceSchema.optional(),
  after: courseChoiceSchema.optional(),
  /** `step_set`, `step_done`: the step in question. */
  step: nextStepSchema.optional(),
  /** `moved`: the step that the move ended, which taking it back restores. */
  ended_step: nextStepSchema.nullable().optional(),
  /** `taken_back`: the move that it undoes. */
  undoes_id: idField.optional(),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

/** One line of an application's history. Only `moved` and `taken_back` change the status. */
const statusEventSchema = z.object({
  id: idField,
  application_id: idField,
  /** Counts from 1 within the application. */
  seq: z.number(),
  kind: z.enum(EVENT_KINDS),
  from_status: statusSchema.nullable(),
  to_status: statusSchema,
  note: z.string().nullable(),
  detail: eventDetailSchema,
  by_id: idField.nullable(),
  by_name: z.string().nullable(),
  at: instantField,
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const applicationSchema = z.object({
  id: idField,
  student_id: idField,
  institute_id: idField,
  institute: instituteLabelSchema,
  course: z.string(),
  intake: z.string(),
  status: statusSchema,
  next_step: nextStepSchema.nullable(),
  /** The refused or withdrawn application that this one follows. */
  previous_application_id: idField.nullable(),
  /** Other people's events above this `seq` are new to the student. */
  seen_seq: z.number(),
  created_at: instantField,
  updated_at: instantField,
  /** Oldest first. Lists carry them too, so that every timeline opens offline. */
  events: z.array(statusEventSchema),
});
export type Application = z.infer<typeof applicationSchema>;
