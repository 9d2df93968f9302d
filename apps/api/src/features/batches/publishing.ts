import type { Batch } from "@overseas/domain/batches/batch";
import type { createBatch, editBatch } from "@overseas/domain/batches/endpoints";
import type { Attendee } from "@overseas/domain/branches/branch-event";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { eq } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields, conflict, fieldConflict, notFound } from "../../platform/refusal.ts";
import { refuseClash } from "../../platform/refuse-clash.ts";
import type { Actor } from "../../platform/route.ts";
import { transact } from "../../platform/transaction.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { notify } from "../notices/notify.ts";
import { profiles } from "../profiles/tables.ts";
import { announceEvent, ownBranch } from "../branch-events/branch-events.ts";
import { loadBatch } from "./load-batches.ts";
import { batches, enrolments } from "./tables.ts";

/** What a registered student plans around, and so must hear of. */
const SCHEDULE = ["start_date", "timing", "mode"] as const;

/** The batch, or a 404 if it is another branch's. In a transaction, no seat changes until the end. */
async function requireBatch(
  db: Db,
  actor: Actor,
  id: string,
): Promise<typeof batches.$inferSelect> {
  const [batch] = await db.select().from(batches).where(eq(batches.id, id)).for("no key update");
  if (!batch || batch.branch_id !== actor.branch_id) throw notFound("batch");
  return batch;
}

function refusePastStart(platform: Platform, startDate: string): void {
  if (startDate < currentMoment(platform).today)
    throw badFields({ start_date: "Choose today or a later date" });
}

async function notifyRegistered(
  platform: Platform,
  tx: Transaction,
  actor: Actor,
  id: string,
): Promise<void> {
  const registered = await tx.select().from(enrolments).where(eq(enrolments.batch_id, id));
  await notify(
    platform,
    tx,
    actor,
    registered.map(({ student_id }) => ({ kind: "batch", id, student_id })),
  );
}

export async function publishBatch(
  platform: Platform,
  actor: Actor,
  { id = crypto.randomUUID(), branch_id, ...fields }: BodyOf<typeof createBatch>,
): Promise<Batch> {
  const { db } = platform;
  const branch = await ownBranch(db, actor, branch_id);
  refusePastStart(platform, fields.start_date);
  await db
    .insert(batches)
    .values({ ...fields, id, branch_id: branch.id })
    .onConflictDoNothing();
  await requireBatch(db, actor, id);
  announceEvent(platform, "batches");
  return loadBatch(db, actor, id);
}

export async function changeBatch(
  platform: Platform,
  actor: Actor,
  id: string,
  { was, ...changes }: BodyOf<typeof editBatch>,
): Promise<Batch> {
  await transact(platform, async (tx) => {
    const batch = await requireBatch(tx, actor, id);
    if (batch.status === "cancelled") throw conflict("batch_cancelled", "This batch was cancelled");
    refuseClash(batch, was);
    const { capacity = batch.capacity, start_date = batch.start_date, exam = batch.exam } = changes;
    if (start_date !== batch.start_date) refusePastStart(platform, start_date);
    if (capacity < batch.enrolled) {
      const message = `${batch.enrolled} have registered, so keep at least that many seats`;
      throw fieldConflict("below_enrolment", "capacity", message);
    }
    if (exam !== batch.exam && batch.enrolled > 0) {
      const message = `Students have registered for ${batch.exam}. Publish a new batch for another exam`;
      throw fieldConflict("has_enrolments", "exam", message);
    }
    await tx
      .update(batches)
      .set({ ...changes, capacity })
      .where(eq(batches.id, id));
    tx.afterCommit(() => announceEvent(platform, "batches"));
    const isRescheduled = SCHEDULE.some(
      (field) => (changes[field] ?? batch[field]) !== batch[field],
    );
    if (isRescheduled) await notifyRegistered(platform, tx, actor, id);
  });
  return loadBatch(platform.db, actor, id);
}

/** Enrolments stay, so that students see it cancelled under My batches and staff can ring them. */
export async function callOffBatch(platform: Platform, actor: Actor, id: string): Promise<Batch> {
  await transact(platform, async (tx) => {
    if ((await requireBatch(tx, actor, id)).status === "cancelled") return;
    await tx.update(batches).set({ status: "cancelled" }).where(eq(batches.id, id));
    tx.afterCommit(() => announceEvent(platform, "batches"));
    await notifyRegistered(platform, tx, actor, id);
  });
  return loadBatch(platform.db, actor, id);
}

export async function loadAttendees(db: Db, actor: Actor, id: string): Promise<Attendee[]> {
  await requireBatch(db, actor, id);
  return db
    .select({ full_name: profiles.full_name, phone: profiles.phone })
    .from(enrolments)
    .innerJoin(profiles, eq(profiles.id, enrolments.student_id))
    .where(eq(enrolments.batch_id, id))
    .orderBy(enrolments.created_at);
}
