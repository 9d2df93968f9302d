import { expect, test } from "vitest";
import { intakeOutlook } from "./intake-calendar.ts";

const february = { month: 2, months_ahead: { low: 4, high: 8 } };
const july = { month: 7, months_ahead: { low: 4, high: 6 } };
const may = { month: 5, months_ahead: null };
const on = (day, intakes) => intakeOutlook(intakes, new Date(`${day}T12:00`));

test("when the next intake is too near, the one after is the one to aim for", () => {
  expect(on("2027-01-06", [july, february])).toMatchObject({
    next: { starts: "2027-02", window: { opens: "2026-06", closes: "2026-10", state: "closed" } },
    inTime: { starts: "2027-07", window: { opens: "2027-01", closes: "2027-03", state: "open" } },
  });
});

test.each([
  ["2026-12-31", "2027-07", "ahead"],
  ["2027-01-01", "2027-07", "open"],
  ["2027-03-31", "2027-07", "open"],
  ["2027-04-01", "2028-07", "ahead"],
])("on %s the July to aim for is %s, with its window %s", (day, starts, state) => {
  expect(on(day, [july]).inTime).toMatchObject({ starts, window: { state } });
});

test("an intake that starts this month is no longer next", () => {
  expect(on("2027-02-01", [february]).next.starts).toBe("2028-02");
});

test("an intake with no season can be next, but is never promised to be in time", () => {
  expect(on("2027-03-01", [may, july])).toMatchObject({
    next: { starts: "2027-05", window: null },
    inTime: { starts: "2027-07" },
  });
});

test("the longest lead time still finds an intake in every month", () => {
  const early = { month: 9, months_ahead: { low: 18, high: 18 } };
  for (let month = 0; month < 12; month++) {
    expect(intakeOutlook([early], new Date(2027, month)).inTime).toBeDefined();
  }
});

test.each([
  ["2027-01-31", "2027-05"],
  ["2027-02-01", undefined],
  ["2027-04-01", "2028-05"],
])("on %s the intake with no season to ask about is %s", (day, starts) => {
  expect(on(day, [may, july]).sooner).toEqual(starts && { starts, until: null });
});

test.each([
  ["2027-03-31", undefined],
  ["2027-04-01", "2027-07"],
  ["2027-05-20", "2027-07"],
  ["2027-05-21", undefined],
  ["2028-04-01", undefined],
])("on %s the intake that takes late applications is %s", (day, starts) => {
  const until = "2027-05-20";
  expect(on(day, [{ ...july, late_until: until }]).sooner).toEqual(starts && { starts, until });
});
