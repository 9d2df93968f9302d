import { NOTICE_KINDS } from "../notices/notice.ts";

const PUSH_KINDS = ["message", ...NOTICE_KINDS] as const;
export type PushKind = (typeof PUSH_KINDS)[number];

/** Names a subject to open. It holds no text or decision, since a lock screen may show it. */
export interface PushPayload {
  kind: PushKind;
  /** The message, or the subject of the notice that was stored with this push. */
  id: string;
  student_id: string;
}

/** The seam where a push vendor would go. The server sends; the app registers and receives. */
export interface PushGateway {
  register: (token: string) => Promise<void>;
  /** Returns the function that stops listening. */
  onReceive: (handler: (payload: PushPayload) => void) => () => void;
  send: (userId: string, payload: PushPayload) => Promise<void>;
}

/** What a person can turn off: each kind of push, and their phone's own reminders. */
export const NOTIFICATION_KINDS = [...PUSH_KINDS, "reminder"] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
