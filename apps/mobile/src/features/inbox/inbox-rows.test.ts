import { EMPTY_DRAFT } from "@overseas/client/messages/drafts";
import { NO_RECEIPTS } from "@overseas/domain/messages/receipts";
import { sampleMessage } from "@/features/messages/testing/sample-message";
import { inboxRows } from "./inbox-rows";

const at = (hour) => `2027-01-05T${hour}:00:00.000Z`;
const summary = (student_id, hour, fields) => ({
  student_id,
  last_message: sampleMessage({ student_id, sent_at: at(hour) }),
  receipts: NO_RECEIPTS,
  unread: 1,
  unanswered_since: at(hour),
  ...fields,
});
const summaries = [
  summary("rohan", 12),
  summary("kavya", 11, { unread: 0 }),
  summary("asha", 10, { unanswered_since: null }),
];
const queued = (lane, state) => ({ lane, state, queued_at: at(13), payload: { body: state } });

function rowsOf(filter, device, isWhole = true) {
  const nothing = { readerId: "meera", threads: {}, drafts: {}, queue: [] };
  return inboxRows({ summaries, isWhole }, { ...nothing, ...device }, filter);
}
const order = (...asked) => rowsOf(...asked).map(({ studentId }) => studentId);

test("any filter can be drawn from the list of all, as it is offline", () => {
  expect(order("unanswered")).toEqual(["kavya", "rohan"]);
  expect(order("unread")).toEqual(["rohan", "asha"]);
});

test("a thread read on this device leaves Unread, and goes on waiting for its answer", () => {
  const threads = {
    rohan: { messages: [summaries[0].last_message], readSeq: 1, receipts: NO_RECEIPTS },
  };
  expect(order("unread", { threads })).toEqual(["asha"]);
  expect(order("unanswered", { threads })).toContain("rohan");
});

test("a message sent from here leads with its state before the list is refetched", () => {
  const sent = sampleMessage({ student_id: "asha", sender_id: "meera", seq: 2, sent_at: at(13) });
  const receipts = { ...NO_RECEIPTS, student: { delivered_seq: 2, read_seq: 0 } };
  const [first] = rowsOf("all", { threads: { asha: { messages: [sent], readSeq: 0, receipts } } });
  expect(first).toMatchObject({ studentId: "asha", last: { state: "delivered" } });
  expect(order("all", { queue: [queued("kavya", "queued")] })[0]).toBe("kavya");
});

test.each(["all", "unread", "unanswered"])(
  "a failed message leads %s, thread or no thread",
  (filter) => {
    const [first] = rowsOf(filter, {
      queue: [queued("zoya", "failed"), queued("zoya", "sending")],
    });
    expect(first).toMatchObject({ studentId: "zoya", last: { state: "failed", line: "failed" } });
  },
);

test("a draft shows in its row, and makes a row only once no page could hold the thread", () => {
  const draft = { ...EMPTY_DRAFT, files: [{ name: "CAS letter.pdf" }] };
  const drafts = { kavya: draft, zoya: draft };
  expect(rowsOf("all", { drafts })[1].draft).toBe("PDF · CAS letter");
  expect(order("all", { drafts })).toEqual(["rohan", "kavya", "asha", "zoya"]);
  expect(order("all", { drafts }, false)).not.toContain("zoya");
});
