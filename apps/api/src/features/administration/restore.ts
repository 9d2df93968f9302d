import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { transact } from "../../platform/transaction.ts";
import { oneTimeCodes, sessions } from "../sign-in/tables.ts";
import { unconfirmedRestores } from "./tables.ts";

/** A backup holds sign-ins and codes that have been revoked since, and staff who have left. */
export function holdForReview(platform: Platform): Promise<void> {
  return transact(platform, async (tx) => {
    await tx.delete(sessions);
    await tx.delete(oneTimeCodes);
    await tx.insert(unconfirmedRestores).values({ at: platform.now().toISOString() });
  });
}

export async function awaitsReview(db: Db): Promise<boolean> {
  return (await db.$count(unconfirmedRestores)) > 0;
}

/** Says whether there was anything to confirm. */
export async function confirmRestore(db: Db): Promise<boolean> {
  return (await db.delete(unconfirmedRestores).returning()).length > 0;
}
