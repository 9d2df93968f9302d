import { NEXT_YEAR } from "@overseas/api/testing/coming-intake";
import {
  addApplicationNote,
  addStep,
  editApplication,
  listApplications,
  moveApplication,
} from "@overseas/domain/applications/endpoints";
import { LISTED_EVENTS } from "@overseas/domain/applications/limits";
import { expect } from "@playwright/test";
import { DESK, INSTALLED, SMALL_PHONE } from "../harness/browser-options.ts";
import { goOffline, goOnline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";
import { apply, button, entry, input, INTAKE, loseNextReply, shown } from "./season-steps.ts";

const LATER_INTAKE = `Jan ${NEXT_YEAR + 1}`;

test("Acceptance 7: status change recorded", async ({ people, open }) => {
  const { student, counsellor, path, deskPath } = await apply(await people.pair(), {
    status: "submitted",
  });
  const phone = await open(student, path);
  await expect(entry(phone, "Submitted")).toContainText(counsellor.profile.full_name);
  const desk = await open(counsellor, deskPath, DESK);

  await button(desk, "Move status").click();
  await input(desk, "Note").fill("Conditional on <b>60%</b>. Well done!");
  await expectAccessible(desk);
  await button(desk, "Move to Offer received").click();

  const offer = entry(phone, "Offer received");
  await expect(offer).toContainText("Conditional on <b>60%</b>. Well done!");
  await expect(offer).toContainText(/New.*Today, \d\d:\d\d/);
  // Nobody gave a date, so none is shown.
  await expect(button(phone, /^Reply to the offer/)).toHaveText("Reply to the offerYou");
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
  await button(phone, /Northfield University/).click();

  await input(phone, "Course").fill("MSc Data Science");
  for (const [intake, problem] of [
    ["", "Enter the intake"],
    ["banana", "Enter a month or term with its year"],
    ["Sep 2019", "That intake has passed"],
  ]) {
    await input(phone, "Intake").fill(intake);
    await button(phone, "Start the draft").click();
    await expect(shown(phone, problem)).toBeVisible();
  }
  await expect(input(phone, "Course")).toHaveValue("MSc Data Science");
  // July is Australia's intake, and not the UK's.
  await expect(button(phone, /^Jul \d{4}/)).toHaveCount(0);
  await button(phone, /^Sep \d{4}/)
    .first()
    .click();
  await expectAccessible(phone);
  await button(phone, "Start the draft").evaluate((start) => [start.click(), start.click()]);

  await expect(entry(phone, "Draft")).toContainText("you");
  await expect(shown(desk, "MSc Data Science · Sep")).toBeVisible();
  expect((await student.call(listApplications)).items).toHaveLength(1);

  await button(phone, "Edit draft").click();
  await input(phone, "Course").fill("MSc Statistics");
  await button(phone, "Change institute").click();
  await button(phone, /Aldermoor/).click();
  await button(phone, "Save changes").click();
  const change = entry(desk, "Institute and course changed");
  await expect(change).toContainText("From Northfield University to Aldermoor");
  await expect(change).toContainText("From MSc Data Science to MSc Statistics");

  await button(phone, "Discard").click();
  await button(phone, "Discard draft").click();
  await expect(shown(phone, "No applications yet")).toBeVisible();
  await expect(shown(desk, "No applications yet")).toBeVisible();
});

test("a start whose reply is lost succeeds, and starting it again opens the same draft", async ({
  people,
  open,
}) => {
  const { student } = await people.pair();
  const phone = await open(student, "/home", SMALL_PHONE);
  async function start(course, intake) {
    await button(phone.getByRole("dialog"), /Aldermoor/).click();
    await input(phone, "Course").fill(course);
    await input(phone, "Intake").fill(intake);
    await button(phone, "Start the draft").click();
    await expect(entry(phone, "Draft")).toBeVisible();
  }
  await button(phone, "I know where to apply").click();
  await loseNextReply(phone, "**/api/applications");
  await start("BEng", INTAKE);

  await phone.goto("/applications");
  await button(phone, "Start an application").click();
  await start("B.Eng", `September ${NEXT_YEAR}`);
  await expect(shown(phone, "already open")).toBeVisible();
  expect((await student.call(listApplications)).items).toHaveLength(1);
});

test("two people edit one draft: other fields merge, and a clash shows both values", async ({
  people,
  open,
}) => {
  const { student, counsellor, params, path, stored } = await apply(await people.pair());
  const phone = await open(student, path);
  await button(phone, "Edit draft").click();
  await input(phone, "Course").fill("MSc Statistics");
  await counsellor.call(editApplication, {
    params,
    body: { course: "MSc AI", intake: LATER_INTAKE },
  });
  await button(phone, "Save changes").click();
  await expect(shown(phone, "This has just changed to “MSc AI”")).toBeVisible();
  await expect(input(phone, "Course")).toHaveValue("MSc Statistics");
  await button(phone, "Save changes").click();
  await expect(phone.getByRole("dialog")).toBeHidden();
  expect(await stored()).toMatchObject({ course: "MSc Statistics", intake: LATER_INTAKE });
});

test("New stays on Home until the student has looked", async ({ people, open }) => {
  const { student, move } = await apply(await people.pair());
  const phone = await open(student, "/home");
  const card = phone.getByRole("link", { name: /^Northfield University.* of 6/ });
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

test("a change made while Move status is open is shown, and the choice lapses", async ({
  people,
  open,
}) => {
  const { student, counsellor, params, deskPath, move } = await apply(await people.pair());
  const desk = await open(counsellor, deskPath);
  await button(desk, "Move status").click();
  await input(desk, "Note").fill("Half-written");

  await student.call(editApplication, { params, body: { course: "MSc Statistics" } });
  await expect(shown(desk, "This has just changed")).toContainText("to MSc Statistics");
  await expect(button(desk, "Choose a status")).toBeDisabled();
  await button(desk, "Submitted").click();
  await expect(button(desk, "Move to Submitted")).toBeEnabled();

  await move("submitted");
  await expect(shown(desk, "It is now at Submitted")).toBeVisible();
  await expect(button(desk, "Choose a status")).toBeDisabled();
  await expect(input(desk, "Note")).toHaveValue("Half-written");
});

test("a move that loses a race is refused, and the screen shows the winner", async ({
  people,
  open,
}) => {
  const { counsellor, deskPath, move, stored } = await apply(await people.pair(), {
    status: "submitted",
  });
  const desk = await open(counsellor, deskPath);
  await button(desk, "Move status").click();
  // The other move lands while this one is on its way.
  await desk.route("**/api/applications/*/status", async (route) => {
    await move("refused");
    await route.continue();
  });
  await button(desk, "Move to Offer received").click();
  await expect(shown(desk, "It is now at Application refused")).toBeVisible();
  expect((await stored()).status).toBe("refused");
});

test("a move whose reply is lost gives one true message, at once or when the signal is back", async ({
  people,
  open,
}) => {
  const { counsellor, params, deskPath, stored } = await apply(await people.pair());
  const desk = await open(counsellor, deskPath);
  await loseNextReply(desk, "**/api/applications/*/status");
  await button(desk, "Move status").click();
  await button(desk, "Move to Submitted").click();
  await expect(shown(desk, "Moved to Submitted")).toBeVisible();
  await expect(desk.getByRole("dialog")).toBeHidden();

  await desk.route("**/api/applications/*/status", async (route) => {
    const request = route.request();
    await goOffline(desk);
    await counsellor.call(moveApplication, { params, body: request.postDataJSON() });
    await route.abort();
  });
  await button(desk, "Move status").click();
  await button(desk, "Move to Offer received").click();
  await expect(desk.getByRole("dialog")).toContainText("may have been saved");
  await goOnline(desk);
  await expect(shown(desk, "Moved to Offer received")).toBeVisible();
  await expect(desk.getByRole("dialog")).toBeHidden();
  expect((await stored()).events).toHaveLength(3);
});

test("a refused visa can be taken back, deferred, or tried again at an unlisted institute", async ({
  people,
  open,
}) => {
  const { student, counsellor, path, deskPath, move } = await apply(await people.pair(), {
    status: "visa_filed",
  });
  await move("refused");
  const phone = await open(student, path);
  const desk = await open(counsellor, deskPath, DESK);
  async function fromMore(name) {
    await button(desk, "More actions").click();
    await button(desk.getByRole("dialog"), name).click();
  }
  await expect(entry(phone, "Visa refused")).toBeVisible();

  await fromMore("Take back last move");
  await button(desk, "Go back to Visa filed").click();
  await expect(shown(desk, "Say why you are taking this move back")).toBeVisible();
  await input(desk, "Reason").fill("That letter was another student's");
  await button(desk, "Go back to Visa filed").click();
  await expect(entry(phone, "Visa refused")).toContainText("Taken back");
  await expect(entry(phone, "Back to Visa filed")).toContainText("another student's");

  await fromMore("Change course or intake");
  await input(desk, "Intake").fill(LATER_INTAKE);
  await button(desk, "Save changes").click();
  await expect(entry(phone, "Intake changed")).toContainText(`From ${INTAKE} to ${LATER_INTAKE}`);

  await move("refused");
  await fromMore("Apply again");
  await button(desk, "Change institute").click();
  await button(desk, "Add one that is not listed").click();
  await input(desk, "Institute name").fill("Lakeside Academy");
  await input(desk, "City").fill("Cork");
  await input(desk, "Destination").selectOption("ireland");
  await button(desk, "Add the institute").click();
  await input(desk, "Intake").fill(INTAKE);
  await button(desk, "Start the draft").click();
  await expect(phone.getByRole("link", { name: /Applied again/ })).toContainText(
    "Lakeside Academy",
  );
});

test("an application is entered at its status, and its refused visa is refiled with the offer", async ({
  people,
  open,
}) => {
  const { student, counsellor } = await people.pair();
  const desk = await open(counsellor, `/staff/students/${student.id}`, DESK);
  await button(desk, "Add application").click();
  await desk.getByRole("dialog").getByRole("searchbox").fill("northfield");
  await button(desk.getByRole("dialog"), /Northfield University/).click();
  await input(desk, "Course").fill("MSc Data Science");
  await input(desk, "Intake").fill(INTAKE);
  await input(desk, "Status").selectOption("visa_filed");
  await input(desk, "Reference").fill("NF-1");
  await button(desk, "Add the application").click();
  await expect(entry(desk, "Visa filed")).toBeVisible();

  await button(desk, "Move status").click();
  await button(desk, "Visa refused").click();
  await button(desk, "Move to Visa refused").click();
  await button(desk, "Refile the visa").click();
  await button(desk, "Refile").click();
  await expect(button(desk, /^Earlier application/)).toContainText("Visa refused");

  const { items } = await student.call(listApplications);
  expect(items.find(({ previous_application_id }) => previous_application_id)).toMatchObject({
    status: "visa_filed",
    offer: { reference: "NF-1" },
  });
});

test("a long timeline is whole when first opened offline, and is fetched only once", async ({
  people,
  open,
}) => {
  const { student, counsellor, params, path } = await apply(await people.pair());
  const remark = (note) => counsellor.call(addApplicationNote, { params, body: { note } });
  for (let count = 1; count <= LISTED_EVENTS + 2; count++) await remark(`Remark ${count}.`);
  const phone = await open(student, "/home", INSTALLED);
  const isStored = (text) =>
    phone.waitForFunction((words) => JSON.stringify(localStorage).includes(words), text);
  await isStored("Remark 1.");

  const asked: string[] = [];
  phone.on("request", (request) => asked.push(new URL(request.url()).pathname));
  await remark("The last word.");
  await isStored("The last word.");
  expect(asked).not.toContain(`/api${path}`);

  await goOffline(phone);
  await phone.goto(path);
  await expect(entry(phone, "Remark")).toHaveCount(LISTED_EVENTS + 2);
  await expect(entry(phone, "The last word.")).toBeVisible();
});

test("after a restart with no connection, an application and the offers show, read-only", async ({
  people,
  open,
}) => {
  const { student, counsellor, params, path } = await apply(await people.pair(), {
    status: "offer_received",
    offer: { tuition: 20_500 },
  });
  await counsellor.call(addStep, {
    params,
    body: { text: "Book the interview", owner: "student" },
  });
  const phone = await open(student, "/home", INSTALLED);
  await expect(shown(phone, "Book the interview")).toBeVisible();
  await phone.waitForFunction(() =>
    ["Book the interview", "per_unit"].every((text) => JSON.stringify(localStorage).includes(text)),
  );
  await goOffline(phone);
  await phone.goto(path);
  await expect(shown(phone, /^Offline/)).toBeVisible();
  await expect(entry(phone, "Submitted")).toBeVisible();
  await expect(button(phone, "I've done this: Book the interview")).toBeDisabled();
  await expect(button(phone, "Choose this offer")).toBeDisabled();
  await phone.getByRole("link", { name: "What the first year costs" }).click();
  await expect(phone.getByRole("group", { name: "First year, about" })).toContainText("lakh");
});
