import { NEXT_YEAR } from "@overseas/api/testing/coming-intake";
import { pdfFile } from "@overseas/api/testing/sample-files";
import { chooseOffer } from "@overseas/domain/applications/endpoints";
import { expect } from "@playwright/test";
import { DESK, SMALL_PHONE } from "../harness/browser-options.ts";
import { chooseFile } from "../harness/choose-file.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";
import { rowsOf } from "./caseload-fixture.ts";
import { apply, button, entry, inDays, input, shown } from "./season-steps.ts";

const offered = (pair, q, offer = {}) => apply(pair, { q, status: "offer_received", offer });

test("an offer's terms and letter reach the student as steps, and can be corrected", async ({
  people,
  open,
}) => {
  const { student, counsellor, path, deskPath } = await apply(await people.pair(), {
    status: "submitted",
  });
  const desk = await open(counsellor, deskPath, DESK);
  await button(desk, "Move status").click();
  await input(desk, "Reply by").fill(inDays(4));
  await input(desk, "Tuition a year").fill("20 lakh");
  await input(desk, "Scholarship a year").fill("4000");
  await input(desk, "Deposit").fill("3,000");
  await input(desk, "Deposit by").fill(inDays(2));
  await button(desk, "Add a condition").click();
  await input(desk, "Condition 1").fill("60% in the final year");
  await button(desk, "Attach the letter").click();
  await chooseFile(desk, pdfFile(2000, "offer.pdf"));
  await button(desk, "Move to Offer received").click();
  // Rupees are not taken for pounds.
  await expect(input(desk, "Tuition a year")).toHaveAccessibleDescription(/Enter an amount/);
  await input(desk, "Tuition a year").fill("£24,500");
  await button(desk, "Move to Offer received").click();
  await expect(desk.getByRole("dialog")).toBeHidden();

  const phone = await open(student, path);
  const card = phone.getByRole("group", { name: "The offer", exact: true });
  await expect(card).toContainText(/1 condition left.*GBP 20,500About ₹[\d.]+ lakh/);
  await expect(button(card, /Offer letter/)).toBeVisible();
  await expect(button(phone, /^Reply to the offer/)).toContainText("In 4 days");
  const deposit = button(phone, /^Pay the GBP 3,000 deposit/);
  await expect(deposit).toContainText("if you choose it · by");
  await expect(deposit).not.toContainText("In 2 days");
  await button(phone, "Choose this offer").click();
  await expect(deposit).toContainText("In 2 days");

  await button(desk, "Edit terms").click();
  await input(desk, "Scholarship a year").fill("5000");
  await button(desk, "Save the terms").click();
  await expect(entry(phone, "Offer terms changed")).toContainText("GBP 5,000, was GBP 4,000");
  await expect(card).toContainText("GBP 19,500");
});

test("a reply date is said back in words, and 31 February is an error that comes into view", async ({
  people,
  open,
}) => {
  const { counsellor, deskPath, stored } = await apply(await people.pair(), {
    status: "submitted",
  });
  const desk = await open(counsellor, deskPath, SMALL_PHONE);
  await button(desk, "Move status").click();
  await input(desk, "Reply by").fill(`${NEXT_YEAR}-11-01`);
  await expect(shown(desk, `1 Nov ${NEXT_YEAR}`)).toBeVisible();
  // The test's browser puts the month first.
  await input(desk, "Reply by").pressSequentially("0231");
  await input(desk, "Note").fill("Well done!");
  await button(desk, "Move to Offer received").click();
  await expect(shown(desk, "incomplete or does not exist")).toBeInViewport();
  expect((await stored()).status).toBe("submitted");
});

