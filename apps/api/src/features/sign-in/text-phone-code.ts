import { PHONE_CODE_DIGITS, PHONE_CODE_MINUTES } from "@overseas/domain/accounts/credentials";
import type { Platform } from "../../platform/platform.ts";
import type { RateLimit, Try } from "../../platform/rate-limiter.ts";
import { forbidden, Refusal } from "../../platform/refusal.ts";
import { isFromAbroad, readPhoneNumber } from "../profiles/phone-number.ts";
import { profiles } from "../profiles/tables.ts";
import { hasProved } from "./holders.ts";
import { randomCode, storeCode } from "./one-time-codes.ts";
import { smsGatewayOf } from "./sms-gateway.ts";

const TEXTS_FROM_ONE_ADDRESS: RateLimit = { name: "text-address", tries: 300, seconds: 3600 };
const TEXTS_IN_A_ROW: RateLimit = { name: "text-phone", tries: 5, seconds: 900 };
const TEXTS_IN_A_DAY: RateLimit = { name: "text-phone-day", tries: 15, seconds: 86_400 };
/** One count for everybody, which bounds what strangers can add to the SMS bill. */
const TEXTS_TO_NEW_NUMBERS_ABROAD: RateLimit = {
  name: "text-abroad",
  tries: 100,
  seconds: 86_400,
  message: "We cannot text new numbers abroad just now. Use your e-mail, or try again tomorrow",
};

async function triesFor({ db, config }: Platform, phone: string): Promise<Try[]> {
  const own: Try[] = [
    [TEXTS_IN_A_ROW, phone],
    [TEXTS_IN_A_DAY, phone],
  ];
  const isNewAbroad =
    isFromAbroad(phone, config.PHONE_REGION) && (await db.$count(profiles, hasProved(phone))) === 0;
  return isNewAbroad ? [...own, [TEXTS_TO_NEW_NUMBERS_ABROAD, "everybody"]] : own;
}

/** Texts a code whether or not the number has an account. Returns the number in E.164. */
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
  const refund = await limiter.spendAll(await triesFor(platform, phone));

  const code = config.demo?.phone_code ?? randomCode("0123456789", PHONE_CODE_DIGITS);
  try {
    await gateway.send(
      phone,
      `${code} is your Overseas code. It lasts ${PHONE_CODE_MINUTES} minutes. Share it with nobody.`,
    );
  } catch (error) {
    log.warn({ err: error }, "text not sent");
    await refund();
    throw new Refusal(503, "text_not_sent", "We could not send the text. Try again shortly");
  }
  // Only now, since it takes the place of a code that may already have arrived.
  await storeCode(platform, phone, code, PHONE_CODE_MINUTES);
  return phone;
}
