import { z } from "zod";
import { idField, instantField } from "../contract/fields.ts";
import { instituteLabelSchema } from "../institutes/institute.ts";
import { choiceSchema, offerSchema, offerTermsSchema } from "./offer.ts";
import { statusSchema } from "./status.ts";
import { stepSchema } from "./step.ts";

export const EVENT_KINDS = [
  "created",
  "moved",
  "taken_back",
  "note",
  "details_changed",
  /** A step was added. */
  "step_set",
  /** Its words, owner, date or time changed. */
  "step_changed",
  /** The student claimed it, or the counsellor ticked an open one: see the step's `state`. */
  "step_done",
  /** The counsellor agreed with a claim. */
  "step_confirmed",
  /** The counsellor said Not done. The note is the reason. */
  "step_returned",
  /** The student undid their claim, or the counsellor reopened a finished step. */
  "step_reopened",
  "step_dropped",
  "step_chased",
  "offer_changed",
  "choice_changed",
] as const;

const courseChoiceSchema = z.object({
  course: z.string(),
  intake: z.string(),
  /** Only where the institute changed. */
  institute_name: z.string().optional(),
});

const stepSummarySchema = stepSchema.pick({
  text: true,
  owner: true,
  due_on: true,
  due_time: true,
  state: true,
});
export type StepSummary = z.infer<typeof stepSummarySchema>;

/** What an event records beyond its statuses and note. */
const eventDetailSchema = z.object({
  /** `details_changed`: what was applied for, before and after. */
  before: courseChoiceSchema.optional(),
  after: courseChoiceSchema.optional(),
  /** Every `step_` kind: the step as the event left it. */
  step: stepSummarySchema.optional(),
  /** `step_changed`: the step as the event found it. */
  step_before: stepSummarySchema.optional(),
  /** `moved`: the steps that it settled, as they were. Taking it back restores them. */
  settled: z.array(stepSchema).optional(),
  /** `moved` to Offer received: the terms given. `offer_changed`: those that changed. */
  terms: offerTermsSchema.partial().optional(),
  terms_before: offerTermsSchema.partial().optional(),
  /** `choice_changed`, and a step's event that undid the choice: the choice now. */
  choice: choiceSchema.nullable().optional(),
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

export const applicationSchema = z
  .object({
    id: idField,
    student_id: idField,
    institute_id: idField,
    institute: instituteLabelSchema,
    course: z.string(),
    intake: z.string(),
    status: statusSchema,
    /** Oldest first. A list has the unfinished ones, the offer's, and the last few finished. */
    steps: z.array(stepSchema),
    /** The most pressing unfinished step, on the day that this was sent. */
    next_step: stepSchema.nullable(),
    /** There from Offer received on, even with no terms, and still there once closed. */
    offer: offerSchema.nullable(),
    /** The refused or withdrawn application that this one follows. */
    previous_application_id: idField.nullable(),
    /** Other people's events above this `seq` are new to the student. */
    seen_seq: z.number(),
    created_at: instantField,
    updated_at: instantField,
    /**
     * Oldest first. So that a timeline opens offline while a page stays small, a list has
     * the first entry, the moves that stand, the last one taken back, and the latest entries.
     */
    events: z.array(statusEventSchema),
  })
  .meta({ id: "Application" });
export type Application = z.infer<typeof applicationSchema>;
