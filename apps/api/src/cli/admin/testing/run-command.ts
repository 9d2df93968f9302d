import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Command } from "commander";
import { afterAll, vi } from "vitest";
import type { Platform } from "../../../platform/platform.ts";
import { addAdminCommands } from "../admin-commands.ts";

export interface Printed {
  out: string;
  err: string;
  failed: boolean;
}

/** The real subcommands on a test server's platform, which PGlite cannot share with a second process. */
export function commandsOn(platform: Platform): (...args: string[]) => Promise<Printed> {
  return async (...args) => {
    const out: string[] = [];
    const err: string[] = [];
    using spies = new DisposableStack();
    spies.use(vi.spyOn(console, "log").mockImplementation((line) => out.push(line)));
    spies.use(vi.spyOn(console, "error").mockImplementation((line) => err.push(line)));
    const program = new Command("overseas").exitOverride().configureOutput({ writeErr() {} });
    addAdminCommands(program, (task) => task(platform));
    const failed = await program.parseAsync(args, { from: "user" }).then(
      () => false,
      (error: Error) => err.push(error.message) > 0,
    );
    return { out: out.join("\n"), err: err.join("\n"), failed };
  };
}

/** Gives a function that writes a file and answers with its path. They go when the test file ends. */
export function scratchFiles(): (content: string | Uint8Array) => string {
  const folder = mkdtempSync(join(tmpdir(), "overseas-admin-"));
  afterAll(() => rmSync(folder, { recursive: true }));
  return (content) => {
    const path = join(folder, randomUUID());
    writeFileSync(path, content);
    return path;
  };
}
