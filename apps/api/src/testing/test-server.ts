import { openAsBlob } from "node:fs";
import { afterAll, afterEach, inject } from "vitest";
import type { DemoAccess } from "../platform/config.ts";
import { openEmbedded } from "../platform/database.ts";
import { openPlatform } from "../platform/platform.ts";
import { startServer } from "../server.ts";
import { Cast } from "./cast.ts";
import { createScratchDatabase, postgresUrl } from "./scratch-database.ts";
import { testConfig } from "./test-config.ts";

export type TestServer = Cast & {
  /** Sets the server's clock, which runs on from there until the test ends. */
  setClock: (to: Date | string) => void;
};

/**
 * The real server on a free port and an empty database: PostgreSQL if
 * `TEST_DATABASE_URL` is set, else PGlite. Await it at the top of a test file.
 */
export async function testServer(
  settings: Record<string, unknown> = {},
  demo: DemoAccess | null = null,
): Promise<TestServer> {
  const template = inject("template");
  const scratch = postgresUrl ? await createScratchDatabase(template) : undefined;
  const pool = scratch
    ? undefined
    : await openEmbedded({ loadDataDir: await openAsBlob(template) });

  let clockOffset = 0;
  const config = { ...testConfig({ DATABASE_URL: scratch?.url, ...settings }), demo };
  const platform = await openPlatform(config, {
    pool,
    now: () => new Date(Date.now() + clockOffset),
  });
  const server = await startServer(platform);

  afterEach(() => {
    clockOffset = 0;
  });
  afterAll(async () => {
    await server.close();
    await platform.close();
    await scratch?.drop();
  });
  return Object.assign(new Cast(platform, server.url), {
    setClock(to: Date | string): void {
      clockOffset = new Date(to).getTime() - Date.now();
    },
  });
}
