import * as fc from "fast-check";
import { expect, test } from "vitest";
import { pack, unpack } from "./relay-packets.ts";

const events = fc.array(
  fc.tuple(
    fc.array(fc.uuid(), { minLength: 1, maxLength: 250, size: "max" }),
    fc.nat(1200).map((length) => ({ type: "push", payload: { body: "म".repeat(length) } })),
  ),
  { maxLength: 12 },
);
const perUser = (relayed) =>
  relayed.flatMap(([audience, event]) => audience.map((id) => [id, event]));

test("each user gets their events in order, in distinct packets that PostgreSQL accepts", async () => {
  await fc.assert(
    fc.property(events, (relayed) => {
      const packets = pack([...relayed, ...relayed]);
      expect(new Set(packets).size).toBe(packets.length);
      for (const packet of packets) expect(Buffer.byteLength(packet)).toBeLessThan(8000);
      expect(perUser(packets.flatMap(unpack))).toEqual(perUser([...relayed, ...relayed]));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test("an event too large for any packet becomes an order to refetch", () => {
  const huge = { type: "push", payload: { body: "म".repeat(4000) } };
  expect(pack([[["asha"], huge]]).flatMap(unpack)).toEqual([[["asha"], { type: "resync" }]]);
});
