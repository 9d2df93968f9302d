import type { Application, StatusEvent } from "@overseas/domain/applications/application";
import type { moveApplication, takeBackMove } from "@overseas/domain/applications/endpoints";
import { standingMoves, withdrawalWith } from "@overseas/domain/applications/history";
import { offerTerms } from "@overseas/domain/applications/offer";
import { isFinal, movesFrom } from "@overseas/domain/applications/status";
import { settledBy } from "@overseas/domain/applications/usual-steps";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields, conflict } from "../../platform/refusal.ts";
import { loadApplication } from "./load-applications.ts";
import { refuseBadOffer, setTerms } from "./offers.ts";
import { recordChange } from "./record-change.ts";
import { refuseTwin, stale } from "./refusals.ts";
import { Revision } from "./revision.ts";
import type { Author } from "./revision.ts";

type Move = BodyOf<typeof moveApplication>;
type TakeBack = BodyOf<typeof takeBackMove>;

/** Settles the steps that the move makes pointless, and brings those of the new status. */
export async function applyMove(
  tx: Db,
  revision: Revision,
  { id, to_status, note, offer }: Pick<Move, "id" | "to_status" | "note" | "offer">,
): Promise<void> {
  const { steps, state } = settledBy(revision.application, to_status);
  for (const step of steps) revision.changeStep(step, revision.entering(state));
  const detail: StatusEvent["detail"] = { settled: steps };
  revision.record({ id, kind: "moved", to_status, note, detail });

  revision.addUsualStep();
  if (to_status === "offer_received") {
    await setTerms(tx, revision, offer ?? {});
    detail.terms = offerTerms(revision.application);
  }
}

/** Revisions of the same student's other applications, to commit with this one. */
async function reviseOthers(
  tx: Db,
  { application, author, moment }: Revision,
  ids: string[],
  revise: (other: Revision) => Promise<void>,
): Promise<Revision[]> {
  const revisions: Revision[] = [];
  for (const id of new Set(ids)) {
    const other = await loadApplication(tx, moment, application.student_id, id);
    const revision = new Revision(other, author, moment);
    await revise(revision);
    revisions.push(revision);
  }
  return revisions;
}

function withdrawOthers(tx: Db, accepted: Revision, ids: string[]): Promise<Revision[]> {
  const { id, status } = accepted.application;
  if (ids.length > 0 && status !== "offer_accepted") {
    throw badFields({ withdraw_ids: "Others can be withdrawn only while accepting an offer" });
  }
  if (ids.includes(id)) {
    throw badFields({ withdraw_ids: "The offer that you accept cannot also be withdrawn" });
  }
  return reviseOthers(tx, accepted, ids, (other) => {
    if (isFinal(other.application.status)) throw stale();
    return applyMove(tx, other, { to_status: "withdrawn" });
  });
}

export function moveStatus(
  platform: Platform,
  author: Author,
  id: string,
  move: Move,
): Promise<Application> {
  return recordChange(platform, author, { id, eventId: move.id }, async (revision, tx) => {
    const { status, events } = revision.application;
    if (status !== move.from_status) throw stale();
    // The status alone misses an edited draft, and a move that was made and taken back meanwhile.
    if (move.last_event_id && move.last_event_id !== events.at(-1)?.id) throw stale();
    if (!movesFrom(status).includes(move.to_status)) {
      throw conflict(
        "out_of_order",
        "An open application moves one step at a time, or is refused or withdrawn",
      );
    }
    refuseBadOffer(move.offer, [move.to_status]);
    await applyMove(tx, revision, move);
    return withdrawOthers(tx, revision, move.withdraw_ids ?? []);
  });
}

function dropWhatItBrought(revision: Revision, { to_status }: StatusEvent): void {
  const { application } = revision;
  const broughtOffer = to_status === "offer_received";
  const brought = application.steps.filter(
    ({ state, kind, usual_for }) =>
      state !== "dropped" && (broughtOffer ? kind !== "task" : usual_for === to_status),
  );
  for (const step of brought) revision.changeStep(step, revision.entering("dropped"));
  if (broughtOffer) application.offer = null;
}

function reopenWhatItSettled(revision: Revision, { detail }: StatusEvent): void {
  for (const settled of detail.settled ?? []) {
    const { state, since, returned_reason, chased_at } = settled;
    const step = revision.application.steps.find(({ id }) => id === settled.id);
    if (step) revision.changeStep(step, { state, since, returned_reason, chased_at });
    // A move from before steps had rows of their own holds the only copy.
    else revision.addStep(settled);
  }
}

async function undoMove(
  tx: Db,
  revision: Revision,
  move: StatusEvent | undefined,
  { id, reason }: Pick<TakeBack, "id" | "reason">,
): Promise<void> {
  if (!move?.from_status) throw stale();
  if (isFinal(move.to_status)) await refuseTwin(tx, revision.application, move.at);

  dropWhatItBrought(revision, move);
  reopenWhatItSettled(revision, move);
  const detail = { undoes_id: move.id };
  revision.record({ id, kind: "taken_back", to_status: move.from_status, note: reason, detail });
}

export function takeBack(
  platform: Platform,
  author: Author,
  id: string,
  { id: eventId, move_id, reason, reopen_ids }: TakeBack,
): Promise<Application> {
  return recordChange(platform, author, { id, eventId }, async (revision, tx) => {
    const move = standingMoves(revision.application.events).at(-1);
    if (move?.id !== move_id) throw stale();
    await undoMove(tx, revision, move, { id: eventId, reason });
    return reviseOthers(tx, revision, reopen_ids ?? [], (other) =>
      undoMove(tx, other, withdrawalWith(move, other.application), { reason }),
    );
  });
}
