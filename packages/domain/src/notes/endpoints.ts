import { z } from "zod";
import { wasField } from "../contract/edit.ts";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { cursorField, idField, idParams, requiredText } from "../contract/fields.ts";
import { MAX_PRIVATE_NOTE_LENGTH, privateNoteSchema } from "./private-note.ts";

const textField = requiredText(MAX_PRIVATE_NOTE_LENGTH, "Write the note");

export const listPrivateNotes = endpoint({
  method: "get",
  path: "/students/:id/notes",
  summary: "The private notes on a student, newest first",
  access: "counsellor",
  params: idParams,
  query: z.object({ cursor: cursorField }),
  response: listOf(privateNoteSchema),
});

export const addPrivateNote = endpoint({
  method: "post",
  path: "/students/:id/notes",
  summary: "Write a note that the student never sees",
  access: "counsellor",
  params: idParams,
  body: z.object({ id: idField.optional(), text: textField }),
  response: privateNoteSchema,
});

export const editPrivateNote = endpoint({
  method: "patch",
  path: "/notes/:id",
  summary: "Correct a private note of one's own",
  access: "counsellor",
  params: idParams,
  body: z.object({ text: textField.optional(), was: wasField }),
  response: privateNoteSchema,
});

export const deletePrivateNote = endpoint({
  method: "delete",
  path: "/notes/:id",
  summary: "Delete a private note, whoever wrote it",
  access: "counsellor",
  params: idParams,
});
