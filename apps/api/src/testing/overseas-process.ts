import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startBackgroundProcess } from "./background-process.ts";
import type { BackgroundProcess } from "./background-process.ts";

/** The `overseas` command, run from source. */
export const OVERSEAS: [string, string] = [
  process.execPath,
  join(import.meta.dirname, "../cli/overseas.ts"),
];

/** What `overseas serve` needs besides DATABASE_URL. */
export const SERVE_SETTINGS = {
  TOKEN_SECRET: "a secret that only the tests ever use",
  TOLL_FREE_NUMBER: "1800 000 0000",
};

export type OverseasProcess = BackgroundProcess & { url: string };

/**
 * Starts the real command on a free loopback port. It sees `settings` and none
 * of this shell's. Without a DATA_DIR it gets a folder that goes when it stops.
 */
export async function startOverseas(
  mode: "demo" | "serve",
  settings: Record<string, string | undefined> = {},
  command: [string, ...string[]] = OVERSEAS,
): Promise<OverseasProcess> {
  const scratch = await mkdtemp(join(tmpdir(), "overseas-data-"));
  const removeScratch = (): Promise<void> => rm(scratch, { recursive: true, force: true });
  const { PATH, HOME } = process.env;
  const server = await startBackgroundProcess([...command, mode], {
    cwd: scratch,
    env: { PATH, HOME, PORT: "0", DATA_DIR: scratch, ...SERVE_SETTINGS, ...settings },
    ready: /http:\/\/127\.0\.0\.1:\d+(?=\D)/,
  }).catch(async (error: unknown) => {
    await removeScratch();
    throw error;
  });
  return {
    ...server,
    url: server.announcement[0],
    stop: (signal) => server.stop(signal).finally(removeScratch),
  };
}
