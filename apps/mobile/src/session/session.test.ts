import { fakePhone, refusal, reply } from "./testing/fake-phone";
import { STUDENT } from "./testing/samples";

const ROHAN = {
  ...STUDENT,
  id: "00000000-0000-4000-8000-00000000000d",
  full_name: "Rohan Shah",
  email: "rohan@example.com",
};
const MEERA = { ...ROHAN, id: STUDENT.counsellor_id, role: "counsellor" };
const KEY = ["applications", STUDENT.id];

let phone;
/** Lets replies arrive and the cache be saved. */
const settle = () => jest.advanceTimersByTimeAsync(1000);
const onDevice = () => JSON.stringify([...phone.storage, ...phone.keychain]);
const say = (event) => phone.sockets.at(-1).say(event);

async function signedIn(profile = STUDENT, engines = []) {
  const app = await phone.launch(engines);
  await app.signInAs(profile);
  await settle();
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
  phone = fakePhone();
  phone.routes["/applications"] = () => reply(200, { course: "Glaciology" });
});
afterEach(() => jest.useRealTimers());

describe("accounts", () => {
  test("tokens are kept in the secure store alone", async () => {
    await signedIn();
    expect(JSON.stringify([...phone.keychain])).toContain("refresh ");
    expect(JSON.stringify([...phone.storage])).not.toContain("refresh ");
  });

  test("replies that were held for one account leave no trace in the next", async () => {
    const app = await signedIn();
    const held = Promise.withResolvers();
    phone.routes["/applications"] = () => held.promise;
    phone.routes["/auth/refresh"] = () => held.promise;
    app.show(KEY, "/applications");
    await settle();
    phone.sockets.at(-1).onclose({ code: 4401 });
    await settle();

    await app.signOut();
    await app.signInAs(ROHAN);
    held.resolve(reply(200, { course: "Glaciology", refresh_token: `refresh ${STUDENT.id}` }));
    await settle();
    expect(app.state().profile).toEqual(ROHAN);
    expect(app.currentAccount().queryClient.getQueryData(KEY)).toBeUndefined();
    expect(onDevice()).not.toMatch(new RegExp(`Glaciology|Asha|${STUDENT.id}`));
  });

  test("an offline sign-out erases the account now, and reaches the server after a restart", async () => {
    const engine = {
      stop: jest.fn(),
      start: () => engine.stop,
      erase: jest.fn(),
      countUnsent: () => 2,
    };
    const app = await signedIn(STUDENT, [engine]);
    app.show(KEY, "/applications");
    // Signed out while a save of the cache is still waiting its turn.
    await jest.advanceTimersByTimeAsync(1);
    phone.network = "down";
    expect(app.countUnsent()).toBe(2);
    await app.signOut();
    await settle();
    expect(engine.stop).toHaveBeenCalled();
    expect(engine.erase).toHaveBeenCalledWith(STUDENT.id);
    expect(onDevice()).not.toMatch(/Glaciology|Asha/);

    expect((await phone.launch()).state().status).toBe("signed_out");
    phone.network = "up";
    await jest.advanceTimersByTimeAsync(10_000);
    expect(phone.requests).toContainEqual({
      url: "/auth/logout",
      body: { refresh_token: `refresh ${STUDENT.id}` },
    });
    expect(onDevice()).not.toContain(STUDENT.id);
  });

  test("an outage signs nobody out; a refusal does, and keeps the unsent queue", async () => {
    await signedIn();
    const engine = { start: () => () => {}, erase: jest.fn() };
    phone.routes["/auth/refresh"] = () => refusal(503);
    const app = await phone.launch([engine]);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(app.state().status).toBe("signed_in");

    phone.routes["/auth/refresh"] = () => refusal(401);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(app.state()).toEqual({ status: "signed_out", hasExpired: true });
    expect(engine.erase).not.toHaveBeenCalled();
    expect(onDevice()).not.toContain(STUDENT.id);
  });

  test.each([
    [401, "account_deleted", 1],
    [401, "not_signed_in", 0],
    [403, "account_deleted", 0],
  ])("a refresh answered %i %s erases the queue %i times", async (status, code, times) => {
    await signedIn();
    const engine = { start: () => () => {}, erase: jest.fn() };
    phone.routes["/auth/refresh"] = () => refusal(status, code);
    await phone.launch([engine]);
    await settle();
    expect(engine.erase).toHaveBeenCalledTimes(times);
    expect(phone.requests.map(({ url }) => url)).not.toContain("/auth/logout");
  });

  test("a deletion whose socket closes before its answer still erases everything", async () => {
    const engine = { start: () => () => {}, erase: jest.fn() };
    const app = await signedIn(STUDENT, [engine]);
    const answer = Promise.withResolvers();
    const done = app.signOutAfter(answer.promise);
    phone.routes["/auth/refresh"] = () => refusal(401);
    phone.sockets.at(-1).onclose({ code: 4401 });
    await settle();
    answer.resolve();
    await done;
    expect(app.state()).toEqual({ status: "signed_out", hasExpired: false });
    expect(engine.erase).toHaveBeenCalled();
  });
});

