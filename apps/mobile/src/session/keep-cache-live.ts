import { hasStatus } from "@overseas/client/api-error";
import type { Checkpoint } from "@overseas/client/change-finder";
import { idField } from "@overseas/domain/contract/fields";
import type { Query, QueryClient } from "@tanstack/react-query";
import type { Account } from "./account";
import { isUnder, refetchTopics } from "./refetch-topics";
import { mayWorkNow } from "./retry-failed-refetches";

const CHECKPOINT_KEY = ["checkpoint"] as const;

function isAbout(studentId: unknown): (query: Query) => boolean {
  return ({ queryKey }) => queryKey[1] === studentId;
}

/** Drops what is stored of a student but not on screen, and the lists that may name them. */
function dropHidden(queryClient: QueryClient, studentId: unknown): void {
  queryClient.removeQueries({ type: "inactive", predicate: isAbout(studentId) });
  queryClient.removeQueries({ type: "inactive", queryKey: ["caseload"] });
  queryClient.removeQueries({ type: "inactive", queryKey: ["threads"] });
}

function studentsInCache(queryClient: QueryClient): string[] {
  return queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ queryKey }) => idField.safeParse(queryKey[1]).data ?? []);
}

function forgetStudent(queryClient: QueryClient, studentId: string): void {
  dropHidden(queryClient, studentId);
  void queryClient.resetQueries({ predicate: isAbout(studentId) });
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
  const stored = queryClient.getQueryData<Checkpoint>(CHECKPOINT_KEY);
  if (stored) live.resumeFrom(stored);
  live.isInUse = (topics) =>
    queryClient.getQueryCache().findAll({ type: "active", predicate: isUnder(topics) }).length > 0;
  const stops = [
    live.holdStudents(() => studentsInCache(queryClient)),
    live.onEvent((event) => {
      if (event.type === "student_removed") forgetStudent(queryClient, event.student_id);
    }),
    live.onCatchUp((topics, checkpoint) => {
      void queryClient.refetchQueries(
        { type: "active", predicate: mayWorkNow },
        { cancelRefetch: false },
      );
      // Stored with the cache, and only once what they outdate is marked so in it.
      return refetchTopics(queryClient, topics, () =>
        queryClient.setQueryData(CHECKPOINT_KEY, checkpoint),
      );
    }),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "error") return;
      if (hasStatus(event.action.error, 404)) forgetMissing(account, event.query as Query);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
