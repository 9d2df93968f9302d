import { z } from "zod";
import { idField, instantField } from "../contract/fields.ts";
import { fileInfoSchema } from "../files/file-info.ts";

/** Of papers in use. What was replaced, retracted or let go is history, and takes no place. */
export const MAX_DOCUMENTS = 30;

export const DOCUMENT_CATEGORIES = ["academic", "identity", "visa"] as const;
export const documentCategorySchema = z.enum(DOCUMENT_CATEGORIES, "Choose a category");
export type DocumentCategory = z.infer<typeof documentCategorySchema>;

export const DOCUMENT_STATUSES = ["pending", "verified", "rejected"] as const;
type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

/** How a rejection ends with no new version: the rest came as a further file, or nobody needs the paper. */
export const SETTLEMENTS = ["completed", "not_needed"] as const;
export type Settlement = (typeof SETTLEMENTS)[number];

export const documentSchema = fileInfoSchema
  .extend({
    id: idField,
    student_id: idField,
    application_id: idField.nullable(),
    category: documentCategorySchema,
    /** The key of a checklist item, or the student's own name for the paper. */
    type: z.string(),
    /** Null once it is retracted. */
    file_key: z.string().nullable(),
    /** Such a document is born verified, and only it can be retracted. */
    added_by_staff: z.boolean(),
    status: z.enum(DOCUMENT_STATUSES),
    reject_reason: z.string().nullable(),
    reviewed_by: idField.nullable(),
    reviewed_at: instantField.nullable(),
    settled_as: z.enum(SETTLEMENTS).nullable(),
    settled_by: idField.nullable(),
    settled_at: instantField.nullable(),
    retracted_by: idField.nullable(),
    retracted_at: instantField.nullable(),
    /** The document whose place this one took. */
    replaces_id: idField.nullable(),
    uploaded_at: instantField,
  })
  .meta({ id: "Document" });
export type Document = z.infer<typeof documentSchema>;

/** A review is never rewritten, so what came after it is read from beside the status. */
export type Standing = DocumentStatus | "settled" | "retracted";

export function standingOf({ status, settled_at, retracted_at }: Document): Standing {
  if (retracted_at) return "retracted";
  return settled_at ? "settled" : status;
}
