import type { Document } from "@overseas/domain/documents/document";
import {
  listDocuments,
  reviewDocument,
  uploadDocument,
} from "@overseas/domain/documents/endpoints";
import type { Platform } from "../platform/platform.ts";
import type { Caller, Outcome } from "./caller.ts";
import { pdfFile } from "./sample-files.ts";

const PASSPORT = { category: "identity", type: "passport" } as const;

export function upload(student: Caller, body: object = {}, file = pdfFile()): Promise<Document> {
  return student.call(uploadDocument, { body: { ...PASSPORT, ...body }, file });
}

export function tryUpload(student: Caller, body: object = {}, file = pdfFile()): Promise<Outcome> {
  return student.attempt(uploadDocument, { body: { ...PASSPORT, ...body }, file });
}

/** Rejects the document if given a reason, and verifies it otherwise. */
export function review(
  counsellor: Caller,
  { id }: Pick<Document, "id">,
  reject_reason?: string,
): Promise<Document> {
  const status = reject_reason ? "rejected" : "verified";
  return counsellor.call(reviewDocument, { params: { id }, body: { status, reject_reason } });
}

export async function documentsOf(student: Caller): Promise<Document[]> {
  return (await student.call(listDocuments)).items;
}

/** The keys of what the store holds for a student, sorted. */
export async function storedKeys({ files }: Platform, { id }: Caller): Promise<string[]> {
  const keys = [];
  for await (const key of files.keys()) if (key.startsWith(id)) keys.push(key);
  return keys.sort();
}
