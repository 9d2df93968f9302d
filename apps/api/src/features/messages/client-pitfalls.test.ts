import { systemClock } from "@overseas/client/clock";
import { fakeDevice } from "@overseas/client/testing/fake-device";
import { eq } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";
import { pdfFile } from "../../testing/sample-files.ts";
import { testServer } from "../../testing/test-server.ts";
import { profiles } from "../profiles/tables.ts";
import { sessions } from "../sign-in/tables.ts";
import { threads } from "./tables.ts";
import { longThreads } from "./testing/long-threads.ts";
import { conversation, heard, range, seqsOf } from "./testing/conversation.ts";
import { CLEAR, signInDevice } from "./testing/device.ts";

vi.setConfig({ testTimeout: 60_000 });
const DAY_MS = 86_400_000;
const server = await testServer();
const eventually = (read) => expect.poll(read, { timeout: 30_000 });
const isSend = ({ method, url }) => method === "post" && url.endsWith("/messages");
const bodiesOf = ({ items }) => items.map(({ body }) => body);

async function deviceOf(person, side, options) {
  const device = await signInDevice(server, person, side, options);
  onTestFinished(() => device.kill());
  await eventually(() => device.app.live.isReady).toBe(true);
  return device;
}

/** A conversation, and the student's phone with the thread open on it. */
async function onThePhone(options) {
  const chat = await conversation(server);
  const { id } = chat.student;
  const phone = await deviceOf(chat.student, "student", options);
  phone.thread(id).open();
  const state = () => phone.thread(id).state;
  await eventually(() => state().status).toBe("ready");
  return { ...chat, id, phone, state, queued: () => phone.app.outbox.items };
}

function backfill(student, sender, length, body) {
  const studentEvery = sender === student ? 1 : 0;
  const threads = { studentIds: [student.id], counsellorId: sender.id, length, studentEvery, body };
  return server.platform.pool.query(longThreads(threads));
}

const stored = (device, id) => JSON.parse(device.disk.values.get(`threads.${id}`) ?? "{}").threads;

test("killed after the commit and back in eight days, the message is not sent again", async () => {
  const { id, phone, read, queued, state } = await onThePhone();
  phone.link.passes = () => false;
  phone.link.carry = (_request, forward) => forward().then(() => new Promise(() => {}));
  await phone.send(id, "Paid");
  await eventually(async () => (await read()).last_seq).toBe(1);
  phone.kill();

  server.setClock(new Date(Date.now() + 8 * DAY_MS));
  Object.assign(phone.link, CLEAR);
  await phone.restart();
  await eventually(() => [queued(), state().messages.length]).toEqual([[], 1]);
  expect(bodiesOf(await read())).toEqual(["Paid"]);
});

test.each(["text", "file"])(
  "a %s whose reply is dropped makes one row and one event",
  async (kind) => {
    const { id, phone, counsellor, read, queued } = await onThePhone();
    const socket = await counsellor.listen();
    let sends = 0;
    phone.link.passes = () => false;
    phone.link.carry = async (request, forward) => {
      const reply = await forward();
      if (isSend(request) && ++sends === 1) throw new Error("Reply lost");
      return reply;
    };
    const file = phone.disk.pick("offer.pdf", "application/pdf", await pdfFile().bytes());
    await phone.send(id, "Here", kind === "file" ? file : undefined);
    await eventually(queued).toEqual([]);
    expect([sends, (await read()).last_seq, phone.disk.keptFiles.size]).toEqual([2, 1, 0]);
    expect(await heard(server, socket, "message")).toHaveLength(1);
  },
);

test("10 MB with an expired token takes one refresh and makes one message", async () => {
  const { id, phone, read, queued } = await onThePhone();
  const calls = [];
  const expired = `Bearer ${await phone.app.tokens.current()}`;
  let isRefreshed = false;
  phone.link.carry = (request, forward) => {
    isRefreshed ||= request.url === "/auth/refresh";
    if (request.method === "post") calls.push(request.url.split("/").at(-1));
    if (!isRefreshed && request.headers.get("Authorization") === expired) {
      request.headers.set("Authorization", "Bearer expired");
    }
    return forward();
  };
  await phone.send(
    id,
    "",
    phone.disk.pick("scan.pdf", "application/pdf", await pdfFile(10_485_760).bytes()),
  );
  await eventually(queued).toEqual([]);
  expect(calls).toEqual(["refresh", "messages"]);
  expect((await read()).items).toMatchObject([{ attachment: { size_bytes: 10_485_760 } }]);
});

