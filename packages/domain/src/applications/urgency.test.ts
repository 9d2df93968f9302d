import { describe, expect, test } from "vitest";
import { momentAt } from "./moment.ts";
import { sampleStep } from "./testing/sample-step.ts";
import { agendaGroup, agendaOf, isAskedOfStudent, nextStepOf } from "./urgency.ts";

const moment = momentAt(new Date("2027-01-07T06:00:00Z"), "Asia/Kolkata");
const submitted = { status: "submitted", offer: null };
const daysAgo = (days) => new Date(Date.parse(moment.at) - days * 86_400_000).toISOString();

test.each([
  ["2027-01-06", "overdue", "overdue"],
  ["2027-01-07", "soon", "soon"],
  ["2027-01-08", "soon", "soon"],
  ["2027-01-09", "week", "to_confirm"],
  ["2027-01-14", "week", "to_confirm"],
  ["2027-01-15", "later", "to_confirm"],
  [null, "later", "to_confirm"],
])("a step due on %s is %s, and %s once claimed", (due_on, open, claimed) => {
  const groupWhen = (state) =>
    agendaGroup(sampleStep({ due_on, state }), submitted, moment, "counsellor");
  expect(["open", "claimed", "done", "dropped"].map(groupWhen)).toEqual([
    open,
    claimed,
    null,
    null,
  ]);
});

describe("gone quiet", () => {
  const groupOf = (fields, status = "submitted", viewer = "counsellor") =>
    agendaGroup(sampleStep(fields), { status, offer: null }, moment, viewer);

  test.each([
    ["draft", 7],
    ["submitted", 42],
    ["offer_received", 14],
    ["offer_accepted", 21],
    ["visa_filed", 42],
  ])("comes to %s after %i days, for staff alone", (status, days) => {
    expect(groupOf({ since: daysAgo(days - 1) }, status)).toBe("later");
    expect(groupOf({ since: daysAgo(days) }, status)).toBe("quiet");
    expect(groupOf({ since: daysAgo(days) }, status, "student")).toBe("later");
  });

  test("starts again from a chase", () => {
    expect(groupOf({ since: daysAgo(99), chased_at: daysAgo(41) })).toBe("later");
    expect(groupOf({ since: daysAgo(99), chased_at: daysAgo(42) })).toBe("quiet");
  });

  test("never comes to a dated step, a condition, or a step after the visa", () => {
    const since = daysAgo(99);
    expect(groupOf({ since, due_on: "2027-06-30" })).toBe("later");
    expect(groupOf({ since, kind: "condition" }, "offer_accepted")).toBe("later");
    expect(groupOf({ since }, "visa_granted")).toBe("later");
  });
});

test("the order is by group, then date and time, then the longest wait", () => {
  const steps = [
    { due_on: "2027-01-02", state: "claimed" },
    { due_on: "2027-01-05" },
    { due_on: "2027-01-07" },
    { due_on: "2027-01-08", due_time: "09:00" },
    { due_on: "2027-01-08", due_time: "14:00" },
    { due_on: "2027-01-08" },
    { due_on: "2027-02-01", state: "claimed" },
    { state: "claimed", since: daysAgo(2) },
    { state: "claimed" },
    { due_on: "2027-01-11" },
    { since: daysAgo(60) },
    { since: daysAgo(50) },
    { due_on: "2027-06-30" },
    {},
  ]
    .toReversed()
    .map(sampleStep);
  const agenda = agendaOf([{ ...submitted, steps }], moment, "counsellor");
  expect(agenda.map(({ step }) => step)).toEqual(steps.toReversed());
});

describe("an offer", () => {
  const deposit = sampleStep({ kind: "deposit", due_on: "2027-01-08" });
  const condition = sampleStep({ kind: "condition" });
  function offerWith(choice, status = "offer_received") {
    const state = status === "offer_received" ? (choice ? "claimed" : "open") : "done";
    const reply = sampleStep({ kind: "reply", due_on: "2027-01-20", state });
    return { status, offer: { choice }, steps: [reply, deposit, condition] };
  }

  test.each([
    [null, "offer_received", ["reply", "condition"], "reply"],
    ["accept", "offer_received", ["deposit", "condition"], "deposit"],
    ["decline", "offer_received", [], "reply"],
    [null, "offer_accepted", ["deposit", "condition"], "deposit"],
    ["decline", "offer_accepted", ["deposit", "condition"], "deposit"],
  ])("with choice %s at %s asks the student for %j", (choice, status, asked, next) => {
    const application = offerWith(choice, status);
    const steps = application.steps.filter((step) => isAskedOfStudent(step, application));
    expect(steps.map(({ kind }) => kind)).toEqual(asked);
    expect(nextStepOf(application, moment).kind).toBe(next);
  });

  test("not yet chosen keeps its deposit in the student's view, and urgent only for staff", () => {
    expect(agendaGroup(deposit, offerWith(null), moment, "student")).toBe("later");
    expect(agendaGroup(deposit, offerWith(null), moment, "counsellor")).toBe("soon");
  });

  test("once declined leaves only the reply, for the counsellor to confirm", () => {
    expect(agendaOf([offerWith("decline")], moment, "counsellor")).toMatchObject([
      { group: "to_confirm", step: { kind: "reply" } },
    ]);
  });

  test("once declined still tells the counsellor of a deposit that was reported paid", () => {
    const paid = { ...deposit, state: "claimed" };
    expect(agendaGroup(paid, offerWith("decline"), moment, "counsellor")).toBe("soon");
  });
});
