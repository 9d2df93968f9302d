import { listApplications } from "@overseas/domain/applications/endpoints";
import { checkEligibility, saveQualification } from "@overseas/domain/eligibility/endpoints";
import { searchShortlist } from "@overseas/domain/shortlist/endpoints";
import { expect } from "@playwright/test";
import { goOffline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";
import { GRADUATE, qualifiedPair } from "./qualified-pair.ts";

const SEARCH = { destination: "uk", target_level: "PG", field: "CS", budget: 20_000 };

async function checkedStudent(people, changes = {}) {
  const { student } = await qualifiedPair(people, changes);
  await student.call(checkEligibility);
  return student;
}

const cardsOf = (page) => page.getByRole("group").filter({ hasText: /Match \d+ of 100/ });
const button = (page, name) => page.getByRole("button", { name });

test("Acceptance 4: shortlist and application", async ({ people, open }) => {
  const student = await checkedStudent(people);
  const page = await open(student, "/eligibility");
  await page.getByRole("link", { name: "See matching institutes" }).click();

  await page.getByRole("combobox", { name: "Destination" }).selectOption("uk");
  await page.getByLabel("Field of study").fill("CS");
  await page.getByLabel("Yearly budget in GBP").fill("₹20,00,000");
  await expect(page.getByText("Read as GBP 15,723, about ₹20 lakh")).toBeVisible();
  await page.getByLabel("Yearly budget in GBP").fill("2000000");
  await button(page, "Find matches").click();
  await expect(page.getByText("Did you mean ₹20 lakh?")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Yearly budget in GBP").fill("20,000");
  await button(page, "Find matches").click();

  const cards = cardsOf(page);
  await expect(cards.first()).toContainText("within your budget");
  await expect(page.getByText("their figures are samples")).toBeVisible();
  const scores = (await cards.allTextContents()).map((text) => Number(/Match (\d+)/.exec(text)[1]));
  expect(scores.length).toBeGreaterThan(3);
  expect(scores.length).toBeLessThanOrEqual(20);
  expect(scores).toEqual(scores.toSorted((a, b) => b - a));
  await expect(cards.getByRole("listitem")).toHaveCount(scores.length * 4);
  await expectAccessible(page);

  const name = await cards.first().getAttribute("aria-label");
  await button(page, `Start an application to ${name}`).click();
  await page.getByLabel("Course").fill("MSc Computing");
  await page.getByLabel("Intake").fill(`Sep ${new Date().getFullYear() + 1}`);
  await button(page, "Start the draft").click();
  await expect(page).toHaveURL(/\/applications\/[\w-]{36}/);
  expect((await student.call(listApplications)).items).toMatchObject([
    { status: "draft", course: "MSc Computing", institute: { name } },
  ]);
});

test("a saved institute outlives a new search, and shows offline", async ({ people, open }) => {
  const student = await checkedStudent(people);
  const [{ institute }] = (await student.call(searchShortlist, { body: SEARCH })).items;
  const page = await open(student, "/shortlist?destination=canada");
  await expect(page.getByLabel("Yearly budget in CAD")).toHaveValue("37,566");
  await button(page, "Keep my last search").click();
  await button(page, `Save ${institute.name}`).click();
  await expect(page.getByText("Saved 1")).toBeVisible();

  await button(page, "Change the search").click();
  await page.getByRole("combobox", { name: "Destination" }).selectOption("ireland");
  await expect(page.getByLabel("Yearly budget in EUR")).toHaveValue("23,305");
  await button(page, "Find matches").click();
  await expect(cardsOf(page).first()).toContainText("Ireland");

  await goOffline(page);
  await page.getByText("Saved 1").click();
  await expect(cardsOf(page)).toHaveCount(1);
  await expect(cardsOf(page)).toContainText(institute.name);
  await expect(button(page, `Start an application to ${institute.name}`)).toBeDisabled();
});

test("no matches says what to do, and new qualifications offer an update", async ({
  people,
  open,
}) => {
  const student = await checkedStudent(people, { grade_pct: 30, english_score: 4 });
  await student.call(searchShortlist, { body: SEARCH });
  const page = await open(student, "/shortlist");
  await expect(page.getByText("No matches; widen budget or destinations")).toBeVisible();
  await expect(page.getByText("says not eligible")).toBeVisible();

  await student.call(saveQualification, { body: { ...GRADUATE, target_level: "diploma" } });
  await button(page, "Update my matches").click();
  await expect(cardsOf(page).first()).toContainText("Diploma");
  await expect(button(page, "Update my matches")).toBeHidden();
});
