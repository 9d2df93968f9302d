import { ApiError, localFailure } from "@overseas/client/api-error";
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
  /** Refetched after success, and after a 404, a 409 or a lost reply, when the screen may be out of date. */
  invalidates?: Topic[];
  /** After a lost reply, looks whether the write was made all the same, and gives its answer if so. */
  findOutcome?: (request: CallRequest<E>) => Promise<ResponseOf<E> | undefined>;
}

/**
 * A write that needs a connection. Offline it fails at once and is never replayed.
 * If it was sent but not answered, it says so, and does not claim to have failed.
 */
export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], findOutcome, onSettled, ...options }: EndpointMutationOptions<E> = {},
): UseMutationResult<ResponseOf<E>, ApiError, CallRequest<E>> {
  const { api, queryClient } = useAccount();
  return useMutation({
    async mutationFn(request) {
      if (!onlineManager.isOnline()) {
        void reachability.check();
        throw localFailure("no_connection");
      }
      try {
        return await api.call(endpoint, ...([request] as CallArguments<E>));
      } catch (error) {
        if (!(error instanceof ApiError && error.mayHaveArrived)) throw error;
        const outcome = await findOutcome?.(request).catch(() => undefined);
        if (outcome === undefined) throw localFailure("unconfirmed");
        return outcome;
      }
    },
    onSettled(data, error, ...rest) {
      if (!error || error.code === "unconfirmed" || [404, 409].includes(error.status)) {
        void refetchTopics(queryClient, invalidates);
      }
      return onSettled?.(data, error, ...rest);
    },
    ...options,
  });
}
