import { existsSync } from "node:fs";
import { readConfig, readRealConfig } from "../platform/config.ts";
import type { Config } from "../platform/config.ts";
import { UNHURRIED } from "../platform/database-deadlines.ts";
import { readDemoMark } from "../platform/demo-mark.ts";
import { openPlatform } from "../platform/platform.ts";
import type { Platform } from "../platform/platform.ts";
import { connect } from "./connect.ts";
import { dataFolder } from "./data-folder.ts";
import { demoSettings } from "./demo-settings.ts";
import { joinOtherProcesses } from "./join-other-processes.ts";

const QUIET = { LOG_LEVEL: "error" };

function realConfig(): Config {
  const unused = { TOLL_FREE_NUMBER: "not served by this process" };
  return readRealConfig({ ...process.env, ...unused, ...QUIET, DATA_DIR: dataFolder("real") });
}

/**
 * Runs one administration task on the database at DATABASE_URL or, without
 * one, on a stopped demo's. Running servers hear the events that it publishes.
 */
export async function withPlatform(task: (platform: Platform) => Promise<void>): Promise<void> {
  const mayBeDemo = Boolean(process.env.DATABASE_URL) || existsSync(dataFolder("demo"));
  const assumed = mayBeDemo ? readConfig({ ...demoSettings(), ...QUIET }, null) : realConfig();
  const pool = await connect(assumed, UNHURRIED);
  const mark = await readDemoMark(pool);
  const config = mark ? { ...assumed, TOKEN_SECRET: mark.token_secret } : realConfig();

  await using open = new AsyncDisposableStack();
  const platform = await openPlatform(config, { pool });
  open.defer(platform.close);
  open.defer(await joinOtherProcesses(platform));
  await task(platform);
}
