import type { Application, StatusEvent } from "./application.ts";

type WithEvents = Pick<Application, "events">;

/** The moves that have not been taken back, oldest first. */
export function standingMoves(events: readonly StatusEvent[]): StatusEvent[] {
  const undone = new Set(events.map((event) => event.detail.undoes_id));
  return events.filter((event) => event.kind === "moved" && !undone.has(event.id));
}

/** A draft is the student's to edit or discard only until its first move, even one taken back. */
export function hasEverMoved({ events }: WithEvents): boolean {
  return events.some(({ kind }) => kind === "moved" || kind === "taken_back");
}

/** Rises with every change, so it tells which of two copies of an application is the newer. */
export function latestSeq({ events }: WithEvents): number {
  return events.at(-1)?.seq ?? 0;
}

/** How many entries a list left out of this timeline. `getApplication` has them all. */
export function omittedEvents(application: WithEvents): number {
  return latestSeq(application) - application.events.length;
}

/** Chasing is on the timeline, but it changes nothing that the other side must hear of. */
export function isNews({ kind }: Pick<StatusEvent, "kind">): boolean {
  return kind !== "step_chased";
}

export function isNewToStudent(application: Application, event: StatusEvent): boolean {
  return (
    event.seq > application.seen_seq && event.by_id !== application.student_id && isNews(event)
  );
}
