import {
  cancelBatch,
  createBatch,
  editBatch,
  enrol,
  listAttendees,
  listBatches,
  withdraw,
} from "@overseas/domain/batches/endpoints";
import { getChanges } from "@overseas/domain/changes/endpoints";
import { addDays } from "date-fns/addDays";
import { expect, test } from "vitest";
import { daysAhead, sampleBatch } from "../../testing/sample-events.ts";
import { postgresUrl } from "../../testing/scratch-database.ts";
import { testServer } from "../../testing/test-server.ts";

const server = await testServer();

async function scene(fields) {
  const { student, counsellor } = await server.pair();
  const batch = await sampleBatch(counsellor, fields);
  const list = async (person, query) =>
    (await person.call(listBatches, { query: { branch_id: batch.branch_id, ...query } })).items;
  return { student, counsellor, batch, list, params: { id: batch.id } };
}

test("a student registers once, and withdrawing gives the seat back", async () => {
  const { student, batch, list, params } = await scene({ capacity: 1 });
  const rival = await server.student();
  expect(await student.call(enrol, { params })).toMatchObject({
    batch_id: batch.id,
    student_id: student.id,
  });
  expect(await list(student, { mine: "true" })).toEqual([
    { ...batch, enrolled: 1, registered: true },
  ]);

  expect(await student.attempt(enrol, { params })).toMatchObject({
    status: 409,
    error: { code: "already_registered" },
  });
  expect(await rival.attempt(enrol, { params })).toMatchObject({
    status: 409,
    error: { code: "batch_full" },
  });
  expect(await list(rival, { mine: "true" })).toEqual([]);

  await student.call(withdraw, { params });
  expect((await student.attempt(withdraw, { params })).status).toBe(404);
  await rival.call(enrol, { params });
  expect(await list(student)).toEqual([{ ...batch, enrolled: 1 }]);
});

test("the list is by start date, and filters by exam and mode", async () => {
  const { student, counsellor, batch, list } = await scene();
  const sooner = await sampleBatch(counsellor, {
    exam: "GRE",
    mode: "online",
    start_date: daysAhead(3),
  });
  expect(await list(student)).toEqual([sooner, batch]);
  expect(await list(student, { exam: "IELTS" })).toEqual([batch]);
  expect(await list(student, { mode: "online" })).toEqual([sooner]);
});

test("a started or cancelled batch takes nobody, and stays with those who registered", async () => {
  const { student, counsellor, list, params } = await scene();
  await student.call(enrol, { params });
  const other = await sampleBatch(counsellor);
  await counsellor.call(cancelBatch, { params });
  expect(await list(student, { mine: "true" })).toMatchObject([{ status: "cancelled" }]);
  expect((await (await server.student()).attempt(enrol, { params })).error.code).toBe(
    "batch_cancelled",
  );

  server.setClock(addDays(new Date(), 12));
  const latecomer = await server.student();
  expect(await list(latecomer)).toEqual([]);
  expect(await list(latecomer, { from: daysAhead(0) })).toHaveLength(2);
  expect((await latecomer.attempt(enrol, { params: { id: other.id } })).error.code).toBe(
    "batch_started",
  );
});

test("an edit cannot go below the enrolment or change the exam under it", async () => {
  const { student, counsellor, params } = await scene();
  for (const person of [student, await server.student()]) await person.call(enrol, { params });

  for (const body of [{ capacity: 1 }, { exam: "SAT" }]) {
    const { status, error } = await counsellor.attempt(editBatch, { params, body });
    expect([status, Object.keys(error.fields)]).toEqual([409, Object.keys(body)]);
  }
  const body = { capacity: 2, timing: "Sat, 10:00" };
  expect(await counsellor.call(editBatch, { params, body })).toMatchObject({
    ...body,
    enrolled: 2,
  });
});

