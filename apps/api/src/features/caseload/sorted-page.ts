import type { List } from "@overseas/domain/contract/endpoint";
import type { z } from "zod";
import { pageOf, readCursor } from "../../platform/cursor.ts";

export interface Order<Place> {
  /** Picks from a row what `compare` reads. */
  place: z.ZodType<Place>;
  compare: (a: Place, b: Place) => number;
  pageSize: number;
}

/** The cursor is a place and not a row, so the next page is right even if that row has since moved. */
export function sortedPage<Place, Row extends Place>(
  rows: readonly Row[],
  { place, compare, pageSize }: Order<Place>,
  cursor: string | undefined,
): List<Row> {
  const last = readCursor(cursor, place);
  const rest = rows.filter((row) => !last || compare(row, last) > 0).sort(compare);
  return pageOf(rest, pageSize, (row) => place.parse(row));
}
