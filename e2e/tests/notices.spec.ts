import { randomUUID } from "node:crypto";
import { review, upload } from "@overseas/api/testing/document-steps";
import { daysAhead, sampleBatch, sampleVisit } from "@overseas/api/testing/sample-events";
import {
  moveApplication,
  startApplication,
  takeBackMove,
} from "@overseas/domain/applications/endpoints";
import type { Status } from "@overseas/domain/applications/status";
import { editBatch, enrol } from "@overseas/domain/batches/endpoints";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import { listMessages, raiseMarks, sendMessage } from "@overseas/domain/messages/endpoints";
import { bookSlot, cancelVisit } from "@overseas/domain/visits/endpoints";
import { expect, type Page } from "@playwright/test";
import { DESK } from "../harness/browser-options.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import type { Person } from "../harness/people.ts";
import { test } from "../harness/test.ts";

async function apply(student: Person, counsellor: Person, ...statuses: Status[]) {
  const { items } = await student.call(listInstitutes, { query: { q: "Northfield" } });
  let application = await student.call(startApplication, {
    body: {
      institute_id: items[0]!.id,
      course: "MSc Finance",
      intake: `Sep ${daysAhead(400).slice(0, 4)}`,
    },
  });
  for (const to_status of statuses) {
    const { id, status } = application;
    application = await counsellor.call(moveApplication, {
      params: { id },
      body: { from_status: status, to_status },
    });
  }
  return application;
}

const heading = (page: Page) => page.getByRole("heading", { name: "Since you were here" });
const row = (page: Page, name: RegExp) => page.getByRole("link", { name });
const applicationsTab = (page: Page) => page.getByRole("tab", { name: /^Applications/ });

test("what happened while the app was closed is on Home, until it is seen on any device", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const sooner = await sampleVisit(counsellor, daysAhead(71));
  const later = await sampleVisit(counsellor, daysAhead(76));
  for (const { slots } of [sooner, later])
    await student.call(bookSlot, { params: { id: slots[0]!.id } });
  const batch = { id: (await sampleBatch(counsellor, { start_date: daysAhead(20) })).id };
  await student.call(enrol, { params: batch });

  await apply(student, counsellor, "submitted", "offer_received");
  await counsellor.call(cancelVisit, { params: { id: later.id } });
  await counsellor.call(editBatch, { params: batch, body: { start_date: daysAhead(9) } });

  const [page, other] = [await open(student, "/home"), await open(student, "/home")];
  const day = (date: string) => String(Number(date.slice(8)));
  const offer = /^An offer from Northfield/;
  const session = new RegExp(`^Your session was cancelled.* ${day(later.date)}\\s`);
  const moved = new RegExp(`^Your IELTS batch has changed.* ${day(daysAhead(9))}\\s`);
  for (const name of [offer, session, moved]) await expect(row(page, name)).toBeVisible();
  await expect(applicationsTab(page)).toContainText("1");
  await expectAccessible(page);
  await expect(row(other, offer)).toBeVisible();

  await row(page, offer).click();
  await expect(page.getByText("New", { exact: true }).filter({ visible: true })).toHaveCount(2);
  await expect(row(other, offer)).toBeHidden();
  await expect(applicationsTab(other)).not.toContainText("1");

  await page.goBack();
  await row(page, session).click();
  await expect(row(other, session)).toBeHidden();
  await expect(row(other, moved)).toBeVisible();
});

test("an offer that was taken back is not announced, and Clear takes the marks and badges too", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const { id, events } = await apply(student, counsellor, "submitted", "offer_received");
  const move_id = events.findLast(({ kind }) => kind === "moved")!.id;
  await counsellor.call(takeBackMove, {
    params: { id },
    body: { move_id, reason: "Wrong student" },
  });
  await review(counsellor, await upload(student));

  const page = await open(student, "/home");
  const documentsTab = page.getByRole("tab", { name: /^Documents/ });
  await expect(row(page, /^Submitted to Northfield/)).toBeVisible();
  await expect(row(page, /^Verified: Passport/)).toBeVisible();
  await expect(documentsTab).toContainText("1");

  await page.getByRole("button", { name: "Clear" }).click();
  await expect(heading(page)).toBeHidden();
  await expect(applicationsTab(page)).not.toContainText("1");
  await expect(documentsTab).not.toContainText("1");
  await page.goto(`/applications/${id}`);
  await expect(page.getByText("Wrong student")).toBeVisible();
  await expect(page.getByText("New", { exact: true })).toBeHidden();
});

