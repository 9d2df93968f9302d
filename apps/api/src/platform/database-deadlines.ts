import { Socket } from "node:net";
import type { PoolConfig } from "pg";

/** Inside the app's own 15 s, and above every wait that `SERVING` allows a healthy connection. */
const SILENCE_MS = 14_000;

/**
 * After a failover the old connections neither answer nor close. Watching the
 * socket costs a query nothing, and also ends a rollback or a goodbye that hangs.
 */
function socketThatEndsOnSilence(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_MS, () =>
    socket.destroy(Object.assign(new Error("The database went silent"), { code: "ETIMEDOUT" })),
  );
}

/** For migrations and administration commands, which take as long as their data needs. */
export const UNHURRIED: PoolConfig = { connectionTimeoutMillis: 10_000, keepAlive: true };

/** For a server, where no wait may hold a connection for good. */
export const SERVING: PoolConfig = {
  ...UNHURRIED,
  // A locked row can cost two waits: for a place in its queue, then for its holder.
  lock_timeout: 2000,
  statement_timeout: 12_000,
  // Frees the locks of a transaction whose process can no longer reach it.
  idle_in_transaction_session_timeout: 10_000,
  idleTimeoutMillis: 10_000,
  stream: socketThatEndsOnSilence,
};
