import type { ApiError } from "@overseas/client/api-error";
import { QueryClient } from "@tanstack/react-query";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
    /** `persist: false` keeps a query out of the stored cache. */
    queryMeta: { persist?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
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
}
