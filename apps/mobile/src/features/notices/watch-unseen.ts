import type { PushPayload } from "@overseas/domain/contract/push-payload";
import { countUnread, listMessages, listThreads } from "@overseas/domain/messages/endpoints";
import type { Message } from "@overseas/domain/messages/message";
import type { Marks } from "@overseas/domain/messages/receipts";
import type { Notice } from "@overseas/domain/notices/notice";
import type { Account } from "@/session/account";
import { type Watch, watchAll, watchQuery } from "@/session/watch-query";
import { noticeKeys, noticesQuery } from "./use-notices";

/** A subject with news: a notice, or a thread with unread messages. */
export interface Unseen {
  /** Names for its latest news. Whoever has been told under one of them has nothing more to hear. */
  keys: string[];
  /** The push that an open app would have had. */
  payload: PushPayload;
  count: number;
}

export interface UnseenWatch extends Watch {
  list: () => Unseen[];
  /** Messages travel whole on the socket, and prompt no refetch by themselves. */
  recountMessages: () => Promise<unknown>;
}

/** The notices of one act, such as a refile, share their instant and so are told once. */
function ofNotice({ kind, subject_id, student_id, at }: Notice): Unseen {
  return { keys: [`${student_id} ${at}`], payload: { kind, id: subject_id, student_id }, count: 1 };
}

/** The last message may be the reader's own, but only the other side's raise the mark plus the count. */
function ofThread({ id, student_id }: Message, { read_seq }: Marks, count: number): Unseen {
  const keys = [id, `${student_id} ${read_seq + count}`];
  return { keys, payload: { kind: "message", id, student_id }, count };
}

async function loadUnread({ id, api, profile }: Account, signal: AbortSignal): Promise<Unseen[]> {
  if (profile().role === "counsellor") {
    const { items } = await api.call(listThreads, { query: { filter: "unread" }, signal });
    return items.map(({ last_message, receipts, unread }) =>
      ofThread(last_message, receipts.counsellor, unread),
    );
  }
  const { unread } = await api.call(countUnread, { params: { id }, signal });
  if (unread === 0) return [];
  const { items, receipts } = await api.call(listMessages, {
    params: { id },
    query: { limit: 1 },
    signal,
  });
  return items.map((latest) => ofThread(latest, receipts.student, unread));
}

export function watchUnseen(account: Account): UnseenWatch {
  const notices = watchQuery(account.queryClient, noticesQuery(account.api));
  const unread = watchQuery(account.queryClient, {
    queryKey: noticeKeys.unreadThreads,
    queryFn: ({ signal }) => loadUnread(account, signal),
  });
  return {
    ...watchAll([notices, unread]),
    list: () => [...(notices.data()?.items.map(ofNotice) ?? []), ...(unread.data() ?? [])],
    recountMessages: unread.refetch,
  };
}
