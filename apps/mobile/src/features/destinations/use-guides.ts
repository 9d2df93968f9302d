import type { Destination } from "@overseas/domain/destinations/destination";
import { listDestinations } from "@overseas/domain/destinations/endpoints";
import type { Guide } from "@overseas/domain/destinations/guide";
import type { Rates } from "@overseas/domain/money/rates";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEndpointQuery } from "@/session/use-endpoint-query";

const destinationKeys = { all: ["destinations"] as const };

/** All eight come at once, so whichever screen loads them first makes every page open offline. */
export function useGuides(): UseQueryResult<Guide[]> {
  return useEndpointQuery(destinationKeys.all, listDestinations, undefined, {
    select: ({ items }) => items,
  });
}

export interface GuidesAndRates {
  guides: Record<Destination, Guide>;
  rates: Rates;
}

function byDestination({ items, rates }: { items: Guide[]; rates: Rates }): GuidesAndRates {
  const guides = Object.fromEntries(items.map((guide) => [guide.destination, guide]));
  return { guides: guides as GuidesAndRates["guides"], rates };
}

/** What it takes to price a destination, an institute or an offer. */
export function useGuidesAndRates(): UseQueryResult<GuidesAndRates> {
  return useEndpointQuery(destinationKeys.all, listDestinations, undefined, {
    select: byDestination,
  });
}
