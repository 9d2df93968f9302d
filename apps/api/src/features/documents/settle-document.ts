import type { BodyOf } from "@overseas/domain/contract/endpoint";
import type { Document } from "@overseas/domain/documents/document";
import type { reviewDocument } from "@overseas/domain/documents/endpoints";
import { eq } from "drizzle-orm";
import { markLoose, settleLoose } from "../../platform/files/loose-files.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { sendPush } from "../notices/send-push.ts";
import { announceDocuments, requireDocument } from "./document-access.ts";
import { deletedDocuments, documents } from "./tables.ts";

// A pending document ends in one of two ways. Both hold the student's lock, so a race has one winner.

export async function decideDocument(
  platform: Platform,
  counsellor: Pick<Actor, "id">,
  id: string,
  { status, reject_reason }: BodyOf<typeof reviewDocument>,
): Promise<Document> {
  const review = {
    status,
    reject_reason: status === "rejected" ? (reject_reason ?? null) : null,
    reviewed_by: counsellor.id,
    reviewed_at: platform.now().toISOString(),
  };
  const { document, student } = await platform.db.transaction(async (tx) => {
    const found = await requireDocument(tx, counsellor, id, { lock: true });
    if (found.document.status !== "pending") {
      throw conflict("already_reviewed", `This document is already ${found.document.status}`);
    }
    await tx.update(documents).set(review).where(eq(documents.id, id));
    return found;
  });
  announceDocuments(platform, student);
  await sendPush(platform, student.id, { kind: "document", id, student_id: student.id });
  return { ...document, ...review };
}

/** If the document had replaced another, that one is current again. */
export async function withdrawDocument(
  platform: Platform,
  actor: Pick<Actor, "id">,
  id: string,
): Promise<void> {
  const { document, student } = await platform.db.transaction(async (tx) => {
    const found = await requireDocument(tx, actor, id, { lock: true });
    if (found.document.status !== "pending") {
      throw conflict(
        "locked",
        `This document has been ${found.document.status}, so it stays. You can upload a new version`,
      );
    }
    await tx.delete(documents).where(eq(documents.id, id));
    await tx.insert(deletedDocuments).values({ id, student_id: found.student.id });
    await markLoose(tx, found.document.file_key, platform.now());
    return found;
  });
  announceDocuments(platform, student);
  await settleLoose(platform, document.file_key, [documents.file_key]);
}
