import {
  type DefaultError,
  type InfiniteData,
  InfiniteQueryObserver,
  type InfiniteQueryObserverOptions,
  type QueryClient,
  type QueryKey,
  QueryObserver,
  type QueryObserverOptions,
} from "@tanstack/react-query";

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

const DATA_ONLY = { notifyOnChangeProps: ["data" as const] };

function watchOf<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  observer: Pick<QueryWatch<Data>, "subscribe" | "refetch">,
): Omit<QueryWatch<Data>, "whenFresh"> {
  return {
    subscribe: (listener) => observer.subscribe(listener),
    data: () => queryClient.getQueryData<Data>(queryKey),
    refetch: () => observer.refetch(),
  };
}

/** What `useQuery` is to a screen, for an engine. */
export function watchQuery<Data, Failure = DefaultError, Selected = Data>(
  queryClient: QueryClient,
  options: QueryObserverOptions<Data, Failure, Selected, Data>,
): QueryWatch<Data> {
  const observer = new QueryObserver(queryClient, { ...options, ...DATA_ONLY });
  return {
    ...watchOf<Data>(queryClient, options.queryKey, observer),
    whenFresh: () => queryClient.fetchQuery(options),
  };
}

/** The same for a list that comes in pages. */
export function watchPages<Page, Key extends QueryKey, Cursor>(
  queryClient: QueryClient,
  options: InfiniteQueryObserverOptions<Page, DefaultError, InfiniteData<Page>, Key, Cursor>,
): QueryWatch<InfiniteData<Page>> {
  const observer = new InfiniteQueryObserver(queryClient, { ...options, ...DATA_ONLY });
  return {
    ...watchOf<InfiniteData<Page>>(queryClient, options.queryKey, observer),
    whenFresh: () => queryClient.fetchInfiniteQuery(options),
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
