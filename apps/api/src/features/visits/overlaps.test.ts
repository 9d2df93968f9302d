import {
  bookSlot,
  cancelBooking,
  cancelVisit,
  createVisit,
  editVisit,
  listVisits,
} from "@overseas/domain/visits/endpoints";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { daysAhead } from "../../testing/sample-events.ts";
import { testServer } from "../../testing/test-server.ts";
import { visits, visitSlots } from "./tables.ts";

const server = await testServer();
const on = ({ id }) => ({ params: { id } });
const date = daysAhead(5);
const northfield = await server.institute();
const harbour = await server.institute({ name: "Harbour Institute" });

const visitAt = (time, { minutes = 30, institute = northfield } = {}) => ({
  body: {
    institute_id: institute.id,
    date,
    slots: [{ starts_at: `${date}T${time}:00+05:30`, minutes }],
  },
});
const statusesOf = async (attempts) =>
  (await Promise.all(attempts)).map(({ status }) => status).toSorted((a, b) => a - b);

describe("two sessions at once", () => {
  /** Each is at a branch of its own. */
  async function slotAt(time, options) {
    const { slots } = await (await server.counsellor()).call(createVisit, visitAt(time, options));
    return slots[0];
  }

  test.each([
    ["10:00", 30],
    ["10:29", 30],
    ["09:31", 30],
    ["10:10", 5],
    ["08:00", 240],
  ])("%s for %i minutes clashes with 10:00 to 10:30, which is named", async (time, minutes) => {
    const student = await server.student();
    const held = await student.call(bookSlot, on(await slotAt("10:00", { institute: harbour })));
    expect(await student.attempt(bookSlot, on(await slotAt(time, { minutes })))).toMatchObject({
      status: 409,
      error: {
        message: "That clashes with your 10:00 session with Harbour Institute, at Pune",
        detail: { slot_id: held.id },
      },
    });
  });

  test("sessions may follow one another, and one that was called off holds no time", async () => {
    const { student, counsellor } = await server.pair();
    const visit = await counsellor.call(createVisit, visitAt("10:00"));
    await student.call(bookSlot, on(visit.slots[0]));
    await counsellor.call(cancelVisit, on(visit));
    for (const time of ["10:00", "09:30", "10:30"])
      expect((await student.attempt(bookSlot, on(await slotAt(time)))).status).toBe(200);
  });

  test("of bookings that race, one stands", async () => {
    const student = await server.student();
    const slots = await Promise.all(["10:00", "10:05", "10:10"].map((time) => slotAt(time)));
    expect(await statusesOf(slots.map((slot) => student.attempt(bookSlot, on(slot))))).toEqual([
      200, 409, 409,
    ]);
  });

  test("a clash that is already stored stays, and either session can be given up", async () => {
    const student = await server.student();
    const slots = [await slotAt("10:00"), await slotAt("10:00")];
    for (const { id } of slots)
      await server.platform.db
        .update(visitSlots)
        .set({ student_id: student.id })
        .where(eq(visitSlots.id, id));
    const mine = async () => (await student.call(listVisits, { query: { mine: "true" } })).items;

    await student.call(bookSlot, on(slots[0]));
    expect(await mine()).toHaveLength(2);
    await student.call(cancelBooking, on(slots[0]));
    expect(await mine()).toHaveLength(1);
  });
});

describe("twin visits", () => {
  test("an institute is at a branch once at a time, and a cancelled visit can be published again", async () => {
    const counsellor = await server.counsellor();
    const first = await counsellor.call(createVisit, visitAt("10:00"));
    for (const time of ["10:00", "10:15"]) {
      expect(await counsellor.attempt(createVisit, visitAt(time))).toMatchObject({
        status: 409,
        error: { code: "twin_visit", detail: { visit_id: first.id } },
      });
    }
    await counsellor.call(createVisit, visitAt("14:00"));
    await counsellor.call(cancelVisit, on(first));
    await counsellor.call(createVisit, visitAt("10:00"));

    const { items } = await counsellor.call(listVisits, { query: { branch_id: first.branch_id } });
    expect(items.map(({ status }) => status).toSorted()).toEqual([
      "cancelled",
      "scheduled",
      "scheduled",
    ]);
  });

  test("colleagues who publish it at the same moment make one", async () => {
    const { id: branch_id } = await server.branch();
    const staff = await Promise.all([1, 2, 3, 4].map(() => server.counsellor({ branch_id })));
    expect(
      await statusesOf(staff.map((person) => person.attempt(createVisit, visitAt("10:00")))),
    ).toEqual([200, 409, 409, 409]);
  });

  test("an edit cannot make a twin, but twins that are already stored can be edited", async () => {
    const counsellor = await server.counsellor();
    await counsellor.call(createVisit, visitAt("10:00"));
    const other = await counsellor.call(createVisit, visitAt("10:00", { institute: harbour }));
    const body = { institute_id: northfield.id };
    expect((await counsellor.attempt(editVisit, { ...on(other), body })).error.code).toBe(
      "twin_visit",
    );

    await server.platform.db.update(visits).set(body).where(eq(visits.id, other.id));
    expect(
      (await counsellor.call(editVisit, { ...on(other), body: { minutes: 15 } })).slots,
    ).toHaveLength(2);
  });
});
