import { intakeOutlook } from "@overseas/domain/destinations/intake-calendar";
import { closesThisMonth, describeIntake } from "./wording";

const months_ahead = { low: 6, high: 10 };
const CALENDAR = [
  { month: 9, main: true, months_ahead },
  { month: 1, main: false, months_ahead },
];

test.each([
  ["2027-02-28", "Apply by Mar for Sep 2027", false],
  ["2027-03-01", "Apply by Mar for Sep 2027", true],
  ["2027-04-01", "Apply by Jul for Jan 2028 (fewer courses)", false],
  ["2027-08-01", "Apply by Mar 2028 for Sep 2028", false],
])("on %s a row says %j, pressing: %s", (day, words, isPressing) => {
  const today = new Date(`${day}T12:00`);
  const { inTime } = intakeOutlook(CALENDAR, today);
  expect([describeIntake(inTime, today), closesThisMonth(inTime, today)]).toEqual([
    words,
    isPressing,
  ]);
});
