import { acknowledgeDeliveries, listUndelivered } from "@overseas/domain/messages/endpoints";
import { NO_RECEIPTS } from "@overseas/domain/messages/receipts";
import { expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { conversation, heard, range, seqsOf } from "./testing/conversation.ts";

const server = await testServer();
const marks = (delivered_seq, read_seq) => ({ delivered_seq, read_seq });

test("marks only rise, never pass the last message, and one that stays put emits nothing", async () => {
  const { student, counsellor, sayMany, mark } = await conversation(server);
  expect(await mark(counsellor, { read_seq: 9 })).toEqual(NO_RECEIPTS);
  await sayMany(student, 5);
  const socket = await student.listen();
  const after = async (body) => (await mark(counsellor, body)).counsellor;

  expect(await after({ read_seq: 2 })).toEqual(marks(2, 2));
  expect(await after({ delivered_seq: 4 })).toEqual(marks(4, 2));
  expect(await after({ delivered_seq: 1, read_seq: 1 })).toEqual(marks(4, 2));
  expect(await after({})).toEqual(marks(4, 2));
  expect(await after({ read_seq: 9e12 })).toEqual(marks(5, 5));
  expect((await heard(server, socket, "receipts")).map(({ receipts }) => receipts)).toEqual(
    [marks(2, 2), marks(4, 2), marks(5, 5)].map((counsellor) => ({ ...NO_RECEIPTS, counsellor })),
  );
});

test("a message keeps the times at which the other side's marks first passed it", async () => {
  const { student, counsellor, say, mark, read } = await conversation(server);
  for (const who of [student, counsellor, student, student]) await say(who);
  const steps = [{ delivered_seq: 3 }, { read_seq: 1 }, { delivered_seq: 4, read_seq: 3 }];
  for (const [index, step] of steps.entries()) {
    server.setClock(`2030-01-0${index + 1}T09:00:00Z`);
    await mark(counsellor, step);
  }
  const dayOf = (instant) => instant && new Date(instant).getUTCDate();
  const { items } = await read();
  expect(items.map((item) => [dayOf(item.delivered_at), dayOf(item.read_at)])).toEqual([
    [1, 2],
    [null, null],
    [1, 3],
    [3, null],
  ]);
});

test("marks that race sends and each other leave every passed message stamped", async () => {
  const { student, counsellor, say, mark, read } = await conversation(server);
  await Promise.all(
    range(1, 30).flatMap((n) => [say(student), mark(counsellor, { read_seq: n % 2 ? n : 999 })]),
  );
  const { items, receipts } = await read();
  const stamped = items.filter(({ read_at }) => read_at !== null);
  expect(seqsOf(stamped)).toEqual(range(1, receipts.counsellor.read_seq));
});

test("what is undelivered comes from all the caller's threads, and is acknowledged in one call", async () => {
  const first = await conversation(server);
  const { counsellor } = first;
  const [second, quiet] = [
    await conversation(server, counsellor),
    await conversation(server, counsellor),
  ];
  const foreign = await conversation(server);
  await first.sayMany(first.student, 205);
  await first.mark(counsellor, { delivered_seq: 2 });
  await second.say(counsellor);
  await second.say(second.student);
  await quiet.say(counsellor);
  await foreign.say(foreign.student);

  const one = await counsellor.call(listUndelivered, { query: {} });
  const two = await counsellor.call(listUndelivered, { query: { cursor: one.next } });
  const byThread = Object.groupBy([...one.items, ...two.items], ({ student_id }) => student_id);
  expect(two.next).toBeNull();
  expect(Object.keys(byThread)).toHaveLength(2);
  expect(seqsOf(byThread[first.student.id])).toEqual(range(3, 205));
  expect(seqsOf(byThread[second.student.id])).toEqual([1, 2]);

  const threads = [first, second, second, foreign].map(({ student }) => ({
    student_id: student.id,
    delivered_seq: 205,
  }));
  const { items } = await counsellor.call(acknowledgeDeliveries, { body: { threads } });
  expect(items).toHaveLength(2);
  expect((await second.read()).receipts.counsellor).toEqual(marks(2, 0));
  expect((await foreign.read()).receipts).toEqual(NO_RECEIPTS);
  expect((await counsellor.call(listUndelivered, { query: {} })).items).toEqual([]);
});
