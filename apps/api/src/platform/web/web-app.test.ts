import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { webApp } from "./web-app.ts";

const BUNDLE = "/_expo/static/js/web/entry-1a2b.js";
const FONT = "/assets/__node_modules/.pnpm/@fonts+mono@0.4.2/Mono.3c4d.ttf";
const root = mkdtempSync(join(tmpdir(), "overseas-web-"));
afterAll(() => rmSync(root, { recursive: true }));
for (const [path, text] of Object.entries({
  "/index.html": "<body>the page</body>",
  "/.inputs": "a build record",
  [BUNDLE]: "plain",
  [`${BUNDLE}.br`]: "compressed",
  [FONT]: "font",
})) {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), text);
}
const app = webApp(root);

test.each(["/", "/applications/42?tab=notes", "/.inputs", "/..%2Fsecret"])(
  "%s gives the page, uncached",
  async (path) => {
    const response = await app.request(path);
    expect(await response.text()).toContain("the page");
    expect(response.headers.get("cache-control")).toBe("no-cache");
  },
);

test("a bundle is cached for good, and compressed for a browser that can read that", async () => {
  const response = await app.request(BUNDLE, { headers: { "accept-encoding": "gzip, br" } });
  expect(await response.text()).toBe("compressed");
  expect(response.headers.get("cache-control")).toContain("immutable");
  expect(await (await app.request(BUNDLE)).text()).toBe("plain");
  expect(await (await app.request(FONT)).text()).toBe("font");
});

test("an older release's bundle is a 404", async () => {
  expect((await app.request("/_expo/static/js/web/entry-old.js")).status).toBe(404);
});

test("without a build, the answer says how to make one", async () => {
  const response = await webApp(join(root, "missing")).request("/");
  expect(await response.text()).toContain("npm start");
});

test("a service worker that the browser has is not sent again", async () => {
  const headers = { "if-none-match": (await app.request("/sw.js")).headers.get("etag") };
  expect((await app.request("/sw.js", { headers })).status).toBe(304);
});
