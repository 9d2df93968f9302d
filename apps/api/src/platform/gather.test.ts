import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test } from "vitest";
import { Gatherer } from "./gather.ts";

/** Items are such as "a1", whose letter is the key. The test settles each trip. */
function byHand() {
  const trips = [];
  const trip = (name) => {
    trips.push({ name, ...Promise.withResolvers() });
    return trips.at(-1).promise;
  };
  const gatherer = new Gatherer<string, string>({
    keyOf: (item) => item[0],
    together: (items) => trip(items.join("+")).then(() => items.map((item) => item.toUpperCase())),
    alone: (item) => trip(`${item} alone`).then(() => item.toUpperCase()),
  });
  const outcomes = {};
  return {
    outcomes,
    started: () => trips.map(({ name }) => name),
    async run(...items) {
      for (const item of items) {
        gatherer.run(item).then(
          (result) => (outcomes[item] = result),
          ({ code }) => (outcomes[item] = code),
        );
      }
      await nextTurn();
    },
    async settle(name, code) {
      const { resolve, reject } = trips.find((each) => each.name === name);
      if (code) reject(Object.assign(new Error("Failed"), { code }));
      else resolve();
      await nextTurn();
    },
  };
}

const crowd = (size) =>
  Array.from({ length: size }, (_, index) => String.fromCodePoint(0x400 + index));

test("what arrives together, or while a group is under way, goes together, and each gets its own result", async () => {
  const { run, settle, started, outcomes } = byHand();
  for (const items of [["a1", "b1"], ["c1"], ["d1"]]) await run(...items);
  expect(started()).toEqual(["a1+b1"]);
  await settle("a1+b1");
  expect(started()).toEqual(["a1+b1", "c1+d1"]);
  expect(outcomes).toEqual({ a1: "A1", b1: "B1" });
});

test("items of one key go one at a time and in order, and other keys pass them", async () => {
  const { run, settle, started } = byHand();
  await run("a1", "a2", "a3", "b1");
  for (const name of ["a1+b1", "a2"]) await settle(name);
  expect(started()).toEqual(["a1+b1", "a2", "a3"]);
});

test("a crowd gets a second group, of at most 100, and never a third", async () => {
  const { run, started } = byHand();
  await run("a1");
  await run(...crowd(250));
  expect(started().map((name) => name.split("+").length)).toEqual([1, 100]);
});

test.each(["23505", "55P03"])(
  "after error %s only the item at fault fails, and its key joins no group meanwhile",
  async (code) => {
    const { run, settle, started, outcomes } = byHand();
    await run("a1", "b1");
    await settle("a1+b1", code);
    await settle("a1", code);
    await settle("b1");
    await run("a2", "b2", "c1");
    expect(started().slice(-2)).toEqual(["a2 alone", "b2+c1"]);

    await settle("a1 alone", code);
    await settle("a2 alone");
    await settle("b2+c1");
    await run("a3", "d1");
    expect(started().at(-1)).toBe("a3+d1");
    expect(outcomes).toEqual({ a1: code, a2: "A2", b1: "B1", b2: "B2", c1: "C1" });
  },
);

test("when the database is away, a group and those behind it fail at once, and the next is tried", async () => {
  const { run, settle, started, outcomes } = byHand();
  await run("a1", "b1", "a2");
  await settle("a1+b1", "ETIMEDOUT");
  expect(outcomes).toEqual({ a1: "ETIMEDOUT", b1: "ETIMEDOUT", a2: "ETIMEDOUT" });
  await run("a3");
  expect(started()).toEqual(["a1+b1", "a3"]);
});