test("the student chooses and declines, and the counsellor accepts one and keeps a spare", async ({
  people,
  open,
}) => {
  const pair = await people.pair();
  const declined = await offered(pair, "Aldermoor", { conditions: [{ text: "Send a portfolio" }] });
  const spare = await offered(pair, "Hartsmere");
  const chosen = await offered(pair, "Northfield", { conditions: [{ text: "IELTS 7" }] });
  const phone = await open(pair.student, "/offers");
  await button(phone, "Choose Northfield University").click();
  await button(phone, /^Decline Aldermoor/).click();
  await expect(shown(phone, "You declined it")).toBeVisible();
  await phone.goto("/home");
  await expect(phone.getByRole("group", { name: "To do" })).toContainText("IELTS 7");
  await expect(phone.getByText("Send a portfolio")).toBeHidden();

  const desk = await open(pair.counsellor, chosen.deskPath, DESK);
  const rows = button(desk, /^(Aldermoor|Hartsmere|Northfield)/);
  await button(desk, "Move status").click();
  await expect(desk.getByRole("checkbox", { name: /Aldermoor/ })).toBeChecked();
  const spareBox = desk.getByRole("checkbox", { name: /Hartsmere/ });
  await spareBox.press("Space");
  await expect(button(desk, "Accept and withdraw 2")).toBeVisible();
  await spareBox.click();
  await expectAccessible(desk);
  await button(desk, "Accept and withdraw 1").click();
  await expect(rows).toHaveText([/Withdrawn/, /Offer received/, /Offer accepted/]);
  expect((await declined.stored()).status).toBe("withdrawn");
  expect((await spare.stored()).status).toBe("offer_received");

  await button(desk, "Move status").click();
  await button(desk, "Move to Visa filed").click();
  await expect(desk.getByRole("dialog", { name: "File the visa anyway?" })).toContainText(
    "IELTS 7",
  );
  await button(desk, "Not yet").click();
  expect((await chosen.stored()).status).toBe("offer_accepted");
  await button(desk, "Move to Visa filed").click();
  await button(desk, "File it anyway").click();
  await expect(entry(desk, "Visa filed")).toBeVisible();

  // The spare offer does not hide the visa.
  await chosen.move("visa_granted");
  await expect(shown(phone, "Visa granted · 6 of 6")).toBeVisible();
});

test("a declined offer kept as a spare stays in Due with its date, and asks nothing of the student", async ({
  people,
  open,
}) => {
  const { student, counsellor, params, path } = await offered(await people.pair(), "Northfield", {
    reply_by: inDays(1),
    deposit: 3000,
  });
  await student.call(chooseOffer, { params, body: { choice: "decline" } });
  const desk = await open(counsellor, "/staff/due", DESK);
  const row = rowsOf(desk, "agenda", student.profile.full_name);
  await button(row, "Keep as spare").click();
  await expect(row).toContainText(/Tomorrow.*Move status/);

  const phone = await open(student, path);
  await expect(button(phone, /^Reply to the offer/)).toContainText("keeps it as a spare");
  await expect(button(phone, /^Pay the/)).toBeHidden();
});

test("an acceptance is taken back with its withdrawals, and their dates return", async ({
  people,
  open,
}) => {
  const pair = await people.pair();
  const accepted = await offered(pair, "Northfield");
  await offered(pair, "Aldermoor", { reply_by: inDays(3) });
  const desk = await open(pair.counsellor, accepted.deskPath, DESK);
  const other = button(desk, /^Aldermoor/);
  await button(desk, "Move status").click();
  await desk.getByRole("checkbox", { name: /Aldermoor/ }).click();
  await button(desk, "Accept and withdraw 1").click();
  await expect(other).toContainText("Withdrawn");

  await button(desk, "More actions").click();
  await button(desk, "Take back last move").click();
  await expect(desk.getByRole("checkbox", { name: /Reopen.*Aldermoor/ })).toBeChecked();
  await input(desk, "Reason").fill("The wrong offer");
  await button(desk, "Go back to Offer received").click();
  await expect(other).toContainText(/Offer received.*In 3 days/);
});

test("five offers can be compared at 320 wide, and shared as text", async ({ people, open }) => {
  const pair = await people.pair();
  const names = ["Northfield", "Aldermoor", "Hartsmere", "Ardmoyle", "Fernridge"];
  for (const name of names) await offered(pair, name, { tuition: 20_000 });
  const phone = await open(pair.student, "/offers", {
    ...SMALL_PHONE,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  const totals = phone.getByRole("group", { name: "First year, about" });
  for (const name of names) {
    await totals.getByText(name).scrollIntoViewIfNeeded();
    await expect(totals.getByText(name)).toBeInViewport({ ratio: 1 });
  }
  await expectAccessible(phone);

  await button(phone, "Share your offers").click();
  await expect(shown(phone, "Copied")).toBeVisible();
  const text = await phone.evaluate(() => navigator.clipboard.readText());
  expect(text.match(/^First year, about: ₹/gm)).toHaveLength(5);
  expect(text).toContain("At rates of");
});
