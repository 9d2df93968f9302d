import type { Outgoing } from "@overseas/client/messages/outgoing";
import type { ThreadState } from "@overseas/client/messages/thread-state";
import type { OutboxItem } from "@overseas/client/outbox-item";
import type { Role } from "@overseas/domain/accounts/profile";
import { getAttachment } from "@overseas/domain/messages/endpoints";
import { type Message, type Quote, sideOf, type Subject } from "@overseas/domain/messages/message";
import { type Progress, progressOf } from "@overseas/domain/messages/receipts";
import { type ShownFile, storedFile } from "@/features/files/shown-file";

const GROUP_WITHIN_MS = 5 * 60_000;

export type DeliveryState = OutboxItem<Outgoing>["state"] | Progress;

/** One message as a bubble draws it, whether it is queued or stored. */
export interface Entry {
  id: string;
  /** Undefined until the server has it. */
  seq: number | undefined;
  stored?: Message;
  senderId: string;
  senderName: string | null;
  at: string;
  body: string;
  about: Subject | null;
  reply_to?: Quote | null;
  file: ShownFile | undefined;
  /** Undefined for the other side's messages. */
  state: DeliveryState | undefined;
  progress?: number;
  failure?: string;
}

export type ThreadRow = { key: string } & (
  | { kind: "day"; at: string }
  | { kind: "divider"; count: number }
  | { kind: "message"; entry: Entry; startsGroup: boolean; endsGroup: boolean }
);

interface Reader {
  id: string;
  role: Role;
}

/** An entry is made anew only when its source or state changes, so that other bubbles do not redraw. */
const entries = new WeakMap<Message | OutboxItem<Outgoing>, Entry>();

function storedEntry(message: Message, state: Progress | undefined): Entry {
  const known = entries.get(message);
  if (known && known.state === state) return known;
  const { id, seq, student_id, body, about, reply_to, attachment } = message;
  const params = { id: student_id, message_id: id };
  const entry: Entry = {
    id,
    seq,
    stored: message,
    senderId: message.sender_id,
    senderName: message.sender_name,
    at: message.sent_at,
    body,
    about,
    reply_to,
    file: known?.file ?? (attachment ? storedFile(getAttachment, params, attachment) : undefined),
    state,
  };
  entries.set(message, entry);
  return entry;
}

function queuedEntry(item: OutboxItem<Outgoing>, senderId: string): Entry {
  const { id, queued_at: at, payload, file, state, progress, failure } = item;
  const sender = { senderId, senderName: null, seq: undefined };
  const entry = entries.get(item) ?? {
    id,
    at,
    ...sender,
    ...payload,
    file,
    state,
    progress,
    failure,
  };
  entries.set(item, entry);
  return entry;
}

/** The local calendar day, as a number that sorts. */
function dayOf(instant: string): number {
  const date = new Date(instant);
  return date.getFullYear() * 10_000 + date.getMonth() * 100 + date.getDate();
}

/** What the list shows, oldest first. The order is the server's and then the queue's; clocks only label it. */
export function threadRows(
  thread: Pick<ThreadState, "messages" | "ahead" | "receipts" | "divider" | "isDetached">,
  queued: readonly OutboxItem<Outgoing>[],
  reader: Reader,
): ThreadRow[] {
  const { messages, ahead, receipts, divider, isDetached } = thread;
  const stored = [...messages, ...(isDetached ? [] : ahead)].map((message) =>
    storedEntry(
      message,
      sideOf(message) === reader.role ? progressOf(message, receipts) : undefined,
    ),
  );
  const unsent = (isDetached ? [] : queued)
    .filter((item) => !stored.some(({ id }) => id === item.id))
    .map((item) => queuedEntry(item, reader.id));
  const isDividerHeld = divider && (messages[0]?.seq ?? 1) <= divider.after + 1;
  const firstUnread =
    isDividerHeld &&
    stored.find(({ seq = 0, state }) => seq > divider.after && state === undefined);

  const rows: ThreadRow[] = [];
  // A window that starts mid-thread has no separator on top, which an older page would have to move.
  let day = stored[0] && stored[0].seq !== 1 ? dayOf(stored[0].at) : 0;
  for (const entry of [...stored, ...unsent]) {
    if (dayOf(entry.at) > day) {
      day = dayOf(entry.at);
      rows.push({ kind: "day", key: `day-${day}`, at: entry.at });
    }
    if (entry === firstUnread && divider?.count) {
      rows.push({ kind: "divider", key: "divider", count: divider.count });
    }
    const above = rows.at(-1);
    const continues =
      above?.kind === "message" &&
      above.entry.senderId === entry.senderId &&
      Math.abs(Date.parse(entry.at) - Date.parse(above.entry.at)) < GROUP_WITHIN_MS;
    if (continues) above.endsGroup = false;
    rows.push({ kind: "message", key: entry.id, entry, startsGroup: !continues, endsGroup: true });
  }
  return rows;
}

/** Where the unread messages begin, also when that is before the first of the rows or after the last. */
export function firstUnreadSeq(rows: readonly ThreadRow[], readSeq: number): number {
  let seq = readSeq + 1;
  for (const row of rows)
    if (row.kind === "message" && row.entry.state && row.entry.seq === seq) seq += 1;
  return seq;
}
