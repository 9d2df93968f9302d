import type { Role } from "@overseas/domain/accounts/profile";
import { sideOf } from "@overseas/domain/messages/message";
import type { HeldMessages } from "./held-messages.ts";
import type { ThreadState } from "./thread-state.ts";

/**
 * The one rule of Read. The mark covers everything below it, so it passes the other
 * side's messages only in order, and stops at the first that has not been seen.
 * A message that the device lacks may be theirs, and stops it too.
 */
export function risenMark(
  mark: number,
  reader: Role,
  held: Pick<HeldMessages, "at">,
  wasSeen: (seq: number) => boolean,
): number {
  let risen = mark;
  for (let seq = mark + 1; ; seq += 1) {
    const message = held.at(seq);
    if (message && sideOf(message) === reader) continue;
    if (!wasSeen(seq)) return risen;
    risen = seq;
  }
}

/** A counsellor's unread count as the server gave it, less what this device has read above the mark of that time. */
export function stillUnread(
  thread: Pick<ThreadState, "messages" | "readSeq">,
  counted: number,
  markThen: number,
): number {
  const { messages, readSeq } = thread;
  if (readSeq <= markThen) return counted;
  const ownSince = messages.filter(
    (message) => message.seq > markThen && message.seq <= readSeq && sideOf(message) !== "student",
  );
  return Math.max(0, counted - (readSeq - markThen - ownSince.length));
}
