import type { Application } from "@overseas/domain/applications/application";
import type {
  addApplicationNote,
  finishNextStep,
  moveApplication,
  setNextStep,
  takeBackMove,
} from "@overseas/domain/applications/endpoints";
import { standingMoves } from "@overseas/domain/applications/history";
import { defaultNextStep, handedBack } from "@overseas/domain/applications/next-step";
import { isFinal, movesFrom } from "@overseas/domain/applications/status";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { eq, sql } from "drizzle-orm";
import type { Platform } from "../../platform/platform.ts";
import { conflict } from "../../platform/refusal.ts";
import type { Refusal } from "../../platform/refusal.ts";
import { requireApplication } from "./application-access.ts";
import { recordChange } from "./record-change.ts";
import type { Author } from "./record-change.ts";
import { applications } from "./tables.ts";

function stale(): Refusal {
  return conflict("stale", "This application has just changed. Check it and try again");
}

export function moveStatus(
  platform: Platform,
  author: Author,
  id: string,
  move: BodyOf<typeof moveApplication>,
): Promise<Application> {
  return recordChange(platform, author, { id, eventId: move.id }, (application, moment) => {
    if (application.status !== move.from_status) throw stale();
    // The status alone misses a move that was made and taken back meanwhile.
    if (move.last_event_id && move.last_event_id !== application.events.at(-1)?.id) throw stale();
    if (!movesFrom(application.status).includes(move.to_status)) {
      throw conflict(
        "out_of_order",
        "An open application moves one step at a time, or is refused or withdrawn",
      );
    }
    return {
      set: { status: move.to_status, next_step: defaultNextStep(move.to_status, moment) },
      event: { kind: "moved", note: move.note, detail: { ended_step: application.next_step } },
    };
  });
}

export function takeBack(
  platform: Platform,
  author: Author,
  id: string,
  { id: eventId, move_id, reason }: BodyOf<typeof takeBackMove>,
): Promise<Application> {
  return recordChange(platform, author, { id, eventId }, ({ events }) => {
    const latest = standingMoves(events).at(-1);
    if (latest?.id !== move_id || !latest.from_status) throw stale();
    return {
      set: { status: latest.from_status, next_step: latest.detail.ended_step ?? null },
      event: { kind: "taken_back", note: reason, detail: { undoes_id: move_id } },
    };
  });
}

export function addNote(
  platform: Platform,
  author: Author,
  id: string,
  { id: eventId, note }: BodyOf<typeof addApplicationNote>,
): Promise<Application> {
  return recordChange(platform, author, { id, eventId }, () => ({ event: { kind: "note", note } }));
}

export function setStep(
  platform: Platform,
  author: Author,
  id: string,
  { id: eventId, ...chosen }: BodyOf<typeof setNextStep>,
): Promise<Application> {
  return recordChange(platform, author, { id, eventId }, ({ status }, { at }) => {
    if (isFinal(status)) throw conflict("final", "This application is closed");
    const step = { ...chosen, since: at, done_by_student: false };
    return { set: { next_step: step }, event: { kind: "step_set", detail: { step } } };
  });
}

/**
 * The student's "I've done this" hands their step to the counsellor. The
 * counsellor's closes a step; one that is needed before the visa is replaced instead.
 */
export function finishStep(
  platform: Platform,
  author: Author,
  id: string,
  { id: eventId, text }: BodyOf<typeof finishNextStep>,
): Promise<Application> {
  return recordChange(platform, author, { id, eventId }, ({ status, next_step: step }, moment) => {
    if (!step || (text !== undefined && text !== step.text)) throw stale();
    const event = { kind: "step_done", detail: { step } } as const;
    if (author.role === "student") {
      if (step.owner !== "student") throw stale();
      return { set: { next_step: handedBack(step, moment) }, event };
    }
    if (defaultNextStep(status, moment)) {
      throw conflict("step_needed", "Move the status, or set the step that comes next");
    }
    return { set: { next_step: null }, event };
  });
}

/** The mark only rises, so a slow device cannot make old news new again. */
export async function markSeen(
  { db, bus }: Platform,
  author: Author,
  id: string,
  seq: number,
): Promise<Application> {
  const { application, student } = await requireApplication(db, author, id);
  const seen_seq = Math.min(seq, application.events.length);
  if (seen_seq <= application.seen_seq) return application;
  await db
    .update(applications)
    .set({ seen_seq: sql`greatest(${applications.seen_seq}, ${seen_seq})` })
    .where(eq(applications.id, id));
  bus.publish([student.id], { type: "application", id, student_id: student.id });
  return { ...application, seen_seq };
}
