import { once } from "node:events";
import { get } from "node:http";
import { expect, test } from "vitest";
import { testServer } from "../testing/test-server.ts";

const server = await testServer();
const { student } = await server.pair();

async function send(path, init = {}) {
  const headers = { authorization: `Bearer ${student.token}`, "content-type": "application/json" };
  const response = await fetch(`${server.url}/api${path}`, { headers, duplex: "half", ...init });
  return [response.status, (await response.json()).error.code];
}

test.each([
  ["cut short", '{"course":', 400, "malformed"],
  ["not an object", "[]", 400, "invalid"],
  ["null", "null", 400, "invalid"],
  ["empty", "", 400, "invalid"],
  ["nested 30,000 deep", `${"[".repeat(30_000)}${"]".repeat(30_000)}`, 400, "invalid"],
  ["oversize", JSON.stringify({ course: "x".repeat(70_000) }), 413, "too_large"],
])("a body that is %s is refused", async (_name, body, status, code) => {
  expect(await send("/applications", { method: "POST", body })).toEqual([status, code]);
});

test("an oversize body is refused though it states no length", async () => {
  const body = new Blob(["x".repeat(200_000)]).stream();
  expect(await send("/applications", { method: "POST", body })).toEqual([413, "too_large"]);
});

test("a bad id and an unknown path get errors in the usual shape", async () => {
  expect(await send("/applications/%E0%A4%A")).toEqual([400, "invalid"]);
  expect(await send("/nothing-here")).toEqual([404, "not_found"]);
});

test("an offer of HTTP/2, which Java's client makes unasked, is passed over", async () => {
  const headers = { connection: "Upgrade, HTTP2-Settings", upgrade: "h2c", "http2-settings": "" };
  const [response] = await once(get(`${server.url}/api/health`, { headers }), "response");
  expect(response.resume().statusCode).toBe(200);
});
