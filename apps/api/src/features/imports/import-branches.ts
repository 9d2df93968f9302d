import { readTypedNumber } from "@overseas/domain/eligibility/typed-number";
import type { Platform } from "../../platform/platform.ts";
import { readPhoneNumber } from "../profiles/phone-number.ts";
import { BRANCH_TOPICS } from "../branches/feature.ts";
import { branches } from "../branches/tables.ts";
import { orUnknown, readCity, readCode, split, textUpTo } from "./cells.ts";
import type { Columns } from "./columns.ts";
import { readRows } from "./read-rows.ts";
import { runImport } from "./run-import.ts";
import type { ImportReport, ImportRequest } from "./run-import.ts";
import { unreadable } from "./sheets/sheet.ts";
import type { Cell } from "./sheets/sheet.ts";

const POLAR_CIRCLE = 66.5;
/** 18.5204, 18.5204° N, or 18°31'13.4"N as Google Maps shows it. */
const COORDINATE =
  /^(?<degrees>[-−+]?[\d.,]+) ?[°o]? ?(?:(?<minutes>[\d.]+) ?['′’] ?(?:(?<seconds>[\d.]+) ?(?:["”]|['′]{2}) ?)?)?(?<side>[NSEW])?$/i;

function coordinate(limit: number, sides: "NS" | "EW"): (cell: Cell) => number {
  return (cell) => {
    const parts = COORDINATE.exec(String(cell).normalize("NFKC"))?.groups ?? {};
    const { degrees = "", minutes = 0, seconds = 0 } = parts;
    const side = parts.side?.toUpperCase() ?? "";
    const whole = readTypedNumber(degrees.replace(/^[-−+]/, "")) ?? Number.NaN;
    const size = whole + Number(minutes) / 60 + Number(seconds) / 3600;
    if (!(size > 0 && size <= limit && sides.includes(side))) {
      throw unreadable(`Give the degrees from a map, between -${limit} and ${limit}`);
    }
    const isNegative = /^[-−]/.test(degrees) || side === sides[1];
    return Number((isNegative ? -size : size).toFixed(7));
  };
}

function readTimeZone(cell: Cell): string {
  const zone = String(cell);
  // Intl also takes abbreviations, and reads BST as Bangladesh.
  if (zone.includes("/") || zone === "UTC") {
    try {
      new Date().toLocaleString("en", { timeZone: zone });
      return zone;
    } catch {}
  }
  throw unreadable("Give a time zone's name, such as Asia/Kolkata");
}

const readName = textUpTo(100);

export const BRANCH_COLUMNS = {
  code: { headings: ["branch code", "branch id", "id"], example: "PUN", read: readCode },
  name: {
    headings: ["branch", "branch name", "office"],
    required: true,
    example: "Pune",
    read: readName,
  },
  address: {
    headings: ["branch address", "street address", "full address"],
    required: true,
    example: "12 Example Road, Shivajinagar",
    read: textUpTo(400, ", "),
  },
  city: { headings: ["town"], required: true, example: "Pune", read: readCity },
  lat: { headings: ["latitude"], required: true, example: "18.5204", read: coordinate(90, "NS") },
  lng: {
    headings: ["longitude", "lon", "long"],
    required: true,
    example: "73.8567",
    read: coordinate(180, "EW"),
  },
  phone: {
    headings: ["phone number", "phone no", "telephone", "tel", "mobile", "contact number"],
    required: true,
    example: "020 2345 6789",
    read: textUpTo(40),
  },
  hours: {
    headings: ["opening hours", "office hours", "working hours", "timings", "timing"],
    required: true,
    example: "Mon-Sat 10:00-18:00",
    read: textUpTo(200, ", "),
  },
  time_zone: { headings: ["tz"], example: "Asia/Kolkata", read: orUnknown(readTimeZone) },
  other_names: {
    headings: ["other name"],
    likely: ["also known as", "aka", "aliases", "alias", "alternative names", "alternate names"],
    example: "Poona",
    read: orUnknown((cell) => split(cell, /[|;,/\n]/).map(readName)),
  },
} satisfies Columns;

export function importBranches(platform: Platform, request: ImportRequest): Promise<ImportReport> {
  const { PHONE_REGION, TIME_ZONE } = platform.config;
  const phone = {
    ...BRANCH_COLUMNS.phone,
    read: (cell: Cell) => readPhoneNumber(BRANCH_COLUMNS.phone.read(cell), PHONE_REGION),
  };
  return runImport(
    platform,
    {
      table: branches,
      columns: { ...BRANCH_COLUMNS, phone },
      read: readRows<typeof BRANCH_COLUMNS>,
      knownBy: ["name", "city"],
      merge(
        { place, values: { code: _code, time_zone, other_names, ...values } },
        stored,
        findings,
      ) {
        if (Math.abs(values.lat) > POLAR_CIRCLE) {
          findings.warn(place, "lat", `${values.lat} is near a pole. Are lat and lng swapped?`);
        }
        const kept = time_zone === undefined ? stored?.time_zone : time_zone;
        const names = other_names === undefined ? stored?.other_names : other_names;
        return { ...values, time_zone: kept ?? TIME_ZONE, other_names: names ?? [] };
      },
      topics: BRANCH_TOPICS,
    },
    request,
  );
}
