import type { Document } from "@overseas/domain/documents/document";
import { desc, eq } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import type { StoredFile } from "../../platform/files/stored-file.ts";
import type { Platform } from "../../platform/platform.ts";
import { notFound } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import type { Transaction } from "../../platform/transaction.ts";
import type { Subject } from "../notices/notice-subject.ts";
import { audienceOf, requireStudent } from "../profiles/student-access.ts";
import type { StudentLink } from "../profiles/student-access.ts";
import { documents } from "./tables.ts";

export type Author = Pick<Actor, "id" | "role">;

export function loadDocuments(db: Db, studentId: string): Promise<Document[]> {
  return db
    .select()
    .from(documents)
    .where(eq(documents.student_id, studentId))
    .orderBy(desc(documents.uploaded_at), documents.id);
}

/** A document and its student, or a 404. With `lock`, nobody else can change it until the transaction ends. */
export async function requireDocument(
  db: Db,
  actor: Pick<Actor, "id">,
  id: string,
  { lock = false }: { lock?: boolean } = {},
): Promise<{ document: Document; student: StudentLink }> {
  const owner = db.select({ id: documents.student_id }).from(documents).where(eq(documents.id, id));
  const student = await requireStudent(db, actor, owner, { lock, subject: "document" });
  const [document] = await db.select().from(documents).where(eq(documents.id, id));
  if (!document) throw notFound("document");
  return { document, student };
}

/** Undefined once the document is retracted. */
export function fileOf({ file_key, ...info }: Document): StoredFile | undefined {
  return file_key ? { ...info, key: file_key } : undefined;
}

export function subjectOf({ id, student_id }: Document): Subject {
  return { kind: "document", id, student_id };
}

/** After the commit, tells both sides' open apps, and the caseload that counts pending documents. */
export function announceDocuments({ bus }: Platform, tx: Transaction, student: StudentLink): void {
  tx.afterCommit(() =>
    bus.publish(audienceOf(student), {
      type: "changed",
      topics: ["documents", "caseload"],
      student_id: student.id,
    }),
  );
}
