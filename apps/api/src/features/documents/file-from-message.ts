import { Readable } from "node:stream";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import type { Document } from "@overseas/domain/documents/document";
import type { fileFromMessage } from "@overseas/domain/documents/endpoints";
import { eq } from "drizzle-orm";
import { readStored } from "../../platform/files/stored-file.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields, notFound } from "../../platform/refusal.ts";
import { messages } from "../messages/tables.ts";
import { requireStudent } from "../profiles/student-access.ts";
import { addDocument } from "./add-document.ts";
import type { Author } from "./document-access.ts";

/** The document gets a copy of its own, so deleting it leaves the message whole. */
export async function addFromMessage(
  platform: Platform,
  author: Author,
  { message_id, ...details }: BodyOf<typeof fileFromMessage>,
): Promise<Document> {
  const [message] = await platform.db
    .select({
      student_id: messages.student_id,
      key: messages.attachment_key,
      info: messages.attachment,
    })
    .from(messages)
    .where(eq(messages.id, message_id));
  if (!message) throw notFound("message");
  const { student_id, key, info } = message;
  await requireStudent(platform.db, author, student_id, { subject: "message" });
  if (!key || !info) throw badFields({ message_id: "That message has no file" });

  const bytes = await readStored(platform, key);
  const file = { ...info, read: (): Readable => Readable.from(bytes) };
  return addDocument(platform, author, { ...details, student_id }, file);
}
