import * as endpoints from "@overseas/domain/applications/endpoints";
import { isNewToStudent, latestSeq } from "@overseas/domain/applications/history";
import { markNoticesSeen } from "@overseas/domain/notices/endpoints";
import { expect, test } from "vitest";
import { daysAhead } from "../../testing/sample-events.ts";
import { testServer } from "../../testing/test-server.ts";
import { noticesOf, pushesDuring } from "./testing/notice-steps.ts";

const server = await testServer();
const institute = await server.institute();

function start(author, student, body = {}) {
  const intake = `Sep ${daysAhead(400).slice(0, 4)}`;
  const usual = { institute_id: institute.id, course: "MSc Finance", intake };
  return author.call(endpoints.startApplication, {
    body: { ...usual, student_id: student.id, ...body },
  });
}

async function clear(person) {
  const ids = (await noticesOf(person)).map(({ id }) => id);
  await person.call(markNoticesSeen, { body: { ids } });
}

test("each change to an application is told to the other side alone", async () => {
  const { student, counsellor } = await server.pair();
  const { id } = await start(counsellor, student, { status: "offer_received" });
  const step = crypto.randomUUID();
  const acts = [
    [counsellor, endpoints.addStep, id, { id: step, text: "Send a CV", owner: "student" }],
    [counsellor, endpoints.editStep, step, { due_on: daysAhead(5) }],
    [student, endpoints.editStep, step, { state: "claimed" }],
    [counsellor, endpoints.editStep, step, { state: "open", note: "It has not come" }],
    [counsellor, endpoints.editOffer, id, { reference: "NF-1" }],
    [student, endpoints.chooseOffer, id, { choice: "accept" }],
  ];
  for (const [author, endpoint, target, body] of acts) {
    const other = author === student ? counsellor : student;
    await Promise.all([clear(student), clear(counsellor)]);
    const act = () => author.call(endpoint, { params: { id: target }, body });
    expect(await pushesDuring(server, other, act)).toEqual([
      { kind: "application", id, student_id: student.id },
    ]);
    expect(await noticesOf(other)).toMatchObject([{ kind: "application", subject_id: id }]);
    expect(await noticesOf(author)).toEqual([]);
  }
});

test("accepting one offer and withdrawing another leaves two notices of one instant, and one push", async () => {
  const { student, counsellor } = await server.pair();
  const spare = await start(counsellor, student, { status: "submitted", course: "MBA" });
  const { id } = await start(counsellor, student, { status: "offer_received" });
  await clear(student);
  const body = {
    from_status: "offer_received",
    to_status: "offer_accepted",
    withdraw_ids: [spare.id],
  };
  const accept = () => counsellor.call(endpoints.moveApplication, { params: { id }, body });
  expect(await pushesDuring(server, student, accept)).toMatchObject([{ id }]);
  const notices = await noticesOf(student);
  expect(notices).toMatchObject([{ at: notices[0].at }, { at: notices[0].at }]);
});

test("a timeline's New marks and its notice come and go together", async () => {
  const { student, counsellor } = await server.pair();
  const params = { id: (await start(student, student)).id };
  const note = (note) => counsellor.call(endpoints.addApplicationNote, { params, body: { note } });
  const readTo = (shown) =>
    student.call(endpoints.markApplicationSeen, { params, body: { seq: latestSeq(shown) } });
  async function news() {
    const application = await student.call(endpoints.getApplication, { params });
    const marked = application.events.filter((event) => isNewToStudent(application, event));
    return { marks: marked.map(({ note }) => note), notices: (await noticesOf(student)).length };
  }

  const [first, second] = [await note("One"), await note("Two")];
  expect(await news()).toEqual({ marks: ["One", "Two"], notices: 1 });
  await readTo(first);
  expect(await news()).toEqual({ marks: ["Two"], notices: 1 });
  await readTo(second);
  expect(await news()).toEqual({ marks: [], notices: 0 });
  await note("Three");
  await readTo(first);
  expect(await news()).toEqual({ marks: ["Three"], notices: 1 });
  await clear(student);
  expect(await news()).toEqual({ marks: [], notices: 0 });
  await note("Four");
  await readTo({ events: [{ seq: 2 ** 31 - 1 }] });
  await note("Five");
  expect(await news()).toEqual({ marks: ["Five"], notices: 1 });
});

test("a discarded draft takes its notice with it", async () => {
  const { student, counsellor } = await server.pair();
  const { id } = await start(student, student);
  expect(await noticesOf(counsellor)).toHaveLength(1);
  await student.call(endpoints.discardApplication, { params: { id } });
  expect(await noticesOf(counsellor)).toEqual([]);
});
