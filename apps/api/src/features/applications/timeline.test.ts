import { randomUUID } from "node:crypto";
import {
  addApplicationNote,
  editStep,
  listApplications,
  markApplicationSeen,
} from "@overseas/domain/applications/endpoints";
import {
  hasEverMoved,
  isNewToStudent,
  omittedEvents,
  standingMoves,
} from "@overseas/domain/applications/history";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { sampleCase, unfinished } from "./testing/sample-case.ts";

const server = await testServer();

async function fillWithNotes({ id, status, events }, upTo) {
  await server.platform.db.execute(sql`
    insert into status_events (id, application_id, seq, kind, from_status, to_status, note, at)
    select gen_random_uuid(), ${id}::uuid, seq, 'note', ${status}::text, ${status}::text, 'Called them', now()
    from generate_series(${events.length + 1}::int, ${upTo}::int) seq`);
}

test("a note moves nothing, and is written once however often it is sent", async () => {
  const { counsellor, params, reload } = await sampleCase(server, "submitted");
  const body = { id: randomUUID(), note: "Called admissions" };
  await Promise.all([1, 2, 3].map(() => counsellor.call(addApplicationNote, { params, body })));
  const { status, events } = await reload();
  expect(status).toBe("submitted");
  expect(events.map(({ kind }) => kind)).toEqual(["created", "moved", "note"]);
});

test("what the counsellor did is new until the student has looked, and the mark never falls or runs ahead", async () => {
  const { student, counsellor, params, reload } = await sampleCase(server, "submitted");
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

test("a full timeline takes no note, but a step can be finished and the application closed", async () => {
  const { counsellor, application, params, move, takeBack } = await sampleCase(server, "submitted");
  await fillWithNotes(application, 500);
  const noted = await counsellor.attempt(addApplicationNote, { params, body: { note: "More" } });
  expect(noted.error.code).toBe("timeline_full");
  await counsellor.call(editStep, {
    params: { id: application.next_step.id },
    body: { state: "done" },
  });
  expect((await move("withdrawn")).events).toHaveLength(502);
  expect((await takeBack()).status).toBe("submitted");
});

test("a list carries a bounded past, from which the same facts follow", async () => {
  const offer = { conditions: [{ text: "IELTS 6.5" }] };
  const { student, counsellor, application, reload, move, takeBack } = await sampleCase(
    server,
    "offer_received",
    { offer },
  );
  const met = application.steps.at(-1);
  await counsellor.call(editStep, { params: { id: met.id }, body: { state: "done" } });
  for (let slip = 0; slip < 15; slip += 1) {
    await move("offer_accepted");
    await takeBack();
  }
  await fillWithNotes(await reload(), 400);

  const whole = await reload();
  const [listed] = (await student.call(listApplications)).items;
  expect([whole.events.length, listed.events.length, omittedEvents(listed)]).toEqual([
    400, 25, 375,
  ]);
  expect(listed.events.slice(-20)).toEqual(whole.events.slice(-20));
  expect(standingMoves(listed.events)).toEqual(standingMoves(whole.events));
  expect(hasEverMoved(listed)).toBe(true);
  expect([whole.steps.length, listed.steps.length]).toEqual([19, 12]);
  expect(unfinished(listed)).toEqual(unfinished(whole));
  expect(listed.steps.map(({ id }) => id)).toContain(met.id);
});
