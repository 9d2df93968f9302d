import { expect } from "@playwright/test";
import { INSTALLED } from "../harness/browser-options.ts";
import { goOffline } from "../harness/devices.ts";
import { test } from "../harness/test.ts";

test("the web app opens with no connection, on a route that was never visited", async ({
  open,
}) => {
  const page = await open(null, "/sign-in", INSTALLED);
  await goOffline(page);

  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto("/sign-up");
  await expect(reopened.getByLabel("E-mail").first()).toBeVisible();
});
