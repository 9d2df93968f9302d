import type { RequestOf } from "@overseas/domain/contract/endpoint";
import type { sendMessage } from "@overseas/domain/messages/endpoints";
import type { Quote, Subject } from "@overseas/domain/messages/message";
import type { StoredItem } from "../outbox-item.ts";
import type { NewItem } from "../outbox.ts";
import type { Draft } from "./drafts.ts";

/** A message as it waits in the outbox. The first release queued neither optional field. */
export interface Outgoing {
  body: string;
  about: Subject | null;
  reply_to?: Quote | null;
  is_answer?: boolean;
}

/** One message for each file, in order. The first carries the words, the subject and the quote. */
export function messagesOf(draft: Draft): Pick<NewItem<Outgoing>, "payload" | "file">[] {
  const { body, about, reply_to, files } = draft;
  return [
    { payload: { body: body.trim(), about, reply_to }, file: files[0] },
    ...files.slice(1).map((file) => ({ payload: { body: "", about: null }, file })),
  ];
}

export function requestOf({
  id,
  lane,
  payload: { body, about, reply_to, is_answer },
}: StoredItem<Outgoing>): RequestOf<typeof sendMessage> {
  const subject =
    about?.kind === "application" ? { application_id: about.id } : { destination: about?.id };
  return {
    params: { id: lane },
    body: { id, body, ...subject, reply_to_id: reply_to?.id, is_answer },
  };
}
