import { randomUUID } from "node:crypto";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { MAX_DOCUMENTS } from "@overseas/domain/documents/document";
import type { Document } from "@overseas/domain/documents/document";
import type { uploadDocument } from "@overseas/domain/documents/endpoints";
import { currentDocuments } from "@overseas/domain/documents/versions";
import { eq } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import { keepUpload } from "../../platform/files/keep-upload.ts";
import type { UploadedFile } from "../../platform/files/receive-upload.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict, notFound } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { sendPush } from "../notices/send-push.ts";
import { applications } from "../applications/tables.ts";
import { requireStudent } from "../profiles/student-access.ts";
import { announceDocuments, loadDocuments } from "./document-access.ts";
import { deletedDocuments, documents } from "./tables.ts";

/** With replaced ones. Each needs a counsellor's review, so only a runaway comes near it. */
const MAX_VERSIONS = 500;

type NewDocument = BodyOf<typeof uploadDocument> & { id: string };

function checkRoom(held: Document[], replacesId: string | undefined): void {
  const current = currentDocuments(held);
  if (held.length >= MAX_VERSIONS) {
    throw conflict("history_full", `A student can keep at most ${MAX_VERSIONS} versions`);
  }
  if (!replacesId) {
    if (current.length < MAX_DOCUMENTS) return;
    throw conflict(
      "too_many",
      `You can keep at most ${MAX_DOCUMENTS} documents. Replace one, or delete one that is pending`,
    );
  }
  const replaced = held.find(({ id }) => id === replacesId);
  if (!replaced) throw notFound("document");
  if (!current.includes(replaced)) {
    throw conflict("already_replaced", "A newer version of this document is already here");
  }
  if (replaced.status === "pending") {
    throw conflict("still_pending", "That document is still pending. Delete it, then add this one");
  }
}

/** The stored document if this upload is a repeat. Otherwise it refuses, or finds nothing wrong. */
async function admit(db: Db, studentId: string, body: NewDocument): Promise<Document | undefined> {
  const held = await loadDocuments(db, studentId);
  const repeated = held.find(({ id }) => id === body.id);
  if (repeated) return repeated;
  if (await db.$count(deletedDocuments, eq(deletedDocuments.id, body.id))) {
    throw conflict("deleted", "This document arrived earlier, and has since been deleted");
  }
  checkRoom(held, body.replaces_id);
  if (body.application_id) {
    const [application] = await db
      .select({ student_id: applications.student_id })
      .from(applications)
      .where(eq(applications.id, body.application_id));
    if (application?.student_id !== studentId) throw notFound("application");
  }
  return undefined;
}

export async function addDocument(
  platform: Platform,
  actor: Pick<Actor, "id">,
  given: BodyOf<typeof uploadDocument>,
  file: UploadedFile,
): Promise<Document> {
  const body = { ...given, id: given.id ?? randomUUID() };
  // This first look only spares the store. The second, under the student's lock, decides.
  const stored = await admit(platform.db, actor.id, body);
  if (stored) return stored;

  const place = { studentId: actor.id, column: documents.file_key };
  const { document, student } = await keepUpload(platform, place, file, ({ key, ...info }) =>
    platform.db.transaction(async (tx) => {
      const owner = await requireStudent(tx, actor, actor.id, { lock: true });
      const repeated = await admit(tx, owner.id, body);
      if (repeated) return { document: repeated };
      const [added] = await tx
        .insert(documents)
        .values({
          ...body,
          ...info,
          student_id: owner.id,
          file_key: key,
          status: "pending",
          uploaded_at: platform.now().toISOString(),
        })
        .onConflictDoNothing({ target: documents.id })
        .returning();
      if (!added) throw conflict("id_taken", "That id is already in use");
      return { document: added, student: owner };
    }),
  );
  if (student) announceDocuments(platform, student);
  if (student?.counsellor_id) {
    const push = { kind: "document", id: document.id, student_id: student.id } as const;
    await sendPush(platform, student.counsellor_id, push);
  }
  return document;
}
