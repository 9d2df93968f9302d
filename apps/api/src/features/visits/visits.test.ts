import { deleteAccount } from "@overseas/domain/accounts/endpoints";
import { getChanges } from "@overseas/domain/changes/endpoints";
import {
  bookSlot,
  cancelBooking,
  cancelVisit,
  createVisit,
  editVisit,
  listVisits,
} from "@overseas/domain/visits/endpoints";
import { planSlots } from "@overseas/domain/visits/slot-plan";
import { addMinutes } from "date-fns/addMinutes";
import { describe, expect, test } from "vitest";
import { daysAhead, sampleVisit } from "../../testing/sample-events.ts";
import { postgresUrl } from "../../testing/scratch-database.ts";
import { testServer } from "../../testing/test-server.ts";

const server = await testServer();
const institute = await server.institute();
const on = ({ id }) => ({ params: { id } });

async function scene() {
  const { student, counsellor } = await server.pair();
  const visit = await sampleVisit(counsellor);
  const seenBy = async (person) =>
    (await person.call(listVisits, { query: { branch_id: visit.branch_id } })).items[0];
  return { student, counsellor, visit, slots: visit.slots, seenBy };
}

/** Access tokens go by the server's clock too, so a test that moves it signs in afterwards. */
async function studentAt(instant) {
  server.setClock(instant);
  return server.student();
}

