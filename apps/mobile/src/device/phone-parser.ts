import { parsePhoneNumberFromString } from "libphonenumber-js";

/** Undefined only in a browser, for the first moments of Sign in. */
export function phoneParser(): typeof parsePhoneNumberFromString | undefined {
  return parsePhoneNumberFromString;
}
