import { documentsOf, review, upload } from "@overseas/api/testing/document-steps";
import { pdfFile, photoFile } from "@overseas/api/testing/sample-files";
import { updateProfile } from "@overseas/domain/accounts/endpoints";
import { startApplication } from "@overseas/domain/applications/endpoints";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import { expect } from "@playwright/test";
import { DESK } from "../harness/browser-options.ts";
import { chooseFile } from "../harness/choose-file.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const row = (page, label) => page.getByRole("button", { name: new RegExp(`^${label}`) });
const reviewDesk = (student) => `/staff/students/${student.id}?section=documents`;

test("a counsellor works through the queue without leaving the viewer", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  for (const type of ["passport", "photo", "transcripts"])
    await upload(student, { type }, await photoFile());
  const desk = await open(counsellor, reviewDesk(student), DESK);
  await row(desk, "Preview photo.jpg").first().click();
  const viewer = desk.getByRole("dialog", { name: "photo.jpg" });
  await expect(viewer).toContainText(/Passport1 of 3/);
  await expectAccessible(desk);

  await button(viewer, "Next").click();
  // The viewer moves on, so a lost reply must not be answered with "try again".
  await desk.route("**/review", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(viewer, "Verify").click();
  await button(desk, "Verify document").click();
  await expect(desk.getByText("Passport photos verified")).toBeVisible();
  await expect(viewer).toContainText(/transcripts2 of 2/);
  await button(viewer, "Reject").click();
  await button(desk, "A page is missing").dblclick();
  await button(desk, "Reject document").click();
  await expect(viewer).toContainText(/Passport1 of 1/);
  await button(viewer, "Verify").click();
  await button(desk, "Verify document").click();

  await expect(desk.getByRole("dialog")).toHaveCount(0);
  expect(await documentsOf(student)).toMatchObject([
    { status: "rejected", reject_reason: "A page is missing" },
    { status: "verified" },
    { status: "verified" },
  ]);
});

test("a settled rejection asks nothing more, and the papers download as one", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  await student.call(updateProfile, { body: { full_name: "आशा Patil" } });
  await review(counsellor, await upload(student), "A page is missing");
  const phone = await open(student, "/documents");
  await expect(button(phone, "Re-upload Passport")).toBeVisible();
  const desk = await open(counsellor, reviewDesk(student), DESK);
  await upload(student);
  await expect(desk.getByText("is rejected (A page is missing). If this one")).toBeVisible();
  await button(desk, "Settle Passport").click();
  await button(desk, "The rest has arrived").click();
  await expectAccessible(desk);
  await button(desk, "Settle the rejection").click();

  await expect(button(phone, "Re-upload Passport")).toHaveCount(0);
  await row(phone, "Passport Settled").click();
  await expect(phone.getByRole("dialog")).toContainText("It was rejected: A page is missing");
  const [saved] = await Promise.all([
    desk.waitForEvent("download"),
    button(desk, "Download all").click(),
  ]);
  expect(saved.suggestedFilename()).toBe("आशा Patil - Documents.zip");
});

test("a counsellor adds a document, and retracts it while the student has it open", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const phone = await open(student, "/documents");
  const desk = await open(counsellor, reviewDesk(student), DESK);
  await button(desk, "Add a document").click();
  await chooseFile(desk, pdfFile(2000, "Rohan's loan.pdf"));
  await desk.getByRole("textbox", { name: "What is it?" }).fill("Loan letter");
  await expect(desk.getByText("By adding it you verify it")).toBeVisible();
  await button(desk, "Upload").click();

  await row(phone, "Loan letter Verified").click();
  await expect(button(phone, "Delete")).toHaveCount(0);
  await row(phone, "Preview Rohan's loan.pdf").click();
  await row(desk, "Loan letter Verified").click();
  await button(desk, "Retract").click();
  await button(desk, "Retract document").click();
  await expect(phone.getByText("has taken it back")).toBeVisible();
  await expect(phone.getByText("Rohan's loan.pdf")).toHaveCount(0);
});

test("an offer's letter sits on its application", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  const { items } = await student.call(listInstitutes, { query: { q: "Northfield" } });
  const course = { institute_id: items[0].id, course: "MSc Data Science", intake: "Sep 2030" };
  const { id } = await counsellor.call(startApplication, {
    body: { ...course, student_id: student.id, status: "offer_received" },
  });
  const phone = await open(student, `/applications/${id}`);
  const desk = await open(counsellor, `/staff/students/${student.id}`, DESK);
  await button(desk, "Add the letter").click();
  await chooseFile(desk, pdfFile(2000, "Northfield offer.pdf"));
  await button(desk, "Upload").click();

  await button(phone, "Offer letter").click();
  await expect(phone.getByRole("dialog", { name: "Northfield offer.pdf" })).toBeVisible();
  expect(await documentsOf(student)).toMatchObject([
    { type: "offer_letter", application_id: id, status: "verified" },
  ]);
});
