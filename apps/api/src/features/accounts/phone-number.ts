import { parsePhoneNumberFromString } from "libphonenumber-js";
import type { CountryCode } from "libphonenumber-js";
import { badFields } from "../../platform/refusal.ts";

/** A number as people type it, in E.164. */
export function readPhoneNumber(typed: string, region: string): string {
  const number = parsePhoneNumberFromString(typed, region as CountryCode);
  if (number?.isValid()) return number.number;
  throw badFields({
    phone: "Check the number. If it is from abroad, start with + and its country code",
  });
}
