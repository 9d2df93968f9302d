import type { StudentFilter } from "@overseas/domain/caseload/filters";
import { withLatinDigits } from "@overseas/domain/eligibility/typed-number";
import { parsePhoneNumberFromString } from "libphonenumber-js";
import type { CountryCode } from "libphonenumber-js";
import type { Platform } from "../../platform/platform.ts";

/** A search for a phone number becomes its digits, read as the profile form reads them. */
export function readSearch({ config }: Platform, filter: StudentFilter): StudentFilter {
  const typed = withLatinDigits(filter.q ?? "").replaceAll(/\p{Cf}/gu, "");
  const whole = parsePhoneNumberFromString(typed, config.PHONE_REGION as CountryCode);
  // Without the country's code, so that an offer reference of ten digits is found too.
  if (whole?.isValid()) return { ...filter, q: whole.nationalNumber };
  const [, part] = /^0*(\d{4,})$/.exec(typed.replaceAll(/[\s()+.-]/g, "")) ?? [];
  return { ...filter, q: part ?? filter.q };
}
