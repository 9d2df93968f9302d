import type { List } from "@overseas/domain/contract/endpoint";
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

export type EventList<Item> = UseInfiniteQueryResult<Item[], unknown>;

/** The pages of visits or batches that have been loaded, as one list. */
export function useEventList<Item>(
  queryKey: readonly ["visits" | "batches", ...unknown[]],
  loadPage: (cursor: string, signal: AbortSignal) => Promise<List<Item>>,
): EventList<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => loadPage(pageParam, signal),
    initialPageParam: "",
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
  });
}
