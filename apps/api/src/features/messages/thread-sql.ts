import type { Role } from "@overseas/domain/accounts/profile";
import { QUOTE_LENGTH } from "@overseas/domain/messages/message";
import { sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { reachableBy } from "../profiles/student-access.ts";

// Parts of this feature's prepared statements, in which `$1` is the actor's id unless a part is told otherwise.

/** The one access rule, as a condition on `profiles`. */
export function reachableAs(actorId: string): string {
  return new PgDialect().sqlToQuery(reachableBy(sql.raw(actorId))).sql;
}

export const REACHABLE = reachableAs("$1::uuid");

/** A zone's name would be looked up again for each value. */
export function inUtc(column: string): string {
  return `to_char(${column} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${column}`;
}

/** The `Quote` of the `messages` row `q`. */
export const QUOTE = `json_build_object('id', q.id, 'seq', q.seq, 'sender_id', q.sender_id,
  'body', left(q.body, ${QUOTE_LENGTH}), 'file_name', q.attachment->>'name')`;

/** A `Message` as the API shows it, from a row of `messages`. */
export const MESSAGE = `id, student_id, seq, sender_id, sender_name, body, attachment_key, attachment,
  about, ${["sent_at", "delivered_at", "read_at"].map(inUtc).join(", ")},
  case when reply_to_seq is not null then (
    select ${QUOTE} from messages q
    where q.student_id = messages.student_id and q.seq = messages.reply_to_seq
  ) end as reply_to`;

/**
 * The one unread count: the other side's messages above `side`'s read mark, in the
 * `threads` row under `alias`. It is 0 where a left join found no thread.
 */
export function unreadCount(side: Role, alias: string): string {
  const mark = `${alias}.${side}_read_seq`;
  const fromStudent = `(${alias}.student_tally - coalesce((
    select at_mark.student_tally from messages at_mark
    where at_mark.student_id = ${alias}.student_id and at_mark.seq = ${mark}
  ), 0))`;
  const count =
    side === "counsellor" ? fromStudent : `${alias}.last_seq - ${mark} - ${fromStudent}`;
  return `(case when ${mark} < ${alias}.last_seq then ${count} else 0 end)`;
}

/** Since when the student of the `threads` row under `alias` has awaited an answer, read or not, or null. */
export function unansweredSince(alias: string): string {
  return `(case when ${alias}.unanswered_seq is not null then (
    select question.sent_at from messages question
    where question.student_id = ${alias}.student_id and question.seq = ${alias}.unanswered_seq
  ) end)`;
}

/** The `Receipts` of the `threads` row under `alias`, which a left join may have left empty. */
export function receiptsOf(alias: string): string {
  const marks = (side: string): string => `'${side}', json_build_object(
    'delivered_seq', coalesce(${alias}.${side}_delivered_seq, 0),
    'read_seq', coalesce(${alias}.${side}_read_seq, 0))`;
  return `json_build_object(${marks("student")}, ${marks("counsellor")})`;
}

/** The actor's own mark in the `threads` row `t`. */
export function ownMark(mark: "delivered_seq" | "read_seq", actorId = "$1"): string {
  return `(case when t.student_id = ${actorId} then t.student_${mark} else t.counsellor_${mark} end)`;
}

/** True of a `messages` row `m` that the actor's side did not write. */
export function fromOtherSide(actorId = "$1"): string {
  return `((m.sender_id = m.student_id) <> (m.student_id = ${actorId}))`;
}
