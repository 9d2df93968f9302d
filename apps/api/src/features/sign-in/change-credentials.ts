import { newPasswordField } from "@overseas/domain/accounts/credentials";
import type { changeEmail, changePassword } from "@overseas/domain/accounts/endpoints";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { eq } from "drizzle-orm";
import { z } from "zod";
import type { Platform } from "../../platform/platform.ts";
import type { RateLimit } from "../../platform/rate-limiter.ts";
import { validate } from "../../platform/read-input.ts";
import { badFields, fieldConflict, notSignedIn } from "../../platform/refusal.ts";
import type { Refusal } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { transact } from "../../platform/transaction.ts";
import { lockEmail } from "./holders.ts";
import { hashPassword, passwordMatches, stillHasPassword } from "./passwords.ts";
import { endSessions } from "./sessions.ts";
import { profiles } from "../profiles/tables.ts";

/** A phone left unlocked must not be a place to guess its owner's password. */
const CHANGES: RateLimit = { name: "change-credentials", tries: 10, seconds: 900 };

async function startChange(
  { db, limiter }: Platform,
  actor: Actor,
): Promise<{ email: string | null; password_hash: string | null }> {
  await limiter.spend(CHANGES, actor.id);
  const [own] = await db
    .select({ email: profiles.email, password_hash: profiles.password_hash })
    .from(profiles)
    .where(eq(profiles.id, actor.id));
  if (!own) throw notSignedIn();
  return own;
}

/** A 400, not a 401, which the app would take for an expired sign-in. */
function wrongPassword(field: string): Refusal {
  return badFields({ [field]: "That is not your current password" });
}

export async function replacePassword(
  platform: Platform,
  actor: Actor,
  body: BodyOf<typeof changePassword>,
): Promise<void> {
  const own = await startChange(platform, actor);
  if (!(await passwordMatches(own.password_hash, body.current_password)))
    throw wrongPassword("current_password");
  const password_hash = await hashPassword(body.new_password);
  await transact(platform, async (tx) => {
    const changed = await tx
      .update(profiles)
      .set({ password_hash })
      .where(stillHasPassword(actor.id, own.password_hash))
      .returning({ id: profiles.id });
    if (changed.length === 0) throw wrongPassword("current_password");
    await endSessions(platform, tx, actor.id, actor.session_id);
  });
}

export async function replaceEmail(
  platform: Platform,
  actor: Actor,
  { email, password }: BodyOf<typeof changeEmail>,
): Promise<void> {
  const own = await startChange(platform, actor);
  const isFirst = !own.email;
  if (isFirst) validate(z.object({ password: newPasswordField }), { password });
  else if (!(await passwordMatches(own.password_hash, password))) throw wrongPassword("password");
  const password_hash = isFirst ? await hashPassword(password) : own.password_hash;
  await transact(platform, async (tx) => {
    const holder = await lockEmail(tx, email);
    if (holder && holder.id !== actor.id) {
      throw fieldConflict("email_taken", "email", "That e-mail already has an account");
    }
    const changed = await tx
      .update(profiles)
      .set({ email, password_hash })
      .where(stillHasPassword(actor.id, own.password_hash))
      .returning({ id: profiles.id });
    if (changed.length === 0) throw wrongPassword("password");
  });
}
