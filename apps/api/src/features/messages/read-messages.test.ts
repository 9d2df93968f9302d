import { listMessages, searchMessages } from "@overseas/domain/messages/endpoints";
import { NO_RECEIPTS } from "@overseas/domain/messages/receipts";
import { expect, test } from "vitest";
import { pdfFile } from "../../testing/sample-files.ts";
import { testServer } from "../../testing/test-server.ts";
import { conversation, range, seqsOf } from "./testing/conversation.ts";

const server = await testServer();
const long = await conversation(server);
await long.sayMany(long.student, 120);

test("a thread that nobody has written in is empty", async () => {
  const { read } = await conversation(server);
  expect(await read()).toEqual({ items: [], next: null, last_seq: 0, receipts: NO_RECEIPTS });
});

test.each([
  [{}, range(71, 120), "71"],
  [{ cursor: "71" }, range(21, 70), "21"],
  [{ before: 21 }, range(1, 20), null],
  [{ before: 51 }, range(1, 50), null],
  [{ before: 1 }, [], null],
  [{ before: 0 }, [], null],
  [{ before: 9e12, limit: 2 }, [119, 120], "119"],
  [{ after: 0 }, range(1, 50), "after-50"],
  [{ after: 0, cursor: "after-50" }, range(51, 100), "after-100"],
  [{ cursor: "after-50" }, range(51, 100), "after-100"],
  [{ after: 70 }, range(71, 120), null],
  [{ after: 120 }, [], null],
  [{ after: 9e12 }, [], null],
  [{ limit: 5000 }, range(1, 120), null],
])("the page for %o", async (query, seqs, next) => {
  const page = await long.read(query);
  expect([seqsOf(page.items), page.next, page.last_seq]).toEqual([seqs, next, 120]);
});

test.each([{ before: -1 }, { after: "x" }, { after: 1.5 }, { limit: 0 }, { before: 5, after: 1 }])(
  "%o is refused",
  async (query) => {
    const { status } = await long.student.attempt(listMessages, { params: long.params, query });
    expect(status).toBe(400);
  },
);

test("search finds every word in any order and case, in text and file names, however it is punctuated", async () => {
  const { student, counsellor, params, say } = await conversation(server);
  await say(student, "Is the Deposit refunded?");
  await say(counsellor, "100% of the deposit");
  await say(student, "वीज़ा कब आएगा?");
  await say(student, "", { file: new File([pdfFile()], "deposit-receipt.pdf") });
  await say(student, "The Université wants my father’s ITR");
  const find = async (q) =>
    seqsOf((await student.call(searchMessages, { params, query: { q } })).items);
  expect(await find("DEPOSIT")).toEqual([4, 2, 1]);
  expect(await find("refunded deposit")).toEqual([1]);
  expect(await find("100%")).toEqual([2]);
  expect(await find("%")).toEqual([]);
  expect(await find("universite father's")).toEqual([5]);
  expect(await find("वीज़ा")).toEqual([3]);
  expect(await find("Message")).toEqual([]);
});

test("search pages back through the whole thread", async () => {
  const found = [];
  let cursor;
  do {
    const query = { q: "message", cursor };
    const page = await long.student.call(searchMessages, { params: long.params, query });
    found.push(...seqsOf(page.items));
    cursor = page.next;
  } while (cursor);
  expect(found).toEqual(range(1, 120).toReversed());
});
