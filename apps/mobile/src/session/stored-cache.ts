import { ANSWER_SHAPES } from "@overseas/domain/contract/answer-shapes";
import type { Topic } from "@overseas/domain/contract/live-event";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import { type PersistedClient, persistQueryClient } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

/** Android cannot read a value above 2 MB or hold over 6 MB in all, and the outbox needs its share. */
const BUDGET_BYTES = 1_500_000;
/** What has to open offline. It is kept ahead of anything newer. */
const ESSENTIAL: unknown[] = [
  "profile",
  "applications",
  "documents",
  "batches",
  "branches",
  "destinations",
] satisfies Topic[];

type StoredQuery = PersistedClient["clientState"]["queries"][number];

/** Never less than the text's size in UTF-8. */
function bytesOf(text: string): number {
  return text.length + 2 * (text.length - text.replaceAll(/[\u0080-\uFFFF]+/g, "").length);
}

function byImportance(a: StoredQuery, b: StoredQuery): number {
  const rank = ({ queryKey }: StoredQuery): number => Number(ESSENTIAL.includes(queryKey[0]));
  return rank(b) - rank(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
}

/** A refetch that failed or is under way is stored as the last good answer. */
function lastGood({ promise, state, ...query }: StoredQuery): StoredQuery {
  return {
    ...query,
    state: { ...state, status: "success", error: null, fetchFailureReason: null },
  };
}

function serializeWithinBudget({ clientState, ...client }: PersistedClient): string {
  const kept: string[] = [];
  let room = BUDGET_BYTES;
  for (const query of [...clientState.queries].sort(byImportance)) {
    const json = JSON.stringify(lastGood(query));
    const bytes = bytesOf(json);
    if (bytes > room) continue;
    room -= bytes;
    kept.push(json);
  }
  const head = JSON.stringify(client).slice(0, -1);
  return `${head},"clientState":{"mutations":[],"queries":[${kept.join(",")}]}}`;
}

/**
 * Fills `queryClient` from storage and keeps the stored copy up to date. Returns
 * the function that stops saving, a save that is already waiting included.
 */
export async function keepCacheStored(queryClient: QueryClient, key: string): Promise<() => void> {
  let isStopped = false;
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    // An old cache must never meet a screen that expects other shapes or keys.
    buster: `${Constants.expoConfig?.version} ${ANSWER_SHAPES}`,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
    persister: createAsyncStoragePersister({
      key,
      throttleTime: 500,
      serialize: serializeWithinBudget,
      storage: {
        getItem: (name) => AsyncStorage.getItem(name),
        setItem: async (name, value) => (isStopped ? undefined : AsyncStorage.setItem(name, value)),
        removeItem: (name) => AsyncStorage.removeItem(name),
      },
    }),
  });
  // An unreadable cache has been discarded by now, and the app starts without one.
  await restored.catch(() => {});
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
