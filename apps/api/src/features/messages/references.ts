import type { BodyOf } from "@overseas/domain/contract/endpoint";
import type { sendMessage } from "@overseas/domain/messages/endpoints";
import type { Quote, Subject } from "@overseas/domain/messages/message";
import type { Platform } from "../../platform/platform.ts";
import { QUOTE } from "./thread-sql.ts";

// What a new message points at. Each is null for none, and undefined for what is not this thread's.

/** A question may be queued about a draft that is then discarded. It still goes, about nothing. */
export async function subjectOf(
  { pool }: Platform,
  studentId: string,
  { application_id, destination }: BodyOf<typeof sendMessage>,
): Promise<Subject | null | undefined> {
  if (!application_id) return destination ? { kind: "destination", id: destination } : null;
  const { rows } = await pool.query<{ student_id: string | null; name: string; course: string }>({
    text: `select a.student_id, i.name, a.course
           from applications a join institutes i on i.id = a.institute_id where a.id = $1`,
    values: [application_id],
  });
  if (!rows[0]) return null;
  const { student_id, ...names } = rows[0];
  if (student_id !== studentId) return undefined;
  return { kind: "application", id: application_id, ...names };
}

export async function quoteOf(
  { pool }: Platform,
  studentId: string,
  { reply_to_id }: BodyOf<typeof sendMessage>,
): Promise<Quote | null | undefined> {
  if (!reply_to_id) return null;
  const { rows } = await pool.query<{ quote: Quote }>({
    text: `select ${QUOTE} as quote from messages q where q.id = $1 and q.student_id = $2`,
    values: [reply_to_id, studentId],
  });
  return rows[0]?.quote;
}
