import { z } from "zod";
import { idField, instantField } from "../contract/fields.ts";

export const MAX_PRIVATE_NOTES = 500;
export const MAX_PRIVATE_NOTE_LENGTH = 4000;

/** What a counsellor keeps about a student. It follows the student, who never sees it. */
export const privateNoteSchema = z.object({
  id: idField,
  student_id: idField,
  text: z.string(),
  by_id: idField,
  by_name: z.string().nullable(),
  at: instantField,
  edited_at: instantField.nullable(),
});
export type PrivateNote = z.infer<typeof privateNoteSchema>;
