import type { Message } from "./message.ts";
import type { Receipts } from "./receipts.ts";

/** How often a device repeats that its user is typing. Twice this without word means that they stopped. */
export const TYPING_INTERVAL_MS = 3000;

export type ThreadEvent =
  | { type: "message"; message: Message }
  | { type: "receipts"; student_id: string; receipts: Receipts }
  /** Only the other side hears it. */
  | { type: "typing"; student_id: string };
