import type { Branch } from "@overseas/domain/branches/branch";
import { listBranches } from "@overseas/domain/branches/endpoints";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEndpointQuery } from "@/session/use-endpoint-query";

export const branchKeys = { all: ["branches"] as const };

export function useBranches(): UseQueryResult<Branch[]> {
  return useEndpointQuery(branchKeys.all, listBranches, undefined, {
    select: ({ items }) => items,
  });
}
