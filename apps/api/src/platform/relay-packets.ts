import type { Audience, BusEvent } from "./live-bus.ts";

/** PostgreSQL refuses a notification of 8,000 bytes. */
const MAX_PACKET_BYTES = 7900;
/** Leaves half of a packet for the event, however many it is meant for. */
const MAX_AUDIENCE = 100;

/** A message crosses as its id, since one long one would not fit in a notification. */
interface MessageReference {
  type: "message_id";
  id: string;
}
export type Relayed = [audience: Audience, event: BusEvent | MessageReference];

function* encode([audience, event]: Relayed): Generator<string> {
  if (audience !== "everyone" && audience.length > MAX_AUDIENCE) {
    for (let start = 0; start < audience.length; start += MAX_AUDIENCE) {
      yield* encode([audience.slice(start, start + MAX_AUDIENCE), event]);
    }
    return;
  }
  const text = JSON.stringify([audience, event]);
  const fits = Buffer.byteLength(text) < MAX_PACKET_BYTES;
  yield fits ? text : JSON.stringify([audience, { type: "resync" }] satisfies Relayed);
}

/**
 * Packs events, in order, into as few notifications as hold them. Each begins
 * with its index, because PostgreSQL drops a repeat within one transaction.
 */
export function pack(events: readonly Relayed[]): string[] {
  const packets: string[][] = [];
  let room = 0;
  for (const text of events.flatMap((event) => [...encode(event)])) {
    const size = Buffer.byteLength(text) + 1;
    if (size > room) {
      packets.push([]);
      room = MAX_PACKET_BYTES;
    }
    packets.at(-1)!.push(text);
    room -= size;
  }
  return packets.map((texts, index) => `[${index},${texts.join(",")}]`);
}

export function unpack(packet: string): Relayed[] {
  const [, ...events] = JSON.parse(packet) as [number, ...Relayed[]];
  return events;
}
