import { pdfFile, photoFile } from "@overseas/api/testing/sample-files";
import { discardApplication, startApplication } from "@overseas/domain/applications/endpoints";
import { updateProfile } from "@overseas/domain/accounts/endpoints";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";
import { DESK, INSTALLED } from "../harness/browser-options.ts";
import { chooseFile } from "../harness/choose-file.ts";
import { goOffline, goOnline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";
import {
  bubbleOf,
  chooseFromMenu,
  composerOf,
  inboxRowOf,
  say,
  staffThreadPath,
  threadOf,
  write,
} from "../harness/thread-page.ts";

async function attach(page: Page, file: File) {
  await page.getByRole("button", { name: "Attach a file" }).click();
  await chooseFile(page, file);
  await expect(page.getByRole("button", { name: `Remove ${file.name}` })).toBeVisible();
}

test("Acceptance 11: offline message queued", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  await say(counsellor, student, "Have you paid?");
  const page = await open(student, "/messages", INSTALLED);
  await expect(bubbleOf(page, "Have you paid?")).toBeVisible();
  await page.waitForFunction((id) => localStorage[`threads.${id}`]?.includes("paid"), student.id);

  await goOffline(page);
  await write(page, "Paid");
  await write(page, "What comes next?");
  await expect(bubbleOf(page, "Paid")).toContainText("Queued");
  await expect(page.getByText("Offline · we'll send when you're back")).toBeVisible();

  await page.reload();
  await expect(bubbleOf(page, "Have you paid?")).toBeVisible();
  await expect(bubbleOf(page, "What comes next?")).toContainText("Queued");
  await expectAccessible(page);

  await goOnline(page);
  await expect(bubbleOf(page, "What comes next?")).toContainText("Sent");
  const { items } = await threadOf(student);
  expect(items.map(({ body }) => body)).toEqual(["Have you paid?", "Paid", "What comes next?"]);
});

test("one message goes from Queued to Read across two browsers", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  const phone = await open(student, "/messages");
  await expect(phone.getByText("No messages yet")).toBeVisible();
  await goOffline(phone);
  await write(phone, "Is it refunded?");
  const bubble = bubbleOf(phone, "Is it refunded?");
  await expect(bubble).toContainText("Queued");
  await goOnline(phone);
  await expect(bubble).toContainText("Sent");

  const desk = await open(counsellor, "/staff/inbox", DESK);
  await expect(bubble).toContainText("Delivered");
  const row = inboxRowOf(desk, student);
  await expect(row).toHaveAccessibleName(/1 unread/);
  await say(student, student, "Hello?");
  await expect(row).toHaveAccessibleName(/2 unread/);

  await row.click();
  await expect(bubble).toContainText("Read");
  await expect(row).not.toHaveAccessibleName(/unread/);
  await chooseFromMenu(bubble, "Details");
  await expect(phone.getByRole("dialog").getByText(/^(Today|Yesterday), \d\d:\d\d$/)).toHaveCount(
    3,
  );
  await expectAccessible(phone);
  await phone.keyboard.press("Escape");

  await composerOf(desk).pressSequentially("Yes, in full.");
  await expect(phone.getByText(/is typing…/)).toBeVisible();
  await desk.keyboard.press("Enter");
  await expect(bubbleOf(desk, "Yes, in full.")).toContainText("Read");
  await expect(phone.getByText(/is typing…/)).toBeHidden();
  await expectAccessible(desk);
});

