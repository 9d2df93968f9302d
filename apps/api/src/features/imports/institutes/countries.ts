import { DESTINATION_NAMES, DESTINATIONS } from "@overseas/domain/destinations/destination";
import type { Destination } from "@overseas/domain/destinations/destination";
import { split } from "../cells.ts";
import { lettersAndDigits } from "../columns.ts";
import { unreadable } from "../sheets/sheet.ts";
import type { Cell } from "../sheets/sheet.ts";

const NAMES: Record<Destination, string> = {
  australia: "AU, AUS",
  uk: "United Kingdom, Great Britain, Britain, GB, GBR, England, Scotland, Wales, Northern Ireland",
  usa: "US, United States, United States of America, America",
  canada: "CA, CAN",
  new_zealand: "NZ, NZL",
  uae: "United Arab Emirates, Emirates, AE, ARE, Dubai, Abu Dhabi",
  europe: `EU, Austria, AT, Belgium, BE, Bulgaria, BG, Croatia, HR, Cyprus, CY, Czechia,
    Czech Republic, CZ, Denmark, DK, Estonia, EE, Finland, FI, France, FR, Germany, Deutschland, DE,
    Greece, GR, Hungary, HU, Iceland, IS, Italy, IT, Latvia, LV, Lithuania, LT, Luxembourg, LU,
    Malta, MT, Netherlands, Holland, NL, Norway, NO, Poland, PL, Portugal, PT, Romania, RO, Slovakia,
    Slovak Republic, SK, Slovenia, SI, Spain, ES, Sweden, SE, Switzerland, CH`,
  ireland: "Republic of Ireland, IE, IRL, Eire",
};

const keyOf = (name: string): string => lettersAndDigits(name.replaceAll(/\b(the|and)\b/gi, ""));

const DESTINATIONS_BY_NAME = new Map(
  DESTINATIONS.flatMap((destination) =>
    [destination, ...NAMES[destination].split(",")].map((name) => [keyOf(name), destination]),
  ),
);

/** Every country by its code and English name, and by the older names that lists still use. */
function listCountries(): Set<string> {
  const names = new Intl.DisplayNames("en", { type: "region", fallback: "none" });
  const letters = "ABCDEFGHIJKLMNOPQRSTUVWXYZ".split("");
  const codes = letters.flatMap((a) => letters.map((b) => a + b)).filter((code) => names.of(code));
  const others = `Turkey, Hong Kong, Hong Kong SAR, Macau, Macao, Macau SAR, Korea, Republic of Korea,
    Mainland China, Russian Federation, Myanmar, Palestine, Macedonia, Brunei Darussalam, Ivory Coast`;
  return new Set(
    [...codes, ...codes.map((code) => names.of(code) ?? code), ...others.split(",")].map(keyOf),
  );
}
let countries: Set<string> | undefined;

/** Also "United Kingdom (UK)" and "Leeds, England", but not "Fresno, CA", where a code is a state's. */
function destinationOf(cell: Cell): Destination | undefined {
  const name = String(cell).replace(/ ?\(.*/s, "");
  const ending = /, ?(UK|[^, ][^,]{2,})$/.exec(name)?.[1];
  return DESTINATIONS_BY_NAME.get(keyOf(ending ?? name));
}

export function readDestination(cell: Cell): Destination {
  const destination = destinationOf(cell);
  if (destination) return destination;
  throw unreadable(
    `Use one of ${Object.values(DESTINATION_NAMES).join(", ")}, or a European country`,
  );
}

/** A real country that is none of the destinations. A misspelt one is neither. */
export function isOtherCountry(cell: Cell): boolean {
  if (destinationOf(cell)) return false;
  return split(cell, /[,()]/).some((part) => (countries ??= listCountries()).has(keyOf(part)));
}

/** Sheets called "UG" and "IT" are not about Uganda and Italy. */
export function isCountryTitle(title: string): boolean {
  const isName =
    lettersAndDigits(title).length > 2 || ["uk", "us", "nz"].includes(lettersAndDigits(title));
  return (
    isName && !/[,(]/.test(title) && (destinationOf(title) !== undefined || isOtherCountry(title))
  );
}
