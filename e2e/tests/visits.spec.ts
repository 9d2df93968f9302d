import { daysAhead, sampleVisit } from "@overseas/api/testing/sample-events";
import { bookSlot, cancelVisit, editVisit } from "@overseas/domain/visits/endpoints";
import type { Visit } from "@overseas/domain/visits/visit";
import { expect, type Locator, type Page } from "@playwright/test";
import { DESK } from "../harness/browser-options.ts";
import { goOffline, goOnline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";

// Branches are shared between tests, so each visit here has a date that no other has.
const DATES = { race: 61, offline: 62, calledOff: 63, edited: 64, shared: 65, idle: 67 };

function rowOf(page: Page, date: string): Locator {
  const day = new Date(date).toLocaleDateString("en-US", { timeZone: "UTC", day: "numeric" });
  const month = new Date(date).toLocaleDateString("en-US", { timeZone: "UTC", month: "short" });
  return page.getByRole("button", { name: new RegExp(` ${day} ${month}\\b`) }).last();
}

async function chooseSlot(page: Page, visit: Visit, time: string): Promise<void> {
  await rowOf(page, visit.date).click();
  await page.getByRole("button", { name: time, exact: true }).click();
}

test("Acceptance 8: slot race", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  const visit = await sampleVisit(counsellor, daysAhead(DATES.race));
  // One of the two is far from the branch, and sees the branch's times all the same.
  const pages = [
    await open(student, "/visits"),
    await open(await people.student(counsellor), "/visits", { timezoneId: "America/Toronto" }),
  ];
  for (const page of pages) await chooseSlot(page, visit, "10:30");
  await expectAccessible(pages[0]!);

  await Promise.all(pages.map((page) => page.getByRole("button", { name: "Book 10:30" }).click()));
  const outcomeOn = async (page: Page) => {
    const outcome = page.getByText(/^(Slot just taken|My sessions)$/);
    await expect(outcome).toBeVisible();
    return (await outcome.textContent()) ?? "";
  };
  const outcomes = await Promise.all(pages.map(outcomeOn));
  expect(outcomes.toSorted()).toEqual(["My sessions", "Slot just taken"]);

  const loser = pages[outcomes.indexOf("Slot just taken")]!;
  await expect(loser.getByRole("button", { name: "10:30", exact: true })).toBeHidden();
  await loser.getByRole("button", { name: "11:00", exact: true }).click();
  await loser.getByRole("button", { name: "Book 11:00" }).click();
  await expect(loser.getByRole("group", { name: /^Session with/ })).toContainText("11:00");
});

test("booking needs a connection, and a session can be cancelled", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  const visit = await sampleVisit(counsellor, daysAhead(DATES.offline));
  const page = await open(student, "/visits");
  await chooseSlot(page, visit, "10:00");

  await goOffline(page);
  await page.getByRole("button", { name: "Book 10:00" }).click();
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("needs a connection");
  await goOnline(page);
  await expect(page.getByText(/^Offline/)).toBeHidden();
  await page.getByRole("button", { name: "Book 10:00" }).click();

  await page.getByRole("button", { name: "Cancel session" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Cancel session" }).click();
  await expect(page.getByRole("heading", { name: "My sessions" })).toBeHidden();
  await expect(rowOf(page, visit.date)).toContainText("4 slots free");
});

test("a visit that is called off says so at once, on every open screen and sheet", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const visit = await sampleVisit(counsellor, daysAhead(DATES.calledOff));
  await student.call(bookSlot, { params: { id: visit.slots[0]!.id } });
  const page = await open(student, "/visits");
  const session = page.getByRole("group", { name: /^Session with/ });
  await expect(session).toContainText("10:00");
  await expectAccessible(page);
  const choosing = await open(await people.student(counsellor), "/visits");
  await chooseSlot(choosing, visit, "11:00");
  const desk = await open(counsellor, "/staff/events", DESK);
  await rowOf(desk, visit.date).click();

  await counsellor.call(cancelVisit, { params: { id: visit.id } });
  await expect(session).toContainText("The branch called this visit off");
  await expect(choosing.getByRole("dialog")).toContainText("Cancelled");
  await expect(desk.getByRole("dialog")).toContainText(
    `Cancelled10:00 · ${student.profile.full_name}+91 98765 0`,
  );
  await expect(desk.getByRole("button", { name: "Edit" })).toBeHidden();
  await expectAccessible(desk);
});

