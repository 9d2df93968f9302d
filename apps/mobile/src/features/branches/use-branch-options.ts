import { listBranches } from "@overseas/domain/branches/endpoints";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEndpointQuery } from "@/session/use-endpoint-query";
import type { Option } from "@/ui/option";
import { branchKeys } from "./use-branches";

export function useBranchOptions(): UseQueryResult<Option<string>[]> {
  return useEndpointQuery(branchKeys.all, listBranches, undefined, {
    select: ({ items }) =>
      items.map(({ id, name, city }) => ({
        value: id,
        label: name.includes(city) ? name : `${name}, ${city}`,
      })),
  });
}
