import { randomUUID } from "node:crypto";
import { deleteAccount, updateProfile } from "@overseas/domain/accounts/endpoints";
import { cancelBatch, editBatch, enrol } from "@overseas/domain/batches/endpoints";
import { listNotices, markNoticesSeen } from "@overseas/domain/notices/endpoints";
import { bookSlot, cancelVisit } from "@overseas/domain/visits/endpoints";
import { addDays } from "date-fns/addDays";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { jobs } from "../../features.ts";
import { transact } from "../../platform/transaction.ts";
import { daysAhead, sampleBatch, sampleVisit } from "../../testing/sample-events.ts";
import { testServer } from "../../testing/test-server.ts";
import { addCounsellor, disableCounsellor } from "../administration/staff.ts";
import { reassignStudents } from "../assignments/assignment.ts";
import { expireNoticesJob } from "./expire-notices.ts";
import { notify } from "./notify.ts";
import { notices } from "./tables.ts";
import { kindsFor, noticesOf, pushesDuring } from "./testing/notice-steps.ts";

const server = await testServer();
const { platform } = server;
await server.institute();

const aDocument = (student) => ({ kind: "document", id: randomUUID(), student_id: student.id });
const see = (person, ...seen) =>
  person.call(markNoticesSeen, { body: { ids: seen.map(({ id }) => id) } });
const tell = (author, ...subjects) =>
  transact(platform, (tx) => notify(platform, tx, author, subjects));
const asStudent = ({ id }) => ({ id, role: "student" });
const asStaff = ({ id }) => ({ id, role: "counsellor" });

describe("the one path", () => {
  test("stores a notice for the other side, with no words, and pushes it", async () => {
    const { student, counsellor } = await server.pair();
    const subject = aDocument(student);
    expect(await pushesDuring(server, student, () => tell(asStaff(counsellor), subject))).toEqual([
      subject,
    ]);
    expect(await noticesOf(student)).toEqual([
      {
        id: expect.any(String),
        kind: "document",
        subject_id: subject.id,
        student_id: student.id,
        at: expect.stringMatching(/Z$/),
      },
    ]);
    expect(await noticesOf(counsellor)).toEqual([]);
  });

  test("a change that rolls back leaves neither", async () => {
    const { student } = await server.pair();
    const failing = () =>
      transact(platform, async (tx) => {
        await notify(platform, tx, null, [aDocument(student)]);
        throw new Error("Refused");
      });
    expect(
      await pushesDuring(server, student, () => expect(failing()).rejects.toThrow("Refused")),
    ).toEqual([]);
    expect(await noticesOf(student)).toEqual([]);
  });

  test("a muted kind is kept, though not pushed", async () => {
    const { student } = await server.pair();
    await student.call(updateProfile, { body: { muted_pushes: ["document", "reminder"] } });
    expect(await pushesDuring(server, student, () => tell(null, aDocument(student)))).toEqual([]);
    expect(await kindsFor(student)).toEqual(["document"]);
  });

  test("a counsellor who acts on a subject has seen it; a student has not", async () => {
    const { student, counsellor } = await server.pair();
    const subject = aDocument(student);
    await tell(asStudent(student), subject);
    await tell(asStaff(counsellor), subject);
    expect(await kindsFor(counsellor)).toEqual([]);
    await tell(asStudent(student), subject);
    expect(await kindsFor(student)).toEqual(["document"]);
  });
});

describe("seeing", () => {
  test("settles a notice on every device, but not a change that came meanwhile", async () => {
    const { student } = await server.pair();
    const [first, second] = [aDocument(student), aDocument(student)];
    await tell(null, first, second);
    const shown = await noticesOf(student);
    await tell(null, second);
    const otherDevice = await student.listen();
    expect((await see(student, ...shown)).items).toMatchObject([{ subject_id: second.id }]);
    await expect
      .poll(() => otherDevice.events)
      .toContainEqual({ type: "changed", topics: ["notices"] });
    otherDevice.close();
  });

  test("nobody can settle another's", async () => {
    const { student, counsellor } = await server.pair();
    await tell(null, aDocument(student));
    const theirs = await noticesOf(student);
    for (const other of [counsellor, ...Object.values(await server.pair())]) {
      expect((await see(other, ...theirs)).items).toEqual([]);
    }
    expect(await noticesOf(student)).toEqual(theirs);
  });

  test("a long list pages, newest first, with none lost or repeated", async () => {
    const { student, counsellor } = await server.pair();
    await tell(asStudent(student), ...Array.from({ length: 230 }, () => aDocument(student)));
    server.setClock(new Date(Date.now() + 1000));
    const newest = aDocument(student);
    await tell(asStudent(student), newest);
    const first = await counsellor.call(listNotices, { query: {} });
    const second = await counsellor.call(listNotices, { query: { cursor: first.next } });
    expect(first.items[0].subject_id).toBe(newest.id);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(231);
    expect(second).toMatchObject({ items: { length: 31 }, next: null });
  });
});

