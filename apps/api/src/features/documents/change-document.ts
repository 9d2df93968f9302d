import type { Document } from "@overseas/domain/documents/document";
import { eq } from "drizzle-orm";
import type { Platform } from "../../platform/platform.ts";
import { transact } from "../../platform/transaction.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { notify } from "../notices/notify.ts";
import { announceDocuments, requireDocument, subjectOf } from "./document-access.ts";
import type { Author } from "./document-access.ts";
import { documents } from "./tables.ts";

/** Undefined if it is so already, as when a request is repeated. */
type Change = Partial<Document> | undefined;

/** Writes what `decide` gives and tells of it. It holds the student's lock, so a race has one winner. */
export function changeDocument(
  platform: Platform,
  author: Author,
  id: string,
  decide: (document: Document, tx: Transaction) => Change | Promise<Change>,
): Promise<Document> {
  return transact(platform, async (tx) => {
    const { document, student } = await requireDocument(tx, author, id, { lock: true });
    const change = await decide(document, tx);
    if (!change) return document;
    await tx.update(documents).set(change).where(eq(documents.id, id));
    announceDocuments(platform, tx, student);
    await notify(platform, tx, author, [subjectOf(document)]);
    return { ...document, ...change };
  });
}
