import { and, eq, inArray, sql } from "drizzle-orm";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { readerId } from "./notice-subject.ts";
import type { Subject } from "./notice-subject.ts";
import { sendPush } from "./send-push.ts";
import { settleNotices } from "./settle-notices.ts";
import { notices } from "./tables.ts";

interface Change extends Subject {
  /** The lines that it added to the subject's history, if the subject keeps one. */
  lines?: { first: number; last: number };
}

/** One act is one push to each person, however much it changes. A closed app knows its notices by their instant. */
const acts = new WeakMap<Transaction, { at: string; pushed: Set<string> }>();

/**
 * The one way to tell someone of a change. It stores a notice of each subject in the caller's
 * transaction, and pushes the first after the commit. A student's act goes to their counsellor;
 * anyone else's, or an administrator's (`null`), goes to the student.
 */
export async function notify(
  platform: Platform,
  tx: Transaction,
  author: Pick<Actor, "id" | "role"> | null,
  changes: readonly Change[],
): Promise<void> {
  if (changes.length === 0) return;
  if (author?.role === "counsellor") await settleActedOn(platform, tx, changes);
  const act = acts.get(tx) ?? { at: platform.now().toISOString(), pushed: new Set<string>() };
  acts.set(tx, act);
  const stored = await tx
    .insert(notices)
    .values(
      changes.map(({ kind, id, student_id, lines }): typeof notices.$inferInsert => ({
        student_id,
        reader: author?.id === student_id ? "counsellor" : "student",
        kind,
        subject_id: id,
        first_seq: lines?.first,
        last_seq: lines?.last,
        at: act.at,
      })),
    )
    .onConflictDoUpdate({
      target: [notices.student_id, notices.reader, notices.kind, notices.subject_id],
      set: { id: sql`excluded.id`, last_seq: sql`excluded.last_seq`, at: sql`excluded.at` },
    })
    .returning({
      to: readerId,
      kind: notices.kind,
      id: notices.subject_id,
      student_id: notices.student_id,
    });

  for (const { to, ...payload } of stored) {
    if (!to || act.pushed.has(to)) continue;
    act.pushed.add(to);
    tx.afterCommit(() => {
      platform.bus.publish([to], { type: "changed", topics: ["notices"] });
      // Not awaited, so that a whole batch's preferences are read in one query.
      void sendPush(platform, to, payload);
    });
  }
}

/** Staff have no list to clear, and work from Due without opening a subject. To act on it is to have seen it. */
function settleActedOn(
  platform: Platform,
  tx: Transaction,
  subjects: readonly Subject[],
): Promise<void> {
  const students = subjects.map(({ student_id }) => student_id);
  const ids = subjects.map(({ id }) => id);
  return settleNotices(
    platform,
    tx,
    and(
      eq(notices.reader, "counsellor"),
      inArray(notices.student_id, students),
      inArray(notices.subject_id, ids),
    ),
  );
}
