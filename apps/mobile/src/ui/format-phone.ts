import { phoneParser } from "@/device/phone-parser";

/** A stored number in the groups in which it is written: "+91 98221 40417". Any other text stays as it is. */
export function formatPhone(phone: string): string {
  const parsed = phoneParser()?.(phone, { extract: false });
  if (!parsed) return phone;
  if (parsed.isValid()) return parsed.formatInternational();
  // The library would drop a leading zero from a number that it does not know, and not group it.
  const unknown = new RegExp(`^(\\+${parsed.countryCallingCode})(\\d+)(\\d{5})$`);
  return phone.replace(unknown, "$1 $2 $3");
}
