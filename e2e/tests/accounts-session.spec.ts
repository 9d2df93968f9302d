import {
  moveApplication,
  addStep,
  startApplication,
} from "@overseas/domain/applications/endpoints";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import { expect, type Page } from "@playwright/test";
import { INSTALLED } from "../harness/browser-options.ts";
import { goOffline, goOnline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import type { Person } from "../harness/people.ts";
import { test } from "../harness/test.ts";
import { press, signInByForm } from "./account-steps.ts";

const COURSE = "MSc Glaciology";
const stored = (page: Page) => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

async function apply(student: Person) {
  const { items } = await student.call(listInstitutes, { query: {} });
  return student.call(startApplication, {
    body: { institute_id: items[0]!.id, course: COURSE, intake: "Sep 2030" },
  });
}

test("two accounts are open side by side in one browser, and one signs out alone", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const first = await open(student, "/profile");
  await expect(first.getByText(student.email)).toBeVisible();

  const second = await first.context().newPage();
  await second.goto("/");
  await expect(second.getByRole("button", { name: /Continue as Tara/ })).toBeVisible();
  await signInByForm(second, counsellor);
  await expect(second).toHaveURL("/staff/students");
  await first.reload();
  await expect(first.getByText(student.email)).toBeVisible();

  await press(first, "Sign out");
  await expect(first).toHaveURL("/sign-in");
  await second.reload();
  await expect(second.getByText(student.profile.full_name!).first()).toBeVisible();
  expect(await second.evaluate(() => document.cookie)).toBe("");
});

test("a sign-out made offline empties every tab now, and is finished on reconnect", async ({
  people,
  open,
}) => {
  const student = await people.student();
  await apply(student);
  const page = await open(student, "/profile");
  const twin = await page.context().newPage();
  await twin.goto("/applications");
  await expect.poll(() => stored(page)).toContain(COURSE);
  await expect(page.getByText(student.email)).toBeVisible();
  const [cookie] = await page.context().cookies();

  await goOffline(page);
  await press(page, "Sign out");
  await expect(page).toHaveURL("/sign-in");
  await expect(twin).toHaveURL("/sign-in");
  await expect.poll(() => stored(page)).not.toMatch(new RegExp(`${COURSE}|${student.email}|Tara`));

  await goOnline(page);
  await expect.poll(() => page.context().cookies()).toEqual([]);
  await expect.poll(() => stored(page)).not.toContain(student.id);
  const reuse = await people.anonymous.attempt(
    { method: "post", path: "/auth/refresh" },
    { body: { refresh_token: cookie!.value } },
  );
  expect(reuse.status).toBe(401);
});

test("the last loaded data opens offline days later, and catches up on reconnect", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const { id } = await apply(student);
  const page = await open(student, "/applications", INSTALLED);
  await expect.poll(() => stored(page)).toContain(COURSE);

  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
  for (let restart = 0; restart < 2; restart += 1) {
    await page.reload();
    await expect(page.getByText("Offline ·")).toBeVisible();
    await expect(page.getByText(COURSE)).toBeVisible();
  }
  await counsellor.call(moveApplication, {
    params: { id },
    body: { from_status: "draft", to_status: "submitted" },
  });
  await goOnline(page);
  await expect(page.getByText("Submitted").first()).toBeVisible();
  await expect(page.getByText("Offline ·")).toHaveCount(0);
});

test("a captive portal is offline whatever the browser says, and signs nobody out", async ({
  people,
  open,
}) => {
  const student = await people.student();
  const page = await open(student, "/profile");
  await expect(page.getByText(student.email)).toBeVisible();
  await page.route("**/api/**", (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Campus Wi-Fi</h1>" }),
  );
  await page.reload();
  await expect(page.getByText("Offline ·")).toBeVisible();
  await page.getByRole("switch", { name: "New messages" }).click();
  await expect(page.getByText("This needs a connection")).toBeVisible();
  await expect(page.getByRole("switch", { name: "New messages" })).toBeChecked();
  await page.unrouteAll();
  await expect(page.getByText("Offline ·")).toHaveCount(0);
});

test("a calendar date is the same day in Kolkata, Toronto and Auckland", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const { id } = await apply(student);
  const due_on = `${new Date().getFullYear() + 1}-03-01`;
  await counsellor.call(addStep, {
    params: { id },
    body: { text: "Pay", owner: "student", due_on },
  });
  for (const timezoneId of ["Asia/Kolkata", "America/Toronto", "Pacific/Auckland"]) {
    const page = await open(student, `/applications/${id}`, { timezoneId });
    await expect(
      page
        .getByText(/by \w{3}\s1\sMar/)
        .filter({ visible: true })
        .first(),
    ).toBeVisible();
  }
});

test("a call that is never answered shows a skeleton, then Retry", async ({ people, open }) => {
  const student = await people.student();
  await apply(student);
  const page = await open(student, "/api/health");
  await page.route("**/api/applications*", () => {});
  await page.goto("/applications");
  await expect(page.getByLabel("Loading").first()).toBeVisible();
  await expect(page.getByText("took too long")).toBeVisible({ timeout: 60_000 });
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await press(page, "Retry");
  await expect(page.getByText(COURSE)).toBeVisible();
});

test("a push opens its subject", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  const { id } = await apply(student);
  const page = await open(student, "/profile");
  // The push token is registered once the socket is open.
  await expect(page.getByText(student.email)).toBeVisible();
  await expect.poll(() => stored(page)).toContain("local:web");
  await counsellor.call(moveApplication, {
    params: { id },
    body: { from_status: "draft", to_status: "submitted" },
  });
  await expect(page.getByText("Your application has an update")).toBeVisible();
  await page.getByText("Open", { exact: true }).click();
  await expect(page).toHaveURL(`/applications/${id}`);
});

test("a screen that cannot be drawn gives way to an error screen with Retry", async ({
  people,
  open,
}) => {
  const student = await people.student();
  await apply(student);
  const page = await open(student, "/api/health");
  await page.route("**/api/applications*", (route) =>
    route.fulfill({ json: { items: [{}, {}], next: null } }),
  );
  await page.goto("/applications");
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await press(page, "Retry");
  await expect(page.getByText(COURSE)).toBeVisible();
});
