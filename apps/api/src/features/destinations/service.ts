import { isDeepStrictEqual } from "node:util";
import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import type { Destination } from "@overseas/domain/destinations/destination";
import { guideSchema } from "@overseas/domain/destinations/guide";
import type { Guide } from "@overseas/domain/destinations/guide";
import { eq, inArray, sql } from "drizzle-orm";
import { z } from "zod";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { validate } from "../../platform/read-input.ts";
import { badFields } from "../../platform/refusal.ts";
import { BUILT_IN_GUIDES } from "./guides/built-in-guides.ts";
import { editedGuides } from "./tables.ts";
import { completeGuide, writtenGuideSchema } from "./written-guide.ts";

// Nothing here is cached in the process, so an edit reaches every API process at once.

function inForce(destination: Destination, edited: (typeof editedGuides.$inferSelect)[]): Guide {
  const written = edited.find((row) => row.destination === destination)?.guide;
  return written ? completeGuide(written) : BUILT_IN_GUIDES[destination];
}

export async function loadGuides(db: Db): Promise<Guide[]> {
  const edited = await db.select().from(editedGuides);
  return DESTINATIONS.map((destination) => inForce(destination, edited));
}

export async function loadGuide(db: Db, destination: Destination): Promise<Guide> {
  const edited = await db
    .select()
    .from(editedGuides)
    .where(eq(editedGuides.destination, destination));
  return inForce(destination, edited);
}

const guideListSchema = z.array(
  guideSchema.pick({ destination: true }).loose(),
  "Give a list of guides",
);

/** Faults are named by destination and path, as in `uk.entry.thresholds.PG.min_ielts`. */
function readGuides(input: unknown): Guide[] {
  const listed = validate(guideListSchema, input);
  const names = listed.map(({ destination }) => destination);
  const repeated = names.find((name, index) => names.indexOf(name) < index);
  if (repeated) throw badFields({ [repeated]: "Give each destination once" });
  const byName = Object.fromEntries(listed.map((guide) => [guide.destination, guide]));
  return Object.values(validate(z.record(z.string(), writtenGuideSchema), byName)).map(
    completeGuide,
  );
}

export interface GuideChanges {
  changed: Destination[];
  unchanged: Destination[];
}

/**
 * Replaces the guides given, all or none, and leaves the others alone. One that equals
 * the built-in guide is not stored, so that it goes on following later releases.
 */
export async function replaceGuides(
  { db, bus, now }: Platform,
  input: unknown,
  { dryRun = false } = {},
): Promise<GuideChanges> {
  const guides = readGuides(input);
  const changed = await db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${editedGuides} in share row exclusive mode`);
    const current = await loadGuides(tx);
    const fresh = guides.filter((guide) => !current.some((old) => isDeepStrictEqual(old, guide)));
    const names = fresh.map(({ destination }) => destination);
    if (dryRun) return names;
    await tx.delete(editedGuides).where(inArray(editedGuides.destination, names));
    const rows = fresh
      .filter((guide) => !isDeepStrictEqual(guide, BUILT_IN_GUIDES[guide.destination]))
      .map((guide) => ({ destination: guide.destination, guide, updated_at: now().toISOString() }));
    if (rows.length > 0) await tx.insert(editedGuides).values(rows);
    return names;
  });
  if (!dryRun && changed.length > 0) {
    bus.publish("everyone", {
      type: "changed",
      topics: ["destinations", "eligibility", "shortlist", "documents"],
    });
  }
  const given = guides.map(({ destination }) => destination);
  return { changed, unchanged: given.filter((name) => !changed.includes(name)) };
}
