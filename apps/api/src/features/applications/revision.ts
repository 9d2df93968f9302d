import { randomUUID } from "node:crypto";
import type { Application, StatusEvent } from "@overseas/domain/applications/application";
import { latestSeq } from "@overseas/domain/applications/history";
import type { Moment } from "@overseas/domain/applications/moment";
import type { Step } from "@overseas/domain/applications/step";
import { USUAL_STEPS } from "@overseas/domain/applications/usual-steps";
import type { Actor } from "../../platform/route.ts";

export type Author = Pick<Actor, "id" | "role">;

/** An application without what is worked out when it is read. */
export type StoredApplication = Omit<Application, "institute" | "next_step" | "seen_seq">;

type NewDraft = Pick<
  Application,
  "id" | "student_id" | "institute_id" | "course" | "intake" | "previous_application_id"
>;
type NewStep = Pick<Step, "kind" | "text" | "owner"> & Partial<Step>;
type NewEvent = Pick<StatusEvent, "kind"> &
  Partial<Pick<StatusEvent, "id" | "note" | "detail" | "to_status">>;

/** A working copy of an application, on which one person makes one change. `saveRevisions` writes it. */
export class Revision {
  readonly before: StoredApplication;
  readonly application: StoredApplication;
  readonly author: Author;
  readonly moment: Moment;

  constructor(before: StoredApplication, author: Author, moment: Moment) {
    this.before = before;
    this.application = { ...before, updated_at: moment.at };
    this.author = author;
    this.moment = moment;
  }

  static ofNewDraft(fields: NewDraft, author: Author, moment: Moment): Revision {
    const times = { created_at: moment.at, updated_at: moment.at };
    const revision = new Revision(
      { ...fields, ...times, status: "draft", steps: [], offer: null, events: [] },
      author,
      moment,
    );
    revision.record({ kind: "created" });
    revision.addUsualStep();
    return revision;
  }

  /** Every change is on the timeline, so a revision without these has changed nothing. */
  get newEvents(): StatusEvent[] {
    return this.application.events.slice(this.before.events.length);
  }

  /** Adds a line to the timeline. The status changes in no other way. */
  record({ id = randomUUID(), kind, note, detail = {}, to_status }: NewEvent): void {
    const { application } = this;
    const event: StatusEvent = {
      id,
      application_id: application.id,
      seq: latestSeq(application) + 1,
      kind,
      from_status: kind === "created" ? null : application.status,
      to_status: to_status ?? application.status,
      note: note || null,
      detail,
      by_id: this.author.id,
      by_name: null,
      at: this.moment.at,
    };
    application.events = [...application.events, event];
    application.status = event.to_status;
  }

  addStep({ id = randomUUID(), due_on = null, due_time = null, ...fields }: NewStep): Step {
    const { application } = this;
    const step: Step = {
      ...this.entering("open"),
      usual_for: null,
      ...fields,
      id,
      due_on,
      due_time,
      application_id: application.id,
      seq: (application.steps.at(-1)?.seq ?? 0) + 1,
    };
    application.steps = [...application.steps, step];
    return step;
  }

  addUsualStep(): void {
    const { status } = this.application;
    const usual = USUAL_STEPS[status];
    if (usual) this.addStep({ ...usual, usual_for: status });
  }

  changeStep(step: Step, changes: Partial<Step>): Step {
    const changed = { ...step, ...changes };
    if (changed.due_on === null) changed.due_time = null;
    const { application } = this;
    application.steps = application.steps.map((other) => (other.id === step.id ? changed : other));
    return changed;
  }

  /** What a step's fields become when it reaches a state now. */
  entering(state: Step["state"]): Pick<Step, "state" | "since" | "returned_reason" | "chased_at"> {
    return { state, since: this.moment.at, returned_reason: null, chased_at: null };
  }
}