describe("a hand-over", () => {
  test("passes the counsellor's notices on, and tells the student", async () => {
    const { student, counsellor } = await server.pair();
    const next = await server.counsellor();
    await tell(asStudent(student), aDocument(student));
    const formers = await noticesOf(counsellor);
    const pushes = await pushesDuring(server, student, () =>
      reassignStudents(platform, [student.id], next.id),
    );
    expect((await see(counsellor, ...formers)).items).toEqual([]);
    expect(await noticesOf(next)).toEqual(formers);
    expect(pushes).toMatchObject([{ kind: "counsellor" }]);
    expect(await kindsFor(student)).toEqual(["counsellor"]);
  });

  test("that leaves the student waiting takes the news back, until someone comes", async () => {
    const { student, counsellor } = await server.pair();
    const { branch_id } = counsellor;
    const next = await server.counsellor({ branch_id });
    await disableCounsellor(platform, counsellor.id, null);
    expect(await kindsFor(student)).toEqual(["counsellor"]);
    await disableCounsellor(platform, next.id, null);
    expect(await kindsFor(student)).toEqual([]);
    await addCounsellor(platform, { email: "new@example.com", full_name: "Nisha Rao", branch_id });
    expect(await kindsFor(student)).toEqual(["counsellor"]);
  });

  test("is no news to a student who has just chosen the branch", async () => {
    const [counsellor, student] = [await server.counsellor(), await server.student()];
    const profile = await student.call(updateProfile, {
      body: { branch_id: counsellor.branch_id },
    });
    expect(profile.counsellor_id).toBe(counsellor.id);
    expect(await noticesOf(student)).toEqual([]);
  });
});

describe("events", () => {
  test("a cancelled visit is told once, to those who booked it", async () => {
    const { student, counsellor } = await server.pair();
    const bystander = await server.student(counsellor);
    const { id, slots } = await sampleVisit(counsellor);
    await student.call(bookSlot, { params: { id: slots[0].id } });
    await counsellor.call(cancelVisit, { params: { id } });
    const told = await noticesOf(student);
    expect(told).toMatchObject([{ kind: "visit", subject_id: id }]);
    await counsellor.call(cancelVisit, { params: { id } });
    expect(await noticesOf(student)).toEqual(told);
    expect(await noticesOf(bystander)).toEqual([]);
  });

  test.each([
    ["date", editBatch, { start_date: daysAhead(3) }, ["batch"]],
    ["timing", editBatch, { timing: "Sat, 09:00" }, ["batch"]],
    ["mode", editBatch, { mode: "online" }, ["batch"]],
    ["cancellation", cancelBatch, undefined, ["batch"]],
    ["seats", editBatch, { capacity: 30 }, []],
    ["mode, saved as it was", editBatch, { mode: "in_person" }, []],
  ])("a batch's %s", async (_change, endpoint, body, kinds) => {
    const { student, counsellor } = await server.pair();
    const params = { id: (await sampleBatch(counsellor)).id };
    await student.call(enrol, { params });
    const pushes = await pushesDuring(server, student, () =>
      counsellor.call(endpoint, { params, body }),
    );
    expect(pushes.map(({ kind }) => kind)).toEqual(kinds);
    expect(await kindsFor(student)).toEqual(kinds);
  });
});

describe("notices end", () => {
  const stored = ({ id }) => platform.db.$count(notices, eq(notices.student_id, id));

  test("with a deleted account", async () => {
    const { student, counsellor } = await server.pair();
    await tell(asStudent(student), aDocument(student));
    await tell(null, aDocument(student));
    await student.call(deleteAccount);
    expect(await noticesOf(counsellor)).toEqual([]);
    for (const job of jobs) await job.run(platform);
    expect(await stored(student)).toBe(0);
  });

  test("30 days after their latest change", async () => {
    const { student } = await server.pair();
    const [old, renewed] = [aDocument(student), aDocument(student)];
    const leftAfter = async (days) => {
      server.setClock(addDays(new Date(), days));
      await expireNoticesJob.run(platform);
      return stored(student);
    };
    await tell(null, old, renewed);
    expect(await leftAfter(29)).toBe(2);
    await tell(null, renewed);
    expect(await leftAfter(31)).toBe(1);
    expect(await leftAfter(60)).toBe(0);
  });
});
