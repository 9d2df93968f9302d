import type { Message } from "@overseas/domain/messages/message";
import { STUDENT } from "@/session/testing/samples";

let made = 0;

/** From the student, unless `sender_id` says otherwise. */
export function sampleMessage({ student_id = STUDENT.id, ...fields }: Partial<Message>): Message {
  return {
    id: `00000000-0000-4000-9000-${String(++made).padStart(12, "0")}`,
    student_id,
    seq: 1,
    sender_id: student_id,
    sender_name: null,
    body: "Hello",
    attachment_key: null,
    attachment: null,
    about: null,
    reply_to: null,
    sent_at: "2027-01-05T09:00:00.000Z",
    delivered_at: null,
    read_at: null,
    ...fields,
  };
}
