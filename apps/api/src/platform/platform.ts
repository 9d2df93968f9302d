import type { Logger } from "pino";
import type { Config } from "./config.ts";
import { openDatabase } from "./database.ts";
import type { Database, Db } from "./database.ts";
import { openFileStore } from "./files/file-store.ts";
import type { FileStore } from "./files/file-store.ts";
import { LiveBus } from "./live-bus.ts";
import { openLog } from "./log.ts";
import { RateLimiter } from "./rate-limiter.ts";

/** Everything outside the process that a service may use. */
export interface Platform {
  config: Config;
  database: Database;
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
  given: Partial<Pick<Platform, "database" | "now">> = {},
): Promise<Platform> {
  const log = openLog(config.LOG_LEVEL);
  const database = given.database ?? (await openDatabase(config, log));
  await database.migrate();
  return {
    config,
    database,
    db: database.db,
    bus: new LiveBus(),
    files: openFileStore(config),
    limiter: new RateLimiter(database, config),
    log,
    now: given.now ?? (() => new Date()),
    close: () => database.close(),
  };
}
