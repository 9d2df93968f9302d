import { randomUUID } from "node:crypto";
import { updateProfile } from "@overseas/domain/accounts/endpoints";
import { listApplications, startApplication } from "@overseas/domain/applications/endpoints";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import { sendMessage } from "@overseas/domain/messages/endpoints";
import { expect } from "@playwright/test";
import { DESK } from "../harness/browser-options.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";

/** Presses Tab, at most `presses` times, until `target` has the focus. */
async function tabTo(page, target, presses, key = "Tab") {
  await expect(target).toBeVisible();
  const hasFocus = () => target.evaluate((element) => element === document.activeElement);
  for (let count = 0; count < presses && !(await hasFocus()); count += 1)
    await page.keyboard.press(key);
  await expect(target).toBeFocused();
}

test("a counsellor clears their queue by keyboard alone", async ({ people, open }) => {
  // Nobody else's test takes this counsellor's branch, so the queue is these two.
  const counsellor = await people.signIn("counsellor2@example.com");
  const applicant = await people.student(counsellor, "Ira Applicant");
  const asker = await people.student(counsellor, "Dev Asker");
  const [institute] = (await applicant.call(listInstitutes)).items;
  await applicant.call(startApplication, {
    body: { institute_id: institute.id, course: "MBA", intake: "Sep 2027" },
  });
  await asker.call(sendMessage, {
    params: { id: asker.id },
    body: { id: randomUUID(), body: "Which documents do I need?" },
  });
  for (let count = 0; count < 33; count += 1) await people.student(counsellor);

  const desk = await open(counsellor, "/staff/students", DESK);
  const button = (name) => desk.getByRole("button", { name });
  await expect(desk.getByText(/2 of \d+ are waiting for you/)).toBeVisible();
  await tabTo(desk, button(/^Ira Applicant/), 7);
  await desk.keyboard.press("ArrowDown");
  await expect(button(/^Dev Asker/)).toBeFocused();
  await desk.keyboard.press("ArrowUp");
  await desk.keyboard.press("Enter");

  await tabTo(desk, button("Move status"), 8);
  await desk.keyboard.press("Enter");
  await tabTo(desk, button("Move to Submitted"), 8);
  await desk.keyboard.press("Enter");
  await expect(desk.getByText(/1 of \d+ is waiting for you/)).toBeVisible();
  expect((await applicant.call(listApplications)).items[0].status).toBe("submitted");

  await tabTo(desk, button("Next waiting"), 7, "Shift+Tab");
  await desk.keyboard.press("Enter");
  await expect(desk.getByText("Which documents do I need?")).toBeVisible();
  await expectAccessible(desk);
  await tabTo(desk, desk.getByRole("textbox", { name: "Message" }), 12);
  await desk.keyboard.type("Your passport and marksheets.");
  await desk.keyboard.press("Enter");
  await expect(desk.getByText("nobody is waiting for you")).toBeVisible();

  const rows = button(/^Tara Nair/);
  await expect(rows).toHaveCount(30 - 2);
  // A change elsewhere refetches the list while the next page is on its way.
  await desk.route(
    /students\?.*cursor=\w/,
    async (route) => {
      await applicant.call(updateProfile, { body: { full_name: "Ira Renamed" } });
      await button(/^Ira Renamed/).waitFor();
      await route.continue().catch(() => {});
    },
    { times: 1 },
  );
  await button("Show more students").click();
  await expect(rows).toHaveCount(33);
});

test("on a phone, Back from a linked student leads to the list", async ({ people, open }) => {
  const { student, counsellor } = await people.samples();
  const phone = await open(counsellor, `/staff/students/${student.id}?section=profile`);
  await expect(phone.getByRole("heading", { name: "Qualifications" })).toBeVisible();
  await expectAccessible(phone);
  await phone.getByRole("button", { name: "Back" }).click();
  await expect(phone.getByRole("heading", { name: "Your students" })).toBeVisible();
});
