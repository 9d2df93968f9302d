import { COMING_INTAKE } from "@overseas/api/testing/coming-intake";
import { documentsOf, review, upload } from "@overseas/api/testing/document-steps";
import {
  heicFile,
  longScreenshotFile,
  pdfFile,
  photoFile,
} from "@overseas/api/testing/sample-files";
import { changePassword, deleteAccount } from "@overseas/domain/accounts/endpoints";
import { startApplication } from "@overseas/domain/applications/endpoints";
import { getDocumentFile } from "@overseas/domain/documents/endpoints";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import { expect } from "@playwright/test";
import { DESK, INSTALLED } from "../harness/browser-options.ts";
import { chooseFile } from "../harness/choose-file.ts";
import { goOffline, goOnline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";

const STATEMENT = { category: "visa", type: "financial_evidence" };

const button = (page, name) => page.getByRole("button", { name, exact: true });
const row = (page, label) => page.getByRole("button", { name: new RegExp(`^${label}`) });
const reviewDesk = (student) => `/staff/students/${student.id}?section=documents`;

const keptFileCount = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open("overseas-outbox");
        opening.onsuccess = () => {
          const counting = opening.result.transaction("files").objectStore("files").count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );

test("Acceptance 5: oversize upload blocked", async ({ people, open }) => {
  const { student } = await people.pair();
  const page = await open(student, "/documents");
  const posts = [];
  page.on("request", (request) => request.method() === "POST" && posts.push(request.url()));

  await row(page, "Passport Not added").click();
  await expectAccessible(page);
  await chooseFile(page, pdfFile(12 * 2 ** 20));
  await expect(page.getByText("That file is too large. The limit is 10 MB.")).toBeVisible();

  await chooseFile(page, new File(["<html>"], "passport.pdf", { type: "application/pdf" }));
  await expect(page.getByText("That file is not a PDF, JPEG, PNG or HEIC.")).toBeVisible();

  expect(posts.filter((url) => url.endsWith("/documents"))).toEqual([]);
  expect(await documentsOf(student)).toEqual([]);
});

test("Acceptance 6: document rejection and re-upload", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  const first = await upload(student, STATEMENT);
  const phone = await open(student, "/documents");
  await expect(row(phone, "Bank statement")).toContainText("Pending");
  const desk = await open(counsellor, reviewDesk(student), DESK);

  await button(desk, "Reject").click();
  await desk.getByRole("textbox", { name: "Reason" }).fill("      ");
  await button(desk, "Reject document").click();
  await expect(desk.getByText("Say what to fix, in at least 5 characters")).toBeVisible();
  await expectAccessible(desk);
  await desk.getByRole("textbox", { name: "Reason" }).fill("The <b>last</b> page is missing");
  await button(desk, "Reject document").click();

  await expect(phone.getByText("A document has been reviewed")).toBeVisible();
  await expect(row(phone, "Bank statement")).toContainText("The <b>last</b> page is missing");
  await expectAccessible(phone);
  await button(phone, "Re-upload Bank statement").click();
  await chooseFile(phone, pdfFile(3000, "All pages.pdf"));
  await button(phone, "Upload").click();

  await expect(row(phone, "Bank statement")).toContainText("Pending");
  expect(await documentsOf(student)).toMatchObject([
    { ...STATEMENT, status: "pending", name: "All pages.pdf", replaces_id: first.id },
    { id: first.id, status: "rejected" },
  ]);
  await row(phone, "Bank statement").click();
  await expect(phone.getByRole("dialog")).toContainText(/History.*page is missing.*Rejected/);
  await expectAccessible(phone);

  await expect(desk.getByText("Replaces one that was rejected")).toBeVisible();
  await expectAccessible(desk);
  await button(desk, "Verify").click();
  await button(desk, "Verify document").click();
  await expect(desk.getByText("Nothing to review")).toBeVisible();
  await expect(button(phone, "Upload a new version")).toBeVisible();
  await expect(button(phone, "Delete")).toHaveCount(0);
});

