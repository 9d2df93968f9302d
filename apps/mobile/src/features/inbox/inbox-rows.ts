import type { Draft } from "@overseas/client/messages/drafts";
import type { ThreadGlimpse } from "@overseas/client/messages/inbox";
import type { Outgoing } from "@overseas/client/messages/outgoing";
import { stillUnread } from "@overseas/client/messages/read-mark";
import type { OutboxItem } from "@overseas/client/outbox-item";
import { sideOf } from "@overseas/domain/messages/message";
import { mergeReceipts, progressOf } from "@overseas/domain/messages/receipts";
import type { ThreadFilter, ThreadSummary } from "@overseas/domain/messages/thread-summary";
import { messageLine } from "@/features/messages/message-line";
import type { DeliveryState } from "@/features/messages/thread-rows";

export interface InboxRow {
  studentId: string;
  /** As the server listed it. A row that exists only on this device has none. */
  full_name: string | null;
  last?: {
    line: string;
    at: string;
    /** Undefined for the student's messages. */
    state: DeliveryState | undefined;
    /** The counsellor who wrote it, if that was not the reader. */
    formerName?: string | null;
  };
  draft?: string;
  unread: number;
  waitingSince: string | null;
}

/** What this device knows that the server's list may not. */
export interface OnDevice {
  readerId: string;
  threads: Record<string, ThreadGlimpse>;
  drafts: Record<string, Draft>;
  queue: readonly OutboxItem<Outgoing>[];
}

const HOLDS: Record<ThreadFilter, (row: InboxRow) => boolean> = {
  all: (row) => row.last !== undefined || row.draft !== undefined,
  unread: (row) => row.unread > 0,
  unanswered: (row) => row.waitingSince !== null,
};

function hasFailed(row: InboxRow): boolean {
  return row.last?.state === "failed";
}

export function unreadOf(summary: ThreadSummary, { threads }: OnDevice): number {
  const { student_id, unread, receipts } = summary;
  const thread = threads[student_id];
  return thread ? stillUnread(thread, unread, receipts.counsellor.read_seq) : unread;
}

function listedRow(summary: ThreadSummary, device: OnDevice): InboxRow {
  const thread = device.threads[summary.student_id];
  const held = thread?.messages.at(-1);
  const message = held && held.seq > summary.last_message.seq ? held : summary.last_message;
  const receipts = thread ? mergeReceipts(summary.receipts, thread.receipts) : summary.receipts;
  return {
    studentId: summary.student_id,
    full_name: summary.full_name,
    last: {
      line: messageLine(message.body, message.attachment?.name),
      at: message.sent_at,
      state: sideOf(message) === "counsellor" ? progressOf(message, receipts) : undefined,
      formerName: message.sender_id === device.readerId ? null : message.sender_name,
    },
    unread: unreadOf(summary, device),
    waitingSince: summary.unanswered_since,
  };
}

/**
 * The server's rows, with what was read, queued or drafted here laid over them. Of a student who is
 * listed twice, the first row counts. A failed message leads every list, so that it cannot be missed.
 */
export function inboxRows(
  list: { summaries: readonly ThreadSummary[]; isWhole: boolean },
  device: OnDevice,
  filter: ThreadFilter,
): InboxRow[] {
  const rows = new Map<string, InboxRow>();
  for (const summary of list.summaries) {
    if (!rows.has(summary.student_id)) rows.set(summary.student_id, listedRow(summary, device));
  }
  const rowOf = (studentId: string): InboxRow =>
    rows.get(studentId) ?? { studentId, full_name: null, unread: 0, waitingSince: null };

  for (const { lane, payload, file, queued_at: at, state } of device.queue) {
    const last = { line: messageLine(payload.body, file?.name), at, state };
    if (!hasFailed(rowOf(lane))) rows.set(lane, { ...rowOf(lane), last });
  }
  for (const [studentId, { body, files }] of Object.entries(device.drafts)) {
    const draft = messageLine(body, files[0]?.name);
    // Until the last page, a student who has no row may only be further down.
    if (draft && (list.isWhole || rows.has(studentId)))
      rows.set(studentId, { ...rowOf(studentId), draft });
  }

  const rank = ({ waitingSince, last }: InboxRow): number =>
    (filter === "unanswered" ? Date.parse(waitingSince ?? "") : -Date.parse(last?.at ?? "")) || 0;
  return [...rows.values()]
    .filter((row) => hasFailed(row) || HOLDS[filter](row))
    .sort((a, b) => Number(hasFailed(b)) - Number(hasFailed(a)) || rank(a) - rank(b));
}
