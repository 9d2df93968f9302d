import { withLatinDigits } from "../eligibility/typed-number.ts";
import { foldForSearch } from "./search-words.ts";

/** Zeros that are dialled but not stored: "098221", "0091" and "+91 (0)". A number's last four digits keep theirs. */
const DIALLED_ZEROS = /^0+(?=\d{4})|(?<=^\d{1,3})0(?=\d{10}$)/;

/** Whether a stored number holds the digits typed, in any of the ways that the profile form takes them. */
export function matchesPhone(phone: string | null, typed: string): boolean {
  const digits = foldForSearch(withLatinDigits(typed)).replaceAll(/^\s*tel|\s/g, "");
  if (!phone || !/^\d{3,}$/.test(digits)) return false;
  return [digits, digits.replace(DIALLED_ZEROS, "")].some((sought) => phone.includes(sought));
}
