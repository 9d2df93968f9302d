import { once } from "node:events";
import { appendFileSync, cpSync } from "node:fs";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { webApp } from "@overseas/api/platform/web/web-app";
import { expect, test } from "@playwright/test";
import { INSTALLED } from "../harness/browser-options.ts";

const EXPORT = join(import.meta.dirname, "../../apps/mobile/dist/web");

test.use(INSTALLED);

test("a new release replaces an untouched page, spares one in use, and is never a proxy's page", async ({
  page,
}, { outputDir }) => {
  cpSync(EXPORT, outputDir, { recursive: true });
  let app = webApp(outputDir);
  let isBehindPortal = false;
  function release(name: string): void {
    appendFileSync(join(outputDir, "index.html"), `<i id="${name}"></i>`);
    app = webApp(outputDir);
  }
  async function serve({ url = "/" }: IncomingMessage, response: ServerResponse): Promise<void> {
    const answer =
      isBehindPortal && url === "/" ? new Response("Pay first") : await app.request(url);
    response.writeHead(answer.status, Object.fromEntries(answer.headers)).end(await answer.bytes());
  }
  const server = createServer((...exchange) => void serve(...exchange)).unref();
  await once(server.listen(0, "127.0.0.1"), "listening");
  /** Has the browser look for a release, and resolves to how its worker ended up. */
  const update = (): Promise<string> =>
    page.evaluate(async () => {
      const { installing } = await (await navigator.serviceWorker.ready).update();
      while (!["activated", "redundant"].includes(installing!.state)) {
        await new Promise((resolve) => installing!.addEventListener("statechange", resolve));
      }
      return installing!.state;
    });

  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/sign-in`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  release("second");
  await page.reload();
  await expect(page.locator("#second")).toBeAttached();

  await page.getByLabel("E-mail").fill("asha@");
  release("third");
  isBehindPortal = true;
  expect(await update()).toBe("redundant");
  isBehindPortal = false;
  expect(await update()).toBe("activated");
  await expect(page.getByLabel("E-mail")).toHaveValue("asha@");

  server.close().closeAllConnections();
  await page.reload();
  await expect(page.locator("#third")).toBeAttached();
  await expect(page.getByLabel("E-mail")).toBeVisible();
});
