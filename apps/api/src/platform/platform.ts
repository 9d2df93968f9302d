import type { Logger } from "pino";
import type { Config } from "./config.ts";
import { openPool } from "./database.ts";
import type { Pool, Db } from "./database.ts";
import { openFileStore } from "./files/file-store.ts";
import type { FileStore } from "./files/file-store.ts";
import { LiveBus } from "./live-bus.ts";
import { openLog } from "./log.ts";
import { RateLimiter } from "./rate-limiter.ts";

/** Everything outside the process that a service may use. */
export interface Platform {
  config: Config;
  pool: Pool;
  db: Db;
  bus: LiveBus;
  files: FileStore;
  limiter: RateLimiter;
  log: Logger;
  /** The server's clock, which tests move. */
  now: () => Date;
  close: () => Promise<void>;
}

export async function openPlatform(
  config: Config,
  given: Partial<Pick<Platform, "pool" | "now">> = {},
): Promise<Platform> {
  const log = openLog(config.LOG_LEVEL);
  const pool = given.pool ?? (await openPool(config, log));
  await pool.migrate();
  return {
    config,
    pool,
    db: pool.db,
    bus: new LiveBus(),
    files: openFileStore(config),
    limiter: new RateLimiter(pool, config),
    log,
    now: given.now ?? (() => new Date()),
    close: () => pool.close(),
  };
}
