import type { List } from "@overseas/domain/contract/endpoint";
import type { z } from "zod";
import { badFields } from "./refusal.ts";

/** The sort key of the last row of the page before. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw badFields({ cursor: "That page no longer exists. Reload the list" });
  }
}

/** A page, from a query that asked for one row more than `size`. */
export function pageOf<Row>(rows: Row[], size: number, keyOf: (row: Row) => unknown): List<Row> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  const next = last ? Buffer.from(JSON.stringify(keyOf(last))).toString("base64url") : null;
  return { items, next };
}
