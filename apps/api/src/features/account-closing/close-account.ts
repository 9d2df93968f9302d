import { eq } from "drizzle-orm";
import type { Feature } from "../../platform/feature.ts";
import { wakeJob } from "../../platform/jobs.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { requireStudent } from "../profiles/student-access.ts";
import { profiles } from "../profiles/tables.ts";
import { rememberTokensOfDeleted } from "../sign-in/deleted-account-tokens.ts";
import { endSessions } from "../sign-in/sessions.ts";
import { purgeAccountsJob } from "./purge-accounts.ts";

/** Nobody can reach the student from here on, and their e-mail and number are free again. */
export async function closeAccount(
  platform: Platform,
  tx: Transaction,
  features: readonly Feature[],
  id: string,
): Promise<void> {
  const { bus, now } = platform;
  const { counsellor_id } = await requireStudent(tx, { id }, id, { lock: true });
  // Before the update: clearing a unique column locks out foreign keys, which
  // would deadlock with a transaction that holds one of the student's rows.
  for (const { onClose } of features) await onClose?.(platform, tx, id);
  const instant = now().toISOString();
  await tx
    .update(profiles)
    .set({
      deleted_at: instant,
      disabled_at: instant,
      counsellor_id: null,
      full_name: null,
      email: null,
      phone: null,
      phone_verified: false,
      password_hash: null,
      push_token: null,
    })
    .where(eq(profiles.id, id));
  await rememberTokensOfDeleted(tx, id);
  await endSessions(platform, tx, id);
  tx.afterCommit(async () => {
    bus.publish([counsellor_id], { type: "student_removed", student_id: id });
    await wakeJob(platform, purgeAccountsJob(features));
  });
}
