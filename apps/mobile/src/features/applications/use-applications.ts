import type { ApiClient } from "@overseas/client/api-client";
import type { ApiError } from "@overseas/client/api-error";
import type { Application } from "@overseas/domain/applications/application";
import { listApplications } from "@overseas/domain/applications/endpoints";
import type { List } from "@overseas/domain/contract/endpoint";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/session/use-api";

export const applicationKeys = {
  list: (studentId: string) => ["applications", studentId] as const,
  // Under no topic, since history is only added to and so a copy of it never goes out of date.
  timeline: ({ student_id, id }: Application) => ["timelines", student_id, id] as const,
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

/** Every screen reads this one list, steps and recent history included, so no two can disagree and all open offline. */
export function useApplications(studentId: string): UseQueryResult<Application[]> {
  return useQuery(applicationsQuery(useApi(), studentId));
}
