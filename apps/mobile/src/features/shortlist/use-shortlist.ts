import type { ApiError } from "@overseas/client/api-error";
import type { CallRequest } from "@overseas/client/http-request";
import {
  getShortlist,
  saveShortlistItem,
  searchShortlist,
  type Shortlist,
} from "@overseas/domain/shortlist/endpoints";
import type { SearchInput } from "@overseas/domain/shortlist/search";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useAccount } from "@/session/use-account";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { useEndpointQuery } from "@/session/use-endpoint-query";

const shortlistKeys = { of: (studentId: string) => ["shortlist", studentId] as const };

export function useShortlist(student_id: string): UseQueryResult<Shortlist> {
  return useEndpointQuery(shortlistKeys.of(student_id), getShortlist, { query: { student_id } });
}

/** A student's writes answer with their whole shortlist, which is shown without waiting for a refetch. */
function useShowOwn(): (shortlist: Shortlist) => void {
  const { id, queryClient } = useAccount();
  return (shortlist) => void queryClient.setQueryData(shortlistKeys.of(id), shortlist);
}

export function useSaveMatch(): UseMutationResult<
  Shortlist,
  ApiError,
  CallRequest<typeof saveShortlistItem>
> {
  return useEndpointMutation(saveShortlistItem, {
    invalidates: ["shortlist"],
    onSuccess: useShowOwn(),
  });
}

export type RunSearch = (search: SearchInput) => Promise<unknown>;

interface Searching {
  run: RunSearch;
  /** What a counsellor found. It is kept only here, so the student's own search stays as it is. */
  apart: Shortlist | undefined;
  discard: () => void;
}

export function useSearch(student_id: string): Searching {
  const isOwn = useAccount().id === student_id;
  const showOwn = useShowOwn();
  const [apart, setApart] = useState<Shortlist>();
  const { mutateAsync } = useEndpointMutation(searchShortlist, {
    invalidates: isOwn ? ["shortlist"] : [],
    onSuccess: (found) => (isOwn ? showOwn(found) : setApart(found)),
  });
  return {
    run: (search) => mutateAsync({ body: { ...search, student_id } }),
    apart,
    discard: () => setApart(undefined),
  };
}
