import { eq, or } from "drizzle-orm";
import type { Platform } from "../../platform/platform.ts";
import { conflict } from "../../platform/refusal.ts";
import { transact } from "../../platform/transaction.ts";
import { lockEmail } from "../sign-in/holders.ts";
import { endSessions } from "../sign-in/sessions.ts";
import { profiles } from "../profiles/tables.ts";
import {
  announceAssignments,
  assignWaitingStudents,
  dealWaitingStudents,
  lockBranches,
  moveStudents,
} from "../assignments/assignment.ts";
import type { Assignment } from "../assignments/assignment.ts";
import type { Account } from "../profiles/tables.ts";
import { emailTaken } from "./accounts.ts";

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
  await transact(platform, async (tx) => {
    const holder = await lockEmail(tx, counsellor.email);
    if (holder) throw emailTaken(holder);
    await tx.insert(profiles).values({ ...counsellor, role: "counsellor" });
  });
  return assignWaitingStudents(platform, counsellor.branch_id);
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
  return transact(platform, async (tx) => {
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
    const moves = [...dealt.values()];
    await announceAssignments(platform, tx, moves);
    await endSessions(platform, tx, id);
    return moves.filter(({ from }) => from === id);
  });
}
