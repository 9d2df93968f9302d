import { daysAhead, sampleBatch } from "@overseas/api/testing/sample-events";
import { editBatch, enrol, listBatches } from "@overseas/domain/batches/endpoints";
import { expect, type Locator } from "@playwright/test";
import { INSTALLED } from "../harness/browser-options.ts";
import { goOffline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";

/** Branches are shared between tests, so a batch is found by a timing that no other has. */
const ownTiming = () => `Room ${crypto.randomUUID().slice(0, 8)}`;

/** Both taps go to the same point, whatever is there by then. */
async function doubleTap(button: Locator): Promise<void> {
  const page = button.page();
  await button.hover();
  const { x, y } = (await button.boundingBox())!;
  await page.mouse.click(x + 60, y + 22);
  await page.waitForTimeout(200);
  await page.mouse.click(x + 60, y + 22);
}

test("Acceptance 9: full batch", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  const { id, timing } = await sampleBatch(counsellor, { capacity: 1, timing: ownTiming() });
  await (await people.student(counsellor)).call(enrol, { params: { id } });

  const page = await open(student, "/test-prep");
  const button = page.getByRole("group", { name: timing }).getByRole("button");
  await expect(button).toHaveText("Full");
  await expect(button).toBeDisabled();
  await expectAccessible(page);
});

test("a student filters, registers, and still sees the batch offline", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  const { timing } = await sampleBatch(counsellor, { exam: "GMAT", timing: ownTiming() });
  const page = await open(student, "/test-prep?exam=SAT", INSTALLED);
  const card = page.getByRole("group", { name: timing });
  await expect(page.getByRole("button", { name: "SAT", pressed: true })).toBeVisible();
  await expect(card).toBeHidden();

  await page.getByRole("button", { name: "GMAT" }).click();
  await expect(card).toContainText("10 seats left");
  await card.getByRole("button", { name: "Register interest" }).click();
  await expect(page.getByRole("heading", { name: "My batches" })).toBeVisible();
  await expect(card).toHaveText([/Registered/]);

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/registered\\+":true/);
  await goOffline(page);
  await page.reload();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(card).toContainText("Registered");
});

test("staff publish a batch, cannot change its exam under a student, and cancel it", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const timing = ownTiming();
  const desk = await open(counsellor, "/staff/events");
  await desk.getByRole("button", { name: "New batch" }).click();
  await desk.getByLabel("Exam").selectOption("PTE");
  await desk.getByLabel("Start date").fill(daysAhead(-3));
  await desk.getByLabel("Timing").fill(timing);
  await desk.getByLabel("Seats").fill("777");
  await desk.getByRole("button", { name: "Publish" }).click();
  await expect(desk.getByText("Choose today or a later date")).toBeVisible();
  await expectAccessible(desk);
  await desk.getByLabel("Start date").fill(daysAhead(20));
  await desk.getByRole("button", { name: "Publish" }).click();

  const phone = await open(student, "/test-prep");
  const card = phone.getByRole("group", { name: timing });
  await card.getByRole("button", { name: "Register interest" }).click();
  await desk
    .getByRole("button", { name: /1 of 777 registered/ })
    .last()
    .click();
  await expect(desk.getByRole("dialog")).toContainText(
    `+91 98765 ${student.profile.phone!.slice(-5)}`,
  );

  await desk.getByRole("button", { name: "Edit" }).click();
  await desk.getByLabel("Exam").selectOption("SAT");
  await desk.getByRole("button", { name: "Save" }).click();
  await expect(desk.getByText("Students have registered for PTE")).toBeVisible();
  await desk.keyboard.press("Escape");
  await desk.getByRole("button", { name: "Discard" }).click();

  await desk.getByRole("button", { name: "Cancel batch" }).click();
  await desk
    .getByRole("dialog", { name: "Call it off?" })
    .getByRole("button", { name: "Cancel batch" })
    .click();
  await expect(card).toContainText("Cancelled");
  await card.getByRole("button", { name: "Remove" }).click();
  await expect(card).toBeHidden();
});

test("a second tap on Register interest takes no other seat, and a repeat is no error", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const made = [];
  for (const days of [1, 2, 3])
    made.push(await sampleBatch(counsellor, { start_date: daysAhead(days), timing: ownTiming() }));
  const [, tapped, repeated] = made;
  const page = await open(student, "/test-prep");
  const buttonOf = (timing: string) =>
    page.getByRole("group", { name: timing }).getByRole("button");

  await doubleTap(buttonOf(tapped!.timing));
  await expect(buttonOf(tapped!.timing)).toHaveText("Withdraw");
  const { items } = await student.call(listBatches, { query: { mine: "true" } });
  expect(items.map(({ id }) => id)).toEqual([tapped!.id]);

  await page.route("**/enrolment", async (route) => {
    await student.call(enrol, { params: { id: repeated!.id } });
    await route.continue();
  });
  await buttonOf(repeated!.timing).click();
  await expect(buttonOf(repeated!.timing)).toHaveText("Withdraw");
  expect(await page.getByText("already registered").count()).toBe(0);
});

