import type { Shortlist, ShortlistItem } from "@overseas/domain/shortlist/endpoints";
import { rankInstitutes } from "@overseas/domain/shortlist/rank-institutes";
import type { Match } from "@overseas/domain/shortlist/rank-institutes";
import type { Search } from "@overseas/domain/shortlist/search";
import { and, desc, eq, notInArray, sql } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict, notFound } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { requireStudent } from "../profiles/student-access.ts";
import { loadThresholds } from "../destinations/service.ts";
import { findQualification } from "../eligibility/service.ts";
import { institutes } from "../institutes/tables.ts";
import { institutesOf } from "./catalogue.ts";
import { shortlistItems, shortlistSearches } from "./tables.ts";

const MAX_SAVED = 100;

export async function loadShortlist(db: Db, studentId: string): Promise<Shortlist> {
  const {
    student_id: owner,
    destination,
    target_level,
    field,
    budget,
    searched_at,
  } = shortlistSearches;
  const rows = await db
    .select({
      search: { destination, target_level, field, budget, searched_at },
      item: shortlistItems,
      institute: institutes,
    })
    .from(shortlistSearches)
    .leftJoin(shortlistItems, eq(shortlistItems.student_id, owner))
    .leftJoin(institutes, eq(institutes.id, shortlistItems.institute_id))
    .where(eq(owner, studentId))
    .orderBy(desc(shortlistItems.score), shortlistItems.rank, institutes.name, institutes.id);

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

/** An institute that is found again keeps its item, and with it its id and whether it is saved. */
async function replaceResults(
  tx: Db,
  search: typeof shortlistSearches.$inferInsert,
  matches: Match[],
): Promise<void> {
  const { student_id, target_level, field, searched_at } = search;
  await tx
    .insert(shortlistSearches)
    .values(search)
    .onConflictDoUpdate({ target: shortlistSearches.student_id, set: search });

  const found = matches.map(({ institute }) => institute.id);
  const leftOut = and(
    eq(shortlistItems.student_id, student_id),
    notInArray(shortlistItems.institute_id, found),
  );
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
      target: [shortlistItems.student_id, shortlistItems.institute_id],
      set: {
        ...shared,
        rank: sql`excluded.rank`,
        score: sql`excluded.score`,
        points: sql`excluded.points`,
        reasons: sql`excluded.reasons`,
      },
    });
}

/** Runs one change under the student's lock, tells their other devices, and answers with the result. */
async function changeShortlist(
  { db, bus }: Platform,
  actor: Actor,
  change: (tx: Db) => Promise<void>,
): Promise<Shortlist> {
  const shortlist = await db.transaction(async (tx) => {
    await requireStudent(tx, actor, actor.id, { lock: true });
    await change(tx);
    return loadShortlist(tx, actor.id);
  });
  bus.publish([actor.id], { type: "changed", topics: ["shortlist"], student_id: actor.id });
  return shortlist;
}

export async function runSearch(
  platform: Platform,
  actor: Actor,
  search: Search,
): Promise<Shortlist> {
  const { db, now } = platform;
  const [qualification, thresholds, candidates] = await Promise.all([
    findQualification(db, actor.id),
    loadThresholds(db),
    institutesOf(platform, search.destination),
  ]);
  if (!qualification) {
    throw conflict("no_qualifications", "Add your qualifications first, so that we can match you");
  }
  const usual = thresholds[search.destination][search.target_level];
  const matches = rankInstitutes(candidates, qualification, search, usual);
  const stored = { ...search, student_id: actor.id, searched_at: now().toISOString() };
  return changeShortlist(platform, actor, (tx) => replaceResults(tx, stored, matches));
}

export function setSaved(
  platform: Platform,
  actor: Actor,
  itemId: string,
  saved: boolean,
): Promise<Shortlist> {
  const own = eq(shortlistItems.student_id, actor.id);
  return changeShortlist(platform, actor, async (tx) => {
    const changed = await tx
      .update(shortlistItems)
      .set({ saved })
      .where(and(own, eq(shortlistItems.id, itemId)))
      .returning({ id: shortlistItems.id });
    if (changed.length === 0) throw notFound("institute in your shortlist");
    if ((await tx.$count(shortlistItems, and(own, eq(shortlistItems.saved, true)))) > MAX_SAVED) {
      throw conflict("too_many_saved", `You can save ${MAX_SAVED} institutes. Remove one first`);
    }
  });
}
