import type { Batch } from "@overseas/domain/batches/batch";
import { listBatches } from "@overseas/domain/batches/endpoints";
import type { RequestOf } from "@overseas/domain/contract/endpoint";
import { type EventList, useEventList } from "@/features/branch-events/use-event-list";
import { useApi } from "@/session/use-api";

export function useBatches(query: RequestOf<typeof listBatches>["query"]): EventList<Batch> {
  const api = useApi();
  return useEventList(["batches", query], (cursor, signal) =>
    api.call(listBatches, { query: { ...query, cursor }, signal }),
  );
}
