import type { Step } from "../step.ts";

let made = 0;

/** An open, undated task of the student's, from 7 January 2027. */
export function sampleStep(fields: Partial<Step> = {}): Step {
  made += 1;
  return {
    id: `00000000-0000-4000-8000-${String(made).padStart(12, "0")}`,
    application_id: "00000000-0000-4000-8000-000000000000",
    seq: made,
    kind: "task",
    text: "Send the marksheet",
    owner: "student",
    due_on: null,
    due_time: null,
    state: "open",
    since: "2027-01-07T04:00:00.000Z",
    usual_for: null,
    returned_reason: null,
    chased_at: null,
    ...fields,
  };
}
