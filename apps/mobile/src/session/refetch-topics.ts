import type { Topic } from "@overseas/domain/contract/live-event";
import type { Query, QueryClient } from "@tanstack/react-query";

/** Marks the topics (or everything) stale, and refetches what is on screen. */
export async function refetchTopics(queryClient: QueryClient, topics?: Topic[]): Promise<void> {
  const predicate = ({ queryKey }: Query): boolean =>
    !topics || topics.some((topic) => topic === queryKey[0]);
  // A first load is not restarted by invalidation, and its answer may be from before the change.
  await queryClient.cancelQueries({
    type: "active",
    predicate: (query) => predicate(query) && query.state.data === undefined && !query.isStatic(),
  });
  await queryClient.invalidateQueries({ predicate });
}
