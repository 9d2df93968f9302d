import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { open } from "node:fs/promises";
import { Caller } from "@overseas/api/testing/caller";
import { freePort } from "@overseas/api/testing/free-port";
import { OVERSEAS } from "@overseas/api/testing/overseas-process";
import { startScratchPostgres } from "@overseas/api/testing/scratch-postgres";
import { deleteAccount, getProfile, updateProfile } from "@overseas/domain/accounts/endpoints";
import { getHealth } from "@overseas/domain/contract/health";
import { sendMessage } from "@overseas/domain/messages/endpoints";
import { expect } from "@playwright/test";
import { Cable } from "../harness/cable.ts";
import { Installation } from "../harness/installation.ts";
import { test as base } from "./installation-test.ts";

const test = base.extend<{ cable: Cable }>({
  async cable({ installation }, use) {
    const cable = await Cable.to(installation.database.url);
    await use(cable);
    cable.close();
  },
});

const rename = async (person: Caller) =>
  (await person.attempt(updateProfile, { body: { full_name: "Asha P" } })).status;
const renameAtOnce = (person: Caller, length: number) =>
  Promise.all(Array.from({ length }, () => rename(person)));

test("answers 503 while the database is down, and recovers without a restart", async () => {
  const postgres = await startScratchPostgres();
  const installation = await Installation.create(postgres.url);
  try {
    const { student } = await (await installation.cast(await installation.start("serve"))).pair();
    await postgres.crashAndRestart(async () => {
      expect((await student.attempt(getHealth)).status).toBe(503);
      expect((await student.attempt(getProfile)).status).toBe(503);
    });
    await expect.poll(async () => (await student.attempt(getProfile)).status).toBe(200);
    expect(await student.call(getHealth)).toMatchObject({ database: "ok" });
  } finally {
    await installation.close();
    await postgres.stop();
  }
});

test("requests, live events and jobs are back within 40 s of the connections going silent", async ({
  installation,
  cable,
}) => {
  const [cutOff, other] = await Promise.all([
    installation.start("serve", { DATABASE_URL: cable.url }),
    installation.start("serve"),
  ]);
  const cast = await installation.cast(cutOff);
  const { student, counsellor } = await cast.pair();
  const crowd = await Promise.all(Array.from({ length: 30 }, () => cast.student()));
  const socket = await counsellor.listen();
  await Promise.all(crowd.map(rename));

  cable.silence();
  const deadline = Date.now() + 40_000;
  const inTime = () => ({ timeout: deadline - Date.now() });
  expect(await Promise.all(crowd.map(rename))).toContain(503);
  await expect.poll(() => renameAtOnce(student, 5), inTime()).toEqual(Array(5).fill(200));

  await expect.poll(() => socket.events, inTime()).toContainEqual({ type: "resync" });
  const message = await new Caller(other.url, student.id, student.token).call(sendMessage, {
    params: { id: student.id },
    body: { id: randomUUID(), body: "Are you there?" },
  });
  await expect.poll(() => socket.events, inTime()).toContainEqual({ type: "message", message });

  await other.stop();
  await student.call(deleteAccount);
  await expect
    .poll(() => installation.rows("select from profiles where id = $1", [student.id]), inTime())
    .toEqual([]);
});

test("SIGTERM ends a server whose database is silent", async ({ installation, cable }) => {
  const server = await installation.start("serve", { DATABASE_URL: cable.url });
  cable.silence();
  const started = Date.now();
  expect(await server.stop()).toBe(0);
  expect(Date.now() - started).toBeLessThan(10_000);
});

test("a locked row fails its owner's edits within 5 s, and holds up nobody else", async ({
  installation,
}) => {
  const cast = await installation.cast(await installation.start("serve"));
  const [owner, neighbour] = [await cast.student(), await cast.student()];
  await installation.withProfileLocked(owner.id, async () => {
    const started = Date.now();
    const edits = renameAtOnce(owner, 100);
    const waiting = () =>
      installation.rows(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );
    await expect.poll(waiting, { intervals: [20] }).toHaveLength(7);
    expect(await Promise.race([rename(neighbour), edits])).toBe(200);
    expect(await edits).toEqual(Array(100).fill(503));
    expect(Date.now() - started).toBeLessThan(5000);
  });
  expect(await rename(owner)).toBe(200);
});

test("keeps serving, and still stops, when the log's disk is full", async ({ installation }) => {
  test.skip(!existsSync("/dev/full"), "Only Linux has a device that is always full");
  await using cleanup = new AsyncDisposableStack();
  const full = cleanup.use(await open("/dev/full", "w"));
  const PORT = String(await freePort());
  const server = spawn(OVERSEAS[0], [OVERSEAS[1], "serve"], {
    env: { ...installation.settings, PORT },
    stdio: ["ignore", full.fd, full.fd],
  });
  cleanup.defer(() => void server.kill("SIGKILL"));
  const caller = new Caller(`http://127.0.0.1:${PORT}`);
  await expect(() => caller.call(getHealth)).toPass();
  for (let turn = 0; turn < 200; turn += 1) await caller.call(getHealth);

  server.kill("SIGTERM");
  expect(await once(server, "exit")).toEqual([0, null]);
});
