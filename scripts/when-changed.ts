import { createHash } from "node:crypto";
import { existsSync, globSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./command.ts";

export interface Build {
  /** Glob patterns below the repository's root. */
  inputs: string[];
  /** Settings that end up in the output. */
  settings?: unknown;
  /** A file inside the output, so that removing the output also forgets that it was built. */
  stamp: string;
}

/** Runs `build` unless its inputs are, byte for byte, those of its last successful run. */
export async function whenChanged(
  { inputs, settings = null, stamp }: Build,
  build: () => Promise<void>,
): Promise<void> {
  const hash = createHash("sha256").update(JSON.stringify(settings));
  const exclude = ["**/node_modules", "**/*.test.*"];
  for (const file of globSync(inputs, { cwd: ROOT, exclude }).sort()) {
    const path = join(ROOT, file);
    if (statSync(path).isFile()) hash.update(file).update(readFileSync(path));
  }
  const digest = hash.digest("hex");

  const stampPath = join(ROOT, stamp);
  if (existsSync(stampPath) && readFileSync(stampPath, "utf8") === digest) return;
  await build();
  writeFileSync(stampPath, digest);
}
