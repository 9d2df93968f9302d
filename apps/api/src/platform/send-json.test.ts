import { expect, test } from "vitest";
import { testServer } from "../testing/test-server.ts";

const server = await testServer();
const student = await server.student();
const getGuides = (headers) =>
  fetch(`${server.url}/api/destinations`, {
    headers: { authorization: `Bearer ${student.token}`, ...headers },
  });

test.each([
  ["gzip, deflate, br", "gzip"],
  ["identity", null],
  ["gzip;q=0", null],
])("a caller who accepts %s gets a large answer as %s", async (accepted, encoding) => {
  const answer = await getGuides({ "accept-encoding": accepted });
  expect(answer.headers.get("content-encoding")).toBe(encoding);
  expect((await answer.json()).items).toHaveLength(8);
});

test("an unchanged answer is a 304 for the caller who names it, and no cache may keep it", async () => {
  const { headers } = await getGuides();
  expect(headers.get("cache-control")).toBe("no-store");
  expect((await getGuides({ "if-none-match": `"other", ${headers.get("etag")}` })).status).toBe(
    304,
  );
  expect((await getGuides({ "if-none-match": '"other"' })).status).toBe(200);
  const stranger = { authorization: "", "if-none-match": headers.get("etag") };
  expect((await getGuides(stranger)).status).toBe(401);
});
