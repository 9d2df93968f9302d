import { seeded } from "@overseas/client/testing/seeded";
import { raiseMarks } from "@overseas/domain/messages/endpoints";
import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";
import { test } from "../harness/test.ts";
import { outlastGlance, say } from "../harness/thread-page.ts";

const SEED = Number(process.env.READING_SEED ?? 1);
const COUNT = 45;

/** How far below the top of the thread a note begins. */
async function depthOf(page: Page, note: number) {
  const thread = page.getByTestId("thread");
  const text = await thread.getByText(new RegExp(`^Note ${note}\\.`)).boundingBox();
  return text!.y - (await thread.boundingBox())!.y;
}

test("among messages several screens long, the thread opens at its end and at each search result", async ({
  people,
  open,
}) => {
  const random = seeded(SEED);
  const { student, counsellor } = await people.pair();
  const texts = Array.from({ length: COUNT }, (_, index) => {
    const isLong = index === COUNT - 1 || random() < 0.3;
    return `Note ${index + 1}.${"\nand".repeat(isLong ? 40 + random() * 100 : 0)}`;
  });
  await say(counsellor, student, ...texts);
  await student.call(raiseMarks, { params: { id: student.id }, body: { read_seq: COUNT } });
  const page = await open(student, "/messages");
  const toLatest = page.getByRole("button", { name: "Go to the latest message" });
  await expect.poll(() => depthOf(page, COUNT)).toBeLessThan(0);
  await outlastGlance(page);
  await expect(toLatest).toBeHidden();

  for (let note = 12; note < 26; note += 1) {
    await page.getByRole("button", { name: "Search messages" }).click();
    await page.getByRole("searchbox").fill(`note ${note}`);
    await page
      .getByRole("dialog")
      .getByRole("button", { name: `Note ${note}.` })
      .click();
    await expect(toLatest).toBeVisible();
    await outlastGlance(page);
    expect(Math.abs((await depthOf(page, note)) - 80), `Note ${note}`).toBeLessThan(20);
  }
});
