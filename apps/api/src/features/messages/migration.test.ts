import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { openUpgraded } from "../../testing/open-upgraded.ts";
import { readInbox } from "./inbox.ts";

const [counsellor, branch] = [randomUUID(), randomUUID()];
const sentAt = (seq) => `2027-01-0${seq}T04:00:00.000Z`;

/** Who wrote each message (`s` for the student), and how far the counsellor had read. */
const CASES = [
  { senders: "ss", read: 0, unread: 2, waitingFrom: 1 },
  { senders: "scss", read: 3, unread: 1, waitingFrom: 3 },
  { senders: "cs", read: 2, unread: 0, waitingFrom: 2 },
  { senders: "scsc", read: 1, unread: 1, waitingFrom: null },
  { senders: "c", read: 0, unread: 0, waitingFrom: null },
].map((thread) => ({ ...thread, student_id: randomUUID() }));

const platform = await openUpgraded({
  branches: [
    {
      id: branch,
      name: "Pune",
      address: "",
      city: "Pune",
      lat: 0,
      lng: 0,
      phone: "",
      hours: "",
      time_zone: "Asia/Kolkata",
    },
  ],
  profiles: [
    {
      id: counsellor,
      role: "counsellor",
      full_name: "Meera",
      email: "m@example.com",
      branch_id: branch,
    },
    ...CASES.map(({ student_id: id }) => ({
      id,
      role: "student",
      email: `${id}@example.com`,
      counsellor_id: counsellor,
    })),
  ],
  threads: CASES.map(({ student_id, senders, read, waitingFrom }) => ({
    student_id,
    last_seq: senders.length,
    counsellor_delivered_seq: read,
    counsellor_read_seq: read,
    unanswered_since: waitingFrom && sentAt(waitingFrom),
  })),
  messages: CASES.flatMap(({ student_id, senders }) =>
    Array.from(senders, (sender, index) => ({
      id: randomUUID(),
      student_id,
      seq: index + 1,
      sender_id: sender === "s" ? student_id : counsellor,
      body: "Hello",
      sent_at: sentAt(index + 1),
    })),
  ),
});
afterAll(() => platform.close());

test.each(CASES)(
  "a released thread of $senders, read to $read, keeps its count and its wait",
  async ({ student_id, unread, waitingFrom }) => {
    const reader = { id: counsellor, role: "counsellor" };
    const { items } = await readInbox(platform, reader, { filter: "all", student_id });
    expect(items).toMatchObject([{ unread, unanswered_since: waitingFrom && sentAt(waitingFrom) }]);
  },
);
