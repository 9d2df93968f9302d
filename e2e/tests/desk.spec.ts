import { deleteAccount } from "@overseas/domain/accounts/endpoints";
import { addStep, editStep } from "@overseas/domain/applications/endpoints";
import { expect } from "@playwright/test";
import { DESK } from "../harness/browser-options.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";
import { composerOf, say, threadOf } from "../harness/thread-page.ts";
import { rowsOf } from "./caseload-fixture.ts";
import { apply, button, inDays, input, shown } from "./season-steps.ts";

/** Presses Tab, at most `presses` times, until `target` has the focus. */
async function tabTo(page, target, presses, key = "Tab") {
  await expect(target).toBeVisible();
  const hasFocus = () => target.evaluate((element) => element === document.activeElement);
  for (let count = 0; count < presses && !(await hasFocus()); count += 1)
    await page.keyboard.press(key);
  await expect(target).toBeFocused();
}

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test("a counsellor clears Due and their students by keyboard alone", async ({ people, open }) => {
  // Nobody else's test takes this counsellor's branch, so the lists hold these two.
  const counsellor = await people.signIn("counsellor2@example.com");
  const student = await people.student(counsellor, "Ira Applicant");
  const asker = await people.student(counsellor, "Dev Asker");
  const { params, stored } = await apply({ student, counsellor });
  const toSubmit = { id: (await stored()).next_step.id };
  await counsellor.call(editStep, { params: toSubmit, body: { due_on: inDays(0) } });
  for (const text of ["Pay the fee", "Sign the form"]) {
    const { steps } = await counsellor.call(addStep, { params, body: { text, owner: "student" } });
    await student.call(editStep, { params: { id: steps.at(-1).id }, body: { state: "claimed" } });
  }
  await say(asker, asker, "Which documents do I need?");

  const desk = await open(counsellor, "/staff/due", DESK);
  const step = (text) => rowsOf(desk, "agenda", text).getByRole("link");
  await expect(desk.getByRole("tab", { name: "Due, 3 new" })).toBeVisible();
  await tabTo(desk, step("Review and submit"), 14);
  await press(desk, "ArrowDown", "ArrowRight", "ArrowRight", "Enter");
  await expect(step("Sign the form")).toBeFocused();
  await press(desk, "ArrowRight", "ArrowRight", "Enter");
  await expect(step("Review and submit")).toBeFocused();

  await tabTo(desk, desk.getByRole("tab", { name: "Students" }), 14, "Shift+Tab");
  await press(desk, "Enter");
  await expect(shown(desk, "2 of 2 need you today")).toBeVisible();
  await tabTo(desk, button(desk, /^Ira Applicant/), 14);
  await press(desk, "ArrowDown");
  await expect(button(desk, /^Dev Asker 1 unread Awaits your reply/)).toBeFocused();
  await press(desk, "ArrowUp", "Enter");
  await tabTo(desk, button(desk, "Move status").first(), 14);
  await press(desk, "Enter");
  await tabTo(desk, button(desk, "Move to Submitted"), 10);
  await press(desk, "Enter");
  await expect(shown(desk, "1 of 2 needs you today")).toBeVisible();

  await tabTo(desk, button(desk, "Next student"), 14, "Shift+Tab");
  await press(desk, "Enter");
  await expect(shown(desk, "Which documents do I need?")).toBeVisible();
  await expectAccessible(desk);
  await tabTo(desk, composerOf(desk), 14);
  await desk.keyboard.type("Your passport and marksheets.");
  await press(desk, "Enter");
  await expect(shown(desk, "Nobody needs you today")).toBeVisible();
  await button(desk, "Next student").press("Enter");
  await expect(shown(desk, "That is the end of the list")).toBeVisible();
});

test("Remind opens a message tied to the application, and Back returns to Due", async ({
  people,
  open,
}) => {
  const { student, counsellor, params } = await apply(await people.pair(), {
    status: "offer_received",
    offer: { reply_by: inDays(1) },
  });
  const desk = await open(counsellor, "/staff/due", DESK);
  await rowsOf(desk, "agenda", student.profile.full_name)
    .getByRole("link", { name: "Remind" })
    .click();
  await expect(composerOf(desk)).toHaveValue(/Northfield.*Reply to the offer/);
  await button(desk, "Send").click();
  await expect.poll(async () => (await threadOf(student)).items).toMatchObject([{ about: params }]);
  await button(desk, "Back").click();
  await expect(desk.getByRole("heading", { name: "Today and tomorrow" })).toBeVisible();
});

test("a private note is written, corrected and deleted", async ({ people, open }) => {
  const { student, counsellor } = await people.pair();
  const phone = await open(counsellor, `/staff/students/${student.id}?section=notes`);
  await button(phone, "Write a note").click();
  await button(phone, "Save note").click();
  await expect(input(phone, "Note")).toHaveAccessibleDescription(/Write the note/);
  await input(phone, "Note").fill("Her father decides");
  await button(phone, "Save note").click();
  await expect(phone.getByRole("tab", { name: "Private notes 1" })).toBeInViewport();
  await expectAccessible(phone);

  await button(phone, /^Edit the note/).click();
  await input(phone, "Note").fill("Her mother decides");
  await button(phone, "Save note").click();
  await expect(shown(phone, "you · edited")).toBeVisible();
  await button(phone, /^Delete the note/).click();
  await button(phone, "Delete note").click();
  await expect(shown(phone, "No private notes")).toBeVisible();
});

test("an open student who deletes their account is gone, and the page says why", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const desk = await open(counsellor, `/staff/students/${student.id}`, DESK);
  await expect(desk.getByRole("heading", { name: student.profile.full_name })).toBeVisible();
  await student.call(deleteAccount);
  await expect(shown(desk, /handed over .* or have deleted their account/)).toBeVisible();
  await expect(desk.getByText(student.profile.full_name)).toHaveCount(0);
});

test("on a phone, Back from a linked student leads to the list", async ({ people, open }) => {
  const { student, counsellor } = await people.samples();
  const phone = await open(counsellor, `/staff/students/${student.id}?section=advice`);
  await expect(phone.getByRole("tab", { name: "Advice", selected: true })).toBeInViewport();
  await expectAccessible(phone);
  await button(phone, "Back").click();
  await expect(phone.getByRole("heading", { name: "Your students" })).toBeVisible();
});
