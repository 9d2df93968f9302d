import type { Application } from "@overseas/domain/applications/application";
import type { editApplication } from "@overseas/domain/applications/endpoints";
import { hasEverMoved } from "@overseas/domain/applications/history";
import { findTwin } from "@overseas/domain/applications/twins";
import { editBetween } from "@overseas/domain/contract/edit";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { eq } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict } from "../../platform/refusal.ts";
import { refuseClash } from "../../platform/refuse-clash.ts";
import { transact } from "../../platform/transaction.ts";
import { requireInstitute } from "../institutes/service.ts";
import { institutes } from "../institutes/tables.ts";
import { forgetSubject } from "../notices/settle-notices.ts";
import { requireApplicant } from "./application-access.ts";
import { loadApplication } from "./load-applications.ts";
import { recordChange } from "./record-change.ts";
import { refuseBadIntake, refuseIfClosed, refuseTwin } from "./refusals.ts";
import type { Author, Revision } from "./revision.ts";
import { announce } from "./save-revisions.ts";
import { applications } from "./tables.ts";

async function instituteName(tx: Db, id: string): Promise<string> {
  const rows = await tx
    .select({ name: institutes.name })
    .from(institutes)
    .where(eq(institutes.id, id));
  return onlyRow(rows).name;
}

async function recordDetails(tx: Db, revision: Revision, note?: string | null): Promise<void> {
  const sides = [revision.before, revision.application];
  const isSameInstitute = revision.before.institute_id === revision.application.institute_id;
  const details = [];
  for (const { course, intake, institute_id } of sides) {
    const institute_name = isSameInstitute ? undefined : await instituteName(tx, institute_id);
    details.push({ course, intake, institute_name });
  }
  const [before, after] = details;
  revision.record({ kind: "details_changed", note, detail: { before, after } });
}

/** A student's edit is on the timeline too, so that a move prepared before it is refused as stale. */
export function editDetails(
  platform: Platform,
  author: Author,
  id: string,
  { was, note, ...wanted }: BodyOf<typeof editApplication>,
): Promise<Application> {
  return recordChange(platform, author, { id }, async (revision, tx) => {
    const { application, before, moment } = revision;
    const { institute_id, course, intake } = before;
    const { was: _, ...changes } = editBetween(before, wanted);
    if (hasEverMoved(before) && author.role === "student") {
      throw conflict(
        "already_moved",
        "This is no longer a draft. Ask your counsellor to change it",
      );
    }
    if (hasEverMoved(before) && changes.institute_id) {
      throw conflict("already_moved", "Start a new application for another institute");
    }
    refuseIfClosed(before);
    refuseClash({ institute_id, course, intake }, was);
    if (changes.intake) refuseBadIntake(changes.intake, moment);
    if (changes.institute_id) await requireInstitute(tx, changes.institute_id);

    Object.assign(application, changes);
    const isOnlyRespelt = findTwin([before], application);
    if (!isOnlyRespelt) await refuseTwin(tx, application);

    const staffNote = author.role === "counsellor" ? note : null;
    if (Object.keys(changes).length > 0) await recordDetails(tx, revision, staffNote);
    else if (staffNote) revision.record({ kind: "note", note: staffNote });
  });
}

export function discardDraft(platform: Platform, author: Author, id: string): Promise<void> {
  return transact(platform, async (tx) => {
    const student = await requireApplicant(tx, author, id, { lock: true });
    if (hasEverMoved(await loadApplication(tx, currentMoment(platform), student.id, id))) {
      throw conflict("already_moved", "This is no longer a draft. It can be withdrawn instead");
    }
    await tx.delete(applications).where(eq(applications.id, id));
    await forgetSubject(platform, tx, { kind: "application", id, student_id: student.id });
    announce(platform, tx, student, id);
  });
}
