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

const FILE_THE_VISA: UsualStep = { kind: "task", text: "File the visa", owner: "counsellor" };

interface AtStatus {
  status: Status;
  steps: readonly Step[];
}

/** The step that keeps an application on the Due list once `finished` is done or dropped by hand. */
export function stepAfter({ status, steps }: AtStatus, finished: Step): UsualStep | undefined {
  const own = steps.filter(({ usual_for }) => usual_for === status);
  const last = status === "offer_accepted" ? FILE_THE_VISA : USUAL_STEPS[status];
  // In the first release, a counsellor's own step took the place of the usual one.
  if (own.length === 0) return last;
  const leavesFiling = finished.usual_for === "offer_accepted" && finished.owner !== "counsellor";
  return leavesFiling && !own.some(isUnfinished) ? last : undefined;
}

/** A move forward finishes the usual step of the status that it leaves. Closing drops every step. */
export function settledBy(
  { status, steps }: AtStatus,
  to: Status,
): { steps: Step[]; state: "done" | "dropped" } {
  const unfinished = steps.filter(isUnfinished);
  if (isFinal(to)) return { steps: unfinished, state: "dropped" };
  return { steps: unfinished.filter((step) => step.usual_for === status), state: "done" };
}
