import { listDestinations } from "@overseas/domain/destinations/endpoints";
import { expect } from "@playwright/test";
import { INSTALLED } from "../harness/browser-options.ts";
import { goOffline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";
import { qualifiedPair } from "./qualified-pair.ts";

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

const cardOf = (page, name) => page.getByRole("group", { name, exact: true });
const chip = (page, name) => page.getByRole("button", { name, exact: true });

test("a guide dates its figures, and leads to the counsellor", async ({ people, open }) => {
  const { student } = await qualifiedPair(people, { grade_pct: 52 });
  const page = await open(student, "/destinations");
  const row = page.getByRole("link", { name: /United Kingdom/ });
  await expect(row).toContainText("Borderline");
  await expectAccessible(page);
  await row.click();

  await expect(page.getByText("With 55% you would be eligible")).toBeVisible();
  await expect(page.getByRole("button", { name: /Can we pay/ })).toContainText("₹32–71 lakh");
  await expectAccessible(page);
  await chip(page, "Intakes").click();
  await expect(cardOf(page, "Intakes")).toContainText(/Next intake: (Jan|Sep) 20\d\d/);
  await chip(page, "Entry").click();
  await expect(page.getByRole("row", { name: /You/ })).toContainText("52%");
  await expectAccessible(page);
  await chip(page, "Costs").click();
  await expect(cardOf(page, "Costs")).toContainText(/GBP 10,827.*From 30 Nov 2026/);
  await expect(cardOf(page, "Costs")).toContainText(/₹17–51 lakh.*GBP 13,000–40,000.*Typical/);
  await expectAccessible(page);
  await chip(page, "Visa").click();
  await expect(cardOf(page, "Visa documents")).toContainText("(CAS)");
  await expectAccessible(page);

  await page.getByRole("link", { name: "Ask my counsellor" }).click();
  await expect(page).toHaveURL(/\/messages/);
  await page.getByRole("textbox", { name: "Message" }).fill("Is a January start realistic?");
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await page.getByRole("link", { name: "About UK" }).click();
  await expect(page).toHaveURL(/destinations\/uk/);
});

test("every guide, the results and the shortlist open offline after one visit to Home", async ({
  people,
  open,
}) => {
  const { student } = await qualifiedPair(people);
  const page = await open(student, "/home", INSTALLED);
  await expect(page.getByRole("link", { name: /Australia/ })).toContainText(/Feb · Jul.*Eligible/);
  await goOffline(page);
  // The cache is written a moment after the answers come.
  await page.waitForFunction(() =>
    Object.values(localStorage).some(
      (text) => /\(CoE\)/.test(text) && /Grade meets/.test(text) && /"saved"/.test(text),
    ),
  );

  for (const { destination, overview } of (await student.call(listDestinations)).items) {
    await page.goto(`/destinations/${destination}`);
    await expect(page.getByText(overview[0])).toBeVisible();
  }
  await page.goto("/eligibility");
  await expect(page.getByText("8 eligible")).toBeVisible();
  await expect(page.getByText("Offline ·")).toBeVisible();
  await expect(cardOf(page, "UK")).toContainText("₹32–71 lakh");
  await page.getByRole("link", { name: "Side by side" }).click();
  await expect(cardOf(page, "First year")).toContainText("₹26–46 lakh");
  await page.goto("/shortlist");
  await expect(chip(page, "Find matches")).toBeVisible();
});

test("three destinations compare on a small phone", async ({ people, open }) => {
  const { student } = await qualifiedPair(people, { grade_pct: 62 });
  const page = await open(student, "/destinations/canada", SMALL_PHONE);
  await page.getByRole("link", { name: "Side by side" }).click();
  await expect(page.getByText("Choose one more")).toBeVisible();
  await chip(page, "New Zealand").click();
  await chip(page, "Europe").click();

  await expect(cardOf(page, "Your result")).toContainText(/Canada.*Borderline.*Zealand.*Eligible/);
  await expect(cardOf(page, "Living funds to show")).toContainText(/CAD 23,448.*NZD 20,000/);
  await expectAccessible(page);

  await chip(page, "Level of study: PG").click();
  await chip(page, "Bachelor's (UG)").click();
  await expect(cardOf(page, "Minimum grade")).toContainText("Germany: 70%");
  await expect(cardOf(page, "Your result")).toBeHidden();
});

test("an unsettled rule says so, and an unknown destination leads back", async ({
  people,
  open,
}) => {
  const { student } = await people.pair();
  const page = await open(student, "/destinations/usa");
  await expect(cardOf(page, "What has changed")).toContainText("Unsettled, as of Jun 2026");
  await expect(page.getByRole("link", { name: /Check my eligibility/ })).toBeVisible();

  await page.goto("/destinations/atlantis");
  await page.getByRole("link", { name: "See all destinations" }).click();
  await page.getByRole("link", { name: /Europe/ }).click();
  await chip(page, "Countries").click();
  await expect(cardOf(page, "Germany")).toContainText("EUR 11,904 (about ₹13 lakh)");
  await expectAccessible(page);
});