/** A headless browser hides no tab and shows no notification, so both are stood in for. */
function standInForDesktop(): void {
  const raised: { title: string; onclick?: () => void }[] = [];
  class FakeNotification {
    static get permission() {
      return localStorage.getItem("permission") ?? "default";
    }
    static async requestPermission() {
      localStorage.setItem("permission", "granted");
      return "granted";
    }
    title: string;
    constructor(title: string) {
      this.title = title;
      raised.push(this);
    }
    close() {}
  }
  Object.assign(window, { Notification: FakeNotification, raised });
}

function setVisibility(page: Page, value: "hidden" | "visible"): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
  }, value);
}

test("hidden tabs count what is unseen, and two of them raise one notification", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const first = await open(student, "/profile", DESK);
  await first.context().addInitScript(standInForDesktop);
  await first.reload();
  await first.getByRole("button", { name: /^Turn on for this device/ }).click();
  const second = await first.context().newPage();
  await second.goto("/branches");
  await expect(second).toHaveTitle("Branches · Overseas");
  const tabs = [first, second];
  const titlesIn = (tab: Page) => tab.evaluate<string[]>("raised.map(({ title }) => title)");
  const raised = async () => (await Promise.all(tabs.map(titlesIn))).flat();
  const params = { id: student.id };
  const write = (body: string) =>
    counsellor.call(sendMessage, { params, body: { id: randomUUID(), body } });

  await write("Good morning");
  for (const tab of tabs)
    await expect(tab.getByText("New message from your counsellor")).toBeVisible();
  for (const tab of tabs) await setVisibility(tab, "hidden");
  const { id } = await apply(student, counsellor, "submitted");
  for (const tab of tabs) await expect(tab).toHaveTitle(/^\(2\) \w+ · Overseas$/);
  await student.call(raiseMarks, { params, body: { read_seq: 1 } });
  for (const tab of tabs) await expect(tab).toHaveTitle(/^\(1\) /);
  expect(await raised()).toEqual(["Your application has an update"]);

  const speaker = (await titlesIn(first)).length > 0 ? first : second;
  await speaker.evaluate("raised[0].onclick()");
  await setVisibility(speaker, "visible");
  await expect(speaker).toHaveURL(new RegExp(`/applications/${id}`));
  for (const tab of tabs) await expect(tab).not.toHaveTitle(/^\(/);

  await setVisibility(speaker, "hidden");
  await write("Are you there?");
  for (const tab of tabs) await expect(tab).toHaveTitle(/^\(1\) /);
  expect(await raised()).toHaveLength(2);
});

test("permission is asked for with its reason, once there is something to hear of", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const page = await open(student, "/home", DESK);
  await page.addInitScript(standInForDesktop);
  await page.reload();
  const question = page.getByText("Turn on notifications?");
  await expect(page.getByText("Let's find where you can study")).toBeVisible();
  await expect(question).toBeHidden();

  await apply(student, counsellor, "submitted");
  await expect(question).toBeVisible();
  await page.getByRole("button", { name: "Not now" }).click();
  await expect(question).toBeHidden();
  await page.reload();
  await expect(heading(page)).toBeVisible();
  await expect(question).toBeHidden();
  expect(await page.evaluate("Notification.permission")).toBe("default");

  await page.evaluate(() => localStorage.setItem("permission", "denied"));
  await page.goto("/profile");
  await expect(page.getByText("Turned off on this device")).toBeVisible();
});

test("a phone's browser can write over plain HTTP, where it offers no ids or locks", async ({
  people,
  open,
}) => {
  const { student } = await people.pair();
  const page = await open(student, "/messages");
  await page.addInitScript(() => {
    Object.defineProperty(window, "isSecureContext", { value: false });
    Reflect.deleteProperty(Crypto.prototype, "randomUUID");
    Reflect.deleteProperty(Navigator.prototype, "locks");
    Reflect.deleteProperty(Navigator.prototype, "serviceWorker");
  });
  await page.reload();
  await page.getByRole("textbox", { name: "Message" }).fill("Sent from my phone");
  await page.getByRole("button", { name: "Send", exact: true }).click();
  const stored = () => student.call(listMessages, { params: { id: student.id }, query: {} });
  await expect.poll(stored).toMatchObject({ items: [{ body: "Sent from my phone" }] });
});
