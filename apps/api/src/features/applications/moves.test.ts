import { randomUUID } from "node:crypto";
import {
  addStep,
  discardApplication,
  editStep,
  moveApplication,
  startApplication,
  takeBackMove,
} from "@overseas/domain/applications/endpoints";
import { STATUS_PATH, STATUSES } from "@overseas/domain/applications/status";
import { describe, expect, test } from "vitest";
import { postgresUrl } from "../../testing/scratch-database.ts";
import { testServer } from "../../testing/test-server.ts";
import { COURSE, sampleCase, unfinished } from "./testing/sample-case.ts";

const server = await testServer();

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
    const { counsellor, params } = await sampleCase(server, from_status);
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
    const { student, counsellor, params } = await sampleCase(server, "submitted");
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
    await expect
      .poll(() => mine.events.filter(({ type }) => type !== "changed"))
      .toEqual([event, push]);
    await expect.poll(() => theirs.events).toEqual([event]);
  });

  test("a stale move changes nothing, even when the status has come back to where it was", async () => {
    const { counsellor, application, params, reload } = await sampleCase(server, "submitted");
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
    const { counsellor, params } = await sampleCase(server);
    const body = { id: randomUUID(), from_status: "draft", to_status: "submitted" };
    const first = await counsellor.call(moveApplication, { params, body });
    expect(await counsellor.call(moveApplication, { params, body })).toEqual(first);
  });

  test("a move whose event cannot be written is not made", async () => {
    const taken = (await sampleCase(server)).application.events[0].id;
    const { counsellor, params, reload } = await sampleCase(server);
    const body = { id: taken, from_status: "draft", to_status: "submitted" };
    expect((await counsellor.attempt(moveApplication, { params, body })).status).toBe(409);
    expect((await reload()).status).toBe("draft");
  });

  test.runIf(postgresUrl)("of twenty racing moves one wins", async () => {
    const { counsellor, params, reload } = await sampleCase(server, "submitted");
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
      const { student, counsellor, params } = await sampleCase(server);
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

  test("a move finishes the usual step, keeps a person's, and brings its own, undated", async () => {
    const { addStep, move } = await sampleCase(server, "submitted");
    const step = await addStep({ due_on: "2027-03-01" });
    expect((await move("offer_received")).steps.slice(1)).toMatchObject([
      { text: "A decision on the application", state: "done" },
      step,
      { kind: "reply", text: "Reply to the offer", state: "open", due_on: null },
    ]);
  });
});

describe("taking back", () => {
  test("needs a reason, keeps history, and reopens the steps that the move dropped", async () => {
    const { counsellor, params } = await sampleCase(server, "submitted");
    const step = { text: "Send your final marksheet", owner: "student", due_on: "2027-03-01" };
    await counsellor.call(addStep, { params, body: step });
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
    const { counsellor, application, params } = await sampleCase(server, "offer_received");
    const body = { move_id: application.events[1].id, reason: "Not submitted" };
    expect((await counsellor.attempt(takeBackMove, { params, body })).status).toBe(409);
  });

  test("leaves the steps as they were, a claim and its date included", async () => {
    const { student, application, move, takeBack } = await sampleCase(server, "offer_received", {
      offer: { reply_by: "2027-01-11", deposit: 3000 },
    });
    const params = { id: application.next_step.id };
    const before = await student.call(editStep, { params, body: { state: "claimed" } });
    await move("offer_accepted");
    await move("withdrawn");
    await takeBack();
    expect(unfinished(await takeBack())).toEqual(unfinished(before));
  });
});

test("staff enter an application at its status, with every move in order and one push", async () => {
  const { student, counsellor } = await server.pair();
  const socket = await student.listen();
  const { id: institute_id } = await server.institute();
  const body = {
    ...COURSE,
    institute_id,
    student_id: student.id,
    status: "visa_filed",
    offer: { reference: "NF-1" },
  };
  expect((await student.attempt(startApplication, { body })).status).toBe(403);

  const entered = await counsellor.call(startApplication, { body });
  expect(entered.events.map(({ to_status }) => to_status)).toEqual(STATUS_PATH.slice(0, 5));
  expect(entered.offer.reference).toBe("NF-1");
  expect(unfinished(entered)).toMatchObject([{ owner: "visa_office" }]);
  await expect.poll(() => socket.events.filter(({ type }) => type === "push")).toHaveLength(1);
});
