import { expect, type Page } from "@playwright/test";
import { INSTALLED } from "../harness/browser-options.ts";
import { cableOf, goOffline } from "../harness/devices.ts";
import type { Person } from "../harness/people.ts";
import { test } from "../harness/test.ts";
import { apply } from "./season-steps.ts";

/** The scripts that follow Sign in. */
const LATER_SCRIPTS = /\/_expo\/static\/js\/web\/(?!launch-|__expo)/;

async function signIn(page: Page, { email, password }: Person): Promise<void> {
  await page.getByLabel("E-mail").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

async function expectEveryTabToOpen(page: Page): Promise<void> {
  for (const name of ["Applications", "Documents", "More"]) {
    await page.getByRole("tab", { name }).click();
    await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
  }
  await page.getByRole("link", { name: /^Test prep/ }).click();
  await expect(page.getByRole("heading", { name: "Test prep" })).toBeVisible();
}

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

test("with no service worker, a screen first opened offline opens", async ({ people, open }) => {
  const page = await open(null);
  await signIn(page, (await people.pair()).student);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  await goOffline(page);
  await expectEveryTabToOpen(page);
});

test("a link on Sign in opens offline, and the browser's Back returns", async ({ open }) => {
  const page = await open(null);
  await page.waitForLoadState("networkidle");
  await goOffline(page);
  await page.getByRole("link", { name: "Create account" }).press("Enter");
  await expect(page.getByText("At least 8 characters")).toBeVisible();
  await expect(page).toHaveURL(/\/sign-up$/);
  await page.goBack();
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
});

test("an open account asks for no more scripts, so a new release cannot break its page", async ({
  people,
  open,
}) => {
  const page = await open((await people.pair()).student);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  const scripts = (): Promise<number> =>
    page.evaluate(
      () =>
        performance.getEntriesByType("resource").filter(({ name }) => name.endsWith(".js")).length,
    );
  const loaded = await scripts();
  await expectEveryTabToOpen(page);
  expect(await scripts()).toBe(loaded);
});

test("Sign in needs the first script alone, and signing in waits for the rest", async ({
  people,
  open,
}) => {
  const page = await open(null, "about:blank");
  await page.route(LATER_SCRIPTS, (route) => route.abort());
  await page.goto("/");
  const firstBytes = await page.evaluate(() =>
    (performance.getEntriesByType("resource") as PerformanceResourceTiming[])
      .filter(({ name }) => name.endsWith(".js"))
      .reduce((sum, { decodedBodySize }) => sum + decodedBodySize, 0),
  );
  expect(firstBytes, "What Sign in uses must reach the router through device/routing").toBeLessThan(
    1_400_000,
  );
  const answered = page.waitForResponse("**/api/auth/login");
  await signIn(page, (await people.pair()).student);
  await answered;

  await page.unroute(LATER_SCRIPTS);
  await expectEveryTabToOpen(page);
});

test("a page whose release was replaced before it had all its scripts loads the new one", async ({
  people,
  open,
}) => {
  const page = await open(null, "about:blank");
  await page.route(LATER_SCRIPTS, (route) => route.abort());
  await page.goto("/");
  await expect(page.getByLabel("E-mail")).toBeVisible();

  let isReloaded = false;
  page.on("request", (request) => (isReloaded ||= request.isNavigationRequest()));
  await page.route("**/_expo/**", (route) =>
    isReloaded ? route.continue() : route.fulfill({ status: 404 }),
  );
  await page.waitForEvent("load");
  await signIn(page, (await people.pair()).student);
  await expectEveryTabToOpen(page);
});

test("restarted on a network that hangs, it shows saved data at once and the banner within 8 s", async ({
  people,
  open,
}) => {
  const saved = "MSc Kept on the Device";
  const { student } = await apply(await people.pair(), { course: saved });
  const page = await open(student, "/applications", INSTALLED);
  await page.waitForFunction(
    (text) => navigator.serviceWorker.controller && JSON.stringify(localStorage).includes(text),
    saved,
  );
  cableOf(page).hang();

  await page.reload({ waitUntil: "commit" });
  const msSinceReload = (): Promise<number> => page.evaluate(() => performance.now());
  await page.getByText(saved).first().waitFor();
  expect(await msSinceReload()).toBeLessThan(3000);
  await page
    .getByText(/^Offline/)
    .first()
    .waitFor();
  expect(await msSinceReload()).toBeLessThan(8000);
});
