import { execFile } from "node:child_process";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { type BackgroundProcess, startBackgroundProcess } from "./background-process.ts";
import { requireProgram } from "./find-program.ts";
import { freePort } from "./free-port.ts";

const NOBODY = 65_534;

export interface ScratchPostgres {
  /** A superuser's connection string. */
  url: string;
  /** What it has logged since it last started. */
  log: () => string;
  /** Stops it with no checkpoint, as a crash would, and brings it back on the same port. */
  crashAndRestart: (whileDown?: () => Promise<void>) => Promise<void>;
  stop: () => Promise<void>;
}

/** Starts a throw-away PostgreSQL on loopback. `settings` are those of postgresql.conf. */
export async function startScratchPostgres(
  settings: Record<string, string> = {},
): Promise<ScratchPostgres> {
  const folder = await mkdtemp(join(tmpdir(), "overseas-postgres-"));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) await chown(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { LC_ALL: "C" } };

  await promisify(execFile)(
    requireProgram("initdb"),
    [
      "--pgdata=.",
      "--username=postgres",
      "--auth=trust",
      "--encoding=UTF8",
      "--locale=C.UTF-8",
      "--no-sync",
    ],
    options,
  );
  const port = await freePort();
  const flags = Object.entries({
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: "",
    max_connections: 300,
    lc_messages: "C",
    ...settings,
  }).map(([name, value]) => `--${name}=${value}`);
  const start = (): Promise<BackgroundProcess> =>
    startBackgroundProcess([requireProgram("postgres"), "-D", folder, ...flags], {
      ...options,
      ready: /ready to accept connections/,
    });

  let server = await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    log: () => server.output(),
    async crashAndRestart(whileDown) {
      await server.stop("SIGQUIT");
      try {
        await whileDown?.();
      } finally {
        server = await start();
      }
    },
    async stop() {
      await server.stop("SIGQUIT");
      await rm(folder, { recursive: true, force: true });
    },
  };
}
