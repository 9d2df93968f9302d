import type { ApiClient } from "@overseas/client/api-client";
import type { ResponseOf } from "@overseas/domain/contract/endpoint";
import { listThreads } from "@overseas/domain/messages/endpoints";
import type { ThreadCounts, ThreadFilter } from "@overseas/domain/messages/thread-summary";
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { startTransition, useEffect, useMemo, useState } from "react";
import { useRoster } from "@/features/caseload/use-roster";
import { inboxOf, messageOutbox } from "@/features/messages/message-engine";
import type { Account } from "@/session/account";
import { useAccount } from "@/session/use-account";
import { useIsOnline } from "@/ui/use-is-online";
import { type InboxRow, inboxRows, type OnDevice, unreadOf } from "./inbox-rows";

type Page = ResponseOf<typeof listThreads>;
type Pages = InfiniteData<Page>;

/** More than the tallest window shows. */
const PAGES_NEAR_TOP = 2;

const inboxKeys = {
  latest: ["threads", "latest"] as const,
  list: (filter: ThreadFilter) => ["threads", filter] as const,
};

interface Inbox {
  query: UseInfiniteQueryResult<Pages>;
  rows: InboxRow[] | undefined;
  counts: ThreadCounts | undefined;
  /** Each message refetches every page that is loaded, so those left far behind are let go. */
  dropFarPages: () => void;
}

/** The first page of all threads. Only this is kept current while the Inbox is out of sight. */
function latestQuery(api: ApiClient): UseQueryOptions<Page> {
  return {
    queryKey: inboxKeys.latest,
    queryFn: ({ signal }) => api.call(listThreads, { query: {}, signal }),
  };
}

function usePages(filter: ThreadFilter): UseInfiniteQueryResult<Pages> {
  const { api, queryClient } = useAccount();
  return useInfiniteQuery({
    queryKey: inboxKeys.list(filter),
    queryFn: ({ pageParam: cursor, signal }) =>
      filter === "all" && !cursor
        ? queryClient.fetchQuery({ ...latestQuery(api), staleTime: 0 })
        : api.call(listThreads, { query: { filter, cursor }, signal }),
    initialPageParam: "",
    getNextPageParam: ({ next }) => next,
    subscribed: useIsFocused(),
  });
}

function onDeviceOf(account: Account): OnDevice {
  const { store, drafts } = inboxOf(account);
  return {
    readerId: account.id,
    threads: store.getState(),
    drafts: drafts.store.getState(),
    queue: messageOutbox.of(account).items,
  };
}

/** It changes with every keystroke of a draft, so the list follows in a transition and never slows the typing. */
function useOnDevice(): OnDevice {
  const account = useAccount();
  const [device, setDevice] = useState(() => onDeviceOf(account));
  useEffect(() => {
    const follow = (): void => startTransition(() => setDevice(onDeviceOf(account)));
    const inbox = inboxOf(account);
    const stops = [inbox, inbox.drafts, messageOutbox.of(account)].map(({ store }) =>
      store.subscribe(follow),
    );
    follow();
    return (): void => stops.forEach((stop) => stop());
  }, [account]);
  return device;
}

/** For the tab. It keeps the first page and the names stored, so that an Inbox never opened opens offline. */
export function useToAnswerCount(): number | undefined {
  useRoster({});
  return useQuery(latestQuery(useAccount().api)).data?.counts.unanswered;
}

export function useInbox(filter: ThreadFilter): Inbox {
  const { api, queryClient } = useAccount();
  const isOnline = useIsOnline();
  const device = useOnDevice();
  const latest = useQuery(latestQuery(api));
  const query = usePages(filter);
  // The latest threads stand in for a list's own until that is current too.
  const standIn =
    query.isStale && latest.dataUpdatedAt > query.dataUpdatedAt ? latest.data : undefined;
  const { data } = query;

  const shown = useMemo(() => {
    const pages = [...(standIn ? [standIn] : []), ...(data?.pages ?? [])];
    if (!pages[0]) return { rows: undefined, counts: undefined };
    const { counts } = pages[0];
    const summaries = pages.flatMap(({ items }) => items);
    const readHere = summaries.filter((row) => row.unread > 0 && unreadOf(row, device) === 0);
    const unread = counts.unread - new Set(readHere.map((row) => row.student_id)).size;
    return {
      rows: inboxRows({ summaries, isWhole: !pages.at(-1)?.next }, device, filter),
      counts: { ...counts, unread: Math.max(0, unread) },
    };
  }, [standIn, data, device, filter]);

  function dropFarPages(): void {
    if (!data || data.pages.length <= PAGES_NEAR_TOP || !isOnline || query.isStale) return;
    queryClient.setQueryData<Pages>(inboxKeys.list(filter), {
      pages: data.pages.slice(0, PAGES_NEAR_TOP),
      pageParams: data.pageParams.slice(0, PAGES_NEAR_TOP),
    });
  }

  return { query, ...shown, dropFarPages };
}
