import { and, eq, isNull } from "drizzle-orm";
import type { Platform } from "../../platform/platform.ts";
import type { RateLimit } from "../../platform/rate-limiter.ts";
import { Refusal } from "../../platform/refusal.ts";
import { fieldConflict } from "./field-conflict.ts";
import { hashPassword, passwordMatches } from "./passwords.ts";
import { openSession } from "./sessions.ts";
import type { Tokens } from "./sessions.ts";
import { profiles } from "./tables.ts";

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

export async function logInWithPassword(platform: Platform, attempt: Attempt): Promise<Tokens> {
  const { email, password, address } = attempt;
  const limits: [RateLimit, string][] = [
    [GUESSES_AT_ONE_ACCOUNT, `${address} ${email}`],
    [GUESSES_FROM_ANYWHERE, email],
    [GUESSES_AT_ANY_ACCOUNT, address],
  ];
  // Spent before the check and refunded after it, so that parallel guesses cannot overshoot.
  for (const [limit, subject] of limits) await platform.limiter.spend(limit, subject);

  const [account] = await platform.db
    .select({ id: profiles.id, password_hash: profiles.password_hash })
    .from(profiles)
    .where(and(eq(profiles.email, email), isNull(profiles.disabled_at)));
  const matches = await passwordMatches(account?.password_hash ?? null, password);
  if (!account || !matches) {
    throw new Refusal(401, "wrong_credentials", "That e-mail and password do not match");
  }
  await Promise.all(limits.map(([limit, subject]) => platform.limiter.refund(limit, subject)));
  return openSession(platform, account.id);
}
