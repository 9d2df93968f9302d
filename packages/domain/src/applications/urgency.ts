import { daysSince, daysUntil } from "./moment.ts";
import type { Moment } from "./moment.ts";
import { isUndecided, pendingChoice } from "./offer.ts";
import type { Standing } from "./offer.ts";
import type { Status } from "./status.ts";
import { isUnfinished } from "./step.ts";
import type { Step } from "./step.ts";

/** Most pressing first. `soon` is today and tomorrow; `week` is the rest of the next 7 days. */
export const AGENDA_GROUPS = ["overdue", "soon", "to_confirm", "week", "quiet", "later"] as const;
export type AgendaGroup = (typeof AGENDA_GROUPS)[number];

export type Viewer = "student" | "counsellor";

/** How many days an undated step may wait, at each status, before it is worth chasing. */
const QUIET_AFTER_DAYS: Partial<Record<Status, number>> = {
  draft: 7,
  submitted: 42,
  offer_received: 14,
  offer_accepted: 21,
  visa_filed: 42,
};

/** The deposit of an offer that the student has yet to choose: its date is shown, never urged. */
export function awaitsChoice(step: Step, application: Standing): boolean {
  return step.kind === "deposit" && step.state === "open" && isUndecided(application);
}

/** A declined offer asks nothing more of the student. What they have claimed is still to be confirmed. */
export function isSetAside(step: Step, application: Standing): boolean {
  return (
    step.owner === "student" && step.state === "open" && pendingChoice(application) === "decline"
  );
}

/** Whether the step belongs on the student's to-do list, and deserves a reminder. */
export function isAskedOfStudent(step: Step, application: Standing): boolean {
  return (
    step.owner === "student" &&
    step.state === "open" &&
    !isSetAside(step, application) &&
    !awaitsChoice(step, application)
  );
}

function waitBegan(step: Pick<Step, "since" | "chased_at">): string {
  return step.chased_at ?? step.since;
}

/** Days since the step came to its owner, or was last chased. */
export function daysWaited(step: Step, moment: Moment): number {
  return daysSince(waitBegan(step), moment);
}

/** A condition or a deposit may rightly wait for months, so only the others go quiet. */
function hasGoneQuiet(step: Step, { status }: Standing, moment: Moment): boolean {
  if (step.due_on !== null || step.kind === "condition" || step.kind === "deposit") return false;
  return daysWaited(step, moment) >= (QUIET_AFTER_DAYS[status] ?? Infinity);
}

/** Null for a step that is on nobody's agenda: it is finished, or set aside. */
export function agendaGroup(
  step: Step,
  application: Standing,
  moment: Moment,
  viewer: Viewer,
): AgendaGroup | null {
  if (!isUnfinished(step) || isSetAside(step, application)) return null;
  if (viewer === "student" && awaitsChoice(step, application)) return "later";
  const days = step.due_on === null ? Infinity : daysUntil(step.due_on, moment);
  if (days < 0) return "overdue";
  if (days <= 1) return "soon";
  if (step.state === "claimed") return "to_confirm";
  if (days <= 7) return "week";
  return viewer === "counsellor" && hasGoneQuiet(step, application, moment) ? "quiet" : "later";
}

export interface GroupedStep {
  group: AgendaGroup;
  step: Step;
}

/** As much of a grouped step as fixes its place in the order, which a cursor can carry. */
interface StepPlace {
  group: AgendaGroup;
  step: Pick<Step, "application_id" | "seq" | "due_on" | "due_time" | "since" | "chased_at">;
}

/** For dates, times and instants, which sort as text. */
export function earliestFirst(a: string | null, b: string | null): number {
  if (a === b) return 0;
  return b === null || (a !== null && a < b) ? -1 : 1;
}

/** The one order of urgency: by group, then date and time, then the longest wait. No two steps tie. */
export function byUrgency(a: StepPlace, b: StepPlace): number {
  return (
    AGENDA_GROUPS.indexOf(a.group) - AGENDA_GROUPS.indexOf(b.group) ||
    earliestFirst(a.step.due_on, b.step.due_on) ||
    earliestFirst(a.step.due_time, b.step.due_time) ||
    earliestFirst(waitBegan(a.step), waitBegan(b.step)) ||
    earliestFirst(a.step.application_id, b.step.application_id) ||
    a.step.seq - b.step.seq
  );
}

/** The unfinished steps of these applications, most pressing first. */
export function agendaOf<A extends Standing & { steps: readonly Step[] }>(
  applications: readonly A[],
  moment: Moment,
  viewer: Viewer,
): (GroupedStep & { application: A })[] {
  return applications
    .flatMap((application) =>
      application.steps.flatMap((step) => {
        const group = agendaGroup(step, application, moment, viewer);
        return group ? [{ group, step, application }] : [];
      }),
    )
    .sort(byUrgency);
}

/** An application's `next_step`. Both sides get the same one, so it goes by what a student sees. */
export function nextStepOf(
  application: Standing & { steps: readonly Step[] },
  moment: Moment,
): Step | null {
  const steps = agendaOf([application], moment, "student").map(({ step }) => step);
  return steps.find((step) => !awaitsChoice(step, application)) ?? steps[0] ?? null;
}