test("a new message never overtakes the backlog, and the same text twice makes two", async () => {
  const { id, phone, read, queued } = await onThePhone();
  const texts = [...range(1, 10).map(String), "10"];
  phone.goOffline();
  for (const text of texts.slice(0, 10)) await phone.send(id, text);
  phone.goOnline();
  let calls = 0;
  phone.link.carry = (_request, forward) =>
    new Promise((resolve) => setTimeout(resolve, (++calls * 37) % 50)).then(forward);
  await phone.send(id, texts[10]);
  await eventually(queued).toEqual([]);
  expect(bodiesOf(await read())).toEqual(texts);
});

test("three missed pages and then a send leave no hole at any moment", async () => {
  const { id, phone, counsellor, say, sayMany, state } = await onThePhone();
  await say(counsellor);
  await eventually(() => state().messages.length).toBe(1);
  phone.link.passes = () => false;
  await sayMany(counsellor, 150);
  const shown = [];
  phone.thread(id).store.subscribe((now) => shown.push(now));

  await phone.send(id, "Still there?");
  await eventually(() => state().messages.length).toBe(152);
  for (const { messages } of shown) expect(seqsOf(messages)).toEqual(range(1, messages.length));
  expect(shown.some(({ ahead }) => ahead[0]?.body === "Still there?")).toBe(true);
  expect(state()).toMatchObject({ unread: 151, divider: { after: 0, count: 151 } });
});

test.each([-DAY_MS, DAY_MS])(
  "a clock that is %i ms out changes no order or count",
  async (shift) => {
    const clock = { ...systemClock, now: () => Date.now() + shift };
    const { id, phone, counsellor, say, state, queued } = await onThePhone({ clock });
    await say(counsellor, "One");
    await phone.send(id, "Two");
    await eventually(queued).toEqual([]);
    await say(counsellor, "Three");
    await eventually(() => state().messages.map(({ body }) => body)).toEqual([
      "One",
      "Two",
      "Three",
    ]);
    expect(state().unread).toBe(2);
  },
);

test("reading to 5 offline, even across a restart, leaves 6 unread", async () => {
  const { id, phone, counsellor, say, sayMany, state, read } = await onThePhone();
  await sayMany(counsellor, 5);
  await eventually(() => state().unread).toBe(5);
  phone.goOffline();
  phone.thread(id).markRead(5);
  await say(counsellor);
  await eventually(() => stored(phone, id)?.[0].read_seq).toBe(5);
  await phone.restart();
  expect(state()).toMatchObject({ status: "ready", unread: 0, messages: { length: 5 } });

  phone.goOnline();
  await eventually(async () => (await read()).receipts.student).toEqual({
    delivered_seq: 6,
    read_seq: 5,
  });
  expect(state().unread).toBe(1);
});

test("a queue outlives its sign-in, unseen by the next person, and goes once when its owner returns", async () => {
  const { id, phone, student, read, queued } = await onThePhone();
  await server.platform.db.delete(sessions).where(eq(sessions.profile_id, id));
  let isRefused = false;
  phone.link.carry = (request, forward) =>
    forward().finally(() => (isRefused ||= request.url === "/auth/refresh"));
  await phone.send(id, "Private");
  await eventually(() => isRefused && queued()[0].state).toBe("queued");
  phone.kill();

  const other = await deviceOf(await server.student(), "student", { disk: phone.disk });
  expect(other.app.outbox.items).toEqual([]);
  other.kill();
  const again = await deviceOf(student, "student", { disk: phone.disk });
  await eventually(() => again.app.outbox.items).toEqual([]);
  student.token = await again.app.tokens.current();
  expect(bodiesOf(await read())).toEqual(["Private"]);
});

test("overnight messages become delivered, and not read, in one call with no thread open", async () => {
  const counsellor = await server.counsellor();
  const chats = await Promise.all(range(1, 3).map(() => conversation(server, counsellor)));
  for (const { student, sayMany } of chats) await sayMany(student, 2);
  const desk = await signInDevice(server, counsellor, "counsellor");
  onTestFinished(() => desk.kill());
  const writes = [];
  desk.link.carry = (request, forward) => {
    if (request.method === "put") writes.push(request.url);
    return forward();
  };
  for (const { read } of chats) {
    await eventually(async () => (await read()).receipts.counsellor).toEqual({
      delivered_seq: 2,
      read_seq: 0,
    });
  }
  expect(writes).toEqual(["/deliveries"]);
});

