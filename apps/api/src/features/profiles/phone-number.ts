import { withLatinDigits } from "@overseas/domain/eligibility/typed-number";
import { getCountryCallingCode, parsePhoneNumberFromString } from "libphonenumber-js";
import type { CountryCode } from "libphonenumber-js";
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
