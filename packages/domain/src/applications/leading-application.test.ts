import { expect, test } from "vitest";
import { leadingApplication } from "./leading-application.ts";

test("the application that has come furthest speaks for a student, whatever changed last", () => {
  const ranked = [
    { status: "visa_granted" },
    { status: "offer_accepted" },
    { status: "offer_received", offer: { choice: "accept" } },
    { status: "offer_received", next_step: { due_on: "2027-01-11" } },
    { status: "offer_received" },
    { status: "offer_received", offer: { choice: "decline" } },
    { status: "draft" },
    { status: "withdrawn" },
  ].map((fields, index) => ({
    offer: null,
    updated_at: `2027-01-0${index + 1}T00:00:00Z`,
    ...fields,
  }));
  for (const [index, application] of ranked.entries()) {
    expect(leadingApplication(ranked.slice(index).toReversed())).toBe(application);
  }
  expect(leadingApplication([])).toBeUndefined();
});
