import { countUnread, raiseMarks } from "@overseas/domain/messages/endpoints";
import { NO_RECEIPTS } from "@overseas/domain/messages/receipts";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { systemClock } from "../clock.ts";
import { seeded } from "../testing/seeded.ts";
import { GLANCE_MS } from "./gaze.ts";
import { stillUnread } from "./read-mark.ts";
import { Thread } from "./thread.ts";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const ROWS = 8;
const TICK_MS = 50;
const isTheirs = ({ sender_id }) => sender_id === "asha";

/** A counsellor's thread over a server in memory. */
function conversation() {
  const server = { messages: [], read_seq: 0 };
  const receipts = () => ({
    ...NO_RECEIPTS,
    counsellor: { delivered_seq: server.read_seq, read_seq: server.read_seq },
  });
  async function call(endpoint, { query = {}, body }) {
    const { messages } = server;
    if (endpoint === countUnread)
      return { unread: messages.slice(server.read_seq).filter(isTheirs).length };
    if (endpoint === raiseMarks) {
      server.read_seq = Math.max(server.read_seq, body.read_seq);
      return receipts();
    }
    const { after, before = messages.length + 1, limit = 50 } = query;
    const top = after === undefined ? before - 1 : after + limit;
    const items = messages.slice(Math.max(0, top - limit), top);
    const next = top < messages.length ? "more" : null;
    return { items, next, last_seq: messages.length, receipts: receipts() };
  }
  const thread = new Thread({
    studentId: "asha",
    side: "counsellor",
    api: { call },
    clock: systemClock,
    onMessages() {},
  });
  const write = (sender_id, count) =>
    Array.from({ length: count }, () => {
      const seq = server.messages.length + 1;
      server.messages.push({ id: `m${seq}`, seq, student_id: "asha", sender_id });
      return server.messages.at(-1);
    });
  return { server, thread, write };
}

test.each(Array.from({ length: 12 }, (_, index) => index + 1))(
  "the mark stands just below the first message not seen, whatever the reader does (seed %i)",
  async (seed) => {
    const random = seeded(seed);
    const upTo = (most) => 1 + Math.floor(random() * most);
    const { server, thread, write } = conversation();
    write("asha", upTo(120));
    const screen = { top: 1, visit: 0, isCovered: false, isFocused: true, close: thread.open() };
    const gaze = thread.newGaze();

    function inView() {
      const { status, messages, landing, divider } = thread.state;
      if (status !== "ready") return [];
      if (landing.visit !== screen.visit) screen.top = landing.seq ?? divider?.after ?? Infinity;
      screen.visit = landing.visit;
      screen.top = Math.max(messages[0].seq, Math.min(screen.top, messages.at(-1).seq - ROWS + 1));
      if (screen.isCovered || !screen.isFocused) return [];
      return messages
        .map(({ seq }) => seq)
        .filter((seq) => seq >= screen.top && seq < screen.top + ROWS);
    }

    const actions = {
      scroll: () => (screen.top += upTo(12) - 4),
      fling: () => (screen.top += upTo(80) - 40),
      page: () => thread.load(random() < 0.5 ? "older" : "newer"),
      search: () => thread.jumpTo(upTo(server.messages.length)),
      notification: () => thread.showMessage(server.messages.at(-1).id),
      "new messages": () => thread.showFirstUnread(),
      "new messages again": () => thread.showFirstUnread(),
      receive: () => thread.accept(write("asha", random() < 0.1 ? 30 : 1), random() < 0.3),
      reply() {
        thread.accept(write("meera", 1));
        thread.showLatest();
        screen.top = Infinity;
      },
      sheet: () => (screen.isCovered = random() < 0.3),
      focus: () => (screen.isFocused = random() > 0.3),
      reopen() {
        screen.close();
        screen.close = thread.open();
      },
    };

    // The test's own account of the rule: how long each message has been in view without a break.
    let shownFor = new Map();
    const seen = new Set();
    for (let turn = 0; turn < 200; turn++) {
      await Object.values(actions)[upTo(Object.keys(actions).length) - 1]();
      for (let ticks = upTo(10); ticks > 0; ticks--) {
        const seqs = inView();
        gaze.restOn(seqs);
        await vi.advanceTimersByTimeAsync(TICK_MS);
        shownFor = new Map(seqs.map((seq) => [seq, (shownFor.get(seq) ?? 0) + TICK_MS]));
        for (const [seq, ms] of shownFor) if (ms >= GLANCE_MS) seen.add(seq);
      }
      const theirs = server.messages.filter(isTheirs);
      const firstUnseen = theirs.findIndex(({ seq }) => !seen.has(seq));
      const read = firstUnseen < 0 ? theirs : theirs.slice(0, firstUnseen);
      expect(server.read_seq).toBe(read.at(-1)?.seq ?? 0);
      expect(thread.state.unread).toBe(theirs.length - read.length);
    }
    expect(server.read_seq).toBeGreaterThan(ROWS);

    thread.markRead();
    await vi.advanceTimersByTimeAsync(0);
    expect([server.read_seq, thread.state.unread]).toEqual([server.messages.length, 0]);
  },
);

test.each([
  ["alone", 0],
  ["as the last ten are delivered", 10],
  ["as all are delivered", 60],
])("a thread with 60 unread, opened %s, has a line that says 60", async (_when, delivered) => {
  const { thread, write } = conversation();
  const messages = write("asha", 60);
  thread.open();
  thread.accept(messages.slice(60 - delivered), true);
  await vi.advanceTimersByTimeAsync(0);
  expect(thread.state).toMatchObject({ status: "ready", divider: { after: 0, count: 60 } });
  expect(thread.state.messages[0].seq).toBe(1);
});

test("a count from the server falls by what has been read here since, and keeps what came later", () => {
  const { write } = conversation();
  const messages = [...write("asha", 2), ...write("meera", 1), ...write("asha", 2)];
  expect([0, 1, 4, 5].map((readSeq) => stillUnread({ messages, readSeq }, 3, 1))).toEqual([
    3, 3, 1, 0,
  ]);
  expect(stillUnread({ messages, readSeq: 5 }, 7, 1)).toBe(4);
});
