import type { ApiClient } from "@overseas/client/api-client";
import type { RequestOf } from "@overseas/domain/contract/endpoint";
import { type Session, sessionsOf } from "@overseas/domain/visits/booking-rules";
import { listVisits } from "@overseas/domain/visits/endpoints";
import type { Visit } from "@overseas/domain/visits/visit";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { addMinutes } from "date-fns/addMinutes";
import type { EventKind } from "@/features/branch-events/use-event-list";
import { useServerNow } from "@/session/server-clock";
import { useApi } from "@/session/use-api";
import { useProfile } from "@/session/use-profile";
import { useSteady } from "@/ui/use-steady";

type VisitFilter = Pick<RequestOf<typeof listVisits>["query"], "branch_id">;

/** A topic apart from "visits", which changes whenever anyone books. */
const sessionKeys = { mine: ["sessions"] as const };

export const VISITS: EventKind<Visit, VisitFilter> = {
  topic: "visits",
  dateOf: ({ date }) => date,
  loadPage: (api, query, signal) => api.call(listVisits, { query, signal }),
};

/** The visits that the student has booked, each with only their own slot. */
export async function loadMyVisits(api: ApiClient, signal?: AbortSignal): Promise<Visit[]> {
  const { items } = await api.call(listVisits, { query: { mine: "true" }, signal });
  return items;
}

export function myVisitsQuery(api: ApiClient): UseQueryOptions<Visit[]> {
  return { queryKey: sessionKeys.mine, queryFn: ({ signal }) => loadMyVisits(api, signal) };
}

export function useMyVisits(): UseQueryResult<Visit[]> {
  return useQuery(myVisitsQuery(useApi()));
}

/** The student's sessions that are not over yet, soonest first. */
export function useMySessions(): Session[] {
  const { id } = useProfile();
  const now = useServerNow();
  const visits = useSteady(useMyVisits().data) ?? [];
  return sessionsOf(visits, id).filter(
    ({ slot }) => addMinutes(slot.starts_at, slot.minutes) > now,
  );
}
