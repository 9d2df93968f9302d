import { randomUUID } from "node:crypto";
import { pdfFile } from "@overseas/api/testing/sample-files";
import { getApplication, startApplication } from "@overseas/domain/applications/endpoints";
import { listDocuments } from "@overseas/domain/documents/endpoints";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import { sendMessage } from "@overseas/domain/messages/endpoints";
import { expect } from "@playwright/test";
import { DESK, INSTALLED } from "../harness/browser-options.ts";
import { goOffline, goOnline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import type { Person } from "../harness/people.ts";
import { test } from "../harness/test.ts";
import {
  bubbleOf,
  chooseFromMenu,
  composerOf,
  inboxRowOf,
  notes,
  outlastGlance,
  say,
  staffThreadPath,
  threadOf,
  write,
} from "../harness/thread-page.ts";

async function applyTo(student: Person, destination: "canada" | "uk") {
  const [institute] = (await student.call(listInstitutes, { query: { destination } })).items;
  const intake = `Sep ${new Date().getFullYear() + 1}`;
  return student.call(startApplication, {
    body: { institute_id: institute!.id, course: "MEng", intake },
  });
}

const bodiesOf = async (student: Person) => (await threadOf(student)).items.map(({ body }) => body);

test("among 100 students a new message leads the inbox, and its file reaches the checklist in 4 taps", async ({
  people,
  open,
}) => {
  test.slow();
  const { student, counsellor } = await people.pair();
  await say(student, student, "Hello");
  for (let count = 1; count < 100; count++) {
    const classmate = await people.student(counsellor);
    await say(classmate, classmate, "Any news?");
  }
  const page = await open(counsellor, "/staff/inbox");
  const rows = page.getByTestId("inbox-row");
  await expect(rows.first()).toContainText("Any news?");
  await expectAccessible(page);

  const scroll = async (by: number) => {
    await page.getByTestId("inbox").hover();
    await page.mouse.wheel(0, by);
  };
  await expect(async () => {
    await scroll(3000);
    await expect(inboxRowOf(page, student)).toBeAttached({ timeout: 500 });
  }).toPass();
  await expect.poll(() => rows.count()).toBeLessThan(80);
  await scroll(-100_000);

  const params = { id: student.id };
  await student.call(sendMessage, {
    params,
    body: { id: randomUUID(), body: "My passport" },
    file: pdfFile(),
  });
  await expect(rows.first()).toContainText("PDF · My passport");
  await expect(rows.first()).toBeInViewport();
  await outlastGlance(page);
  expect((await threadOf(student)).receipts.counsellor).toEqual({ delivered_seq: 2, read_seq: 0 });

  await rows.first().click();
  await chooseFromMenu(bubbleOf(page, "My passport"), "File as a document");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Passport/ })
    .first()
    .click();
  await page.getByRole("dialog").getByRole("button", { name: "Verify and file" }).click();
  await expect
    .poll(async () => (await student.call(listDocuments, { query: {} })).items)
    .toMatchObject([{ type: "passport", status: "verified" }]);
});

test("the keyboard alone answers one student and clears another's thanks", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const grateful = await people.student(counsellor);
  await say(grateful, grateful, "Thanks");
  await say(student, student, "Is my visa in?");
  const desk = await open(counsellor, "/staff/inbox", DESK);
  const press = async (...keys: string[]) => {
    for (const key of keys) await desk.keyboard.press(key);
  };
  await expect(async () => {
    await press("Tab");
    await expect(inboxRowOf(desk, student)).toBeFocused({ timeout: 50 });
  }).toPass({ intervals: [0] });
  await press("Enter");
  await expect(composerOf(desk)).toBeFocused();
  await desk.keyboard.type("Not yet");
  await press("Enter");
  await expect(inboxRowOf(desk, student)).toContainText("You: Not yetSent");
  await expect(inboxRowOf(desk, student)).not.toHaveAccessibleName(/waiting/);

  await press("Escape", "ArrowDown", "Enter");
  await expect(bubbleOf(desk, "Thanks")).toBeVisible();
  await expect(inboxRowOf(desk, grateful)).toHaveAccessibleName(/Thanks waiting 1 min$/);
  await expectAccessible(desk);
  await press("Shift+Tab", "Shift+Tab");
  await expect(desk.getByRole("button", { name: "No reply needed" })).toBeFocused();
  await press("Enter");
  await expect(inboxRowOf(desk, grateful)).not.toHaveAccessibleName(/waiting/);
  expect(await bodiesOf(grateful)).toEqual(["Thanks"]);
});

test("a message refetches only the lists that it changes, and a count read online stays cleared offline", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  await say(student, student, "Hello");
  const page = await open(counsellor, "/staff/inbox");
  await expect(inboxRowOf(page, student)).toBeVisible();
  await say(student, student, "It is Tara");
  await expect(inboxRowOf(page, student)).toHaveAccessibleName(/2 unread/);
  const asked: string[] = [];
  page.on("request", (request) => asked.push(new URL(request.url()).pathname));
  await say(student, student, "I have a question");
  await expect(inboxRowOf(page, student)).toHaveAccessibleName(/3 unread/);
  expect(asked.filter((path) => /threads|roster|agenda|students/.test(path))).toEqual([
    "/api/threads",
  ]);

  const studentsTab = page.getByRole("tab", { name: /Students/ });
  const listed = page.getByRole("link", { name: student.profile.full_name! });
  await studentsTab.click();
  await expect(listed).toHaveAccessibleName(/3 unread/);
  await say(student, student, "Are you there?");
  await expect(listed).toHaveAccessibleName(/4 unread/);

  await page.getByRole("tab", { name: /Inbox/ }).click();
  await inboxRowOf(page, student).click();
  await expect.poll(async () => (await threadOf(student)).receipts.counsellor.read_seq).toBe(4);
  await outlastGlance(page);
  await goOffline(page);
  await studentsTab.click();
  await expect(listed).not.toHaveAccessibleName(/unread/);
});

