import { markApplicationSeen, moveApplication } from "@overseas/domain/applications/endpoints";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { STUDENT } from "@/session/testing/samples";
import { ApplicationDetail } from "@/features/season/application-detail";
import { StaffApplications } from "./staff/staff-applications";
import { timelineEntries } from "./timeline-entries";
import { byUrgency } from "./urgency";

const NOW = new Date(2027, 0, 6, 12);
const COUNSELLOR = { id: STUDENT.counsellor_id, role: "counsellor" };

function applicationAfter(moves, changes = {}) {
  const path = ["draft", ...moves];
  return {
    id: "00000000-0000-4000-8000-000000000001",
    student_id: STUDENT.id,
    institute: { name: "Northfield University", destination: "uk", city: "Leeds" },
    course: "MSc Data Science",
    intake: "Sep 2027",
    status: path.at(-1),
    next_step: null,
    seen_seq: 1,
    events: path.map((to_status, index) => ({
      id: `event-${index}`,
      seq: index + 1,
      kind: index === 0 ? "created" : "moved",
      from_status: path[index - 1] ?? null,
      to_status,
      detail: {},
      by_id: index === 0 ? STUDENT.id : COUNSELLOR.id,
      by_name: "Meera Kulkarni",
      at: new Date(2027, 0, 6, 9, 42).toISOString(),
    })),
    ...changes,
  };
}

afterEach(() => focusManager.setFocused(undefined));

test("the timeline has what happened, who did it, and the steps still ahead", () => {
  const entries = timelineEntries(applicationAfter(["submitted", "offer_received"]), STUDENT, NOW);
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
  expect(timelineEntries(applicationAfter([...moves, "refused"]), STUDENT, NOW).at(-1).title).toBe(
    title,
  );
});

test("due steps lead, then the student's own, then the furthest along, then the closed", () => {
  const step = (owner, due_on) => ({ next_step: { owner, due_on } });
  const applications = [
    applicationAfter(["refused"], { id: "closed" }),
    applicationAfter([], { id: "early", ...step("counsellor", "2027-01-08") }),
    applicationAfter(["submitted"], { id: "further", ...step("institute", "2027-02-01") }),
    applicationAfter([], { id: "mine, undated", ...step("student", null) }),
    applicationAfter([], { id: "mine, soon", ...step("student", "2027-01-10") }),
    applicationAfter([], { id: "due today", ...step("student", "2027-01-06") }),
    applicationAfter([], { id: "overdue", ...step("student", "2027-01-02") }),
  ];
  expect(byUrgency(applications, "student", NOW).map(({ id }) => id)).toEqual([
    "overdue",
    "due today",
    "mine, soon",
    "mine, undated",
    "further",
    "early",
    "closed",
  ]);
});

test("news counts as seen only once the app is in the foreground", async () => {
  const application = applicationAfter(["submitted"]);
  const marks = [];
  focusManager.setFocused(false);
  await renderSignedIn(
    <ApplicationDetail application={application} all={[]} onRefresh={jest.fn()} />,
    {
      answer(endpoint, { body }) {
        if (endpoint !== markApplicationSeen) return { items: [], next: null };
        marks.push(body.seq);
        return application;
      },
    },
  );
  expect(await screen.findByText("New")).toBeOnTheScreen();
  expect(marks).toEqual([]);
  await act(() => focusManager.setFocused(true));
  await waitFor(() => expect(marks).toEqual([2]));
});

test("a counsellor moves a status in two taps, naming the state that they saw", async () => {
  let application = applicationAfter(["submitted"]);
  const moves = [];
  await renderSignedIn(<StaffApplications studentId={STUDENT.id} />, {
    profile: COUNSELLOR,
    answer(endpoint, { body }) {
      if (endpoint !== moveApplication) return { items: [application], next: null };
      moves.push(body);
      application = applicationAfter(["submitted", "offer_received"]);
      return application;
    },
  });
  await fireEvent.press(await screen.findByText("Move status"));
  await fireEvent.press(await screen.findByText("Move to Offer received"));
  expect(await screen.findByText(/3 of 6/)).toBeOnTheScreen();
  expect(moves).toMatchObject([
    { from_status: "submitted", to_status: "offer_received", last_event_id: "event-1" },
  ]);
});
