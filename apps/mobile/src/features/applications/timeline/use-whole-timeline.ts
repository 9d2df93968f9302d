import type { ApiClient } from "@overseas/client/api-client";
import type { Application, StatusEvent } from "@overseas/domain/applications/application";
import { getApplication } from "@overseas/domain/applications/endpoints";
import { latestSeq, omittedEvents } from "@overseas/domain/applications/history";
import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "@/session/use-api";
import { applicationKeys } from "../use-applications";

/** Several long seasons' worth, and a third of what a device stores. */
const ENTRIES_FETCHED_AHEAD = 1000;

function withEarlier(listed: Application, earlier: StatusEvent[] = []): Application {
  const bySeq = new Map([...earlier, ...listed.events].map((event) => [event.seq, event]));
  return { ...listed, events: [...bySeq.values()].sort((a, b) => a.seq - b.seq) };
}

/** Asks only while the list's entries and the stored copy leave a gap between them. */
function timelineQuery(api: ApiClient, listed: Application): UseQueryOptions<StatusEvent[]> {
  return {
    queryKey: applicationKeys.timeline(listed),
    queryFn: async ({ signal }) =>
      (await api.call(getApplication, { params: { id: listed.id }, signal })).events,
    enabled: ({ state }) => omittedEvents(withEarlier(listed, state.data)) > 0,
    staleTime: 0,
  };
}

/** The application with the older entries that its list leaves out, as far as they have loaded. */
export function useWholeTimeline(listed: Application): {
  application: Application;
  query: UseQueryResult<StatusEvent[]>;
} {
  const query = useQuery(timelineQuery(useApi(), listed));
  return { application: withEarlier(listed, query.data), query };
}

function withinAllowance(applications: readonly Application[]): Application[] {
  let entries = 0;
  return applications.filter((application) => {
    entries += latestSeq(application);
    return entries <= ENTRIES_FETCHED_AHEAD;
  });
}

/** Fetches the long timelines that changed last, so that they are whole even if first opened offline. */
export function useTimelinesAhead(applications: readonly Application[] = []): void {
  const api = useApi();
  const long = applications.filter((application) => omittedEvents(application) > 0);
  useQueries({ queries: withinAllowance(long).map((listed) => timelineQuery(api, listed)) });
}
