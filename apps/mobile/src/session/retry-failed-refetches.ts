import { ApiError } from "@overseas/client/api-error";
import { backoffMs } from "@overseas/client/backoff";
import { systemClock } from "@overseas/client/clock";
import { onlineManager, type Query, type QueryClient } from "@tanstack/react-query";

const LONGEST_WAIT_MS = 60_000;

export function mayWorkNow({ state: { error } }: Query): boolean {
  return error instanceof ApiError && error.isTransient;
}

/** A screen with nothing to show offers Retry. One that shows older data gives no sign, so it cannot wait for a tap. */
function failedUnseen(query: Query): boolean {
  return mayWorkNow(query) && (query.state.data !== undefined || query.meta?.showsError === false);
}

/** For as long as `queryClient` lives. Offline it rests, since the return of the connection refetches. */
export function retryFailedRefetches(queryClient: QueryClient): void {
  const retries = new Map<string, { failures: number; cancel: () => void }>();

  function retryLater({ queryHash, queryKey }: Query, failures: number): void {
    const cancel = systemClock.after(backoffMs(failures, LONGEST_WAIT_MS, systemClock), () => {
      if (!onlineManager.isOnline()) return;
      const filter = { queryKey, exact: true, type: "active" } as const;
      void queryClient.refetchQueries(filter, { cancelRefetch: false });
    });
    retries.set(queryHash, { failures: failures + 1, cancel });
  }

  queryClient.getQueryCache().subscribe((event) => {
    const outcome = event.type === "updated" ? event.action.type : event.type;
    if (!["error", "success", "removed"].includes(outcome)) return;
    const query = event.query as Query;
    const last = retries.get(query.queryHash);
    last?.cancel();
    retries.delete(query.queryHash);
    if (outcome === "error" && failedUnseen(query)) retryLater(query, last?.failures ?? 0);
  });
}
