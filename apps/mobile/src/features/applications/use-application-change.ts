import type { ApiError } from "@overseas/client/api-error";
import type { CallRequest } from "@overseas/client/http-request";
import type { Application, applicationSchema } from "@overseas/domain/applications/application";
import { getApplication } from "@overseas/domain/applications/endpoints";
import { latestSeq } from "@overseas/domain/applications/history";
import type { Endpoint, List, ResponseOf } from "@overseas/domain/contract/endpoint";
import type { UseMutationResult } from "@tanstack/react-query";
import { useAccount } from "@/session/use-account";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { applicationKeys } from "./use-applications";
import type { WriteTrace } from "./write-traces";

function withAnswer(items: Application[], answer: Application): Application[] {
  const known = items.find(({ id }) => id === answer.id);
  if (!known) return [answer, ...items];
  // A slow reply may be older than what the socket has brought since.
  if (latestSeq(known) > latestSeq(answer)) return items;
  return items.map((item) => (item === known ? answer : item));
}

/**
 * A write that answers with the application, which is shown without waiting for a refetch.
 * If the reply is lost but the write has left its trace, it succeeds all the same.
 */
export function useApplicationChange<E extends Endpoint & { response: typeof applicationSchema }>(
  endpoint: E,
  traceOf: (request: CallRequest<E>) => WriteTrace,
): UseMutationResult<ResponseOf<E>, ApiError, CallRequest<E>> {
  const { api, queryClient } = useAccount();
  return useEndpointMutation(endpoint, {
    invalidates: ["applications", "caseload"],
    async findOutcome(request) {
      const { applicationId, isIn } = traceOf(request);
      if (!applicationId) return undefined;
      const application = await api.call(getApplication, { params: { id: applicationId } });
      return isIn(application) ? (application as ResponseOf<E>) : undefined;
    },
    onSuccess(data) {
      const answer = data as Application;
      queryClient.setQueryData<List<Application>>(
        applicationKeys.list(answer.student_id),
        (list) => list && { ...list, items: withAnswer(list.items, answer) },
      );
    },
  });
}
