import { z } from "zod";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { idField, idParams, optionalText, requiredText } from "../contract/fields.ts";
import { fileQuery } from "../files/file-info.ts";
import { documentCategorySchema, documentSchema, SETTLEMENTS } from "./document.ts";

const MIN_REASON_LENGTH = 5;
const MAX_REASON_LENGTH = 500;

/** A form sends a field left blank as empty text. */
const optionalId = z
  .union([idField, z.literal("").transform(() => undefined)], "That is not a valid id")
  .optional();

/** Counts a run of spaces or invisible characters as one, and none at either end. */
function readableLength(text: string): number {
  const visible = text.replaceAll(/[\s\p{Cc}\p{Default_Ignorable_Code_Point}]+/gu, " ");
  return Array.from(visible.trim()).length;
}

export const listDocuments = endpoint({
  method: "get",
  path: "/documents",
  summary: "A student's documents, newest first, with those that were replaced",
  access: "signed_in",
  query: z.object({ student_id: idField.optional() }),
  response: listOf(documentSchema),
});

const newDocumentFields = z.object({
  id: optionalId,
  category: documentCategorySchema,
  type: requiredText(100, "Say what this document is"),
  application_id: optionalId,
  replaces_id: optionalId,
});

export const uploadDocument = endpoint({
  method: "post",
  path: "/documents",
  summary:
    "Add a document: pending, or verified if staff add it for their student. Repeating an id returns the stored one",
  access: "signed_in",
  file: "required",
  body: newDocumentFields.extend({ student_id: optionalId }),
  response: documentSchema,
});

export const fileFromMessage = endpoint({
  method: "post",
  path: "/documents/from-message",
  summary:
    "Add a copy of a message's file as a document, under the rules of the caller's own upload",
  access: "signed_in",
  body: newDocumentFields.extend({ message_id: idField }),
  response: documentSchema,
});

export const getDocumentFile = endpoint({
  method: "get",
  path: "/documents/:id/file",
  summary: "The file as it was uploaded, less any GPS position, or a JPEG preview of a picture",
  access: "signed_in",
  params: idParams,
  query: fileQuery,
});

export const deleteDocument = endpoint({
  method: "delete",
  path: "/documents/:id",
  summary: "Delete a document and its file; 409 once it has been reviewed",
  access: "student",
  params: idParams,
});

export const reviewDocument = endpoint({
  method: "post",
  path: "/documents/:id/review",
  summary: "Verify a pending document, or reject it with a reason; 409 if already decided",
  access: "counsellor",
  params: idParams,
  body: z
    .object({
      status: z.enum(["verified", "rejected"], "Choose verified or rejected"),
      reject_reason: optionalText(MAX_REASON_LENGTH).nullish(),
    })
    .refine(
      ({ status, reject_reason }) =>
        status === "verified" || readableLength(reject_reason ?? "") >= MIN_REASON_LENGTH,
      {
        path: ["reject_reason"],
        error: `Say what to fix, in at least ${MIN_REASON_LENGTH} characters`,
      },
    ),
  response: documentSchema,
});

export const settleRejection = endpoint({
  method: "post",
  path: "/documents/:id/settle",
  summary: "Stop asking for a new version of a rejected document. The rejection stays on record",
  access: "counsellor",
  params: idParams,
  body: z.object({
    settled_as: z.enum(SETTLEMENTS, "Choose completed or not_needed").default("not_needed"),
  }),
  response: documentSchema,
});

export const retractDocument = endpoint({
  method: "post",
  path: "/documents/:id/retract",
  summary: "Erase the file of a document that staff added. The record of it stays",
  access: "counsellor",
  params: idParams,
  response: documentSchema,
});

export const downloadDocuments = endpoint({
  method: "get",
  path: "/students/:id/documents.zip",
  summary: "A student's current papers as a ZIP, each named by student and type",
  access: "counsellor",
  params: idParams,
});
