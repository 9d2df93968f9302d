import { and, eq, isNull } from "drizzle-orm";
import { perPlatform } from "../../platform/per-platform.ts";
import type { Platform } from "../../platform/platform.ts";
import type { RateLimit } from "../../platform/rate-limiter.ts";
import { fieldConflict, Refusal } from "../../platform/refusal.ts";
import { hashPassword, passwordMatches, stillHasPassword } from "./passwords.ts";
import { openSession, openSessionIn } from "./sessions.ts";
import type { Tokens } from "./sessions.ts";
import { profiles } from "../profiles/tables.ts";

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
  const [created] = await platform.db
    .insert(profiles)
    .values({
      role: "student",
      email: attempt.email,
      password_hash: await hashPassword(attempt.password),
    })
    .onConflictDoNothing()
    .returning({ id: profiles.id });
  if (created) return openSession(platform, created.id);
  throw fieldConflict(
    "email_taken",
    "email",
    "That e-mail already has an account. Sign in instead",
  );
}

/** Null unless the password is the account's own. */
async function openWithPassword(platform: Platform, attempt: Attempt): Promise<Tokens | null> {
  const [account] = await platform.db
    .select({ id: profiles.id, password_hash: profiles.password_hash })
    .from(profiles)
    .where(and(eq(profiles.email, attempt.email), isNull(profiles.disabled_at)));
  const matches = await passwordMatches(account?.password_hash ?? null, attempt.password);
  if (!account || !matches) return null;
  return platform.db.transaction(async (tx) => {
    const [unchanged] = await tx
      .select({ id: profiles.id })
      .from(profiles)
      .where(stillHasPassword(account.id, account.password_hash))
      .for("share");
    return unchanged ? openSessionIn(platform, tx, account.id) : null;
  });
}

/** Tries are spent before the check, so that parallel guesses cannot overshoot. All but a wrong guess get them back. */
async function guess(platform: Platform, attempt: Attempt, pair: string): Promise<Tokens> {
  const { limiter } = platform;
  const limits: [RateLimit, string][] = [
    [GUESSES_AT_ONE_ACCOUNT, pair],
    [GUESSES_FROM_ANYWHERE, attempt.email],
    [GUESSES_AT_ANY_ACCOUNT, attempt.address],
  ];
  const refundable: typeof limits = [];
  try {
    for (const counted of limits) {
      // A try that is refused has been counted too.
      refundable.push(counted);
      await limiter.spend(...counted);
    }
    const tokens = await openWithPassword(platform, attempt);
    if (tokens) return tokens;
    refundable.length = 0;
    throw new Refusal(401, "wrong_credentials", "That e-mail and password do not match");
  } finally {
    await Promise.all(refundable.map((counted) => limiter.refund(...counted)));
  }
}

const latestAttempts = perPlatform(() => new Map<string, Promise<Tokens>>());

/** One address's attempts at one account take turns, or honest ones sent together would use up its few tries. */
export function logInWithPassword(platform: Platform, attempt: Attempt): Promise<Tokens> {
  const pair = `${attempt.address} ${attempt.email}`;
  const latest = latestAttempts(platform);
  const turn = Promise.allSettled([latest.get(pair)]).then(() => guess(platform, attempt, pair));
  latest.set(pair, turn);
  return turn.finally(() => latest.get(pair) === turn && latest.delete(pair));
}
