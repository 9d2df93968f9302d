import { listNotices } from "@overseas/domain/notices/endpoints";
import { expect } from "vitest";
import type { Caller } from "../../../testing/caller.ts";
import type { Cast } from "../../../testing/cast.ts";
import { sendPush } from "../send-push.ts";

export async function noticesOf(person: Caller) {
  return (await person.call(listNotices, { query: {} })).items;
}

export async function kindsFor(person: Caller) {
  return (await noticesOf(person)).map(({ kind }) => kind);
}

/** Every push that an act sends to someone. A last one of our own shows that the others have come. */
export async function pushesDuring({ platform }: Cast, person: Caller, act: () => unknown) {
  const { events, close } = await person.listen();
  const pushes = () => events.flatMap((event) => (event.type === "push" ? event.payload : []));
  const last = { kind: "message", id: "last", student_id: person.id } as const;
  await act();
  await noticesOf(person);
  await sendPush(platform, person.id, last);
  await expect.poll(pushes).toContainEqual(last);
  close();
  return pushes().filter(({ id }) => id !== last.id);
}
