import { z } from "zod";
import { idField, instantField } from "../contract/fields.ts";
import { messageSchema } from "./message.ts";
import { receiptsSchema } from "./receipts.ts";

export const THREAD_FILTERS = ["unanswered", "unread", "all"] as const;
export type ThreadFilter = (typeof THREAD_FILTERS)[number];

/** One row of a counsellor's inbox. */
export const threadSummarySchema = z.object({
  student_id: idField,
  full_name: z.string().nullable(),
  last_message: messageSchema,
  receipts: receiptsSchema,
  unread: z.int(),
  /** When the student wrote the first message that has had no answer, and no "No reply needed". */
  unanswered_since: instantField.nullable(),
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

/** How many threads each filter holds. */
export const threadCountsSchema = z.record(z.enum(THREAD_FILTERS), z.int());
export type ThreadCounts = z.infer<typeof threadCountsSchema>;
