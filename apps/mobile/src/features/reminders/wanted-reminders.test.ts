import { STUDENT } from "@/session/testing/samples";
import { wantedReminders } from "./wanted-reminders";

const INDIA = "Asia/Kolkata";
const OFFERED = { status: "offer_received", offer: { choice: null } };
const due = (changes, application = OFFERED) => ({
  step: {
    application_id: "7",
    kind: "task",
    owner: "student",
    state: "open",
    due_on: "2027-01-11",
    due_time: null,
    ...changes,
  },
  application,
});

function wanted(plans, phone = INDIA) {
  return wantedReminders(STUDENT, plans, { consultancy: INDIA, phone }).map(({ at, title }) => {
    const local = new Date(at).toLocaleString("sv", { timeZone: phone });
    return `${local.slice(5, 16)} ${title.replace("A step is due ", "")}`;
  });
}

test.each([
  [INDIA, null, ["01-04 08:00 in a week", "01-10 08:00 tomorrow", "01-11 08:00 today"]],
  [INDIA, "09:00", ["01-04 08:00 in a week", "01-10 08:00 tomorrow", "01-11 07:30 today"]],
  // The day ends at 05:29 on the 12th in Sydney, which is no reason to wait.
  [
    "Australia/Sydney",
    null,
    ["01-04 08:00 in a week", "01-10 08:00 tomorrow", "01-11 08:00 today"],
  ],
  // 10:00 in India is 04:30 in London, and 23:30 on the 10th in Toronto.
  [
    "Europe/London",
    "10:00",
    ["01-04 08:00 in a week", "01-10 08:00 tomorrow", "01-10 20:00 tomorrow"],
  ],
  [
    "America/Toronto",
    "10:00",
    ["01-03 08:00 in a week", "01-09 08:00 tomorrow", "01-10 08:00 today"],
  ],
])("a phone in %s, for a step due in India on 11 January at %s", (phone, due_time, times) => {
  expect(wanted({ agenda: [due({ due_time })] }, phone)).toEqual(times);
});

test("mornings stay at 08:00 across a change of the clocks", () => {
  expect(wanted({ agenda: [due({ due_on: "2027-03-28" })] }, "Europe/London")).toEqual([
    "03-21 08:00 in a week",
    "03-27 08:00 tomorrow",
    "03-28 08:00 today",
  ]);
});

test.each([
  ["undated", due({ due_on: null })],
  ["claimed", due({ state: "claimed" })],
  ["done", due({ state: "done" })],
  ["the counsellor's", due({ owner: "counsellor" })],
  ["the deposit of an offer not yet chosen", due({ kind: "deposit" })],
  ["a declined offer's", due({ kind: "condition" }, { ...OFFERED, offer: { choice: "decline" } })],
])("a step that is %s has none", (_case, item) => {
  expect(wanted({ agenda: [item] })).toEqual([]);
});

test("steps due together share one, which opens Home if they are of several applications", () => {
  const last = (...agenda) =>
    wantedReminders(STUDENT, { agenda }, { consultancy: INDIA, phone: INDIA }).slice(2);
  expect(last(due(), due())).toMatchObject([
    { title: "2 steps are due today", link: { href: "/applications/7" } },
  ]);
  expect(last(due(), due({ application_id: "8" }))).toMatchObject([{ link: { href: "/home" } }]);
});

test.each([
  ["scheduled", "2027-01-12T11:30+05:30", ["01-11 08:00", "01-12 08:00"]],
  ["scheduled", "2027-01-12T09:00+05:30", ["01-11 08:00", "01-11 20:00"]],
  ["cancelled", "2027-01-12T11:30+05:30", []],
])(
  "a %s session at %s: the day before, and while it can be cancelled",
  (status, starts_at, times) => {
    const reminders = wanted({ sessions: [{ visit: { status }, slot: { starts_at } }] });
    expect(reminders.map((line) => line.slice(0, 11))).toEqual(times);
  },
);

test("a counsellor has one on each morning that has something due", () => {
  const agenda = [due(), due({ due_time: "17:00" }), due({ due_on: "2027-01-14" })];
  expect(wanted({ caseloadDates: agenda.map(({ step }) => step) })).toEqual([
    "01-11 08:00 Something is due today",
    "01-14 08:00 Something is due today",
  ]);
});
