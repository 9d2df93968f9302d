import { hash } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join, relative, sep } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { etag } from "hono/etag";
import { REGISTRATION_SOURCE, serviceWorkerSource } from "./service-worker.ts";

const REGISTRATION_PATH = "/register-sw.js";
const JAVASCRIPT = { "Content-Type": "text/javascript; charset=utf-8" };
/** The export puts a hash of the content in the name of everything below these folders. */
const HASHED = /^\/(_expo\/static|assets)\//;
const NOT_BUILT = "The web app has not been built. Run `npm start` to build it.";

/** Serves the web export in `root`. Any path that is not a file is one of the app's own routes. */
export function webApp(root: string): Hono {
  const app = new Hono();
  const pagePath = join(root, "index.html");
  if (!existsSync(pagePath)) return app.get("*", (c) => c.text(NOT_BUILT, 404));

  const exported = readFileSync(pagePath, "utf8");
  const files = filesIn(root);
  const release = hash("sha1", [exported, REGISTRATION_SOURCE, ...files].join());
  const page = exported.replace(
    "</body>",
    `<script src="${REGISTRATION_PATH}" data-release="${release}" defer></script></body>`,
  );
  const worker = serviceWorkerSource(release, [REGISTRATION_PATH, ...files]);
  const sendFile = serveStatic({ root, precompressed: true });

  // Browsers ask for it at every visit.
  app.use("/sw.js", etag());
  return app.get("*", async (c, next) => {
    const { path } = c.req;
    const isFile = files.includes(path);
    c.header(
      "Cache-Control",
      isFile && HASHED.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
    );
    if (isFile) return sendFile(c, next);
    if (path === "/sw.js") return c.body(worker, 200, JAVASCRIPT);
    if (path === REGISTRATION_PATH) return c.body(REGISTRATION_SOURCE, 200, JAVASCRIPT);
    // An older release's bundle must fail plainly, not arrive as a page.
    return HASHED.test(path) ? c.text("There is no such file.", 404) : c.html(page);
  });
}

/** URL paths of what the app loads, leaving out the page, compressed copies and build records. */
function filesIn(root: string): string[] {
  return readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !/^\.|\.(br|gz|map)$/.test(entry.name))
    .map((entry) => `/${relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, "/")}`)
    .filter((path) => path !== "/index.html" && path !== "/metadata.json");
}
