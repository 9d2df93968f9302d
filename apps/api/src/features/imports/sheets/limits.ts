import { unreadable } from "./sheet.ts";

/**
 * Together these hold an import under 500 MB of memory. Australia's whole register
 * of courses is 4 MB, unpacks to 40 MB and has 77,000 rows.
 */
const LIMITS = { MB: 50, "MB unpacked": 120, rows: 160_000, records: 60_000 };

export function checkLimit(count: number, unit: keyof typeof LIMITS): void {
  if (count <= LIMITS[unit]) return;
  const limit = LIMITS[unit].toLocaleString("en-GB");
  throw unreadable(`The file is over ${limit} ${unit}. Split it, and import each part`);
}
