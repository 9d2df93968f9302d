import { createHmac } from "node:crypto";
import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Config } from "./config.ts";
import type { Database } from "./database.ts";
import { rateLimits } from "./rate-tables.ts";
import { Refusal } from "./refusal.ts";

export interface RateLimit {
  name: string;
  tries: number;
  seconds: number;
}

/** Counts tries in the database, so that every API process shares them. */
export class RateLimiter {
  readonly #counters = new Map<string, RateLimiterPostgres>();
  readonly #database: Database;
  readonly #config: Config;

  constructor(database: Database, config: Config) {
    this.#database = database;
    this.#config = config;
  }

  /** Uses up one try, or refuses with a 429. Never call it inside a transaction. */
  async spend(limit: RateLimit, subject: string): Promise<void> {
    try {
      await this.#counter(limit).consume(this.#key(subject));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const retryAfterSeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
      const message = `Too many tries. Try again in ${Math.ceil(retryAfterSeconds / 60)} min`;
      throw Object.assign(new Refusal(429, "rate_limited", message), { retryAfterSeconds });
    }
  }

  /** Gives back a try that turned out honest. */
  async refund(limit: RateLimit, subject: string): Promise<void> {
    await this.#counter(limit).reward(this.#key(subject));
  }

  /** Subjects are addresses, e-mails and phones, which the table must not hold. */
  #key(subject: string): string {
    return createHmac("sha256", this.#config.TOKEN_SECRET).update(subject).digest("base64url");
  }

  #counter({ name, tries, seconds }: RateLimit): RateLimiterPostgres {
    const counter =
      this.#counters.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.#database,
        storeType: "pool",
        tableName: getTableName(rateLimits),
        tableCreated: true,
        keyPrefix: name,
        points: Math.ceil(tries * this.#config.RATE_LIMIT_FACTOR),
        duration: seconds,
      });
    this.#counters.set(name, counter);
    return counter;
  }
}
