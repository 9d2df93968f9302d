import { parsePhoneNumberFromString } from "libphonenumber-js";

/** A stored number in the groups in which it is written: "+91 98221 40417". Any other text stays as it is. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone, { extract: false })?.formatInternational() ?? phone;
}
