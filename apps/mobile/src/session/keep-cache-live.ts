import { hasStatus } from "@overseas/client/api-error";
import { idField } from "@overseas/domain/contract/fields";
import type { LiveEvent } from "@overseas/domain/contract/live-event";
import { acknowledgeDeliveries, LARGEST_PAGE } from "@overseas/domain/messages/endpoints";
import { onlineManager, type Query, type QueryClient } from "@tanstack/react-query";
import type { Account } from "./account";
import { refetchTopics } from "./refetch-topics";

function isAbout(studentId: unknown): (query: Query) => boolean {
  return ({ queryKey }) => queryKey[1] === studentId;
}

/** Drops what is stored of a student but not on screen, and the lists that may name them. */
function dropHidden(queryClient: QueryClient, studentId: unknown): void {
  queryClient.removeQueries({ type: "inactive", predicate: isAbout(studentId) });
  queryClient.removeQueries({ type: "inactive", queryKey: ["caseload"] });
}

/**
 * A hand-over that came while the app was closed sent it no event, and a student who has left
 * the list is never opened to give a 404. A mark of zero only asks whether a student is still ours.
 */
async function forgetFormerStudents({ id, api, queryClient }: Account): Promise<void> {
  const subjects = queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ queryKey }) => idField.safeParse(queryKey[1]).data ?? []);
  const unchecked = [...new Set(subjects)].filter((subject) => subject !== id);
  while (unchecked.length > 0) {
    const asked = unchecked.splice(0, LARGEST_PAGE);
    const threads = asked.map((student_id) => ({ student_id, delivered_seq: 0 }));
    const { items } = await api.call(acknowledgeDeliveries, { body: { threads } });
    const ours = new Set(items.map(({ student_id }) => student_id));
    for (const studentId of asked) if (!ours.has(studentId)) dropHidden(queryClient, studentId);
  }
}

/** The guides are large and seldom change, so the timer fetches them only until they have loaded. */
function isRoutine({ queryKey, state }: Query): boolean {
  return queryKey[0] !== "destinations" || state.status === "error";
}

function applyEvent(queryClient: QueryClient, event: LiveEvent): void {
  if (event.type === "application") void refetchTopics(queryClient, ["applications", "caseload"]);
  if (event.type === "changed") void refetchTopics(queryClient, event.topics);
  if (event.type === "student_removed") {
    dropHidden(queryClient, event.student_id);
    void queryClient.resetQueries({ predicate: isAbout(event.student_id) });
    void refetchTopics(queryClient, ["caseload"]);
  }
}

/**
 * A 404 may mean one discarded draft or a student who was handed over. What else is
 * on screen of that student is asked for again, and each answer decides for itself.
 */
function forgetMissing({ id, queryClient }: Account, query: Query): void {
  const hadData = query.state.data !== undefined;
  if (hadData) query.setState({ data: undefined });
  const studentId = query.queryKey[1];
  if (studentId === id || !idField.safeParse(studentId).success) return;
  dropHidden(queryClient, studentId);
  if (!hadData) return;
  void queryClient.invalidateQueries(
    { predicate: (other) => isAbout(studentId)(other) && other.state.data !== undefined },
    { cancelRefetch: false },
  );
}

/** Turns what the server says into refetches. Returns the function that stops it. */
export function keepCacheLive(account: Account): () => void {
  const { live, queryClient } = account;
  const stops = [
    live.onEvent((event) => applyEvent(queryClient, event)),
    live.onCatchUp((reason) => {
      if (reason === "gap") {
        void refetchTopics(queryClient);
        // The next connection asks again.
        forgetFormerStudents(account).catch(() => {});
      } else if (onlineManager.isOnline()) {
        // The timer leaves a slow call to finish or time out.
        void queryClient.invalidateQueries({ predicate: isRoutine }, { cancelRefetch: false });
      }
    }),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "error") return;
      if (hasStatus(event.action.error, 404)) forgetMissing(account, event.query as Query);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
