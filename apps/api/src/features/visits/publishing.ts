import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { hasStarted } from "@overseas/domain/visits/booking-rules";
import type { createVisit, editVisit } from "@overseas/domain/visits/endpoints";
import type { SlotRequest, Visit } from "@overseas/domain/visits/visit";
import { and, eq, inArray, isNotNull } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields, conflict, notFound } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { transact } from "../../platform/transaction.ts";
import { notify } from "../notices/notify.ts";
import { announceEvent, ownBranch } from "../branch-events/branch-events.ts";
import { requireInstitute } from "../institutes/service.ts";
import { loadVisit } from "./load-visits.ts";
import { lockProgramme, refuseTwin, twinsOf } from "./overlaps.ts";
import { readEdit } from "./read-edit.ts";
import { localStart, readSchedule } from "./slot-times.ts";
import type { Schedule } from "./slot-times.ts";
import { visits, visitSlots } from "./tables.ts";

/** Bookings hold the visit's row in share mode, so none lands in the middle of an edit. */
async function lockVisit(
  tx: Db,
  branchId: string,
  id: string,
): Promise<typeof visits.$inferSelect> {
  const [visit] = await tx
    .select()
    .from(visits)
    .where(and(eq(visits.id, id), eq(visits.branch_id, branchId)))
    .for("no key update");
  if (!visit) throw notFound("visit");
  return visit;
}

async function addSlots(
  tx: Db,
  visit_id: string,
  { slots, listed_until }: Schedule,
  now: Date,
): Promise<void> {
  if (slots.some(({ starts_at }) => hasStarted(starts_at, now))) {
    throw badFields(
      new Date(listed_until) <= now
        ? { date: "That date has already passed" }
        : { slots: "That time has already passed. Start later" },
    );
  }
  if (slots.length > 0)
    await tx.insert(visitSlots).values(slots.map((slot) => ({ ...slot, visit_id })));
}

export async function publishVisit(
  platform: Platform,
  actor: Actor,
  { id, branch_id, institute_id, date, slots }: BodyOf<typeof createVisit>,
): Promise<Visit> {
  const branch = await ownBranch(platform.db, actor, branch_id);
  const schedule = readSchedule(date, slots, branch.time_zone);
  const { listed_until } = schedule;
  const visitId = id ?? crypto.randomUUID();
  await platform.db.transaction(async (tx) => {
    await lockProgramme(tx, branch.id);
    await requireInstitute(tx, institute_id);
    const added = await tx
      .insert(visits)
      .values({ id: visitId, branch_id: branch.id, institute_id, date, listed_until })
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) {
      await lockVisit(tx, branch.id, visitId);
      return;
    }
    await addSlots(tx, visitId, schedule, platform.now());
    await refuseTwin(tx, visitId);
  });
  announceEvent(platform, "visits");
  return loadVisit(platform, actor, visitId);
}

/** A slot with the same start and length is kept, with its booking. Any other is replaced. */
export async function changeVisit(
  platform: Platform,
  actor: Actor,
  id: string,
  changes: BodyOf<typeof editVisit>,
): Promise<Visit> {
  const branch = await ownBranch(platform.db, actor);
  await platform.db.transaction(async (tx) => {
    await lockProgramme(tx, branch.id);
    const visit = await lockVisit(tx, branch.id, id);
    if (visit.status === "cancelled") throw conflict("visit_cancelled", "This visit was cancelled");
    const stored = await tx
      .select()
      .from(visitSlots)
      .where(eq(visitSlots.visit_id, id))
      .orderBy(visitSlots.starts_at);
    const edited = readEdit({ ...visit, slots: stored }, changes, branch.time_zone);
    const { institute_id, date } = edited;
    await requireInstitute(tx, institute_id);

    const { slots, listed_until } = readSchedule(date, edited.slots, branch.time_zone);
    const isAmong = (others: SlotRequest[], { starts_at, minutes }: SlotRequest): boolean =>
      others.some((other) => other.starts_at === starts_at && other.minutes === minutes);
    const dropped = stored.filter((slot) => !isAmong(slots, slot));

    const lost = (institute_id === visit.institute_id ? dropped : stored).filter(
      (slot) => slot.student_id,
    );
    if (lost.length > 0) {
      const times = lost.map(({ starts_at }) => localStart(starts_at, branch.time_zone).slice(11));
      throw conflict(
        "slots_booked",
        `Booked: ${times.join(", ")}. Keep the institute and those slots as they are, or cancel the visit, which tells the students`,
      );
    }

    const twins = await twinsOf(tx, id);
    await tx.delete(visitSlots).where(
      inArray(
        visitSlots.id,
        dropped.map((slot) => slot.id),
      ),
    );
    const added = slots.filter((slot) => !isAmong(stored, slot));
    await addSlots(tx, id, { slots: added, listed_until }, platform.now());
    await tx.update(visits).set({ institute_id, date, listed_until }).where(eq(visits.id, id));
    await refuseTwin(tx, id, twins);
  });
  announceEvent(platform, "visits");
  return loadVisit(platform, actor, id);
}

export async function callOffVisit(platform: Platform, actor: Actor, id: string): Promise<Visit> {
  const branch = await ownBranch(platform.db, actor);
  await transact(platform, async (tx) => {
    await lockVisit(tx, branch.id, id);
    await tx.update(visits).set({ status: "cancelled" }).where(eq(visits.id, id));
    const freed = await tx
      .update(visitSlots)
      .set({ cancelled_for: visitSlots.student_id, student_id: null })
      .where(and(eq(visitSlots.visit_id, id), isNotNull(visitSlots.student_id)))
      .returning({ student_id: visitSlots.cancelled_for });
    tx.afterCommit(() => announceEvent(platform, "visits"));
    const students = freed.flatMap(({ student_id }) => student_id ?? []);
    tx.afterCommit(() => platform.bus.publish(students, { type: "changed", topics: ["sessions"] }));
    await notify(
      platform,
      tx,
      actor,
      students.map((student_id) => ({ kind: "visit", id, student_id })),
    );
  });
  return loadVisit(platform, actor, id);
}
