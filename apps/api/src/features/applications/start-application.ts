import { randomUUID } from "node:crypto";
import type { Application } from "@overseas/domain/applications/application";
import type { refileApplication, startApplication } from "@overseas/domain/applications/endpoints";
import { hasRefusedVisa, standingMoves } from "@overseas/domain/applications/history";
import { MAX_APPLICATIONS } from "@overseas/domain/applications/limits";
import { offerStep, offerTerms } from "@overseas/domain/applications/offer";
import { isFinal, STATUS_PATH } from "@overseas/domain/applications/status";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { eq } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields, conflict, forbidden } from "../../platform/refusal.ts";
import { transact } from "../../platform/transaction.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { requireInstitute } from "../institutes/service.ts";
import { requireStudent, studentMeant } from "../profiles/student-access.ts";
import type { StudentLink } from "../profiles/student-access.ts";
import { requireApplicant } from "./application-access.ts";
import { loadApplication } from "./load-applications.ts";
import { applyMove } from "./moves.ts";
import { refuseBadOffer } from "./offers.ts";
import { refuseBadIntake, refuseTwin } from "./refusals.ts";
import { Revision } from "./revision.ts";
import type { Author } from "./revision.ts";
import { saveRevisions } from "./save-revisions.ts";
import { applications } from "./tables.ts";

type Start = BodyOf<typeof startApplication>;

/** Under the student's lock: makes a draft, lets `advance` take it further, and saves it. A repeated `id` makes nothing. */
async function create(
  platform: Platform,
  tx: Transaction,
  { author, student }: { author: Author; student: StudentLink },
  {
    id = randomUUID(),
    previous_application_id: previousId,
    ...choice
  }: Omit<Start, "student_id" | "status" | "offer">,
  advance: (revision: Revision) => Promise<void>,
): Promise<Application> {
  const moment = currentMoment(platform);
  const existing = await tx
    .select({ id: applications.id, status: applications.status })
    .from(applications)
    .where(eq(applications.student_id, student.id));
  if (existing.some((other) => other.id === id)) return loadApplication(tx, moment, student.id, id);
  if (previousId && !existing.some((other) => other.id === previousId && isFinal(other.status))) {
    throw badFields({ previous_application_id: "Apply again only after a refusal or withdrawal" });
  }

  const revision = Revision.ofNewDraft(
    { ...choice, id, student_id: student.id, previous_application_id: previousId ?? null },
    author,
    moment,
  );
  await refuseTwin(tx, revision.application);
  if (existing.length >= MAX_APPLICATIONS) {
    throw conflict("too_many", `A student can have at most ${MAX_APPLICATIONS} applications`);
  }
  await advance(revision);
  await saveRevisions(platform, tx, student, [revision]);
  return loadApplication(tx, moment, student.id, id);
}

/** Starts a draft. One that is already under way gets every move up to its status, in order. */
export async function enterApplication(
  platform: Platform,
  author: Author,
  { student_id, status = "draft", offer, ...choice }: Start,
): Promise<Application> {
  if (author.role === "student" && status !== "draft") {
    throw forbidden("Only a counsellor can set a status");
  }
  const path = STATUS_PATH.slice(1, STATUS_PATH.indexOf(status) + 1);
  refuseBadOffer(offer, path);

  return transact(platform, async (tx) => {
    const student = await requireStudent(tx, author, studentMeant(author, student_id), {
      lock: true,
    });
    return create(platform, tx, { author, student }, choice, async (revision) => {
      refuseBadIntake(choice.intake, revision.moment);
      await requireInstitute(tx, choice.institute_id);
      for (const to_status of path) await applyMove(tx, revision, { to_status, offer });
    });
  });
}

/** Gives the new application the refused one's offer, with its deposit and conditions as the refusal found them. */
async function carryOffer(tx: Db, revision: Revision, refused: Application): Promise<void> {
  await applyMove(tx, revision, { to_status: "offer_received", offer: offerTerms(refused) });
  const { application } = revision;
  // The deposit's own step comes along below, paid or not.
  const fresh = offerStep(application, "deposit");
  application.steps = application.steps.filter((step) => step !== fresh);

  const dropped = standingMoves(refused.events).at(-1)?.detail.settled ?? [];
  const carried = refused.steps
    .map((step) => dropped.find(({ id }) => id === step.id) ?? step)
    .filter(
      ({ kind, state }) => (kind === "deposit" || kind === "condition") && state !== "dropped",
    );
  for (const { id, ...step } of carried) revision.addStep(step);
}

export function refile(
  platform: Platform,
  author: Author,
  refusedId: string,
  { id, intake, status = "visa_filed", note }: BodyOf<typeof refileApplication>,
): Promise<Application> {
  return transact(platform, async (tx) => {
    const student = await requireApplicant(tx, author, refusedId, { lock: true });
    const refused = await loadApplication(tx, currentMoment(platform), student.id, refusedId);
    if (!hasRefusedVisa(refused)) {
      throw conflict("not_refused", "Only an application whose visa was refused can be refiled");
    }

    const choice = {
      id,
      institute_id: refused.institute_id,
      course: refused.course,
      intake: intake ?? refused.intake,
      previous_application_id: refusedId,
    };
    return create(platform, tx, { author, student }, choice, async (revision) => {
      if (choice.intake !== refused.intake) refuseBadIntake(choice.intake, revision.moment);
      await applyMove(tx, revision, { to_status: "submitted" });
      await carryOffer(tx, revision, refused);
      if (status === "visa_filed") await applyMove(tx, revision, { to_status: "offer_accepted" });
      await applyMove(tx, revision, { to_status: status, note });
    });
  });
}
