import type { List, ParsedRequestOf } from "@overseas/domain/contract/endpoint";
import { canCancel, hasStarted } from "@overseas/domain/visits/booking-rules";
import type { listVisits } from "@overseas/domain/visits/endpoints";
import type { Visit } from "@overseas/domain/visits/visit";
import { subDays } from "date-fns/subDays";
import { and, count, eq, gt, gte, inArray, or, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { pageOf, readCursor } from "../../platform/cursor.ts";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { profiles } from "../profiles/tables.ts";
import { EVENT_PAGE_SIZE, eventCursorKey } from "../branch-events/branch-events.ts";
import { branches } from "../branches/tables.ts";
import { institutes } from "../institutes/tables.ts";
import { localStart } from "./slot-times.ts";
import { visits, visitSlots } from "./tables.ts";

/**
 * Random ids do not compress, so a page is cut by what it holds. These are generous
 * figures for the gzipped bytes of each part, and the fullest visit fits a page alone.
 */
const SENT_BYTES = { page: 18_000, visit: 130, slot: 34, attendee: 110 };

/** Who holds a slot, or held it when its visit was cancelled. */
export const attendeeId = sql`coalesce(${visitSlots.student_id}, ${visitSlots.cancelled_for})`;

/** Unlike a test of `attendeeId`, this can use the indexes. */
export function bookedBy(studentId: string): SQL | undefined {
  return or(eq(visitSlots.student_id, studentId), eq(visitSlots.cancelled_for, studentId));
}

type Heading = Omit<Visit, "institute" | "slots">;

function isHost(actor: Actor, { branch_id }: Heading): boolean {
  return actor.role === "counsellor" && actor.branch_id === branch_id;
}

interface Counted {
  visit: Heading;
  institute: Visit["institute"];
  slots: number;
  attendees: number;
}

function selectVisits(db: Db, where: SQL | undefined, shownSlots?: SQL): Promise<Counted[]> {
  const counts = db
    .select({ slots: count().as("slots"), attendees: count(attendeeId).as("attendees") })
    .from(visitSlots)
    .where(and(eq(visitSlots.visit_id, visits.id), shownSlots))
    .as("counts");
  return db
    .select({
      visit: {
        id: visits.id,
        branch_id: visits.branch_id,
        institute_id: visits.institute_id,
        date: visits.date,
        status: visits.status,
        branch_name: branches.name,
        branch_phone: branches.phone,
        time_zone: branches.time_zone,
      },
      institute: {
        id: institutes.id,
        name: institutes.name,
        destination: institutes.destination,
        city: institutes.city,
      },
      slots: counts.slots,
      attendees: counts.attendees,
    })
    .from(visits)
    .innerJoin(branches, eq(branches.id, visits.branch_id))
    .innerJoin(institutes, eq(institutes.id, visits.institute_id))
    .crossJoinLateral(counts)
    .where(where)
    .orderBy(visits.date, visits.id)
    .limit(EVENT_PAGE_SIZE + 1);
}

function howManyFit(actor: Actor, rows: Counted[]): number {
  let bytes = 0;
  const firstOver = rows.findIndex(({ visit, slots, attendees }) => {
    bytes += SENT_BYTES.visit + slots * SENT_BYTES.slot;
    if (isHost(actor, visit)) bytes += attendees * SENT_BYTES.attendee;
    return bytes > SENT_BYTES.page;
  });
  return firstOver === -1 ? EVENT_PAGE_SIZE : Math.max(firstOver, 1);
}

/** Every answer about visits is made here, so this alone decides who learns a slot's holder. */
async function withSlots(
  { db, now }: Platform,
  actor: Actor,
  rows: Counted[],
  shownSlots?: SQL,
): Promise<Visit[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ visit }) => visit.id);
  const hostedIds = rows.flatMap(({ visit }) => (isHost(actor, visit) ? visit.id : []));
  const slotRows = await db
    .select({ slot: visitSlots, full_name: profiles.full_name, phone: profiles.phone })
    .from(visitSlots)
    .leftJoin(profiles, and(inArray(visitSlots.visit_id, hostedIds), eq(profiles.id, attendeeId)))
    .where(and(inArray(visitSlots.visit_id, ids), shownSlots))
    .orderBy(visitSlots.starts_at);
  const slotsByVisit = Map.groupBy(slotRows, ({ slot }) => slot.visit_id);
  const at = now();

  return rows.map(({ visit, institute }) => {
    const hosts = isHost(actor, visit);
    const slots = (slotsByVisit.get(visit.id) ?? []).map(
      ({ slot: { student_id, cancelled_for, ...slot }, ...attendee }) => ({
        ...slot,
        local_start: localStart(slot.starts_at, visit.time_zone),
        student_id: hosts || student_id === actor.id ? student_id : null,
        taken: student_id !== null,
        attendee: hosts && (student_id ?? cancelled_for) ? attendee : null,
        was_mine: cancelled_for === actor.id,
        started: hasStarted(slot.starts_at, at),
        can_cancel: student_id === actor.id && canCancel(slot.starts_at, at),
      }),
    );
    return { ...visit, institute, slots };
  });
}

export async function loadVisit(platform: Platform, actor: Actor, id: string): Promise<Visit> {
  const rows = await selectVisits(platform.db, eq(visits.id, id));
  return onlyRow(await withSlots(platform, actor, rows));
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
  // Without other people's slots, a student's own sessions stay the same whoever else books.
  const ownSlots = mine === "true" ? bookedBy(actor.id) : undefined;
  const booked = platform.db.select({ id: visitSlots.visit_id }).from(visitSlots).where(ownSlots);
  const where = and(
    from ? gte(visits.date, from) : upcoming,
    branch_id ? eq(visits.branch_id, branch_id) : undefined,
    ownSlots && inArray(visits.id, booked),
    after && sql`(${visits.date}, ${visits.id}) > (${after[0]}, ${after[1]})`,
  );
  const rows = await selectVisits(platform.db, where, ownSlots);
  const { items, next } = pageOf(rows, howManyFit(actor, rows), ({ visit }) => [
    visit.date,
    visit.id,
  ]);
  return { items: await withSlots(platform, actor, items, ownSlots), next };
}
