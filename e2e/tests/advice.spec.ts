import { listApplications } from "@overseas/domain/applications/endpoints";
import { setFamilyBudget } from "@overseas/domain/eligibility/endpoints";
import {
  getShortlist,
  saveShortlistItem,
  searchShortlist,
} from "@overseas/domain/shortlist/endpoints";
import { expect } from "@playwright/test";
import { DESK } from "../harness/browser-options.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";
import { qualifiedPair } from "./qualified-pair.ts";

const FIRST_YEARS = {
  Europe: "₹8–37 lakh",
  Ireland: "₹26–46 lakh",
  "New Zealand": "₹29–41 lakh",
  UK: "₹32–71 lakh",
  Australia: "₹41–56 lakh",
  Canada: "₹28–47 lakh",
  UAE: "Tuition ₹14–31 lakh",
  USA: "Tuition ₹19–58 lakh",
};

const rowOf = (page, name) => page.getByRole("group", { name, exact: true });
const choose = (page, name, label) => page.getByRole("combobox", { name }).selectOption({ label });
const field = (page, name) => page.getByRole("textbox", { name });
const button = (page, name) => page.getByRole("button", { name });
const link = (page, name) => page.getByRole("link", { name });

async function fillInTheForm(page) {
  await link(page, /eligibility/).click();
  await choose(page, "Highest education", "Bachelor's degree");
  await field(page, "Grade percentage").fill("62");
  await page.getByLabel("Year of passing").fill(String(new Date().getFullYear() - 1));
  await expect(field(page, "Study gap in years")).toHaveValue("");
  await field(page, "Study gap in years").fill("0");
  await choose(page, "English test", "PTE");
  await field(page, "PTE score").fill("55");
  await choose(page, "Target level", "Master's (PG)");
  await field(page, "Family budget").fill("40 lakh");
  await button(page, "Save and check eligibility").click();
}

test("a new student goes from Home to three answers for all eight, through one form", async ({
  people,
  open,
}) => {
  const page = await open((await people.pair()).student, "/home");
  await fillInTheForm(page);

  await expect(page.getByRole("heading", { name: "Where can I go?" })).toBeVisible();
  for (const [name, cost] of Object.entries(FIRST_YEARS)) {
    const row = rowOf(page, name);
    await expect(row).toContainText(
      name === "Canada" ? /Borderline.*3 points short/ : /Eligible.*62% meets/,
    );
    await expect(row).toContainText(cost);
    await expect(row).toContainText(/Apply by .+ for \w{3} 20\d\d/);
  }
  await expect(rowOf(page, "Australia")).toContainText("over budget");
  await expect(rowOf(page, "Ireland")).toContainText("PTE 63 is typical");
  await expectAccessible(page);

  await button(page, "Budget ₹40 lakh").click();
  await field(page, "Family budget").fill("₹90,00,000");
  await button(page, "Save").click();
  await expect(page.getByText("Within budget")).toHaveCount(5);
  for (const name of ["Europe", "UAE", "USA"])
    await expect(rowOf(page, name)).toContainText("Unknown and extra");

  await page.reload();
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await expect(button(page, "Budget ₹90 lakh")).toBeVisible();
  await button(page, "Share these answers").click();
  await expect(page.getByText("Copied.")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /\n\nUK\nEligible.*\nFirst year: ₹32–71 lakh. Within budget\nApply by/,
  );
});

test("a guide's destination outlives the form on the way to its institutes", async ({
  people,
  open,
}) => {
  const page = await open((await people.pair()).student, "/destinations/ireland");
  await link(page, "Find institutes").click();
  await fillInTheForm(page);
  await link(page, "See matching institutes").click();
  await expect(page.getByRole("combobox", { name: "Destination" })).toHaveValue("ireland");
});

test("a counsellor advises from a student's page, and leaves their search alone", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await qualifiedPair(people, { grade_pct: 62, backlogs: 6 });
  await student.call(setFamilyBudget, { body: { budget: "40 lakh" } });
  const body = { destination: "uk", target_level: "PG", budget: "25 lakh" };
  const [{ id, institute }] = (await student.call(searchShortlist, { body })).items;
  const theirs = await student.call(saveShortlistItem, { params: { id }, body: { saved: true } });

  const page = await open(counsellor, `/staff/students/${student.id}?section=advice`, DESK);
  await expect(rowOf(page, "Canada")).toContainText(/Borderline.*6 backlogs/);
  await expect(rowOf(page, "Australia")).toContainText("over budget");
  await expect(rowOf(page, institute.name)).toContainText("They saved this");
  await expectAccessible(page);
  await button(page, "Try other scores").click();
  await field(page, "Grade percentage").fill("65");
  await expect(rowOf(page, "Canada")).toContainText("65% meets 65%");

  await rowOf(page, "Canada").getByRole("button").click();
  await link(page, "Open the Canada guide").click();
  await expect(button(page, /Can I get in/)).toContainText("you have 62%");
  await page.goBack();

  await button(page, "Change the search").click();
  await choose(page, "Destination", "Ireland");
  await button(page, "Find matches").click();
  await expect(page.getByText("Your search. Theirs is unchanged.")).toBeVisible();
  await button(page, /^Start an application to/)
    .first()
    .click();
  await field(page, /^Course/).fill("MSc Analytics");
  await field(page, "Intake").fill(`Sep ${new Date().getFullYear() + 1}`);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^(Start|Add)/ })
    .click();
  await expect(page).toHaveURL(/section=applications/);
  expect((await student.call(listApplications)).items).toMatchObject([
    { status: "draft", institute: { destination: "ireland" } },
  ]);
  expect(await student.call(getShortlist)).toEqual(theirs);
});

test("staff open the guides from More, at any level", async ({ people, open }) => {
  const page = await open((await people.pair()).counsellor, "/staff/more");
  await link(page, /Destinations/).click();
  await link(page, /United Kingdom/).click();
  await button(page, "Level of study: PG").click();
  await button(page, "Bachelor's (UG)").click();
  await expect(button(page, /When can I start/)).toContainText(/Jan 20\d\d/);
  await expect(link(page, "Ask my counsellor")).toBeHidden();
  await expectAccessible(page);
});
