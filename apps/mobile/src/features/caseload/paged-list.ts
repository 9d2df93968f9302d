import type { List } from "@overseas/domain/contract/endpoint";
import type { InfiniteData } from "@tanstack/react-query";

export function isNarrowed(filter: object): boolean {
  return Object.values(filter).some(Boolean);
}

/** Only a whole list is stored. Offline, a search or filter is applied to that. */
export function keepingOf(filter: object): { gcTime?: number; meta?: { persist: boolean } } {
  return isNarrowed(filter) ? { gcTime: 60_000, meta: { persist: false } } : {};
}

/** Each row once: one whose place changed between two page loads comes in both. */
export function rowsOf<Row>(
  lists: (InfiniteData<List<Row>> | undefined)[],
  idOf: (row: Row) => string,
): Row[] {
  const rows = lists.flatMap((list) => list?.pages ?? []).flatMap(({ items }) => items);
  return [...new Map(rows.map((row) => [idOf(row), row])).values()];
}
