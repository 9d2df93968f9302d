import { randomUUID } from "node:crypto";
import {
  discardApplication,
  editApplication,
  getApplication,
  listApplications,
  moveApplication,
  startApplication,
  takeBackMove,
} from "@overseas/domain/applications/endpoints";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { NEXT_YEAR } from "../../testing/coming-intake.ts";
import { testServer } from "../../testing/test-server.ts";
import { applications } from "./tables.ts";
import { COURSE, sampleCase } from "./testing/sample-case.ts";

const server = await testServer();
const choice = { ...COURSE, institute_id: (await server.institute()).id };
const DEFERRED = `Jan ${NEXT_YEAR + 1}`;

describe("drafts", () => {
  test("a new draft has its first event and a next step", async () => {
    const { student, application } = await sampleCase(server);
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
    const { student, params } = await sampleCase(server);
    const other = await server.institute({ name: "Harbour Institute" });
    const edited = await student.call(editApplication, {
      params,
      body: { institute_id: other.id, course: "MBA" },
    });
    expect(edited).toMatchObject({
      institute: { name: "Harbour Institute" },
      course: "MBA",
      intake: COURSE.intake,
    });
    await student.call(discardApplication, { params });
    expect((await student.attempt(getApplication, { params })).status).toBe(404);
  });

  test("a draft that once moved stays, even after the move is taken back", async () => {
    const { student, counsellor, application, params } = await sampleCase(server, "submitted");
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
    const refused = await sampleCase(server, "refused");
    const open = await sampleCase(server, "submitted");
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

describe("edits", () => {
  test("a deferral is on the timeline, and the institute cannot be swapped", async () => {
    const { counsellor, params } = await sampleCase(server, "offer_accepted");
    const deferred = await counsellor.call(editApplication, {
      params,
      body: { intake: DEFERRED, note: "Loan delayed" },
    });
    expect(deferred.events.at(-1)).toMatchObject({
      kind: "details_changed",
      note: "Loan delayed",
      detail: { before: { intake: COURSE.intake }, after: { intake: DEFERRED } },
    });
    const body = { institute_id: (await server.institute()).id };
    expect((await counsellor.attempt(editApplication, { params, body })).status).toBe(409);
  });

  test("two people's edits of different fields both stand, and of one field the second is refused", async () => {
    const { student, counsellor, params } = await sampleCase(server);
    const { course, intake } = COURSE;
    await counsellor.call(editApplication, { params, body: { intake: DEFERRED, was: { intake } } });
    expect(
      await student.call(editApplication, { params, body: { course: "MBA", was: { course } } }),
    ).toMatchObject({ course: "MBA", intake: DEFERRED });
    const late = await counsellor.attempt(editApplication, {
      params,
      body: { course: "LLM", was: { course } },
    });
    expect(late).toMatchObject({ status: 409, error: { detail: { course: "MBA" } } });
  });

  test("a student's edit stops a move that was prepared before it", async () => {
    const { student, counsellor, application, params } = await sampleCase(server);
    await student.call(editApplication, { params, body: { course: "MBA" } });
    const body = {
      from_status: "draft",
      to_status: "submitted",
      last_event_id: application.events[0].id,
    };
    expect((await counsellor.attempt(moveApplication, { params, body })).error.message).toMatch(
      /^This has just changed/,
    );
  });

  test("an institute and a course changed together are both on the timeline", async () => {
    const { counsellor, params } = await sampleCase(server);
    const { id: institute_id } = await server.institute({ name: "Harbour Institute" });
    const { events } = await counsellor.call(editApplication, {
      params,
      body: { institute_id, course: "MBA" },
    });
    expect(events.at(-1).detail).toEqual({
      before: { ...COURSE, institute_name: "Northfield University" },
      after: { ...COURSE, institute_name: "Harbour Institute", course: "MBA" },
    });
  });

  test("a new intake is judged, and a stored one is not", async () => {
    const { student, params } = await sampleCase(server);
    for (const intake of ["banana", "Sep 2019"]) {
      const started = await student.attempt(startApplication, { body: { ...choice, intake } });
      const edited = await student.attempt(editApplication, { params, body: { intake } });
      expect([started, edited].map(({ error }) => Object.keys(error.fields))).toEqual([
        ["intake"],
        ["intake"],
      ]);
    }
    await server.platform.db
      .update(applications)
      .set({ intake: "banana" })
      .where(eq(applications.id, params.id));
    const body = { course: "MBA", intake: "banana" };
    expect(await student.call(editApplication, { params, body })).toMatchObject(body);
  });
});

describe("twins", () => {
  test("of racing starts, however spelt, one is made and the rest are sent to it", async () => {
    const { student, counsellor } = await server.pair();
    const respelt = { course: "m.sc.  data science", intake: `September '${NEXT_YEAR % 100}` };
    const outcomes = await Promise.all(
      [student, counsellor].flatMap((who) =>
        [{}, {}, respelt].map((spelling) =>
          who.attempt(startApplication, {
            body: { ...choice, ...spelling, student_id: student.id },
          }),
        ),
      ),
    );
    const { items } = await student.call(listApplications);
    expect(items).toHaveLength(1);
    const refused = outcomes.filter(({ status }) => status === 409);
    expect(refused.map(({ error }) => error.detail.application_id)).toEqual(
      Array(5).fill(items[0].id),
    );
  });

  test("neither an edit nor a closing taken back makes one", async () => {
    const { student, choice, takeBack } = await sampleCase(server, "withdrawn");
    await student.call(startApplication, { body: choice });
    await expect(takeBack()).rejects.toThrow("duplicate");
    const { id } = await student.call(startApplication, { body: { ...choice, course: "MBA" } });
    expect(
      (await student.attempt(editApplication, { params: { id }, body: COURSE })).error.code,
    ).toBe("duplicate");
  });

  test("those already stored can still be respelt, closed and reopened", async () => {
    const first = await sampleCase(server);
    const { student, params, move, takeBack } = await sampleCase(server, "draft", { pair: first });
    await server.platform.db
      .update(applications)
      .set(first.choice)
      .where(eq(applications.id, params.id));
    await student.call(editApplication, { params, body: { course: "M.Sc. Data Science" } });
    await move("withdrawn");
    expect(await takeBack()).toMatchObject({ status: "draft", course: "M.Sc. Data Science" });
  });
});
