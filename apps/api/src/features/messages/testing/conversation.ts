import { randomUUID } from "node:crypto";
import { listMessages, raiseMarks, sendMessage } from "@overseas/domain/messages/endpoints";
import { expect } from "vitest";

/** A student and their counsellor, with shorthand for what they do in their thread. */
export async function conversation(server, counsellor) {
  counsellor ??= await server.counsellor();
  const student = await server.student(counsellor);
  const params = { id: student.id };
  const say = (who, body = "Hello", { file, ...more } = {}) =>
    who.call(sendMessage, { params, body: { id: randomUUID(), body, ...more }, file });
  return {
    student,
    counsellor,
    params,
    say,
    async sayMany(who, count) {
      for (let n = 1; n <= count; n++) await say(who, `Message ${n}`);
    },
    read: (query = {}, who = student) => who.call(listMessages, { params, query }),
    mark: (who, body) => who.call(raiseMarks, { params, body }),
  };
}

/** The events of one type that a socket has heard, once everything published so far has arrived. */
export async function heard(server, socket, type) {
  const resyncs = () => socket.events.filter((event) => event.type === "resync").length;
  const before = resyncs();
  server.platform.bus.publish("everyone", { type: "resync" });
  await expect.poll(resyncs).toBeGreaterThan(before);
  return socket.events.filter((event) => event.type === type);
}

export const seqsOf = (messages) => messages.map(({ seq }) => seq);
export const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
