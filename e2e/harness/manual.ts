import { readFileSync } from "node:fs";
import { join } from "node:path";

/** The code blocks of one language in a page of the manual, so that a test runs what readers copy. */
export function blocksOf(page: string, language: string): string[] {
  const text = readFileSync(join(import.meta.dirname, "../../docs", page), "utf8");
  return [...text.matchAll(/^```(\w+)\n(.*?)^```/gms)]
    .filter(([, named]) => named === language)
    .map(([, , code]) => code!);
}
