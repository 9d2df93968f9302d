import type { Listing } from "../../features/administration/directory.ts";

/** Names come from users and files, so their control characters must not reach the terminal. */
export function printable(text: string): string {
  return text.replaceAll(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, " ");
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en-GB")} ${noun}${count === 1 ? "" : "s"}`;
}

export function printListing(rows: Listing, whenEmpty: string, asJson = false): void {
  if (asJson) return console.log(JSON.stringify(rows, null, 2));
  if (!rows[0]) return console.log(whenEmpty);
  const lines = [
    Object.keys(rows[0]).map((heading) => heading.toUpperCase()),
    ...rows.map((row) => Object.values(row).map((value) => printable(String(value ?? "-")))),
  ];
  const widths = lines.reduce<number[]>(
    (widest, cells) => cells.map((cell, index) => Math.max(cell.length, widest[index] ?? 0)),
    [],
  );
  for (const cells of lines) {
    const padded = cells.map((cell, index) => cell.padEnd(widths[index] ?? 0));
    console.log(padded.join("  ").trimEnd());
  }
}
