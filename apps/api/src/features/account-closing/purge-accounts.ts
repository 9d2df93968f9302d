import { eq, isNotNull } from "drizzle-orm";
import type { Feature } from "../../platform/feature.ts";
import type { Job } from "../../platform/jobs.ts";
import type { Platform } from "../../platform/platform.ts";
import { transact } from "../../platform/transaction.ts";
import { profiles } from "../profiles/tables.ts";

/** The profile row goes last: while it stands, a run that failed halfway is made again. */
async function purge(platform: Platform, features: readonly Feature[], id: string): Promise<void> {
  await platform.files.deleteFolder(id);
  await transact(platform, async (tx) => {
    for (const { onPurge } of features) await onPurge?.(platform, tx, id);
    // Every other row of theirs follows by its foreign key.
    await tx.delete(profiles).where(eq(profiles.id, id));
  });
}

export function purgeAccountsJob(features: readonly Feature[]): Job {
  return {
    name: "purge-deleted-accounts",
    cron: "10 * * * *",
    async run(platform) {
      const deleted = await platform.db
        .select({ id: profiles.id })
        .from(profiles)
        .where(isNotNull(profiles.deleted_at));
      const failures: unknown[] = [];
      for (const { id } of deleted)
        await purge(platform, features, id).catch((error: unknown) => failures.push(error));
      if (failures.length > 0) throw failures[0];
    },
  };
}
