import type {
  Application,
  StatusEvent,
  StepSummary,
} from "@overseas/domain/applications/application";
import type { addStep, editStep } from "@overseas/domain/applications/endpoints";
import { MAX_CONDITIONS, MAX_UNFINISHED_STEPS } from "@overseas/domain/applications/limits";
import { daysSince } from "@overseas/domain/applications/moment";
import { isUnfinished } from "@overseas/domain/applications/step";
import type { Step } from "@overseas/domain/applications/step";
import { editBetween } from "@overseas/domain/contract/edit";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { eq } from "drizzle-orm";
import type { Platform } from "../../platform/platform.ts";
import { badFields, conflict, forbidden, notFound } from "../../platform/refusal.ts";
import { refuseClash } from "../../platform/refuse-clash.ts";
import { onlyRow } from "../../platform/database.ts";
import { recordChange } from "./record-change.ts";
import { refuseIfClosed, refuseWithoutOffer, stale } from "./refusals.ts";
import type { Author, Revision, StoredApplication } from "./revision.ts";
import { steps } from "./tables.ts";

type State = Step["state"];
type StepEdit = BodyOf<typeof editStep>;
type StepFields = Omit<StepEdit, "state" | "note" | "was">;

/** From which state to which each side may take a step, and what the timeline calls that. */
const TRANSITIONS: Record<
  Author["role"],
  Partial<Record<`${State} ${State}`, StatusEvent["kind"]>>
> = {
  student: {
    "open claimed": "step_done",
    "claimed open": "step_reopened",
  },
  counsellor: {
    "open done": "step_done",
    "open dropped": "step_dropped",
    "claimed done": "step_confirmed",
    "claimed open": "step_returned",
    "claimed dropped": "step_dropped",
    "done open": "step_reopened",
    "dropped open": "step_reopened",
  },
};

function summary({ text, owner, due_on, due_time, state }: Step): StepSummary {
  return { text, owner, due_on, due_time, state };
}

function refuseTimeWithoutDate({ due_on, due_time }: StepFields): void {
  if (due_time && !due_on) throw badFields({ due_time: "Give a date to go with the time" });
}

/** Refuses a step, just added or reopened, for which the application has no place. */
function requirePlace(application: StoredApplication, { kind, usual_for }: Step): void {
  if (usual_for && usual_for !== application.status) {
    throw conflict("settled", "This step belongs to another status");
  }
  if (application.steps.filter(isUnfinished).length > MAX_UNFINISHED_STEPS) {
    throw conflict(
      "too_many",
      `An application can have at most ${MAX_UNFINISHED_STEPS} unfinished steps`,
    );
  }
  if (kind === "task") return;
  refuseWithoutOffer(application);
  const { length } = application.steps.filter(
    (step) => step.kind === kind && step.state !== "dropped",
  );
  if (kind !== "condition" && length > 1) {
    throw conflict("settled", "The offer has another step for this now");
  }
  if (length > MAX_CONDITIONS) {
    throw conflict("too_many", `An offer can have at most ${MAX_CONDITIONS} conditions`);
  }
}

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
    revision.record({ id: step.id, kind: "step_set", detail: { step: summary(step) } });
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

function setState(revision: Revision, step: Step, state: State, note: StepEdit["note"]): Step {
  if (state === step.state) return step;
  const { application, author } = revision;
  const kind = TRANSITIONS[author.role][`${step.state} ${state}`];
  if (!kind) throw stale();
  if (kind === "step_returned" && !note) throw badFields({ note: "Say what is still to be done" });

  const returned_reason = kind === "step_returned" ? note : null;
  const changed = revision.changeStep(step, { ...revision.entering(state), returned_reason });
  if (!isUnfinished(step)) requirePlace(application, changed);
  const detail: StatusEvent["detail"] = { step: summary(changed) };
  // A reply that is open again has not been given.
  if (step.kind === "reply" && state === "open" && application.offer?.choice) {
    application.offer = { ...application.offer, choice: null };
    detail.choice = null;
  }
  revision.record({ kind, note, detail });
  return changed;
}

function setFields(
  revision: Revision,
  step: Step,
  fields: StepFields,
  note: StepEdit["note"],
): Step {
  const { was, ...changes } = editBetween(step, fields);
  if (Object.keys(changes).length === 0) return step;
  if (!isUnfinished(step)) throw conflict("finished", "This step is finished. Reopen it first");
  refuseTimeWithoutDate({ due_on: step.due_on, ...changes });

  // A new owner starts afresh, except that a student's choice stays with the counsellor.
  const isChoice = step.kind === "reply" && step.state === "claimed";
  const afresh = changes.owner && !isChoice ? revision.entering("open") : {};
  const changed = revision.changeStep(step, { ...changes, ...afresh });
  const detail = { step: summary(changed), step_before: summary(step) };
  revision.record({ kind: "step_changed", note, detail });
  return changed;
}

function refuseWrongRole({ role }: Author, step: Step, { state, ...fields }: StepEdit): void {
  if (role === "counsellor") {
    if (state === "claimed" && step.state !== "claimed")
      throw forbidden("Only the student can claim a step");
  } else if (
    step.owner !== "student" ||
    Object.keys(fields).length > 0 ||
    (state && !isUnfinished({ state }))
  ) {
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
    if (isUnfinished({ state }))
      setFields(revision, setState(revision, step, state, note), fields, fieldsNote);
    else setState(revision, setFields(revision, step, fields, fieldsNote), state, note);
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
