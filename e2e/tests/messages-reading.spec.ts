import { raiseMarks } from "@overseas/domain/messages/endpoints";
import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";
import { goOffline, goOnline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import type { People, Person } from "../harness/people.ts";
import { test } from "../harness/test.ts";
import {
  bubbleOf,
  chooseFromMenu,
  composerOf,
  notes,
  outlastGlance,
  say,
  threadOf,
  write,
} from "../harness/thread-page.ts";

/** "Note 1" and so on from the counsellor, of which the student has read the first `read`. */
async function history(people: People, count: number, read: number) {
  const { student, counsellor } = await people.pair();
  await say(counsellor, student, ...notes(1, count));
  await student.call(raiseMarks, { params: { id: student.id }, body: { read_seq: read } });
  return { student, counsellor };
}

const readSeq = async (student: Person) => (await threadOf(student)).receipts.student.read_seq;

async function wheel(page: Page, by: number) {
  await page.getByTestId("thread").hover();
  await page.mouse.wheel(0, by);
}

test("the thread opens at the unread divider and marks only what was seen", async ({
  people,
  open,
}) => {
  const { student } = await history(people, 130, 40);
  const page = await open(student, "/messages");
  await expect.poll(() => readSeq(student)).toBeGreaterThan(41);
  await outlastGlance(page);
  await expect(page.getByText("90 unread messages")).toBeInViewport();
  await expect(bubbleOf(page, "Note 41")).toBeInViewport();
  expect(await readSeq(student)).toBeLessThan(56);
  await expectAccessible(page);

  const seen = await readSeq(student);
  await page.getByRole("button", { name: "Go to the latest message" }).click();
  await expect(bubbleOf(page, "Note 130")).toBeInViewport();
  await outlastGlance(page);
  expect(await readSeq(student)).toBe(seen);
  await page.getByRole("button", { name: "Mark read" }).click();
  await expect.poll(() => readSeq(student)).toBe(130);
});

test("a reply, a search result and a notification skip nothing, and the pill walks through it all", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await history(people, 30, 30);
  const page = await open(student, "/messages");
  const pill = page.getByRole("button", { name: /\d+ new message/ });
  async function showsUnread(text: string) {
    await expect(bubbleOf(page, text)).toBeInViewport();
    await outlastGlance(page);
    expect(await readSeq(student)).toBe(30);
    await expect(pill).toHaveText("40 new messages");
  }
  await expect(bubbleOf(page, "Note 30")).toBeInViewport();
  await outlastGlance(page);
  await wheel(page, -900);
  await expect(page.getByRole("button", { name: "Go to the latest message" })).toBeVisible();
  await say(counsellor, student, ...notes(31, 70));

  await write(page, "Just a moment");
  await showsUnread("Just a moment");
  await page.getByRole("button", { name: "Search messages" }).click();
  await page.getByRole("searchbox").fill("note 50");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /Note 50/ })
    .click();
  await showsUnread("Note 50");

  await pill.click();
  await expect(bubbleOf(page, "Note 31")).toBeInViewport();
  await expect.poll(() => readSeq(student)).toBeGreaterThan(33);
  await outlastGlance(page);
  const afterOneScreen = await readSeq(student);
  expect(afterOneScreen).toBeLessThan(42);

  const { id } = (await threadOf(student)).items.find(({ body }) => body === "Note 60")!;
  await page.goto(`/messages?message_id=${id}`);
  await expect(bubbleOf(page, "Note 60")).toBeInViewport();
  await outlastGlance(page);
  expect(await readSeq(student)).toBe(afterOneScreen);

  for (let read = afterOneScreen; read < 70; read = await readSeq(student)) {
    await pill.click();
    await expect(bubbleOf(page, `Note ${read + 1}`)).toBeInViewport();
    await expect.poll(() => readSeq(student)).toBeGreaterThan(read);
    await outlastGlance(page);
  }
  await expect(pill).toBeHidden();
});

for (const side of ["student", "counsellor"] as const) {
  test(`a ${side}'s notification opens at the new message, not where the thread was left`, async ({
    people,
    open,
  }) => {
    const pair = await history(people, 40, 40);
    const { student, counsellor } = pair;
    const page = await open(
      pair[side],
      side === "student" ? "/messages" : `/staff/inbox/${student.id}`,
    );
    await expect(bubbleOf(page, "Note 40")).toBeInViewport();
    await outlastGlance(page);
    await wheel(page, -1500);
    await expect(page.getByRole("button", { name: "Go to the latest message" })).toBeVisible();
    await page.getByRole("tab", { name: /More/ }).click();
    await say(side === "student" ? counsellor : student, student, "Urgent");
    await page.getByRole("button", { name: "Open", exact: true }).click();
    await expect(bubbleOf(page, "Urgent").filter({ visible: true })).toBeInViewport();
    await expect.poll(async () => (await threadOf(student)).receipts[side].read_seq).toBe(41);
  });
}

test("a message taller than the screen is not Read by its last lines", async ({ people, open }) => {
  const { student, counsellor } = await history(people, 1, 0);
  const page = await open(student, "/messages");
  await expect.poll(() => readSeq(student)).toBe(1);
  await outlastGlance(page);

  await say(counsellor, student, notes(1, 150).join("\n"));
  const pill = page.getByRole("button", { name: "1 new message" });
  await expect(pill).toBeVisible();
  await outlastGlance(page);
  expect(await readSeq(student)).toBe(1);
  await pill.click();
  await expect.poll(() => readSeq(student)).toBe(2);
});

