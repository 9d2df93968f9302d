import { join } from "node:path";
import { jobs } from "../features.ts";
import { startJobs } from "../platform/jobs.ts";
import type { Platform } from "../platform/platform.ts";
import { startServer } from "../server.ts";
import { joinOtherProcesses } from "./join-other-processes.ts";

const WEB_EXPORT = join(import.meta.dirname, "../../../mobile/dist/web");
// Together inside the 30 s that process managers commonly allow before they kill.
const DRAIN_MS = 20_000;
const GOODBYE_MS = 5000;

/** Once the requests are answered, nothing is lost by leaving a database or store that does not answer. */
function exitSoon(): void {
  setTimeout(() => process.exit(), GOODBYE_MS).unref();
}

/** Serves until SIGTERM or SIGINT, then finishes the requests under way and closes the platform. */
export async function serveUntilStopped(
  platform: Platform,
  announce: (url: string) => void,
): Promise<void> {
  await using running = new AsyncDisposableStack();
  running.defer(platform.close);
  running.defer(await joinOtherProcesses(platform));
  running.defer(await startJobs(platform, jobs));
  const server = await startServer(platform, WEB_EXPORT).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new Error(`Port ${platform.config.PORT} is in use. Set PORT to another.`);
  });
  running.defer(() => server.close(DRAIN_MS).finally(exitSoon));

  // The listeners stay, since a terminal and npm both send the same Ctrl-C.
  const stopped = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  announce(server.url);
  await stopped;
  platform.log.info("draining");
}
