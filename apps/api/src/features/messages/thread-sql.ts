import { sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { reachableBy } from "../profiles/student-access.ts";

// Parts of this feature's prepared statements, in which `$1` is always the actor's id.

/** The one access rule, as a condition on `profiles`. */
export const REACHABLE = new PgDialect().sqlToQuery(reachableBy(sql.raw("$1::uuid"))).sql;

function inUtc(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${column}`;
}

/** A `Message` as the API shows it, from a row of `messages`. */
export const MESSAGE = `id, student_id, seq, sender_id, sender_name, body, attachment_key, attachment,
  about, ${["sent_at", "delivered_at", "read_at"].map(inUtc).join(", ")}`;

/** The `Receipts` of the `threads` row under `alias`, which a left join may have left empty. */
export function receiptsOf(alias: string): string {
  const marks = (side: string): string => `'${side}', json_build_object(
    'delivered_seq', coalesce(${alias}.${side}_delivered_seq, 0),
    'read_seq', coalesce(${alias}.${side}_read_seq, 0))`;
  return `json_build_object(${marks("student")}, ${marks("counsellor")})`;
}

/** The actor's own mark in the `threads` row `t`. */
export function ownMark(mark: "delivered_seq" | "read_seq"): string {
  return `(case when t.student_id = $1 then t.student_${mark} else t.counsellor_${mark} end)`;
}

/** True of a `messages` row `m` that the actor's side did not write. */
export const FROM_OTHER_SIDE = "((m.sender_id = m.student_id) <> (m.student_id = $1))";
