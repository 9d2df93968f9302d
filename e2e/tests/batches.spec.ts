import { daysAhead, sampleBatch } from "@overseas/api/testing/sample-events";
import { enrol } from "@overseas/domain/batches/endpoints";
import { expect } from "@playwright/test";
import { INSTALLED } from "../harness/browser-options.ts";
import { goOffline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";

/** Branches are shared between tests, so a batch is found by a timing that no other has. */
const ownTiming = () => `Room ${crypto.randomUUID().slice(0, 8)}`;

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
  await expect(desk.getByRole("dialog")).toContainText(student.profile.phone!);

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
});
