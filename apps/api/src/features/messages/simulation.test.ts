import { setTimeout as pause } from "node:timers/promises";
import { seeded } from "@overseas/client/testing/seeded";
import { countUnread, listThreads } from "@overseas/domain/messages/endpoints";
import { quoteOf, sideOf } from "@overseas/domain/messages/message";
import { expect, onTestFinished, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { openSession } from "../sign-in/sessions.ts";
import { conversation, range, seqsOf } from "./testing/conversation.ts";
import { CLEAR, signInDevice } from "./testing/device.ts";

const MESSAGES = Number(process.env.SIMULATION_MESSAGES ?? 120);
const SEEDS = process.env.SIMULATION_SEED ? [Number(process.env.SIMULATION_SEED)] : [1, 2];
/** The devices' timers run this much faster, so a minute's backoff takes about a second. */
const SPEED = 50;
const TOKEN_SECONDS = 900;
const TIMEOUT_MS = 120_000 + MESSAGES * 300;

const server = await testServer({ ACCESS_TOKEN_SECONDS: TOKEN_SECONDS, RATE_LIMIT_FACTOR: 1e6 });

function badNetwork(random, faults) {
  const strikes = (fault, chance) =>
    random() < chance && (faults[fault] = (faults[fault] ?? 0) + 1);
  return {
    async carry(request, forward) {
      if (strikes("dropped request", 0.06)) throw new Error("Request lost");
      // The longest of these outlasts the client's patience, and lands after its retry.
      const delay = strikes("delay", 0.2) && (random() < 0.1 ? 16_000 / SPEED : random() * 20);
      // A refresh that lands after its successor was used looks like theft, and ends the sign-in.
      if (delay && request.url !== "/auth/refresh") await pause(delay);
      const reply = await forward();
      if (strikes("dropped reply", 0.06)) throw new Error("Reply lost");
      if (strikes("delay", 0.2)) await pause(random() * 20);
      return reply;
    },
    passes: () => !strikes("lost event", 0.03),
  };
}

/** Checks what must hold at every moment, for one run of the app. */
function watch(thread, breaches) {
  thread.store.subscribe((now, before) => {
    for (const side of ["student", "counsellor"]) {
      const [marks, earlier] = [now.receipts[side], before.receipts[side]];
      if (marks.read_seq < earlier.read_seq || marks.delivered_seq < earlier.delivered_seq)
        breaches.push("a mark fell");
      if (marks.read_seq > marks.delivered_seq) breaches.push("read but not delivered");
    }
    const first = now.messages[0]?.seq;
    if (now.messages.some(({ seq }, index) => seq !== first + index)) breaches.push("a hole");
  });
}

async function wholeThread({ read, counsellor }) {
  const messages = [];
  for (let next = true; next;) {
    const page = await read({ after: messages.length, limit: 200 }, counsellor);
    messages.push(...page.items);
    next = page.next;
  }
  return messages;
}

test.each(SEEDS)(
  "two devices a side agree after every kind of trouble (seed %i)",
  { timeout: TIMEOUT_MS },
  async (seed) => {
    const random = seeded(seed);
    const chat = await conversation(server);
    const { id } = chat.student;
    const classmates = await Promise.all(
      range(1, 5).map(() => conversation(server, chat.counsellor)),
    );
    /** Each message's quote, and the students of each notice, by its text. */
    const [quotes, notices] = [new Map(), new Map()];
    const faults = {};
    const breaches = [];
    const readSeqs = { student: 0, counsellor: 0 };
    const clock = {
      now: () => Date.now(),
      random: seeded(seed + 1),
      after(ms, task) {
        const timer = setTimeout(() => task(), ms / speed);
        return () => clearTimeout(timer);
      },
    };
    let speed = SPEED;

    const devices = [];
    for (const side of ["student", "student", "counsellor", "counsellor"]) {
      const device = await signInDevice(server, chat[side], side, { clock });
      const network = badNetwork(seeded(seed * 10 + devices.length), faults);
      devices.push(Object.assign(device, { network, sent: [], close: undefined }));
      Object.assign(device.link, network);
      watch(device.thread(id), breaches);
      onTestFinished(() => device.kill());
    }

    let total = 0;
    async function write(device, reply_to) {
      const body = `Message ${++total}`;
      device.app.inbox.drafts.change(id, { body, reply_to });
      await device.app.inbox.queueDraft(id);
      device.sent.push(body);
      if (reply_to) quotes.set(body, reply_to);
    }
    const actions = {
      send: (device) => write(device, null),
      reply(device) {
        const original = pick(device.thread(id).state.messages);
        return write(device, original ? quoteOf(original) : null);
      },
      async "send to several"(device) {
        if (device.side === "student") return;
        const body = `Notice ${++total}`;
        const chosen = classmates.filter(() => random() < 0.6).map(({ student }) => student.id);
        await device.app.inbox.queueToSeveral([id, ...chosen], body);
        device.sent.push(body);
        notices.set(body, chosen);
      },
      read(device) {
        const seq = device.close && device.thread(id).state.messages.at(-1)?.seq;
        if (!seq) return;
        device.thread(id).markRead(seq);
        readSeqs[device.side] = Math.max(readSeqs[device.side], seq);
      },
      "open or close"(device) {
        device.close = device.close ? void device.close() : device.thread(id).open();
      },
      "scroll back": (device) => void device.thread(id).load("older"),
      outage: (device) => device.goOffline(),
      reconnect(device) {
        Object.assign(device.link, device.network);
        device.app.live.reconnect();
      },
      "dead socket"({ link, network }) {
        const dead = link.socketsOpened;
        link.passes = (frame, socket) => socket > dead && network.passes(frame);
      },
      async restart(device) {
        await device.restart();
        device.close = undefined;
        watch(device.thread(id), breaches);
      },
      "token expiry": () =>
        server.setClock(new Date(server.platform.now().getTime() + TOKEN_SECONDS * 1000)),
    };
    // A long run spaces out the upheavals, of which it still has about 200 of each kind per 10,000 messages.
    const weights = {
      send: MESSAGES > 1000 ? 42 : 12,
      reply: 5,
      "send to several": 4,
      read: 6,
      "open or close": 3,
      reconnect: 4,
    };
    const deck = Object.keys(actions).flatMap((name) => Array(weights[name] ?? 1).fill(name));
    const pick = (items) => items[Math.floor(random() * items.length)];
    while (total < MESSAGES) {
      const [name, device] = [pick(deck), pick(devices)];
      faults[name] = (faults[name] ?? 0) + 1;
      await actions[name](device);
      // The writers slow down to what the network carries, so that the faults fall on traffic.
      await pause(random() * 8 + Math.min(20, device.app.outbox.items.length / 10));
    }

    // At this speed a request on a busy machine could time out for ever.
    speed = 2;
    for (const device of devices) {
      Object.assign(device.link, CLEAR);
      device.close ??= device.thread(id).open();
      device.app.live.reconnect();
    }
    for (const side of ["student", "counsellor"]) {
      chat[side].token = (await openSession(server.platform, chat[side].id)).access_token;
    }
    const settled = { timeout: TIMEOUT_MS, interval: 100 };
    await expect
      .poll(() => devices.map(({ app }) => app.outbox.items.length), settled)
      .toEqual([0, 0, 0, 0]);

    const truth = await wholeThread(chat);
    expect(seqsOf(truth)).toEqual(range(1, MESSAGES));
    for (const { sent } of devices) {
      const own = new Set(sent);
      expect(truth.map(({ body }) => body).filter((body) => own.has(body))).toEqual(sent);
    }
    expect(Math.min(quotes.size, notices.size)).toBeGreaterThan(0);
    for (const { body, reply_to } of truth) expect(reply_to).toEqual(quotes.get(body) ?? null);
    for (const classmate of classmates) {
      const got = (await wholeThread(classmate)).map(({ body }) => body);
      const meant = [...notices.keys()].filter((body) =>
        notices.get(body).includes(classmate.student.id),
      );
      expect([got.length, new Set(got)]).toEqual([meant.length, new Set(meant)]);
    }

    const isAnswer = (message) => sideOf(message) === "counsellor" && !notices.has(message.body);
    const waiting = truth.slice(truth.findLastIndex(isAnswer) + 1);
    const [row] = (await chat.counsellor.call(listThreads, { query: { student_id: id } })).items;
    expect(row.unanswered_since).toBe(
      waiting.find((message) => sideOf(message) === "student")?.sent_at ?? null,
    );

    const disagreements = async () => {
      const { receipts } = await chat.read({ limit: 1 });
      const found = [];
      for (const { side, thread } of devices) {
        const { state } = thread(id);
        const theirs = truth.filter((message) => sideOf(message) !== side);
        const recount = theirs.filter(({ seq }) => seq > receipts[side].read_seq).length;
        const { unread } = await chat[side].call(countUnread, { params: chat.params });
        if (state.isDetached) thread(id).showLatest();
        if (state.messages.at(-1)?.seq !== MESSAGES) found.push("messages");
        if (JSON.stringify(state.receipts) !== JSON.stringify(receipts)) found.push("receipts");
        if (state.unread !== recount || unread !== recount) found.push("unread");
        if (receipts[side].delivered_seq < theirs.at(-1).seq) found.push("undelivered");
        if (receipts[side].read_seq > readSeqs[side]) found.push("read but never shown");
      }
      return found;
    };
    await expect.poll(disagreements, settled).toEqual([]);

    for (const device of devices) {
      const thread = device.thread(id);
      while (thread.state.messages[0].seq > 1) await thread.load("older").then(() => pause(0));
      expect(thread.state.messages.map((message) => message.id)).toEqual(
        truth.map((message) => message.id),
      );
    }
    expect(breaches).toEqual([]);
    expect(Object.keys(faults)).toEqual(
      expect.arrayContaining([
        ...Object.keys(actions),
        "dropped request",
        "dropped reply",
        "delay",
      ]),
    );
  },
);
