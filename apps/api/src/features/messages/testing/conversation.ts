import { randomUUID } from "node:crypto";
import type { RequestOf } from "@overseas/domain/contract/endpoint";
import type { LiveEvent } from "@overseas/domain/contract/live-event";
import { listMessages, raiseMarks, sendMessage } from "@overseas/domain/messages/endpoints";
import type { Marks } from "@overseas/domain/messages/receipts";
import { expect } from "vitest";
import type { Listener } from "../../../testing/caller.ts";
import type { Cast, Person } from "../../../testing/cast.ts";

type Extras = Partial<RequestOf<typeof sendMessage>["body"]> & { file?: File };

/** A student and their counsellor, with shorthand for what they do in their thread. */
export async function conversation(server: Cast, assigned?: Person) {
  const counsellor = assigned ?? (await server.counsellor());
  const student = await server.student(counsellor);
  const params = { id: student.id };
  const say = (who: Person, body = "Hello", { file, ...more }: Extras = {}) =>
    who.call(sendMessage, { params, body: { id: randomUUID(), body, ...more }, file });
  return {
    student,
    counsellor,
    params,
    say,
    async sayMany(who: Person, count: number) {
      for (let n = 1; n <= count; n++) await say(who, `Message ${n}`);
    },
    read: (query = {}, who = student) => who.call(listMessages, { params, query }),
    mark: (who: Person, body: Partial<Marks>) => who.call(raiseMarks, { params, body }),
  };
}

/** The events of one type that a socket has heard, once everything published so far has arrived. */
export async function heard(server: Cast, socket: Listener, type: LiveEvent["type"]) {
  const resyncs = () => socket.events.filter((event) => event.type === "resync").length;
  const before = resyncs();
  server.platform.bus.publish("everyone", { type: "resync" });
  await expect.poll(resyncs).toBeGreaterThan(before);
  return socket.events.filter((event) => event.type === type);
}

export const seqsOf = (messages: { seq: number }[]) => messages.map(({ seq }) => seq);
export const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
