import type { ThreadEvent } from "../messages/thread-event.ts";
import type { PushPayload } from "./push-payload.ts";

export const HEARTBEAT_INTERVAL_MS = 15_000;
/** The close code of a socket whose token was refused or whose sign-in was revoked. */
export const CLOSE_UNAUTHORISED = 4401;

/** A kind of data that the app can refetch. It is the first element of that data's query keys. */
export const TOPICS = [
  "profile",
  "caseload",
  "applications",
  "notes",
  "notices",
  "messages",
  "threads",
  "documents",
  "destinations",
  "eligibility",
  "shortlist",
  "institutes",
  "branches",
  "visits",
  "sessions",
  "batches",
] as const;
export type Topic = (typeof TOPICS)[number];

/** What the server says on the socket. Messages and receipts travel whole; the rest name what to refetch. */
export type LiveEvent =
  | { type: "ready" }
  | { type: "heartbeat" }
  /** Events may have been missed, so ask what has changed. */
  | { type: "resync" }
  | { type: "application"; id: string; student_id: string }
  | { type: "changed"; topics: Topic[]; student_id?: string }
  /** The student is no longer this counsellor's, so forget them. */
  | { type: "student_removed"; student_id: string }
  | { type: "push"; payload: PushPayload }
  | ThreadEvent;
