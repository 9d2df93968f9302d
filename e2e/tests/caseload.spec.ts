import { readFile } from "node:fs/promises";
import { addStep, editStep, listApplications } from "@overseas/domain/applications/endpoints";
import { listStudents } from "@overseas/domain/caseload/endpoints";
import { expect } from "@playwright/test";
import { INSTALLED } from "../harness/browser-options.ts";
import { goOffline } from "../harness/devices.ts";
import { expectAccessible } from "../harness/expect-accessible.ts";
import { BIG_DESK, rowsOf, test } from "./caseload-fixture.ts";
import { button, inDays, input, shown } from "./season-steps.ts";

const WHOLLY = { ratio: 1 };
const tab = (page, name) => page.getByRole("tab", { name: new RegExp(`^${name}`) });
const title = (page, name) => page.getByRole("heading", { level: 1, name });

async function ask(counsellor, { applicationIds: [id] }, text, due_on?) {
  const body = { text, owner: "student", due_on };
  return (await counsellor.call(addStep, { params: { id }, body })).steps.at(-1);
}

/** Returns a function that tells how many taps the page has had since it was last asked. */
async function countTaps(page) {
  let taps = 0;
  await page.exposeFunction("noteTap", () => (taps += 1));
  await page.evaluate("addEventListener('pointerdown', () => noteTap(), true)");
  return () => [taps, (taps = 0)][0];
}

test("among 100 students, tomorrow's step is on the first screen of both lists", async ({
  caseload,
  open,
}) => {
  const { counsellor, applicants } = caseload;
  await ask(counsellor, applicants[7], "Book biometrics", inDays(-2));
  await ask(counsellor, applicants[82], "Visa interview", inDays(1));
  for (const device of [{}, BIG_DESK]) {
    const page = await open(counsellor, "/", device);
    for (const [name, list] of [
      ["Students", "students"],
      ["Due", "agenda"],
    ] as const) {
      await tab(page, name).click();
      const row = rowsOf(page, list, "Visa interview");
      await expect(row).toBeInViewport(WHOLLY);
      await expect(row).toContainText(new RegExp(`${applicants[82].name}.*Tomorrow`));
      await expectAccessible(page);
    }
  }
});

test("a desk shows 12 students and 6 applications; an offer takes 5 taps at most, and accepting it 4", async ({
  caseload,
  open,
}) => {
  const { student, name } = caseload.applicants[0];
  const desk = await open(caseload.counsellor, "/staff/students", BIG_DESK);
  const { items } = await student.call(listApplications);
  const application = (index) => button(desk, new RegExp(`^${items[index].institute.name}`));
  await expect(rowsOf(desk, "students").nth(11)).toBeInViewport(WHOLLY);
  const taps = await countTaps(desk);

  await rowsOf(desk, "students", name).click();
  expect(items).toHaveLength(6);
  for (const index of items.keys()) await expect(application(index)).toBeInViewport(WHOLLY);
  await application(3).click();
  await button(desk, "Move status").first().click();
  await input(desk, "Reply by").click();
  await input(desk, "Reply by").fill(inDays(4));
  await button(desk, "Move to Offer received").click();
  await expect(rowsOf(desk, "students", name)).toContainText("Reply to the offer");
  expect(taps()).toBeLessThanOrEqual(5);

  await button(desk, "Move status").first().click();
  await button(desk, "Tick all").click();
  await button(desk, "Accept and withdraw 5").click();
  await expect(application(3)).toContainText("Offer accepted");
  expect(taps()).toBeLessThanOrEqual(4);
  const statuses = (await student.call(listApplications)).items.map(({ status }) => status);
  expect(statuses.sort()).toEqual(["offer_accepted", ...Array(5).fill("withdrawn")]);
});

test("confirming a step is one tap, and a second tap does not reach the next row", async ({
  caseload,
  open,
}) => {
  const { counsellor, applicants } = caseload;
  const phone = await open(counsellor, "/staff/due");
  for (const [index, text] of [
    [40, "Pay the fee"],
    [41, "Sign the form"],
  ] as const) {
    const { id } = await ask(counsellor, applicants[index], text);
    await applicants[index].student.call(editStep, { params: { id }, body: { state: "claimed" } });
  }
  await expect(rowsOf(phone, "agenda", "Sign the form")).toBeVisible();
  await button(rowsOf(phone, "agenda", "Pay the fee"), "Confirm").dblclick({ delay: 150 });

  await expect(rowsOf(phone, "agenda", "Pay the fee")).toHaveCount(0);
  const stateOf = async (index) =>
    (await applicants[index].student.call(listApplications)).items
      .flatMap(({ steps }) => steps)
      .find(({ text }) => /fee|form/.test(text)).state;
  expect([await stateOf(40), await stateOf(41)]).toEqual(["done", "claimed"]);
});

