import { countUnread, listThreads, markAnswered } from "@overseas/domain/messages/endpoints";
import { expect, test, vi } from "vitest";
import { pdfFile } from "../../testing/sample-files.ts";
import { testServer } from "../../testing/test-server.ts";
import { profiles } from "../profiles/tables.ts";
import { readInbox } from "./inbox.ts";
import { conversation, heard, range } from "./testing/conversation.ts";
import { longThreads } from "./testing/long-threads.ts";

const server = await testServer();
const at = (minute) => `2027-03-01T06:${String(minute).padStart(2, "0")}:00.000Z`;
const rowOf = async ({ counsellor, student }) =>
  (await counsellor.call(listThreads, { query: { student_id: student.id } })).items[0];

async function caseloadOf(size, length) {
  const counsellor = await server.counsellor();
  const students = await server.platform.db
    .insert(profiles)
    .values(range(1, size).map(() => ({ role: "student", counsellor_id: counsellor.id })))
    .returning();
  const studentIds = students.map(({ id }) => id);
  await server.platform.pool.query(
    longThreads({ studentIds, counsellorId: counsellor.id, length, studentEvery: 2 }),
  );
  return counsellor;
}

test("threads come latest first, unanswered ones longest wait first, and listing marks nothing", async () => {
  const counsellor = await server.counsellor();
  const [asha, bela, chetan] = [
    await conversation(server, counsellor),
    await conversation(server, counsellor),
    await conversation(server, counsellor),
  ];
  await server.student(counsellor);
  const stranger = await conversation(server);
  await stranger.say(stranger.student);
  const lines = [
    [asha, asha.student],
    [bela, bela.student],
    [chetan, chetan.student],
    [chetan, counsellor],
    [asha, asha.student],
  ];
  let last;
  for (const [minute, [chat, who]] of lines.entries()) {
    server.setClock(at(minute));
    last = await chat.say(who);
  }
  await bela.mark(counsellor, { read_seq: 1 });

  const ids = async (filter) =>
    (await counsellor.call(listThreads, { query: { filter } })).items.map((row) => row.student_id);
  const idsOf = (...chats) => chats.map(({ student }) => student.id);
  expect(await ids()).toEqual(idsOf(asha, chetan, bela));
  expect(await ids("unread")).toEqual(idsOf(asha, chetan));
  expect(await ids("unanswered")).toEqual(idsOf(asha, bela));

  const { items, counts } = await counsellor.call(listThreads);
  expect(counts).toEqual({ all: 3, unread: 2, unanswered: 2 });
  expect(items[0]).toMatchObject({
    full_name: "Asha Patil",
    last_message: last,
    unread: 2,
    unanswered_since: (await asha.read()).items[0].sent_at,
    receipts: { counsellor: { delivered_seq: 0, read_seq: 0 } },
  });
});

test("No reply needed covers only up to its seq, never falls, and is kept from the student", async () => {
  const chat = await conversation(server);
  const { student, counsellor, params, say, read } = chat;
  const answer = async (seq) =>
    (await counsellor.call(markAnswered, { params, body: { seq } })).unanswered_since;
  expect(await answer(5)).toBeNull();
  server.setClock(at(0));
  await say(student, "Thanks");
  server.setClock(at(9));
  const question = await say(student, "One more thing");
  const [before, socket] = [await read(), await student.listen()];

  expect(await answer(1)).toBe(question.sent_at);
  expect(await answer(99)).toBeNull();
  expect(await answer(0)).toBeNull();
  expect(await rowOf(chat)).toMatchObject({ unanswered_since: null, unread: 2 });
  expect(await read()).toEqual(before);
  expect([await heard(server, socket, "resync"), socket.events.length]).toEqual([socket.events, 1]);

  const later = await say(student, "And another");
  expect((await rowOf(chat)).unanswered_since).toBe(later.sent_at);
});

test("a notice to several students, with or without a file, leaves a question waiting", async () => {
  const chat = await conversation(server);
  const question = await chat.say(chat.student, "Is my visa in?");
  await chat.say(chat.counsellor, "We are shut on Friday", { is_answer: false });
  await chat.say(chat.counsellor, "", { is_answer: false, file: pdfFile() });
  expect((await rowOf(chat)).unanswered_since).toBe(question.sent_at);
  await chat.say(chat.counsellor, "Not yet");
  expect((await rowOf(chat)).unanswered_since).toBeNull();
});

test("unread equals a recount for both sides, wherever the mark stands", async () => {
  const chat = await conversation(server);
  const { student, counsellor, params } = chat;
  const senders = [student, student, counsellor, student, counsellor, counsellor, student];
  for (const who of senders) await chat.say(who);
  for (const read_seq of range(0, senders.length)) {
    for (const reader of [student, counsellor]) {
      await chat.mark(reader, { read_seq });
      const recount = senders.slice(read_seq).filter((who) => who !== reader).length;
      expect((await reader.call(countUnread, { params })).unread).toBe(recount);
      if (reader === counsellor) expect((await rowOf(chat)).unread).toBe(recount);
    }
  }
});

test.each(["all", "unanswered"])(
  "paging through %s gives each thread once, though all share one time",
  async (filter) => {
    const counsellor = await caseloadOf(70, 2);
    const ids = [];
    let cursor;
    do {
      const page = await counsellor.call(listThreads, { query: { filter, cursor } });
      ids.push(...page.items.map(({ student_id }) => student_id));
      cursor = page.next;
    } while (cursor);
    expect([ids.length, new Set(ids).size]).toEqual([70, 70]);
    expect((await counsellor.attempt(listThreads, { query: { cursor: "x" } })).status).toBe(400);
  },
);

test("500 threads take one statement, which reads as many messages however long they are", async () => {
  const { pool } = server.platform;
  const rowsRead = (node) =>
    (node["Relation Name"] === "messages"
      ? (node["Actual Rows"] + (node["Rows Removed by Filter"] ?? 0)) * node["Actual Loops"]
      : 0) + (node.Plans ?? []).reduce((sum, child) => sum + rowsRead(child), 0);
  const counsellors = [await caseloadOf(500, 2), await caseloadOf(500, 40)];
  await pool.query({ text: "analyze" });
  const counts = [];
  for (const counsellor of counsellors) {
    const query = vi.fn(pool.query);
    const inbox = await readInbox({ pool: { query } }, counsellor, { filter: "all" });
    expect(inbox.counts).toEqual({ all: 500, unread: 500, unanswered: 500 });
    expect(query).toHaveBeenCalledTimes(1);
    const [{ text, values }] = query.mock.calls[0];
    const { rows } = await pool.query({ text: `explain (analyze, format json) ${text}`, values });
    counts.push(rowsRead(rows[0]["QUERY PLAN"][0].Plan));
  }
  expect(counts[0]).toBeGreaterThan(500);
  expect(counts[1]).toBe(counts[0]);
}, 30_000);
