import type { Document } from "@overseas/domain/documents/document";
import { cleanFileName } from "@overseas/domain/files/file-name";
import { eq } from "drizzle-orm";
import { markLoose, settleLoose } from "../../platform/files/loose-files.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict } from "../../platform/refusal.ts";
import { transact } from "../../platform/transaction.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { forgetSubject } from "../notices/settle-notices.ts";
import { changeDocument } from "./change-document.ts";
import { announceDocuments, requireDocument, subjectOf } from "./document-access.ts";
import type { Author } from "./document-access.ts";
import { deletedDocuments, documents } from "./tables.ts";

/** The file goes after the commit, or with the sweep if the store fails. */
async function releaseFile(
  platform: Platform,
  tx: Transaction,
  { file_key }: Document,
): Promise<void> {
  if (!file_key) return;
  await markLoose(tx, file_key, platform.now());
  tx.afterCommit(() => settleLoose(platform, file_key, [documents.file_key]));
}

/** If the document had replaced another, that one is current again. */
export function withdrawDocument(platform: Platform, owner: Author, id: string): Promise<void> {
  return transact(platform, async (tx) => {
    const { document, student } = await requireDocument(tx, owner, id, { lock: true });
    if (document.status !== "pending") {
      throw conflict(
        "locked",
        `This document has been ${document.status}, so it stays. You can upload a new version`,
      );
    }
    await tx.delete(documents).where(eq(documents.id, id));
    await tx.insert(deletedDocuments).values({ id, student_id: student.id });
    announceDocuments(platform, tx, student);
    await forgetSubject(platform, tx, subjectOf(document));
    await releaseFile(platform, tx, document);
  });
}

/** The file may be another student's, so its name goes with it. A version that it replaced is current again. */
export function retractAdded(
  platform: Platform,
  counsellor: Author,
  id: string,
): Promise<Document> {
  return changeDocument(platform, counsellor, id, async (document, tx) => {
    if (document.retracted_at) return undefined;
    if (!document.added_by_staff) {
      throw conflict("students_own", "Only a document that staff added can be retracted");
    }
    await releaseFile(platform, tx, document);
    return {
      file_key: null,
      name: cleanFileName("", document.mime),
      preview: null,
      retracted_by: counsellor.id,
      retracted_at: platform.now().toISOString(),
    };
  });
}
