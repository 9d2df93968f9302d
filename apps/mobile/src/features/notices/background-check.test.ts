import { fakePhone, refusal, reply } from "@/session/testing/fake-phone";
import { STUDENT } from "@/session/testing/samples";

const THREAD = `/students/${STUDENT.id}/messages`;
const uuid = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, "0")}`;
const NO_MARKS = { delivered_seq: 0, read_seq: 0 };
const receipts = { student: NO_MARKS, counsellor: NO_MARKS };

let phone;
let server;
let app;
const settle = () => jest.advanceTimersByTimeAsync(2000);
const list = (items, more) => reply(200, { items, next: null, ...more });
const raised = () => phone.system.raised.map(({ title, data }) => [title, data.href]);
const asked = () => phone.requests.map(({ url }) => url.split("?")[0]);

function slowly(route) {
  return (request) => new Promise((resolve) => setTimeout(() => resolve(route(request)), 100));
}

function bump(topic) {
  phone.changes.editions[topic] = `${phone.changes.editions[topic]}+`;
}

function leaveNotice(id, kind, subject_id, at = `the instant of ${id}`) {
  const others = server.notices.filter((notice) => notice.subject_id !== subject_id);
  server.notices = [{ id, kind, subject_id, student_id: STUDENT.id, at }, ...others];
  bump("notices");
}

function storeMessage(sender_id, { id = uuid(server.messages.length), body }) {
  const seq = server.messages.length + 1;
  const sent_at = new Date().toISOString();
  server.messages.push({ id, seq, body, sender_id, student_id: STUDENT.id, sent_at });
  bump("messages");
  return server.messages.at(-1);
}

async function queueOffline(body) {
  phone.network = "down";
  const { messageOutbox } = require("@/features/messages/message-engine");
  const item = { id: uuid(99), lane: STUDENT.id, payload: { body, about: null } };
  await messageOutbox.of(app.currentAccount()).add(item);
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = fakePhone();
  server = { notices: [], messages: [] };
  const unread = () => server.messages.filter(({ sender_id }) => sender_id !== STUDENT.id);
  phone.routes = {
    "/notices": () => list(server.notices),
    "/applications": () => list([]),
    "/visits": () => list([]),
    "/deliveries": slowly(({ body }) =>
      list(body.threads ? [{ student_id: STUDENT.id, receipts }] : server.messages),
    ),
    [`${THREAD}/unread`]: () => reply(200, { unread: unread().length }),
    [THREAD]: ({ body }) =>
      body.id
        ? slowly(() => reply(200, storeMessage(STUDENT.id, body)))()
        : list(server.messages.slice(-1), { last_seq: server.messages.length, receipts }),
  };
  app = await phone.launchApp();
  await app.signInAs(STUDENT);
  await settle();
  phone.requests.length = 0;
});
afterEach(() => jest.useRealTimers());

test("from cold, each new subject is raised once, with none of its content and no socket", async () => {
  leaveNotice("n1", "application", "7");
  leaveNotice("n2", "document", "passport");
  leaveNotice("n3", "document", "marksheet");
  storeMessage(STUDENT.counsellor_id, { body: "You have an offer" });
  phone.sockets.length = 0;

  expect(await phone.wake()).toEqual(["success"]);
  expect(raised()).toEqual([
    ["A document has been reviewed or added", "/documents"],
    ["Your application has an update", "/applications/7"],
    ["New message from your counsellor", `/messages?message_id=${server.messages.at(-1).id}`],
  ]);
  expect(phone.sockets).toEqual([]);

  await phone.wake();
  expect(raised()).toHaveLength(3);
  leaveNotice("n4", "application", "7");
  await phone.wake();
  expect(raised().slice(3)).toEqual([["Your application has an update", "/applications/7"]]);
});

test("an act that changed several applications is raised once, by a check or by its push", async () => {
  phone.system.setAppState("background");
  for (const id of ["7", "8"]) leaveNotice(`m${id}`, "application", id, "a refile");
  phone.sockets.at(-1).say({ type: "changed", topics: ["notices"] });
  phone.sockets.at(-1).say({ type: "push", payload: { kind: "application", id: "7" } });
  await settle();
  await phone.wake();

  for (const id of ["7", "8", "9"]) leaveNotice(`n${id}`, "application", id, "an acceptance");
  await phone.wake();
  await phone.wake();
  expect(raised()).toEqual([
    ["Your application has an update", "/applications/7"],
    ["Your application has an update", "/home"],
  ]);
});

test("a thread keeps one notification, and the reader's own message raises none", async () => {
  for (const sender of [STUDENT.counsellor_id, STUDENT.id, STUDENT.counsellor_id]) {
    storeMessage(sender, { body: "Hello" });
    await phone.wake();
  }
  expect(raised()).toHaveLength(2);
  expect(phone.system.tray.size).toBe(1);
});

test("messages are reported delivered and never read, and the outbox is sent", async () => {
  await queueOffline("Here is my IELTS score");
  storeMessage(STUDENT.counsellor_id, { body: "Any news?" });
  phone.network = "up";

  expect(await phone.wake()).toEqual(["success"]);
  const marks = phone.requests.flatMap(({ body }) => body.threads ?? []);
  expect(Math.max(...marks.map(({ delivered_seq }) => delivered_seq))).toBeGreaterThanOrEqual(1);
  expect(JSON.stringify(phone.requests)).not.toContain("read_seq");
  expect(server.messages.map(({ body }) => body)).toEqual(["Any news?", "Here is my IELTS score"]);
});

test("a check that finds nothing new fetches no list", async () => {
  await phone.wake();
  expect(asked().filter((path) => /notices|applications|visits/.test(path))).toEqual([]);
});

test("what was pushed, seen in the open app or muted is not raised", async () => {
  leaveNotice("n1", "batch", "3");
  phone.sockets.at(-1).say({ type: "changed", topics: ["notices"] });
  await settle();

  phone.system.setAppState("background");
  leaveNotice("n2", "application", "7");
  phone.sockets.at(-1).say({ type: "changed", topics: ["notices"] });
  phone.sockets.at(-1).say({ type: "push", payload: { kind: "application", id: "7" } });
  await settle();

  phone.routes["/profile"] = () => reply(200, { ...STUDENT, muted_pushes: ["visit"] });
  bump("profile");
  leaveNotice("n3", "visit", "5");
  await phone.wake();
  expect(raised()).toEqual([["Your application has an update", "/applications/7"]]);
});

test("a push that was seen at once does not hide its subject's next change", async () => {
  phone.sockets.at(-1).say({ type: "push", payload: { kind: "application", id: "7" } });
  await settle();
  phone.system.setAppState("background");
  leaveNotice("n2", "application", "7");
  await Promise.all([phone.system.runTasks(), settle()]);
  expect(raised()).toHaveLength(2);
});

test("a notification goes once its subject is seen on another device", async () => {
  leaveNotice("n1", "visit", "5");
  await phone.wake();
  expect(phone.system.tray.size).toBe(1);
  server.notices = [];
  bump("notices");
  await phone.wake();
  expect(phone.system.tray.size).toBe(0);
});

test("opening the app during a check shares its one refresh, and then its socket opens", async () => {
  const held = Promise.withResolvers();
  phone.routes["/auth/refresh"] = () => held.promise;
  phone.sockets.length = 0;
  leaveNotice("n1", "visit", "5");
  expect(await phone.wake()).toBe("unfinished");

  phone.system.setAppState("active");
  await settle();
  held.resolve(reply(200, { access_token: STUDENT.id, refresh_token: "next" }));
  await settle();
  expect(asked().filter((path) => path === "/auth/refresh")).toHaveLength(1);
  expect(phone.sockets).toHaveLength(1);
  expect(raised()).toEqual([]);
});

test.each([
  ["a locked secure store", { isKeychainLocked: true }],
  ["no network", { network: "down" }],
])("%s ends a check quietly, and the next one catches up", async (_fault, fault) => {
  leaveNotice("n1", "visit", "5");
  Object.assign(phone, fault);
  const woken = phone.wake();
  const reported = jest.fn();
  require("@overseas/client/report-failure").onFailure(reported);
  expect(await woken).toEqual(["failed"]);
  expect(reported).not.toHaveBeenCalled();
  expect(raised()).toEqual([]);

  Object.assign(phone, { isKeychainLocked: false, network: "up" });
  await phone.wake();
  expect(raised()).toHaveLength(1);
});

test.each([
  ["not_signed_in", true],
  ["account_deleted", false],
])("a check that is refused as %s is the last one", async (code, isOutboxKept) => {
  await queueOffline("My passport number");
  phone.network = "up";
  phone.routes["/auth/refresh"] = () => refusal(401, code);
  await phone.wake();
  expect(phone.system.registeredTasks.size).toBe(0);
  expect(JSON.stringify([...phone.storage]).includes("My passport number")).toBe(isOutboxKept);
});
