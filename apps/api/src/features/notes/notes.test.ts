import { randomUUID } from "node:crypto";
import { deleteAccount } from "@overseas/domain/accounts/endpoints";
import {
  addPrivateNote,
  deletePrivateNote,
  editPrivateNote,
  listPrivateNotes,
} from "@overseas/domain/notes/endpoints";
import { MAX_PRIVATE_NOTES } from "@overseas/domain/notes/private-note";
import { listNotices } from "@overseas/domain/notices/endpoints";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { jobs } from "../../features.ts";
import { testServer } from "../../testing/test-server.ts";
import { reassignStudents } from "../assignments/assignment.ts";
import { privateNotes } from "./tables.ts";

const server = await testServer();

async function noted(text = "Her father decides") {
  const { student, counsellor } = await server.pair();
  const params = { id: student.id };
  const note = await counsellor.call(addPrivateNote, { params, body: { text } });
  return { student, counsellor, params, note };
}

test("a student can neither read a note nor hear of one", async () => {
  const { student, counsellor } = await server.pair();
  const params = { id: student.id };
  const [theirs, ours] = await Promise.all([student.listen(), counsellor.listen()]);
  const { id } = await counsellor.call(addPrivateNote, { params, body: { text: "Loan unsure" } });
  await counsellor.call(editPrivateNote, { params: { id }, body: { text: "Loan refused" } });
  expect((await student.attempt(listPrivateNotes, { params })).status).toBe(403);
  expect((await student.call(listNotices)).items).toEqual([]);
  await counsellor.call(deletePrivateNote, { params: { id } });

  server.platform.bus.publish([student.id], { type: "resync" });
  await expect.poll(() => theirs.events).toEqual([{ type: "resync" }]);
  await expect.poll(() => ours.events).toHaveLength(3);
});

test("a note that is sent again is stored once, and its id serves no other student", async () => {
  const { counsellor, params, note } = await noted();
  const body = { id: note.id, text: note.text };
  expect(await counsellor.call(addPrivateNote, { params, body })).toEqual(note);
  expect((await counsellor.call(listPrivateNotes, { params })).items).toEqual([note]);

  const other = await server.pair();
  const reused = { params: { id: other.student.id }, body };
  expect((await other.counsellor.attempt(addPrivateNote, reused)).status).toBe(409);
});

test("notes pass to the next counsellor, who may delete but not reword them", async () => {
  const { student, counsellor: former, params, note } = await noted();
  const next = await server.counsellor({ full_name: "Vikram Sethi" });
  await reassignStudents(server.platform, [student.id], next.id);

  expect((await former.attempt(listPrivateNotes, { params })).status).toBe(404);
  expect((await next.call(listPrivateNotes, { params })).items).toMatchObject([
    { text: "Her father decides", by_name: "Meera Kulkarni" },
  ]);
  const edit = { params: { id: note.id }, body: { text: "Other words" } };
  expect((await next.attempt(editPrivateNote, edit)).status).toBe(403);
  await next.call(deletePrivateNote, { params: edit.params });
  expect((await next.call(listPrivateNotes, { params })).items).toEqual([]);
});

test("an edit made on old words is refused", async () => {
  const { counsellor, note } = await noted("First");
  const edit = (text) =>
    counsellor.attempt(editPrivateNote, {
      params: { id: note.id },
      body: { text, was: { text: "First" } },
    });
  expect((await edit("Second")).body).toMatchObject({
    text: "Second",
    edited_at: expect.any(String),
  });
  expect((await edit("Third")).status).toBe(409);
});

test("notes are erased with a deleted account", async () => {
  const { student } = await noted();
  await student.call(deleteAccount);
  await jobs.find(({ name }) => name === "purge-deleted-accounts").run(server.platform);
  const { db } = server.platform;
  expect(await db.$count(privateNotes, eq(privateNotes.student_id, student.id))).toBe(0);
});

test("pages give every note once, newest first, and the limit is told beside the field", async () => {
  const { student, counsellor, params, note } = await noted();
  const old = { student_id: student.id, by_id: counsellor.id, at: "2026-01-01T00:00:00Z" };
  await server.platform.db.insert(privateNotes).values(
    Array.from({ length: MAX_PRIVATE_NOTES - 1 }, () => ({
      ...old,
      id: randomUUID(),
      text: "A",
    })),
  );
  const ids = [];
  let cursor;
  do {
    const page = await counsellor.call(listPrivateNotes, { params, query: { cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  } while (cursor);
  expect([ids[0], ids.length, new Set(ids).size]).toEqual([note.id, 500, 500]);

  for (const [text, status] of [
    ["One more", 409],
    [" ", 400],
    ["a".repeat(4001), 400],
  ]) {
    const refused = await counsellor.attempt(addPrivateNote, { params, body: { text } });
    expect([refused.status, Object.keys(refused.body.error.fields)]).toEqual([status, ["text"]]);
  }
});