test("two presses in one tick make one message, and the same text twice makes two", async ({
  people,
  open,
}) => {
  const { student } = await people.pair();
  const page = await open(student, "/messages");
  await composerOf(page).fill("Yes");
  await page.getByRole("button", { name: "Send", exact: true }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(composerOf(page)).toHaveValue("");
  await write(page, "Yes");
  await write(page, "Done");
  await expect(bubbleOf(page, "Done")).toContainText("Sent");
  expect((await threadOf(student)).items.map(({ body }) => body)).toEqual(["Yes", "Yes", "Done"]);
});

test("the composer grows, keeps its draft, and leaves Enter to an input method", async ({
  people,
  open,
}) => {
  const { student } = await people.pair();
  const page = await open(student, "/messages", DESK);
  const composer = composerOf(page);
  const height = async () => (await composer.boundingBox())!.height;
  await composer.fill("<b>नमस्ते</b>");
  const oneLine = await height();
  await composer.dispatchEvent("keydown", { key: "Enter", isComposing: true });
  await composer.press("Shift+Enter");
  await composer.pressSequentially("See www.example.com/fees.");
  expect(await height()).toBeGreaterThan(oneLine);

  await page.reload();
  await expect(composer).toHaveValue("<b>नमस्ते</b>\nSee www.example.com/fees.");
  await composer.press("Enter");
  const bubble = page.getByTestId("message");
  await expect(bubble).toContainText("<b>नमस्ते</b>");
  await expect(bubble.getByRole("link")).toHaveAttribute("href", "https://www.example.com/fees");
  expect(await height()).toBe(oneLine);

  const send = page.getByRole("button", { name: "Send", exact: true });
  await composer.fill("  ");
  await expect(send).toBeDisabled();
  await composer.fill("a".repeat(4002));
  await expect(page.getByText("2 characters too long")).toBeVisible();
  await expect(send).toBeDisabled();
});

test("a link sets the subject without touching the draft, and its chip opens it until it is discarded", async ({
  people,
  open,
}) => {
  const { student } = await people.pair();
  const [institute] = (await student.call(listInstitutes, { query: {} })).items;
  const { id } = await student.call(startApplication, {
    body: { institute_id: institute!.id, course: "MSc Data Science", intake: "Sep 2030" },
  });
  const page = await open(student, "/messages?destination=canada");
  await expect(page.getByRole("link", { name: "About Canada" })).toBeVisible();
  await composerOf(page).fill("When is the deadline?");
  await page.goto(`/messages?application_id=${id}`);
  await expect(
    page.getByRole("link", { name: `About ${institute!.name} · MSc Data Science` }),
  ).toBeVisible();
  await composerOf(page).press("Enter");

  const bubble = bubbleOf(page, "When is the deadline?");
  await expect(bubble).toContainText("Sent");
  await expect(page.getByRole("link", { name: /^About/ })).toHaveCount(1);
  await bubble.getByRole("link").click();
  await expect(page).toHaveURL(new RegExp(`/applications/${id}`));
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(bubble).toBeVisible();

  await student.call(discardApplication, { params: { id } });
  await expect(bubble).toContainText("MSc Data Science (discarded)");
  await expect(bubble.getByRole("link")).toHaveCount(0);
});

test("pasted, dropped and chosen files stay in the draft, and go as a message each, in order", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const desk = await open(counsellor, staffThreadPath(student), DESK);
  async function hand(file: File, by: "paste" | "drop") {
    const given = { name: file.name, bytes: [...(await file.bytes())], by };
    await composerOf(desk).evaluate((composer, { name, bytes, by: type }) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], name));
      composer.dispatchEvent(
        type === "paste"
          ? new ClipboardEvent(type, { clipboardData: data, bubbles: true })
          : new DragEvent(type, { dataTransfer: data, bubbles: true }),
      );
    }, given);
    await expect(desk.getByRole("button", { name: `Remove ${file.name}` })).toBeVisible();
  }
  await hand(new File([await photoFile()], "screenshot.jpg"), "paste");
  await hand(new File([pdfFile()], "form.pdf"), "drop");
  await attach(desk, new File([pdfFile()], "checklist.pdf", { type: "application/pdf" }));

  await desk.goto(`/staff/inbox/${student.id}`);
  await expect(desk.getByRole("button", { name: /^Remove/ })).toHaveCount(3);
  await write(desk, "Your papers");
  await expect(bubbleOf(desk, "checklist.pdf")).toContainText("Sent");
  expect(
    (await threadOf(student)).items.map(({ body, attachment }) => [body, attachment?.name]),
  ).toEqual([
    ["Your papers", "screenshot.jpg"],
    ["", "form.pdf"],
    ["", "checklist.pdf"],
  ]);
});

