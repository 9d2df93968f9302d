import { randomUUID } from "node:crypto";
import type {
  Application,
  EventDetail,
  StatusEvent,
} from "@overseas/domain/applications/application";
import type { Moment } from "@overseas/domain/applications/next-step";
import { eq } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { sendPush } from "../notices/send-push.ts";
import { audienceOf } from "../profiles/student-access.ts";
import type { StudentLink } from "../profiles/student-access.ts";
import { requireApplication } from "./application-access.ts";
import { loadApplications } from "./load-applications.ts";
import { applications, statusEvents } from "./tables.ts";

const MAX_EVENTS = 500;

export type Author = Pick<Actor, "id" | "role">;

/** What to write: columns of the application, and the line of history that tells of it. */
export interface Change {
  set?: Partial<Pick<Application, "status" | "next_step" | "course" | "intake" | "institute_id">>;
  event?: { kind: StatusEvent["kind"]; note?: string | null; detail?: EventDetail };
}

/** Tells both sides' open apps, and pushes to the one who did not make the change. */
export async function announceChange(
  platform: Platform,
  author: Author,
  student: StudentLink,
  id: string,
  { push }: { push: boolean },
): Promise<void> {
  platform.bus.publish(audienceOf(student), { type: "application", id, student_id: student.id });
  const other = author.id === student.id ? student.counsellor_id : student.id;
  if (push && other)
    await sendPush(platform, other, { kind: "application", id, student_id: student.id });
}

/**
 * The one way in which an application changes. `decide` sees it under the
 * student's lock, and its change and event commit together. Repeating an
 * `eventId` returns the application as it stands.
 */
export async function recordChange(
  platform: Platform,
  author: Author,
  { id, eventId = randomUUID() }: { id: string; eventId?: string },
  decide: (application: Application, moment: Moment, tx: Db) => Change | Promise<Change>,
): Promise<Application> {
  const { application, student, change } = await platform.db.transaction(async (tx) => {
    const found = await requireApplication(tx, author, id, { lock: true });
    const { status, events } = found.application;
    if (events.some((event) => event.id === eventId)) return { ...found, change: undefined };

    const moment = currentMoment(platform);
    const { set, event } = await decide(found.application, moment, tx);
    if (!set && !event) return { ...found, change: undefined };
    if (event) {
      if (events.length >= MAX_EVENTS) {
        throw conflict("timeline_full", `A timeline holds at most ${MAX_EVENTS} entries`);
      }
      const written = await tx
        .insert(statusEvents)
        .values({
          ...event,
          note: event.note || null,
          id: eventId,
          application_id: id,
          seq: events.length + 1,
          from_status: status,
          to_status: set?.status ?? status,
          by_id: author.id,
          at: moment.at,
        })
        .onConflictDoNothing({ target: statusEvents.id })
        .returning({ id: statusEvents.id });
      if (written.length === 0) throw conflict("id_taken", "That id is already in use");
    }
    await tx
      .update(applications)
      .set({ ...set, updated_at: moment.at })
      .where(eq(applications.id, id));
    const changed = onlyRow(await loadApplications(tx, found.student.id, id));
    return { application: changed, student: found.student, change: { push: event !== undefined } };
  });
  if (change) await announceChange(platform, author, student, id, change);
  return application;
}
