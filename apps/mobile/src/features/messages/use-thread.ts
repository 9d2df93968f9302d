import { plural } from "@lingui/core/macro";
import { stillUnread } from "@overseas/client/messages/read-mark";
import type { Thread } from "@overseas/client/messages/thread";
import type { StudentSummary } from "@overseas/domain/caseload/student-summary";
import { useStore } from "zustand";
import { useAccount } from "@/session/use-account";
import { inboxOf, messageOutbox } from "./message-engine";

export function useThread(studentId: string): Thread {
  return inboxOf(useAccount()).thread(studentId);
}

/** The signed-in student's count, for their tab. */
export function useUnreadMessages(): number {
  return useStore(useThread(useAccount().id).store, ({ unread }) => unread);
}

/** A counsellor's count as the server gave it, less what has been read since. */
export function useUnreadIn({
  id,
  unread_messages,
  read_seq,
}: Pick<StudentSummary, "id" | "unread_messages" | "read_seq">): number {
  return useStore(inboxOf(useAccount()).store, ({ [id]: thread }) =>
    thread ? stillUnread(thread, unread_messages, read_seq) : unread_messages,
  );
}

/** What a tab says while any message has failed. */
export function useFailedAlert(): string | undefined {
  const count = useStore(
    messageOutbox.of(useAccount()).store,
    ({ items }) => items.filter(({ state }) => state === "failed").length,
  );
  if (count === 0) return undefined;
  return plural(count, { one: "A message was not sent", other: "# messages were not sent" });
}
