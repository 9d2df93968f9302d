import * as fc from "fast-check";
import { expect, test } from "vitest";
import { canCancel } from "./booking-rules.ts";
import { planOf, planSlots, visitPlanSchema } from "./slot-plan.ts";

const plan = { date: "2027-01-12", start: "10:00", end: "11:10", minutes: 20 };

test("only whole slots are made", () => {
  expect(planSlots(plan).map(({ starts_at }) => starts_at)).toEqual([
    "2027-01-12T10:00:00",
    "2027-01-12T10:20:00",
    "2027-01-12T10:40:00",
  ]);
});

test("a visit opened for editing and saved unchanged keeps its slots", async () => {
  const time = fc
    .integer({ min: 0, max: 1439 })
    .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
  await fc.assert(
    fc.property(time, time, fc.integer({ min: 5, max: 240 }), (start, end, minutes) => {
      const slots = planSlots({ ...plan, start, end, minutes });
      fc.pre(slots.length > 0);
      const stored = slots.map((slot) => ({ minutes, local_start: slot.starts_at.slice(0, 16) }));
      expect(planSlots(planOf({ date: plan.date, slots: stored }))).toEqual(slots);
    }),
    { seed: 1 },
  );
});

test.each([
  ["end", { end: "09:00" }],
  ["end", { end: "10:10" }],
  ["minutes", { minutes: 0 }],
  ["minutes", { end: "23:00", minutes: 5 }],
  ["start", { start: null }],
])("the fault is shown beside %s for %o", (field, fault) => {
  const { error } = visitPlanSchema.safeParse({
    ...plan,
    institute_id: crypto.randomUUID(),
    ...fault,
  });
  expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
});

test("a session can be cancelled at exactly 2 hours, and not after", () => {
  expect(canCancel("2027-01-12T10:00:00Z", new Date("2027-01-12T08:00:00.000Z"))).toBe(true);
  expect(canCancel("2027-01-12T10:00:00Z", new Date("2027-01-12T08:00:00.001Z"))).toBe(false);
});
