import type { Clock } from "./clock.ts";

const SHORTEST_MS = 1000;

/**
 * How long to wait after `failures` failures in a row: from one second up to a
 * ceiling that doubles. The jitter keeps a branch's phones from returning as one.
 */
export function backoffMs(failures: number, longestMs: number, clock: Clock): number {
  const ceiling = Math.min(longestMs, SHORTEST_MS * 2 ** failures);
  const floor = Math.max(SHORTEST_MS, ceiling / 2);
  return floor + (ceiling - floor) * clock.random();
}
