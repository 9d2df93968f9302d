import type { BodyOf } from "@overseas/domain/contract/endpoint";
import type { PushKind } from "@overseas/domain/contract/push-payload";
import type { FileInfo } from "@overseas/domain/files/file-info";
import type { sendMessage } from "@overseas/domain/messages/endpoints";
import { isBlank } from "@overseas/domain/messages/message";
import type { Message } from "@overseas/domain/messages/message";
import { UNIQUE_VIOLATION } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields, conflict, notFound } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { sendPush } from "../notices/send-push.ts";
import { audienceOf, requireStudent } from "../profiles/student-access.ts";
import { loadMessages } from "./read-messages.ts";
import { quoteOf, subjectOf } from "./references.ts";
import { REACHABLE } from "./thread-sql.ts";

export type NewMessage = BodyOf<typeof sendMessage>;

interface Added extends Pick<Message, "seq" | "sender_name"> {
  counsellor_id: string | null;
  /** The recipient's. */
  muted_pushes: PushKind[] | null;
}

/**
 * The whole send in one round trip. The share lock orders it against a hand-over,
 * and the counter row orders it within the thread: its lock is held to the commit,
 * so no reader sees a seq before the one below it. A known id touches no counter.
 */
const SEND = `
  with student as (
    select id, counsellor_id, muted_pushes from profiles
    where id = $2 and ${REACHABLE} and not exists (select from messages where id = $3)
    for share
  ),
  counter as (
    insert into threads as t (student_id, last_seq, student_tally, unanswered_seq)
    select id, 1, (id = $1)::int, case when id = $1 then 1 end from student
    on conflict (student_id) do update set
      last_seq = t.last_seq + 1,
      student_tally = t.student_tally + excluded.student_tally,
      unanswered_seq = case
        when t.student_id = $1 then coalesce(t.unanswered_seq, t.last_seq + 1)
        when not $10 then t.unanswered_seq end
    returning last_seq, student_tally
  ),
  sent as (
    select last_seq as seq, s.counsellor_id,
      case when s.id <> $1 then c.full_name end as sender_name,
      case when s.id = $1 then c.muted_pushes else s.muted_pushes end as muted_pushes
    from counter, student s left join profiles c on c.id = s.counsellor_id
  ),
  added as (
    insert into messages (id, student_id, seq, student_tally, sender_id, sender_name,
      body, sent_at, about, attachment_key, attachment, reply_to_seq)
    select $3, $2, seq, student_tally, $1, sender_name, $4, $5, $6, $7, $8, $9 from sent, counter
  )
  select * from sent`;

/** Undefined when nothing was added: the thread is not the sender's, or the id is known. */
async function insert(
  { pool }: Platform,
  message: Omit<Message, keyof Added>,
  isAnswer: boolean,
): Promise<Added | undefined> {
  const values = [
    message.sender_id,
    message.student_id,
    message.id,
    message.body,
    message.sent_at,
    message.about,
    message.attachment_key,
    message.attachment,
    message.reply_to?.seq ?? null,
    isAnswer,
  ];
  try {
    return (await pool.query<Added>({ name: "send-message", text: SEND, values })).rows[0];
  } catch (error) {
    // Two copies at once both miss each other. The loser rolls back whole, its seq included.
    if ((error as { code?: string }).code === UNIQUE_VIOLATION) return undefined;
    throw error;
  }
}

/** The stored message if this was a repeat, and otherwise the reason that nothing was added. */
async function repeatOrRefuse(
  platform: Platform,
  actor: Actor,
  studentId: string,
  id: string,
  missing: string,
): Promise<Message> {
  await requireStudent(platform.db, actor, studentId);
  const [earlier] = await loadMessages(platform, [id]);
  if (!earlier) throw notFound(missing);
  if (earlier.sender_id === actor.id && earlier.student_id === studentId) return earlier;
  throw conflict("id_taken", "Another message already has that id");
}

export async function addMessage(
  platform: Platform,
  actor: Actor,
  studentId: string,
  input: NewMessage,
  file?: FileInfo & { key: string },
): Promise<Message> {
  const { id, body, is_answer = true } = input;
  if (!file && isBlank(body)) throw badFields({ body: "Write a message or attach a file" });
  const about = await subjectOf(platform, studentId, input);
  if (about === undefined) return repeatOrRefuse(platform, actor, studentId, id, "application");
  const reply_to = await quoteOf(platform, studentId, input);
  if (reply_to === undefined) return repeatOrRefuse(platform, actor, studentId, id, "message");

  const { key = null, ...info } = file ?? {};
  const written = {
    id,
    student_id: studentId,
    sender_id: actor.id,
    body,
    attachment_key: key,
    attachment: file ? (info as FileInfo) : null,
    about,
    reply_to,
    sent_at: platform.now().toISOString(),
    delivered_at: null,
    read_at: null,
  };
  const added = await insert(platform, written, is_answer);
  if (!added) return repeatOrRefuse(platform, actor, studentId, id, "student");

  const { counsellor_id, muted_pushes, seq, sender_name } = added;
  const message = { ...written, seq, sender_name };
  platform.bus.publish(audienceOf({ id: studentId, counsellor_id }), { type: "message", message });
  const recipient = actor.id === studentId ? counsellor_id : studentId;
  const push = { kind: "message", id, student_id: studentId } as const;
  if (recipient) void sendPush(platform, recipient, push, muted_pushes ?? []);
  return message;
}