test("an upload made offline survives a restart and arrives once", async ({ people, open }) => {
  const { student } = await people.pair();
  const page = await open(student, "/documents", INSTALLED);
  await expect(row(page, "Passport Not added")).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).join().includes('"documents"'));
  await goOffline(page);

  const file = pdfFile(200_000, "पासपोर्ट.pdf");
  for (const label of ["Passport Not added", "English test report"]) {
    await row(page, label).click();
    await chooseFile(page, file);
    await button(page, "Upload when online").click();
  }
  await button(page, "Cancel upload of English test report").click();
  await expect.poll(() => keptFileCount(page)).toBe(1);
  await page.reload();
  await expect(row(page, "Passport Queued")).toBeVisible();
  await expectAccessible(page);

  await goOnline(page);
  await expect(row(page, "Passport Pending")).toBeVisible();
  const documents = await documentsOf(student);
  expect(documents).toMatchObject([{ type: "passport", name: file.name }]);
  const served = await student.attempt(getDocumentFile, { params: { id: documents[0].id } });
  expect(Buffer.from(await file.arrayBuffer()).equals(served.body)).toBe(true);
  await expect.poll(() => keptFileCount(page)).toBe(0);
});

test("a refused upload says why, and waits to be discarded", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  const { id } = await review(counsellor, await upload(student), "Too blurred");
  const page = await open(student, "/documents");
  await button(page, "Re-upload Passport").click();
  await goOffline(page);
  await chooseFile(page, pdfFile());
  await button(page, "Upload when online").click();
  await upload(student, { replaces_id: id });

  await goOnline(page);
  await expect(row(page, "Passport Not uploaded")).toContainText("A newer version");
  await button(page, "Discard Passport").click();
  await expect(row(page, "Passport Not uploaded")).toHaveCount(0);
  await expect(row(page, "Passport Pending")).toBeVisible();
});

test("a large photo is shrunk, named, previewed and deleted", async ({ people, open }) => {
  const { student } = await people.pair();
  const page = await open(student, "/documents");
  await button(page, "Add another document").click();
  const photo = new File([await photoFile(), new Uint8Array(11 * 2 ** 20)], "IMG_7.JPG", {
    type: "image/jpeg",
  });
  await chooseFile(page, photo, "Photo library");
  await button(page, "Upload").click();
  await expect(page.getByText("Say what this document is")).toBeVisible();
  await page.getByRole("textbox", { name: "What is it?" }).fill("Reference letter");
  await button(page, "Academic").click();
  await button(page, "Upload").click();

  await row(page, "Reference letter Pending").click();
  const [document] = await documentsOf(student);
  expect(document).toMatchObject({ category: "academic", name: "IMG_7.jpg" });
  expect(document.size_bytes).toBeLessThan(100_000);

  await button(page, "Delete").click();
  await button(page, "Delete document").click();
  await expect(row(page, "Reference letter")).toHaveCount(0);
  expect(await documentsOf(student)).toEqual([]);
});

test("a long screenshot stays readable, and a HEIC needs no type", async ({ people, open }) => {
  const { student } = await people.pair();
  const page = await open(student, "/documents");
  await row(page, "Passport Not added").click();
  await chooseFile(page, heicFile("IMG_1", "application/octet-stream"), "Photo library");
  await button(page, "Upload").click();
  await expect(row(page, "Passport Pending")).toBeVisible();

  await row(page, "Bank statement").click();
  await chooseFile(page, await longScreenshotFile(), "Photo library");
  await button(page, "Upload").click();
  await row(page, "Bank statement Pending").click({ timeout: 30_000 });
  await row(page, "Preview screenshot.jpg").click();
  const picture = page.getByRole("img", { name: "screenshot.jpg" });
  await expect(picture).toHaveJSProperty("naturalWidth", 720);
  await expect
    .poll(async () => (await picture.boundingBox()).width)
    .toBe(page.viewportSize().width);
  expect((await picture.boundingBox()).height).toBeGreaterThan(4000);
});

