import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { findProgram } from "../../testing/find-program.ts";
import { freePort } from "../../testing/free-port.ts";
import { startScratchS3 } from "../../testing/scratch-s3.ts";
import { testConfig } from "../../testing/test-config.ts";
import { openFileStore } from "./file-store.ts";

const DATA_DIR = await mkdtemp(join(tmpdir(), "overseas-files-"));
afterAll(() => rm(DATA_DIR, { recursive: true }));

const put = (store, key, bytes = Buffer.from("paper")) =>
  store.put(key, () => Readable.from(bytes), bytes.length);

describe.for([
  { kind: "memory", start: () => ({ settings: {} }) },
  { kind: "disk", start: () => ({ settings: { DATA_DIR } }) },
  { kind: "S3", start: startScratchS3, skip: !findProgram("weed") },
])("the $kind store", ({ start, skip }) => {
  let store;
  beforeAll(async () => {
    if (skip) return undefined;
    const { settings, stop } = await start();
    store = openFileStore(testConfig(settings));
    // A new SeaweedFS fails large writes for its first 20 seconds, while it waits for volumes.
    await vi.waitFor(() => put(store, "warm/up", randomBytes(10_485_760)), 90_000);
    await store.deleteFolder("warm");
    return stop;
  }, 120_000);

  test("gives back 10 MB as it was put, and nothing once it is deleted", { skip }, async () => {
    const key = `${randomUUID()}/file`;
    const bytes = randomBytes(10_485_760);
    await put(store, key, bytes);
    expect(bytes.equals(await buffer(await store.get(key)))).toBe(true);

    await store.delete(key);
    await store.delete(key);
    expect(await store.get(key)).toBeUndefined();
  });

  test("deletes one student's folder and no other, as often as asked", { skip }, async () => {
    const keys = ["asha/a", "asha/a.preview", "asha2/a"];
    for (const key of keys) await put(store, key);
    await store.deleteFolder("asha");
    await store.deleteFolder("asha");
    const [file, preview, others] = await Promise.all(keys.map((key) => store.get(key)));
    expect([file, preview, String(await buffer(others))]).toEqual([undefined, undefined, "paper"]);
  });
});

test.skipIf(process.platform === "win32")("files on disk are the server's alone", async () => {
  await put(openFileStore(testConfig({ DATA_DIR })), "private/file");
  expect((await stat(join(DATA_DIR, "files/private/file"))).mode & 0o777).toBe(0o600);
});

test("an S3 server that is down fails the write", async () => {
  const config = testConfig({
    S3_ENDPOINT: `http://127.0.0.1:${await freePort()}`,
    S3_BUCKET: "overseas",
    S3_ACCESS_KEY_ID: "key",
    S3_SECRET_ACCESS_KEY: "secret",
  });
  await expect(put(openFileStore(config), "asha/a")).rejects.toThrow("ECONNREFUSED");
});
