import { randomUUID } from "node:crypto";
import { documentsOf, review } from "@overseas/api/testing/document-steps";
import { pdfFile } from "@overseas/api/testing/sample-files";
import { listApplications, moveApplication } from "@overseas/domain/applications/endpoints";
import { expect } from "@playwright/test";
import { INSTALLED, SMALL_PHONE } from "../harness/browser-options.ts";
import { chooseFile } from "../harness/choose-file.ts";
import { goOffline, goOnline } from "../harness/devices.ts";
import { test } from "../harness/test.ts";
import { bubbleOf, say, threadOf, write } from "../harness/thread-page.ts";
import { field, press, signInByForm } from "./account-steps.ts";
import { INTAKE } from "./season-steps.ts";

const QUESTION = "क्या जमा राशि वापस मिलेगी?";

test("a student goes from sign-up to visa granted, on a small phone and a bad connection", async ({
  people,
  open,
}) => {
  test.slow();
  const counsellor = await people.counsellor();
  const account = { email: `${randomUUID()}@example.com`, password: "correct horse" };
  const page = await open(null, "/", { ...SMALL_PHONE, ...INSTALLED });
  const network = await page.context().newCDPSession(page);
  await network.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 400,
    downloadThroughput: 200_000,
    uploadThroughput: 90_000,
  });

  const follow = (name) => page.getByRole("link", { name }).click();
  const openTab = (name) => page.getByRole("tab", { name }).click();
  const see = (text) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

  await test.step("signs up", async () => {
    await follow("Create account");
    await see("Step 1 of 2");
    await signInByForm(page, account, "Continue");
    await field(page, "Full name").fill("Nisha Verma");
    await field(page, "Phone number").fill("98765 43210");
    await field(page, "Home branch").selectOption(counsellor.profile.branch_id);
    await press(page, "Finish");
    await see("Start with an eligibility check");
  });
  const student = await people.signIn(account.email, account.password);

  async function move(to_status, note) {
    const [{ id, status }] = (await student.call(listApplications)).items;
    await counsellor.call(moveApplication, {
      params: { id },
      body: { from_status: status, to_status, note },
    });
  }

  await test.step("checks eligibility, and loses nothing when the save finds no signal", async () => {
    await follow("Check my eligibility");
    await field(page, "Highest education").selectOption("bachelors");
    await field(page, "Grade percentage").fill("72");
    await field(page, "Year of passing").fill(String(new Date().getFullYear() - 1));
    await field(page, "Study gap in years").fill("0");
    await field(page, "English test").selectOption("IELTS");
    await field(page, "IELTS score").fill("6.5");
    await field(page, "Target level").selectOption("PG");
    await goOffline(page);
    await press(page, "Save and check eligibility");
    await see(/connection/);
    await goOnline(page);
    await expect(page.getByText(/^Offline/)).toHaveCount(0);
    await press(page, "Save and check eligibility");
    await see("Where can I go?");
  });

  await test.step("starts an application from the shortlist", async () => {
    await follow("See matching institutes");
    await page.getByRole("combobox", { name: "Destination" }).selectOption("uk");
    await page.getByLabel("Yearly budget in GBP").fill("20,000");
    await press(page, "Find matches");
    await page
      .getByRole("button", { name: /^Start an application to/ })
      .first()
      .click();
    await field(page, "Course").fill("MSc Computing");
    await field(page, "Intake").fill(INTAKE);
    await press(page, "Start the draft");
    await see("Review and submit the application");
    await page.goBack();
    await expect(page).toHaveURL(/\/shortlist/);
    await page.goForward();
    await page.reload();
    await see("Draft · 1 of 6");
  });

  await test.step("watches it move, and catches up on what a dead spot hid", async () => {
    await move("submitted");
    await see("Submitted · 2 of 6");
    await goOffline(page);
    await move("offer_received", "Conditional on your final marks");
    await see(/^Offline/);
    await goOnline(page);
    await see("Conditional on your final marks");
  });

  await test.step("asks about the offer with no signal, and is answered", async () => {
    await follow("Ask about this application");
    await see("No messages yet");
    await goOffline(page);
    await write(page, QUESTION);
    await expect(bubbleOf(page, QUESTION)).toContainText("Queued");
    await goOnline(page);
    await expect(bubbleOf(page, QUESTION)).toContainText("Sent");
    await say(counsellor, student, "Yes, in full.");
    await see("Yes, in full.");
    expect((await threadOf(student)).items).toHaveLength(2);

    await page.goBack();
    await press(page, "Choose this offer");
    await see("You chose this offer");
    await move("offer_accepted");
    await see("Upload the visa documents");
  });

  await test.step("uploads a statement, and replaces it once it is rejected", async () => {
    async function uploadFrom(opener) {
      await press(page, opener);
      await chooseFile(page, pdfFile(2000, "statement.pdf"));
      await press(page, "Upload");
      await expect(page.getByRole("button", { name: /^Bank statement/ })).toContainText("Pending");
      return (await documentsOf(student)).find(({ status }) => status === "pending");
    }
    await follow(/^Related documents/);
    await review(counsellor, await uploadFrom(/^Bank statement/), "The last page is missing");
    await see("The last page is missing");
    await review(counsellor, await uploadFrom("Re-upload Bank statement"));
    await expect(page.getByRole("button", { name: /^Bank statement/ })).toContainText("Verified");
  });

  await test.step("gets the visa, and still has the news after a restart offline", async () => {
    await page.goto("/home");
    await move("visa_filed");
    await see("Visa filed · 5 of 6");
    await move("visa_granted", "Congratulations, Nisha!");
    await see("Visa granted · 6 of 6");
    await see("Congratulations on your visa");
    await expect(page.getByRole("link", { name: /^Add \w+ documents?/ })).toHaveCount(0);
    await page.waitForFunction(() =>
      JSON.stringify(localStorage).includes("Congratulations, Nisha"),
    );
    await goOffline(page);
    await page.reload();
    await openTab("Applications");
    await follow(/Visa granted/);
    await see("Congratulations, Nisha!");
    await press(page, "Back");
    await expect(page).toHaveTitle("Applications · Overseas");
  });
});
