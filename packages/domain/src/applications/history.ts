import type { Application, StatusEvent } from "./application.ts";

/** The moves that have not been taken back, oldest first. */
export function standingMoves(events: readonly StatusEvent[]): StatusEvent[] {
  const undone = new Set(events.map((event) => event.detail.undoes_id));
  return events.filter((event) => event.kind === "moved" && !undone.has(event.id));
}

/** A draft is the student's to edit or discard only until its first move, even one taken back. */
export function hasEverMoved(application: Application): boolean {
  return application.events.some((event) => event.kind === "moved");
}

export function isNewToStudent(application: Application, event: StatusEvent): boolean {
  return event.seq > application.seen_seq && event.by_id !== application.student_id;
}
