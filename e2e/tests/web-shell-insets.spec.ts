import { randomUUID } from "node:crypto";
import { sendMessage } from "@overseas/domain/messages/endpoints";
import { expect, type Locator, type Page } from "@playwright/test";
import { PHONE, SMALL_PHONE } from "../harness/browser-options.ts";
import { test } from "../harness/test.ts";

const INSETS = { top: 59, bottom: 34 };

async function openUnderNotch(page: Page, path: string): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets: INSETS });
  await page.goto(path);
}

function edgesOf(locator: Locator): Promise<Record<"top" | "bottom" | "left" | "right", number>> {
  return locator.evaluate((element) => {
    const { top, bottom, left, right } = element.getBoundingClientRect();
    return { top, bottom, left, right };
  });
}

async function expectClearOfInsets(locator: Locator): Promise<void> {
  await expect(async () => {
    const { top, bottom } = await edgesOf(locator);
    expect(top).toBeGreaterThanOrEqual(INSETS.top);
    expect(bottom).toBeLessThanOrEqual(locator.page().viewportSize()!.height - INSETS.bottom);
  }).toPass({ timeout: 20_000 });
}

test("titles, the tab bar and sheets keep clear of a notch and a home bar", async ({
  people,
  open,
}) => {
  const page = await open(await people.counsellor(), "/api/health", SMALL_PHONE);
  await openUnderNotch(page, "/staff/events");
  await expectClearOfInsets(page.getByRole("heading", { name: "Events" }));
  await expectClearOfInsets(page.getByRole("tab", { name: "More" }));

  await page.getByRole("button", { name: "New batch" }).click();
  const sheet = page.getByRole("dialog", { name: "New batch" });
  await expectClearOfInsets(sheet.getByRole("button", { name: "Close" }));
  await expectClearOfInsets(sheet.getByRole("button", { name: "Publish" }));
});

for (const { viewport } of [PHONE, SMALL_PHONE]) {
  test(`a toast leaves Back and the notch clear, ${viewport.width} wide`, async ({
    people,
    open,
  }) => {
    const { student, counsellor } = await people.pair();
    const page = await open(student, "/api/health", { viewport });
    const subscribed = page
      .waitForEvent("websocket")
      .then((socket) => socket.waitForEvent("framereceived"));
    await openUnderNotch(page, "/profile");
    await subscribed;
    const back = await edgesOf(page.getByRole("button", { name: "Back", exact: true }));

    await counsellor.call(sendMessage, {
      params: { id: student.id },
      body: { id: randomUUID(), body: "Your offer has come" },
    });
    const toast = page
      .getByRole("listitem")
      .filter({ has: page.getByRole("button", { name: "Open", exact: true }) });
    await expectClearOfInsets(toast);
    const { left, right } = await edgesOf(toast);
    expect(left).toBeGreaterThanOrEqual(back.right);
    expect(right).toBeLessThanOrEqual(viewport.width);
  });
}
