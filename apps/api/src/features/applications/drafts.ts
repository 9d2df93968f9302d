import { randomUUID } from "node:crypto";
import type { Application } from "@overseas/domain/applications/application";
import type { editApplication, startApplication } from "@overseas/domain/applications/endpoints";
import { hasEverMoved } from "@overseas/domain/applications/history";
import { defaultNextStep } from "@overseas/domain/applications/next-step";
import { isFinal } from "@overseas/domain/applications/status";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { eq } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields, conflict } from "../../platform/refusal.ts";
import { requireStudent, studentMeant } from "../profiles/student-access.ts";
import { requireInstitute } from "../institutes/service.ts";
import { requireApplication } from "./application-access.ts";
import { loadApplications } from "./load-applications.ts";
import { announceChange, recordChange } from "./record-change.ts";
import type { Author } from "./record-change.ts";
import { applications, statusEvents } from "./tables.ts";

const MAX_APPLICATIONS = 200;

export async function startDraft(
  platform: Platform,
  author: Author,
  { id = randomUUID(), student_id, ...choice }: BodyOf<typeof startApplication>,
): Promise<Application> {
  const { application, student, isNew } = await platform.db.transaction(async (tx) => {
    const owner = await requireStudent(tx, author, studentMeant(author, student_id), {
      lock: true,
    });
    const existing = await tx
      .select({ id: applications.id, status: applications.status })
      .from(applications)
      .where(eq(applications.student_id, owner.id));
    const load = async (): Promise<Application> =>
      onlyRow(await loadApplications(tx, owner.id, id));
    if (existing.some((other) => other.id === id)) {
      return { application: await load(), student: owner, isNew: false };
    }

    if (existing.length >= MAX_APPLICATIONS) {
      throw conflict("too_many", `A student can have at most ${MAX_APPLICATIONS} applications`);
    }
    const previousId = choice.previous_application_id;
    if (previousId && !existing.some((other) => other.id === previousId && isFinal(other.status))) {
      throw badFields({
        previous_application_id: "Apply again only after a refusal or withdrawal",
      });
    }
    await requireInstitute(tx, choice.institute_id);

    const moment = currentMoment(platform);
    const inserted = await tx
      .insert(applications)
      .values({
        ...choice,
        id,
        student_id: owner.id,
        status: "draft",
        next_step: defaultNextStep("draft", moment),
        created_at: moment.at,
        updated_at: moment.at,
      })
      .onConflictDoNothing()
      .returning({ id: applications.id });
    if (inserted.length === 0) throw conflict("id_taken", "That id is already in use");
    await tx.insert(statusEvents).values({
      id: randomUUID(),
      application_id: id,
      seq: 1,
      kind: "created",
      to_status: "draft",
      by_id: author.id,
      at: moment.at,
    });
    return { application: await load(), student: owner, isNew: true };
  });
  if (isNew) await announceChange(platform, author, student, id, { push: true });
  return application;
}

/** A student's edit of their own draft leaves no trace; a counsellor's change of course or intake is history. */
export function editDetails(
  platform: Platform,
  author: Author,
  id: string,
  edit: BodyOf<typeof editApplication>,
): Promise<Application> {
  return recordChange(platform, author, { id }, async (application, _moment, tx) => {
    const before = { course: application.course, intake: application.intake };
    const after = { course: edit.course ?? before.course, intake: edit.intake ?? before.intake };
    const { institute_id = application.institute_id } = edit;
    const instituteChanged = institute_id !== application.institute_id;
    const courseChanged = after.course !== before.course || after.intake !== before.intake;

    if (hasEverMoved(application)) {
      if (author.role === "student") {
        throw conflict(
          "already_moved",
          "This is no longer a draft. Ask your counsellor to change it",
        );
      }
      if (instituteChanged) {
        throw conflict("already_moved", "Start a new application for another institute");
      }
    }
    if (isFinal(application.status)) throw conflict("final", "This application is closed");
    if (!instituteChanged && !courseChanged)
      return edit.note && author.role === "counsellor"
        ? { event: { kind: "note", note: edit.note } }
        : {};
    if (instituteChanged) await requireInstitute(tx, institute_id);

    const set = { ...after, institute_id };
    if (author.role === "student") return { set };
    return { set, event: { kind: "details_changed", note: edit.note, detail: { before, after } } };
  });
}

export async function discardDraft(platform: Platform, author: Author, id: string): Promise<void> {
  const student = await platform.db.transaction(async (tx) => {
    const found = await requireApplication(tx, author, id, { lock: true });
    if (hasEverMoved(found.application)) {
      throw conflict("already_moved", "This is no longer a draft. It can be withdrawn instead");
    }
    await tx.delete(applications).where(eq(applications.id, id));
    return found.student;
  });
  await announceChange(platform, author, student, id, { push: false });
}