test("No reply needed leaves waiting what has not been on screen", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  await say(student, student, ...notes(1, 60));
  const desk = await open(counsellor, `/staff/inbox/${student.id}`, DESK);
  await expect(desk.getByText("60 unread messages")).toBeInViewport();
  await desk.getByRole("button", { name: "No reply needed" }).click();
  await expect(desk.getByText("The messages that you have not seen still wait.")).toBeVisible();
  await desk.getByRole("button", { name: "Mark read" }).click();
  await expect(inboxRowOf(desk, student).filter({ visible: true })).toHaveAccessibleName(/waiting/);
});

test("offline, the inbox opens, reading clears its counts, and a draft and a failure show", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  await say(student, student, "Hello", "Are you there?");
  const page = await open(counsellor, "/staff/more", INSTALLED);
  await page.waitForFunction(
    (id) =>
      Object.values(localStorage).filter(
        (value) => value.includes(id) && value.includes("Are you there"),
      ).length === 2,
    student.id,
  );
  await goOffline(page);
  await page.goto("/staff/inbox");
  const row = inboxRowOf(page, student);
  await page.getByRole("button", { name: /^Unread/ }).click();
  await expect(row).toHaveAccessibleName(/2 unread/);

  await row.click();
  await composerOf(page).fill("I am");
  await outlastGlance(page);
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(row).toBeHidden();
  await page.getByRole("button", { name: "All", exact: true }).click();
  await expect(row).toContainText("Draft: I am");
  await expect(row).not.toHaveAccessibleName(/unread/);

  await row.click();
  await write(page, "I am");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(row).toContainText("You: I amQueued");
  await page
    .context()
    .route("**/api/students/*/messages", (route) => route.fulfill({ status: 413 }));
  await goOnline(page);
  await expect(row).toContainText("Failed");
  await expect(page.getByRole("tab", { name: /A message was not sent/ })).toBeVisible();
  await expect.poll(async () => (await threadOf(student)).receipts.counsellor.read_seq).toBe(2);
});

test("one message goes once to a filter's students and to one chosen by hand", async ({
  people,
  open,
}) => {
  const { student: toCanada, counsellor } = await people.pair();
  const [toUk, byHand] = [await people.student(counsellor), await people.student(counsellor)];
  await applyTo(toCanada, "canada");
  await applyTo(toUk, "uk");
  const page = await open(counsellor, "/staff/inbox");
  await page.getByRole("link", { name: "New message" }).click();
  await page.getByRole("searchbox").fill(byHand.profile.full_name!);
  await page.getByRole("button", { name: byHand.profile.full_name! }).click();
  await page.getByRole("searchbox").clear();
  await page.getByRole("button", { name: "Destination" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /Canada/ })
    .click();
  await expect(page.getByRole("button", { name: toUk.profile.full_name! })).toBeHidden();
  await page.getByRole("button", { name: /^Choose all/ }).click();
  await expectAccessible(page);

  await goOffline(page);
  await page.getByRole("button", { name: /^Write to/ }).click();
  await write(page, "Canada's funds figure rose");
  await page.getByRole("button", { name: /^Send to \d+ students/ }).dblclick();
  await page.getByRole("tab", { name: /Inbox/ }).click();
  await expect(inboxRowOf(page, byHand)).toContainText("Queued");
  await goOnline(page);
  await open(toCanada, "/messages");
  await expect(inboxRowOf(page, toCanada)).toContainText("Read");
  await expect(inboxRowOf(page, byHand)).toContainText("Sent");
  expect(await Promise.all([toCanada, byHand, toUk].map(bodiesOf))).toEqual([
    ["Canada's funds figure rose"],
    ["Canada's funds figure rose"],
    [],
  ]);
});

test("a reminder is prefilled, becomes a step, and Back from its chip returns to the thread", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const { id } = await applyTo(student, "uk");
  const words = "Send your final marksheet";
  const page = await open(
    counsellor,
    `${staffThreadPath(student)}&application_id=${id}&draft=${words}`,
  );
  await expect(composerOf(page)).toHaveValue(words);
  await composerOf(page).press("Enter");
  const bubble = bubbleOf(page, words);
  await chooseFromMenu(bubble, "Make it a step");
  await page.getByRole("dialog").getByRole("button", { name: "Add the step" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  const { steps } = await student.call(getApplication, { params: { id } });
  expect(steps.map(({ text }) => text)).toContain(words);

  await bubble.getByRole("link", { name: /MEng/ }).click();
  await expect(composerOf(page)).toBeHidden();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(bubble).toBeVisible();
});

test("at a desk, Back from a chip returns to the thread beside the inbox", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const { id: application_id } = await applyTo(student, "uk");
  for (const about of [{ application_id }, { destination: "canada" as const }]) {
    const body = { id: randomUUID(), body: "What about this?", ...about };
    await student.call(sendMessage, { params: { id: student.id }, body });
  }
  const desk = await open(counsellor, "/staff/inbox", DESK);
  await inboxRowOf(desk, student).click();
  for (const name of [/MEng/, "About Canada"]) {
    await desk.getByRole("link", { name }).click();
    await expect(composerOf(desk)).toBeHidden();
    await desk.getByRole("button", { name: "Back", exact: true }).click();
    await expect(composerOf(desk)).toBeVisible();
  }
});
