import { randomUUID } from "node:crypto";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { MAX_DOCUMENTS } from "@overseas/domain/documents/document";
import type { Document } from "@overseas/domain/documents/document";
import type { uploadDocument } from "@overseas/domain/documents/endpoints";
import { papersOf, takesAPlace } from "@overseas/domain/documents/papers";
import type { Paper } from "@overseas/domain/documents/papers";
import { and, eq } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import { keepUpload } from "../../platform/files/keep-upload.ts";
import type { UploadedFile } from "../../platform/files/receive-upload.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict, notFound } from "../../platform/refusal.ts";
import { transact } from "../../platform/transaction.ts";
import { applications } from "../applications/tables.ts";
import { notify } from "../notices/notify.ts";
import { forgetSubject } from "../notices/settle-notices.ts";
import { requireStudent, studentMeant } from "../profiles/student-access.ts";
import { announceDocuments, loadDocuments, subjectOf } from "./document-access.ts";
import type { Author } from "./document-access.ts";
import { deletedDocuments, documents } from "./tables.ts";

/** With those in the history. Each needs a counsellor's act, so only a runaway comes near it. */
const MAX_VERSIONS = 500;

type NewDocument = BodyOf<typeof uploadDocument> & { id: string; student_id: string };
type Admission = { repeated: Document } | { replaces_id: string | undefined };

/** A paper is named by its latest version, or by the verified one that counts after a rejection. */
function paperToRenew(papers: Paper[], replacesId: string): Paper {
  const paper = papers.find(({ versions }) => versions.some(({ id }) => id === replacesId));
  if (!paper) throw notFound("document");
  const { latest, verified } = paper;
  const isPending = latest.status === "pending";
  if (latest.id !== replacesId && (isPending || verified?.id !== replacesId)) {
    throw conflict("already_replaced", "A newer version of this document is already here");
  }
  if (isPending) {
    throw conflict(
      "still_pending",
      "That document is still pending. It must be deleted or reviewed first",
    );
  }
  return paper;
}

/** Refuses, or finds that the upload is a repeat, or says which version it follows. */
async function admit(db: Db, body: NewDocument): Promise<Admission> {
  const { student_id, application_id, replaces_id } = body;
  const held = await loadDocuments(db, student_id);
  const repeated = held.find(({ id }) => id === body.id);
  if (repeated) return { repeated };
  if (await db.$count(deletedDocuments, eq(deletedDocuments.id, body.id))) {
    throw conflict("deleted", "This document arrived earlier, and has since been deleted");
  }
  if (held.length >= MAX_VERSIONS) {
    throw conflict("history_full", `A student can keep at most ${MAX_VERSIONS} versions`);
  }

  const papers = papersOf(held);
  const renewed = replaces_id ? paperToRenew(papers, replaces_id) : undefined;
  if (papers.filter((paper) => paper !== renewed && takesAPlace(paper)).length >= MAX_DOCUMENTS) {
    throw conflict(
      "too_many",
      `A student can keep at most ${MAX_DOCUMENTS} documents. Replace one, or delete one that is pending`,
    );
  }
  if (application_id) {
    const isTheirs = and(
      eq(applications.id, application_id),
      eq(applications.student_id, student_id),
    );
    if (!(await db.$count(applications, isTheirs))) throw notFound("application");
  }
  return { replaces_id: renewed?.latest.id };
}

/** A student's own document waits for review. One that their counsellor adds is verified by that act. */
export async function addDocument(
  platform: Platform,
  author: Author,
  given: BodyOf<typeof uploadDocument>,
  file: UploadedFile,
): Promise<Document> {
  const student_id = studentMeant(author, given.student_id);
  const body = { ...given, id: given.id ?? randomUUID(), student_id };
  // This first look only spares the store. The second, under the student's lock, decides.
  await requireStudent(platform.db, author, student_id);
  const early = await admit(platform.db, body);
  if ("repeated" in early) return early.repeated;

  const place = { studentId: student_id, column: documents.file_key };
  return keepUpload(platform, place, file, ({ key, ...info }) =>
    transact(platform, async (tx) => {
      const student = await requireStudent(tx, author, student_id, { lock: true });
      const admission = await admit(tx, body);
      if ("repeated" in admission) return admission.repeated;
      const now = platform.now().toISOString();
      const review =
        author.role === "counsellor"
          ? ({
              status: "verified",
              added_by_staff: true,
              reviewed_by: author.id,
              reviewed_at: now,
            } as const)
          : ({ status: "pending" } as const);
      const [added] = await tx
        .insert(documents)
        .values({ ...body, ...admission, ...info, ...review, file_key: key, uploaded_at: now })
        .onConflictDoNothing({ target: documents.id })
        .returning();
      if (!added) throw conflict("id_taken", "That id is already in use");
      announceDocuments(platform, tx, student);
      // What was said of the version before is no longer news.
      if (added.replaces_id)
        await forgetSubject(platform, tx, { ...subjectOf(added), id: added.replaces_id });
      await notify(platform, tx, author, [subjectOf(added)]);
      return added;
    }),
  );
}
