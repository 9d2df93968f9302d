import type { RequestOf } from "@overseas/domain/contract/endpoint";
import { type Session, sessionsOf } from "@overseas/domain/visits/booking-rules";
import { listVisits } from "@overseas/domain/visits/endpoints";
import type { Visit } from "@overseas/domain/visits/visit";
import { addMinutes } from "date-fns/addMinutes";
import { type EventList, useEventList } from "@/features/branch-events/use-event-list";
import { useApi } from "@/session/use-api";
import { useProfile } from "@/session/use-profile";
import { useNow } from "@/ui/use-now";

export function useVisits(query: RequestOf<typeof listVisits>["query"]): EventList<Visit> {
  const api = useApi();
  return useEventList(["visits", query], (cursor, signal) =>
    api.call(listVisits, { query: { ...query, cursor }, signal }),
  );
}

/** The student's sessions that are not over yet, soonest first. */
export function useMySessions(): Session[] {
  const { id } = useProfile();
  const now = useNow();
  const { data = [] } = useVisits({ mine: "true" });
  return sessionsOf(data, id).filter(({ slot }) => addMinutes(slot.starts_at, slot.minutes) > now);
}

/** For Home: the next session, after any sooner ones that the branch has cancelled. */
export function useNextSessions(): Session[] {
  const sessions = useMySessions();
  const next = sessions.findIndex(({ visit }) => visit.status === "scheduled");
  return next === -1 ? sessions : sessions.slice(0, next + 1);
}
