import {
  listApplications,
  moveApplication,
  setNextStep,
  startApplication,
} from "@overseas/domain/applications/endpoints";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import { expect } from "@playwright/test";
import { DESK, INSTALLED, SMALL_PHONE } from "../harness/browser-options.ts";
import { goOffline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";

/** A student whose application to Northfield has been through `statuses`. */
async function applicant(people, ...statuses) {
  const { student, counsellor } = await people.pair();
  const { items } = await student.call(listInstitutes, { query: { q: "Northfield" } });
  let application = await student.call(startApplication, {
    body: { institute_id: items[0].id, course: "MSc Data Science", intake: "Sep 2027" },
  });
  const params = { id: application.id };
  const move = async (to_status, note) => {
    const [{ status }] = (await student.call(listApplications)).items;
    application = await counsellor.call(moveApplication, {
      params,
      body: { from_status: status, to_status, note },
    });
  };
  for (const status of statuses) await move(status);
  return {
    student,
    counsellor,
    params,
    move,
    path: `/applications/${params.id}`,
    deskPath: `/staff/students/${student.id}`,
  };
}

const button = (page, name) => page.getByRole("button", { name, exact: true });
const entry = (page, text) =>
  page.getByRole("list", { name: "Timeline" }).getByRole("listitem").filter({ hasText: text });

test("Acceptance 7: status change recorded", async ({ people, open }) => {
  const { student, counsellor, path, deskPath } = await applicant(people, "submitted");
  const phone = await open(student, path);
  await expect(entry(phone, "Submitted")).toContainText(counsellor.profile.full_name);
  const desk = await open(counsellor, deskPath, DESK);

  await button(desk, "Move status").click();
  await desk.getByRole("textbox", { name: "Note" }).fill("Conditional on <b>60%</b>. Well done!");
  await expectAccessible(desk);
  await button(desk, "Move to Offer received").click();

  const offer = entry(phone, "Offer received");
  await expect(offer).toContainText("Conditional on <b>60%</b>. Well done!");
  await expect(offer).toContainText(/New.*Today, \d\d:\d\d/);
  await expect(
    phone.getByText("Accept the offer and pay the deposit").filter({ visible: true }),
  ).toBeVisible();
  await expectAccessible(phone);
});

test("a student starts, edits and discards a draft, and their counsellor sees each step", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const desk = await open(counsellor, `/staff/students/${student.id}`, DESK);
  const phone = await open(student, "/applications");
  await button(phone, "Start an application").click();
  await phone.getByRole("searchbox").fill("leeds northf");
  await expectAccessible(phone);
  await phone.getByRole("button", { name: /Northfield University/ }).click();

  await phone.getByRole("textbox", { name: "Course" }).fill("MSc Data Science");
  await button(phone, "Start the draft").click();
  await expect(phone.getByText("Enter the intake, such as Sep 2027")).toBeVisible();
  await expect(phone.getByRole("textbox", { name: "Course" })).toHaveValue("MSc Data Science");
  await phone.getByRole("textbox", { name: "Intake" }).fill("Sep 2027");
  await expectAccessible(phone);
  await button(phone, "Start the draft").evaluate((start) => [start.click(), start.click()]);

  await expect(entry(phone, "Draft")).toContainText("you");
  await expect(desk.getByText("MSc Data Science · Sep 2027")).toBeVisible();
  expect((await student.call(listApplications)).items).toHaveLength(1);

  await button(phone, "Edit draft").click();
  await phone.getByRole("textbox", { name: "Course" }).fill("MSc Statistics");
  await button(phone, "Save changes").click();
  await expect(desk.getByText("MSc Statistics · Sep 2027")).toBeVisible();

  await button(phone, "Discard").click();
  await button(phone, "Discard draft").click();
  await expect(phone.getByText("No applications yet")).toBeVisible();
  await expect(desk.getByText("No applications yet")).toBeVisible();
});

test("a start whose reply is lost, tried again, makes one draft", async ({ people, open }) => {
  const { student } = await people.pair();
  const phone = await open(student, "/home", SMALL_PHONE);
  await button(phone, "I know where to apply").click();
  await phone.getByRole("button", { name: /Aldermoor/ }).click();
  await phone.getByRole("textbox", { name: "Course" }).fill("BEng");
  await phone.getByRole("textbox", { name: "Intake" }).fill("Jan 2028");
  await phone.route(
    "**/api/applications",
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 502, body: "Bad gateway" });
    },
    { times: 1 },
  );
  await button(phone, "Start the draft").click();
  await expect(phone.getByRole("dialog").getByRole("alert")).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    await button(phone, "Start the draft").click({ timeout: 1000 });
    await expect(entry(phone, "Draft")).toBeVisible({ timeout: 2000 });
  }).toPass();
  expect((await student.call(listApplications)).items).toHaveLength(1);
});

test("New stays on Home until the student has looked", async ({ people, open }) => {
  const { student, move } = await applicant(people);
  const phone = await open(student, "/home");
  const card = phone.getByRole("link", { name: /Northfield University/ });
  await expect(card).toContainText("Draft · 1 of 6");
  await expect(card).not.toContainText("New");
  await move("submitted");
  await expect(card).toContainText(/Submitted · 2 of 6\s*New/);
  await expectAccessible(phone);
  await card.click();
  await expect(entry(phone, "Submitted")).toContainText("New");
  await button(phone, "Back").click();
  await expect(card).not.toContainText("New");
});

