import { FILE_VARIANTS } from "@overseas/domain/files/file-info";
import { subHours } from "date-fns/subHours";
import { eq, lt } from "drizzle-orm";
import { documents } from "../../features/documents/tables.ts";
import { messages } from "../../features/messages/tables.ts";
import type { Db } from "../database.ts";
import type { Job } from "../jobs.ts";
import type { Platform } from "../platform.ts";
import { variantKey } from "./stored-file.ts";
import { looseFiles } from "./tables.ts";

/** Far longer than any request takes between storing a file and committing its row. */
const GRACE_HOURS = 1;

/** Call it before writing a file, or in the transaction that deletes its row. */
export async function markLoose(db: Db, key: string, now: Date): Promise<void> {
  await db.insert(looseFiles).values({ key, since: now.toISOString() }).onConflictDoNothing();
}

/** Every column that can name a file is listed here. */
async function isNamed(db: Db, key: string): Promise<boolean> {
  const rows = await db
    .select({ id: documents.id })
    .from(documents)
    .where(eq(documents.file_key, key))
    .unionAll(
      db.select({ id: messages.id }).from(messages).where(eq(messages.attachment_key, key)),
    );
  return rows.length > 0;
}

/** Deletes a loose file unless a row names it. It never throws: what fails is left for the sweep. */
export async function settleLoose({ db, files, log }: Platform, key: string): Promise<void> {
  try {
    if (!(await isNamed(db, key))) {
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
export async function sweepLooseFiles(platform: Platform): Promise<void> {
  const overdue = await platform.db
    .select({ key: looseFiles.key })
    .from(looseFiles)
    .where(lt(looseFiles.since, subHours(platform.now(), GRACE_HOURS).toISOString()));
  for (const { key } of overdue) await settleLoose(platform, key);
}

export const looseFileSweep: Job = {
  name: "sweep-loose-files",
  cron: "*/15 * * * *",
  run: sweepLooseFiles,
};
