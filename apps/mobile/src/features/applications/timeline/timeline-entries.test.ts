import { sampleStep } from "@overseas/domain/applications/testing/sample-step";
import { STUDENT } from "@/session/testing/samples";
import {
  COUNSELLOR,
  sampleApplication,
  sampleOffer,
  withEvent,
} from "../testing/sample-application";
import { timelineEntries } from "./timeline-entries";

const NOW = new Date(2027, 0, 7, 12);
const latest = (application) => timelineEntries(application, COUNSELLOR, NOW)[0];

test("a student's timeline has what happened, who did it, and the statuses still ahead", () => {
  const entries = timelineEntries(sampleOffer({}), STUDENT, NOW);
  expect(entries.map(({ marker, title }) => `${marker}: ${title}`)).toEqual([
    "done: Draft",
    "done: Submitted",
    "current: Offer received",
    "ahead: Offer accepted",
    "ahead: Visa filed",
    "ahead: Visa granted",
  ]);
  expect(entries[0]).toMatchObject({ byline: "Today, 09:42 · you", isNew: false });
  expect(entries[2]).toMatchObject({ byline: "Today, 09:42 · Meera Kulkarni", isNew: true });
});

test.each([
  [["submitted"], "Application refused"],
  [["submitted", "offer_received", "offer_accepted"], "Application refused"],
  [["submitted", "offer_received", "offer_accepted", "visa_filed"], "Visa refused"],
])("a refusal after %j ends the timeline as %s", (moves, title) => {
  expect(latest(sampleApplication([...moves, "refused"])).title).toBe(title);
});

test("a changed step names each thing that changed", () => {
  const step_before = sampleStep();
  const step = { ...step_before, text: "Post the marksheet", owner: "counsellor" };
  const changed = withEvent(sampleApplication([]), {
    kind: "step_changed",
    detail: { step, step_before },
  });
  expect(latest(changed).lines).toEqual([
    "From “Send the marksheet” to “Post the marksheet”",
    "From Student to You",
  ]);
});

test("a corrected currency does not rewrite the sums that came before it", () => {
  const terms_before = { currency: "GBP", tuition: 20_000 };
  const terms = { currency: "EUR", tuition: 23_000 };
  const offered = withEvent(sampleApplication(["submitted"], { offer: terms }), {
    to_status: "offer_received",
    detail: { terms: terms_before },
  });
  const corrected = withEvent(offered, { kind: "offer_changed", detail: { terms, terms_before } });
  const [correction, move] = timelineEntries(corrected, COUNSELLOR, NOW);
  expect(correction.lines).toContain("Tuition a year: EUR 23,000, was GBP 20,000");
  expect(move.lines).toEqual(["Tuition a year: GBP 20,000"]);
});
