import { test as base } from "@playwright/test";
import { Installation } from "../harness/installation.ts";

/** Playwright's `test` with an empty installation, for tests of the `overseas` command itself. */
export const test = base.extend<{ installation: Installation }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async installation({}, use) {
    const installation = await Installation.create();
    await use(installation);
    await installation.close();
  },
});
