import { randomUUID } from "node:crypto";
import type { Status } from "@overseas/domain/applications/status";

interface NextStep {
  text: string;
  owner: string;
  due_on: string | null;
  since: string;
  done_by_student: boolean;
}

/** What the first release gave a status that was reached on 1 January 2027. */
const DEFAULT_STEPS: Partial<Record<Status, Pick<NextStep, "text" | "owner" | "due_on">>> = {
  draft: { text: "Review and submit the application", owner: "counsellor", due_on: "2027-01-08" },
  submitted: { text: "A decision on the application", owner: "institute", due_on: "2027-02-12" },
  offer_received: {
    text: "Accept the offer and pay the deposit",
    owner: "student",
    due_on: "2027-01-15",
  },
  offer_accepted: { text: "Upload the visa documents", owner: "student", due_on: "2027-01-22" },
};

/** The rows that the first release stored for one application, with an hour between its changes. */
export class FirstFormatApplication {
  readonly events: object[] = [];
  readonly standingMoves: { id: string; from: Status; ended: Partial<NextStep> | null }[] = [];
  readonly #id = randomUUID();
  readonly #people: { student: string; counsellor: string };
  #status: Status = "draft";
  #step: Partial<NextStep> | null = this.#defaultStep("draft");

  constructor(people: { student: string; counsellor: string }) {
    this.#people = people;
    this.#record("created", {}, { from_status: null, by_id: people.student });
  }

  get row(): object {
    return {
      id: this.#id,
      student_id: this.#people.student,
      course: `MSc ${this.#id}`,
      intake: "whenever",
      status: this.#status,
      next_step: this.#step,
      seen_seq: 0,
      created_at: this.#now,
      updated_at: this.#now,
    };
  }

  move(...statuses: Status[]): this {
    for (const to_status of statuses) {
      const move = { id: randomUUID(), from: this.#status, ended: this.#step };
      this.standingMoves.push(move);
      this.#step = this.#defaultStep(to_status);
      this.#record("moved", { ended_step: move.ended }, { id: move.id, to_status });
      this.#status = to_status;
    }
    return this;
  }

  takeBack(): this {
    const { id, from, ended } = this.standingMoves.pop()!;
    this.#record("taken_back", { undoes_id: id }, { to_status: from });
    this.#status = from;
    this.#step = ended;
    return this;
  }

  /** The counsellor saves the step's form, having changed these fields. */
  set(fields: Partial<NextStep>): this {
    this.#step = { ...this.#step, ...fields, since: this.#now, done_by_student: false };
    this.#record("step_set", { step: this.#step });
    return this;
  }

  claim(): this {
    const step = this.#step;
    this.#step = {
      ...step,
      owner: "counsellor",
      due_on: "2027-01-03",
      since: this.#now,
      done_by_student: true,
    };
    this.#record("step_done", { step }, { by_id: this.#people.student });
    return this;
  }

  get #now(): string {
    return new Date(Date.UTC(2027, 0, 1, this.events.length)).toISOString();
  }

  #defaultStep(status: Status): NextStep | null {
    const step = DEFAULT_STEPS[status];
    return step ? { ...step, since: this.#now, done_by_student: false } : null;
  }

  #record(kind: string, detail: object, columns: object = {}): void {
    this.events.push({
      id: randomUUID(),
      application_id: this.#id,
      seq: this.events.length + 1,
      kind,
      from_status: this.#status,
      to_status: this.#status,
      detail,
      by_id: this.#people.counsellor,
      at: this.#now,
      ...columns,
    });
  }
}
