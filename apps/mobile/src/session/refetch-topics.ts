import type { Topic } from "@overseas/domain/contract/live-event";
import type { Query, QueryClient } from "@tanstack/react-query";

export function isUnder(topics: readonly Topic[]): (query: Query) => boolean {
  return ({ queryKey, meta }) =>
    topics.some((topic) => topic === queryKey[0] || topic === meta?.alsoUnder);
}

/** Marks the topics stale, and refetches what is on screen. `onMarked` runs between the two. */
export async function refetchTopics(
  queryClient: QueryClient,
  topics: readonly Topic[],
  onMarked?: () => void,
): Promise<void> {
  const predicate = isUnder(topics);
  // An answer that is on its way may be from before the change, and would count as fresh.
  for (const query of queryClient.getQueryCache().findAll({ type: "inactive", predicate })) {
    if (query.state.fetchStatus === "fetching") {
      void Promise.allSettled([query.promise]).then(() => query.invalidate());
    }
  }
  // Invalidation restarts a refetch, but not a first load.
  await queryClient.cancelQueries({
    type: "active",
    predicate: (query) => predicate(query) && query.state.data === undefined && !query.isStatic(),
  });
  const refetched = queryClient.invalidateQueries({ predicate });
  onMarked?.();
  await refetched;
}
