import { and, eq, inArray, lt, not, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import type { AccountHook } from "../../platform/feature.ts";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict, notFound } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { transact } from "../../platform/transaction.ts";
import { announceEvent, announcePlace } from "../branch-events/branch-events.ts";
import { requireStudent } from "../profiles/student-access.ts";
import { batches, enrolments } from "./tables.ts";

type BatchRow = typeof batches.$inferSelect;

/** Queues behind the student's other writes, and holds off an edit or cancellation of the batch. */
async function lockBatch(tx: Db, actor: Actor, id: string): Promise<BatchRow> {
  await requireStudent(tx, actor, actor.id, { lock: true });
  const [batch] = await tx.select().from(batches).where(eq(batches.id, id)).for("no key update");
  if (!batch) throw notFound("batch");
  return batch;
}

export async function takeSeat(
  platform: Platform,
  actor: Actor,
  id: string,
): Promise<typeof enrolments.$inferSelect> {
  const { at, today } = currentMoment(platform);
  const taken = await platform.db.transaction(async (tx) => {
    const batch = await lockBatch(tx, actor, id);
    if (batch.status === "cancelled") throw conflict("batch_cancelled", "This batch was cancelled");
    if (batch.start_date < today) throw conflict("batch_started", "This batch has already started");

    const [enrolment] = await tx
      .insert(enrolments)
      .values({ batch_id: id, student_id: actor.id, created_at: at })
      .onConflictDoNothing()
      .returning();
    if (!enrolment)
      throw conflict("already_registered", "You have already registered for this batch");
    const [seated] = await tx
      .update(batches)
      .set({ enrolled: sql`${batches.enrolled} + 1` })
      .where(and(eq(batches.id, id), lt(batches.enrolled, batches.capacity)))
      .returning();
    if (!seated) throw conflict("batch_full", "This batch is full");
    return { enrolment, ...seated };
  });
  if (taken.enrolled === taken.capacity) announceEvent(platform, "batches");
  else await announcePlace(platform, "batches", actor.id, taken.branch_id);
  return taken.enrolment;
}

/** Returns each batch that got a seat back. */
async function removeEnrolments(tx: Db, where: SQL | undefined): Promise<BatchRow[]> {
  const removed = await tx.delete(enrolments).where(where).returning();
  const affected = inArray(
    batches.id,
    removed.map(({ batch_id }) => batch_id),
  );
  // Locked in one order, so that two students who leave the same batches cannot deadlock.
  await tx
    .select({ id: batches.id })
    .from(batches)
    .where(affected)
    .orderBy(batches.id)
    .for("no key update");
  return tx
    .update(batches)
    .set({ enrolled: sql`${batches.enrolled} - 1` })
    .where(affected)
    .returning();
}

/** Everyone was told when the batch filled, so everyone hears that it has room again. */
async function announceFreedSeat(
  platform: Platform,
  studentId: string,
  { enrolled, capacity, branch_id }: BatchRow,
): Promise<void> {
  if (enrolled + 1 === capacity) announceEvent(platform, "batches");
  else await announcePlace(platform, "batches", studentId, branch_id);
}

/** A cancelled batch only leaves the student's own list, since staff may have yet to ring them. */
export async function leaveSeat(platform: Platform, actor: Actor, id: string): Promise<void> {
  await transact(platform, async (tx) => {
    const { status } = await lockBatch(tx, actor, id);
    const own = and(
      eq(enrolments.student_id, actor.id),
      eq(enrolments.batch_id, id),
      not(enrolments.dismissed),
    );
    if ((await tx.$count(enrolments, own)) === 0) throw notFound("registration");
    if (status === "cancelled") {
      await tx.update(enrolments).set({ dismissed: true }).where(own);
      tx.afterCommit(() =>
        platform.bus.publish([actor.id], { type: "changed", topics: ["batches"] }),
      );
      return;
    }
    for (const batch of await removeEnrolments(tx, own))
      tx.afterCommit(() => announceFreedSeat(platform, actor.id, batch));
  });
}

export const freeSeats: AccountHook = async (platform, tx, studentId) => {
  for (const batch of await removeEnrolments(tx, eq(enrolments.student_id, studentId)))
    tx.afterCommit(() => announceFreedSeat(platform, studentId, batch));
};
