import { randomUUID } from "node:crypto";
import { getProfile } from "@overseas/domain/accounts/endpoints";
import {
  acknowledgeDeliveries,
  listMessages,
  markAnswered,
  raiseMarks,
  sendMessage,
} from "@overseas/domain/messages/endpoints";
import { NO_RECEIPTS } from "@overseas/domain/messages/receipts";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { openPlatform } from "../../platform/platform.ts";
import { startServer } from "../../server.ts";
import { Caller } from "../../testing/caller.ts";
import { pdfFile } from "../../testing/sample-files.ts";
import { postgresUrl } from "../../testing/scratch-database.ts";
import { testServer } from "../../testing/test-server.ts";
import { addMessage } from "./send-message.ts";
import { conversation, heard, range, seqsOf } from "./testing/conversation.ts";

const server = await testServer();
const { platform } = server;
const rowsOf = async (text, ...values) => (await platform.pool.query({ text, values })).rows;
const conversations = (count, counsellor) =>
  Promise.all(range(1, count).map(() => conversation(server, counsellor)));

/** Called in one tick, these are sure to share a statement. */
const add = (chat, role, more) =>
  addMessage(platform, { id: chat[role].id, role }, chat.student.id, {
    id: randomUUID(),
    body: "Hello",
    ...more,
  });

function watchStatements() {
  const spies = ["query", "queryWithoutWaiting"].map((method) => vi.spyOn(platform.pool, method));
  onTestFinished(() => vi.restoreAllMocks());
  return () => spies.flatMap(({ mock }) => mock.calls.map(([{ name }]) => name));
}

test("a send, a receipt and a page are one statement each, the sign-in check included", async () => {
  const { student, say, mark, read } = await conversation(server);
  await student.call(getProfile);
  const statements = watchStatements();
  await say(student);
  await mark(student, { read_seq: 1 });
  await read();
  expect(statements()).toEqual(["send-messages", "raise-marks", "message-pages"]);
});

test("sends that share a statement each keep their own thread's count, question and quote", async () => {
  const chats = await conversations(4);
  const [fresh, asked, answered, notified] = chats;
  const [question] = await Promise.all(
    [asked, answered, notified].map((chat) => add(chat, "student")),
  );
  const statements = watchStatements();
  const sent = await Promise.all([
    add(fresh, "counsellor", { destination: "uk" }),
    add(asked, "student", { body: "And this?" }),
    add(answered, "counsellor"),
    add(notified, "counsellor", { is_answer: false }),
  ]);
  expect(statements()).toEqual(["send-messages"]);

  const counters =
    "select array[last_seq, student_tally, unanswered_seq] as all from threads where student_id = $1";
  const stored = await Promise.all(chats.map(({ student }) => rowsOf(counters, student.id)));
  expect(stored.map(([{ all }]) => all)).toEqual([
    [1, 0, null],
    [2, 2, 1],
    [2, 1, null],
    [2, 1, 1],
  ]);
  for (const [place, { read }] of chats.entries())
    expect((await read()).items.at(-1)).toEqual(sent[place]);

  await Promise.all([
    add(asked, "counsellor", { reply_to_id: question.id }),
    add(answered, "student"),
  ]);
  const pages = await Promise.all([asked.read(), answered.read()]);
  expect(pages.map(({ items }) => items.at(-1).reply_to?.id)).toEqual([question.id, undefined]);
});

test("a stranger, a repeat, a clash and a value that the database refuses fail no neighbour", async () => {
  const [first, repeated, intruded, clashing, clashed, poisoned, last] = await conversations(7);
  const earlier = await add(repeated, "student");
  const id = randomUUID();
  const outcomes = await Promise.allSettled([
    add(first, "student"),
    add(repeated, "student", { id: earlier.id }),
    add({ ...intruded, counsellor: first.counsellor }, "counsellor"),
    add(poisoned, "student", { body: "a\0" }),
    add(last, "counsellor"),
    add(clashing, "student", { id }),
    add(clashed, "student", { id }),
  ]);
  const results = outcomes.map(({ value, reason }) => value?.seq ?? reason.code);
  expect(results.slice(0, 5)).toEqual([1, 1, "not_found", "22P05", 1]);
  expect(new Set(results.slice(5))).toEqual(new Set([1, "id_taken"]));
  expect(outcomes[1].value).toEqual(earlier);
  for (const { read } of [first, repeated, last]) expect((await read()).last_seq).toBe(1);
});

