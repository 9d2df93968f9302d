import type { StatusEvent, StepSummary } from "@overseas/domain/applications/application";
import type { editStep } from "@overseas/domain/applications/endpoints";
import { MAX_CONDITIONS, MAX_UNFINISHED_STEPS } from "@overseas/domain/applications/limits";
import { isUnfinished } from "@overseas/domain/applications/step";
import type { Step } from "@overseas/domain/applications/step";
import { stepAfter } from "@overseas/domain/applications/usual-steps";
import { editBetween } from "@overseas/domain/contract/edit";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { badFields, conflict } from "../../platform/refusal.ts";
import { refuseWithoutOffer, stale } from "./refusals.ts";
import type { Author, Revision, StoredApplication } from "./revision.ts";

type State = Step["state"];
export type StepEdit = BodyOf<typeof editStep>;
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

export function summary({ text, owner, due_on, due_time, state }: Step): StepSummary {
  return { text, owner, due_on, due_time, state };
}

export function refuseTimeWithoutDate({ due_on, due_time }: StepFields): void {
  if (due_time && !due_on) throw badFields({ due_time: "Give a date to go with the time" });
}

/** Refuses a step, just added or reopened, for which the application has no place. */
export function requirePlace(application: StoredApplication, { kind, usual_for }: Step): void {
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

export function addToTimeline(revision: Revision, step: Step): void {
  revision.record({ id: step.id, kind: "step_set", detail: { step: summary(step) } });
}

function addStepAfter(revision: Revision, finished: Step): void {
  const { application } = revision;
  const next = stepAfter(application, finished);
  if (next) addToTimeline(revision, revision.addStep({ ...next, usual_for: application.status }));
}

/** A reply that is asked of the student again has not been given. Returns what the timeline adds. */
function undoChoice({ application }: Revision, step: Step): StatusEvent["detail"] {
  const isAskedAgain = step.kind === "reply" && step.state === "open" && step.owner === "student";
  if (!isAskedAgain || !application.offer?.choice) return {};
  application.offer = { ...application.offer, choice: null };
  return { choice: null };
}

export function setState(
  revision: Revision,
  step: Step,
  state: State,
  note: StepEdit["note"],
): Step {
  if (state === step.state) return step;
  const { application, author } = revision;
  const kind = TRANSITIONS[author.role][`${step.state} ${state}`];
  if (!kind) throw stale();
  if (kind === "step_returned" && !note) throw badFields({ note: "Say what is still to be done" });

  const returned_reason = kind === "step_returned" ? note : null;
  const changed = revision.changeStep(step, { ...revision.entering(state), returned_reason });
  if (!isUnfinished(step)) requirePlace(application, changed);
  const detail = { step: summary(changed), ...undoChoice(revision, changed) };
  revision.record({ kind, note, detail });
  if (!isUnfinished(changed)) addStepAfter(revision, changed);
  return changed;
}

export function setFields(
  revision: Revision,
  step: Step,
  fields: StepFields,
  note: StepEdit["note"],
): Step {
  const { was, ...changes } = editBetween(step, fields);
  if (Object.keys(changes).length === 0) return step;
  if (!isUnfinished(step)) throw conflict("finished", "This step is finished. Reopen it first");
  refuseTimeWithoutDate({ due_on: step.due_on, ...changes });

  const afresh = changes.owner && revision.entering("open");
  const changed = revision.changeStep(step, { ...changes, ...afresh });
  const detail = {
    step: summary(changed),
    step_before: summary(step),
    ...undoChoice(revision, changed),
  };
  revision.record({ kind: "step_changed", note, detail });
  return changed;
}
