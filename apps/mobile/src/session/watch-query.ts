import { QueryObserver, type QueryObserverOptions } from "@tanstack/react-query";
import type { Account } from "./account";

export interface Watch {
  /** Keeps the data as fresh as a screen's, and calls back when it changes. Returns the function that stops it. */
  subscribe: (listener: () => void) => () => void;
  /** Fetches only what is missing or out of date. Rejects if that fails. */
  whenFresh: () => Promise<unknown>;
}

interface QueryWatch<Data> extends Watch {
  data: () => Data | undefined;
  refetch: () => Promise<unknown>;
}

/** What `useQuery` is to a screen, for an engine. */
export function watchQuery<Data>(
  { queryClient }: Account,
  options: QueryObserverOptions<Data>,
): QueryWatch<Data> {
  const observer = new QueryObserver(queryClient, { ...options, notifyOnChangeProps: ["data"] });
  return {
    subscribe: (listener) => observer.subscribe(listener),
    whenFresh: () => queryClient.fetchQuery(options),
    data: () => queryClient.getQueryData<Data>(options.queryKey),
    refetch: () => observer.refetch(),
  };
}

export function watchAll(watches: readonly Watch[]): Watch {
  return {
    subscribe(listener) {
      const stops = watches.map((watch) => watch.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
    whenFresh: () => Promise.all(watches.map((watch) => watch.whenFresh())),
  };
}
