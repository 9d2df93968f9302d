import { listPrivateNotes } from "@overseas/domain/notes/endpoints";
import type { PrivateNote } from "@overseas/domain/notes/private-note";
import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useApi } from "@/session/use-api";

const noteKeys = { of: (studentId: string) => ["notes", studentId] as const };

export function usePrivateNotes(studentId: string): UseInfiniteQueryResult<PrivateNote[]> {
  const api = useApi();
  const params = { id: studentId };
  return useInfiniteQuery({
    queryKey: noteKeys.of(studentId),
    queryFn: ({ pageParam, signal }) =>
      api.call(listPrivateNotes, { params, query: { cursor: pageParam }, signal }),
    initialPageParam: "",
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}
