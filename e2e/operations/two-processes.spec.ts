import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { promisify } from "node:util";
import { Caller } from "@overseas/api/testing/caller";
import { OVERSEAS } from "@overseas/api/testing/overseas-process";
import { pdfFile } from "@overseas/api/testing/sample-files";
import { startScratchS3 } from "@overseas/api/testing/scratch-s3";
import { getProfile, logOut } from "@overseas/domain/accounts/endpoints";
import { CLOSE_UNAUTHORISED } from "@overseas/domain/contract/live-event";
import { getAttachment, raiseMarks, sendMessage } from "@overseas/domain/messages/endpoints";
import { expect } from "@playwright/test";
import type { Installation } from "../harness/installation.ts";
import { test } from "./installation-test.ts";

const CUT_RELAYS = `select pg_terminate_backend(pid) from pg_stat_activity
                    where datname = current_database() and application_name = 'overseas live relay'`;

/** A student on one process, and their counsellor on another. */
async function apart(installation: Installation, settings = {}) {
  const [one, other] = await Promise.all([
    installation.start("serve", settings),
    installation.start("serve", settings),
  ]);
  const { student, counsellor } = await (await installation.cast(one)).pair();
  const far = new Caller(other.url, counsellor.id, counsellor.token);
  const send = (body: string, file?: File) =>
    student.call(sendMessage, {
      params: { id: student.id },
      body: { id: randomUUID(), body },
      file,
    });
  return { student, counsellor, far, send };
}

test("a message sent to one process is delivered and read through the other, its file from SeaweedFS", async ({
  installation,
}) => {
  const s3 = await startScratchS3();
  try {
    const { student, far, send } = await apart(installation, s3.settings);
    const [near, remote] = await Promise.all([student.listen(), far.listen()]);
    const file = pdfFile(3_000_000);
    // 12,000 bytes, which no notification could carry.
    const message = await send("म".repeat(4000), file);
    await expect.poll(() => remote.events).toContainEqual({ type: "message", message });

    const fetched = await far.attempt(getAttachment, {
      params: { id: student.id, message_id: message.id },
    });
    expect(Buffer.compare(fetched.body as Uint8Array, await file.bytes())).toBe(0);
    expect(await readdir(installation.dataDir)).toEqual([]);

    const receipts = await far.call(raiseMarks, {
      params: { id: student.id },
      body: { read_seq: 1 },
    });
    expect(receipts.counsellor).toMatchObject({ delivered_seq: 1, read_seq: 1 });
    await expect
      .poll(() => near.events)
      .toContainEqual({ type: "receipts", student_id: student.id, receipts });
    expect(near.events.filter(({ type }) => type === "message")).toHaveLength(1);
  } finally {
    await s3.stop();
  }
});

test("a burst crosses whole, in the order that the first process told its own sockets", async ({
  installation,
}) => {
  const { student, far, send } = await apart(installation, { RATE_LIMIT_FACTOR: "100" });
  const sockets = await Promise.all([student.listen(), far.listen()]);
  const heard = () =>
    sockets.map(({ events }) =>
      events.flatMap((event) => (event.type === "message" ? [event.message.seq] : [])),
    );
  await Promise.all(Array.from({ length: 200 }, (_, index) => send(`Message ${index}`)));
  await expect.poll(() => heard().map(({ length }) => length)).toEqual([200, 200]);
  expect(heard()[1]).toEqual(heard()[0]);
});

test("a process that loses its listener has its sockets resync, then hears events again", async ({
  installation,
}) => {
  const { far, send } = await apart(installation);
  const socket = await far.listen();
  expect(await installation.rows(CUT_RELAYS)).toHaveLength(2);
  await expect.poll(() => socket.events).toContainEqual({ type: "resync" });
  const message = await send("Are you there?");
  await expect.poll(() => socket.events).toContainEqual({ type: "message", message });
});

test("signing out on one process closes the socket on the other", async ({ installation }) => {
  const { counsellor, far } = await apart(installation);
  const socket = await far.listen();
  await counsellor.call(logOut, { body: { refresh_token: counsellor.refresh_token } });
  await expect.poll(() => socket.closedWith()).toBe(CLOSE_UNAUTHORISED);
  expect((await far.attempt(getProfile)).status).toBe(401);
});

test("a sign-out that was missed while the listener was down still closes the socket", async ({
  installation,
}) => {
  const { counsellor, far } = await apart(installation);
  const socket = await far.listen();
  await installation.rows("delete from sessions where profile_id = $1", [counsellor.id]);
  await installation.rows(CUT_RELAYS);
  await expect.poll(() => socket.closedWith()).toBe(CLOSE_UNAUTHORISED);
});

test("open apps hear what an administration command did", async ({ installation }) => {
  const { student, counsellor, far } = await apart(installation);
  const [studentSocket, staffSocket] = await Promise.all([student.listen(), far.listen()]);
  const [node, entry] = OVERSEAS;
  await promisify(execFile)(node, [entry, "staff", "disable", counsellor.email], {
    env: installation.settings,
  });
  await expect.poll(() => staffSocket.closedWith()).toBe(CLOSE_UNAUTHORISED);
  await expect.poll(() => studentSocket.events.map(({ type }) => type)).toContain("changed");
});
