import { CANCEL_NOTICE_HOURS, canCancel, hasStarted } from "@overseas/domain/visits/booking-rules";
import type { Slot } from "@overseas/domain/visits/visit";
import { and, eq, isNull } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import type { AccountHook } from "../../platform/feature.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict, notFound } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { announcePlace } from "../branch-events/branch-events.ts";
import { requireStudent } from "../profiles/student-access.ts";
import { loadVisit } from "./load-visits.ts";
import { visits, visitSlots } from "./tables.ts";

type SlotOfVisit = { slot: typeof visitSlots.$inferSelect; visit: typeof visits.$inferSelect };

/** Queues behind the student's other writes, and holds off an edit or cancellation of the visit. */
async function lockSlot(tx: Db, actor: Actor, id: string): Promise<SlotOfVisit> {
  await requireStudent(tx, actor, actor.id, { lock: true });
  const [found] = await tx
    .select({ slot: visitSlots, visit: visits })
    .from(visitSlots)
    .innerJoin(visits, eq(visits.id, visitSlots.visit_id))
    .where(eq(visitSlots.id, id))
    .for("share", { of: visits });
  if (!found) throw notFound("slot");
  return found;
}

/** Booking one's own slot again succeeds, since the first answer may have been lost. */
export async function takeSlot(platform: Platform, actor: Actor, id: string): Promise<Slot> {
  const booked = await platform.db.transaction(async (tx) => {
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

    const won = await tx
      .update(visitSlots)
      .set({ student_id: actor.id })
      .where(and(eq(visitSlots.id, id), isNull(visitSlots.student_id)))
      .returning({ id: visitSlots.id });
    if (won.length === 0) throw conflict("slot_taken", "Slot just taken");
    return visit;
  });
  await announcePlace(platform, "visits", actor.id, booked.branch_id);
  const { slots } = await loadVisit(platform, actor, booked.id);
  return onlyRow(slots.filter((slot) => slot.id === id));
}

export async function leaveSlot(platform: Platform, actor: Actor, id: string): Promise<void> {
  const branchId = await platform.db.transaction(async (tx) => {
    const { slot, visit } = await lockSlot(tx, actor, id);
    if (slot.student_id !== actor.id) throw notFound("booking");
    if (!canCancel(slot.starts_at, platform.now())) {
      throw conflict(
        "too_late",
        `A session can be cancelled up to ${CANCEL_NOTICE_HOURS} hours before it starts. Call the branch`,
      );
    }
    await tx.update(visitSlots).set({ student_id: null }).where(eq(visitSlots.id, id));
    return visit.branch_id;
  });
  await announcePlace(platform, "visits", actor.id, branchId);
}

export const freeSlots: AccountHook = async (platform, tx, studentId) => {
  const freed = await tx
    .update(visitSlots)
    .set({ student_id: null })
    .from(visits)
    .where(and(eq(visitSlots.student_id, studentId), eq(visits.id, visitSlots.visit_id)))
    .returning({ branch_id: visits.branch_id });
  for (const { branch_id } of freed)
    tx.afterCommit(() => announcePlace(platform, "visits", studentId, branch_id));
};
