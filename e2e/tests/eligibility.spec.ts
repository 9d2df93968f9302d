import { getEligibility, saveQualification } from "@overseas/domain/eligibility/endpoints";
import { expect } from "@playwright/test";
import { DESK } from "../harness/browser-options.ts";
import { goOffline, goOnline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";
import { GRADUATE, qualifiedPair } from "./qualified-pair.ts";

const NAMES = ["Australia", "UK", "USA", "Canada", "New Zealand", "UAE", "Europe", "Ireland"];

const cardOf = (page, name) => page.getByRole("group", { name, exact: true });
const choose = (page, name, label) => page.getByRole("combobox", { name }).selectOption({ label });
const field = (page, name) => page.getByRole("textbox", { name });
const save = (page) => page.getByRole("button", { name: "Save and check eligibility" }).click();
const counts = (page) => page.getByRole("status").filter({ hasText: /\d (eligible|border|not)/ });
const openRow = (page, name) => cardOf(page, name).getByRole("button", { expanded: false }).click();
const savedFigures = async (student) => (await student.call(getEligibility)).qualification;

test("Acceptance 2: eligibility results", async ({ people, open }) => {
  const { student } = await people.pair();
  const page = await open(student, "/eligibility");
  await page.getByRole("link", { name: "Check my eligibility" }).click();
  await choose(page, "Highest education", "Bachelor's degree");
  await field(page, "Grade percentage").fill("72%");
  await page.getByLabel("Year of passing").fill(String(new Date().getFullYear() - 1));
  await field(page, "Study gap in years").fill("0");
  await choose(page, "English test", "IELTS");
  await field(page, "IELTS score").fill(" 6,5 ");
  await choose(page, "Target level", "Master's (PG)");
  await expectAccessible(page);
  await save(page);

  await expect(page).toHaveURL(/\/eligibility$/);
  await expect(counts(page)).toHaveText("8 eligible");
  for (const name of NAMES) {
    await expect(cardOf(page, name)).toContainText("Eligible");
    await expect(cardOf(page, name)).toContainText(/72% meets \d\d% · IELTS 6.5 meets 6.5/);
  }
  await openRow(page, "Canada");
  await expect(cardOf(page, "Canada")).toContainText("Grade meets 65%: you have 72%");
  await expect(page.getByText("not an admission or visa decision")).toBeVisible();
  await expectAccessible(page);
  expect(await savedFigures(student)).toMatchObject({ grade_pct: 72, english_score: 6.5 });
});

test("Acceptance 3: borderline without an English test", async ({ people, open }) => {
  const { student } = await qualifiedPair(people);
  const page = await open(student, "/eligibility");
  await expect(counts(page)).toHaveText("8 eligible");
  await page.getByRole("link", { name: "Edit my qualifications" }).click();
  await expect(field(page, "Grade percentage")).toHaveValue("72");
  await expect(field(page, "IELTS score")).toHaveValue("6.5");
  await choose(page, "English test", "None");
  await save(page);

  await expect(counts(page)).toHaveText("8 borderline");
  for (const name of NAMES) {
    await expect(cardOf(page, name)).toContainText("No English test yet");
  }
  await openRow(page, "UK");
  await expect(cardOf(page, "UK")).toContainText("With IELTS 6.5 you would be eligible");
  await expect(page.getByText("Eligible", { exact: true })).toHaveCount(0);
  await page.getByRole("link", { name: "Prepare for IELTS" }).click();
  await expect(page).toHaveURL(/\/test-prep/);
});

test("the form names each fault, and asks about a CGPA", async ({ people, open }) => {
  const { student } = await qualifiedPair(people);
  const page = await open(student, "/qualifications");
  await field(page, "IELTS score").fill("6.3");
  await choose(page, "Highest education", "Class XII");
  await save(page);
  await expect(page.getByText("IELTS bands run from 0 to 9 in halves")).toBeVisible();
  await expect(page.getByText("Postgraduate study needs a bachelor's degree")).toBeVisible();
  await expectAccessible(page);

  await choose(page, "Highest education", "Bachelor's degree");
  await expect(page.getByText("Postgraduate study needs")).toBeHidden();
  await choose(page, "English test", "TOEFL");
  await field(page, "TOEFL score").fill("4.5");
  await expect(page.getByText("Read on the 1-6 scale, as 86 out of 120")).toBeVisible();
  await field(page, "Grade percentage").fill("7.8");
  await save(page);
  await expect(page.getByText("Is this a CGPA?")).toBeVisible();
  await expect(field(page, "Grade percentage")).toBeFocused();
  expect(await savedFigures(student)).toMatchObject({ grade_pct: 72 });

  await field(page, "Grade percentage").fill("72,5");
  await expect(page.getByText("Is this a CGPA?")).toBeHidden();
  await save(page);
  await expect(cardOf(page, "UK")).toContainText("TOEFL 4.5 meets IELTS 6.5, by estimate");
  expect(await savedFigures(student)).toMatchObject({ grade_pct: 72.5, english_score: 4.5 });
});

test("typed figures outlive a failed save and a slip of the thumb", async ({ people, open }) => {
  const { student } = await qualifiedPair(people);
  const page = await open(student, "/eligibility");
  await page.getByRole("link", { name: "Edit my qualifications" }).click();
  await field(page, "Grade percentage").fill("62");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();

  await goOffline(page);
  await save(page);
  await expect(page.getByText("This needs a connection")).toBeVisible();
  await expect(field(page, "Grade percentage")).toHaveValue("62");
  await goOnline(page);
  await expect(page.getByText("Offline ·")).toBeHidden();
  await save(page);
  await openRow(page, "Canada");
  await expect(cardOf(page, "Canada")).toContainText("With 65% you would be eligible");
});

test("a save on another device fills in only what is not being edited", async ({
  people,
  open,
}) => {
  const { student } = await qualifiedPair(people);
  const page = await open(student, "/qualifications");
  await field(page, "Grade percentage").fill("81");
  await student.call(saveQualification, { body: { ...GRADUATE, english_score: 7 } });
  await expect(field(page, "IELTS score")).toHaveValue("7.0");
  await expect(field(page, "Grade percentage")).toHaveValue("81");

  await save(page);
  await expect(cardOf(page, "UK")).toContainText("81% meets 55% · IELTS 7.0 meets 6.5");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page).toHaveURL(/\/home$/);
});

