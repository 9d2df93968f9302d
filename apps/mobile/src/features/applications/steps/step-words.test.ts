import { sampleStep } from "@overseas/domain/applications/testing/sample-step";
import { MOMENT, sampleOffer } from "../testing/sample-application";
import { shownSteps } from "./shown-steps";
import { stepCaption } from "./step-caption";
import { dueWords } from "./step-words";

beforeAll(() => jest.useFakeTimers({ now: new Date(MOMENT.at) }));
afterAll(() => jest.useRealTimers());

test.each([
  ["2027-01-05", null, "2 days late"],
  ["2027-01-06", "09:00", "1 day late"],
  ["2027-01-07", null, "Today"],
  ["2027-01-08", "09:00", "Tomorrow, 09:00"],
  ["2027-01-14", null, "In 7 days"],
  ["2027-01-15", null, undefined],
  [null, null, undefined],
])("a step due on %s at %s counts down as %s", (due_on, due_time, words) => {
  expect(dueWords({ due_on, due_time }, MOMENT.today)).toBe(words);
});

test.each([
  [{ due_on: "2027-01-11" }, null, "You · by Mon 11 Jan", "Asha · by Mon 11 Jan"],
  [{ since: "2026-12-01T04:00:00Z" }, null, "You", "Asha · 37 days, no date"],
  [{ kind: "deposit" }, null, "You, if you choose it", "Asha, if they choose it"],
  [{ kind: "deposit" }, "accept", "You", "Asha"],
  [{ owner: "counsellor" }, null, "Meera", "You"],
  [
    { kind: "condition", state: "claimed", due_on: "2027-01-11" },
    null,
    "Condition · Meera is checking · due Mon 11 Jan",
    "Condition · Asha says it is done · due Mon 11 Jan",
  ],
  [
    { kind: "reply", state: "claimed" },
    "decline",
    "You declined this offer",
    "Asha declined this offer",
  ],
])("%j with the choice %s reads %j and %j", (fields, choice, forStudent, forCounsellor) => {
  const captions = [
    { role: "student", otherName: "Meera" },
    { role: "counsellor", otherName: "Asha" },
  ].map((reader) =>
    stepCaption(sampleStep(fields), sampleOffer({ choice }), reader, MOMENT).replaceAll(/\s/g, " "),
  );
  expect(captions).toEqual([forStudent, forCounsellor]);
});

test("each side sees first what waits for them, and old finished tasks leave the list", () => {
  const longAgo = "2026-11-01T04:00:00Z";
  const steps = [
    { text: "old task", state: "done", since: longAgo },
    { text: "met", kind: "condition", state: "done", since: longAgo },
    { text: "dropped", state: "dropped" },
    { text: "claimed", state: "claimed" },
    { text: "open", due_on: "2027-01-11" },
  ].map(sampleStep);
  const texts = (viewer) =>
    shownSteps(sampleOffer({}, { steps }), MOMENT, viewer).map(({ text }) => text);
  expect(texts("student")).toEqual(["open", "claimed", "met"]);
  expect(texts("counsellor")).toEqual(["claimed", "open", "met"]);
});
