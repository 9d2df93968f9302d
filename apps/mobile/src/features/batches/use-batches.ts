import type { Batch } from "@overseas/domain/batches/batch";
import { listBatches } from "@overseas/domain/batches/endpoints";
import type { RequestOf } from "@overseas/domain/contract/endpoint";
import type { UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { EventKind } from "@/features/branch-events/use-event-list";
import { useEndpointQuery } from "@/session/use-endpoint-query";

type BatchFilter = Omit<RequestOf<typeof listBatches>["query"], "mine" | "cursor">;

export const batchKeys = {
  mine: ["batches", "mine"] as const,
  attendees: (batchId: string) => ["batches", "attendees", batchId] as const,
};

export const BATCHES: EventKind<Batch, BatchFilter> = {
  topic: "batches",
  dateOf: ({ start_date }) => start_date,
  loadPage: (api, query, signal) => api.call(listBatches, { query, signal }),
};

export function useMyBatches(): UseQueryResult<Batch[]> {
  return useEndpointQuery(
    batchKeys.mine,
    listBatches,
    { query: { mine: "true" } },
    { select: ({ items }) => items, subscribed: useIsFocused() },
  );
}
