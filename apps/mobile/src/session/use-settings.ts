import { getSettings } from "@overseas/domain/accounts/endpoints";
import type { ResponseOf } from "@overseas/domain/contract/endpoint";
import { type QueryObserverOptions, useQuery } from "@tanstack/react-query";
import { publicQueries } from "./public-queries";
import { publicApi } from "./server";

type Settings = ResponseOf<typeof getSettings>;

const startedAt = Date.now();

export const settingsQuery: QueryObserverOptions<Settings> = {
  queryKey: ["settings"],
  queryFn: () => publicApi.call(getSettings),
  // Asked for once at each launch.
  staleTime: ({ state }) => (state.dataUpdatedAt < startedAt ? 0 : Infinity),
  meta: { showsError: false },
};

/** Undefined only until the device has reached the server once. */
export function useSettings(): Settings | undefined {
  return useQuery(settingsQuery, publicQueries).data;
}
