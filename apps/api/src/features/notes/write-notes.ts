import { randomUUID } from "node:crypto";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import type { addPrivateNote, editPrivateNote } from "@overseas/domain/notes/endpoints";
import { MAX_PRIVATE_NOTES } from "@overseas/domain/notes/private-note";
import type { PrivateNote } from "@overseas/domain/notes/private-note";
import { and, eq } from "drizzle-orm";
import type { Platform } from "../../platform/platform.ts";
import { conflict, fieldConflict, forbidden, notFound } from "../../platform/refusal.ts";
import { refuseClash } from "../../platform/refuse-clash.ts";
import type { Actor } from "../../platform/route.ts";
import { transact } from "../../platform/transaction.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { requireStudent } from "../profiles/student-access.ts";
import { selectNotes } from "./read-notes.ts";
import { privateNotes } from "./tables.ts";

/** Only the counsellor's own devices hear of a note. */
function tellCounsellor({ bus }: Platform, tx: Transaction, actor: Actor, studentId: string): void {
  tx.afterCommit(() =>
    bus.publish([actor.id], {
      type: "changed",
      topics: ["notes", "caseload"],
      student_id: studentId,
    }),
  );
}

async function lockNote(tx: Transaction, actor: Actor, id: string): Promise<PrivateNote> {
  const isThis = eq(privateNotes.id, id);
  const student = tx.select({ id: privateNotes.student_id }).from(privateNotes).where(isThis);
  await requireStudent(tx, actor, student, { lock: true, subject: "note" });
  const [note] = await selectNotes(tx, isThis);
  if (!note) throw notFound("note");
  return note;
}

export function addNote(
  platform: Platform,
  actor: Actor,
  studentId: string,
  { id = randomUUID(), text }: BodyOf<typeof addPrivateNote>,
): Promise<PrivateNote> {
  return transact(platform, async (tx) => {
    await requireStudent(tx, actor, studentId, { lock: true });
    const at = platform.now().toISOString();
    await tx
      .insert(privateNotes)
      .values({ id, student_id: studentId, text, by_id: actor.id, at })
      .onConflictDoNothing();

    const isTheirs = eq(privateNotes.student_id, studentId);
    const [note] = await selectNotes(tx, and(isTheirs, eq(privateNotes.id, id)));
    if (!note) throw conflict("id_taken", "That id is already in use");
    if ((await tx.$count(privateNotes, isTheirs)) > MAX_PRIVATE_NOTES) {
      const message = `A student can have ${MAX_PRIVATE_NOTES} notes. Delete an old one first`;
      throw fieldConflict("too_many_notes", "text", message);
    }
    tellCounsellor(platform, tx, actor, studentId);
    return note;
  });
}

export function editNote(
  platform: Platform,
  actor: Actor,
  id: string,
  { text, was }: BodyOf<typeof editPrivateNote>,
): Promise<PrivateNote> {
  return transact(platform, async (tx) => {
    const note = await lockNote(tx, actor, id);
    if (note.by_id !== actor.id) throw forbidden("Only whoever wrote a note can change its words");
    if (text === undefined || text === note.text) return note;
    refuseClash(note, was);
    const change = { text, edited_at: platform.now().toISOString() };
    await tx.update(privateNotes).set(change).where(eq(privateNotes.id, id));
    tellCounsellor(platform, tx, actor, note.student_id);
    return { ...note, ...change };
  });
}

export function deleteNote(platform: Platform, actor: Actor, id: string): Promise<void> {
  return transact(platform, async (tx) => {
    const { student_id } = await lockNote(tx, actor, id);
    await tx.delete(privateNotes).where(eq(privateNotes.id, id));
    tellCounsellor(platform, tx, actor, student_id);
  });
}
