import type { Shortlist, ShortlistItem } from "@overseas/domain/shortlist/endpoints";
import type { Match } from "@overseas/domain/shortlist/rank-institutes";
import { and, desc, eq, getTableColumns, inArray, not, sql } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import { institutes } from "../institutes/tables.ts";
import { shortlistItems, shortlistSearches } from "./tables.ts";

export async function loadShortlist(db: Db, studentId: string): Promise<Shortlist> {
  const { student_id: owner, ...search } = getTableColumns(shortlistSearches);
  const rows = await db
    .select({
      search,
      item: shortlistItems,
      institute: institutes,
    })
    .from(shortlistSearches)
    .leftJoin(shortlistItems, eq(shortlistItems.student_id, owner))
    .leftJoin(institutes, eq(institutes.id, shortlistItems.institute_id))
    .where(eq(owner, studentId))
    .orderBy(desc(shortlistItems.score), shortlistItems.rank, institutes.name, shortlistItems.id);

  const items: ShortlistItem[] = [];
  const saved: ShortlistItem[] = [];
  for (const row of rows) {
    if (!row.item || !row.institute) continue;
    const { rank, ...item } = { ...row.item, institute: row.institute };
    if (rank !== null) items.push(item);
    if (item.saved) saved.push(item);
  }
  return { items, next: null, search: rows[0]?.search ?? null, saved };
}

/** The search's field as a saved match spells it, so that "data science" finds "Data Science" again. */
async function fieldAsSaved(
  db: Db,
  { student_id, target_level, field }: Pick<ShortlistItem, "student_id" | "target_level" | "field">,
): Promise<string> {
  const [saved] = await db
    .select({ field: shortlistItems.field })
    .from(shortlistItems)
    .where(
      and(
        eq(shortlistItems.student_id, student_id),
        eq(shortlistItems.saved, true),
        eq(shortlistItems.target_level, target_level),
        sql`lower(${shortlistItems.field}) = lower(${field})`,
      ),
    )
    .limit(1);
  return saved?.field ?? field;
}

/**
 * A match that is found again keeps its item, and with it its id and whether it is saved.
 * The same institute for another level or field is another match.
 */
export async function replaceResults(
  tx: Db,
  search: typeof shortlistSearches.$inferInsert,
  matches: Match[],
): Promise<void> {
  const { student_id, target_level, searched_at } = search;
  const field = await fieldAsSaved(tx, search);
  await tx
    .insert(shortlistSearches)
    .values(search)
    .onConflictDoUpdate({ target: shortlistSearches.student_id, set: search });

  const found = matches.map(({ institute }) => institute.id);
  const isFoundAgain = sql`(${inArray(shortlistItems.institute_id, found)}
    and ${eq(shortlistItems.target_level, target_level)} and ${eq(shortlistItems.field, field)})`;
  const leftOut = and(eq(shortlistItems.student_id, student_id), not(isFoundAgain));
  await tx.delete(shortlistItems).where(and(leftOut, eq(shortlistItems.saved, false)));
  await tx.update(shortlistItems).set({ rank: null }).where(leftOut);
  if (matches.length === 0) return;

  const shared = { student_id, target_level, field, created_at: searched_at };
  await tx
    .insert(shortlistItems)
    .values(
      matches.map(({ institute, ...match }, rank) => ({
        ...shared,
        ...match,
        rank,
        institute_id: institute.id,
      })),
    )
    .onConflictDoUpdate({
      target: [
        shortlistItems.student_id,
        shortlistItems.institute_id,
        shortlistItems.target_level,
        shortlistItems.field,
      ],
      set: {
        ...shared,
        rank: sql`excluded.rank`,
        score: sql`excluded.score`,
        points: sql`excluded.points`,
        reasons: sql`excluded.reasons`,
      },
    });
}
