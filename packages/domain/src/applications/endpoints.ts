import { z } from "zod";
import { wasField } from "../contract/edit.ts";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { idField, idParams, optionalText, requiredId, requiredText } from "../contract/fields.ts";
import { applicationSchema } from "./application.ts";
import { MAX_APPLICATIONS, MAX_NOTE_LENGTH } from "./limits.ts";
import { choiceSchema, newOfferSchema, offerTermsSchema } from "./offer.ts";
import { STATUS_PATH, statusSchema } from "./status.ts";
import { stepSchema, stepTextField } from "./step.ts";

const instituteIdField = requiredId("Choose an institute");
const courseField = requiredText(200, "Enter the course, such as MSc Data Science");
/** A new one must also pass `intakeProblem`, which needs today's date. */
const intakeField = requiredText(60, "Enter the intake, such as Sep 2027");
const noteField = optionalText(MAX_NOTE_LENGTH).nullish();
/** Made by the client, so that sending the same request again changes nothing. */
const clientIdField = idField.optional();

const courseChoiceSchema = z.object({
  institute_id: instituteIdField,
  course: courseField,
  intake: intakeField,
});
const stepFieldsSchema = stepSchema
  .pick({ owner: true, due_on: true, due_time: true })
  .extend({ text: stepTextField });
const stepEditSchema = stepFieldsSchema.extend({ state: stepSchema.shape.state });

export const startApplication = endpoint({
  method: "post",
  path: "/applications",
  summary: "Start an application; 409 `duplicate` if the same one is already open",
  access: "signed_in",
  body: courseChoiceSchema.extend({
    id: clientIdField,
    previous_application_id: idField.optional(),
    /** This and the rest are for staff, who may enter one that is already under way. */
    student_id: idField.optional(),
    status: z.enum(STATUS_PATH, "Choose a status from Draft to Visa granted").optional(),
    offer: newOfferSchema.nullish(),
  }),
  response: applicationSchema,
});

export const listApplications = endpoint({
  method: "get",
  path: "/applications",
  summary: "A student's applications with their recent history, latest change first",
  access: "signed_in",
  query: z.object({ student_id: idField.optional() }),
  response: listOf(applicationSchema),
});

export const getApplication = endpoint({
  method: "get",
  path: "/applications/:id",
  summary: "An application with every step and its whole timeline",
  access: "signed_in",
  params: idParams,
  response: applicationSchema,
});

export const editApplication = endpoint({
  method: "patch",
  path: "/applications/:id",
  summary: "Edit a draft that never moved; staff may change course or intake later too",
  access: "signed_in",
  params: idParams,
  body: courseChoiceSchema.partial().extend({ was: wasField, note: noteField }),
  response: applicationSchema,
});

export const discardApplication = endpoint({
  method: "delete",
  path: "/applications/:id",
  summary: "Discard a draft that never moved",
  access: "signed_in",
  params: idParams,
});

export const moveApplication = endpoint({
  method: "post",
  path: "/applications/:id/status",
  summary: "Move the status; 409 if the caller's view is stale or the move is out of order",
  access: "counsellor",
  params: idParams,
  body: z.object({
    id: clientIdField,
    from_status: statusSchema,
    to_status: statusSchema,
    note: noteField,
    /** The last timeline entry that the caller saw. */
    last_event_id: idField.nullish(),
    /** With a move to Offer received. */
    offer: newOfferSchema.nullish(),
    /** With a move to Offer accepted: the student's other applications to withdraw, all or nothing. */
    withdraw_ids: z.array(idField).max(MAX_APPLICATIONS).optional(),
  }),
  response: applicationSchema,
});

export const takeBackMove = endpoint({
  method: "post",
  path: "/applications/:id/take-back",
  summary: "Undo the latest move with a new event; 409 if `move_id` is not the latest",
  access: "counsellor",
  params: idParams,
  body: z.object({
    id: clientIdField,
    move_id: idField,
    reason: requiredText(MAX_NOTE_LENGTH, "Say why you are taking this move back"),
    /** Those that were withdrawn with an acceptance and are to be open again, all or nothing. */
    reopen_ids: z.array(idField).max(MAX_APPLICATIONS).optional(),
  }),
  response: applicationSchema,
});

export const refileApplication = endpoint({
  method: "post",
  path: "/applications/:id/refile",
  summary: "Follow a refused visa with a linked application that has the same offer",
  access: "counsellor",
  params: idParams,
  body: z.object({
    /** Of the new application, which is the answer. */
    id: clientIdField,
    intake: intakeField.optional(),
    /** Visa filed, unless the new file has yet to go in. */
    status: statusSchema.extract(["offer_accepted", "visa_filed"]).optional(),
    note: noteField,
  }),
  response: applicationSchema,
});

export const addApplicationNote = endpoint({
  method: "post",
  path: "/applications/:id/notes",
  summary: "Add a note to the timeline without a move",
  access: "counsellor",
  params: idParams,
  body: z.object({ id: clientIdField, note: requiredText(MAX_NOTE_LENGTH, "Write the note") }),
  response: applicationSchema,
});

export const editOffer = endpoint({
  method: "patch",
  path: "/applications/:id/offer",
  summary: "Correct an offer's terms; its reply and deposit steps follow",
  access: "counsellor",
  params: idParams,
  body: offerTermsSchema.partial().extend({ was: wasField, note: noteField }),
  response: applicationSchema,
});

export const chooseOffer = endpoint({
  method: "put",
  path: "/applications/:id/choice",
  summary: "Choose or decline an offer, which claims its reply step; null undoes that",
  access: "student",
  params: idParams,
  body: z.object({ choice: choiceSchema.nullable() }),
  response: applicationSchema,
});

export const addStep = endpoint({
  method: "post",
  path: "/applications/:id/steps",
  summary: "Add a step, or a further condition of the offer",
  access: "counsellor",
  params: idParams,
  body: stepFieldsSchema.partial({ due_on: true, due_time: true }).extend({
    id: clientIdField,
    kind: z.enum(["task", "condition"], "Choose a task or a condition").optional(),
  }),
  response: applicationSchema,
});

export const editStep = endpoint({
  method: "patch",
  path: "/steps/:id",
  summary: "Change a step or its state; a student may only claim their own, or undo that",
  access: "signed_in",
  params: idParams,
  /** Not done is a claimed step set back to `open`, and needs its reason in `note`. */
  body: stepEditSchema.partial().extend({ was: wasField, note: noteField }),
  response: applicationSchema,
});

export const chaseStep = endpoint({
  method: "post",
  path: "/steps/:id/chase",
  summary: "Record that an open step was chased today, which restarts its wait",
  access: "counsellor",
  params: idParams,
  response: applicationSchema,
});

export const markApplicationSeen = endpoint({
  method: "put",
  path: "/applications/:id/seen",
  summary: "Record how far the student has read the timeline",
  access: "student",
  params: idParams,
  body: z.object({ seq: z.int32().min(0) }),
  response: applicationSchema,
});
