import { randomUUID } from "node:crypto";
import {
  addApplicationNote,
  discardApplication,
  editApplication,
  finishNextStep,
  getApplication,
  listApplications,
  markApplicationSeen,
  moveApplication,
  setNextStep,
  startApplication,
  takeBackMove,
} from "@overseas/domain/applications/endpoints";
import { isNewToStudent } from "@overseas/domain/applications/history";
import { STATUS_PATH, STATUSES } from "@overseas/domain/applications/status";
import { describe, expect, test } from "vitest";
import { postgresUrl } from "../../testing/scratch-database.ts";
import { testServer } from "../../testing/test-server.ts";

const server = await testServer();
const institute = await server.institute();
const choice = { institute_id: institute.id, course: "MSc Data Science", intake: "Sep 2027" };

/** A student, their counsellor, and an application that has been moved to `status`. */
async function caseAt(status = "draft") {
  const { student, counsellor } = await server.pair();
  let application = await student.call(startApplication, { body: choice });
  const params = { id: application.id };
  const path = STATUS_PATH.includes(status)
    ? STATUS_PATH.slice(1, STATUS_PATH.indexOf(status) + 1)
    : [status];
  for (const to_status of path) {
    application = await counsellor.call(moveApplication, {
      params,
      body: { from_status: application.status, to_status },
    });
  }
  const reload = () => student.call(getApplication, { params });
  return { student, counsellor, application, params, reload };
}

describe("drafts", () => {
  test("a new draft has its first event and a next step", async () => {
    const { student, application } = await caseAt();
    expect(application).toMatchObject({
      status: "draft",
      institute: { name: "Northfield University" },
      next_step: { owner: "counsellor" },
      events: [{ from_status: null, to_status: "draft", by_id: student.id, by_name: "Asha Patil" }],
    });
    expect((await student.call(listApplications)).items).toEqual([application]);
  });

  test("a repeated tap makes one application, and nobody else can use its id", async () => {
    const { student } = await server.pair();
    const body = { ...choice, id: randomUUID() };
    const taps = await Promise.all(
      Array.from({ length: 5 }, () => student.call(startApplication, { body })),
    );
    expect(new Set(taps.map(({ id }) => id))).toEqual(new Set([body.id]));
    expect((await student.call(listApplications)).items).toHaveLength(1);
    const stranger = await server.student();
    expect((await stranger.attempt(startApplication, { body })).status).toBe(409);
  });

  test("a counsellor starts one for a student whom they must name", async () => {
    const { student, counsellor } = await server.pair();
    expect(
      (await counsellor.attempt(startApplication, { body: choice })).error.fields,
    ).toHaveProperty("student_id");
    const started = await counsellor.call(startApplication, {
      body: { ...choice, student_id: student.id },
    });
    expect(started).toMatchObject({ student_id: student.id, events: [{ by_id: counsellor.id }] });
  });

  test("each bad field gets its own message", async () => {
    const { student } = await server.pair();
    const { status, error } = await student.attempt(startApplication, {
      body: { course: "  ", intake: "a\0" },
    });
    expect(status).toBe(400);
    expect(error.fields).toEqual({
      institute_id: "Choose an institute",
      course: "Enter the course, such as MSc Data Science",
      intake: "Remove the characters that cannot be saved",
    });
    const unknown = await student.attempt(startApplication, {
      body: { ...choice, institute_id: randomUUID() },
    });
    expect(unknown.error.fields).toHaveProperty("institute_id");
  });

  test("a student edits or discards a draft that never moved", async () => {
    const { student, params } = await caseAt();
    const other = await server.institute({ name: "Harbour Institute" });
    const edited = await student.call(editApplication, {
      params,
      body: { institute_id: other.id, course: "MBA" },
    });
    expect(edited).toMatchObject({
      institute: { name: "Harbour Institute" },
      course: "MBA",
      intake: "Sep 2027",
    });
    await student.call(discardApplication, { params });
    expect((await student.attempt(getApplication, { params })).status).toBe(404);
  });

  test("a draft that once moved stays, even after the move is taken back", async () => {
    const { student, counsellor, application, params } = await caseAt("submitted");
    await counsellor.call(takeBackMove, {
      params,
      body: { move_id: application.events[1].id, reason: "Too soon" },
    });
    expect(
      (await student.attempt(editApplication, { params, body: { course: "MBA" } })).status,
    ).toBe(409);
    expect((await student.attempt(discardApplication, { params })).status).toBe(409);
    expect((await counsellor.attempt(discardApplication, { params })).status).toBe(409);
  });

  test("applying again links to the student's own closed application, and to no other", async () => {
    const refused = await caseAt("refused");
    const open = await caseAt("submitted");
    const again = (who, previous) =>
      who.attempt(startApplication, {
        body: { ...choice, previous_application_id: previous.application.id },
      });
    expect((await again(refused.student, refused)).body.previous_application_id).toBe(
      refused.application.id,
    );
    expect((await again(open.student, open)).status).toBe(400);
    expect((await again(open.student, refused)).status).toBe(400);
  });
});

