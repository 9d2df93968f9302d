import { loadMessages } from "../features/messages/read-messages.ts";
import { LiveRelay } from "../platform/live-relay.ts";
import type { Platform } from "../platform/platform.ts";

/** Shares live events with every other process on this PostgreSQL. Gives the function that leaves. */
export async function joinOtherProcesses(platform: Platform): Promise<() => Promise<void>> {
  const { config, bus, log } = platform;
  // The embedded database admits one process, so there is nobody to tell.
  if (!config.DATABASE_URL) return async () => {};

  const relay = new LiveRelay({
    url: config.DATABASE_URL,
    bus,
    log,
    loadMessages: (ids) => loadMessages(platform, ids),
  });
  await relay.start();
  return () => relay.stop();
}
