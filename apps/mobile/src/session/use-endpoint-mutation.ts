import { type ApiError, hasStatus, localFailure } from "@overseas/client/api-error";
import type { CallArguments, CallRequest } from "@overseas/client/http-request";
import type { Endpoint, ResponseOf } from "@overseas/domain/contract/endpoint";
import type { Topic } from "@overseas/domain/contract/live-event";
import {
  onlineManager,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from "@tanstack/react-query";
import { refetchTopics } from "./refetch-topics";
import { reachability } from "./server";
import { useAccount } from "./use-account";

interface EndpointMutationOptions<E extends Endpoint> extends Omit<
  UseMutationOptions<ResponseOf<E>, ApiError, CallRequest<E>>,
  "mutationFn"
> {
  /** Refetched after success, and after a 404 or 409, which mean that the screen is out of date. */
  invalidates?: Topic[];
}

/** A write that needs a connection. Offline it fails at once and is never replayed. */
export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], onSettled, ...options }: EndpointMutationOptions<E> = {},
): UseMutationResult<ResponseOf<E>, ApiError, CallRequest<E>> {
  const { api, queryClient } = useAccount();
  return useMutation({
    async mutationFn(request) {
      if (onlineManager.isOnline()) return api.call(endpoint, ...([request] as CallArguments<E>));
      void reachability.check();
      throw localFailure("no_connection");
    },
    onSettled(data, error, ...rest) {
      if (!error || hasStatus(error, 404) || hasStatus(error, 409)) {
        void refetchTopics(queryClient, invalidates);
      }
      return onSettled?.(data, error, ...rest);
    },
    ...options,
  });
}
