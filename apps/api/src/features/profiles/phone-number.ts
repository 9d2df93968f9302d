import { withLatinDigits } from "@overseas/domain/eligibility/typed-number";
// Only the full metadata knows which ranges are in use; the default checks little but length.
import { getCountryCallingCode, parsePhoneNumberFromString } from "libphonenumber-js/max";
import type { CountryCode } from "libphonenumber-js/max";
import { badFields } from "../../platform/refusal.ts";

/** A number as people type it, in E.164. */
export function readPhoneNumber(typed: string, region: string): string {
  const home = region as CountryCode;
  const number = parsePhoneNumberFromString(withLatinDigits(typed), home);
  // Other countries open ranges that our tables lack, so from abroad the right length is enough.
  const isForeign = number?.countryCallingCode !== getCountryCallingCode(home);
  if (number && (isForeign ? number.isPossible() : number.isValid())) return number.number;
  throw badFields({
    phone: "Check the number. If it is from abroad, start with + and its country code",
  });
}

/** By country and not by calling code, which Jamaica shares with the USA. */
export function isFromAbroad(phone: string, region: string): boolean {
  return parsePhoneNumberFromString(phone)?.country !== region;
}
