import { expect } from "@playwright/test";
import { test } from "../harness/test.ts";

test("a link keeps the page and the tab, and Back works after a reload", async ({
  people,
  open,
}) => {
  const page = await open((await people.samples()).student, "/more");
  const loads: string[] = [];
  page.on("load", () => loads.push(page.url()));
  await page.getByRole("link", { name: /^Profile|Asha Patil/ }).click();
  await expect(page).toHaveURL(/\/profile$/);
  await expect(page.getByRole("tab", { selected: true })).toHaveText("More");
  expect(loads).toEqual([]);

  await page.reload();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page).toHaveTitle("More · Overseas");
});

test("a sheet holds the keyboard's focus, and Escape gives it back", async ({ people, open }) => {
  const page = await open((await people.samples()).counsellor, "/staff/events");
  const opener = page.getByRole("button", { name: "New batch" });
  await opener.press("Enter");
  const sheet = page.getByRole("dialog", { name: "New batch" });
  await sheet.getByRole("button", { name: "Publish" }).press("Tab");
  await expect(sheet.locator(":focus")).toHaveCount(1);

  await page.keyboard.press("Escape");
  await expect(sheet).toBeHidden();
  await expect(opener).toBeFocused();
});

test("a tab opens by keyboard", async ({ people, open }) => {
  const page = await open((await people.samples()).student, "/home");
  await page.getByRole("tab", { name: "More" }).press("Enter");
  await expect(page).toHaveURL(/\/more$/);
});

test("the browser's Back closes a sheet and keeps the page, asking first if text would be lost", async ({
  people,
  open,
}) => {
  const page = await open((await people.samples()).student, "/more");
  // Playwright's own goBack waits for a navigation, and none should happen.
  const browser = await page.context().newCDPSession(page);
  async function pressBack() {
    const { entries, currentIndex } = await browser.send("Page.getNavigationHistory");
    await browser.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
  }
  await page.getByRole("link", { name: /Asha Patil/ }).click();
  await page.getByRole("button", { name: /^Name/ }).click();
  await page.getByRole("textbox", { name: "Full name" }).fill("Asha P");
  await pressBack();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(page.getByRole("textbox", { name: "Full name" })).toHaveValue("Asha P");

  await page.getByRole("textbox", { name: "Full name" }).fill("Asha Patil");
  await page.getByRole("textbox", { name: "Full name" }).click();
  await pressBack();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page).toHaveURL(/\/profile$/);
  await pressBack();
  await expect(page).toHaveURL(/\/more$/);
});
