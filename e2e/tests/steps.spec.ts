import { addStep, editStep } from "@overseas/domain/applications/endpoints";
import { expect } from "@playwright/test";
import { DESK } from "../harness/browser-options.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { test } from "../harness/test.ts";
import { apply, button, entry, inDays, input, loseNextReply, shown } from "./season-steps.ts";

const toDo = (page) => page.getByRole("group", { name: "To do" });

async function withSteps(people, ...steps) {
  const applied = await apply(await people.pair(), { status: "submitted" });
  const { counsellor, params } = applied;
  for (const step of steps) {
    await counsellor.call(addStep, { params, body: { owner: "student", ...step } });
  }
  return applied;
}

test("a step is set, claimed, handed back, claimed again and confirmed, and keeps its date", async ({
  people,
  open,
}) => {
  const { student, counsellor, path, deskPath, stored } = await withSteps(people);
  const desk = await open(counsellor, deskPath, DESK);
  const phone = await open(student, path);
  await button(desk, "Add a step").click();
  await input(desk, "What has to be done").fill("Send your marksheet");
  await input(desk, "Due date").fill(inDays(-2));
  await expectAccessible(desk);
  await button(desk, "Add the step").click();
  await expect(shown(desk, "has passed")).toBeVisible();
  await button(desk, "Save it anyway").click();

  const step = button(phone, /^Send your marksheet/);
  await expect(step).toContainText("2 days late");
  await step.click();
  await button(phone, "I've done this").click();
  await expect(step).toContainText("is checking");
  await expectAccessible(phone);

  await button(desk, "Not done").click();
  await button(desk, "Hand it back").click();
  await expect(shown(desk, "Say what is still")).toBeVisible();
  await input(desk, "Reason").fill("Page 2 is missing");
  await button(desk, "Hand it back").click();
  await expect(step).toContainText(/2 days late.*Not done: Page 2 is missing/);

  await loseNextReply(phone, "**/api/steps/*");
  await button(phone, "I've done this: Send your marksheet").click();
  await button(desk, "Confirm").click();
  await expect(entry(phone, "Confirmed")).toContainText("Send your marksheet");
  await expect(phone.getByText("may have been saved")).toBeHidden();
  expect(await stored()).toMatchObject({
    status: "submitted",
    steps: expect.arrayContaining([expect.objectContaining({ state: "done", due_on: inDays(-2) })]),
  });
});

test("Home lists every application's steps by date, and a double tap claims only one", async ({
  people,
  open,
}) => {
  const first = await withSteps(
    people,
    { text: "Write the essay", due_on: inDays(30) },
    { text: "Book the interview", due_on: inDays(1), due_time: "09:00" },
    { text: "Chase the referee", owner: "counsellor", due_on: inDays(0) },
  );
  await apply(first, { q: "Aldermoor", status: "offer_received", offer: { reply_by: inDays(4) } });
  const phone = await open(first.student, "/home");
  await expect(toDo(phone)).toContainText(
    /^Book the interviewTomorrow, 09:00.*Reply to the offerIn 4 days.*Write the essay/,
  );
  await expect(toDo(phone)).not.toContainText("Chase the referee");
  await expectAccessible(phone);

  await button(phone, "I've done this: Book the interview").dblclick({ delay: 80 });
  await expect(toDo(phone)).not.toContainText("Book the interview");
  await expect(phone).toHaveURL(/\/home$/);
  await button(phone, "Undo").first().click();
  await expect(toDo(phone)).toContainText("Book the interview");
});

test("a student abroad counts days by the consultancy's clock, and is told so", async ({
  people,
  open,
}) => {
  const { student } = await withSteps(people, { text: "Pay the fee", due_on: inDays(0) });
  // Whatever the hour, one of these two is on another day than India.
  for (const timezoneId of ["Pacific/Pago_Pago", "Pacific/Kiritimati"]) {
    const phone = await open(student, "/home", { timezoneId });
    await expect(toDo(phone)).toContainText("Pay the feeToday");
    await expect(toDo(phone)).toContainText("consultancy's clock (Kolkata)");
  }
});

test("a step is re-dated without undoing a change to its words, and then dropped", async ({
  people,
  open,
}) => {
  const id = crypto.randomUUID();
  const { counsellor, deskPath, stored } = await withSteps(people, { id, text: "Book biometrics" });
  const desk = await open(counsellor, deskPath);
  await button(desk, /^Book biometrics/).click();
  await input(desk, "Due date").fill(inDays(3));
  await counsellor.call(editStep, { params: { id }, body: { text: "Book biometrics in Pune" } });
  await button(desk, "Save the step").click();
  await expect(entry(desk, "Date changed")).toContainText("From no date to");
  await expect(button(desk, /^Book biometrics in Pune/)).toContainText("In 3 days");

  await button(desk, /^Book biometrics/).click();
  await button(desk, "Drop the step").click();
  await button(desk, "Drop it").click();
  await expect(entry(desk, "Step dropped")).toBeVisible();
  expect((await stored()).steps.at(-1)).toMatchObject({ id, state: "dropped" });
});

test("a phone whose date is wrong still counts from the true day", async ({ people, open }) => {
  const { student } = await withSteps(people, { text: "Pay the fee", due_on: inDays(1) });
  const phone = await open(student, "/home");
  await phone.clock.setSystemTime(inDays(-5));
  await phone.reload();
  await expect(toDo(phone)).toContainText("Pay the feeTomorrow");
});

test("of eleven applications, the one that a link opens has its row in view", async ({
  people,
  open,
}) => {
  const pair = await people.pair();
  for (let count = 1; count <= 10; count++) await apply(pair, { course: `MSc ${count}` });
  const { deskPath } = await apply(pair, { course: "MBA" });
  const desk = await open(pair.counsellor, deskPath);
  await expect(button(desk, /^Northfield.*MBA/)).toBeInViewport({ ratio: 1 });
});
