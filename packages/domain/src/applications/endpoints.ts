import { z } from "zod";
import { endpoint, listOf } from "../contract/endpoint.ts";
import {
  calendarDateField,
  idField,
  idParams,
  optionalText,
  requiredId,
  requiredText,
} from "../contract/fields.ts";
import { applicationSchema } from "./application.ts";
import { stepOwnerSchema } from "./next-step.ts";
import { statusSchema } from "./status.ts";

const MAX_NOTE_LENGTH = 2000;

const instituteIdField = requiredId("Choose an institute");
const courseField = requiredText(200, "Enter the course, such as MSc Data Science");
const intakeField = requiredText(60, "Enter the intake, such as Sep 2027");
/** Made by the client, so that sending the same request again changes nothing. */
const clientIdField = idField.optional();

export const startApplication = endpoint({
  method: "post",
  path: "/applications",
  summary: "Start a draft; staff name the student",
  access: "signed_in",
  body: z.object({
    id: clientIdField,
    student_id: idField.optional(),
    institute_id: instituteIdField,
    course: courseField,
    intake: intakeField,
    previous_application_id: idField.optional(),
  }),
  response: applicationSchema,
});

export const listApplications = endpoint({
  method: "get",
  path: "/applications",
  summary: "All of one student's applications, latest change first; staff name the student",
  access: "signed_in",
  query: z.object({ student_id: idField.optional() }),
  response: listOf(applicationSchema),
});

export const getApplication = endpoint({
  method: "get",
  path: "/applications/:id",
  summary: "An application with its timeline",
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
  body: z
    .object({
      institute_id: instituteIdField,
      course: courseField,
      intake: intakeField,
      note: optionalText(MAX_NOTE_LENGTH),
    })
    .partial(),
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
    note: optionalText(MAX_NOTE_LENGTH).nullish(),
    last_event_id: idField.nullish(),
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

export const setNextStep = endpoint({
  method: "put",
  path: "/applications/:id/next-step",
  summary: "Set the words, owner and due date of the next step",
  access: "counsellor",
  params: idParams,
  body: z.object({
    id: clientIdField,
    text: requiredText(200, "Say what happens next"),
    owner: stepOwnerSchema,
    due_on: calendarDateField.nullable(),
  }),
  response: applicationSchema,
});

export const finishNextStep = endpoint({
  method: "post",
  path: "/applications/:id/next-step/done",
  summary: "A student hands their step back; a counsellor closes one set after the visa",
  access: "signed_in",
  params: idParams,
  body: z.object({
    id: clientIdField,
    /** The words of the step that the caller saw; 409 if it has been replaced since. */
    text: optionalText(200).optional(),
  }),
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