test("staff publish a visit, see who booked, and cannot edit a booking away", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const date = daysAhead(DATES.edited);
  const desk = await open(counsellor, "/staff/events", DESK);
  await desk.getByRole("button", { name: "New visit" }).click();
  await desk.getByRole("button", { name: "Publish" }).click();
  await expect(desk.getByText("Choose an institute")).toBeVisible();
  await expectAccessible(desk);

  await desk.getByRole("button", { name: "Institute: Choose" }).click();
  await expectAccessible(desk);
  await desk.getByRole("searchbox").fill("Northfield");
  await desk
    .getByRole("dialog")
    .getByRole("button", { name: /^Northfield/ })
    .first()
    .click();
  await desk.getByLabel("Date", { exact: true }).fill(date);
  await desk.getByLabel("Last slot ends").fill("22:30");
  await desk.getByLabel("Minutes per slot").fill("5");
  await desk.getByRole("button", { name: "Publish" }).click();
  await expect(desk.getByText("That makes 150 slots")).toBeVisible();
  await desk.getByLabel("Last slot ends").fill("11:00");
  await expect(desk.getByText("That makes 150 slots")).toBeHidden();
  await desk.getByLabel("Minutes per slot").fill("20");
  await expect(desk.getByText("Makes 3 slots")).toBeVisible();
  await desk.getByRole("button", { name: "Publish" }).click();
  await expect(rowOf(desk, date)).toContainText("0 of 3 booked");

  const phone = await open(student, "/visits");
  await rowOf(phone, date).click();
  await phone.getByRole("button", { name: "10:00", exact: true }).click();
  await phone.getByRole("button", { name: "Book 10:00" }).click();
  await expect(rowOf(desk, date)).toContainText("1 of 3 booked");
  await rowOf(desk, date).click();
  await expect(desk.getByRole("dialog")).toContainText(`10:00 · ${student.profile.full_name}`);

  await desk.getByRole("button", { name: "Edit" }).click();
  await desk.getByLabel("First slot starts").fill("10:20");
  await desk.getByRole("button", { name: "Save" }).click();
  await expect(desk.getByRole("dialog").getByRole("alert")).toContainText("Booked: 10:00");
  await desk.getByLabel("First slot starts").fill("09:00");
  await desk.getByRole("button", { name: "Save" }).click();
  await expect(desk.getByRole("dialog")).toContainText("Free: 09:00, 09:20, 09:40, 10:20, 10:40");

  await desk.getByRole("button", { name: "Cancel visit" }).click();
  await desk
    .getByRole("dialog", { name: "Call it off?" })
    .getByRole("button", { name: "Cancel visit" })
    .click();
  await expect(phone.getByRole("group", { name: /^Session with/ })).toContainText("Cancelled");
});

test("new hours keep a colleague's new date, and their new hours are shown first", async ({
  people,
  open,
}) => {
  const counsellor = await people.counsellor();
  const { id, date } = await sampleVisit(counsellor, daysAhead(DATES.shared));
  const desk = await open(counsellor, "/staff/events", DESK);
  await rowOf(desk, date).click();
  await desk.getByRole("button", { name: "Edit" }).click();
  await desk.getByLabel("Last slot ends").fill("11:00");

  const body = { date: daysAhead(DATES.shared + 1), end: "13:00" };
  await counsellor.call(editVisit, { params: { id }, body });
  await desk.getByRole("button", { name: "Save" }).click();
  await expect(desk.getByText("This has just changed to “13:00”")).toBeVisible();
  await desk.getByRole("button", { name: "Save" }).click();
  await expect(desk.getByText("Free: 10:00, 10:30", { exact: true })).toBeVisible();
  await desk.keyboard.press("Escape");
  await expect(rowOf(desk, body.date)).toContainText("0 of 2 booked");
});

test("others' bookings cost nothing while Home shows, and are there on return", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const { date, slots } = await sampleVisit(counsellor, daysAhead(DATES.idle));
  const rival = await people.student(counsellor);
  await student.call(bookSlot, {
    params: { id: (await sampleVisit(counsellor, daysAhead(DATES.idle + 1))).slots[0]!.id },
  });
  const page = await open(student, "/more");
  await page.getByRole("link", { name: "University visits" }).click();
  await expect(rowOf(page, date)).toContainText("4 slots free");
  await page.getByText("Home", { exact: true }).click();
  await expect(page.getByText(/^One-on-one · /)).toBeVisible();

  const asked: string[] = [];
  page.on("request", (request) => asked.push(new URL(request.url()).pathname));
  await rival.call(bookSlot, { params: { id: slots[0]!.id } });
  // Reconnecting asks what has changed, as each minute does.
  await goOffline(page);
  await Promise.all([page.waitForResponse("**/api/changes*"), goOnline(page)]);
  await page.waitForTimeout(500);
  expect(asked).not.toContain("/api/visits");

  await page.getByText("More", { exact: true }).last().click();
  await expect(rowOf(page, date)).toContainText("3 slots free");
});
