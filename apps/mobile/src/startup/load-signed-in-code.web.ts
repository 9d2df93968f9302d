import { backoffMs } from "@overseas/client/backoff";
import { systemClock } from "@overseas/client/clock";
import type { AccountEngine } from "@/session/account-engine";

const LONGEST_WAIT_MS = 15_000;

// Naming the routes that need no account puts them in the first script, so Sign in waits for no second.
require.context("../app", true, /^\.\/(_layout|index|\(auth\)\/.*)\.tsx$/);

let loading: Promise<AccountEngine[]> | undefined;

/** Whether the server now has another release, and so none of this page's files. */
async function isOutdated(): Promise<boolean> {
  const answers = await Promise.allSettled(
    [...document.scripts]
      .filter(({ src }) => src.startsWith(location.origin))
      .map(({ src }) => fetch(src, { method: "HEAD", cache: "no-store" })),
  );
  return answers.some((answer) => answer.status === "fulfilled" && answer.value.status === 404);
}

async function download(): Promise<AccountEngine[]> {
  for (let failures = 0; ; failures += 1) {
    try {
      return (await import("./engines")).ENGINES;
    } catch {
      const wait = backoffMs(failures, LONGEST_WAIT_MS, systemClock);
      await new Promise((resolve) => setTimeout(resolve, wait));
      if (await isOutdated()) location.reload();
    }
  }
}

/** No account opens before this resolves, so no screen of one can fail to load later. */
export function loadSignedInCode(): Promise<AccountEngine[]> {
  return (loading ??= download());
}
