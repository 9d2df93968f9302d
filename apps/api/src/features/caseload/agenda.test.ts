import {
  chaseStep,
  chooseOffer,
  editStep,
  markApplicationSeen,
} from "@overseas/domain/applications/endpoints";
import { latestSeq } from "@overseas/domain/applications/history";
import { listAgenda } from "@overseas/domain/caseload/endpoints";
import { beforeEach, expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { deskAt, NOON } from "./testing/desk.ts";

const server = await testServer();
beforeEach(() => server.setClock(NOON));

async function lines(caller, query = {}) {
  const { items } = await caller.call(listAgenda, { query });
  return items.map(({ group, step }) => `${group}: ${step.text}`);
}

/** One student with a step in every group, and a classmate with one in Canada. */
async function season() {
  const desk = await deskAt(server);
  const student = await desk.enrol("Asha Patil");
  server.setClock("2026-11-01T06:00:00Z");
  const application = await desk.apply(student);
  server.setClock(NOON);
  const ask = (text, values) => desk.ask(application, { text, ...values });
  await ask("Marksheet", { due_on: "2027-06-30" });
  await ask("Reference", { due_on: "2027-01-14" });
  const { id } = await ask("Passport");
  await student.call(editStep, { params: { id }, body: { state: "claimed" } });
  await ask("Submit", { due_on: "2027-01-08", owner: "counsellor" });
  await ask("Interview", { due_on: "2027-01-08", due_time: "09:00" });
  await ask("Biometrics", { due_on: "2027-01-05" });
  const classmate = await desk.enrol("Kabir Malhotra");
  await desk.apply(classmate, { ...desk.inCanada, intake: "May 2027", status: "offer_received" });
  return { ...desk, student, application };
}

test("a counsellor gets every unfinished step in its group, and a student their own, never as quiet", async () => {
  const { counsellor, student } = await season();
  const pressing = [
    "overdue: Biometrics",
    "soon: Interview",
    "soon: Submit",
    "to_confirm: Passport",
    "week: Reference",
  ];
  expect(await lines(counsellor)).toEqual([
    ...pressing,
    "quiet: A decision on the application",
    "later: Marksheet",
    "later: Reply to the offer",
  ]);
  expect(await lines(student)).toEqual([
    ...pressing,
    "later: Marksheet",
    "later: A decision on the application",
  ]);
  expect((await student.call(listAgenda)).counts).toMatchObject({
    by_group: { quiet: 0 },
    by_destination: { canada: 0 },
  });
});

test("filters go by who must act now, destination and intake, and a part keeps the counts of both", async () => {
  const { counsellor } = await season();
  expect(await lines(counsellor, { owner: "counsellor" })).toEqual([
    "soon: Submit",
    "to_confirm: Passport",
  ]);
  expect(await lines(counsellor, { destination: "canada" })).toEqual(["later: Reply to the offer"]);
  expect(await lines(counsellor, { intake: "may 27" })).toEqual(["later: Reply to the offer"]);
  expect(await lines(counsellor, { part: "later" })).toHaveLength(2);

  const { items, counts, dates } = await counsellor.call(listAgenda, {
    query: { part: "pressing" },
  });
  expect(items).toHaveLength(6);
  expect(counts.by_group).toEqual({
    overdue: 1,
    soon: 2,
    to_confirm: 1,
    week: 1,
    quiet: 1,
    later: 2,
  });
  expect(dates.map(({ due_on, due_time }) => [due_on, due_time])).toEqual([
    ["2027-01-08", "09:00"],
    ["2027-01-08", null],
    ["2027-01-14", null],
    ["2027-06-30", null],
  ]);
});

test("a step is overdue from the consultancy's midnight", async () => {
  const { counsellor, enrol, apply, ask } = await deskAt(server);
  await ask(await apply(await enrol("Asha")), { text: "Pay", due_on: "2027-01-07" });
  server.setClock("2027-01-07T18:29:00Z");
  expect((await lines(counsellor))[0]).toBe("soon: Pay");
  server.setClock("2027-01-07T18:30:00Z");
  expect((await lines(counsellor))[0]).toBe("overdue: Pay");
});

test("chasing takes a step out of Gone quiet, and a choice waits under To confirm", async () => {
  const { counsellor, student, application, apply } = await season();
  await counsellor.call(chaseStep, { params: { id: application.next_step.id } });
  const { id } = await apply(student, { status: "offer_received" });
  await student.call(chooseOffer, { params: { id }, body: { choice: "decline" } });

  const { items, counts } = await counsellor.call(listAgenda);
  expect(counts.by_group.quiet).toBe(0);
  expect(items.filter((item) => item.application.id === id)).toMatchObject([
    {
      group: "to_confirm",
      application: { offer: { choice: "decline" } },
      student: { id: student.id },
    },
  ]);
});

test("only the steps that came after the student last looked are unseen", async () => {
  const { counsellor, enrol, apply, ask } = await deskAt(server);
  const student = await enrol("Asha");
  const application = await apply(student, { status: "offer_received" });
  const unseen = async () =>
    (await counsellor.call(listAgenda)).items
      .filter((item) => item.unseen)
      .map(({ step }) => step.text);
  expect(await unseen()).toEqual(["Reply to the offer"]);

  const seen = { params: { id: application.id }, body: { seq: latestSeq(application) } };
  await student.call(markApplicationSeen, seen);
  await ask(application, { text: "Passport" });
  expect(await unseen()).toEqual(["Passport"]);
});

test("paging skips no step, though the one at the cursor is finished meanwhile", async () => {
  const { counsellor, enrol, apply } = await deskAt(server);
  const conditions = Array.from({ length: 20 }, (_, index) => ({ text: `Condition ${index}` }));
  for (let count = 0; count < 3; count += 1) {
    await apply(await enrol("Asha"), { status: "offer_received", offer: { conditions } });
  }
  const first = await counsellor.call(listAgenda);
  await counsellor.call(editStep, {
    params: { id: first.items.at(-1).step.id },
    body: { state: "done" },
  });
  const second = await counsellor.call(listAgenda, { query: { cursor: first.next } });
  const ids = [...first.items, ...second.items].map(({ step }) => step.id);
  expect([ids.length, new Set(ids).size, second.next]).toEqual([63, 63, null]);
});
