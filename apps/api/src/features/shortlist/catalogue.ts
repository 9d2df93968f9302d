import type { Destination } from "@overseas/domain/destinations/destination";
import type { Institute } from "@overseas/domain/institutes/institute";
import { eq, sql } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import { perPlatform } from "../../platform/per-platform.ts";
import type { Platform } from "../../platform/platform.ts";
import { institutes } from "../institutes/tables.ts";

interface Copy {
  edition: string | null;
  rows: Promise<Institute[]>;
}

const copiesOf = perPlatform(() => new Map<Destination, Copy>());

/**
 * Every institute of a destination. Reading 30,000 rows costs far more than ranking them, so
 * the process keeps a copy and checks it on each use. A row's `xmin` is the transaction that
 * last wrote it, so their sum changes with any insert, update or delete, whoever made it.
 */
export async function institutesOf(
  platform: Platform,
  destination: Destination,
): Promise<Institute[]> {
  const { db } = platform;
  const there = eq(institutes.destination, destination);
  const { edition } = onlyRow(
    await db
      .select({ edition: sql<string | null>`sum(xmin::text::bigint)::text` })
      .from(institutes)
      .where(there),
  );
  const copies = copiesOf(platform);
  const kept = copies.get(destination);
  if (kept?.edition === edition) return kept.rows;

  const rows = db.select().from(institutes).where(there).execute();
  copies.set(destination, { edition, rows });
  rows.catch(() => copies.delete(destination));
  return rows;
}
