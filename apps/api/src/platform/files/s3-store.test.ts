import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { testConfig } from "../../testing/test-config.ts";
import { openFileStore } from "./file-store.ts";

/** A bucket with the faults that SeaweedFS cannot be made to show. It lists two keys a page, and insists on MD5. */
async function faultyBucket({ keys = [], failedPuts = 0, keeps = () => false }) {
  const objects = new Map<string, string>(keys.map((key) => [key, ""]));
  function answer({ method, url, headers }, body) {
    const { pathname, searchParams } = new URL(url, "http://127.0.0.1");
    if (method === "PUT") {
      if (failedPuts-- > 0) return [503, "<Error><Code>SlowDown</Code></Error>"];
      objects.set(pathname.replace("/overseas/", ""), body);
      return [200, ""];
    }
    if (method === "GET") {
      const after = searchParams.get("continuation-token") ?? "";
      const left = [...objects.keys()].filter(
        (key) => key.startsWith(searchParams.get("prefix")) && key > after,
      );
      const listed = left.slice(0, 2).map((key) => `<Contents><Key>${key}</Key></Contents>`);
      const next = left[2] ? `<NextContinuationToken>${left[1]}</NextContinuationToken>` : "";
      return [200, `<ListBucketResult>${listed.join("")}${next}</ListBucketResult>`];
    }
    const hasOnlyMd5 =
      headers["content-md5"] === createHash("md5").update(body).digest("base64") &&
      !Object.keys(headers).some((name) => name.includes("checksum"));
    if (!hasOnlyMd5) return [400, "<Error><Code>MissingContentMD5</Code></Error>"];
    let errors = "";
    for (const [, key] of body.matchAll(/<Key>(.*?)<\/Key>/g)) {
      if (keeps(key)) errors += `<Error><Key>${key}</Key><Code>InternalError</Code></Error>`;
      else objects.delete(key);
    }
    return [200, `<DeleteResult>${errors}</DeleteResult>`];
  }
  async function serve(request, response) {
    const [status, body] = answer(request, await text(request));
    response.writeHead(status).end(body);
  }
  const server = createServer((request, response) => void serve(request, response));
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const config = testConfig({
    S3_ENDPOINT: `http://127.0.0.1:${server.address().port}`,
    S3_BUCKET: "overseas",
    S3_ACCESS_KEY_ID: "key",
    S3_SECRET_ACCESS_KEY: "secret",
  });
  return { objects, store: openFileStore(config) };
}

const keys = ["asha/a", "asha/b", "asha/c", "rohan/a"];

test("a key that the store kept under a 200 is deleted again", async () => {
  const flaky = new Set(["asha/b"]);
  const { store, objects } = await faultyBucket({ keys, keeps: (key) => flaky.delete(key) });
  await store.deleteFolder("asha");
  expect([...objects.keys()]).toEqual(["rohan/a"]);
});

test("a key that the store goes on keeping fails the deletion, and spares no other", async () => {
  const { store, objects } = await faultyBucket({ keys, keeps: (key) => key === "asha/a" });
  await expect(store.deleteFolder("asha")).rejects.toThrow("kept 1 of a folder's files");
  expect([...objects.keys()]).toEqual(["asha/a", "rohan/a"]);
});

test("a streamed write that fails is sent again, whole", async () => {
  const { store, objects } = await faultyBucket({ failedPuts: 2 });
  await store.put("asha/a", () => Readable.from(Buffer.from("passport")), 8);
  expect(objects.get("asha/a")).toBe("passport");
});
