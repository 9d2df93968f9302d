import type { Application } from "@overseas/domain/applications/application";
import type { Db } from "../../platform/database.ts";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import { transact } from "../../platform/transaction.ts";
import { requireApplicant } from "./application-access.ts";
import { loadApplication } from "./load-applications.ts";
import { Revision } from "./revision.ts";
import type { Author } from "./revision.ts";
import { saveRevisions } from "./save-revisions.ts";

/**
 * Changes a stored application. `revise` sees it under the student's lock, and may return
 * revisions of the student's other applications, which commit with it or not at all.
 * Repeating an `eventId` returns the application as it stands.
 */
export function recordChange(
  platform: Platform,
  author: Author,
  { id, eventId }: { id: string; eventId?: string },
  revise: (revision: Revision, tx: Db) => void | Promise<Revision[] | void>,
): Promise<Application> {
  return transact(platform, async (tx) => {
    const student = await requireApplicant(tx, author, id, { lock: true });
    const moment = currentMoment(platform);
    const application = await loadApplication(tx, moment, student.id, id);
    if (application.events.some((event) => event.id === eventId)) return application;

    const revision = new Revision(application, author, moment);
    const others = (await revise(revision, tx)) ?? [];
    await saveRevisions(platform, tx, student, [revision, ...others]);
    return loadApplication(tx, moment, student.id, id);
  });
}
