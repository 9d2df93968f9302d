import type { StatusEvent } from "@overseas/domain/applications/application";
import { isNews } from "@overseas/domain/applications/history";
import { MAX_EVENTS } from "@overseas/domain/applications/limits";
import { isUnfinished } from "@overseas/domain/applications/step";
import { eq } from "drizzle-orm";
import type { PgInsertValue } from "drizzle-orm/pg-core";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict } from "../../platform/refusal.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { notify } from "../notices/notify.ts";
import { audienceOf } from "../profiles/student-access.ts";
import type { StudentLink } from "../profiles/student-access.ts";
import type { Revision } from "./revision.ts";
import { applications, offers, statusEvents, steps } from "./tables.ts";

/** Moving and taking back could go on for ever, so taking back has a limit too, a little further on. */
const ROOM_TO_TAKE_BACK = 100;

/** The limit never blocks what brings an application to its end. */
function fitsTimeline({ seq, kind, detail }: StatusEvent): boolean {
  if (kind === "moved" || (detail.step && !isUnfinished(detail.step))) return true;
  return seq <= MAX_EVENTS + (kind === "taken_back" ? ROOM_TO_TAKE_BACK : 0);
}

/** For rows whose ids a client may have chosen. */
async function insertNew<Table extends typeof applications | typeof statusEvents | typeof steps>(
  tx: Db,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  const written = await tx
    .insert(table)
    .values(rows)
    .onConflictDoNothing({ target: table.id })
    .returning({ id: table.id });
  if (written.length < rows.length) throw conflict("id_taken", "That id is already in use");
}

async function writeSteps(tx: Db, { before, application }: Revision): Promise<void> {
  const stored = new Map(before.steps.map((step) => [step.id, step]));
  const changed = application.steps.filter((step) => step !== stored.get(step.id));
  for (const step of changed.filter(({ id }) => stored.has(id))) {
    await tx.update(steps).set(step).where(eq(steps.id, step.id));
  }
  const added = changed.filter(({ id }) => !stored.has(id));
  await insertNew(tx, steps, added);
}

async function writeOffer(tx: Db, { before, application: { id, offer } }: Revision): Promise<void> {
  if (offer === before.offer) return;
  if (!offer) await tx.delete(offers).where(eq(offers.application_id, id));
  else if (before.offer) await tx.update(offers).set(offer).where(eq(offers.application_id, id));
  else await tx.insert(offers).values({ ...offer, application_id: id });
}

async function write(tx: Db, revision: Revision): Promise<void> {
  const { before, application, newEvents } = revision;
  // What follows from the first event, such as the step that comes after a finished one, goes with it.
  if (!newEvents.slice(0, 1).every(fitsTimeline)) {
    throw conflict("timeline_full", `A timeline holds at most ${MAX_EVENTS} entries`);
  }
  if (before.events.length === 0) await insertNew(tx, applications, [application]);
  else await tx.update(applications).set(application).where(eq(applications.id, application.id));
  await insertNew(tx, statusEvents, newEvents);
  await writeSteps(tx, revision);
  await writeOffer(tx, revision);
}

/** Tells both sides' open apps, once the transaction has committed. */
export function announce(
  { bus }: Platform,
  tx: Transaction,
  student: StudentLink,
  id: string,
): void {
  tx.afterCommit(() =>
    bus.publish(audienceOf(student), { type: "application", id, student_id: student.id }),
  );
}

/**
 * The one way in which applications are written. Call it under the student's lock.
 * The other side gets a notice of each application, and one push, about the first.
 */
export async function saveRevisions(
  platform: Platform,
  tx: Transaction,
  student: StudentLink,
  revisions: readonly Revision[],
): Promise<void> {
  for (const revision of revisions.filter(({ newEvents }) => newEvents.length > 0)) {
    const { id } = revision.application;
    await write(tx, revision);
    announce(platform, tx, student, id);

    const news = revision.newEvents.filter(isNews).map(({ seq }) => seq);
    if (news.length === 0) continue;
    const lines = { first: Math.min(...news), last: Math.max(...news) };
    await notify(platform, tx, revision.author, [
      { kind: "application", id, student_id: student.id, lines },
    ]);
  }
}
