import type { Application, StatusEvent } from "./application.ts";
import { isVisaRefusal } from "./status.ts";

type WithEvents = Pick<Application, "events">;

/** The moves that have not been taken back, oldest first. */
export function standingMoves(events: readonly StatusEvent[]): StatusEvent[] {
  const undone = new Set(events.map((event) => event.detail.undoes_id));
  return events.filter((event) => event.kind === "moved" && !undone.has(event.id));
}

/** The move that withdrew an application in the same commit as `acceptance`, if it still stands. */
export function withdrawalWith(
  acceptance: StatusEvent,
  { events }: WithEvents,
): StatusEvent | undefined {
  const move = standingMoves(events).at(-1);
  const isPair = acceptance.to_status === "offer_accepted" && move?.to_status === "withdrawn";
  return isPair && move.at === acceptance.at ? move : undefined;
}

/** The ids of an application and of those whose refused visa it refiled, which all hold one offer. */
export function holdersOfOffer(application: Application, all: readonly Application[]): string[] {
  const { id, events, created_at, institute_id, previous_application_id } = application;
  const previous = all.find((other) => other.id === previous_application_id);
  const cameWithOffer = standingMoves(events).some(
    ({ to_status, at }) => to_status === "offer_received" && at === created_at,
  );
  const isRefiled =
    cameWithOffer && previous?.institute_id === institute_id && hasRefusedVisa(previous);
  return isRefiled ? [id, ...holdersOfOffer(previous, all)] : [id];
}

export function hasRefusedVisa({ events }: WithEvents): boolean {
  const move = standingMoves(events).at(-1);
  return move !== undefined && isVisaRefusal(move.from_status, move.to_status);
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
