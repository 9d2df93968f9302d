import { eq } from "drizzle-orm";
import type { Feature } from "../../platform/feature.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { publishProfileChange } from "../profiles/load-profile.ts";
import { profiles } from "../profiles/tables.ts";
import type { Account } from "../profiles/tables.ts";
import { endSessions } from "../sign-in/sessions.ts";
import { smsGatewayOf } from "../sign-in/sms-gateway.ts";
import { closeAccount } from "./close-account.ts";
import { holdsRecords } from "./holds-records.ts";

/**
 * What became of the holder of an e-mail or number. It is `refused`, and
 * nothing changes, where that is the last way into an account with records.
 */
export type Freed = "closed" | "kept" | "refused";

/** A holder with an e-mail loses only the proof, since families share a phone. */
export async function freePhone(
  platform: Platform,
  tx: Transaction,
  features: readonly Feature[],
  holder: Account,
): Promise<Freed> {
  if (holder.email) {
    await tx.update(profiles).set({ phone_verified: false }).where(eq(profiles.id, holder.id));
    tx.afterCommit(() => publishProfileChange(platform, holder));
    return "kept";
  }
  if (await holdsRecords(tx, features, holder.id)) return "refused";
  await closeAccount(platform, tx, features, holder.id);
  return "closed";
}

/** For a student's e-mail. One who has records keeps the account if a text can still open it. */
export async function freeEmail(
  platform: Platform,
  tx: Transaction,
  features: readonly Feature[],
  holder: Account,
): Promise<Freed> {
  if (!(await holdsRecords(tx, features, holder.id))) {
    await closeAccount(platform, tx, features, holder.id);
    return "closed";
  }
  if (!holder.phone_verified || !smsGatewayOf(platform.config)) return "refused";
  await tx
    .update(profiles)
    .set({ email: null, password_hash: null })
    .where(eq(profiles.id, holder.id));
  await endSessions(platform, tx, holder.id);
  tx.afterCommit(() => publishProfileChange(platform, holder));
  return "kept";
}
