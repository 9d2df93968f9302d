import { randomUUID } from "node:crypto";
import { discardApplication, startApplication } from "@overseas/domain/applications/endpoints";
import { getAttachment, sayTyping, sendMessage } from "@overseas/domain/messages/endpoints";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { COMING_INTAKE } from "../../testing/coming-intake.ts";
import { pdfFile } from "../../testing/sample-files.ts";
import { testServer } from "../../testing/test-server.ts";
import { profiles } from "../profiles/tables.ts";
import { conversation, heard, range, seqsOf } from "./testing/conversation.ts";

const server = await testServer({ DATABASE_POOL_SIZE: 2 });

test("a message reaches both sides whole, and pushes to the other side without its text", async () => {
  const { student, counsellor, say } = await conversation(server);
  const [own, other] = [await student.listen(), await counsellor.listen()];
  const message = await say(student, "  <b>Is it refunded?</b>\n");
  expect(message).toMatchObject({
    seq: 1,
    body: "<b>Is it refunded?</b>",
    sender_id: student.id,
    read_at: null,
  });
  await expect
    .poll(() => other.events)
    .toEqual([
      { type: "message", message },
      { type: "push", payload: { kind: "message", id: message.id, student_id: student.id } },
    ]);
  expect(await heard(server, own, "message")).toEqual([{ type: "message", message }]);
  expect(await heard(server, own, "push")).toEqual([]);
});

test.each(["student", "counsellor"])(
  "a %s who muted messages still gets them, with no push",
  async (side) => {
    const chat = await conversation(server);
    const [muted, other] =
      side === "student" ? [chat.student, chat.counsellor] : [chat.counsellor, chat.student];
    await server.platform.db
      .update(profiles)
      .set({ muted_pushes: ["message"] })
      .where(eq(profiles.id, muted.id));
    const sockets = [await muted.listen(), await other.listen()];
    await chat.say(other);
    await chat.say(muted);
    expect(await heard(server, sockets[0], "message")).toHaveLength(2);
    expect(await heard(server, sockets[0], "push")).toHaveLength(0);
    expect(await heard(server, sockets[1], "push")).toHaveLength(1);
  },
);

test("a message to a thread with no counsellor waits for one", async () => {
  const student = await server.student();
  const request = { params: { id: student.id }, body: { id: randomUUID(), body: "Anyone?" } };
  expect((await student.call(sendMessage, request)).seq).toBe(1);
});

test("a repeat, even eight days later, answers with the stored message and uses no seq", async () => {
  const { student, counsellor, say } = await conversation(server);
  const socket = await counsellor.listen();
  const first = await say(student);
  server.setClock(new Date(Date.now() + 8 * 86_400_000));
  expect(await say(student, "Changed", { id: first.id })).toEqual(first);
  expect(await heard(server, socket, "message")).toHaveLength(1);
  expect((await say(student)).seq).toBe(2);
});

test("copies that arrive together make one message", async () => {
  const { student, say, read } = await conversation(server);
  for (const seq of range(1, 5)) {
    const id = randomUUID();
    const copies = await Promise.all(range(1, 6).map(() => say(student, "Once", { id })));
    expect(new Set(seqsOf(copies))).toEqual(new Set([seq]));
  }
  expect((await read()).last_seq).toBe(5);
});

test("an id that is someone else's, or in another thread, is a conflict", async () => {
  const { student, counsellor, params, say, read } = await conversation(server);
  const second = await conversation(server, counsellor);
  const body = { id: (await say(counsellor, "Private")).id, body: "Mine" };
  const refusals = [
    await student.attempt(sendMessage, { params, body }),
    await counsellor.attempt(sendMessage, { params: second.params, body }),
  ];
  expect(refusals.map(({ status }) => status)).toEqual([409, 409]);
  expect([(await read()).last_seq, (await second.read()).last_seq]).toEqual([1, 0]);
});

test("twenty sends at once on a pool of two all finish, numbered without gaps", async () => {
  const { student, counsellor, say, read } = await conversation(server);
  await Promise.all(range(1, 20).map((n) => say(n % 2 ? student : counsellor)));
  expect(seqsOf((await read()).items)).toEqual(range(1, 20));
});

test.each([
  ["Hindi", "न".repeat(4000)],
  ["emoji", "🎓".repeat(4000)],
  ["quotes and slashes", `"\\'${"\n".repeat(3996)}%`],
])("4,000 characters of %s are kept as typed", async (_name, text) => {
  const { student, say, read } = await conversation(server);
  await say(student, text);
  await say(student, text, { file: pdfFile() });
  expect((await read()).items.map(({ body }) => body)).toEqual([text, text]);
});

