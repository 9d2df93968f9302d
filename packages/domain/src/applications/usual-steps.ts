import { isFinal } from "./status.ts";
import type { Status } from "./status.ts";
import { isUnfinished } from "./step.ts";
import type { Step } from "./step.ts";

type UsualStep = Pick<Step, "kind" | "text" | "owner">;

export const REPLY_STEP: UsualStep = {
  kind: "reply",
  text: "Reply to the offer",
  owner: "student",
};

/** The step that each status brings, undated. */
export const USUAL_STEPS: Partial<Record<Status, UsualStep>> = {
  draft: { kind: "task", text: "Review and submit the application", owner: "counsellor" },
  submitted: { kind: "task", text: "A decision on the application", owner: "institute" },
  offer_received: REPLY_STEP,
  offer_accepted: { kind: "task", text: "Upload the visa documents", owner: "student" },
  visa_filed: { kind: "task", text: "A decision on the visa", owner: "visa_office" },
};

/** What comes of finishing a status's usual step by hand, so that the application stays on the Due list. */
export const FOLLOWING_STEPS: Partial<Record<Status, UsualStep>> = {
  offer_accepted: { kind: "task", text: "File the visa", owner: "counsellor" },
};

/** A move forward finishes the usual step of the status that it leaves. Closing drops every step. */
export function settledBy(
  { status, steps }: { status: Status; steps: readonly Step[] },
  to: Status,
): { steps: Step[]; state: "done" | "dropped" } {
  const unfinished = steps.filter(isUnfinished);
  if (isFinal(to)) return { steps: unfinished, state: "dropped" };
  return { steps: unfinished.filter((step) => step.usual_for === status), state: "done" };
}