describe("booking", () => {
  test("only the holder and the branch's staff learn who holds a slot", async () => {
    const { student, counsellor, slots, seenBy } = await scene();
    expect(await student.call(bookSlot, on(slots[1]))).toMatchObject({
      student_id: student.id,
      can_cancel: true,
    });

    expect((await seenBy(counsellor)).slots[1].attendee).toEqual({
      full_name: "Asha Patil",
      phone: "+919876543210",
    });
    for (const outsider of [await server.student(counsellor), await server.counsellor()]) {
      const seen = await seenBy(outsider);
      expect(seen.slots.map(({ taken }) => taken)).toEqual([false, true, false, false]);
      expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${student.id}|Asha|9876543210`));
    }
  });

  test("a taken slot and a second slot are refused, and a repeat is not", async () => {
    const { student, slots } = await scene();
    await student.call(bookSlot, on(slots[0]));

    expect((await student.attempt(bookSlot, on(slots[0]))).status).toBe(200);
    expect(await student.attempt(bookSlot, on(slots[1]))).toMatchObject({
      status: 409,
      error: { code: "already_booked" },
    });
    const rival = await server.student();
    expect(await rival.attempt(bookSlot, on(slots[0]))).toMatchObject({
      status: 409,
      error: { message: "Slot just taken" },
    });

    await student.call(cancelBooking, on(slots[0]));
    expect((await rival.call(bookSlot, on(slots[0]))).student_id).toBe(rival.id);
  });

  test("cancelling closes 2 hours before the start, by the server's clock", async () => {
    const [slot] = (await scene()).slots;
    const student = await studentAt(addMinutes(slot.starts_at, -122));
    await student.call(bookSlot, on(slot));
    await student.call(cancelBooking, on(slot));

    server.setClock(addMinutes(slot.starts_at, -119));
    expect((await student.call(bookSlot, on(slot))).can_cancel).toBe(false);
    expect((await student.attempt(cancelBooking, on(slot))).error.code).toBe("too_late");
  });

  test("a slot that has started cannot be booked, though a later one can", async () => {
    const { slots } = await scene();
    const student = await studentAt(slots[0].starts_at);
    expect((await student.attempt(bookSlot, on(slots[0]))).error.code).toBe("slot_past");
    expect((await student.call(bookSlot, on(slots[1]))).taken).toBe(true);
  });

  test("the branch's staff hear of a booking at once", async () => {
    const { counsellor, slots } = await scene();
    const socket = await counsellor.listen();
    await (await server.student()).call(bookSlot, on(slots[0]));
    await expect.poll(() => socket.events).toEqual([{ type: "changed", topics: ["visits"] }]);
    socket.close();
  });

  test("a student's sessions change with their own booking and its cancellation, and nobody else's", async () => {
    const { student, counsellor, visit, slots } = await scene();
    const { events, close } = await student.listen();
    async function look() {
      server.platform.bus.publish([student.id], { type: "resync" });
      await expect.poll(() => events.at(-1)).toEqual({ type: "resync" });
      return {
        told: events.splice(0).some(({ topics }) => topics?.includes("sessions")),
        edition: (await student.call(getChanges)).editions.sessions,
        mine: await student.call(listVisits, { query: { mine: "true" } }),
      };
    }
    const before = await look();
    await student.call(bookSlot, on(slots[0]));
    const booked = await look();
    await (await server.student(counsellor)).call(bookSlot, on(slots[1]));
    expect(await look()).toEqual({ ...booked, told: false });

    await counsellor.call(cancelVisit, on(visit));
    const cancelled = await look();
    expect([booked.told, cancelled.told]).toEqual([true, true]);
    expect(new Set([before, booked, cancelled].map(({ edition }) => edition)).size).toBe(3);
    close();
  });
});

describe("publishing", () => {
  test.each([
    ["Asia/Kolkata", "2098-01-12T04:30:00.000Z", "2098-01-12T18:30:00Z"],
    ["America/Toronto", "2098-01-12T15:00:00.000Z", "2098-01-13T05:00:00Z"],
    ["Pacific/Auckland", "2098-01-11T21:00:00.000Z", "2098-01-12T11:00:00Z"],
  ])(
    "times and the end of the day go by the clock of a branch in %s",
    async (time_zone, starts_at, midnight) => {
      const { id: branch_id } = await server.branch({ time_zone });
      const visit = await sampleVisit(await server.counsellor({ branch_id }), "2098-01-12");
      expect(visit.date).toBe("2098-01-12");
      expect(visit.slots[0]).toMatchObject({ starts_at, local_start: "2098-01-12T10:00" });

      const student = await studentAt(addMinutes(midnight, -2));
      expect((await student.call(listVisits, { query: { branch_id } })).items).toHaveLength(1);
      server.setClock(midnight);
      expect((await student.call(listVisits, { query: { branch_id } })).items).toHaveLength(0);
    },
  );

  const date = daysAhead(5);
  const at = (time, day = date) => ({ starts_at: `${day}T${time}:00+05:30`, minutes: 30 });
  test.each([
    ["slots", { slots: [] }],
    ["slots", { slots: [at("10:20"), at("10:00")] }],
    ["slots", { slots: [at("10:00"), at("10:00")] }],
    ["slots", { slots: [at("10:00", daysAhead(6))] }],
    ["slots", { slots: [at("10:00", "0000-01-01")] }],
    ["slots.0.minutes", { slots: [{ ...at("10:00"), minutes: 0 }] }],
    ["date", { date: daysAhead(-2), slots: [at("10:00", daysAhead(-2))] }],
    ["institute_id", { institute_id: crypto.randomUUID() }],
  ])("a bad %s is refused and nothing is published (%#)", async (field, fault) => {
    const counsellor = await server.counsellor();
    const body = { institute_id: institute.id, date, slots: [at("10:00")], ...fault };
    const { status, error } = await counsellor.attempt(createVisit, { body });
    expect([status, Object.keys(error.fields)]).toEqual([400, [field]]);
    const query = { branch_id: counsellor.branch_id, from: "2000-01-01" };
    expect((await counsellor.call(listVisits, { query })).items).toEqual([]);
  });

  test("a repeated request publishes once, and only at the caller's branch", async () => {
    const [counsellor, stranger] = [await server.counsellor(), await server.counsellor()];
    const body = {
      id: crypto.randomUUID(),
      institute_id: institute.id,
      date,
      slots: [at("10:00")],
    };
    expect(await counsellor.call(createVisit, { body })).toEqual(
      await counsellor.call(createVisit, { body }),
    );
    expect((await stranger.attempt(createVisit, { body })).status).toBe(404);
    const elsewhere = { ...body, id: undefined, branch_id: counsellor.branch_id };
    expect((await stranger.attempt(createVisit, { body: elsewhere })).status).toBe(403);
  });

  test("an edit keeps bookings, and is refused if it would lose one", async () => {
    const { student, counsellor, visit, slots, seenBy } = await scene();
    await student.call(bookSlot, on(slots[1]));
    const plan = { date: visit.date, start: "10:30", end: "13:00", minutes: 30 };
    const edited = await counsellor.call(editVisit, {
      ...on(visit),
      body: { slots: planSlots(plan) },
    });
    expect(edited.slots).toHaveLength(5);
    expect(edited.slots[0]).toMatchObject({ id: slots[1].id, student_id: student.id });

    for (const body of [
      { slots: planSlots({ ...plan, start: "11:00" }) },
      { slots: planSlots({ ...plan, minutes: 15 }) },
      { date: daysAhead(2), slots: planSlots({ ...plan, date: daysAhead(2) }) },
      { date: daysAhead(2) },
      { institute_id: (await server.institute()).id },
    ]) {
      const { status, error } = await counsellor.attempt(editVisit, { ...on(visit), body });
      expect([status, error.message]).toEqual([409, expect.stringContaining("10:30")]);
    }
    expect(await seenBy(counsellor)).toEqual(edited);
  });

  test("cancelling frees the slots and tells those booked, once", async () => {
    const { student, counsellor, visit, slots } = await scene();
    await student.call(bookSlot, on(slots[0]));
    const socket = await student.listen();

    const cancelled = await counsellor.call(cancelVisit, on(visit));
    await counsellor.call(cancelVisit, on(visit));
    expect([cancelled.status, cancelled.slots.some(({ taken }) => taken)]).toEqual([
      "cancelled",
      false,
    ]);
    server.platform.bus.publish([student.id], { type: "resync" });
    await expect.poll(() => socket.events.at(-1)).toEqual({ type: "resync" });
    expect(socket.events.filter(({ type }) => type === "push")).toEqual([
      { type: "push", payload: { kind: "visit", id: visit.id, student_id: student.id } },
    ]);
    socket.close();

    const { items } = await student.call(listVisits, { query: { mine: "true" } });
    expect(items.map(({ slots: [first] }) => first.was_mine)).toEqual([true]);
    expect((await student.attempt(bookSlot, on(slots[1]))).error.code).toBe("visit_cancelled");
    expect((await counsellor.attempt(editVisit, { ...on(visit), body: {} })).status).toBe(409);
  });

  test("the branch's staff keep who had booked a cancelled visit, until that account is deleted", async () => {
    const { student, counsellor, visit, slots, seenBy } = await scene();
    await student.call(bookSlot, on(slots[1]));
    await counsellor.call(cancelVisit, on(visit));
    const attendees = async (person) =>
      (await seenBy(person)).slots.flatMap(({ attendee }) => attendee ?? []);

    expect(await attendees(counsellor)).toEqual([
      { full_name: "Asha Patil", phone: "+919876543210" },
    ]);
    for (const outsider of [await server.student(counsellor), await server.counsellor()])
      expect(await attendees(outsider)).toEqual([]);

    await student.call(deleteAccount);
    expect(await attendees(counsellor)).toEqual([]);
  });
});

describe.runIf(postgresUrl)("races", () => {
  const crowd = (counsellor, length) =>
    Promise.all(Array.from({ length }, () => server.student(counsellor)));

  test("50 students on one slot give one booking", async () => {
    const { counsellor, slots, seenBy } = await scene();
    const students = await crowd(counsellor, 50);
    const answers = await Promise.all(
      students.map((student) => student.attempt(bookSlot, on(slots[0]))),
    );

    expect(answers.filter(({ error }) => error?.message === "Slot just taken")).toHaveLength(49);
    const winner = students[answers.findIndex(({ status }) => status === 200)];
    expect((await seenBy(counsellor)).slots[0].student_id).toBe(winner.id);
  });

  test("one student on every slot at once gets one", async () => {
    const { student, slots } = await scene();
    const answers = await Promise.all(slots.map((slot) => student.attempt(bookSlot, on(slot))));
    expect(answers.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([
      200, 409, 409, 409,
    ]);
  });

  test("no booking that succeeded is lost to a racing edit, or outlives a cancellation", async () => {
    for (let round = 0; round < 10; round++) {
      const { student, counsellor, visit, slots, seenBy } = await scene();
      const later = planSlots({ date: visit.date, start: "15:00", end: "16:00", minutes: 30 });
      const [booking, edit] = await Promise.all([
        student.attempt(bookSlot, on(slots[0])),
        counsellor.attempt(editVisit, { ...on(visit), body: { slots: later } }),
      ]);
      expect([booking.status, edit.status].filter((status) => status === 200)).toHaveLength(1);
      expect(Math.max(booking.status, edit.status)).toBeLessThan(500);

      const [rival] = await crowd(counsellor, 1);
      const last = (await seenBy(rival)).slots.at(-1);
      await Promise.all([
        rival.attempt(bookSlot, on(last)),
        counsellor.call(cancelVisit, on(visit)),
      ]);
      expect((await seenBy(counsellor)).slots.filter(({ taken }) => taken)).toEqual([]);
    }
  });
});
