import pLimit from "p-limit";
import type { LimitFunction } from "p-limit";
import { isOutage } from "./is-outage.ts";
import { perPlatform } from "./per-platform.ts";
import type { Platform } from "./platform.ts";

/** A locked row holds up a student and their counsellor, which leaves a third for everyone else. */
const POOL_SHARE = 1 / 3;

interface WriteQueue {
  limit: LimitFunction;
  unfinished: number;
  latestOutage?: unknown;
}

const queuesByAccount = perPlatform(() => new Map<string, WriteQueue>());

/**
 * Keeps one account's writes to a share of the database's connections. When one is
 * held up there, those behind it fail with it, so that none waits through a second deadline.
 */
export async function takeWriteTurn<Result>(
  platform: Platform,
  accountId: string,
  write: () => Result | Promise<Result>,
): Promise<Result> {
  const queues = queuesByAccount(platform);
  const queue = queues.get(accountId) ?? {
    limit: pLimit(Math.ceil(platform.config.DATABASE_POOL_SIZE * POOL_SHARE)),
    unfinished: 0,
  };
  queues.set(accountId, queue);
  const outageBefore = queue.latestOutage;
  queue.unfinished += 1;
  try {
    return await queue.limit(async () => {
      if (queue.latestOutage !== outageBefore) throw queue.latestOutage;
      try {
        return await write();
      } catch (error) {
        if (isOutage(error)) queue.latestOutage = error;
        throw error;
      }
    });
  } finally {
    queue.unfinished -= 1;
    if (queue.unfinished === 0) queues.delete(accountId);
  }
}
