import type { Topic } from "@overseas/domain/contract/live-event";
import { calendarDateField, idField } from "@overseas/domain/contract/fields";
import { and, eq } from "drizzle-orm";
import { z } from "zod";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { forbidden } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { profiles } from "../profiles/tables.ts";
import { branches } from "../branches/tables.ts";

/** Visits and batches are both paged by date, then id. */
export const EVENT_PAGE_SIZE = 100;
export const eventCursorKey = z.tuple([calendarDateField, idField]);

/** The branch at which a counsellor may publish. A request that names another is refused. */
export async function ownBranch(
  db: Db,
  actor: Actor,
  named?: string,
): Promise<typeof branches.$inferSelect> {
  const [branch] = actor.branch_id
    ? await db.select().from(branches).where(eq(branches.id, actor.branch_id))
    : [];
  if (!branch || (named && named !== branch.id))
    throw forbidden("You can publish only at your own branch");
  return branch;
}

/** Staff have changed what is on offer, which anyone may be looking at. */
export function announceEvent({ bus }: Platform, topic: Topic): void {
  bus.publish("everyone", { type: "changed", topics: [topic] });
}

/**
 * A student has taken or left a place. Only they and the branch's staff hear of it:
 * telling everyone would cost a request from every open app for each booking.
 */
export async function announcePlace(
  { db, bus }: Platform,
  topic: Topic,
  studentId: string,
  branchId: string,
): Promise<void> {
  const staff = await db
    .select({ id: profiles.id })
    .from(profiles)
    .where(and(eq(profiles.branch_id, branchId), eq(profiles.role, "counsellor")));
  bus.publish([studentId, ...staff.map(({ id }) => id)], { type: "changed", topics: [topic] });
}
