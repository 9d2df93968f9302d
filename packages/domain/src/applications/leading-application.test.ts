import { expect, test } from "vitest";
import { leadingApplication } from "./leading-application.ts";
import { sampleStep } from "./testing/sample-step.ts";

test("the application that has come furthest speaks for a student, whatever changed last", () => {
  const ranked = [
    { status: "visa_granted" },
    { status: "offer_accepted" },
    { status: "offer_received", offer: { choice: "accept" } },
    {
      status: "offer_received",
      steps: [sampleStep({ state: "claimed" }), sampleStep({ due_on: "2027-01-11" })],
    },
    { status: "offer_received" },
    { status: "offer_received", offer: { choice: "decline" } },
    { status: "draft" },
    { status: "withdrawn" },
  ].map((fields, index) => ({
    offer: null,
    steps: [],
    updated_at: `2027-01-0${index + 1}T00:00:00Z`,
    ...fields,
  }));
  for (const [index, application] of ranked.entries()) {
    expect(leadingApplication(ranked.slice(index).toReversed())).toBe(application);
  }
  expect(leadingApplication([])).toBeUndefined();
});