test("a cut-off JPEG is called damaged, before and after it is sent", async ({ people, open }) => {
  const { student } = await people.pair();
  const page = await open(student, "/documents");
  await row(page, "Passport Not added").click();
  await chooseFile(page, new File([(await photoFile()).slice(0, -500)], "cut.jpg"));
  await expect(page.getByRole("dialog")).toContainText("This file looks damaged");
  await button(page, "Upload").click();
  await expect(row(page, "Passport Pending")).toContainText("This file looks damaged");
});

test("staff see a HEIC upright, and can read and save a PDF", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  await upload(student, {}, heicFile("IMG_1.jpg", "image/jpeg"));
  await upload(student, STATEMENT);
  const desk = await open(counsellor, reviewDesk(student), DESK);

  await row(desk, "Preview IMG_1.heic").click();
  const picture = desk.getByRole("img", { name: "IMG_1.heic" });
  await expect(picture).toHaveJSProperty("naturalHeight", 128);
  const fitted = (await picture.boundingBox()).height;
  await button(desk, "Zoom in").click();
  await expect.poll(async () => (await picture.boundingBox()).height).toBeGreaterThan(fitted * 1.5);
  await expectAccessible(desk);
  await desk.keyboard.press("Escape");

  await row(desk, "Preview statement.pdf").click();
  await expect(desk.getByTitle("statement.pdf").or(button(desk, "Open PDF"))).toBeVisible();
  const [saved] = await Promise.all([
    desk.waitForEvent("download"),
    button(desk, "Download").click(),
  ]);
  expect(saved.suggestedFilename()).toBe("statement.pdf");
});

test("an application brings its visa papers, and leads to them", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  await review(counsellor, await upload(student, STATEMENT), "The last page is missing");
  const page = await open(student, "/home");
  await page.getByRole("link", { name: /Re-upload bank statement The last page/ }).click();
  await expect(button(page, "Re-upload Bank statement")).toBeVisible();
  await expect(row(page, "TB test certificate")).toHaveCount(0);

  const { items } = await student.call(listInstitutes, { query: { q: "Northfield" } });
  const { id } = await student.call(startApplication, {
    body: { institute_id: items[0].id, course: "MSc Data Science", intake: COMING_INTAKE },
  });
  await expect(row(page, "TB test certificate")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Needed later" })).toBeVisible();

  await page.goto(`/applications/${id}`);
  await page.getByRole("link", { name: /Related documents 1\srejected/ }).click();
  await row(page, "TB test certificate").click();
  await chooseFile(page, pdfFile());
  await button(page, "Upload").click();
  await expect(row(page, "TB test certificate")).toContainText(/For Northfield.*Pending/);
  expect((await documentsOf(student))[0]).toMatchObject({ type: "tb_test", application_id: id });
});

async function withQueuedFile(open, person, path = "/documents") {
  const page = await open(person, path);
  await page.route("**/api/documents", (route) => route.abort());
  await row(page, "Passport Not added").click();
  await chooseFile(page, pdfFile());
  await button(page, "Upload").click();
  await expect.poll(() => keptFileCount(page)).toBe(1);
  return page;
}

test("signing out leaves no queued file in the browser", async ({ people, open }) => {
  const { student } = await people.pair();
  const page = await withQueuedFile(open, student);
  await page.goto("/profile");
  await button(page, "Sign out").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /sign out/i })
    .click();
  await expect.poll(() => keptFileCount(page)).toBe(0);
});

test("a deleted account's queued files leave every device, and an ended sign-in's stay", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const signedOut = await withQueuedFile(open, student);
  const passwords = { current_password: student.password, new_password: student.password };
  await student.call(changePassword, { body: passwords });
  const [live, closed] = [await withQueuedFile(open, student), await withQueuedFile(open, student)];
  await closed.goto("/api/health");
  const desk = await withQueuedFile(open, counsellor, reviewDesk(student));

  await student.call(deleteAccount);
  await expect.poll(() => keptFileCount(desk)).toBe(0);
  await closed.goto("/documents");
  for (const [page, kept] of [
    [live, 0],
    [closed, 0],
    [signedOut, 1],
  ]) {
    await expect(button(page, "Sign in")).toBeVisible();
    await expect.poll(() => keptFileCount(page)).toBe(kept);
  }
});
