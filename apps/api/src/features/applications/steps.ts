import type { Application } from "@overseas/domain/applications/application";
import type { addStep } from "@overseas/domain/applications/endpoints";
import { daysSince } from "@overseas/domain/applications/moment";
import { isUnfinished } from "@overseas/domain/applications/step";
import type { Step } from "@overseas/domain/applications/step";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { eq } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { forbidden, notFound } from "../../platform/refusal.ts";
import { refuseClash } from "../../platform/refuse-clash.ts";
import { recordChange } from "./record-change.ts";
import { refuseIfClosed, stale } from "./refusals.ts";
import {
  addToTimeline,
  refuseTimeWithoutDate,
  requirePlace,
  setFields,
  setState,
  summary,
} from "./revise-step.ts";
import type { StepEdit } from "./revise-step.ts";
import type { Author, Revision } from "./revision.ts";
import { steps } from "./tables.ts";

/** The step's event shares its id, so that the same request sent again adds nothing. */
export function createStep(
  platform: Platform,
  author: Author,
  id: string,
  { kind = "task", ...fields }: BodyOf<typeof addStep>,
): Promise<Application> {
  return recordChange(platform, author, { id, eventId: fields.id }, (revision) => {
    refuseTimeWithoutDate(fields);
    refuseIfClosed(revision.application);
    const step = revision.addStep({ kind, ...fields });
    requirePlace(revision.application, step);
    addToTimeline(revision, step);
  });
}

async function recordStepChange(
  platform: Platform,
  author: Author,
  stepId: string,
  revise: (revision: Revision, step: Step) => void,
): Promise<Application> {
  const [application] = await platform.db
    .select({ id: steps.application_id })
    .from(steps)
    .where(eq(steps.id, stepId));
  // The same words as for someone else's step.
  if (!application) throw notFound("application");
  return recordChange(platform, author, application, (revision) => {
    refuseIfClosed(revision.application);
    revise(revision, onlyRow(revision.application.steps.filter(({ id }) => id === stepId)));
  });
}

function refuseWrongRole({ role }: Author, step: Step, { state, ...fields }: StepEdit): void {
  if (role === "counsellor" && state === "claimed" && step.state !== "claimed") {
    throw forbidden("Only the student can claim a step");
  }
  const isClaimOrUndo = Object.keys(fields).length === 0 && state !== "done" && state !== "dropped";
  if (role === "student" && !(step.owner === "student" && isClaimOrUndo)) {
    throw forbidden("You can only mark your own step as done, or undo that");
  }
}

export function changeStep(
  platform: Platform,
  author: Author,
  stepId: string,
  { was, note, ...edit }: StepEdit,
): Promise<Application> {
  return recordStepChange(platform, author, stepId, (revision, step) => {
    refuseWrongRole(author, step, edit);
    refuseClash(summary(step), was);
    const { state = step.state, ...fields } = edit;
    const fieldsNote = state === step.state ? note : null;
    // Only an unfinished step's fields change: so after a reopening, and before a finish.
    if (isUnfinished({ state })) {
      setFields(revision, setState(revision, step, state, note), fields, fieldsNote);
    } else {
      setState(revision, setFields(revision, step, fields, fieldsNote), state, note);
    }
  });
}

/** Once a day is all that the wait can tell apart, so a second tap adds nothing. */
export function markChased(
  platform: Platform,
  author: Author,
  stepId: string,
): Promise<Application> {
  return recordStepChange(platform, author, stepId, (revision, step) => {
    if (step.state !== "open") throw stale();
    if (step.chased_at && daysSince(step.chased_at, revision.moment) === 0) return;
    revision.changeStep(step, { chased_at: revision.moment.at });
    revision.record({ kind: "step_chased", detail: { step: summary(step) } });
  });
}