test("a step goes to the student and comes back, with no move", async ({ people, open }) => {
  const { student, counsellor, path, deskPath } = await applicant(people, "submitted");
  const desk = await open(counsellor, deskPath, DESK);
  const phone = await open(student, path);
  await button(desk, "Set next step").click();
  await desk.getByRole("textbox", { name: "What happens next" }).fill("Send your final marksheet");
  await desk.getByLabel("Who owes it").selectOption("student");
  await desk.getByLabel("Due date").fill("2026-01-05");
  await expectAccessible(desk);
  await button(desk, "Set the step").click();

  const row = desk.getByRole("button", { name: new RegExp(`^${student.profile.full_name}`) });
  await expect(row).toContainText("Step overdue");
  await expect(phone.getByText(/\d+ days overdue/).filter({ visible: true })).toBeVisible();
  await button(phone, "I've done this").click();
  await expect(row).toContainText(/Submitted.*Step to confirm/);
  await expect(button(phone, "I've done this")).toBeHidden();
});

test("a move made elsewhere while the sheet is open is shown, and the choice lapses", async ({
  people,
  open,
}) => {
  const { counsellor, deskPath, move } = await applicant(people, "submitted");
  const desk = await open(counsellor, deskPath);
  await button(desk, "Move status").click();
  await desk.getByRole("textbox", { name: "Note" }).fill("Half-written");
  await move("offer_received");
  await expect(desk.getByText("It is now at Offer received")).toBeVisible();
  await expect(button(desk, "Choose a status")).toBeDisabled();
  await expect(desk.getByRole("textbox", { name: "Note" })).toHaveValue("Half-written");
});

test("a move that loses a race is refused, and the screen shows the winner", async ({
  people,
  open,
}) => {
  const { student, counsellor, deskPath, move } = await applicant(people, "submitted");
  const desk = await open(counsellor, deskPath);
  await button(desk, "Move status").click();
  // The other move lands while this one is on its way.
  await desk.route("**/api/applications/*/status", async (route) => {
    await move("refused");
    await route.continue();
  });
  await button(desk, "Move to Offer received").click();
  await expect(desk.getByText("It is now at Application refused")).toBeVisible();
  expect((await student.call(listApplications)).items[0].status).toBe("refused");
});

test("a refused visa can be taken back, deferred, or tried again at an unlisted institute", async ({
  people,
  open,
}) => {
  const steps = ["submitted", "offer_received", "offer_accepted", "visa_filed", "refused"];
  const { student, counsellor, path, deskPath, move } = await applicant(people, ...steps);
  const phone = await open(student, path);
  const desk = await open(counsellor, deskPath, DESK);
  await expect(entry(phone, "Visa refused")).toBeVisible();

  await button(desk, "Take back last move").click();
  await button(desk, "Go back to Visa filed").click();
  await expect(desk.getByText("Say why you are taking this move back")).toBeVisible();
  await desk.getByRole("textbox", { name: "Reason" }).fill("That letter was another student's");
  await button(desk, "Go back to Visa filed").click();
  await expect(entry(phone, "Visa refused")).toContainText("Taken back");
  await expect(entry(phone, "Back to Visa filed")).toContainText("another student's");

  await button(desk, "Change course or intake").click();
  await desk.getByRole("textbox", { name: "Intake" }).fill("Jan 2028");
  await button(desk, "Save changes").click();
  await expect(entry(phone, "Intake changed")).toContainText("From Sep 2027 to Jan 2028");

  await move("refused");
  await button(desk, "Apply again").click();
  await button(desk, "Change institute").click();
  await button(desk, "Add one that is not listed").click();
  await desk.getByRole("textbox", { name: "Institute name" }).fill("Lakeside Academy");
  await desk.getByRole("textbox", { name: "City" }).fill("Cork");
  await desk.getByLabel("Destination").selectOption("ireland");
  await button(desk, "Add the institute").click();
  await desk.getByRole("textbox", { name: "Intake" }).fill("Sep 2028");
  await button(desk, "Start the draft").click();
  await expect(phone.getByRole("link", { name: /Applied again/ })).toContainText(
    "Lakeside Academy",
  );
});

test("after a restart with no connection, a timeline that was never opened shows, read-only", async ({
  people,
  open,
}) => {
  const { student, counsellor, params, path } = await applicant(people, "submitted");
  await counsellor.call(setNextStep, {
    params,
    body: { text: "Book the interview", owner: "student", due_on: null },
  });
  const phone = await open(student, "/home", INSTALLED);
  await expect(phone.getByText("Book the interview")).toBeVisible();
  await phone.waitForFunction(() => JSON.stringify(localStorage).includes("Book the interview"));
  await goOffline(phone);
  await phone.goto(path);
  await expect(phone.getByText(/^Offline/).filter({ visible: true })).toBeVisible();
  await expect(entry(phone, "Submitted")).toBeVisible();
  await expect(button(phone, "I've done this")).toBeDisabled();
});

test("the dashboard is searched and filtered, and opens a student beside the list", async ({
  people,
  open,
}) => {
  const { counsellor } = await people.samples();
  const desk = await open(counsellor, "/", DESK);
  await expect(desk.getByText(/Pune · \d+ of \d+ are waiting for you/)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, "Status").click();
  await desk
    .getByRole("dialog")
    .getByRole("button", { name: /^Visa granted/ })
    .click();
  await expect(desk.getByRole("button", { name: /^Asha Patil/ })).toBeHidden();
  await desk.getByRole("searchbox").fill("asha");
  await button(desk, "Show everyone").click();
  await desk.getByRole("searchbox").fill("northfield");
  await desk.getByRole("button", { name: /^Asha Patil/ }).press("Enter");
  await expect(desk.getByRole("heading", { name: "Asha Patil" })).toBeVisible();
  await expect(desk.getByRole("searchbox")).toHaveValue("northfield");
  await expectAccessible(desk);
});