test("new seats leave a colleague's new date alone, and a stale date is refused", async () => {
  const { counsellor, batch, list, params } = await scene();
  const edit = (body) => counsellor.attempt(editBatch, { params, body });
  const was = { start_date: batch.start_date };
  await edit({ start_date: daysAhead(20), was });
  await edit({ capacity: 15, was: { capacity: 10 } });
  expect(await edit({ start_date: daysAhead(30), timing: "Sundays", was })).toMatchObject({
    status: 409,
    error: { detail: { start_date: daysAhead(20) } },
  });
  expect(await list(counsellor)).toEqual([{ ...batch, start_date: daysAhead(20), capacity: 15 }]);
});

test("a student who removes a cancelled batch stays on the staff's list", async () => {
  const { student, counsellor, list, params } = await scene();
  await student.call(enrol, { params });
  await counsellor.call(cancelBatch, { params });
  const edition = async () => (await student.call(getChanges)).editions.batches;
  const before = await edition();
  await student.call(withdraw, { params });

  expect(await list(student, { mine: "true" })).toEqual([]);
  expect(await edition()).not.toBe(before);
  expect((await student.attempt(withdraw, { params })).status).toBe(404);
  expect((await counsellor.call(listAttendees, { params })).items).toEqual([
    { full_name: "Asha Patil", phone: "+919876543210" },
  ]);
});

test("staff learn the name and phone of someone else's student, and nothing more", async () => {
  const { counsellor, params } = await scene();
  await (await server.student(undefined, { full_name: "Ravi Rao" })).call(enrol, { params });
  const { body } = await counsellor.attempt(listAttendees, { params });
  expect(body.items).toEqual([{ full_name: "Ravi Rao", phone: "+919876543210" }]);
});

test.each([
  { capacity: 0 },
  { capacity: 2.5 },
  { timing: "  " },
  { exam: "CAT" },
  { start_date: daysAhead(-2) },
  { start_date: "2027-02-30" },
])("%o is refused beside its field", async (fault) => {
  const { counsellor, batch } = await scene();
  const { status, error } = await counsellor.attempt(createBatch, {
    body: { ...batch, id: undefined, ...fault },
  });
  expect([status, Object.keys(error.fields)]).toEqual([400, Object.keys(fault)]);
});

test("a repeated request publishes once, and cannot set the enrolment", async () => {
  const { counsellor, batch, list } = await scene({ enrolled: 5 });
  await counsellor.call(createBatch, { body: batch });
  expect(await list(counsellor)).toEqual([{ ...batch, enrolled: 0 }]);
});

test.runIf(postgresUrl)("50 students racing for five seats get five", async () => {
  const { counsellor, list, params } = await scene({ capacity: 5 });
  const students = await Promise.all(Array.from({ length: 50 }, () => server.student(counsellor)));
  const answers = await Promise.all(students.map((student) => student.attempt(enrol, { params })));

  expect(answers.filter(({ status }) => status === 200)).toHaveLength(5);
  expect(answers.filter(({ error }) => error?.code === "batch_full")).toHaveLength(45);
  expect(await list(counsellor)).toMatchObject([{ enrolled: 5 }]);
  expect((await counsellor.call(listAttendees, { params })).items).toHaveLength(5);
});

test("everyone who was told that a batch is full hears when a seat comes free", async () => {
  const { student, params } = await scene({ capacity: 1 });
  await student.call(enrol, { params });
  const { events } = await (await server.student()).listen();
  await student.call(withdraw, { params });
  await expect.poll(() => events).toEqual([{ type: "changed", topics: ["batches"] }]);
});

test("cancelling pushes once to those who registered, and to nobody else", async () => {
  const { student, counsellor, params } = await scene();
  await student.call(enrol, { params });
  const sockets = [await student.listen(), await (await server.student(counsellor)).listen()];
  await counsellor.call(cancelBatch, { params });
  await counsellor.call(cancelBatch, { params });
  server.platform.bus.publish("everyone", { type: "resync" });
  await expect
    .poll(() => sockets.map(({ events }) => events.at(-1)?.type))
    .toEqual(["resync", "resync"]);
  expect(sockets.map(({ events }) => events.filter(({ type }) => type === "push"))).toEqual([
    [{ type: "push", payload: { kind: "batch", id: params.id, student_id: student.id } }],
    [],
  ]);
});