describe.each([
  ["signed out", "delete from sessions where profile_id = $1"],
  ["disabled", "update profiles set disabled_at = now() where id = $1"],
])("someone %s by another process", (_how, ending) => {
  test.each([
    ["send", sendMessage, () => ({ body: { id: randomUUID(), body: "Hi" } })],
    ["send a file", sendMessage, () => ({ body: { id: randomUUID() }, file: pdfFile() })],
    ["repeat a send", sendMessage, ({ id }) => ({ body: { id, body: "Hi" } })],
    ["learn that input is bad", sendMessage, () => ({ body: {} })],
    ["raise a mark", raiseMarks, () => ({ body: { read_seq: 1 } })],
    ["read a page", listMessages, () => ({})],
  ])("cannot %s", async (_what, endpoint, requestAfter) => {
    const { counsellor, params, say, read } = await conversation(server);
    const earlier = await say(counsellor);
    await rowsOf(ending, counsellor.id);
    expect((await counsellor.attempt(endpoint, { params, ...requestAfter(earlier) })).status).toBe(
      401,
    );
    expect(await read()).toMatchObject({ last_seq: 1, receipts: NO_RECEIPTS });
  });
});

describe.runIf(postgresUrl)("on PostgreSQL", () => {
  const lockWaits = () =>
    rowsOf(`select from pg_stat_activity where datname = current_database()
            and wait_event_type = 'Lock' and query_start < now() - interval '100 ms'`);

  test.each([
    ["profiles", "id"],
    ["threads", "student_id"],
    ["messages", "student_id"],
  ])(
    "a locked row of %s holds up only its own thread, which goes on once it is free",
    async (table, column) => {
      const counsellor = await server.counsellor();
      const chats = await conversations(6, counsellor);
      const [held, ...neighbours] = chats;
      await Promise.all(chats.map((chat) => add(chat, "student")));
      const talk = (chat) =>
        Promise.all([add(chat, "counsellor"), chat.mark(counsellor, { read_seq: 1 })]);

      const { waiting } = await platform.db.transaction(async (tx) => {
        await tx.execute(`select from ${table} where ${column} = '${held.student.id}' for update`);
        const waiting = talk(held);
        const others = Promise.all(neighbours.map(talk)).then(() => "neighbours");
        expect(await Promise.race([waiting, others])).toBe("neighbours");
        await expect.poll(lockWaits).not.toEqual([]);
        return { waiting };
      });
      await waiting;
      for (const { read } of chats) {
        expect(await read()).toMatchObject({
          last_seq: 2,
          receipts: { counsellor: { read_seq: 1 } },
        });
      }
    },
  );

  test("a counsellor whose turns are all spent on one locked student still reaches the others", async () => {
    const counsellor = await server.counsellor();
    const [held, neighbour] = await conversations(2, counsellor);
    const { stuck } = await platform.db.transaction(async (tx) => {
      await tx.execute(`select from profiles where id = '${held.student.id}' for update`);
      const edits = range(1, 7).map(() =>
        counsellor.call(markAnswered, { params: held.params, body: { seq: 0 } }),
      );
      await expect.poll(lockWaits).toHaveLength(7);
      const stuck = Promise.all([...edits, add(held, "counsellor")]);
      expect(await Promise.race([stuck, add(neighbour, "counsellor")])).toMatchObject({ seq: 1 });
      return { stuck };
    });
    await stuck;
  });

  test("a hundred sends to a row that stays locked all fail within 5 s, and take a third of the pool", async () => {
    const { student, params, say, read } = await conversation(server);
    await platform.db.transaction(async (tx) => {
      await tx.execute(`select from profiles where id = '${student.id}' for update`);
      const started = Date.now();
      const sends = range(1, 100).map(() =>
        student.attempt(sendMessage, { params, body: { id: randomUUID(), body: "Hi" } }),
      );
      await expect.poll(lockWaits).toHaveLength(7);
      expect(new Set((await Promise.all(sends)).map(({ status }) => status))).toEqual(
        new Set([503]),
      );
      expect(Date.now() - started).toBeLessThan(5000);
    });
    await say(student);
    expect((await read()).last_seq).toBe(1);
  });

  test.each(["send-messages", "raise-marks", "message-pages"])(
    "%s finds every row by its key, though the tables are small",
    async (name) => {
      const { student, say, mark, read } = await conversation(server);
      const query = vi.spyOn(platform.pool, "queryWithoutWaiting");
      onTestFinished(() => query.mockRestore());
      await Promise.all([say(student), mark(student, {}), read()]);
      const [{ text }] = query.mock.calls.find(([statement]) => statement.name === name);

      await rowsOf("analyze");
      const { rows } = await platform.pool.queryWithoutWaiting({
        text: `explain ${text}`,
        values: ["[]"],
      });
      const plan = rows.map((row) => row["QUERY PLAN"]).join("\n");
      expect(plan).toContain("Index Cond");
      expect(plan).not.toMatch(/Seq Scan|Index (Only )?Scan.*\n(?! *Index Cond)/);
    },
  );

  test("a send that waits for a hand-over falls after it", async () => {
    const { student, counsellor, params, say } = await conversation(server);
    const [successor, socket] = [await server.counsellor(), await counsellor.listen()];
    const { sends } = await platform.db.transaction(async (tx) => {
      await tx.execute(
        `update profiles set counsellor_id = '${successor.id}' where id = '${student.id}'`,
      );
      const late = counsellor.attempt(sendMessage, {
        params,
        body: { id: randomUUID(), body: "Hi" },
      });
      const sends = Promise.all([late, say(student)]);
      await expect.poll(lockWaits).toHaveLength(2);
      return { sends };
    });
    expect(await sends).toMatchObject([{ status: 404 }, { seq: 1 }]);
    expect(await heard(server, socket, "message")).toEqual([]);
  });

  test("two servers that write to the same threads in opposite orders lose, double and refuse nothing", async () => {
    const second = await openPlatform(platform.config);
    const { url, close } = await startServer(second);
    onTestFinished(() => close().then(second.close));
    const counsellor = await server.counsellor();
    const chats = await conversations(12, counsellor);
    const far = new Caller(url, counsellor.id, counsellor.token);
    const threads = chats.map(({ student }) => ({ student_id: student.id, delivered_seq: 999 }));

    for (const round of range(1, 10)) {
      await Promise.all([
        ...chats.flatMap(({ student, say, mark }) => [
          say(student, `${round}`),
          mark(student, { read_seq: 999 }),
        ]),
        ...chats.toReversed().map(({ say }) => say(far, `${round}`)),
        counsellor.call(acknowledgeDeliveries, { body: { threads } }),
        far.call(acknowledgeDeliveries, { body: { threads: threads.toReversed() } }),
      ]);
    }
    for (const { student, read } of chats) {
      const { items, receipts } = await read();
      expect(seqsOf(items)).toEqual(range(1, 20));
      expect(items.map(({ body }) => Number(body))).toEqual(
        range(1, 10).flatMap((round) => [round, round]),
      );
      for (const { seq, sender_id, delivered_at, read_at } of items) {
        const marks = receipts[sender_id === student.id ? "counsellor" : "student"];
        expect([delivered_at !== null, read_at !== null]).toEqual([
          seq <= marks.delivered_seq,
          seq <= marks.read_seq,
        ]);
      }
    }
  });
});
