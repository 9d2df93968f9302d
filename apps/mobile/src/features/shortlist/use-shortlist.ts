import type { ApiError } from "@overseas/client/api-error";
import type { CallRequest } from "@overseas/client/http-request";
import type { ResponseOf } from "@overseas/domain/contract/endpoint";
import {
  getShortlist,
  type saveShortlistItem,
  type searchShortlist,
  type Shortlist,
} from "@overseas/domain/shortlist/endpoints";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { useAccount } from "@/session/use-account";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { useEndpointQuery } from "@/session/use-endpoint-query";

export function useShortlist(): UseQueryResult<Shortlist> {
  return useEndpointQuery(["shortlist", useAccount().id], getShortlist);
}

/** Both writes answer with the whole shortlist, which is shown without waiting for a refetch. */
export function useShortlistChange<E extends typeof searchShortlist | typeof saveShortlistItem>(
  endpoint: E,
): UseMutationResult<ResponseOf<E>, ApiError, CallRequest<E>> {
  const { id, queryClient } = useAccount();
  return useEndpointMutation(endpoint, {
    invalidates: ["shortlist"],
    onSuccess: (shortlist) => void queryClient.setQueryData(["shortlist", id], shortlist),
  });
}
