import { existsSync, globSync } from "node:fs";
import { delimiter, join } from "node:path";

const MAC_CHROME = "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome";

export function findProgram(name: string): string | undefined {
  const folders = [
    ...(process.env.PATH?.split(delimiter) ?? []),
    // Debian keeps PostgreSQL's server programs off PATH.
    ...globSync("/usr/lib/postgresql/*/bin").sort().reverse(),
  ];
  return folders.map((folder) => join(folder, name)).find((path) => existsSync(path));
}

export function requireProgram(name: string): string {
  const path = findProgram(name);
  if (!path) throw new Error(`This needs the program "${name}", which is not on PATH.`);
  return path;
}

/** The browser for tests: CHROMIUM_PATH, or else one that is already installed. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"].map(findProgram).find(Boolean) ??
    (existsSync(MAC_CHROME) ? MAC_CHROME : undefined)
  );
}
