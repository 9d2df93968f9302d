import { CANCEL_NOTICE_HOURS, canCancel, hasStarted } from "@overseas/domain/visits/booking-rules";
import type { Slot } from "@overseas/domain/visits/visit";
import { and, eq, inArray, isNull } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import type { AccountHook } from "../../platform/feature.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict, notFound } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { transact } from "../../platform/transaction.ts";
import { announcePlace } from "../branch-events/branch-events.ts";
import { requireStudent } from "../profiles/student-access.ts";
import { bookedBy, loadVisit } from "./load-visits.ts";
import { refuseDoubleBooking } from "./overlaps.ts";
import { visits, visitSlots } from "./tables.ts";

type SlotOfVisit = { slot: typeof visitSlots.$inferSelect; visit: typeof visits.$inferSelect };

/** Queues behind the student's other writes, and behind every other write to the visit. */
async function lockSlot(tx: Db, actor: Actor, id: string): Promise<SlotOfVisit> {
  await requireStudent(tx, actor, actor.id, { lock: true });
  const [found] = await tx
    .select({ slot: visitSlots, visit: visits })
    .from(visitSlots)
    .innerJoin(visits, eq(visits.id, visitSlots.visit_id))
    .where(eq(visitSlots.id, id))
    .for("no key update", { of: visits });
  if (!found) throw notFound("slot");
  return found;
}

/** Apps find out by a visit's row that its slots changed, since the slots are too many to watch. */
function markChanged(tx: Db, which: SQL): Promise<unknown> {
  return tx.update(visits).set({ status: visits.status }).where(which);
}

async function announceBooking(
  platform: Platform,
  studentId: string,
  branchId: string,
): Promise<void> {
  platform.bus.publish([studentId], { type: "changed", topics: ["sessions"] });
  await announcePlace(platform, "visits", studentId, branchId);
}

/** Booking one's own slot again succeeds, since the first answer may have been lost. */
export async function takeSlot(platform: Platform, actor: Actor, id: string): Promise<Slot> {
  const booked = await transact(platform, async (tx) => {
    const { slot, visit } = await lockSlot(tx, actor, id);
    if (visit.status === "cancelled") throw conflict("visit_cancelled", "This visit was cancelled");
    if (slot.student_id === actor.id) return visit;
    if (hasStarted(slot.starts_at, platform.now()))
      throw conflict("slot_past", "That slot has already started");
    const held = await tx.$count(
      visitSlots,
      and(eq(visitSlots.visit_id, visit.id), eq(visitSlots.student_id, actor.id)),
    );
    if (held > 0) throw conflict("already_booked", "You already have a slot at this visit");
    await refuseDoubleBooking(tx, actor.id, id);

    const won = await tx
      .update(visitSlots)
      .set({ student_id: actor.id })
      .where(and(eq(visitSlots.id, id), isNull(visitSlots.student_id)))
      .returning({ id: visitSlots.id });
    if (won.length === 0) throw conflict("slot_taken", "Slot just taken");
    await markChanged(tx, eq(visits.id, visit.id));
    tx.afterCommit(() => announceBooking(platform, actor.id, visit.branch_id));
    return visit;
  });
  const { slots } = await loadVisit(platform, actor, booked.id);
  return onlyRow(slots.filter((slot) => slot.id === id));
}

export async function leaveSlot(platform: Platform, actor: Actor, id: string): Promise<void> {
  await transact(platform, async (tx) => {
    const { slot, visit } = await lockSlot(tx, actor, id);
    if (slot.student_id !== actor.id) throw notFound("booking");
    if (!canCancel(slot.starts_at, platform.now())) {
      throw conflict(
        "too_late",
        `A session can be cancelled up to ${CANCEL_NOTICE_HOURS} hours before it starts. Call the branch`,
      );
    }
    await tx.update(visitSlots).set({ student_id: null }).where(eq(visitSlots.id, id));
    await markChanged(tx, eq(visits.id, visit.id));
    tx.afterCommit(() => announceBooking(platform, actor.id, visit.branch_id));
  });
}

export const freeSlots: AccountHook = async (platform, tx, studentId) => {
  // Visits are locked before their slots, and in one order.
  const booked = tx.select({ id: visitSlots.visit_id }).from(visitSlots).where(bookedBy(studentId));
  const inOrder = tx
    .select({ id: visits.id })
    .from(visits)
    .where(inArray(visits.id, booked))
    .orderBy(visits.id)
    .for("no key update");
  await markChanged(tx, inArray(visits.id, inOrder));
  const freed = await tx
    .update(visitSlots)
    .set({ student_id: null, cancelled_for: null })
    .from(visits)
    .where(and(bookedBy(studentId), eq(visits.id, visitSlots.visit_id)))
    .returning({ branch_id: visits.branch_id });
  for (const { branch_id } of freed)
    tx.afterCommit(() => announcePlace(platform, "visits", studentId, branch_id));
};
