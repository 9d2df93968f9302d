import type { ApiClient } from "@overseas/client/api-client";
import type { ApiError } from "@overseas/client/api-error";
import type { List } from "@overseas/domain/contract/endpoint";
import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useAccount } from "@/session/use-account";
import { daysFromToday } from "@/ui/format-date";
import { useIsOnline } from "@/ui/use-is-online";
import { useNow } from "@/ui/use-now";
import { useSteady } from "@/ui/use-steady";
import { type EventFilter, filterSaved, type SavedList } from "./filter-saved";

/** Visits, or batches. */
export interface EventKind<Item, Filter> {
  topic: "visits" | "batches";
  dateOf: (item: Item) => string;
  loadPage: (
    api: ApiClient,
    query: Filter & { cursor: string },
    signal: AbortSignal,
  ) => Promise<List<Item>>;
}

export interface EventList<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** What to show. It holds still just after a press, and offline it may come from other saved lists. */
  items: Item[] | undefined;
}

const listKeys = {
  all: (topic: string) => [topic, "list"] as const,
  one: (topic: string, filter: EventFilter) => [topic, "list", filter] as const,
};

function itemsOf<Item>({ pages }: InfiniteData<List<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

function pagesQuery<Item, Filter extends EventFilter>(
  api: ApiClient,
  { topic, loadPage }: EventKind<Item, Filter>,
  filter: Filter,
): UseInfiniteQueryOptions<List<Item>, ApiError, Item[], QueryKey, string> {
  return {
    queryKey: listKeys.one(topic, filter),
    queryFn: ({ pageParam, signal }) => loadPage(api, { ...filter, cursor: pageParam }, signal),
    initialPageParam: "",
    getNextPageParam: ({ next }) => next,
    select: itemsOf,
  };
}

function savedLists<Item>(queryClient: QueryClient, topic: string): SavedList<Item>[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: listKeys.all(topic), predicate: ({ state }) => state.data !== undefined })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .map(({ queryKey, state }) => ({
      filter: queryKey.at(-1) as EventFilter,
      pages: (state.data as InfiniteData<List<Item>>).pages,
    }));
}

/** The pages of visits or batches that have been loaded, as one list. */
export function useEventList<Item extends { id: string }, Filter extends EventFilter>(
  kind: EventKind<Item, Filter>,
  filter: Filter,
): EventList<Item> {
  const { api, queryClient } = useAccount();
  const isOnline = useIsOnline();
  const now = useNow();
  // Every booking anywhere outdates a list, so one that is out of sight waits until it is shown.
  const query = useInfiniteQuery({ ...pagesQuery(api, kind, filter), subscribed: useIsFocused() });
  const loaded = useSteady(query.data, JSON.stringify(filter));
  if (loaded || isOnline) return { query, items: loaded };

  const { topic, dateOf } = kind;
  const items = filterSaved(savedLists<Item>(queryClient, topic), filter)
    ?.filter((item) => daysFromToday(dateOf(item), now) >= 0)
    .sort((a, b) => dateOf(a).localeCompare(dateOf(b)));
  return { query, items };
}

/** Keeps every branch's list saved, so that any filter has an answer once the connection goes. */
export function useSaveUnfiltered<Item>(kind: EventKind<Item, Record<never, never>>): void {
  const { api, queryClient } = useAccount();
  useEffect(() => {
    void queryClient.prefetchInfiniteQuery(pagesQuery(api, kind, {}));
  }, [api, queryClient, kind]);
}
