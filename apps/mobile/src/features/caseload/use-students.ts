import type { ApiClient } from "@overseas/client/api-client";
import { type ApiError, hasStatus } from "@overseas/client/api-error";
import { getStudent, listStudents } from "@overseas/domain/caseload/endpoints";
import { isListed, type StudentFilter } from "@overseas/domain/caseload/filters";
import type { StudentSummary } from "@overseas/domain/caseload/student-summary";
import type { ResponseOf } from "@overseas/domain/contract/endpoint";
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useApi } from "@/session/use-api";
import { useEndpointQuery } from "@/session/use-endpoint-query";
import { useSteady } from "@/ui/use-steady";
import { caseloadKeys } from "./caseload-keys";
import { keepingOf, rowsOf } from "./paged-list";

type Page = ResponseOf<typeof listStudents>;
export type StudentPages = InfiniteData<Page>;
export type Student = ResponseOf<typeof getStudent>;

export function studentsIn(...lists: (StudentPages | undefined)[]): StudentSummary[] {
  return rowsOf(lists, ({ id }) => id);
}

function studentsQuery(
  api: ApiClient,
  filter: StudentFilter,
): UseInfiniteQueryOptions<Page, ApiError, StudentPages, QueryKey, string> {
  return {
    queryKey: caseloadKeys.list(filter),
    queryFn: ({ pageParam, signal }) =>
      api.call(listStudents, { query: { ...filter, cursor: pageParam }, signal }),
    initialPageParam: "",
    getNextPageParam: ({ next }) => next,
    ...keepingOf(filter),
    meta: { ...keepingOf(filter).meta, alsoUnder: "threads" },
  };
}

/** Every message changes the list, so a screen that is out of sight catches up only on its return. */
export function useStudentPages(
  filter: StudentFilter,
  enabled = true,
): UseInfiniteQueryResult<StudentPages> {
  const isFocused = useIsFocused();
  return useInfiniteQuery({ ...studentsQuery(useApi(), filter), enabled: enabled && isFocused });
}

/** Fetches the list if no copy is saved, so that it opens offline whichever tab came first. */
export function useStudentsAhead(): void {
  useInfiniteQuery({ ...studentsQuery(useApi(), {}), enabled: ({ state }) => !state.data });
}

interface StudentList {
  query: UseInfiniteQueryResult<StudentPages>;
  students: StudentSummary[];
  counts: Pick<ResponseOf<typeof listStudents>["counts"], "all" | "for_today"> | undefined;
}

/** The list as it is shown. Until the server answers a search or filter, the saved list stands in, filtered here. */
export function useStudents(filter: StudentFilter): StudentList {
  const query = useStudentPages(filter);
  const saved = useStudentPages({}, false).data;
  const answer = useSteady(query.data, JSON.stringify(filter));
  return {
    query,
    students: answer
      ? studentsIn(answer)
      : studentsIn(saved).filter((student) => isListed(student, filter)),
    counts: (answer ?? saved)?.pages[0]?.counts,
  };
}

/** The student's row in a loaded list stands in for the answer, so that their page opens at once, and offline. */
export function useStudent(
  id: string,
): Pick<UseQueryResult<Student>, "data" | "error" | "refetch"> {
  const queryClient = useQueryClient();
  const { data, error, refetch } = useEndpointQuery(
    caseloadKeys.student(id),
    getStudent,
    { params: { id } },
    { meta: { alsoUnder: "threads" } },
  );
  if (data || hasStatus(error, 404)) return { data, error, refetch };
  const lists = queryClient.getQueriesData<StudentPages>({ queryKey: caseloadKeys.lists });
  const listed = studentsIn(...lists.map(([, list]) => list)).find((student) => student.id === id);
  return { data: listed, error, refetch };
}
