import { and, eq, inArray, isNull, sql } from "drizzle-orm";
import type { SQL, SQLWrapper } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { notFound } from "../../platform/refusal.ts";
import { transact } from "../../platform/transaction.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { notify } from "../notices/notify.ts";
import type { Subject } from "../notices/notice-subject.ts";
import { forgetSubject } from "../notices/settle-notices.ts";
import { profiles } from "../profiles/tables.ts";
import { branches } from "../branches/tables.ts";

export interface Assignment {
  student_id: string;
  from: string | null;
  to: string | null;
}

const isActiveCounsellor = and(eq(profiles.role, "counsellor"), isNull(profiles.disabled_at));
export const isActiveStudent = and(eq(profiles.role, "student"), isNull(profiles.disabled_at));

function refreshOpenApps({ bus }: Platform, assignments: readonly Assignment[]): void {
  if (assignments.length === 0) return;
  for (const { student_id, from } of assignments) {
    if (from) bus.publish([from], { type: "student_removed", student_id });
  }
  const students = assignments.map(({ student_id }) => student_id);
  const counsellors = [...new Set(assignments.map(({ to }) => to))];
  bus.publish(students, { type: "changed", topics: ["profile", "messages"] });
  bus.publish(counsellors, {
    type: "changed",
    topics: ["caseload", "messages", "threads", "notices"],
  });
}

function counsellorOf({ student_id }: Assignment): Subject {
  return { kind: "counsellor", id: student_id, student_id };
}

/** Tells everyone concerned, but leaves no notice for `authorId`, a student whose own choice of branch this was. */
export async function announceAssignments(
  platform: Platform,
  tx: Transaction,
  assignments: readonly Assignment[],
  authorId?: string,
): Promise<void> {
  tx.afterCommit(() => refreshOpenApps(platform, assignments));
  const placed = assignments.filter(({ student_id, to }) => to && student_id !== authorId);
  await notify(platform, tx, null, placed.map(counsellorOf));
  for (const waiting of assignments.filter(({ to }) => !to)) {
    await forgetSubject(platform, tx, counsellorOf(waiting));
  }
}

/** Deals students out, each to whoever has fewest by then. */
async function dealToLeastLoaded(
  tx: Db,
  branchId: string,
  studentIds: readonly string[],
): Promise<Assignment[]> {
  const loads = await tx
    .select({
      id: profiles.id,
      load: sql<number>`(select count(*)::int from profiles s where s.counsellor_id = profiles.id)`,
    })
    .from(profiles)
    .where(and(isActiveCounsellor, eq(profiles.branch_id, branchId)))
    .orderBy(profiles.created_at, profiles.id)
    // A counsellor who is being disabled must not be handed a student meanwhile.
    .for("share");
  if (loads.length === 0) return [];
  return studentIds.map((student_id) => {
    const lightest = loads.reduce((best, next) => (next.load < best.load ? next : best));
    lightest.load += 1;
    return { student_id, from: null, to: lightest.id };
  });
}

/** Gives a counsellor to each student of the branch who has none, if the branch has any. */
export async function dealWaitingStudents(tx: Db, branchId: string): Promise<Assignment[]> {
  await lockBranches(tx, [branchId]);
  const waiting = await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(and(isActiveStudent, eq(profiles.branch_id, branchId), isNull(profiles.counsellor_id)))
    .orderBy(profiles.created_at)
    .for("no key update");
  const dealt = await dealToLeastLoaded(
    tx,
    branchId,
    waiting.map(({ id }) => id),
  );
  for (const [counsellor_id, share] of Map.groupBy(dealt, ({ to }) => to)) {
    const ids = share.map(({ student_id }) => student_id);
    await tx.update(profiles).set({ counsellor_id }).where(inArray(profiles.id, ids));
  }
  return dealt;
}

/** One assignment at a time in a branch, so that each sees the loads that the last one left. Take this lock first. */
export async function lockBranches(tx: Db, ids: string[] | SQLWrapper): Promise<void> {
  await tx
    .select({ id: branches.id })
    .from(branches)
    .where(inArray(branches.id, ids))
    .orderBy(branches.id)
    .for("no key update");
}

export function assignWaitingStudents(
  platform: Platform,
  branchId: string,
  authorId?: string,
): Promise<Assignment[]> {
  return transact(platform, async (tx) => {
    const assignments = await dealWaitingStudents(tx, branchId);
    await announceAssignments(platform, tx, assignments, authorId);
    return assignments;
  });
}

/** Moves the students who meet a condition to a counsellor or, with null, back to waiting. */
export async function moveStudents(
  tx: Db,
  which: SQL,
  to: string | null,
  now: Date,
): Promise<Assignment[]> {
  if (to) {
    const found = await tx
      .select({ id: profiles.id })
      .from(profiles)
      .where(and(eq(profiles.id, to), isActiveCounsellor))
      .for("share");
    if (found.length === 0) throw notFound("counsellor");
  }
  const moving = await tx
    .select({ student_id: profiles.id, from: profiles.counsellor_id })
    .from(profiles)
    .where(and(isActiveStudent, which, sql`${profiles.counsellor_id} is distinct from ${to}`))
    .orderBy(profiles.id)
    .for("no key update");
  await tx
    .update(profiles)
    .set({
      counsellor_id: to,
      handed_over_at: sql`case when ${profiles.counsellor_id} is null then ${profiles.handed_over_at}
        else ${now.toISOString()}::timestamptz end`,
    })
    .where(
      inArray(
        profiles.id,
        moving.map(({ student_id }) => student_id),
      ),
    );
  return moving.map((move) => ({ ...move, to }));
}

/** Moves the students named, or one counsellor's whole caseload. The former counsellor loses them at once. */
export function reassignStudents(
  platform: Platform,
  students: readonly string[] | { caseloadOf: string },
  to: string | null,
): Promise<Assignment[]> {
  const which =
    "caseloadOf" in students
      ? eq(profiles.counsellor_id, students.caseloadOf)
      : inArray(profiles.id, [...students]);
  return transact(platform, async (tx) => {
    const assignments = await moveStudents(tx, which, to, platform.now());
    await announceAssignments(platform, tx, assignments);
    return assignments;
  });
}
