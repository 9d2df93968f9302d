import { z } from "zod";
import { idField, instantField } from "../contract/fields.ts";

/** Messages have no notices, since their marks do that job. */
export const NOTICE_KINDS = ["application", "document", "visit", "batch", "counsellor"] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** A notice goes this long after its subject's latest change, seen or not. */
export const NOTICE_LIFE_DAYS = 30;

/**
 * Says that a subject has changed since its reader last saw it. It holds no words:
 * those come from the subject as it stands, so a notice cannot become untrue.
 */
export const noticeSchema = z.object({
  /** A further change gives the notice a new id, so settling the old one loses nothing. */
  id: idField,
  kind: z.enum(NOTICE_KINDS),
  /** The application, document, visit or batch; for `counsellor`, the student who has a new one. */
  subject_id: idField,
  student_id: idField,
  /** The latest change. The notices of one act share it. */
  at: instantField,
});
export type Notice = z.infer<typeof noticeSchema>;
