import { and, eq, isNull } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import { perPlatform } from "../../platform/per-platform.ts";
import type { Platform } from "../../platform/platform.ts";
import type { RateLimit } from "../../platform/rate-limiter.ts";
import { fieldConflict, Refusal } from "../../platform/refusal.ts";
import { transact } from "../../platform/transaction.ts";
import { lockEmail } from "./holders.ts";
import { hashPassword, passwordMatches, stillHasPassword } from "./passwords.ts";
import { openSessionIn } from "./sessions.ts";
import type { Tokens } from "./sessions.ts";
import { profiles } from "../profiles/tables.ts";
import type { Account } from "../profiles/tables.ts";

interface Attempt {
  email: string;
  password: string;
  address: string;
}

// Only wrong guesses count, and the limit on an address alone is wide, as a campus shares one.
const GUESSES_AT_ONE_ACCOUNT: RateLimit = { name: "guess-pair", tries: 10, seconds: 900 };
const GUESSES_FROM_ANYWHERE: RateLimit = { name: "guess-account", tries: 100, seconds: 3600 };
const GUESSES_AT_ANY_ACCOUNT: RateLimit = { name: "guess-address", tries: 1000, seconds: 900 };
const SIGN_UPS: RateLimit = { name: "sign-up", tries: 1000, seconds: 3600 };

export async function signUpStudent(platform: Platform, attempt: Attempt): Promise<Tokens> {
  await platform.limiter.spend(SIGN_UPS, attempt.address);
  const { email } = attempt;
  const password_hash = await hashPassword(attempt.password);
  return transact(platform, async (tx) => {
    if (await lockEmail(tx, email)) {
      throw fieldConflict(
        "email_taken",
        "email",
        "That e-mail already has an account. Sign in instead",
      );
    }
    const created = await tx
      .insert(profiles)
      .values({ role: "student", email, password_hash })
      .returning({ id: profiles.id });
    return openSessionIn(platform, tx, onlyRow(created).id);
  });
}

/** Null unless the password is the account's own. */
async function openWithPassword(
  platform: Platform,
  account: Pick<Account, "id" | "password_hash"> | undefined,
  password: string,
): Promise<Tokens | null> {
  const matches = await passwordMatches(account?.password_hash ?? null, password);
  if (!account || !matches) return null;
  return transact(platform, async (tx) => {
    const [unchanged] = await tx
      .select({ id: profiles.id })
      .from(profiles)
      .where(stillHasPassword(account.id, account.password_hash))
      .for("share");
    return unchanged ? openSessionIn(platform, tx, account.id) : null;
  });
}

/** Tries are spent before the check, so that parallel guesses cannot overshoot. All but a wrong guess get them back. */
async function guess(platform: Platform, { email, password, address }: Attempt): Promise<Tokens> {
  const [account] = await platform.db
    .select({ id: profiles.id, password_hash: profiles.password_hash })
    .from(profiles)
    .where(and(eq(profiles.email, email), isNull(profiles.disabled_at)));
  // Guesses count against the password that they missed, so a new one starts with none, from any address.
  const target = `${email} ${account?.password_hash}`;
  const refund = await platform.limiter.spendAll([
    [GUESSES_AT_ONE_ACCOUNT, `${address} ${target}`],
    [GUESSES_FROM_ANYWHERE, target],
    [GUESSES_AT_ANY_ACCOUNT, address],
  ]);
  const tokens = await openWithPassword(platform, account, password).catch(
    async (error: unknown) => {
      await refund();
      throw error;
    },
  );
  if (!tokens) throw new Refusal(401, "wrong_credentials", "That e-mail and password do not match");
  await refund();
  return tokens;
}

const latestAttempts = perPlatform(() => new Map<string, Promise<Tokens>>());

/** One address's attempts at one account take turns, or honest ones sent together would use up its few tries. */
export function logInWithPassword(platform: Platform, attempt: Attempt): Promise<Tokens> {
  const pair = `${attempt.address} ${attempt.email}`;
  const latest = latestAttempts(platform);
  const turn = Promise.allSettled([latest.get(pair)]).then(() => guess(platform, attempt));
  latest.set(pair, turn);
  return turn.finally(() => latest.get(pair) === turn && latest.delete(pair));
}
