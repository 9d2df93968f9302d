import { randomUUID } from "node:crypto";
import { editStep, moveApplication } from "@overseas/domain/applications/endpoints";
import {
  acknowledgeHandOver,
  exportCaseload,
  getStudent,
  listAgenda,
  listRoster,
  listStudents,
} from "@overseas/domain/caseload/endpoints";
import { markAnswered, sendMessage } from "@overseas/domain/messages/endpoints";
import { beforeEach, expect, test, vi } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { reassignStudents } from "../assignments/assignment.ts";
import { profiles } from "../profiles/tables.ts";
import { deskAt, NOON } from "./testing/desk.ts";

const server = await testServer();
beforeEach(() => server.setClock(NOON));

async function names(counsellor, query = {}) {
  return (await counsellor.call(listStudents, { query })).items.map(({ full_name }) => full_name);
}

function write(student, body = "Any news?") {
  return student.call(sendMessage, {
    params: { id: student.id },
    body: { id: randomUUID(), body },
  });
}

function withdraw(counsellor, { id, status }) {
  const body = { from_status: status, to_status: "withdrawn" };
  return counsellor.call(moveApplication, { params: { id }, body });
}

function addIdleStudents(counsellor, length) {
  const student = { role: "student", counsellor_id: counsellor.id };
  // Namesakes make sure that paging does not lean on the name alone.
  const rows = Array.from({ length }, (_, index) => ({
    ...student,
    full_name: `Idle ${index % 7}`,
  }));
  return server.platform.db.insert(profiles).values(rows);
}

test("students come in the agenda's order, with waits after what is for today", async () => {
  const { counsellor, enrol, apply, ask } = await deskAt(server);
  const due = async (name, due_on) => ask(await apply(await enrol(name)), { due_on });
  server.setClock("2026-11-01T06:00:00Z");
  await apply(await enrol("Quiet"));
  server.setClock(NOON);
  await enrol("Aaron Idle");
  await apply(await enrol("Routine"));
  await due("Next month", "2027-02-10");
  await due("Next week", "2027-01-13");
  await write(await enrol("Wrote first"));
  await write(await enrol("Asked later"));
  const claimant = await enrol("Claimed");
  const { id } = await ask(await apply(claimant), {});
  await claimant.call(editStep, { params: { id }, body: { state: "claimed" } });
  await due("Tomorrow", "2027-01-08");
  await due("Late", "2027-01-05");

  const { items, counts } = await counsellor.call(listStudents);
  expect(items.map(({ full_name, pressing }) => [full_name, pressing?.group])).toEqual([
    ["Late", "overdue"],
    ["Tomorrow", "soon"],
    ["Claimed", "to_confirm"],
    ["Wrote first", "waiting"],
    ["Asked later", "waiting"],
    ["Next week", "week"],
    ["Quiet", "quiet"],
    ["Next month", "later"],
    ["Routine", "later"],
    ["Aaron Idle", undefined],
  ]);
  expect(counts).toMatchObject({ all: 10, for_today: 5 });
});

test("an overdue student who claims the step keeps their place", async () => {
  const { counsellor, enrol, apply, ask } = await deskAt(server);
  const late = await enrol("Late");
  const { id } = await ask(await apply(late), { due_on: "2027-01-05" });
  await ask(await apply(await enrol("Today")), { due_on: "2027-01-07" });
  await late.call(editStep, { params: { id }, body: { state: "claimed" } });
  expect(await names(counsellor)).toEqual(["Late", "Today"]);
});

test("No reply needed ends a student's wait, and leaves the message unread", async () => {
  const { student, counsellor } = await server.pair();
  const params = { id: student.id };
  const { seq, sent_at } = await write(student, "Thanks");
  expect(await counsellor.call(getStudent, { params })).toMatchObject({
    unread_messages: 1,
    pressing: { for: "answer", since: sent_at },
  });
  await counsellor.call(markAnswered, { params, body: { seq } });
  expect(await counsellor.call(getStudent, { params })).toMatchObject({
    unread_messages: 1,
    pressing: null,
  });
});

test("one application must meet every filter, and each choice's count is what it lists", async () => {
  const { counsellor, inCanada, enrol, apply } = await deskAt(server);
  const both = await enrol("Offer in the UK, waiting for Canada");
  await apply(both, { status: "offer_received", intake: "September 2027" });
  await apply(both, { ...inCanada, intake: "Fall '27" });
  await apply(await enrol("Offer in Canada"), { ...inCanada, status: "offer_received" });
  await withdraw(counsellor, await apply(await enrol("Left Canada"), inCanada));
  const roster = async (query) =>
    (await counsellor.call(listRoster, { query })).items.map(({ full_name }) => full_name);

  expect(await roster({ destination: "canada", status: "offer_received" })).toEqual([
    "Offer in Canada",
  ]);
  expect(await roster({ destination: "canada", status: "withdrawn" })).toEqual(["Left Canada"]);
  expect(await roster({ destination: "canada" })).toHaveLength(2);
  expect(await roster({ intake: "09/2027" })).toHaveLength(2);
  expect(
    (await counsellor.call(listStudents, { query: { destination: "canada" } })).counts,
  ).toMatchObject({
    all: 3,
    matching: 2,
    by_status: { submitted: 1, offer_received: 1, withdrawn: 1, draft: 0 },
    by_destination: { canada: 2, uk: 1, usa: 0 },
    by_intake: { "Sep 2027": 1, "Fall 2027": 1 },
  });
});

test("a granted visa leads a student's applications, whatever changed last", async () => {
  const { counsellor, enrol, apply } = await deskAt(server);
  const student = await enrol("Nisha Bose");
  await apply(student, { status: "visa_granted" });
  await apply(student, { status: "offer_received" });
  await withdraw(counsellor, await apply(student));
  const [{ applications }] = (await counsellor.call(listStudents)).items;
  expect(applications.map(({ status }) => status)).toEqual([
    "visa_granted",
    "offer_received",
    "withdrawn",
  ]);
});

