import { type Message, messageSchema } from "@overseas/domain/messages/message";
import { NO_RECEIPTS, type Receipts, receiptsSchema } from "@overseas/domain/messages/receipts";
import { z } from "zod";
import type { ApiError } from "../api-error.ts";

export interface ThreadState {
  /** "failed": nothing is stored and nothing could be fetched. "gone": the student was handed over. */
  status: "loading" | "ready" | "failed" | "gone";
  error: ApiError | undefined;
  /** A list waits for this, since opening decides where it starts. */
  isOpen: boolean;
  /** An unbroken run, by rising seq. */
  messages: Message[];
  /** This side's messages that are sent, but beyond a hole that is still being filled. */
  ahead: Message[];
  /** `messages` is an earlier part of the thread, and does not follow it as it grows. */
  isDetached: boolean;
  /** How the page beyond each end of `messages` is coming along. */
  paging: { older?: "loading" | "failed"; newer?: "loading" | "failed" };
  receipts: Receipts;
  /** This side's read mark, which the server may not have heard yet. */
  readSeq: number;
  unread: number;
  /** Where the unread messages began when they were first shown, and how many there were. */
  divider: { after: number; count: number } | undefined;
  /** Where a list should start afresh. Each new `visit` is another place, at `seq` if one is named. */
  landing: { visit: number; seq?: number };
  isOtherTyping: boolean;
}

export const BLANK_THREAD: ThreadState = {
  status: "loading",
  error: undefined,
  isOpen: false,
  messages: [],
  ahead: [],
  isDetached: false,
  paging: {},
  receipts: NO_RECEIPTS,
  readSeq: 0,
  unread: 0,
  divider: undefined,
  landing: { visit: 0 },
  isOtherTyping: false,
};

/** What a device stores of one thread. */
export const savedThreadSchema = z.object({
  student_id: z.string(),
  /** The first release stored no quotes. */
  messages: z.array(messageSchema.extend({ reply_to: messageSchema.shape.reply_to.default(null) })),
  receipts: receiptsSchema,
  /** How far this device has read, which the server may not have heard yet. */
  read_seq: z.int(),
  unread: z.int(),
});
export type SavedThread = z.infer<typeof savedThreadSchema>;
