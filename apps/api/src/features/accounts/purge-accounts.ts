import { eq, inArray, isNotNull } from "drizzle-orm";
import type { Job } from "../../platform/jobs.ts";
import type { Platform } from "../../platform/platform.ts";
import { applications, statusEvents } from "../applications/tables.ts";
import { profiles } from "./tables.ts";

/** The profile row goes last: while it stands, a run that failed halfway is made again. */
async function purge({ db, files }: Platform, studentId: string): Promise<void> {
  await files.deleteFolder(studentId);
  await db.transaction(async (tx) => {
    const isTheirs = eq(applications.student_id, studentId);
    const theirIds = tx.select({ id: applications.id }).from(applications).where(isTheirs);
    // What stays is the institute, the statuses and their times. Anything typed may name the person.
    await tx
      .update(statusEvents)
      .set({ note: null, detail: {}, by_id: null })
      .where(inArray(statusEvents.application_id, theirIds));
    await tx
      .update(applications)
      .set({ student_id: null, course: "", intake: "", next_step: null })
      .where(isTheirs);
    // Every other row of theirs follows by its foreign key.
    await tx.delete(profiles).where(eq(profiles.id, studentId));
  });
}

export const purgeAccountsJob: Job = {
  name: "purge-deleted-accounts",
  cron: "10 * * * *",
  async run(platform) {
    const deleted = await platform.db
      .select({ id: profiles.id })
      .from(profiles)
      .where(isNotNull(profiles.deleted_at));
    const failures: unknown[] = [];
    for (const { id } of deleted)
      await purge(platform, id).catch((error: unknown) => failures.push(error));
    if (failures.length > 0) throw failures[0];
  },
};
