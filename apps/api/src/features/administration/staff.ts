import { eq, or } from "drizzle-orm";
import type { Platform } from "../../platform/platform.ts";
import { conflict } from "../../platform/refusal.ts";
import { transact } from "../../platform/transaction.ts";
import { announceEnded, deleteSessions } from "../sign-in/sessions.ts";
import { profiles } from "../profiles/tables.ts";
import {
  announceAssignments,
  assignWaitingStudents,
  dealWaitingStudents,
  lockBranches,
  moveStudents,
} from "../assignments/assignment.ts";
import type { Assignment } from "../assignments/assignment.ts";
import type { Account } from "./directory.ts";

interface NewCounsellor {
  email: string;
  full_name: string;
  branch_id: string;
}

/** They have no password until they use a one-time code. Answers with the waiting students they took. */
export async function addCounsellor(
  platform: Platform,
  counsellor: NewCounsellor,
): Promise<Assignment[]> {
  const { db } = platform;
  const added = await db
    .insert(profiles)
    .values({ ...counsellor, role: "counsellor" })
    .onConflictDoNothing()
    .returning({ id: profiles.id });
  if (added.length > 0) return assignWaitingStudents(platform, counsellor.branch_id);

  const [holder] = await db.select().from(profiles).where(eq(profiles.email, counsellor.email));
  const staff = holder?.disabled_at
    ? `a disabled counsellor. Use "overseas staff enable"`
    : "a counsellor already";
  const whose = holder?.role === "counsellor" ? staff : "a student. Use another address";
  throw conflict("email_taken", `${counsellor.email} is ${whose}`);
}

/** Lets a counsellor back in, or moves them to another branch. Either way they take its waiting students. */
export async function updateCounsellor(
  platform: Platform,
  { id, branch_id }: Account,
  changes: { disabled_at: null } | { branch_id: string },
): Promise<Assignment[]> {
  const { db, bus } = platform;
  await db.update(profiles).set(changes).where(eq(profiles.id, id));
  const students = await db
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.counsellor_id, id));
  bus.publish([id, ...students.map((student) => student.id)], {
    type: "changed",
    topics: ["profile", "visits", "batches"],
  });
  const branch = "branch_id" in changes ? changes.branch_id : branch_id;
  return branch ? assignWaitingStudents(platform, branch) : [];
}

/**
 * Ends a counsellor's access and hands their students on, in one commit: to the successor,
 * or else each to the least loaded at their home branch, where they wait if it has nobody.
 */
export async function disableCounsellor(
  platform: Platform,
  id: string,
  successorId: string | null,
): Promise<Assignment[]> {
  if (successorId === id) throw conflict("same_counsellor", "Name another counsellor for --to");
  const now = platform.now();
  const theirs = eq(profiles.counsellor_id, id);
  const { ended, moves } = await transact(platform, async (tx) => {
    const homes = tx
      .selectDistinct({ branch_id: profiles.branch_id })
      .from(profiles)
      .where(or(theirs, eq(profiles.id, id)));
    await lockBranches(tx, homes);
    await tx.update(profiles).set({ disabled_at: now.toISOString() }).where(eq(profiles.id, id));
    const branches = successorId ? [] : await homes;
    const released = await moveStudents(tx, theirs, successorId, now);

    const dealt = new Map<string, Assignment>(released.map((move) => [move.student_id, move]));
    for (const { branch_id } of branches) {
      for (const move of branch_id ? await dealWaitingStudents(tx, branch_id) : []) {
        dealt.set(move.student_id, { ...move, from: dealt.get(move.student_id)?.from ?? null });
      }
    }
    await announceAssignments(platform, tx, [...dealt.values()]);
    return { ended: await deleteSessions(tx, id), moves: [...dealt.values()] };
  });
  announceEnded(platform, ended);
  return moves.filter(({ from }) => from === id);
}
