import { listDestinations } from "@overseas/domain/destinations/endpoints";
import type { Guide } from "@overseas/domain/destinations/guide";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEndpointQuery } from "@/session/use-endpoint-query";

/** All eight come at once, so whichever screen loads them first makes every page open offline. */
export function useGuides(): UseQueryResult<Guide[]> {
  return useEndpointQuery(["destinations"], listDestinations, undefined, {
    select: ({ items }) => items,
  });
}
