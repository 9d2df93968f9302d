import type { Application } from "@overseas/domain/applications/application";
import type { addApplicationNote } from "@overseas/domain/applications/endpoints";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import { transact } from "../../platform/transaction.ts";
import { markLinesSeen } from "../notices/settle-notices.ts";
import { requireApplicant } from "./application-access.ts";
import { loadApplication } from "./load-applications.ts";
import { recordChange } from "./record-change.ts";
import type { Author } from "./revision.ts";

export function addNote(
  platform: Platform,
  author: Author,
  id: string,
  { id: eventId, note }: BodyOf<typeof addApplicationNote>,
): Promise<Application> {
  return recordChange(platform, author, { id, eventId }, (revision) =>
    revision.record({ id: eventId, kind: "note", note }),
  );
}

/** The mark only rises, so a slow device cannot make old news new again. */
export function markSeen(
  platform: Platform,
  author: Author,
  id: string,
  seq: number,
): Promise<Application> {
  return transact(platform, async (tx) => {
    const student = await requireApplicant(tx, author, id, { lock: true });
    await markLinesSeen(platform, tx, { kind: "application", id, student_id: student.id }, seq);
    return loadApplication(tx, currentMoment(platform), student.id, id);
  });
}
