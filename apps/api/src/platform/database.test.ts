import { sql } from "drizzle-orm";
import { describe, expect, onTestFinished, test } from "vitest";
import { postgresUrl } from "../testing/scratch-database.ts";
import { testServer } from "../testing/test-server.ts";
import { UNHURRIED } from "./database-deadlines.ts";
import { openPool } from "./database.ts";
import { isOutage } from "./is-outage.ts";

const { platform } = await testServer();
const { config, db, log, pool } = platform;

describe.skipIf(!postgresUrl)("on PostgreSQL", () => {
  test("a transaction whose BEGIN fails gives its connection back", async () => {
    for (let turn = 0; turn <= config.DATABASE_POOL_SIZE; turn += 1) {
      await expect(db.transaction(async () => {}, { isolationLevel: "unknown" })).rejects.toThrow(
        "begin",
      );
    }
    expect(pool.driver.idleCount).toBe(pool.driver.totalCount);
  });

  test("a connection that dies in a transaction is an outage, and is not used again", async () => {
    const dying = db.transaction((tx) =>
      tx.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );
    await expect(dying).rejects.toSatisfy(isOutage);
    await db.transaction((tx) => tx.execute(sql`select 1`));
    expect(pool.driver.idleCount).toBe(pool.driver.totalCount);
  });

  test("a server gives up on a lock that a command and a migration wait for", async () => {
    const command = await openPool(config, log, UNHURRIED);
    onTestFinished(command.close);
    const read = { text: "select from drizzle.__drizzle_migrations" };
    let waiting: Promise<unknown> = Promise.resolve();
    await command.db.transaction(async (tx) => {
      await tx.execute(sql`lock drizzle.__drizzle_migrations`);
      waiting = Promise.all([command.query(read), pool.migrate()]);
      await expect(pool.query(read)).rejects.toSatisfy(isOutage);
      await tx.execute(sql`select pg_sleep(0.5)`);
    });
    await waiting;
  });
});