test.each(["student", "counsellor"])(
  "a %s's closed app, woken with no socket, sends its queue and reports Delivered but never Read",
  async (side) => {
    const chat = await conversation(server);
    const { id } = chat.student;
    const device = await deviceOf(chat[side], side);
    device.goOffline();
    await device.send(id, "Queued");
    await chat.say(side === "student" ? chat.counsellor : chat.student, "Overnight");
    device.kill();
    Object.assign(device.link, CLEAR);
    await device.restart({ isLive: false });
    await Promise.all([device.app.inbox.sync(), device.app.outbox.atRest()]);

    const thread = await chat.read();
    expect(bodiesOf(thread)).toEqual(["Overnight", "Queued"]);
    expect(thread.items[0]).toMatchObject({ delivered_at: expect.any(String), read_at: null });
    expect(stored(device, chat[side].id)[0].messages[0].body).toBe("Overnight");
  },
);

test("a message whose event was lost is fetched before a later one is called delivered", async () => {
  const { student, counsellor, say, read } = await conversation(server);
  const desk = await deviceOf(counsellor, "counsellor");
  const delivered = async () => (await read()).receipts.counsellor.delivered_seq;
  await say(student);
  await eventually(delivered).toBe(1);
  desk.link.passes = (frame) => !frame.includes("Lost");
  await say(student, "Lost");
  await say(student);
  await eventually(delivered).toBe(3);
  expect(seqsOf(desk.thread(student.id).state.messages)).toEqual([1, 2, 3]);
});

test("a long unread thread opens at its first unread, counted exactly, and pages to its end", async () => {
  const { student, counsellor, mark } = await conversation(server);
  await backfill(student, student, 600);
  await mark(counsellor, { delivered_seq: 600, read_seq: 300 });
  const thread = (await deviceOf(counsellor, "counsellor")).thread(student.id);
  thread.open();
  await eventually(() => thread.state.status).toBe("ready");
  expect(thread.state).toMatchObject({ isDetached: true, divider: { after: 300, count: 300 } });
  expect(seqsOf(thread.state.messages)).toEqual(range(277, 326));

  thread.markRead(310);
  await eventually(() => thread.state.unread).toBe(290);
  await thread.load("older");
  while (thread.state.isDetached) await thread.load("newer");
  expect(seqsOf(thread.state.messages)).toEqual(range(227, 600));
});

test("history for ten times the usual data stays within Android's limits, beside the queue", async () => {
  const counsellor = await server.counsellor();
  const students = await Promise.all(range(1, 12).map(() => server.student(counsellor)));
  for (const student of students) await backfill(student, student, 40, "न".repeat(4000));
  const disk = fakeDevice({ largestValue: 2e6, capacity: 6e6 });
  const desk = await deviceOf(counsellor, "counsellor", { disk });
  const delivered = ({ id }) => desk.thread(id).state.receipts.counsellor.delivered_seq;
  await eventually(() => students.map(delivered)).toEqual(students.map(() => 40));
  await eventually(() => stored(desk, counsellor.id)?.length).toBeGreaterThan(1);
  expect(disk.usedBytes()).toBeLessThan(1e6);

  desk.goOffline();
  await desk.send(students[0].id, "Queued");
  await desk.restart();
  expect(desk.app.outbox.items).toHaveLength(1);
  expect(desk.thread(stored(desk, counsellor.id)[0].student_id).state.messages.at(-1).seq).toBe(40);
});

test.each(["online", "offline"])(
  "a student handed over while %s leaves nothing on the device",
  async (when) => {
    const { student, counsellor, say } = await conversation(server);
    const desk = await deviceOf(counsellor, "counsellor");
    await say(student, "Private");
    await eventually(() => stored(desk, counsellor.id)?.length).toBe(1);
    desk.app.inbox.drafts.change(student.id, { body: "Draft" });
    if (when === "offline") {
      desk.goOffline();
      await desk.send(student.id, "Unsent");
    }
    await server.platform.db
      .update(profiles)
      .set({ counsellor_id: null })
      .where(eq(profiles.id, student.id));
    server.platform.bus.publish([counsellor.id], {
      type: "student_removed",
      student_id: student.id,
    });
    if (when === "offline") desk.goOnline();

    await eventually(() => JSON.stringify([...desk.disk.values])).not.toContain(student.id);
    expect(desk.thread(student.id).state).toMatchObject({ status: "gone", messages: [] });
  },
);

test("after the server is restored from a backup, its shorter thread replaces the device's", async () => {
  const { id, phone, counsellor, say, sayMany, state } = await onThePhone();
  await sayMany(counsellor, 3);
  await eventually(() => state().receipts.student.delivered_seq).toBe(3);
  await server.platform.db.delete(threads).where(eq(threads.student_id, id));
  await say(counsellor, "Afresh");
  phone.goOnline();
  await eventually(() => state().messages.map(({ body }) => body)).toEqual(["Afresh"]);
});
