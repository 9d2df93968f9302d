import { seeded } from "@overseas/client/testing/seeded";
import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";
import { test } from "../harness/test.ts";
import { notes, outlastGlance, say, threadOf, write } from "../harness/thread-page.ts";

const SEED = Number(process.env.READING_SEED ?? 1);
const TURNS = 40;

/** Watches each frame, apart from the app, for notes whose first words a person could see. */
function watchWhatShows(page: Page) {
  return page.evaluateHandle(() => {
    const shown = new Set<number>();
    (function look() {
      for (const text of document.querySelectorAll("[data-testid=message] [dir=auto]")) {
        const note = /^Note (\d+)/.exec(text.textContent)?.[1];
        const { x, y } = text.getBoundingClientRect();
        const isOnTop = document.elementFromPoint(x + 20, y + 10) === text;
        if (note && isOnTop && document.visibilityState === "visible") shown.add(Number(note));
      }
      requestAnimationFrame(look);
    })();
    return shown;
  });
}

test("nothing is Read that was never on screen, however the reader moves", async ({
  people,
  open,
}) => {
  test.slow();
  const random = seeded(SEED);
  const upTo = (most: number) => 1 + Math.floor(random() * most);
  const { student, counsellor } = await people.pair();
  let sent = 0;
  function receive(count: number) {
    const texts = notes(sent + 1, (sent += count));
    return say(
      counsellor,
      student,
      ...texts.map((text) => text + " and so on".repeat(upTo(12) - 1)),
    );
  }
  const page = await open(student, "/more");
  const shown = await watchWhatShows(page);
  const press = (name: string | RegExp) => page.getByRole("button", { name }).first().click();
  const openTab = (name: RegExp) => page.getByRole("tab", { name }).click();
  const pressIfThere = (name: string | RegExp) =>
    page.getByRole("button", { name }).evaluateAll((found: HTMLElement[]) => found[0]?.click());
  await receive(20);
  await openTab(/Messages/);

  const toFirstUnread = () => pressIfThere(/\d+ new message/);
  const actions = [
    toFirstUnread,
    toFirstUnread,
    () => pressIfThere("Go to the latest message"),
    () => receive(random() < 0.3 ? 12 : 1),
    () => write(page, "Noted"),
    async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, upTo(1600) - 500);
    },
    async () => {
      await press("Attach a file");
      await receive(upTo(3));
      await outlastGlance(page);
      await expectNothingUntrue();
      await page.keyboard.press("Escape");
    },
    async () => {
      await openTab(/More/);
      await receive(upTo(3));
      await outlastGlance(page);
      await expectNothingUntrue();
      await openTab(/Messages/);
    },
  ];

  let mostRead = 0;
  async function expectNothingUntrue() {
    const { read_seq } = (await threadOf(student)).receipts.student;
    const [lastRead] = (await threadOf(student, { before: read_seq + 1, limit: 1 })).items;
    mostRead = Number(/\d+/.exec(lastRead?.body ?? "0"));
    const seen = await shown.evaluate((numbers) => [...numbers].map((note) => `Note ${note}`));
    expect(notes(1, mostRead).filter((note) => !seen.includes(note))).toEqual([]);
  }

  for (let turn = 0; turn < TURNS; turn++) {
    await actions[upTo(actions.length) - 1]!();
    if (random() < 0.7) await outlastGlance(page);
    await expectNothingUntrue();
  }
  expect(mostRead).toBeGreaterThan(20);
});