describe("moves", () => {
  const allowed = {
    draft: "submitted refused withdrawn",
    submitted: "offer_received refused withdrawn",
    offer_received: "offer_accepted refused withdrawn",
    offer_accepted: "visa_filed refused withdrawn",
    visa_filed: "visa_granted refused withdrawn",
    visa_granted: "refused withdrawn",
    refused: "",
    withdrawn: "",
  };
  test.each(Object.entries(allowed))("from %s only [%s] follow", async (from_status, expected) => {
    const { counsellor, params } = await caseAt(from_status);
    const accepted = [];
    for (const to_status of STATUSES) {
      const { status, body } = await counsellor.attempt(moveApplication, {
        params,
        body: { from_status, to_status },
      });
      expect([200, 409]).toContain(status);
      if (status === 409) continue;
      accepted.push(to_status);
      await counsellor.call(takeBackMove, {
        params,
        body: { move_id: body.events.at(-1).id, reason: "Next case" },
      });
    }
    expect(accepted.join(" ")).toBe(expected);
  });

  test("a move writes its event, reaches both sockets, and pushes no decision", async () => {
    const { student, counsellor, params } = await caseAt("submitted");
    const [mine, theirs] = [await student.listen(), await counsellor.listen()];
    const body = {
      from_status: "submitted",
      to_status: "offer_received",
      note: " <b>Conditional</b> offer ",
    };
    const moved = await counsellor.call(moveApplication, { params, body });
    expect(moved.events.at(-1)).toMatchObject({
      ...body,
      note: "<b>Conditional</b> offer",
      by_name: "Meera Kulkarni",
    });
    expect(moved.next_step.owner).toBe("student");
    const event = { type: "application", id: params.id, student_id: student.id };
    const push = {
      type: "push",
      payload: { kind: "application", id: params.id, student_id: student.id },
    };
    await expect.poll(() => mine.events).toEqual([event, push]);
    await expect.poll(() => theirs.events).toEqual([event]);
  });

  test("a stale move changes nothing, even when the status has come back to where it was", async () => {
    const { counsellor, application, params, reload } = await caseAt("submitted");
    const body = {
      from_status: "submitted",
      to_status: "offer_received",
      last_event_id: application.events.at(-1).id,
    };
    const moved = await counsellor.call(moveApplication, { params, body });
    expect((await counsellor.attempt(moveApplication, { params, body })).error.code).toBe("stale");
    await counsellor.call(takeBackMove, {
      params,
      body: { move_id: moved.events.at(-1).id, reason: "Wrong student" },
    });
    expect((await counsellor.attempt(moveApplication, { params, body })).error.code).toBe("stale");
    expect((await reload()).events).toHaveLength(4);
  });

  test("a move sent again with its id, after a lost reply, is made once", async () => {
    const { counsellor, params } = await caseAt();
    const body = { id: randomUUID(), from_status: "draft", to_status: "submitted" };
    const first = await counsellor.call(moveApplication, { params, body });
    expect(await counsellor.call(moveApplication, { params, body })).toEqual(first);
  });

  test("a move whose event cannot be written is not made", async () => {
    const taken = (await caseAt()).application.events[0].id;
    const { counsellor, params, reload } = await caseAt();
    const body = { id: taken, from_status: "draft", to_status: "submitted" };
    expect((await counsellor.attempt(moveApplication, { params, body })).status).toBe(409);
    expect((await reload()).status).toBe("draft");
  });

  test.runIf(postgresUrl)("of twenty racing moves one wins", async () => {
    const { counsellor, params, reload } = await caseAt("submitted");
    const outcomes = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        counsellor.attempt(moveApplication, {
          params,
          body: { from_status: "submitted", to_status: index % 2 ? "offer_received" : "refused" },
        }),
      ),
    );
    expect(outcomes.filter(({ status }) => status === 409)).toHaveLength(19);
    const { status, events } = await reload();
    expect(events.map(({ to_status }) => to_status)).toEqual(["draft", "submitted", status]);
  });

  test.runIf(postgresUrl)("a discard racing with the first move has one winner", async () => {
    for (let round = 0; round < 10; round += 1) {
      const { student, counsellor, params } = await caseAt();
      const [discard, move] = await Promise.all([
        student.attempt(discardApplication, { params }),
        counsellor.attempt(moveApplication, {
          params,
          body: { from_status: "draft", to_status: "submitted" },
        }),
      ]);
      expect(["204 404", "409 200"]).toContain(`${discard.status} ${move.status}`);
    }
  });
});

