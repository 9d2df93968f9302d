import type { BodyOf } from "@overseas/domain/contract/endpoint";
import type { FileInfo } from "@overseas/domain/files/file-info";
import type { sendMessage } from "@overseas/domain/messages/endpoints";
import { isBlank } from "@overseas/domain/messages/message";
import type { Message } from "@overseas/domain/messages/message";
import type { Platform } from "../../platform/platform.ts";
import { badFields, conflict, notFound } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { sendPush } from "../accounts/send-push.ts";
import { audienceOf } from "../caseload/student-access.ts";
import { MESSAGE, REACHABLE } from "./thread-sql.ts";

export type NewMessage = BodyOf<typeof sendMessage>;

interface Outcome {
  counsellor_id: string | null;
  added: Message | null;
  earlier: Message | null;
}

/**
 * The whole send in one round trip. The share lock orders it against a hand-over,
 * and the counter row orders it within the thread: its lock is held to the commit,
 * so no reader sees a seq before the one below it. A known id touches no counter.
 */
const SEND = `
  with student as (
    select id, counsellor_id from profiles where id = $2 and ${REACHABLE} for share
  ),
  earlier as (select ${MESSAGE} from messages where id = $3),
  application as (
    select jsonb_build_object('kind', 'application', 'id', a.id, 'name', i.name) as about
    from applications a join institutes i on i.id = a.institute_id
    where a.id = $6 and a.student_id = $2
  ),
  counter as (
    insert into threads as t (student_id, last_seq, unanswered_since)
    select id, 1, case when id = $1 then $5::timestamptz end from student
    where not exists (select from earlier) and ($6 is null or exists (select from application))
    on conflict (student_id) do update set
      last_seq = t.last_seq + 1,
      unanswered_since = case when t.student_id = $1 then coalesce(t.unanswered_since, $5) end
    returning last_seq
  ),
  added as (
    insert into messages
      (id, student_id, seq, sender_id, sender_name, body, sent_at, about, attachment_key, attachment)
    select $3, $2, last_seq, $1, (select full_name from profiles where id = $1 and $1 <> $2), $4, $5,
      case when $6 is null then $7::jsonb else (select about from application) end, $8, $9
    from counter
    returning ${MESSAGE}
  )
  select counsellor_id,
    (select row_to_json(added) from added) as added,
    (select row_to_json(earlier) from earlier) as earlier
  from student`;

const UNIQUE_VIOLATION = "23505";

export async function addMessage(
  platform: Platform,
  actor: Actor,
  studentId: string,
  { id, body, application_id, destination }: NewMessage,
  file?: FileInfo & { key: string },
): Promise<Message> {
  if (!file && isBlank(body)) throw badFields({ body: "Write a message or attach a file" });
  const { key = null, ...attachment } = file ?? {};
  const values = [
    actor.id,
    studentId,
    id,
    body,
    platform.now().toISOString(),
    application_id ?? null,
    destination ? { kind: "destination", id: destination } : null,
    key,
    file ? attachment : null,
  ];
  const run = (): Promise<{ rows: Outcome[] }> =>
    platform.database.query<Outcome>({ name: "send-message", text: SEND, values });
  // Two copies at once both miss each other. The loser rolls back whole, and then finds the winner.
  const { rows } = await run().catch((error: { code?: string }) =>
    error.code === UNIQUE_VIOLATION ? run() : Promise.reject(error),
  );
  if (!rows[0]) throw notFound("student");
  const { counsellor_id, added, earlier } = rows[0];

  if (earlier) {
    if (earlier.sender_id === actor.id && earlier.student_id === studentId) return earlier;
    throw conflict("id_taken", "Another message already has that id");
  }
  if (!added) throw notFound("application");

  const audience = audienceOf({ id: studentId, counsellor_id });
  platform.bus.publish(audience, { type: "message", message: added });
  const recipient = actor.id === studentId ? counsellor_id : studentId;
  if (recipient) void sendPush(platform, recipient, { kind: "message", id, student_id: studentId });
  return added;
}
