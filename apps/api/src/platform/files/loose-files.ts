import { FILE_VARIANTS } from "@overseas/domain/files/file-info";
import { subHours } from "date-fns/subHours";
import { eq, lt } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Db } from "../database.ts";
import type { Job } from "../jobs.ts";
import type { Platform } from "../platform.ts";
import { variantKey } from "./stored-file.ts";
import { looseFiles } from "./tables.ts";

/** A column that holds keys of stored files. Each file belongs to one row. */
export type FileColumn = PgColumn;

/** Far longer than any request takes between storing a file and committing its row. */
const GRACE_HOURS = 1;

/** Call it before writing a file, or in the transaction that deletes its row. */
export async function markLoose(db: Db, key: string, now: Date): Promise<void> {
  await db.insert(looseFiles).values({ key, since: now.toISOString() }).onConflictDoNothing();
}

async function isNamed(db: Db, key: string, columns: readonly FileColumn[]): Promise<boolean> {
  for (const column of columns) if (await db.$count(column.table, eq(column, key))) return true;
  return false;
}

/** Deletes a loose file unless one of `columns` names it. It never throws: what fails is left for the sweep. */
export async function settleLoose(
  { db, files, log }: Platform,
  key: string,
  columns: readonly FileColumn[],
): Promise<void> {
  try {
    if (!(await isNamed(db, key, columns))) {
      await Promise.all(FILE_VARIANTS.map((variant) => files.delete(variantKey(key, variant))));
    }
    await db.delete(looseFiles).where(eq(looseFiles.key, key));
  } catch (error) {
    log.warn({ err: error }, "loose file left for the sweep");
  }
}

/**
 * Finishes what a crash or a failing store interrupted. It goes by the ledger
 * and not by listing the store, so a server started on the wrong or an empty
 * database, as in the middle of a restore, deletes nothing.
 */
async function sweepLooseFiles(platform: Platform, columns: readonly FileColumn[]): Promise<void> {
  const overdue = await platform.db
    .select({ key: looseFiles.key })
    .from(looseFiles)
    .where(lt(looseFiles.since, subHours(platform.now(), GRACE_HOURS).toISOString()));
  for (const { key } of overdue) await settleLoose(platform, key, columns);
}

export function looseFileSweep(columns: readonly FileColumn[]): Job {
  return {
    name: "sweep-loose-files",
    cron: "*/15 * * * *",
    run: (platform) => sweepLooseFiles(platform, columns),
  };
}
