import assert from "node:assert/strict";
import { randomInt } from "node:crypto";
import { mkdirSync, renameSync, rmSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { freePort } from "@overseas/api/testing/free-port";
import { startScratchPostgres } from "@overseas/api/testing/scratch-postgres";
import { Cable } from "../harness/cable.ts";
import { Installation } from "../harness/installation.ts";
import { type Audit, audit } from "./audit.ts";
import { BusyPair } from "./traffic.ts";

/** Above the longest backoff of the outbox and of the socket together. */
const RECOVERY_DEADLINE_MS = 120_000;

export interface FaultPlan {
  pairs: number;
  apiKills: number;
  databaseCrashes: number;
  databaseSilences: number;
  lockedRows: number;
  storeFailures: number;
}

async function until(what: string, isSo: () => boolean): Promise<void> {
  const deadline = Date.now() + RECOVERY_DEADLINE_MS;
  while (!isSo()) {
    assert.ok(Date.now() < deadline, `Gave up waiting until ${what}`);
    await sleep(20);
  }
}

/** Repoints a link in one step, so that no request finds it missing and makes a folder there. */
function point(link: string, target: string): void {
  rmSync(`${link}.new`, { force: true });
  symlinkSync(target, `${link}.new`);
  renameSync(`${link}.new`, link);
}

/**
 * Runs `overseas serve` on a PostgreSQL of its own, on loopback, and breaks it
 * under traffic in a random order. Nobody helps the clients to recover.
 */
export async function runFaults(plan: FaultPlan, report: (line: string) => void): Promise<Audit> {
  const cleanup = new AsyncDisposableStack();
  try {
    const postgres = await startScratchPostgres();
    cleanup.defer(postgres.stop);
    const installation = await Installation.create(postgres.url);
    cleanup.defer(() => installation.close());

    const [store, disk] = [join(installation.dataDir, "files"), join(installation.dataDir, "disk")];
    mkdirSync(disk);
    point(store, disk);

    const cable = await Cable.to(installation.database.url);
    cleanup.defer(() => cable.close());
    const settings = {
      DATABASE_URL: cable.url,
      PORT: String(await freePort()),
      // Short, so that the faults also fall on token refreshes.
      ACCESS_TOKEN_SECONDS: "45",
      RATE_LIMIT_FACTOR: "1000",
      LOG_LEVEL: "warn",
    };
    let server = await installation.start("serve", settings);
    const cast = await installation.cast(server);
    const pairs = await Promise.all(Array.from({ length: plan.pairs }, () => BusyPair.start(cast)));
    const apps = pairs.flatMap((pair) => pair.apps);
    cleanup.defer(async () => {
      for (const pair of pairs) await pair.rest();
      for (const app of apps) app.stop();
    });

    /** Waits for the server's next log line with these words, so that no fault passes unmet. */
    const untilLogged = (words: string): Promise<void> => {
      const since = new Date().toISOString();
      return until(`the server logs "${words}"`, () => {
        const line = server
          .output()
          .split("\n")
          .findLast((each) => each.includes(words));
        return (/"time":"(.+?)"/.exec(line ?? "")?.[1] ?? "") >= since;
      });
    };
    const faults = {
      async "API killed"(): Promise<void> {
        assert.equal(
          await server.stop("SIGKILL"),
          null,
          `The API ended by itself:\n${server.output()}`,
        );
        server = await installation.start("serve", settings);
      },
      "PostgreSQL crashed": (): Promise<void> => postgres.crashAndRestart(() => sleep(1000)),
      async "PostgreSQL went silent"(): Promise<void> {
        cable.silence();
        await untilLogged("The database went silent");
      },
      "a student's row stayed locked": (): Promise<void> =>
        installation.withProfileLocked(pairs[randomInt(pairs.length)]!.student.id, () =>
          untilLogged("lock timeout"),
        ),
      async "file store failed"(): Promise<void> {
        point(store, "unmounted");
        await untilLogged("file store failed");
        await sleep(1000);
        point(store, disk);
      },
    };
    const schedule = [
      ...Array<keyof typeof faults>(plan.apiKills).fill("API killed"),
      ...Array<keyof typeof faults>(plan.databaseCrashes).fill("PostgreSQL crashed"),
      ...Array<keyof typeof faults>(plan.databaseSilences).fill("PostgreSQL went silent"),
      ...Array<keyof typeof faults>(plan.lockedRows).fill("a student's row stayed locked"),
      ...Array<keyof typeof faults>(plan.storeFailures).fill("file store failed"),
    ];

    const acknowledged = (): number => apps.reduce((sum, app) => sum + app.acknowledged.size, 0);
    while (schedule.length > 0) {
      const marks = apps.map((app) => app.acknowledged.size);
      await until("every device is live and sending", () =>
        apps.every((app, at) => app.live.isReady && app.acknowledged.size > marks[at]!),
      );
      await sleep(randomInt(200, 1500));
      const [fault] = schedule.splice(randomInt(schedule.length), 1);
      await faults[fault!]();
      report(
        `${fault} after ${acknowledged()} acknowledged writes; ${schedule.length} faults to go`,
      );
    }

    for (const pair of pairs) await pair.rest();
    await until("every outbox is empty", () => {
      assert.deepEqual(
        apps.flatMap((app) => app.unsent.flatMap(({ failure }) => failure ?? [])),
        [],
      );
      return apps.every((app) => app.unsent.length === 0);
    });
    await until("every device is live and shows the last message", () =>
      pairs.every(({ apps, student, written }) =>
        apps.every(
          ({ live, inbox }) =>
            live.isReady &&
            inbox.thread(student.id).state.messages.at(-1)?.seq ===
              written.student.length + written.counsellor.length,
        ),
      ),
    );
    assert.ok(!apps.some((app) => app.wasSignedOut), "nobody was signed out");
    return await audit(installation, pairs);
  } finally {
    await cleanup.disposeAsync();
  }
}
