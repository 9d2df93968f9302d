import assert from "node:assert";
import { randomUUID } from "node:crypto";
import type { Document } from "@overseas/domain/documents/document";
import {
  listDocuments,
  reviewDocument,
  uploadDocument,
} from "@overseas/domain/documents/endpoints";
import { sendMessage } from "@overseas/domain/messages/endpoints";
import { MemoryStore } from "../platform/files/memory-store.ts";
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

/** All that a test server's store holds, by key. */
export function storedFiles({ files }: Platform): Map<string, Buffer> {
  assert(files instanceof MemoryStore, "Only the store in memory can be listed");
  return files.contents;
}

/** The keys of what the store holds for a student, sorted. */
export async function storedKeys(platform: Platform, { id }: Caller): Promise<string[]> {
  return [...storedFiles(platform).keys()].filter((key) => key.startsWith(id)).sort();
}

/** Sends a file in a student's thread, and gives the message's id. */
export async function sendAsMessage(
  sender: Caller,
  student: Caller,
  file = pdfFile(),
): Promise<string> {
  const body = { id: randomUUID(), body: "" };
  return (await sender.call(sendMessage, { params: { id: student.id }, body, file })).id;
}
