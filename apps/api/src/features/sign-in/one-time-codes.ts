import { createHmac, randomInt } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields } from "../../platform/refusal.ts";
import { transact } from "../../platform/transaction.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { oneTimeCodes } from "./tables.ts";

const WRONG_TRIES = 5;
// One answer for every failure, so that it does not tell whether a code is waiting.
const WRONG_CODE = { code: "That code is wrong or has expired. Check it, or ask for a new one" };

/** Keyed, because six digits or a phone number under a plain hash are found in seconds. */
function digest({ config }: Platform, ...parts: string[]): string {
  return createHmac("sha256", config.TOKEN_SECRET)
    .update(["code", ...parts].join("\n"))
    .digest("base64url");
}

export function randomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");
}

/** A subject has one code at a time, so this ends any earlier one. */
export async function storeCode(
  platform: Platform,
  subject: string,
  code: string,
  minutes: number,
): Promise<void> {
  const fresh = {
    hash: digest(platform, subject, code),
    tries_left: WRONG_TRIES,
    expires_at: addMinutes(platform.now(), minutes).toISOString(),
  };
  await platform.db
    .insert(oneTimeCodes)
    .values({ subject: digest(platform, subject), ...fresh })
    .onConflictDoUpdate({ target: oneTimeCodes.subject, set: fresh });
}

function isWaitingFor(platform: Platform, subject: string): SQL | undefined {
  return and(
    eq(oneTimeCodes.subject, digest(platform, subject)),
    gt(oneTimeCodes.expires_at, platform.now().toISOString()),
  );
}

export async function cancelCode(platform: Platform, tx: Db, subject: string): Promise<void> {
  await tx.delete(oneTimeCodes).where(isWaitingFor(platform, subject));
}

/** Uses the code up together with `work`. If `work` refuses, the code stays good for another use. */
export function spendCode<Result>(
  platform: Platform,
  subject: string,
  code: string,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const hash = digest(platform, subject, code);
  return transact(platform, async (tx) => {
    const spent = await tx
      .delete(oneTimeCodes)
      .where(and(isWaitingFor(platform, subject), eq(oneTimeCodes.hash, hash)))
      .returning();
    if (spent.length === 0) throw badFields(WRONG_CODE);
    return work(tx);
  });
}

/**
 * A texted code is short enough to guess, so a few wrong tries void it. Each is
 * counted in the statement that checks it, so parallel guesses gain nothing.
 */
export async function spendTextedCode<Result>(
  platform: Platform,
  phone: string,
  code: string,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const hash = digest(platform, phone, code);
  const [stored] = await platform.db
    .update(oneTimeCodes)
    .set({ tries_left: sql`${oneTimeCodes.tries_left} - (${oneTimeCodes.hash} <> ${hash})::int` })
    .where(and(isWaitingFor(platform, phone), gt(oneTimeCodes.tries_left, 0)))
    .returning({ hash: oneTimeCodes.hash });
  if (stored?.hash !== hash) throw badFields(WRONG_CODE);
  return spendCode(platform, phone, code, work);
}
