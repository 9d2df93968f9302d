import type { Application } from "@overseas/domain/applications/application";
import { daysSince, type Moment } from "@overseas/domain/applications/moment";
import type { Step } from "@overseas/domain/applications/step";
import { agendaOf, isSetAside, type Viewer } from "@overseas/domain/applications/urgency";

const DONE_STAYS_DAYS = 7;

/** A met condition or a paid deposit is part of the offer. The rest soon belong to the timeline alone. */
function staysOnceDone(step: Step, { status }: Application, moment: Moment): boolean {
  if (step.kind === "condition" || step.kind === "deposit") return true;
  if (step.usual_for) return step.usual_for === status;
  return daysSince(step.since, moment) <= DONE_STAYS_DAYS;
}

/** An application's unfinished steps, most pressing first, and then the done ones worth a place. */
export function shownSteps(application: Application, moment: Moment, viewer: Viewer): Step[] {
  const unfinished = agendaOf([application], moment, viewer).map(({ step }) => step);
  // A claim presses on the counsellor, and no longer on the student.
  const canWait = ({ state }: Step): boolean => viewer === "student" && state === "claimed";
  return [
    ...unfinished.filter((step) => !canWait(step)),
    ...unfinished.filter(canWait),
    ...application.steps.filter((step) => viewer === "counsellor" && isSetAside(step, application)),
    ...application.steps.filter(
      (step) => step.state === "done" && staysOnceDone(step, application, moment),
    ),
  ];
}
