import type { parsePhoneNumberFromString } from "libphonenumber-js";

let parser: typeof parsePhoneNumberFromString | undefined;

/** Every country's numbering plan is a tenth of what Sign in would wait for, so it follows. */
export async function loadPhoneParser(): Promise<void> {
  parser = (await import("libphonenumber-js")).parsePhoneNumberFromString;
}

export function phoneParser(): typeof parser {
  return parser;
}
