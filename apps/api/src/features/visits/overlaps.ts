import { and, eq, ne, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Db } from "../../platform/database.ts";
import { conflict } from "../../platform/refusal.ts";
import { branches } from "../branches/tables.ts";
import { institutes } from "../institutes/tables.ts";
import { localStart } from "./slot-times.ts";
import { visits, visitSlots } from "./tables.ts";

// Both rules are held by row locks. A constraint would refuse the overlaps that were stored before them.

const ownVisit = alias(visits, "own_visit");
const ownSlot = alias(visitSlots, "own_slot");

function spanOf({ starts_at, minutes }: Record<"starts_at" | "minutes", PgColumn>): SQL {
  return sql`tstzrange(${starts_at}, ${starts_at} + ${minutes} * interval '1 minute')`;
}

const overlapsOwnSlot = sql`${spanOf(visitSlots)} && ${spanOf(ownSlot)}`;

/** Call it with the student's row locked. */
export async function refuseDoubleBooking(
  tx: Db,
  studentId: string,
  slotId: string,
): Promise<void> {
  const [other] = await tx
    .select({ slot: visitSlots, institute: institutes.name, branch: branches })
    .from(visitSlots)
    .innerJoin(ownSlot, and(eq(ownSlot.id, slotId), overlapsOwnSlot))
    .innerJoin(visits, eq(visits.id, visitSlots.visit_id))
    .innerJoin(institutes, eq(institutes.id, visits.institute_id))
    .innerJoin(branches, eq(branches.id, visits.branch_id))
    .where(eq(visitSlots.student_id, studentId))
    .orderBy(visitSlots.starts_at)
    .limit(1);
  if (!other) return;
  const { slot, institute, branch } = other;
  const time = localStart(slot.starts_at, branch.time_zone).slice(11);
  const message = `That clashes with your ${time} session with ${institute}, at ${branch.name}`;
  throw Object.assign(conflict("session_clash", message), {
    detail: { visit_id: slot.visit_id, slot_id: slot.id },
  });
}

/** Makes the branch's staff take turns, so that two cannot each publish the other's twin. */
export async function lockProgramme(tx: Db, branchId: string): Promise<void> {
  await tx
    .select({ id: branches.id })
    .from(branches)
    .where(eq(branches.id, branchId))
    .for("no key update");
}

/** The other visits that have this one's institute at its branch at any of its times. */
export async function twinsOf(tx: Db, visitId: string): Promise<string[]> {
  const twins = await tx
    .selectDistinct({ id: visits.id })
    .from(ownVisit)
    .innerJoin(
      visits,
      and(
        eq(visits.branch_id, ownVisit.branch_id),
        eq(visits.date, ownVisit.date),
        eq(visits.institute_id, ownVisit.institute_id),
      ),
    )
    .innerJoin(visitSlots, eq(visitSlots.visit_id, visits.id))
    .innerJoin(ownSlot, and(eq(ownSlot.visit_id, ownVisit.id), overlapsOwnSlot))
    .where(and(eq(ownVisit.id, visitId), ne(visits.id, visitId), eq(visits.status, "scheduled")));
  return twins.map(({ id }) => id);
}

/** Call it after the write, under `lockProgramme`. Twins that it had `before` may stay. */
export async function refuseTwin(tx: Db, visitId: string, before: string[] = []): Promise<void> {
  const twin = (await twinsOf(tx, visitId)).find((id) => !before.includes(id));
  if (!twin) return;
  const message =
    "This institute's visit is already published for that time. Edit that one instead";
  throw Object.assign(conflict("twin_visit", message), { detail: { visit_id: twin } });
}
