import type { resetPassword } from "@overseas/domain/accounts/endpoints";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { and, eq, isNull } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import type { RateLimit } from "../../platform/rate-limiter.ts";
import { badFields, fieldConflict, notFound } from "../../platform/refusal.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { readPhoneNumber } from "../profiles/phone-number.ts";
import { profiles } from "../profiles/tables.ts";
import { randomCode, spendCode, spendTextedCode, storeCode } from "./one-time-codes.ts";
import { hashPassword } from "./passwords.ts";
import { lockProvedOwner } from "./phone-sign-in.ts";
import { endSessions, openSessionIn } from "./sessions.ts";
import type { Tokens } from "./sessions.ts";

export const RESET_CODE_HOURS = 72;
/** No 0, O, 1, I or L, since the code is read out over the phone. */
const SPOKEN_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
// Nothing counts by the account alone: 59 bits cannot be guessed, and a stranger could then block recovery.
const GUESSES_AT_ONE_CODE: RateLimit = { name: "reset-pair", tries: 30, seconds: 900 };
const GUESSES_AT_ANY_CODE: RateLimit = { name: "reset-address", tries: 1000, seconds: 900 };

async function findByEmail(db: Db, email: string): Promise<string | undefined> {
  const [account] = await db
    .select({ id: profiles.id })
    .from(profiles)
    .where(and(eq(profiles.email, email), isNull(profiles.disabled_at)));
  return account?.id;
}

/** For an administrator to pass on, once they know who is asking. It looks like `K7QD-2M9X-R4TB`. */
export async function issueResetCode(platform: Platform, email: string): Promise<string> {
  const id = await findByEmail(platform.db, email.trim().toLowerCase());
  if (!id) throw notFound("account");
  const groups = Array.from({ length: 3 }, () => randomCode(SPOKEN_ALPHABET, 4));
  await storeCode(platform, id, groups.join(""), RESET_CODE_HOURS * 60);
  return groups.join("-");
}

type Reset = BodyOf<typeof resetPassword> & { address: string };

/** Sets the password, and leaves the caller's new sign-in as the account's only one. */
async function startAfresh(
  platform: Platform,
  tx: Transaction,
  id: string,
  password: string,
): Promise<Tokens> {
  const password_hash = await hashPassword(password);
  await tx.update(profiles).set({ password_hash, push_token: null }).where(eq(profiles.id, id));
  await endSessions(platform, tx, id);
  return openSessionIn(platform, tx, id);
}

function resetByText(platform: Platform, typed: string, reset: Reset): Promise<Tokens> {
  const phone = readPhoneNumber(typed, platform.config.PHONE_REGION);
  return spendTextedCode(platform, phone, reset.code, async (tx) => {
    const id = await lockProvedOwner(tx, phone);
    if (id) return startAfresh(platform, tx, id, reset.new_password);
    throw fieldConflict(
      "no_account",
      "phone",
      "No account has verified this number. Ask your branch for a code",
    );
  });
}

async function resetByAdministrator(
  platform: Platform,
  email: string,
  reset: Reset,
): Promise<Tokens> {
  const refund = await platform.limiter.spendAll([
    [GUESSES_AT_ONE_CODE, `${reset.address} ${email}`],
    [GUESSES_AT_ANY_CODE, reset.address],
  ]);
  // An unknown e-mail has no code, and so fails as a wrong code does.
  const id = (await findByEmail(platform.db, email)) ?? email;
  const tokens = await spendCode(platform, id, reset.code, async (tx) => {
    // Whoever had the account until now may have proved a number of their own.
    await tx.update(profiles).set({ phone_verified: false }).where(eq(profiles.id, id));
    return startAfresh(platform, tx, id, reset.new_password);
  });
  await refund();
  return tokens;
}

export function resetPasswordByCode(platform: Platform, reset: Reset): Promise<Tokens> {
  if (reset.phone) return resetByText(platform, reset.phone, reset);
  if (reset.email) return resetByAdministrator(platform, reset.email, reset);
  throw badFields({ email: "Enter your e-mail or your phone number" });
}