test("Next walks in order past the first page, and past a student who was just settled", async ({
  caseload,
  open,
}) => {
  const { counsellor } = caseload;
  const first = await counsellor.call(listStudents);
  const second = await counsellor.call(listStudents, { query: { cursor: first.next } });
  const [settled, ...following] = [...first.items, ...second.items].slice(27, 33);
  const phone = await open(counsellor, "/staff/students");
  await expect(rowsOf(phone, "students").first()).toBeVisible();
  await phone.goto(`/staff/students/${settled.id}`);
  await expect(title(phone, settled.full_name)).toBeVisible();
  await expect(shown(phone, "Send the final marksheet")).toBeVisible();

  const refetched = phone.waitForResponse(/\/api\/students(\?|$)/);
  await counsellor.call(editStep, {
    params: { id: settled.pressing.step.id },
    body: { state: "done" },
  });
  await refetched;
  for (const { full_name } of following) {
    await button(phone, "Next student").click();
    await expect(title(phone, full_name)).toBeVisible();
  }
  await button(phone, "Back").click();
  await expect(title(phone, "Your students")).toBeVisible();
});

test("both lists scroll to their end with a bounded number of rows mounted", async ({
  caseload,
  open,
}) => {
  const desk = await open(caseload.counsellor, "/staff/students", BIG_DESK);
  async function scrollThrough(list, length) {
    const seen = new Set();
    await desk.getByTestId(list).hover();
    await expect(async () => {
      const mounted = await rowsOf(desk, list).allTextContents();
      test.expect.soft(mounted.length).toBeLessThan(list === "agenda" ? 120 : 100);
      for (const text of mounted) seen.add(text);
      await desk.mouse.wheel(0, 600);
      expect(seen.size).toBeGreaterThanOrEqual(length);
    }).toPass({ intervals: [150], timeout: 90_000 });
  }
  await scrollThrough("students", 100);
  await tab(desk, "Due").click();
  await button(desk, /^Later, or with no date/).click();
  await scrollThrough("agenda", 500);
});

test("first opened offline, both lists and a student show, and a search reads the saved list", async ({
  caseload,
  open,
}) => {
  const { counsellor, applicants } = caseload;
  await ask(counsellor, applicants[55], "Medical test", inDays(0));
  const phone = await open(counsellor, "/staff/inbox", INSTALLED);
  await phone.waitForFunction(
    () => Object.values(localStorage).join().split("Medical test").length > 2,
  );
  await goOffline(phone);
  await phone.goto("/staff/students");

  await phone.getByRole("searchbox").fill(applicants[55].name);
  await expect(shown(phone, "These are from the saved list")).toBeVisible();
  await rowsOf(phone, "students").click();
  await expect(button(phone, `Call ${applicants[55].name}`)).toBeVisible();
  await tab(phone, "Due").click();
  await button(phone, "Students’").click();
  await expect(rowsOf(phone, "agenda", "Medical test")).toBeVisible();
});

test("a filter shows the application that matched, and the export holds the same ones", async ({
  caseload,
  open,
}) => {
  const desk = await open(caseload.counsellor, "/staff/students", BIG_DESK);
  const { student, name } = caseload.applicants[93];
  const [{ institute }] = (await student.call(listApplications)).items;
  await desk.getByRole("searchbox").fill(`${name} ${institute.name}`);
  await button(desk, "Status").click();
  await button(desk, /^Submitted\s*1 student/).click();
  await expect(rowsOf(desk, "students")).toContainText([`Submitted · ${institute.name}`]);

  const download = desk.waitForEvent("download");
  await button(desk, /^Export/).click();
  const [, ...lines] = (await readFile(await (await download).path(), "utf8")).trim().split("\r\n");
  expect(lines).toEqual([expect.stringMatching(new RegExp(`${name}.*${institute.name}`))]);
});
