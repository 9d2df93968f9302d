import type { List } from "@overseas/domain/contract/endpoint";

/** The value wanted in each field. One that is left out may be anything. */
export type EventFilter = Record<string, string | undefined>;

export interface SavedList<Item> {
  filter: EventFilter;
  pages: List<Item>[];
}

function passes(fields: object, filter: EventFilter): boolean {
  return Object.entries(filter).every(
    ([name, value]) => value === undefined || Reflect.get(fields, name) === value,
  );
}

/**
 * What the lists saved under other filters, oldest first, hold for this one. Finding nothing
 * gives an empty list only if one of them would have held it, and otherwise no answer.
 */
export function filterSaved<Item extends { id: string }>(
  saved: readonly SavedList<Item>[],
  wanted: EventFilter,
): Item[] | undefined {
  const all = saved.flatMap(({ pages }) => pages.flatMap(({ items }) => items));
  const latest = new Map(all.map((item) => [item.id, item]));
  const found = [...latest.values()].filter((item) => passes(item, wanted));
  const isKnown = saved.some(({ filter, pages }) => passes(wanted, filter) && !pages.at(-1)?.next);
  return found.length > 0 || isKnown ? found : undefined;
}
