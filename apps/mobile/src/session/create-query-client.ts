import type { ApiError } from "@overseas/client/api-error";
import type { Topic } from "@overseas/domain/contract/live-event";
import { QueryClient } from "@tanstack/react-query";
import { retryFailedRefetches } from "./retry-failed-refetches";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
    queryMeta: {
      /** False keeps a query out of the stored cache. */
      persist?: boolean;
      /** False where no screen would offer Retry. */
      showsError?: boolean;
      /** A second topic that outdates it, besides the one that begins its key. */
      alsoUnder?: Topic;
    };
  }
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Nothing pauses while offline: trying is how the app learns that it is back.
        networkMode: "always",
        refetchOnReconnect: true,
        // The live connection refetches on return to the foreground, after it has subscribed.
        refetchOnWindowFocus: false,
        retry: false,
        // What is stored stays fresh until the live connection finds that its topic has changed.
        staleTime: ({ meta }) => (meta?.persist === false ? 0 : Infinity),
        // What is dropped from memory is dropped from the stored cache too.
        gcTime: Infinity,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  retryFailedRefetches(queryClient);
  return queryClient;
}
