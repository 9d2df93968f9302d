import type { ApiClient } from "@overseas/client/api-client";
import type { ApiError } from "@overseas/client/api-error";
import type { Application } from "@overseas/domain/applications/application";
import { getApplication, listApplications } from "@overseas/domain/applications/endpoints";
import type { List } from "@overseas/domain/contract/endpoint";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/session/use-api";
import { useEndpointQuery } from "@/session/use-endpoint-query";

export const applicationKeys = {
  list: (studentId: string) => ["applications", studentId] as const,
  whole: ({ student_id, id }: Application) => ["applications", student_id, id] as const,
};

function itemsOf({ items }: List<Application>): Application[] {
  return items;
}

export function applicationsQuery(
  api: ApiClient,
  studentId: string,
): UseQueryOptions<List<Application>, ApiError, Application[]> {
  return {
    queryKey: applicationKeys.list(studentId),
    queryFn: ({ signal }) =>
      api.call(listApplications, { query: { student_id: studentId }, signal }),
    select: itemsOf,
  };
}

/** Every screen reads this one list, steps and timelines included, so no two can disagree and all open offline. */
export function useApplications(studentId: string): UseQueryResult<Application[]> {
  return useQuery(applicationsQuery(useApi(), studentId));
}

/** With the older entries of its timeline, which the list leaves out. It loads only on `refetch`. */
export function useWholeApplication(application: Application): UseQueryResult<Application> {
  return useEndpointQuery(
    applicationKeys.whole(application),
    getApplication,
    { params: { id: application.id } },
    { enabled: false },
  );
}
