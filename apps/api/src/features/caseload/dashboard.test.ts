import {
  moveApplication,
  setNextStep,
  startApplication,
} from "@overseas/domain/applications/endpoints";
import { acknowledgeHandOver, getStudent, listStudents } from "@overseas/domain/caseload/endpoints";
import { expect, test, vi } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { profiles } from "../profiles/tables.ts";
import { reassignStudents } from "../assignments/assignment.ts";

const server = await testServer();
const institute = await server.institute({ name: "Harbour Institute" });

function draftFor(student) {
  return student.call(startApplication, {
    body: { institute_id: institute.id, course: "MBA", intake: "Sep 2027" },
  });
}

async function names(counsellor, query = {}) {
  return (await counsellor.call(listStudents, { query })).items.map(({ full_name }) => full_name);
}

async function caseloadOf(size) {
  const counsellor = await server.counsellor();
  const student = { role: "student", counsellor_id: counsellor.id };
  // Namesakes make sure that paging does not lean on the name alone.
  await server.platform.db.insert(profiles).values(
    Array.from({ length: size }, (_, index) => ({
      ...student,
      full_name: `Student ${index % 7}`,
    })),
  );
  return counsellor;
}

test("due steps lead, then the longest wait, then those who wait for nothing", async () => {
  const counsellor = await server.counsellor();
  const add = (full_name) => server.student(counsellor, { full_name });
  await add("Aaron Idle");
  server.setClock("2027-03-01T06:00:00Z");
  await draftFor(await add("Zoya Early"));
  server.setClock("2027-03-02T06:00:00Z");
  await draftFor(await add("Bela Late"));
  const params = { id: (await draftFor(await add("Yash Due"))).id };
  await counsellor.call(setNextStep, {
    params,
    body: { text: "Pay", owner: "student", due_on: "2027-03-04" },
  });
  expect(await names(counsellor)).toEqual(["Zoya Early", "Bela Late", "Aaron Idle", "Yash Due"]);

  // Half past midnight on the 4th, in India.
  server.setClock("2027-03-03T19:00:00Z");
  const { items, counts } = await counsellor.call(listStudents, { query: { waiting: "true" } });
  expect(items.map(({ full_name }) => full_name)).toEqual(["Yash Due", "Zoya Early", "Bela Late"]);
  expect(items[0].waiting_since).toBe("2027-03-03T18:30:00.000Z");
  expect(counts).toMatchObject({ all: 4, waiting: 3, by_status: { draft: 3, submitted: 0 } });
});

test("a status filter finds a student by any of their applications", async () => {
  const { student, counsellor } = await server.pair();
  await draftFor(await server.student(counsellor, { full_name: "Only Draft" }));
  await draftFor(student);
  const params = { id: (await draftFor(student)).id };
  await counsellor.call(moveApplication, {
    params,
    body: { from_status: "draft", to_status: "submitted" },
  });
  expect(await names(counsellor, { status: "submitted" })).toEqual(["Asha Patil"]);
  expect(await names(counsellor, { status: "draft" })).toHaveLength(2);
});

test("search reads names, e-mails, institutes and phones as typed, within one's own caseload", async () => {
  const { student, counsellor } = await server.pair();
  await server.pair();
  await draftFor(student);
  await server.student(counsellor, {
    full_name: "रोहन शाह",
    phone: "+919000011111",
    email: "rohan_s@example.com",
  });
  for (const q of ["asha", " PATIL  asha ", "harbour", "098765 43210", "+91 98765-43210"]) {
    expect(await names(counsellor, { q }), q).toEqual(["Asha Patil"]);
  }
  for (const q of ["रोहन", "n_s@"]) expect(await names(counsellor, { q }), q).toEqual(["रोहन शाह"]);
  for (const q of ["%", "a_ha", "\\", "'; --"])
    expect(await names(counsellor, { q }), q).toEqual([]);
});

test("paging gives every student once", async () => {
  const counsellor = await caseloadOf(70);
  for (let count = 0; count < 35; count += 1) await draftFor(await server.student(counsellor));
  const ids = [];
  let cursor;
  do {
    const page = await counsellor.call(listStudents, { query: { cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  } while (cursor);
  expect(ids).toHaveLength(105);
  expect(new Set(ids).size).toBe(105);
  expect((await counsellor.attempt(listStudents, { query: { cursor: "nonsense" } })).status).toBe(
    400,
  );
});

test("the dashboard takes two queries, sign-in included, at 50 students and at 500", async () => {
  for (const size of [50, 500]) {
    const counsellor = await caseloadOf(size);
    const query = vi.spyOn(server.platform.pool, "query");
    expect((await counsellor.call(listStudents)).counts.all).toBe(size);
    expect(query).toHaveBeenCalledTimes(2);
    query.mockRestore();
  }
});

test("a handed-over student leaves one dashboard at once and waits, flagged, on the other", async () => {
  const { student, counsellor: former } = await server.pair();
  const next = await server.counsellor();
  const params = { id: student.id };
  const socket = await former.listen();
  await reassignStudents(server.platform, [student.id], next.id);

  expect((await former.attempt(getStudent, { params })).status).toBe(404);
  expect(await names(former)).toEqual([]);
  await draftFor(student);
  server.platform.bus.publish([former.id], { type: "resync" });
  await expect
    .poll(() => socket.events)
    .toEqual([{ type: "student_removed", student_id: student.id }, { type: "resync" }]);

  expect((await next.call(getStudent, { params })).handed_over).toBe(true);
  await next.call(acknowledgeHandOver, { params });
  expect((await next.call(getStudent, { params })).handed_over).toBe(false);
});
