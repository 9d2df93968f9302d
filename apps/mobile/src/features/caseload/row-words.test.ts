import { momentAt } from "@overseas/domain/applications/moment";
import { sampleStep } from "@overseas/domain/applications/testing/sample-step";
import "@/ui/activate-english";
import { whenWords } from "./due/due-words";
import { matchedApplication } from "./row-subject";
import { dueTag, matchWords, pressingWords } from "./row-words";

const moment = momentAt(new Date("2027-01-07T06:30:00Z"), "Asia/Kolkata");

function application(status, name = "Northfield", offer = null) {
  return { id: name, status, course: "MSc Data Science", institute: { name }, offer };
}

function student(applications, group, step) {
  const pressing = group
    ? { group, step: sampleStep({ application_id: applications[0].id, ...step }) }
    : null;
  return { full_name: "Nisha Bose", applications, pressing };
}

const submitted = application("submitted");
const decision = { owner: "institute", usual_for: "submitted", since: "2026-11-17T06:00:00Z" };
const declined = application("offer_received", "Northfield", { choice: "decline" });

test.each([
  ["No application yet", student([])],
  [
    "2 awaiting a decision",
    student([submitted, application("submitted", "Wexmoor")], "later", decision),
  ],
  ["Chase after 51 days · Northfield", student([submitted], "quiet", decision)],
  ["Confirm: Passport", student([submitted], "to_confirm", { text: "Passport", state: "claimed" })],
  ["Declined Northfield", student([declined], "to_confirm", { kind: "reply", state: "claimed" })],
])("a row reads “%s”, with no date that nobody gave", (words, summary) => {
  expect(pressingWords(summary, moment)).toBe(words);
  expect(dueTag(summary, moment)).toBeUndefined();
});

test("a student with a visa reads so, and a filter or search adds the application that matched", () => {
  const spare = application("withdrawn", "Wexmoor", { reference: "WX-9" });
  const nisha = student([application("visa_granted"), spare]);
  const match = (filter) => matchWords(matchedApplication(nisha, filter), filter);
  expect(pressingWords(nisha, moment)).toBe("Visa granted · Northfield");
  expect(match({ status: "withdrawn" })).toBe("Withdrawn · Wexmoor · MSc Data Science");
  expect(match({ q: "wx9" })).toBe("Ref. WX-9 · Wexmoor · MSc Data Science");
  expect(matchedApplication(nisha, { q: "nisha" })).toBeUndefined();
});

test("Due tells a wait as a length, and says when a deposit hangs on a choice", () => {
  const when = (group, step, of = submitted) =>
    whenWords({ group, step: sampleStep(step), application: of, unseen: true }, moment);
  const offer = application("offer_received", "Northfield", { choice: null });
  expect(when("quiet", decision)).toBe("51 days, no date");
  expect(when("later", { ...decision, chased_at: "2027-01-04T06:00:00Z" })).toBe(
    "Chased 3 days ago",
  );
  expect(when("week", { kind: "deposit", owner: "student", due_on: "2027-01-13" }, offer)).toMatch(
    /^Wed\s13.* · if chosen$/,
  );
  expect(when("week", { kind: "reply", owner: "student", due_on: "2027-01-13" }, offer)).toMatch(
    /^Wed\s13.* · not seen$/,
  );
});