describe("the stored cache", () => {
  test("survives a failed refetch, and opens offline three days later", async () => {
    const list = (await signedIn()).show(KEY, "/applications");
    await settle();
    phone.routes["/applications"] = () => refusal(500);
    await list.refetch();
    await settle();

    phone.network = "down";
    jest.setSystemTime(Date.now() + 3 * 86_400_000);
    const app = await phone.launch();
    expect(app.state().profile).toEqual(STUDENT);
    expect(app.show(KEY, "/applications").result().data).toEqual({ course: "Glaciology" });
  });

  test("still saves with far more than Android holds, keeps the essentials, and leaves the outbox room", async () => {
    const { queryClient } = (await signedIn(MEERA)).currentAccount();
    queryClient.setQueryData(KEY, { course: "Glaciology" });
    await settle();
    for (let thread = 0; thread < 100; thread += 1) {
      jest.advanceTimersByTime(1);
      queryClient.setQueryData(["messages", thread], "नमस्ते ".repeat(5000));
    }
    queryClient.setQueryData(["institutes"], "x".repeat(3_000_000));
    await settle();
    expect(Buffer.byteLength([...phone.storage.values()].join(""))).toBeLessThan(2_000_000);

    const restored = (await phone.launch()).currentAccount().queryClient;
    expect(restored.getQueryData(KEY)).toEqual({ course: "Glaciology" });
    expect(restored.getQueryData(["messages", 99])).toBeDefined();
  });

  test("that cannot be read is dropped, and the account still opens", async () => {
    await signedIn();
    phone.storage.set(`cache.${STUDENT.id}`, "{cut short");
    for (const level of ["warn", "error"])
      jest.spyOn(console, level).mockImplementationOnce(() => {});
    expect((await phone.launch()).state().status).toBe("signed_in");
  });
});

describe("live changes", () => {
  test("a status that moves while the first load is held still shows", async () => {
    const app = await signedIn();
    const held = Promise.withResolvers();
    phone.routes["/applications"] = () => held.promise;
    const list = app.show(KEY, "/applications");
    await settle();
    phone.routes["/applications"] = () => reply(200, { status: "submitted" });
    say({ type: "application", id: "1", student_id: STUDENT.id });
    held.resolve(reply(200, { status: "draft" }));
    await settle();
    expect(list.result().data).toEqual({ status: "submitted" });
  });

  test("a lost event is healed by the timer, and a profile change reaches the session", async () => {
    const app = await signedIn();
    const list = app.show(KEY, "/applications");
    await settle();
    phone.routes["/applications"] = () => reply(200, { status: "submitted" });
    phone.routes["/profile"] = () => reply(200, { ...STUDENT, counsellor: null });
    phone.changes.editions = { applications: "second", profile: "second" };
    await jest.advanceTimersByTimeAsync(60_000);
    expect(list.result().data).toEqual({ status: "submitted" });
    expect((await phone.launch()).state().profile.counsellor).toBeNull();
  });

  test.each([
    ["an event", () => say({ type: "student_removed", student_id: STUDENT.id })],
    ["a 404", (list) => list.refetch()],
  ])("a student who was handed over is dropped by %s", async (_name, learn) => {
    phone.changes.student_ids = [STUDENT.id, ROHAN.id];
    const app = await signedIn(MEERA);
    const { queryClient } = app.currentAccount();
    const [list, other] = [
      app.show(KEY, "/applications"),
      app.show(["eligibility", STUDENT.id], "/applications"),
    ];
    queryClient.setQueryData(["documents", STUDENT.id], "Glaciology marks");
    queryClient.setQueryData(["caseload", "list"], "Asha, Glaciology");
    queryClient.setQueryData(["documents", ROHAN.id], "Passport");
    await settle();

    phone.routes["/applications"] = () => refusal(404);
    await learn(list);
    await settle();
    expect([list.result(), other.result()]).toMatchObject(
      Array(2).fill({ data: undefined, error: { status: 404 } }),
    );
    expect(onDevice()).not.toContain("Glaciology");
    expect(onDevice()).toContain("Passport");
  });

  test("a student who was handed over while the app was closed is dropped once it connects", async () => {
    const other = "00000000-0000-4000-8000-00000000000e";
    const { queryClient } = (await signedIn(MEERA)).currentAccount();
    queryClient.setQueryData(["documents", STUDENT.id], "Glaciology marks");
    queryClient.setQueryData(["documents", other], "Passport");
    await settle();

    phone.changes.student_ids = [other];
    await phone.launch();
    await settle();
    say({ type: "ready" });
    await settle();
    expect(onDevice()).not.toContain("Glaciology");
    expect(onDevice()).toContain("Passport");
  });

  test("what has not changed is fetched neither by the timer nor at the next start", async () => {
    const fetches = () => phone.requests.filter(({ url }) => url === "/applications").length;
    phone.changes.editions.applications = "first";
    (await signedIn()).show(KEY, "/applications");
    await jest.advanceTimersByTimeAsync(120_000);
    (await phone.launch()).show(KEY, "/applications");
    await settle();
    expect(fetches()).toBe(1);
  });

  test("a change to what is not on screen is remembered through a restart", async () => {
    (await signedIn()).show(KEY, "/applications");
    await settle();
    phone.changes.editions.applications = "second";
    phone.routes["/applications"] = () => reply(200, { status: "submitted" });
    await phone.launch();
    await settle();
    const list = (await phone.launch()).show(KEY, "/applications");
    await settle();
    expect(list.result().data).toEqual({ status: "submitted" });
  });
});

test("real replies overrule NetInfo both ways, and its probe never leaves for another host", async () => {
  const app = await signedIn();
  const [[tellApp]] = app.netInfo.addEventListener.mock.calls;
  expect(app.netInfo.configure.mock.calls[0][0].reachabilityUrl).toBe(
    "http://127.0.0.1:4000/api/health",
  );

  tellApp({ isConnected: false });
  await settle();
  expect(app.isOnline()).toBe(true);

  phone.network = "portal";
  tellApp({ isConnected: true, isInternetReachable: true });
  await settle();
  expect(app.isOnline()).toBe(false);

  phone.network = "up";
  app.show(KEY, "/applications");
  await jest.advanceTimersByTimeAsync(1);
  expect(app.isOnline()).toBe(true);
});
