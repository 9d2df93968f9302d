import { randomUUID } from "node:crypto";
import { DESTINATION_CURRENCIES } from "@overseas/domain/destinations/destination";
import type { Shortlist } from "@overseas/domain/shortlist/endpoints";
import { rankInstitutes } from "@overseas/domain/shortlist/rank-institutes";
import type { Match } from "@overseas/domain/shortlist/rank-institutes";
import type { TypedSearch } from "@overseas/domain/shortlist/search";
import { and, eq } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict, notFound } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { transact } from "../../platform/transaction.ts";
import { budgetWorth } from "../destinations/budget-worth.ts";
import { loadRates } from "../destinations/rates.ts";
import { loadGuide } from "../destinations/service.ts";
import { findQualification } from "../eligibility/service.ts";
import { audienceOf, requireStudent } from "../profiles/student-access.ts";
import { institutesOf } from "./catalogue.ts";
import { loadShortlist, replaceResults } from "./stored-shortlist.ts";
import { shortlistItems } from "./tables.ts";

const MAX_SAVED = 100;

export async function readShortlist(db: Db, actor: Actor, studentId: string): Promise<Shortlist> {
  await requireStudent(db, actor, studentId);
  return loadShortlist(db, studentId);
}

/** Runs one change under the student's lock, tells them and their counsellor, and answers with the result. */
function changeShortlist(
  platform: Platform,
  actor: Actor,
  change: (tx: Db) => Promise<void>,
): Promise<Shortlist> {
  return transact(platform, async (tx) => {
    const student = await requireStudent(tx, actor, actor.id, { lock: true });
    await change(tx);
    tx.afterCommit(() =>
      platform.bus.publish(audienceOf(student), {
        type: "changed",
        topics: ["shortlist"],
        student_id: student.id,
      }),
    );
    return loadShortlist(tx, student.id);
  });
}

interface Found {
  search: NonNullable<Shortlist["search"]>;
  matches: Match[];
}

async function findMatches(
  platform: Platform,
  studentId: string,
  typed: TypedSearch,
): Promise<Found> {
  const { db, now } = platform;
  const { destination, target_level, budget } = typed;
  const [qualification, guide, rates, candidates] = await Promise.all([
    findQualification(db, studentId),
    loadGuide(db, destination),
    loadRates(db),
    institutesOf(platform, destination),
  ]);
  const search = {
    ...typed,
    budget: budgetWorth(budget, DESTINATION_CURRENCIES[destination], rates),
    budget_typed: typeof budget === "string" ? budget : null,
    searched_at: now().toISOString(),
  };
  if (!qualification) {
    throw conflict("no_qualifications", "Qualifications are needed first, to match institutes to");
  }
  const usual = guide.entry.thresholds[target_level];
  return { search, matches: rankInstitutes(candidates, qualification, search, usual, rates) };
}

/** A counsellor's results, beside what the student has saved. */
function unstored(student_id: string, { search, matches }: Found, { saved }: Shortlist): Shortlist {
  const { target_level, field, searched_at: created_at } = search;
  const savedHere = saved.filter(
    (item) =>
      item.target_level === target_level && item.field.toLowerCase() === field.toLowerCase(),
  );
  const items = matches.map((match) => {
    const institute_id = match.institute.id;
    const kept = savedHere.find((item) => item.institute_id === institute_id);
    const id = kept?.id ?? randomUUID();
    return {
      ...match,
      id,
      student_id,
      institute_id,
      saved: Boolean(kept),
      target_level,
      field,
      created_at,
    };
  });
  return { items, next: null, search, saved };
}

/** A student's search replaces their last. A counsellor's leaves it as it is. */
export async function runSearch(
  platform: Platform,
  actor: Actor,
  studentId: string,
  typed: TypedSearch,
): Promise<Shortlist> {
  await requireStudent(platform.db, actor, studentId);
  const found = await findMatches(platform, studentId, typed);
  if (actor.id !== studentId) {
    return unstored(studentId, found, await loadShortlist(platform.db, studentId));
  }
  return changeShortlist(platform, actor, (tx) =>
    replaceResults(tx, { ...found.search, student_id: studentId }, found.matches),
  );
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