test("search finds people, numbers, institutes, courses and references as they are typed or pasted", async () => {
  const { counsellor, inCanada, enrol, apply } = await deskAt(server);
  const offer = (reference) => ({ status: "offer_received", offer: { reference } });
  const neil = await enrol("Neil D'Costa", { phone: "+919822140417", email: "neil_d@example.com" });
  await apply(neil, { ...offer("NF-20417"), course: "MSc Data Science" });
  const jose = await enrol("José Rao", { phone: "+919000011111", email: "jr@example.com" });
  await apply(jose, { ...inCanada, ...offer("7012345678") });
  await enrol("रोहन शाह", { phone: null, email: "rs@example.com" });

  const finds = {
    "Neil D'Costa": [
      "D’Costa",
      "dcosta",
      " COSTA  neil ",
      "neil_d@",
      "nf-20417",
      "NF20417",
      "neil data",
    ],
    "José Rao": ["jose", "lakeshore universite", "7012345678"],
    "रोहन शाह": ["रोहन"],
  };
  finds["Neil D'Costa"].push(
    "\u202a+91 98221 40417\u202c",
    "098221 40417",
    "0091 98221 40417",
    "+91 (0) 98221-40417",
    "९८२२१",
  );
  for (const [name, searches] of Object.entries(finds)) {
    for (const q of searches) expect(await names(counsellor, { q }), q).toEqual([name]);
  }
  for (const q of ["%", "\\", "'; --", "रहन", "neil lakeshore"]) {
    expect(await names(counsellor, { q }), q).toEqual([]);
  }
});

test("namesakes are marked, also when a search finds only one of them", async () => {
  const { counsellor, enrol } = await deskAt(server);
  await enrol("Rahul Kumar", { phone: "+919822144410" });
  await enrol("rahul  KUMAR", { phone: "+919822140932", email: "elder@example.com" });
  await enrol("Rahul Kumar", { phone: "+919822140932", email: "younger@example.com" });
  await enrol("Tenzin");
  const marks = async (query) =>
    (await counsellor.call(listStudents, { query })).items.map(({ name_mark }) => name_mark);
  expect(new Set(await marks({}))).toEqual(
    new Set(["··4410", "elder@example.com", "younger@example.com", null]),
  );
  expect(await marks({ q: "98221 44410" })).toEqual(["··4410"]);
});

test("paging skips nobody, though a student on an earlier page is settled meanwhile", async () => {
  const { counsellor, enrol, apply } = await deskAt(server);
  await addIdleStudents(counsellor, 70);
  const applications = [];
  for (let count = 0; count < 35; count += 1)
    applications.push(await apply(await enrol("अ".repeat(120))));

  let page = await counsellor.call(listStudents);
  await withdraw(counsellor, applications[0]);
  const ids = new Set(page.items.map(({ id }) => id));
  while (page.next) {
    page = await counsellor.call(listStudents, { query: { cursor: page.next } });
    for (const { id } of page.items) ids.add(id);
  }
  expect(ids.size).toBe(105);
  expect((await counsellor.attempt(listStudents, { query: { cursor: "nonsense" } })).status).toBe(
    400,
  );
});

test("each list takes a fixed number of queries, sign-in included, at 5 students and at 500", async () => {
  const { counsellor, enrol, apply } = await deskAt(server);
  for (const [idle, busy] of [
    [4, 1],
    [485, 10],
  ]) {
    await addIdleStudents(counsellor, idle);
    for (let count = 0; count < busy; count += 1) await apply(await enrol("Busy"));
    for (const [endpoint, queries] of [
      [listStudents, 4],
      [listAgenda, 5],
      [exportCaseload, 6],
    ]) {
      const query = vi.spyOn(server.platform.pool.driver, "query");
      await counsellor.call(endpoint);
      const ours = query.mock.calls.filter(([each]) => !/pgboss|pg_notify/.test(each.text ?? each));
      expect(ours, endpoint.path).toHaveLength(queries);
      query.mockRestore();
    }
  }
});

test("no list or export reaches a colleague's student", async () => {
  const { counsellor, enrol, apply } = await deskAt(server);
  await apply(await enrol("Kept Apart"));
  const colleague = await server.counsellor({ branch_id: counsellor.branch_id });
  for (const endpoint of [listStudents, listRoster, listAgenda, exportCaseload]) {
    const read = async (caller) => {
      const { body } = await caller.attempt(endpoint);
      return endpoint.response ? JSON.stringify(body) : new TextDecoder().decode(body);
    };
    expect(await read(counsellor), endpoint.path).toContain("Kept Apart");
    expect(await read(colleague), endpoint.path).not.toContain("Kept Apart");
  }
});

test("a handed-over student leaves one list at once and waits, flagged, on the other", async () => {
  const { student, counsellor: former } = await server.pair();
  const next = await server.counsellor();
  const params = { id: student.id };
  const socket = await former.listen();
  await reassignStudents(server.platform, [student.id], next.id);

  expect((await former.attempt(getStudent, { params })).status).toBe(404);
  expect(await names(former)).toEqual([]);
  expect(await next.call(getStudent, { params })).toMatchObject({
    handed_over: true,
    pressing: { for: "hand_over" },
  });
  await write(student);
  server.platform.bus.publish([former.id], { type: "resync" });
  await expect
    .poll(() => socket.events)
    .toEqual([{ type: "student_removed", student_id: student.id }, { type: "resync" }]);

  await next.call(acknowledgeHandOver, { params });
  expect((await next.call(getStudent, { params })).handed_over).toBe(false);
});
