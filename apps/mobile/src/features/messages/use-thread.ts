import type { Thread } from "@overseas/client/messages/thread";
import { useStore } from "zustand";
import { useAccount } from "@/session/use-account";
import { inboxOf } from "./message-engine";

export function useThread(studentId: string): Thread {
  return inboxOf(useAccount()).thread(studentId);
}

/** The signed-in student's count, for their tab. */
export function useUnreadMessages(): number {
  return useStore(useThread(useAccount().id).store, ({ unread }) => unread);
}