describe("corrections", () => {
  test("taking back needs a reason, keeps history, and restores the step that the move ended", async () => {
    const { counsellor, params } = await caseAt("submitted");
    const step = { text: "Send your final marksheet", owner: "student", due_on: "2027-03-01" };
    await counsellor.call(setNextStep, { params, body: step });
    const refused = await counsellor.call(moveApplication, {
      params,
      body: { from_status: "submitted", to_status: "refused" },
    });
    expect(refused.next_step).toBeNull();

    const move_id = refused.events.at(-1).id;
    const blank = await counsellor.attempt(takeBackMove, {
      params,
      body: { move_id, reason: "   " },
    });
    expect(blank.error.fields).toHaveProperty("reason");
    const restored = await counsellor.call(takeBackMove, {
      params,
      body: { move_id, reason: "Wrong student" },
    });
    expect(restored).toMatchObject({ status: "submitted", next_step: step });
    expect(restored.events.slice(0, -1)).toEqual(refused.events);
    expect(restored.events.at(-1)).toMatchObject({
      kind: "taken_back",
      from_status: "refused",
      note: "Wrong student",
    });
    expect(
      (await counsellor.attempt(takeBackMove, { params, body: { move_id, reason: "Again" } }))
        .status,
    ).toBe(409);
  });

  test("only the latest move can be taken back", async () => {
    const { counsellor, application, params } = await caseAt("offer_received");
    const body = { move_id: application.events[1].id, reason: "Not submitted" };
    expect((await counsellor.attempt(takeBackMove, { params, body })).status).toBe(409);
  });

  test("a note moves nothing, and is written once however often it is sent", async () => {
    const { counsellor, params, reload } = await caseAt("submitted");
    const body = { id: randomUUID(), note: "Called admissions" };
    await Promise.all([1, 2, 3].map(() => counsellor.call(addApplicationNote, { params, body })));
    const { status, events } = await reload();
    expect(status).toBe("submitted");
    expect(events.map(({ kind }) => kind)).toEqual(["created", "moved", "note"]);
  });

  test("a deferral is on the timeline, and the institute cannot be swapped", async () => {
    const { counsellor, params } = await caseAt("offer_accepted");
    const deferred = await counsellor.call(editApplication, {
      params,
      body: { intake: "Jan 2028", note: "Loan delayed" },
    });
    expect(deferred.events.at(-1)).toMatchObject({
      kind: "details_changed",
      note: "Loan delayed",
      detail: { before: { intake: "Sep 2027" }, after: { intake: "Jan 2028" } },
    });
    const body = { institute_id: (await server.institute()).id };
    expect((await counsellor.attempt(editApplication, { params, body })).status).toBe(409);
  });
});

describe("the next step", () => {
  test("a default due date counts from the consultancy's day, not UTC's", async () => {
    server.setClock("2027-03-09T19:00:00Z");
    expect((await caseAt()).application.next_step.due_on).toBe("2027-03-17");
  });

  test("the student's 'done' hands the step back, once, and moves no status", async () => {
    const { student, application, params } = await caseAt("offer_received");
    const body = { text: application.next_step.text };
    expect(await student.call(finishNextStep, { params, body })).toMatchObject({
      status: "offer_received",
      next_step: { ...body, owner: "counsellor", done_by_student: true },
    });
    expect((await student.attempt(finishNextStep, { params, body })).status).toBe(409);
  });

  test("a student cannot finish a step that replaced the one they saw", async () => {
    const { student, counsellor, application, params } = await caseAt("offer_received");
    await counsellor.call(setNextStep, {
      params,
      body: { text: "Sit the interview", owner: "student", due_on: null },
    });
    const body = { text: application.next_step.text };
    expect((await student.attempt(finishNextStep, { params, body })).status).toBe(409);
  });

  test("an open application always keeps a step, but one set after the visa can be closed", async () => {
    const open = await caseAt("submitted");
    expect(
      (await open.counsellor.attempt(finishNextStep, { params: open.params, body: {} })).status,
    ).toBe(409);
    const { counsellor, params } = await caseAt("visa_granted");
    await counsellor.call(setNextStep, {
      params,
      body: { text: "Book your flight", owner: "student", due_on: null },
    });
    expect((await counsellor.call(finishNextStep, { params, body: {} })).next_step).toBeNull();
  });
});

test("what the counsellor did is new until the student has looked, and the mark never falls or runs ahead", async () => {
  const { student, counsellor, params, reload } = await caseAt("submitted");
  const news = async () => {
    const application = await reload();
    return application.events
      .filter((event) => isNewToStudent(application, event))
      .map(({ seq }) => seq);
  };
  expect(await news()).toEqual([2]);
  await student.call(markApplicationSeen, { params, body: { seq: 99 } });
  await student.call(markApplicationSeen, { params, body: { seq: 1 } });
  expect(await news()).toEqual([]);
  await counsellor.call(addApplicationNote, { params, body: { note: "Chased them" } });
  expect(await news()).toEqual([3]);
});
