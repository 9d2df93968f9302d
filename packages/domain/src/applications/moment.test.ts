import { expect, test } from "vitest";
import { daysSince, daysUntil, deadlineOf, momentAt } from "./moment.ts";

test.each([
  ["2027-01-07T18:29:59Z", "Asia/Kolkata", "2027-01-07", 330],
  ["2027-01-07T18:30:00Z", "Asia/Kolkata", "2027-01-08", 330],
  ["2027-01-01T04:59:00Z", "America/Toronto", "2026-12-31", -300],
  ["2027-07-01T04:00:00Z", "America/Toronto", "2027-07-01", -240],
])("%s in %s is on %s", (at, zone, today, offsetMinutes) => {
  expect(momentAt(new Date(at), zone)).toMatchObject({ today, offsetMinutes });
});

test("days turn at the consultancy's midnight", () => {
  const moment = momentAt(new Date("2027-01-07T18:35:00Z"), "Asia/Kolkata");
  expect(daysUntil("2027-01-07", moment)).toBe(-1);
  expect(daysSince("2027-01-07T18:25:00Z", moment)).toBe(1);
  expect(daysSince("2027-01-07T18:30:00Z", moment)).toBe(0);
});

test.each([
  ["2027-01-11", "09:00", "Asia/Kolkata", "2027-01-11T03:30Z"],
  ["2027-01-11", null, "Asia/Kolkata", "2027-01-11T18:29Z"],
  ["2027-03-14", "04:00", "America/Toronto", "2027-03-14T08:00Z"],
])("a step due on %s at %s in %s falls due at %s", (due_on, due_time, zone, instant) => {
  expect(deadlineOf({ due_on, due_time }, zone)).toEqual(new Date(instant));
});
