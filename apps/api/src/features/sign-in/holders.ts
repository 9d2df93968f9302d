import { and, eq, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import { profiles } from "../profiles/tables.ts";
import type { Account } from "../profiles/tables.ts";

/**
 * Whoever gives an account an e-mail or a proved number takes this lock and looks first. The unique
 * indexes would refuse a second holder too, but PostgreSQL would write the value to its log.
 */
async function lockValue(tx: Db, value: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${value}, 0))`);
}

/** Nobody else can take this e-mail until the transaction ends. Gives the account that has it. */
export async function lockEmail(tx: Db, email: string): Promise<Account | undefined> {
  await lockValue(tx, email);
  const [holder] = await tx
    .select()
    .from(profiles)
    .where(eq(profiles.email, email))
    .for("no key update");
  return holder;
}

/** The same for a number. Only a proved one counts: one that was merely typed may be somebody else's. */
export async function lockPhone(tx: Db, phone: string): Promise<Account | undefined> {
  await lockValue(tx, phone);
  const [holder] = await tx.select().from(profiles).where(hasProved(phone)).for("no key update");
  return holder;
}

export function hasProved(phone: string): SQL | undefined {
  return and(eq(profiles.phone, phone), eq(profiles.phone_verified, true));
}
