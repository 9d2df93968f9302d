import { backoffMs } from "@overseas/client/backoff";
import { systemClock } from "@overseas/client/clock";
import type * as Rest from "./rest";

const LONGEST_WAIT_MS = 15_000;

let loading: Promise<typeof Rest> | undefined;

/** Whether the server now has another release, and so none of this page's files. */
async function isOutdated(): Promise<boolean> {
  const answers = await Promise.allSettled(
    [...document.scripts]
      .filter(({ src }) => src.startsWith(location.origin))
      .map(({ src }) => fetch(src, { method: "HEAD", cache: "no-store" })),
  );
  return answers.some((answer) => answer.status === "fulfilled" && answer.value.status === 404);
}

async function download(): Promise<typeof Rest> {
  for (let failures = 0; ; failures += 1) {
    try {
      return await import("./rest");
    } catch {
      const wait = backoffMs(failures, LONGEST_WAIT_MS, systemClock);
      await new Promise((resolve) => setTimeout(resolve, wait));
      if (await isOutdated()) location.reload();
    }
  }
}

/** Tries until it has the second script. */
export function downloadRest(): Promise<typeof Rest> {
  return (loading ??= download());
}
