import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { isBlank } from "@overseas/domain/contract/fields";
import type { PushKind } from "@overseas/domain/contract/push-payload";
import type { FileInfo } from "@overseas/domain/files/file-info";
import type { sendMessage } from "@overseas/domain/messages/endpoints";
import type { Message } from "@overseas/domain/messages/message";
import { UNIQUE_VIOLATION } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields, conflict, notFound } from "../../platform/refusal.ts";
import type { Claimant } from "../../platform/route.ts";
import { sendPush } from "../notices/send-push.ts";
import { audienceOf, requireStudent } from "../profiles/student-access.ts";
import { confirm } from "../sign-in/authenticate.ts";
import { gatheredStatement } from "./gathered-statement.ts";
import { loadMessages } from "./read-messages.ts";
import { quoteOf, subjectOf } from "./references.ts";

export type NewMessage = BodyOf<typeof sendMessage>;

interface Added extends Pick<Message, "seq" | "sender_name"> {
  counsellor_id: string | null;
  /** The recipient's. */
  muted_pushes: PushKind[] | null;
}

type Written = Pick<
  Message,
  "id" | "body" | "sent_at" | "about" | "attachment_key" | "attachment"
> & {
  reply_to_seq: number | undefined;
  is_answer: boolean;
};

/**
 * The whole send in one round trip. The share lock orders it against a hand-over,
 * and the counter row orders it within the thread: its lock is held to the commit,
 * so no reader sees a seq before the one below it. A known id touches no counter.
 * Threads are locked in one order, here and for marks, so two statements cannot deadlock.
 */
const insert = gatheredStatement<Written, Added>(
  "send-messages",
  {
    id: "uuid",
    body: "text",
    sent_at: "timestamptz",
    about: "jsonb",
    attachment_key: "text",
    attachment: "jsonb",
    reply_to_seq: "int",
    is_answer: "boolean",
  },
  (allowed) => `
    with sending as materialized (
      select asked.*, profiles.counsellor_id, profiles.muted_pushes, actor_id = student_id as is_students
      from ${allowed}
      where (select true from messages where id = asked.id) is null
      order by student_id for share of profiles
    ),
    counter as (
      insert into threads as t (student_id, last_seq, student_tally, unanswered_seq)
      select student_id, 1, is_students::int, case when is_students then 1 end from sending
      on conflict (student_id) do update set
        last_seq = t.last_seq + 1,
        student_tally = t.student_tally + excluded.student_tally,
        unanswered_seq = case
          when excluded.student_tally = 1 then coalesce(t.unanswered_seq, t.last_seq + 1)
          when t.student_id = any(array(select student_id from sending where not is_answer))
            then t.unanswered_seq end
      returning student_id, last_seq as seq, student_tally
    ),
    sent as (
      select s.*, seq, student_tally,
        case when not is_students then c.full_name end as sender_name,
        case when is_students then c.muted_pushes else s.muted_pushes end as muted_by_recipient
      from counter join sending s using (student_id) left join profiles c on c.id = s.counsellor_id
    ),
    added as (
      insert into messages (id, student_id, seq, student_tally, sender_id, sender_name,
        body, sent_at, about, attachment_key, attachment, reply_to_seq)
      select id, student_id, seq, student_tally, actor_id, sender_name,
        body, sent_at, about, attachment_key, attachment, reply_to_seq
      from sent
    )
    select place, seq, counsellor_id, sender_name,
      array_to_json(muted_by_recipient) as muted_pushes from sent`,
);

/** Two copies at once both miss each other. The loser rolls back whole, its seq included. */
function passOverCopy(error: unknown): undefined {
  if ((error as { code?: string }).code !== UNIQUE_VIOLATION) throw error;
}

/** The stored message if this was a repeat, and otherwise the reason that nothing was added. */
async function repeatOrRefuse(
  platform: Platform,
  actor: Claimant,
  studentId: string,
  id: string,
  missing: string,
): Promise<Message> {
  await confirm(platform, actor);
  await requireStudent(platform.db, actor, studentId);
  const [earlier] = await loadMessages(platform, [id]);
  if (!earlier) throw notFound(missing);
  if (earlier.sender_id === actor.id && earlier.student_id === studentId) return earlier;
  throw conflict("id_taken", "Another message already has that id");
}

export async function addMessage(
  platform: Platform,
  actor: Claimant,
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
  const content = {
    id,
    body,
    attachment_key: key,
    attachment: file ? (info as FileInfo) : null,
    about,
    sent_at: platform.now().toISOString(),
  };
  const written = { reply_to_seq: reply_to?.seq, is_answer, ...content };
  const added = await insert(platform, actor, studentId, written).catch(passOverCopy);
  if (!added) return repeatOrRefuse(platform, actor, studentId, id, "student");

  const { counsellor_id, muted_pushes, seq, sender_name } = added;
  const message = {
    student_id: studentId,
    seq,
    sender_id: actor.id,
    sender_name,
    reply_to,
    delivered_at: null,
    read_at: null,
    ...content,
  };
  platform.bus.publish(audienceOf({ id: studentId, counsellor_id }), { type: "message", message });
  const recipient = actor.id === studentId ? counsellor_id : studentId;
  const push = { kind: "message", id, student_id: studentId } as const;
  if (recipient) void sendPush(platform, recipient, push, muted_pushes ?? []);
  return message;
}
