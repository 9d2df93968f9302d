import type { ApiError } from "@overseas/client/api-error";
import type { CallArguments, CallRequest } from "@overseas/client/http-request";
import type { Endpoint, ResponseOf } from "@overseas/domain/contract/endpoint";
import type { Topic } from "@overseas/domain/contract/live-event";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "./use-api";

/** `[topic, studentId, ...]` for a student's data, and `[topic, ...]` otherwise. */
type TopicKey = readonly [Topic, ...unknown[]];

/** The key must hold whatever `request` varies by. */
export function useEndpointQuery<E extends Endpoint, Data = ResponseOf<E>>(
  queryKey: TopicKey,
  endpoint: E,
  request?: CallRequest<E>,
  options?: Omit<UseQueryOptions<ResponseOf<E>, ApiError, Data>, "queryKey" | "queryFn">,
): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => api.call(endpoint, ...([{ ...request, signal }] as CallArguments<E>)),
    ...options,
  });
}
