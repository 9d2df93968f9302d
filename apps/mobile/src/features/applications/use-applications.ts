import type { ApiError } from "@overseas/client/api-error";
import type { CallRequest } from "@overseas/client/http-request";
import type { Application, applicationSchema } from "@overseas/domain/applications/application";
import { listApplications } from "@overseas/domain/applications/endpoints";
import type { Endpoint, List, ResponseOf } from "@overseas/domain/contract/endpoint";
import { type UseMutationResult, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { useEndpointQuery } from "@/session/use-endpoint-query";

/** Every screen reads this one list, timelines included, so no two can disagree and all open offline. */
export function useApplications(studentId: string): UseQueryResult<Application[]> {
  return useEndpointQuery(
    ["applications", studentId],
    listApplications,
    { query: { student_id: studentId } },
    { select: ({ items }) => items },
  );
}

function withAnswer(items: Application[], answer: Application): Application[] {
  const known = items.find(({ id }) => id === answer.id);
  if (!known) return [answer, ...items];
  // A slow reply may be older than what the socket has brought since.
  if (known.events.length > answer.events.length) return items;
  return items.map((item) => (item === known ? answer : item));
}

/** A write that answers with the application, which is shown without waiting for a refetch. */
export function useApplicationChange<E extends Endpoint & { response: typeof applicationSchema }>(
  endpoint: E,
): UseMutationResult<ResponseOf<E>, ApiError, CallRequest<E>> {
  const queryClient = useQueryClient();
  return useEndpointMutation(endpoint, {
    invalidates: ["applications", "caseload"],
    onSuccess(data) {
      const answer = data as Application;
      queryClient.setQueryData<List<Application>>(
        ["applications", answer.student_id],
        (list) => list && { ...list, items: withAnswer(list.items, answer) },
      );
    },
  });
}