test("a second tap on Give up seat takes no seat that lay under the question", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  for (const days of [1, 2, 3]) await sampleBatch(counsellor, { start_date: daysAhead(days) });
  await student.call(enrol, { params: { id: (await sampleBatch(counsellor)).id } });
  const page = await open(student, "/test-prep");
  await expect(page.getByRole("button", { name: "Withdraw" })).toBeVisible();
  const under = (await page
    .getByRole("button", { name: "Register interest" })
    .first()
    .boundingBox())!;

  await page.getByRole("button", { name: "Withdraw" }).click();
  const giveUp = page.getByRole("button", { name: "Give up seat" });
  await expectAccessible(page);
  await giveUp.hover();
  const { width, height } = page.viewportSize()!;
  const gap = under.y - (await giveUp.boundingBox())!.y;
  await page.setViewportSize({ width, height: Math.round(height + gap) });
  await doubleTap(giveUp);

  await expect(page.getByRole("heading", { name: "My batches" })).toBeHidden();
  expect((await student.call(listBatches, { query: { mine: "true" } })).items).toEqual([]);
});

test("a new filter shows a skeleton while it hangs, and the saved list when offline", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const stranger = await people.counsellor();
  const here = await sampleBatch(counsellor, { timing: ownTiming() });
  const there = await sampleBatch(stranger, { exam: "SAT", timing: ownTiming() });
  const page = await open(student, "/test-prep");
  const card = ({ timing }: typeof here) => page.getByRole("group", { name: timing });
  await expect(card(here)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(there.timing);

  await page.route("**/api/batches?*", () => {});
  await page.getByLabel("Branch").selectOption(there.branch_id);
  await expect(page.getByLabel("Loading")).toBeVisible();
  await expect(card(here)).toBeHidden();

  await page.unrouteAll();
  await goOffline(page);
  await expect(card(there)).toBeVisible();
  await page.getByLabel("Branch").selectOption("all");
  await page.getByRole("button", { name: "IELTS" }).click();
  await expect(card(here)).toBeVisible();
  await expect(card(there)).toBeHidden();
});

test("My batches says so when it fails to load, and Retry brings it", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  const { id, timing } = await sampleBatch(counsellor, { timing: ownTiming() });
  await student.call(enrol, { params: { id } });
  const page = await open(student, "/more");
  const json = { error: { code: "internal", message: "Something went wrong on our side" } };
  await page.route("**/api/batches?mine=*", (route) => route.fulfill({ status: 500, json }));
  await page.getByRole("link", { name: "Test prep" }).click();
  await expect(page.getByRole("heading", { name: "My batches" })).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByRole("group", { name: timing })).toContainText("Registered");
});

test("editing the seats keeps a colleague's new date, and a twin is asked about", async ({
  people,
  open,
}) => {
  const counsellor = await people.counsellor();
  const { id, branch_id, timing } = await sampleBatch(counsellor, {
    capacity: 555,
    timing: ownTiming(),
  });
  const listed = async () =>
    (await counsellor.call(listBatches, { query: { branch_id } })).items.filter(
      (batch) => batch.timing === timing,
    );
  const start_date = daysAhead(30);
  const desk = await open(counsellor, "/staff/events");
  await desk.getByRole("button", { name: /0 of 555 registered/ }).click();
  await desk.getByRole("button", { name: "Edit" }).click();
  await desk.getByLabel("Seats").fill("556");
  await counsellor.call(editBatch, { params: { id }, body: { start_date } });
  await desk.getByRole("button", { name: "Save" }).click();
  await expect.poll(listed).toMatchObject([{ capacity: 556, start_date }]);

  await desk.reload();
  await expect(desk.getByText("0 of 556 registered")).toBeVisible();
  await desk.getByRole("button", { name: "New batch" }).click();
  await desk.getByLabel("Exam").selectOption("IELTS");
  await desk.getByLabel("Start date").fill(start_date);
  await desk.getByLabel("Timing").fill(timing);
  await desk.getByLabel("Seats").fill("20");
  await desk.getByRole("button", { name: "Publish" }).click();
  await expect(desk.getByRole("dialog", { name: "Publish a second batch?" })).toBeVisible();
  expect(await listed()).toHaveLength(1);
});
