import type { ApiError } from "@overseas/client/api-error";
import type { Status } from "@overseas/domain/applications/status";
import { getStudent, listStudents } from "@overseas/domain/caseload/endpoints";
import type { StudentSummary } from "@overseas/domain/caseload/student-summary";
import type { ResponseOf } from "@overseas/domain/contract/endpoint";
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "@/session/use-api";
import { useEndpointQuery } from "@/session/use-endpoint-query";

export type CaseloadFilter = "all" | "waiting" | Status;
type Pages = InfiniteData<ResponseOf<typeof listStudents>>;

const LISTS = ["caseload", "list"] as const;

export function useStudents(
  filter: CaseloadFilter,
  q = "",
): UseInfiniteQueryResult<Pages, ApiError> {
  const api = useApi();
  const narrowed =
    filter === "waiting"
      ? ({ waiting: "true" } as const)
      : { status: filter === "all" ? undefined : filter };
  return useInfiniteQuery({
    queryKey: [...LISTS, filter, q],
    queryFn: ({ pageParam, signal }) =>
      api.call(listStudents, { query: { ...narrowed, q, cursor: pageParam }, signal }),
    initialPageParam: "",
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    ...(q !== "" && { gcTime: 60_000, meta: { persist: false } }),
  });
}

/** Starts from the student's row in a loaded list, so that their page opens at once, and offline. */
export function useStudent(id: string): UseQueryResult<StudentSummary> {
  const queryClient = useQueryClient();
  return useEndpointQuery(
    ["caseload", id],
    getStudent,
    { params: { id } },
    {
      initialData: () =>
        queryClient
          .getQueriesData<Pages>({ queryKey: LISTS })
          .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
          .find((student) => student.id === id),
      initialDataUpdatedAt: 0,
    },
  );
}
