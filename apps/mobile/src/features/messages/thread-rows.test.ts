import { BLANK_THREAD } from "@overseas/client/messages/thread-state";
import { threadRows } from "./thread-rows";

const asha = { id: "asha", role: "student" };
const at = (day, minute) => new Date(2027, 0, day, 9, minute).toISOString();
const message = (seq, sender_id, sent_at = at(5, 0)) => ({
  id: `m${seq}`,
  seq,
  student_id: "asha",
  sender_id,
  sent_at,
});
const queued = (id, queued_at = at(5, 0)) => ({ id, queued_at, payload: {}, state: "queued" });
const rowsOf = (thread, queue = [], reader = asha) =>
  threadRows({ ...BLANK_THREAD, ...thread }, queue, reader);
const outline = (rows) =>
  rows
    .map((row) =>
      row.kind === "message"
        ? `${row.startsGroup ? "(" : ""}${row.key}${row.endsGroup ? ")" : ""}`
        : row.kind,
    )
    .join(" ");

test("a group ends at another sender, a pause, a new day or the unread divider", () => {
  const messages = [
    message(1, "asha"),
    message(2, "asha", at(5, 1)),
    message(3, "asha", at(5, 30)),
    message(4, "meera", at(6, 0)),
    message(5, "asha", at(6, 0)),
    message(6, "meera", at(6, 0)),
    message(7, "vikram", at(6, 0)),
  ];
  expect(outline(rowsOf({ messages, divider: { after: 4, count: 2 } }))).toBe(
    "day (m1 m2) (m3) day (m4) (m5) divider (m6) (m7)",
  );
});

test("queued messages come last whatever the device's clock says, and never twice", () => {
  const thread = { messages: [message(8, "meera")], ahead: [message(12, "asha")] };
  const queue = [queued("m12"), queued("q", at(4, 0))];
  expect(outline(rowsOf(thread, queue))).toBe("(m8) (m12) (q)");
  expect(outline(rowsOf({ ...thread, isDetached: true }, queue))).toBe("(m8)");
});

test("a side's messages show the other side's marks, a former counsellor's included", () => {
  const messages = ["meera", "asha", "vikram", "vikram"].map((sender, index) =>
    message(index + 2, sender),
  );
  const receipts = { ...BLANK_THREAD.receipts, student: { delivered_seq: 4, read_seq: 2 } };
  const rows = rowsOf({ messages, receipts }, [], { id: "vikram", role: "counsellor" });
  expect(rows.map(({ entry }) => entry.state)).toEqual(["read", undefined, "delivered", "sent"]);
});
