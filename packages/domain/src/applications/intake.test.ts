import { expect, test } from "vitest";
import { byIntake, intakeChoices, intakeLabel, intakeProblem } from "./intake.ts";

const today = "2027-03-07";

test.each([
  ["Sep 2027", "Sep 2027"],
  ["september, 2027 intake", "Sep 2027"],
  ["Sept. ’27", "Sep 2027"],
  ["Sep-27", "Sep 2027"],
  ["20 Sep 27", "Sep 2027"],
  ["20th September 2027", "Sep 2027"],
  ["09/2027", "Sep 2027"],
  ["09/27", "Sep 2027"],
  ["2027-09", "Sep 2027"],
  ["Jan/Feb 2028", "Jan 2028"],
  ["Mar 2027", "Mar 2027"],
  ["Fall '27", "Fall 2027"],
  ["2027 Autumn", "Fall 2027"],
  ["Spring 2027", "Spring 2027"],
  ["Winter semester 2027/28", "Winter 2027"],
  ["Wintersemester 2027/28", "Wintersemester 2027"],
  ["Michaelmas 2027", "Michaelmas 2027"],
  ["Semester 1 2028", "Semester 1 2028"],
  ["Sem II 2027", "Semester 2 2027"],
  ["Sem 2, 2027-2028", "Semester 2 2027"],
  ["second semester 2028", "Semester 2 2028"],
  ["2028 S1", "Semester 1 2028"],
  ["T3 '27", "Term 3 2027"],
  ["Trimester 2 2028", "Trimester 2 2028"],
])("%s is an intake, the same as %s", (typed, label) => {
  expect(intakeProblem(typed, today)).toBeNull();
  expect(intakeLabel(typed)).toBe(label);
});

test.each([
  ["banana", /month or term/],
  ["banana 2028", /month or term/],
  ["maybe 2028", /month or term/],
  ["September", /month or term/],
  ["2028", /month or term/],
  ["13/2028", /month or term/],
  ["Semester 9 2028", /month or term/],
  ["Sep 20277", /month or term/],
  ["Sep 2019", /has passed/],
  ["Fall '26", /has passed/],
  ["Feb 2027", /has passed/],
  ["Sep 2072", /too far off/],
])("%s gets a message", (typed, message) => {
  expect(intakeProblem(typed, today)).toMatch(message);
});

test("intakes sort by the calendar, with an unreadable one last", () => {
  const sorted = ["May 2027", "Fall '27", "Jan 2028", "Semester 2 2028", "banana"];
  expect(sorted.toReversed().sort(byIntake)).toEqual(sorted);
});

test("the choices are the destination's own next starts", () => {
  expect(intakeChoices([{ month: 7 }, { month: 3 }], today)).toEqual([
    "Jul 2027",
    "Mar 2028",
    "Jul 2028",
    "Mar 2029",
  ]);
});
