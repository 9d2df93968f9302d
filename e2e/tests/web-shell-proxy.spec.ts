import { expect, type Page } from "@playwright/test";
import { test } from "../harness/test.ts";

/** Starting up asks several times by itself. From then on, each wait has grown to 4 s or more. */
const START_MS = 8000;
const WATCH_MS = 8000;

/** Answers one route as a proxy would, by turns with its own 200 and 503 page. Returns each path asked for. */
async function breakRoute(page: Page, broken: string): Promise<string[]> {
  const asked: string[] = [];
  const isBroken = ({ pathname }: URL): boolean =>
    pathname.startsWith("/api/") && pathname.endsWith(broken);
  let answers = 0;
  await page.route(isBroken, (route) => {
    const status = answers++ % 2 ? 200 : 503;
    return route.fulfill({ status, contentType: "text/html", body: "<h1>Gateway</h1>" });
  });
  // A page learns nothing of a refused upgrade but that the socket closed.
  await page.routeWebSocket(isBroken, (socket) => {
    note(socket);
    return socket.close();
  });
  function note(request: { url: () => string }): void {
    asked.push(new URL(request.url()).pathname);
  }
  page.on("request", note).on("websocket", note);
  return asked;
}

for (const routes of [
  ["/health", "/live", "/auth/refresh", "/changes"],
  ["/settings", "/profile", "/applications", "/messages"],
]) {
  test(`retries back off while a proxy answers for any one of ${routes.join(", ")}`, async ({
    people,
    open,
  }) => {
    const { student } = await people.samples();

    async function watch(broken: string): Promise<void> {
      const page = await open(student, "/api/health");
      const asked = await breakRoute(page, broken);
      const tries = (): number => asked.filter((path) => path.endsWith(broken)).length;
      await page.goto("/home");
      await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
      // Only a failure or a change of network prompts a probe.
      await page.evaluate(() => dispatchEvent(new Event("online")));
      await expect.poll(tries, broken).toBeGreaterThan(0);

      await page.waitForTimeout(START_MS);
      expect(tries(), `early tries of ${broken}`).toBeLessThanOrEqual(12);
      asked.length = 0;
      await page.waitForTimeout(WATCH_MS);
      expect(tries(), `later tries of ${broken}`).toBeLessThanOrEqual(4);
      expect(asked.length, `beside ${broken}: ${asked.join(" ")}`).toBeLessThanOrEqual(8);
    }

    await Promise.all(routes.map(watch));
  });
}
