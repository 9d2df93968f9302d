import { and, lte, sql } from "drizzle-orm";
import type { SQL, SQLWrapper } from "drizzle-orm";
import type { Platform } from "../../platform/platform.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { isAbout, readerId } from "./notice-subject.ts";
import type { Subject } from "./notice-subject.ts";
import { notices } from "./tables.ts";

/** Removes the notices that meet a condition, and tells every device of their readers. */
export async function settleNotices(
  { bus }: Platform,
  tx: Transaction,
  which: SQL | undefined,
): Promise<void> {
  const settled = await tx
    .delete(notices)
    .where(which)
    .returning({ to: readerId, reader: notices.reader, kind: notices.kind });
  for (const [to, theirs] of Map.groupBy(settled, (notice) => notice.to)) {
    // An application's New marks are read from the student's notice of it.
    const hadMarks = theirs.some(
      ({ reader, kind }) => reader === "student" && kind === "application",
    );
    tx.afterCommit(() =>
      bus.publish([to], {
        type: "changed",
        topics: hadMarks ? ["notices", "applications"] : ["notices"],
      }),
    );
  }
}

/** For a subject that is gone, such as a discarded draft: neither side has anything left to see. */
export function forgetSubject(
  platform: Platform,
  tx: Transaction,
  subject: Subject,
): Promise<void> {
  return settleNotices(platform, tx, isAbout(subject));
}

function studentsNoticeOf(subject: Subject<string | SQLWrapper>): SQL {
  return sql`(${notices.reader} = 'student' and ${isAbout(subject)})`;
}

/** The first line of a subject's history that is news to its student, or null if none is. */
export function firstUnseenLine(subject: Subject<SQLWrapper>): SQL<number | null> {
  return sql`(select ${notices.first_seq} from ${notices} where ${studentsNoticeOf(subject)})`;
}

/** The student has read a subject's history up to a line. Later lines stay news. */
export async function markLinesSeen(
  platform: Platform,
  tx: Transaction,
  subject: Subject,
  seq: number,
): Promise<void> {
  const theirs = studentsNoticeOf(subject);
  await tx
    .update(notices)
    .set({ first_seq: sql`least(${notices.last_seq}, ${seq}) + 1` })
    .where(and(theirs, lte(notices.first_seq, seq)));
  await settleNotices(platform, tx, and(theirs, lte(notices.last_seq, seq)));
}