test("other scores can be tried, and nothing is saved", async ({ people, open }) => {
  const { student } = await qualifiedPair(people, { english_test: "PTE", english_score: 50 });
  const page = await open(student, "/eligibility");
  await expect(cardOf(page, "Australia")).toContainText("your PTE 50 converts to IELTS 6.0");
  await openRow(page, "Australia");
  await expect(cardOf(page, "Australia")).toContainText("With PTE 55 you would be eligible");

  await page.getByRole("button", { name: "Try other scores" }).click();
  await field(page, "PTE score").fill("55");
  await expect(counts(page)).toHaveText("8 eligible");
  await choose(page, "English test", "None");
  await expect(counts(page)).toHaveText("8 borderline");
  await choose(page, "English test", "TOEFL");
  await expect(field(page, "TOEFL score")).toHaveValue("");
  await expect(counts(page)).toBeHidden();
  await field(page, "TOEFL score").fill("90");
  await expect(counts(page)).toHaveText("8 eligible");
  await field(page, "Grade percentage").fill("59.99");
  await expect(cardOf(page, "Canada")).toContainText("Not eligible");
  await expectAccessible(page);

  await page.getByRole("button", { name: "Back to my scores" }).click();
  await expect(counts(page)).toHaveText("8 borderline");
  expect(await savedFigures(student)).toMatchObject({ grade_pct: 72, english_score: 50 });
});

test("a long gap has no remedy, and leads to the counsellor", async ({ people, open }) => {
  const { student } = await qualifiedPair(people, { gap_years: 6, passing_year: 2019 });
  const page = await open(student, "/eligibility");
  await expect(counts(page)).toHaveText("8 not eligible");
  await openRow(page, "Australia");
  await expect(cardOf(page, "Australia")).toContainText("No retake or other level would change");
  await cardOf(page, "Australia").getByRole("link", { name: "Ask my counsellor" }).click();
  await expect(page).toHaveURL(/\/messages/);
});

test("a save elsewhere reaches the student's and the counsellor's screens", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await qualifiedPair(people);
  const page = await open(student, "/eligibility");
  const desk = await open(counsellor, `/staff/students/${student.id}?section=advice`, DESK);
  await expect(counts(page)).toHaveText("8 eligible");
  await expect(counts(desk)).toHaveText("8 eligible");

  const body = { ...GRADUATE, education_level: "higher_secondary", target_level: "UG" };
  await student.call(saveQualification, { body: { ...body, grade_pct: 62 } });
  for (const screen of [page, desk]) {
    await expect(cardOf(screen, "Canada")).toContainText("Grade below 65%: you have 62%");
    await expect(cardOf(screen, "Europe")).toContainText("Germany asks for 70%");
  }
  await expect(desk.getByText("Class XII", { exact: true })).toBeVisible();
  await expectAccessible(desk);
});
