import type { List, ParsedRequestOf } from "@overseas/domain/contract/endpoint";
import { canCancel, hasStarted } from "@overseas/domain/visits/booking-rules";
import type { listVisits } from "@overseas/domain/visits/endpoints";
import type { Visit } from "@overseas/domain/visits/visit";
import { subDays } from "date-fns/subDays";
import { and, eq, gt, gte, inArray, or, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { pageOf, readCursor } from "../../platform/cursor.ts";
import { onlyRow } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { profiles } from "../profiles/tables.ts";
import { EVENT_PAGE_SIZE, eventCursorKey } from "../branch-events/branch-events.ts";
import { branches } from "../branches/tables.ts";
import { institutes } from "../institutes/tables.ts";
import { localStart } from "./slot-times.ts";
import { visits, visitSlots } from "./tables.ts";

/** Every answer about visits is made here, so this alone decides who learns a slot's holder. */
async function selectVisits(
  { db, now }: Platform,
  actor: Actor,
  where: SQL | undefined,
): Promise<Visit[]> {
  const rows = await db
    .select({
      id: visits.id,
      branch_id: visits.branch_id,
      institute_id: visits.institute_id,
      date: visits.date,
      status: visits.status,
      branch_name: branches.name,
      time_zone: branches.time_zone,
      institute: {
        id: institutes.id,
        name: institutes.name,
        destination: institutes.destination,
        city: institutes.city,
      },
    })
    .from(visits)
    .innerJoin(branches, eq(branches.id, visits.branch_id))
    .innerJoin(institutes, eq(institutes.id, visits.institute_id))
    .where(where)
    .orderBy(visits.date, visits.id)
    .limit(EVENT_PAGE_SIZE + 1);
  if (rows.length === 0) return [];

  const isHost = ({ branch_id }: Pick<Visit, "branch_id">): boolean =>
    actor.role === "counsellor" && actor.branch_id === branch_id;
  const hostedIds = rows.filter(isHost).map(({ id }) => id);
  const slotRows = await db
    .select({ slot: visitSlots, full_name: profiles.full_name, phone: profiles.phone })
    .from(visitSlots)
    .leftJoin(
      profiles,
      and(inArray(visitSlots.visit_id, hostedIds), eq(profiles.id, visitSlots.student_id)),
    )
    .where(
      inArray(
        visitSlots.visit_id,
        rows.map(({ id }) => id),
      ),
    )
    .orderBy(visitSlots.starts_at);
  const slotsByVisit = Map.groupBy(slotRows, ({ slot }) => slot.visit_id);
  const at = now();

  return rows.map((visit) => {
    const hosts = isHost(visit);
    const slots = (slotsByVisit.get(visit.id) ?? []).map(
      ({ slot: { student_id, cancelled_for, ...slot }, ...attendee }) => ({
        ...slot,
        local_start: localStart(slot.starts_at, visit.time_zone),
        student_id: hosts || student_id === actor.id ? student_id : null,
        taken: student_id !== null,
        attendee: hosts && student_id ? attendee : null,
        was_mine: cancelled_for === actor.id,
        started: hasStarted(slot.starts_at, at),
        can_cancel: student_id === actor.id && canCancel(slot.starts_at, at),
      }),
    );
    return { ...visit, slots };
  });
}

export async function loadVisit(platform: Platform, actor: Actor, id: string): Promise<Visit> {
  return onlyRow(await selectVisits(platform, actor, eq(visits.id, id)));
}

export async function loadVisits(
  platform: Platform,
  actor: Actor,
  { branch_id, from, mine, cursor }: ParsedRequestOf<typeof listVisits>["query"],
): Promise<List<Visit>> {
  const after = readCursor(cursor, eventCursorKey);
  const now = platform.now();
  const upcoming = and(
    // Implied by the next line in any zone, but it lets the index skip the past.
    gte(visits.date, subDays(now, 2).toISOString().slice(0, 10)),
    gt(visits.listed_until, now.toISOString()),
  );
  const booked = platform.db
    .select({ id: visitSlots.visit_id })
    .from(visitSlots)
    .where(or(eq(visitSlots.student_id, actor.id), eq(visitSlots.cancelled_for, actor.id)));
  const where = and(
    from ? gte(visits.date, from) : upcoming,
    branch_id ? eq(visits.branch_id, branch_id) : undefined,
    mine === "true" ? inArray(visits.id, booked) : undefined,
    after && sql`(${visits.date}, ${visits.id}) > (${after[0]}, ${after[1]})`,
  );
  return pageOf(await selectVisits(platform, actor, where), EVENT_PAGE_SIZE, ({ date, id }) => [
    date,
    id,
  ]);
}
