import { randomUUID } from "node:crypto";
import type { RequestOf } from "@overseas/domain/contract/endpoint";
import { listMessages, sendMessage } from "@overseas/domain/messages/endpoints";
import type { Locator, Page } from "@playwright/test";
import type { Person } from "./people.ts";

export const composerOf = (page: Page): Locator => page.getByRole("textbox", { name: "Message" });

export function bubbleOf(page: Page, text: string | RegExp): Locator {
  return page.getByTestId("message").filter({ has: page.getByText(text, { exact: true }) });
}

export function inboxRowOf(page: Page, { profile }: Person): Locator {
  return page.getByTestId("inbox-row").filter({ hasText: profile.full_name! });
}

/** Opens a message's menu and makes a choice: two taps. */
export async function chooseFromMenu(bubble: Locator, choice: string): Promise<void> {
  await bubble.getByRole("button", { name: /Reply, Details and more/ }).click();
  await bubble.page().getByRole("dialog").getByRole("button", { name: choice }).click();
}

/** Lets the page run for longer than it takes a message on screen to be marked read. */
export async function outlastGlance(page: Page): Promise<void> {
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 800)));
}

export async function write(page: Page, text: string): Promise<void> {
  await composerOf(page).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

export const staffThreadPath = ({ id }: Person): string => `/staff/students/${id}?section=messages`;

/** Sends each text through the API, in order. */
export async function say(who: Person, student: Person, ...texts: string[]): Promise<void> {
  for (const body of texts) {
    await who.call(sendMessage, { params: { id: student.id }, body: { id: randomUUID(), body } });
  }
}

export function threadOf(
  student: Person,
  query: RequestOf<typeof listMessages>["query"] = {},
): ReturnType<typeof student.call<typeof listMessages>> {
  return student.call(listMessages, { params: { id: student.id }, query });
}

/** "Note 1", "Note 2" and so on. */
export function notes(first: number, last: number): string[] {
  return Array.from({ length: last - first + 1 }, (_, index) => `Note ${first + index}`);
}
