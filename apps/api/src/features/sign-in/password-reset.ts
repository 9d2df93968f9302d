import type { resetPassword } from "@overseas/domain/accounts/endpoints";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { and, eq, isNull } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields, fieldConflict, notFound } from "../../platform/refusal.ts";
import { randomCode, spendCode, storeCode } from "./one-time-codes.ts";
import { hashPassword } from "./passwords.ts";
import { readPhoneNumber } from "../profiles/phone-number.ts";
import { findProvedOwner } from "./phone-sign-in.ts";
import { announceEnded, deleteSessions, openSession } from "./sessions.ts";
import type { Tokens } from "./sessions.ts";
import { profiles } from "../profiles/tables.ts";

export const RESET_CODE_HOURS = 72;
/** No 0, O, 1, I or L, since the code is read out over the phone. */
const SPOKEN_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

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

export async function resetPasswordByCode(
  platform: Platform,
  body: BodyOf<typeof resetPassword>,
): Promise<Tokens> {
  const phone = body.phone && readPhoneNumber(body.phone, platform.config.PHONE_REGION);
  // An unknown e-mail has no code, and so fails as a wrong code does.
  const subject =
    phone ?? (body.email && ((await findByEmail(platform.db, body.email)) ?? body.email));
  if (!subject) throw badFields({ email: "Enter your e-mail or your phone number" });

  const ended = await spendCode(platform, subject, body.code, async (tx) => {
    const id = phone ? await findProvedOwner(tx, phone) : subject;
    if (!id) {
      throw fieldConflict(
        "no_account",
        "phone",
        "No account has verified this number. Ask your branch for a code",
      );
    }
    const password_hash = await hashPassword(body.new_password);
    await tx.update(profiles).set({ password_hash }).where(eq(profiles.id, id));
    return deleteSessions(tx, id);
  });
  announceEnded(platform, ended);
  return openSession(platform, ended.profile_id);
}
