import { pendingChoice } from "./offer.ts";
import type { Standing } from "./offer.ts";
import { isFinal, STATUSES } from "./status.ts";
import { isUnfinished } from "./step.ts";
import type { Step } from "./step.ts";
import { earliestFirst } from "./urgency.ts";

interface Candidate extends Standing {
  updated_at: string;
  steps: readonly Step[];
}

function progress({ status }: Standing): number {
  return isFinal(status) ? -1 : STATUSES.indexOf(status);
}

function favour(application: Standing): number {
  return ["decline", null, "accept"].indexOf(pendingChoice(application));
}

function nearestDate({ steps }: Candidate): string | null {
  const dates = steps.filter(isUnfinished).map(({ due_on }) => due_on);
  return dates.sort(earliestFirst)[0] ?? null;
}

/** Furthest first and closed ones last. Among equals: the chosen offer, the nearest date, the latest change. */
export function byProgress(a: Candidate, b: Candidate): number {
  return (
    progress(b) - progress(a) ||
    favour(b) - favour(a) ||
    earliestFirst(nearestDate(a), nearestDate(b)) ||
    earliestFirst(b.updated_at, a.updated_at)
  );
}

/** The application that speaks for a student. A closed one does so only when all are closed. */
export function leadingApplication<A extends Candidate>(applications: readonly A[]): A | undefined {
  return [...applications].sort(byProgress)[0];
}
