import { randomUUID } from "node:crypto";
import {
  addStep,
  chaseStep,
  editStep,
  markApplicationSeen,
} from "@overseas/domain/applications/endpoints";
import { expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { sampleCase, unfinished } from "./testing/sample-case.ts";

const server = await testServer();
const DUE = { due_on: "2027-03-01", due_time: "09:00" };

/** A submitted application with a dated step of the student's. */
async function stepCase() {
  const sample = await sampleCase(server, "submitted");
  const params = { id: (await sample.addStep(DUE)).id };
  const attempt = (who, body) => who.attempt(editStep, { params, body });
  async function edit(who, body) {
    const { steps, events } = await who.call(editStep, { params, body });
    return { step: steps.find(({ id }) => id === params.id), event: events.at(-1), events };
  }
  return { ...sample, attempt, edit };
}

test("a step is claimed, undone, returned and confirmed, with its date kept and all on the timeline", async () => {
  const { student, counsellor, attempt, edit } = await stepCase();
  await edit(student, { state: "claimed" });
  await edit(student, { state: "open" });
  expect((await edit(student, { state: "claimed" })).step).toMatchObject({
    ...DUE,
    owner: "student",
  });

  expect((await attempt(counsellor, { state: "open" })).error.fields).toHaveProperty("note");
  const note = "It is last year's";
  expect(await edit(counsellor, { state: "open", note })).toMatchObject({
    step: { returned_reason: note },
    event: { note },
  });
  await edit(student, { state: "claimed" });
  const { step, events } = await edit(counsellor, { state: "done" });
  expect(step).toMatchObject({ ...DUE, state: "done", returned_reason: null });
  expect(events.slice(2).map(({ kind, detail }) => `${kind} ${detail.step.state}`)).toEqual([
    "step_set open",
    "step_done claimed",
    "step_reopened open",
    "step_done claimed",
    "step_returned open",
    "step_done claimed",
    "step_confirmed done",
  ]);
});

test("a double tap adds a step once and claims it once", async () => {
  const { student, counsellor, params, reload } = await sampleCase(server);
  const body = { id: randomUUID(), text: "Sit the interview", owner: "student" };
  await Promise.all([1, 2, 3].map(() => counsellor.call(addStep, { params, body })));
  const claim = { params: { id: body.id }, body: { state: "claimed" } };
  await Promise.all([1, 2, 3].map(() => student.call(editStep, claim)));
  expect((await reload()).events.map(({ kind }) => kind)).toEqual([
    "created",
    "step_set",
    "step_done",
  ]);
});

test("the id of another application's step cannot be taken over", async () => {
  const other = await sampleCase(server);
  const { addStep } = await sampleCase(server);
  await expect(addStep({ id: other.application.next_step.id })).rejects.toThrow("id_taken");
  expect(await other.reload()).toEqual(other.application);
});

test("a student may only claim their own step, and cannot undo a confirmation", async () => {
  const { student, counsellor, application, attempt, edit } = await stepCase();
  for (const body of [
    { state: "done" },
    { state: "dropped" },
    { state: "claimed", due_on: null },
  ]) {
    expect((await attempt(student, body)).status).toBe(403);
  }
  const institutes = { params: { id: application.next_step.id }, body: { state: "claimed" } };
  expect((await student.attempt(editStep, institutes)).status).toBe(403);
  expect((await attempt(counsellor, { state: "claimed" })).status).toBe(403);
  await edit(counsellor, { state: "done" });
  expect((await attempt(student, { state: "open" })).status).toBe(409);
});

test("a claim that was undone meanwhile is not confirmed, and a changed date is not overwritten", async () => {
  const { counsellor, attempt, edit } = await stepCase();
  expect((await attempt(counsellor, { state: "done", was: { state: "claimed" } })).status).toBe(
    409,
  );
  const body = { due_on: "2027-03-05", was: { due_on: DUE.due_on } };
  expect((await edit(counsellor, body)).event).toMatchObject({
    kind: "step_changed",
    detail: { step_before: DUE, step: { due_on: "2027-03-05", due_time: "09:00" } },
  });
  expect((await attempt(counsellor, { ...body, due_on: null })).error.detail).toEqual({
    due_on: "2027-03-05",
  });
});

test("a claim outlives a new date, but not a new owner; a time goes with its date", async () => {
  const { student, counsellor, edit } = await stepCase();
  await edit(student, { state: "claimed" });
  expect((await edit(counsellor, { due_on: null })).step).toMatchObject({
    state: "claimed",
    due_time: null,
  });
  expect((await edit(counsellor, { owner: "counsellor" })).step.state).toBe("open");
});

test.each([
  [{ text: " " }, "text"],
  [{ text: "x".repeat(201) }, "text"],
  [{ owner: "parent" }, "owner"],
  [{ due_on: "2027-02-31" }, "due_on"],
  [{ due_on: "2027-02-01", due_time: "24:00" }, "due_time"],
  [{ due_time: "09:00" }, "due_time"],
])("%j gets a message beside %s", async (fields, name) => {
  const { counsellor, params } = await sampleCase(server);
  const body = { text: "Book biometrics", owner: "student", ...fields };
  expect(Object.keys((await counsellor.attempt(addStep, { params, body })).error.fields)).toEqual([
    name,
  ]);
});

test("a step that a move settled, or on a closed application, stays as it is", async () => {
  const { counsellor, application, addStep, attempt, move } = await stepCase();
  const settled = { params: { id: application.steps[0].id }, body: { state: "open" } };
  expect((await counsellor.attempt(editStep, settled)).status).toBe(409);
  await move("refused");
  expect((await attempt(counsellor, { state: "open" })).error.code).toBe("final");
  await expect(addStep()).rejects.toThrow("final");
});

test("the limit counts unfinished steps, and never blocks a move", async () => {
  const { counsellor, addStep, edit, move } = await stepCase();
  for (let count = 2; count < 50; count += 1) await addStep();
  await expect(addStep()).rejects.toThrow("at most 50");
  await edit(counsellor, { state: "dropped" });
  await addStep();
  expect((await move("offer_received", { offer: { deposit: 500 } })).status).toBe("offer_received");
});

test("chasing is written once a day, and is no news to the student", async () => {
  const { student, counsellor, application, params } = await sampleCase(server, "submitted");
  await student.call(markApplicationSeen, { params, body: { seq: 2 } });
  const chase = () => counsellor.call(chaseStep, { params: { id: application.next_step.id } });
  const chased = await chase();
  expect(chased).toMatchObject({
    seen_seq: 3,
    next_step: { since: application.next_step.since, chased_at: chased.events[2].at },
  });
  expect(await chase()).toEqual(chased);
});

test("confirming the visa documents leaves the filing with the counsellor, until the move", async () => {
  const { counsellor, application, move } = await sampleCase(server, "offer_accepted");
  const params = { id: application.next_step.id };
  for (const state of ["done", "open"])
    await counsellor.call(editStep, { params, body: { state } });
  const confirmed = await counsellor.call(editStep, { params, body: { state: "done" } });
  expect(unfinished(confirmed)).toMatchObject([{ text: "File the visa", owner: "counsellor" }]);
  expect(unfinished(await move("visa_filed"))).toMatchObject([{ owner: "visa_office" }]);
});
