export const PUSH_KINDS = ["application", "message", "document", "visit", "batch"] as const;
export type PushKind = (typeof PUSH_KINDS)[number];

/** Names a subject to open. It holds no text or decision, since a lock screen may show it. */
export interface PushPayload {
  kind: PushKind;
  /** The application, message, document, visit or batch. */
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
