import { createHmac } from "node:crypto";
import { getTableName } from "drizzle-orm";
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Config } from "./config.ts";
import type { Pool } from "./database.ts";
import { rateLimits } from "./rate-tables.ts";
import { Refusal } from "./refusal.ts";

export interface RateLimit {
  name: string;
  tries: number;
  seconds: number;
  /** What the refusal says, where "Too many tries" would blame the wrong person. */
  message?: string;
}

/** A limit, and whom or what a try is counted against. */
export type Try = [limit: RateLimit, subject: string];

/** Far above what a person or a reconnecting outbox does; it stops a runaway program. */
const WRITES_A_MINUTE = 3000;

function refuseOverLimit(error: unknown, ownMessage?: string): never {
  if (!(error instanceof RateLimiterRes)) throw error;
  const retryAfterSeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
  const message =
    ownMessage ?? `Too many tries. Try again in ${Math.ceil(retryAfterSeconds / 60)} min`;
  throw Object.assign(new Refusal(429, "rate_limited", message), { retryAfterSeconds });
}

/** Counts tries in the database, so that every API process shares them. */
export class RateLimiter {
  readonly #counters = new Map<string, RateLimiterPostgres>();
  readonly #writes: RateLimiterMemory;
  readonly #pool: Pool;
  readonly #config: Config;

  constructor(pool: Pool, config: Config) {
    this.#pool = pool;
    this.#config = config;
    const points = Math.ceil(WRITES_A_MINUTE * config.RATE_LIMIT_FACTOR);
    this.#writes = new RateLimiterMemory({ points, duration: 60 });
  }

  /** Uses up one try, or refuses with a 429. Never call it inside a transaction. */
  async spend(limit: RateLimit, subject: string): Promise<void> {
    await this.#counter(limit)
      .consume(this.#key(subject))
      .catch((error: unknown) => refuseOverLimit(error, limit.message));
  }

  /** Counted in this process alone, since a query for each message would slow every send. */
  async spendWrite(accountId: string): Promise<void> {
    await this.#writes.consume(accountId).catch(refuseOverLimit);
  }

  /** Uses up all the tries or none. Returns the function that gives them back, should they turn out honest. */
  async spendAll(tries: readonly Try[]): Promise<() => Promise<void>> {
    const counted: Try[] = [];
    const refund = async (): Promise<void> => {
      await Promise.all(
        counted.map(([limit, subject]) => this.#counter(limit).reward(this.#key(subject))),
      );
    };
    try {
      for (const each of tries) {
        // A try that is refused has been counted too.
        counted.push(each);
        await this.spend(...each);
      }
    } catch (error) {
      if (error instanceof Refusal) await refund();
      throw error;
    }
    return refund;
  }

  /** Subjects are addresses, e-mails and phones, which the table must not hold. */
  #key(subject: string): string {
    return createHmac("sha256", this.#config.TOKEN_SECRET).update(subject).digest("base64url");
  }

  #counter({ name, tries, seconds }: RateLimit): RateLimiterPostgres {
    const counter =
      this.#counters.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.#pool,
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
