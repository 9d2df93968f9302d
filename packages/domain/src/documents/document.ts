import { z } from "zod";
import { idField, instantField } from "../contract/fields.ts";
import { fileInfoSchema } from "../files/file-info.ts";

/** Of current documents. One that has been replaced is history, and takes no place. */
export const MAX_DOCUMENTS = 30;

export const DOCUMENT_CATEGORIES = ["academic", "identity", "visa"] as const;
export const documentCategorySchema = z.enum(DOCUMENT_CATEGORIES, "Choose a category");
export type DocumentCategory = z.infer<typeof documentCategorySchema>;

export const DOCUMENT_STATUSES = ["pending", "verified", "rejected"] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const documentSchema = fileInfoSchema.extend({
  id: idField,
  student_id: idField,
  application_id: idField.nullable(),
  category: documentCategorySchema,
  /** The key of a checklist item, or the student's own name for the paper. */
  type: z.string(),
  file_key: z.string(),
  status: z.enum(DOCUMENT_STATUSES),
  reject_reason: z.string().nullable(),
  reviewed_by: idField.nullable(),
  reviewed_at: instantField.nullable(),
  /** The document whose place this one took. */
  replaces_id: idField.nullable(),
  uploaded_at: instantField,
});
export type Document = z.infer<typeof documentSchema>;