test.each([
  [{ body: "" }, "body", /Write a message/],
  [{ body: " \n\u200B " }, "body", /Write a message/],
  [{ body: "a".repeat(4001) }, "body", /at most 4000/],
  [{ body: "a\0" }, "body", /cannot be saved/],
  [{ body: 5 }, "body", /Write a message/],
  [{ body: "Hi", id: "1" }, "id", /valid id/],
  [{ body: "Hi", destination: "mars" }, "destination", /Choose/],
])("bad input %# is refused beside its field", async (input, field, message) => {
  const { student, params } = await conversation(server);
  const body = { id: randomUUID(), ...input };
  const { status, error } = await student.attempt(sendMessage, { params, body });
  expect([status, error.fields[field]]).toEqual([400, expect.stringMatching(message)]);
});

test("a message can be about a destination or one of the student's own applications", async () => {
  const { student, counsellor, say, read } = await conversation(server);
  const classmate = await conversation(server, counsellor);
  const { id: institute_id, name } = await server.institute();
  const { id } = await student.call(startApplication, {
    body: { institute_id, course: "MSc", intake: COMING_INTAKE },
  });
  await say(student, "Why?", { application_id: id });
  await say(student, "When?", { destination: "uk" });
  expect((await read()).items.map(({ about }) => about)).toEqual([
    { kind: "application", id, name, course: "MSc" },
    { kind: "destination", id: "uk" },
  ]);
  await expect(classmate.say(counsellor, "Hi", { application_id: id })).rejects.toThrow("404");
  expect((await classmate.read()).last_seq).toBe(0);

  await student.call(discardApplication, { params: { id } });
  const late = await say(student, "Queued before the discard", { application_id: id });
  expect(late).toMatchObject({ seq: 3, about: null });
});

test("a reply quotes the start of a message, which must be in the same thread", async () => {
  const { student, counsellor, say, read } = await conversation(server);
  const classmate = await conversation(server, counsellor);
  const file = pdfFile();
  const { id } = await say(student, "🎓".repeat(300), { file });
  const reply = await say(counsellor, "Well done", { reply_to_id: id });
  expect(reply.reply_to).toEqual({
    id,
    seq: 1,
    sender_id: student.id,
    body: "🎓".repeat(160),
    file_name: file.name,
  });
  expect((await read()).items[1]).toEqual(reply);

  for (const reply_to_id of [id, randomUUID()])
    await expect(classmate.say(counsellor, "Hi", { reply_to_id })).rejects.toThrow("404");
  expect((await classmate.read()).last_seq).toBe(0);
});

test("a file needs no text, is stored once if sent twice, and is served only from its own thread", async () => {
  const { student, counsellor, params, say } = await conversation(server);
  const file = pdfFile();
  const message = await say(student, "", { file });
  expect(message.attachment).toMatchObject({ mime: "application/pdf", size_bytes: file.size });
  expect(await say(student, "", { id: message.id, file })).toEqual(message);

  const served = await counsellor.attempt(getAttachment, {
    params: { ...params, message_id: message.id },
  });
  expect(Buffer.from(served.body)).toEqual(Buffer.from(await file.arrayBuffer()));
  const classmate = await server.student(counsellor);
  const borrowed = { id: classmate.id, message_id: message.id };
  expect((await classmate.attempt(getAttachment, { params: borrowed })).status).toBe(404);
});

test("a file of the wrong kind or size makes no message", async () => {
  const { student, say, read } = await conversation(server);
  const disguised = new File(["<html></html>"], "offer.pdf", { type: "application/pdf" });
  await expect(say(student, "", { file: disguised })).rejects.toThrow("415");
  await expect(say(student, "", { file: pdfFile(10_485_761) })).rejects.toThrow("413");
  expect((await read()).items).toEqual([]);
});

test("typing is heard by the other side alone", async () => {
  const { student, counsellor, params } = await conversation(server);
  const [own, other] = [await student.listen(), await counsellor.listen()];
  await student.call(sayTyping, { params });
  expect(await heard(server, other, "typing")).toEqual([
    { type: "typing", student_id: student.id },
  ]);
  expect(await heard(server, own, "typing")).toEqual([]);
});

test("after a hand-over the new counsellor has the history, and the former hears nothing more", async () => {
  const { student, counsellor, say, read } = await conversation(server);
  await say(counsellor, "Welcome");
  const socket = await counsellor.listen();
  const successor = await server.counsellor({ full_name: "Vikram Sethi" });
  await server.platform.db
    .update(profiles)
    .set({ counsellor_id: successor.id })
    .where(eq(profiles.id, student.id));

  await say(student, "Who is there?");
  await say(successor, "I am");
  const { items } = await read({}, successor);
  expect(items.map(({ sender_name }) => sender_name)).toEqual([
    "Meera Kulkarni",
    null,
    "Vikram Sethi",
  ]);
  await expect(read({}, counsellor)).rejects.toThrow("404");
  await expect(say(counsellor)).rejects.toThrow("404");
  expect(await heard(server, socket, "message")).toEqual([]);
});
