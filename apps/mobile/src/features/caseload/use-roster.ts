import { listRoster } from "@overseas/domain/caseload/endpoints";
import type { StudentFilter } from "@overseas/domain/caseload/filters";
import type { StudentLabel } from "@overseas/domain/caseload/student-label";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEndpointQuery } from "@/session/use-endpoint-query";
import { caseloadKeys } from "./caseload-keys";
import { keepingOf } from "./paged-list";

/** Everyone who matches, by name, however many pages the list of students would take. */
export function useRoster(filter: StudentFilter): UseQueryResult<StudentLabel[]> {
  return useEndpointQuery(
    caseloadKeys.roster(filter),
    listRoster,
    { query: filter },
    { select: ({ items }) => items, ...keepingOf(filter) },
  );
}
