import type { Clock } from "./clock.ts";

const FIRST_CEILING_MS = 2000;

/**
 * How long to wait after `failures` failures in a row: between half of a ceiling and all
 * of it, which doubles from two seconds. The jitter keeps a branch's phones from returning as one.
 */
export function backoffMs(failures: number, longestMs: number, clock: Clock): number {
  const ceiling = Math.min(longestMs, FIRST_CEILING_MS * 2 ** failures);
  return (ceiling * (1 + clock.random())) / 2;
}
