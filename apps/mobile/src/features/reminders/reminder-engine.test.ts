import { fakePhone, refusal, reply } from "@/session/testing/fake-phone";
import { SETTINGS, STUDENT } from "@/session/testing/samples";

// This phone is at the consultancy, wherever the tests run.
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
const NOON_ON_THE_7TH = new Date(2027, 0, 7, 12);

let phone;
let steps;
const settle = () => jest.advanceTimersByTimeAsync(1000);
const list = (items) => reply(200, { items, next: null });
const dayOf = (date) => new Date(date).toLocaleDateString("sv");
const days = () =>
  [...phone.system.pending.values()].map(({ trigger }) => dayOf(trigger.date).slice(5)).sort();

function setSteps(...changes) {
  const usual = {
    application_id: "7",
    kind: "task",
    owner: "student",
    state: "open",
    due_on: "2027-01-20",
    due_time: null,
  };
  steps = changes.map((change) => ({ ...usual, ...change }));
  phone.changes.editions.applications = JSON.stringify(changes);
}

async function announce(topic) {
  phone.sockets.at(-1).say({ type: "changed", topics: [topic] });
  await settle();
}

async function signIn(profile = STUDENT) {
  const app = await phone.launchApp();
  await app.signInAs(profile);
  await settle();
  return app;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOON_ON_THE_7TH });
  phone = fakePhone();
  setSteps({});
  phone.routes = {
    "/settings": () => reply(200, { ...SETTINGS, time_zone: timeZone }),
    "/applications": () => list([{ status: "submitted", offer: null, steps }]),
    "/visits": () => list([]),
  };
});
afterEach(() => jest.useRealTimers());

test("a changed date moves its reminders, leaving out any that are past, and a finished step removes them", async () => {
  await signIn();
  expect(days()).toEqual(["01-13", "01-19", "01-20"]);
  setSteps({ due_on: "2027-01-09" });
  await announce("applications");
  expect(days()).toEqual(["01-08", "01-09"]);
  setSteps({ state: "done" });
  await announce("applications");
  expect(days()).toEqual([]);
});

test("a date changed while the app is closed moves them at the next check", async () => {
  await signIn();
  setSteps({ due_on: "2027-02-10" });
  expect(await phone.wake()).toEqual(["success"]);
  expect(days()).toEqual(["02-03", "02-09", "02-10"]);
});

test("a counsellor's follow the days of their agenda", async () => {
  const dates = ["2027-01-07", "2027-01-09"].map((due_on) => ({ due_on, due_time: null }));
  phone.routes["/agenda"] = () => reply(200, { items: [], next: null, dates });
  await signIn({ ...STUDENT, role: "counsellor" });
  expect(days()).toEqual(["01-09"]);
});

test("beyond the system's limit the nearest are kept, and the rest follow as those fire", async () => {
  const everyTenDays = Array.from({ length: 30 }, (_, n) => new Date(2027, 0, 20 + 10 * n));
  setSteps(...everyTenDays.map((date) => ({ due_on: dayOf(date) })).reverse());
  await signIn();
  expect(days()).toMatchObject({ length: 60, 0: "01-13", 59: "07-29" });
  jest.setSystemTime(new Date(2027, 0, 21));
  await phone.wake();
  expect(days()).toMatchObject({ length: 60, 0: "01-23", 59: "08-08" });
});

test("one that the system is late to fire is not cancelled as past", async () => {
  await signIn();
  jest.setSystemTime(new Date(2027, 0, 20, 8, 30));
  await phone.wake();
  expect(days()).toEqual(["01-20"]);
});

test("they survive a restart of the phone, and a launch with no network and no cache", async () => {
  await signIn();
  phone.system.restart();
  phone.network = "down";
  phone.storage.delete(`cache.${STUDENT.id}`);
  await phone.launchApp();
  await settle();
  expect(days()).toHaveLength(3);
});

test("they are set as soon as notifications are allowed", async () => {
  phone.system.permission = "denied";
  await signIn();
  expect(days()).toEqual([]);
  phone.system.setAppState("background");
  await settle();
  phone.system.permission = "granted";
  phone.system.setAppState("active");
  await settle();
  expect(days()).toHaveLength(3);
});

test.each([
  ["signing out", (app) => app.signOut()],
  [
    "an expired sign-in",
    () => {
      phone.routes["/auth/refresh"] = () => refusal(401);
      return phone.wake();
    },
  ],
  [
    "the switch in Profile",
    () => {
      phone.routes["/profile"] = () => reply(200, { ...STUDENT, muted_pushes: ["reminder"] });
      return announce("profile");
    },
  ],
])("%s removes them", async (_cause, act) => {
  const app = await signIn();
  expect(days()).toHaveLength(3);
  await act(app);
  await settle();
  expect(days()).toEqual([]);
});
