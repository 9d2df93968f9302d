import type { logInByPhone, verifyPhone } from "@overseas/domain/accounts/endpoints";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { eq } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict, forbidden, notSignedIn } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { readPhoneNumber } from "../profiles/phone-number.ts";
import { profiles } from "../profiles/tables.ts";
import type { Account } from "../profiles/tables.ts";
import { lockPhone } from "./holders.ts";
import { spendTextedCode } from "./one-time-codes.ts";
import { openSessionIn } from "./sessions.ts";
import type { Tokens } from "./sessions.ts";
import { sessions } from "./tables.ts";

/** The account that this number's code opens, locked so that its proof cannot be withdrawn meanwhile. */
export async function lockProvedOwner(tx: Db, phone: string): Promise<string | undefined> {
  const owner = await lockPhone(tx, phone);
  if (owner?.disabled_at) throw forbidden("This account has been disabled");
  return owner?.id;
}

export function logInWithPhoneCode(
  platform: Platform,
  { code, create_account, ...body }: BodyOf<typeof logInByPhone>,
): Promise<Tokens> {
  const phone = readPhoneNumber(body.phone, platform.config.PHONE_REGION);
  return spendTextedCode(platform, phone, code, async (tx) => {
    const ownerId = await lockProvedOwner(tx, phone);
    if (ownerId) return openSessionIn(platform, tx, ownerId);
    const mayCreate =
      create_account ?? (await tx.$count(profiles, eq(profiles.phone, phone))) === 0;
    if (!mayCreate) {
      throw conflict(
        "no_account",
        "No account has verified this number. Create one, or sign in by e-mail to link it",
      );
    }
    const created = await tx
      .insert(profiles)
      .values({ role: "student", phone, phone_verified: true })
      .returning({ id: profiles.id });
    return openSessionIn(platform, tx, onlyRow(created).id);
  });
}

/** Makes the number the caller's. If another account has proved it, `takeFrom` frees it or refuses. */
export async function provePhone(
  platform: Platform,
  actor: Actor,
  body: BodyOf<typeof verifyPhone>,
  takeFrom: (tx: Transaction, holder: Account) => Promise<unknown>,
): Promise<void> {
  const phone = readPhoneNumber(body.phone, platform.config.PHONE_REGION);
  await spendTextedCode(platform, phone, body.code, async (tx) => {
    const holder = await lockPhone(tx, phone);
    if (holder && holder.id !== actor.id) await takeFrom(tx, holder);
    await tx.update(profiles).set({ phone, phone_verified: true }).where(eq(profiles.id, actor.id));
    // The update may have waited for a reset, which must leave the caller no new way in.
    if ((await tx.$count(sessions, eq(sessions.id, actor.session_id))) === 0) throw notSignedIn();
  });
}
