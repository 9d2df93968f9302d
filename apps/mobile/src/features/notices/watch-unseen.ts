import type { PushPayload } from "@overseas/domain/contract/push-payload";
import { countUnread, listMessages, listThreads } from "@overseas/domain/messages/endpoints";
import type { Message } from "@overseas/domain/messages/message";
import type { Notice } from "@overseas/domain/notices/notice";
import type { Account } from "@/session/account";
import { type Watch, watchAll, watchQuery } from "@/session/watch-query";
import { noticesQuery } from "./use-notices";

/** A subject with news: a notice, or a thread with unread messages. */
export interface Unseen {
  /** Of the notice or the latest message, so it changes whenever there is more to tell. */
  id: string;
  /** The push that an open app would have had. */
  payload: PushPayload;
  count: number;
}

export interface UnseenWatch extends Watch {
  list: () => Unseen[];
  /** Messages travel whole on the socket, and prompt no refetch by themselves. */
  recountMessages: () => Promise<unknown>;
}

function ofNotice({ id, kind, subject_id, student_id }: Notice): Unseen {
  return { id, payload: { kind, id: subject_id, student_id }, count: 1 };
}

function ofThread({ id, student_id }: Message, count: number): Unseen {
  return { id, payload: { kind: "message", id, student_id }, count };
}

async function loadUnread({ id, api, profile }: Account, signal: AbortSignal): Promise<Unseen[]> {
  if (profile().role === "counsellor") {
    const { items } = await api.call(listThreads, { query: { filter: "unread" }, signal });
    return items.map(({ last_message, unread }) => ofThread(last_message, unread));
  }
  const { unread } = await api.call(countUnread, { params: { id }, signal });
  if (unread === 0) return [];
  const { items } = await api.call(listMessages, { params: { id }, query: { limit: 1 }, signal });
  return items.map((latest) => ofThread(latest, unread));
}

export function watchUnseen(account: Account): UnseenWatch {
  const notices = watchQuery(account.queryClient, noticesQuery(account.api));
  const unread = watchQuery(account.queryClient, {
    queryKey: ["messages", "unread"],
    queryFn: ({ signal }) => loadUnread(account, signal),
  });
  return {
    ...watchAll([notices, unread]),
    list: () => [...(notices.data()?.items.map(ofNotice) ?? []), ...(unread.data() ?? [])],
    recountMessages: unread.refetch,
  };
}
