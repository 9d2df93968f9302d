import { PHONE_CODE_DIGITS, PHONE_CODE_MINUTES } from "@overseas/domain/accounts/credentials";
import type { logInByPhone, verifyPhone } from "@overseas/domain/accounts/endpoints";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { and, eq, isNull } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import type { RateLimit } from "../../platform/rate-limiter.ts";
import { conflict, fieldConflict, forbidden, Refusal, whenTaken } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { randomCode, spendCode, storeCode } from "./one-time-codes.ts";
import { readPhoneNumber } from "../profiles/phone-number.ts";
import { openSession } from "./sessions.ts";
import type { Tokens } from "./sessions.ts";
import { smsGatewayOf } from "./sms-gateway.ts";
import { profiles } from "../profiles/tables.ts";

const TEXTS_FROM_ONE_ADDRESS: RateLimit = { name: "text-address", tries: 300, seconds: 3600 };
const TEXTS_IN_A_ROW: RateLimit = { name: "text-phone", tries: 5, seconds: 900 };
const TEXTS_IN_A_DAY: RateLimit = { name: "text-phone-day", tries: 15, seconds: 86_400 };

/** Answers alike for every number, so that it does not tell which have accounts. Returns the number in E.164. */
export async function textPhoneCode(
  platform: Platform,
  typed: string,
  address: string,
): Promise<string> {
  const { config, limiter, log } = platform;
  const gateway = smsGatewayOf(config);
  if (!gateway) throw forbidden("Codes by text are not offered here. Use your e-mail");
  const phone = readPhoneNumber(typed, config.PHONE_REGION);
  await limiter.spend(TEXTS_FROM_ONE_ADDRESS, address);
  await limiter.spend(TEXTS_IN_A_ROW, phone);
  await limiter.spend(TEXTS_IN_A_DAY, phone);

  const code = config.demo?.phone_code ?? randomCode("0123456789", PHONE_CODE_DIGITS);
  await storeCode(platform, phone, code, PHONE_CODE_MINUTES);
  try {
    await gateway.send(
      phone,
      `${code} is your Overseas code. It lasts ${PHONE_CODE_MINUTES} minutes. Share it with nobody.`,
    );
  } catch (error) {
    log.warn({ err: error }, "text not sent");
    throw new Refusal(503, "text_not_sent", "We could not send the text. Try again shortly");
  }
  return phone;
}

/** Only a proved number reaches an account: one that was merely typed may be somebody else's. */
export async function findProvedOwner(db: Db, phone: string): Promise<string | undefined> {
  const [owner] = await db
    .select({ id: profiles.id, disabled_at: profiles.disabled_at })
    .from(profiles)
    .where(and(eq(profiles.phone, phone), eq(profiles.phone_verified, true)));
  if (owner?.disabled_at) throw forbidden("This account has been disabled");
  return owner?.id;
}

export async function logInWithPhoneCode(
  platform: Platform,
  { code, create_account, ...body }: BodyOf<typeof logInByPhone>,
): Promise<Tokens> {
  const phone = readPhoneNumber(body.phone, platform.config.PHONE_REGION);
  const profileId = await spendCode(platform, phone, code, async (tx) => {
    const ownerId = await findProvedOwner(tx, phone);
    if (ownerId) return ownerId;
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
    return onlyRow(created).id;
  });
  return openSession(platform, profileId);
}

export async function provePhone(
  platform: Platform,
  actor: Actor,
  body: BodyOf<typeof verifyPhone>,
): Promise<void> {
  const phone = readPhoneNumber(body.phone, platform.config.PHONE_REGION);
  const taken = fieldConflict(
    "phone_taken",
    "phone",
    "Another account has already verified this number",
  );
  await spendCode(platform, phone, body.code, (tx) =>
    tx
      .update(profiles)
      .set({ phone, phone_verified: true })
      .where(and(eq(profiles.id, actor.id), isNull(profiles.disabled_at)))
      .catch(whenTaken(taken)),
  );
}