test("a refused message gives its reason with Retry and Discard, and a queued one can be cancelled", async ({
  people,
  open,
}) => {
  const { student } = await people.pair();
  const page = await open(student, "/messages");
  await page.route("**/api/students/*/messages", (route) =>
    route.request().method() === "POST"
      ? route.fulfill({ status: 413, body: "Too large" })
      : route.fallback(),
  );
  await write(page, "Keep");
  await write(page, "Drop");
  await expect(bubbleOf(page, "Drop")).toContainText("FailedThat is too large to send.");
  await expect(page.getByRole("tab", { name: /2 messages were not sent/ })).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await bubbleOf(page, "Drop").getByRole("button", { name: "Discard" }).click();
  await bubbleOf(page, "Keep").getByRole("button", { name: "Retry" }).click();
  await expect(bubbleOf(page, "Keep")).toContainText("Sent");

  await goOffline(page);
  await write(page, "Oops");
  await chooseFromMenu(bubbleOf(page, "Oops"), "Cancel sending");
  await goOnline(page);
  await write(page, "Last");
  await expect(bubbleOf(page, "Last")).toContainText("Sent");
  expect((await threadOf(student)).items.map(({ body }) => body)).toEqual(["Keep", "Last"]);
});

test("a photo and a PDF queued offline reach the counsellor after a restart", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const phone = await open(student, "/messages", INSTALLED);
  await expect(phone.getByText("No messages yet")).toBeVisible();
  await goOffline(phone);
  await attach(phone, await photoFile());
  await write(phone, "My passport");
  await expect(bubbleOf(phone, "My passport").locator("img")).toBeVisible();
  await attach(phone, new File([pdfFile()], "receipt.pdf", { type: "application/pdf" }));
  await write(phone, "");
  await expect(bubbleOf(phone, "receipt.pdf")).toContainText("Queued");
  await phone.reload();
  await goOnline(phone);

  const desk = await open(counsellor, staffThreadPath(student), DESK);
  await expect(bubbleOf(phone, "receipt.pdf")).toContainText("Read");
  await expect(bubbleOf(desk, "My passport").locator("img")).toHaveJSProperty("complete", true);
  await expectAccessible(desk);
  await bubbleOf(desk, "My passport").getByRole("button", { name: /^Open/ }).click();
  await expect(desk.getByRole("dialog").locator("img")).toBeVisible();
});

test("two tabs share one queue, and each message goes once", async ({ people, open }) => {
  const { student } = await people.pair();
  const one = await open(student, "/messages");
  const two = await one.context().newPage();
  await two.goto("/messages");
  await expect(two.getByText("No messages yet")).toBeVisible();
  await goOffline(one);
  await write(one, "First");
  await expect(bubbleOf(two, "First")).toContainText("Queued");
  await write(two, "Second");
  await goOnline(one);
  for (const tab of [one, two]) await expect(bubbleOf(tab, "Second")).toContainText("Sent");
  expect((await threadOf(student)).items.map(({ body }) => body)).toEqual(["First", "Second"]);
});

test("the wait for a counsellor turns into the thread as one is assigned", async ({
  people,
  open,
}) => {
  const student = await people.student();
  const page = await open(student, "/messages");
  await expect(page.getByText("Your counsellor will be assigned soon")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Call/ })).toBeVisible();
  await expectAccessible(page);

  const { profile } = await people.counsellor();
  await student.call(updateProfile, { body: { branch_id: profile.branch_id! } });
  await expect(page.getByRole("heading", { name: profile.full_name! })).toBeVisible();
  await expect(composerOf(page)).toBeVisible();
});
