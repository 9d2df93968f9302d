import type { ParsedRequestOf } from "@overseas/domain/contract/endpoint";
import type { getAttachment } from "@overseas/domain/messages/endpoints";
import type { Message } from "@overseas/domain/messages/message";
import { and, eq } from "drizzle-orm";
import { keepUpload } from "../../platform/files/keep-upload.ts";
import type { UploadedFile } from "../../platform/files/receive-upload.ts";
import { sendFile } from "../../platform/files/send-file.ts";
import type { Platform } from "../../platform/platform.ts";
import { notFound } from "../../platform/refusal.ts";
import type { Actor, Claimant } from "../../platform/route.ts";
import { requireStudent } from "../profiles/student-access.ts";
import { addMessage } from "./send-message.ts";
import type { NewMessage } from "./send-message.ts";
import { messages } from "./tables.ts";

export async function addMessageWithFile(
  platform: Platform,
  actor: Claimant,
  studentId: string,
  message: NewMessage,
  file: UploadedFile,
): Promise<Message> {
  await requireStudent(platform.db, actor, studentId);
  return keepUpload(platform, { studentId, column: messages.attachment_key }, file, (kept) =>
    addMessage(platform, actor, studentId, message, kept),
  );
}

export async function sendAttachment(
  platform: Platform,
  actor: Actor,
  { params, query }: ParsedRequestOf<typeof getAttachment>,
): Promise<Response> {
  await requireStudent(platform.db, actor, params.id, { subject: "file" });
  const [found] = await platform.db
    .select({ key: messages.attachment_key, info: messages.attachment })
    .from(messages)
    .where(and(eq(messages.id, params.message_id), eq(messages.student_id, params.id)));
  if (!found?.key || !found.info) throw notFound("file");
  return sendFile(platform, { key: found.key, ...found.info }, query.variant);
}