test("a message behind a sheet stays Delivered until it is uncovered", async ({ people, open }) => {
  const { student, counsellor } = await history(people, 1, 1);
  const page = await open(student, "/messages");
  const covers = [
    () => page.getByRole("button", { name: "Search messages" }).click(),
    () => page.getByRole("button", { name: "Attach a file" }).click(),
    () => chooseFromMenu(bubbleOf(page, "Note 1"), "Details"),
  ];
  for (const [index, cover] of covers.entries()) {
    const seq = index + 2;
    await cover();
    await say(counsellor, student, `Note ${seq}`);
    await outlastGlance(page);
    expect((await threadOf(student)).receipts.student).toEqual({
      delivered_seq: seq,
      read_seq: seq - 1,
    });
    await page.getByRole("button", { name: "Close" }).click();
    await expect.poll(() => readSeq(student)).toBe(seq);
  }
});

test("nothing is read on another tab, in the background or scrolled up", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await history(people, 40, 40);
  const page = await open(student, "/messages");
  const tab = (name: RegExp) => page.getByRole("tab", { name });
  const setVisibility = (state: string) =>
    page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
    }, state);
  async function arrivesUnread(seq: number) {
    await say(counsellor, student, `Note ${seq}`);
    await expect(tab(/Messages/)).toContainText("1");
    await outlastGlance(page);
    expect((await threadOf(student)).receipts.student.read_seq).toBe(seq - 1);
  }
  async function isRead(seq: number) {
    await expect(bubbleOf(page, `Note ${seq}`)).toBeInViewport();
    await expect.poll(() => readSeq(student)).toBe(seq);
    await expect(tab(/Messages/)).not.toContainText("1");
  }
  await isRead(40);

  await tab(/More/).click();
  await arrivesUnread(41);
  await tab(/Messages/).click();
  await isRead(41);

  await setVisibility("hidden");
  await arrivesUnread(42);
  await setVisibility("visible");
  await isRead(42);

  await wheel(page, -900);
  await expect(page.getByRole("button", { name: "Go to the latest message" })).toBeVisible();
  await arrivesUnread(43);
  await page.getByRole("button", { name: "1 new message" }).click();
  await isRead(43);

  await say(counsellor, student, "Note 44");
  await isRead(44);
});

for (const away of ["offline", "on another tab"]) {
  test(`a backlog that came while ${away} is shown from its first message`, async ({
    people,
    open,
  }) => {
    const { student, counsellor } = await history(people, 20, 20);
    const page = await open(student, "/messages");
    await expect(bubbleOf(page, "Note 20")).toBeInViewport();
    const messagesTab = page.getByRole("tab", { name: /Messages/ });
    await (away === "offline" ? goOffline(page) : page.getByRole("tab", { name: /More/ }).click());
    await say(counsellor, student, ...notes(21, 60));
    if (away !== "offline") await expect(messagesTab).toContainText("40");
    await (away === "offline" ? goOnline(page) : messagesTab.click());

    await expect.poll(() => readSeq(student)).toBeGreaterThan(21);
    await outlastGlance(page);
    await expect(page.getByText("40 unread messages")).toBeInViewport();
    expect(await readSeq(student)).toBeLessThan(36);
  });
}

test("an older page loads without a jump, and few rows stay mounted", async ({ people, open }) => {
  const { student } = await history(people, 160, 160);
  const page = await open(student, "/messages");
  await expect(bubbleOf(page, "Note 160")).toBeInViewport();
  const held = Promise.withResolvers<void>();
  await page.route("**/messages?before=111", (route) => held.promise.then(() => route.fallback()));

  const anchor = bubbleOf(page, "Note 113");
  await expect(async () => {
    await wheel(page, -4000);
    await expect(page.getByLabel("Loading messages")).toBeInViewport({ timeout: 500 });
  }).toPass();
  await outlastGlance(page);
  const { y } = (await anchor.boundingBox())!;
  held.resolve();
  await expect(bubbleOf(page, "Note 110")).toBeAttached();
  await outlastGlance(page);
  expect(Math.abs((await anchor.boundingBox())!.y - y)).toBeLessThan(2);

  await expect(async () => {
    await wheel(page, -4000);
    await expect(bubbleOf(page, "Note 1")).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByTestId("message").count()).toBeLessThan(60);
  // A screen reader follows the page's order, which recycling must not scramble.
  await expect(page.getByTestId("message")).toContainText([
    /^Note 1\d\d:/,
    /^Note 2\d\d:/,
    /^Note 3\d\d:/,
    /^Note 9\d\d:/,
  ]);

  await write(page, "Back to now");
  await expect(bubbleOf(page, "Back to now")).toBeInViewport();
});

test("search opens the thread at an old message, which can be copied and quoted", async ({
  people,
  open,
}) => {
  const { student } = await history(people, 160, 160);
  const page = await open(student, "/messages", {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await expect(bubbleOf(page, "Note 160")).toBeInViewport();
  await page.getByRole("button", { name: "Search messages" }).click();
  await page.getByRole("searchbox").fill("note 67");
  const result = page.getByRole("dialog").getByRole("button", { name: /Note 67/ });
  await expect(result).toBeVisible();
  await expectAccessible(page);
  await result.click();
  await expect(bubbleOf(page, "Note 67")).toBeInViewport();

  await chooseFromMenu(bubbleOf(page, "Note 67"), "Copy");
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("Note 67");

  await chooseFromMenu(bubbleOf(page, "Note 67"), "Reply");
  await expect(composerOf(page)).toBeFocused();
  await write(page, "About this");
  await expect(bubbleOf(page, "About this")).toContainText("Sent");
  await page.evaluate((id) => localStorage.removeItem(`threads.${id}`), student.id);
  await page.reload();
  await page.getByRole("button", { name: "In reply to: Note 67" }).click();
  await expect(bubbleOf(page, "Note 68")).toBeInViewport();
});
