import type { OverseasProcess } from "@overseas/api/testing/overseas-process";
import { test as base, expect } from "@playwright/test";
import { startDemoServer } from "./demo-server.ts";
import { Devices } from "./devices.ts";
import { People } from "./people.ts";

interface PerTest {
  /** Opens a page on a device of its own. An uncaught error in any such page fails the test. */
  open: Devices["open"];
}

interface PerWorker {
  server: OverseasProcess;
  people: People;
}

/** Playwright's `test`, with the real demo server behind it. */
export const test = base.extend<PerTest, PerWorker>({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startDemoServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 180_000 },
  ],
  people: [({ server }, use) => use(new People(server.url)), { scope: "worker" }],

  async open({ browser, server }, use, testInfo) {
    const devices = new Devices(browser, server.url);
    const logged = server.output().length;
    await use((...page) => devices.open(...page));
    await devices.close();
    const serverLog = server.output().slice(logged);
    if (serverLog) await testInfo.attach("server log", { body: serverLog });
    expect(devices.faults, "errors in the page").toEqual([]);
  },
});
