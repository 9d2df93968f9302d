import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { ApiError, localFailure } from "./api-error.ts";
import { systemClock } from "./clock.ts";
import { OutboxShelf } from "./outbox-shelf.ts";
import { Outbox } from "./outbox.ts";
import { fakeDevice } from "./testing/fake-device.ts";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const refusal = (status, retryAfterMs) =>
  new ApiError(status, { code: "refused", message: `Refused with ${status}` }, retryAfterMs);

/** An outbox whose every attempt the test settles by hand. */
async function open(device = fakeDevice(), { accountId = "asha", isOnline = true } = {}) {
  const attempts = [];
  const network = { isOnline };
  const outbox = new Outbox({
    name: "messages",
    accountId,
    clock: systemClock,
    ...device.openWindow(),
    isOnline: () => network.isOnline,
    send: (item, attempt) =>
      new Promise((resolve, reject) => {
        attempts.push({ id: item.id, ...attempt, resolve, reject });
        attempt.signal.addEventListener("abort", () => reject(localFailure("cancelled")));
      }),
  });
  await outbox.start();
  const settled = async (action) => {
    await action;
    await pass();
  };
  return {
    device,
    network,
    outbox,
    attempts,
    add: (id, more) => settled(outbox.add({ id, lane: "thread", payload: id, ...more })),
    accept: () => settled(attempts.at(-1).resolve()),
    fail: (error) => settled(attempts.at(-1).reject(error)),
    tried: () => attempts.map(({ id }) => id).join(" "),
    states: () => outbox.items.map(({ id, state }) => `${id}:${state}`).join(" "),
  };
}

test("a lane sends one item at a time, in order, and does not hold up another", async () => {
  const { add, accept, attempts, tried, states, device } = await open();
  await add("x", { lane: "other" });
  await add("a");
  await add("b");
  expect(states()).toBe("x:sending a:sending b:queued");
  await accept();
  await accept();
  attempts[0].resolve();
  await pass();
  expect(tried()).toBe("x a b");
  expect(device.values.size).toBe(0);
});

test("an echo frees the lane without waiting for the reply", async () => {
  const { outbox, add, states } = await open();
  await add("a");
  await add("b");
  outbox.settle("a");
  await pass();
  expect(states()).toBe("b:sending");
});

test("the order holds when the clock is set back", async () => {
  const { add, states } = await open();
  await add("z");
  vi.setSystemTime(Date.now() - 86_400_000);
  await add("a");
  expect(states()).toBe("z:sending a:queued");
});

test.each([
  localFailure("no_connection"),
  localFailure("timeout"),
  localFailure("signed_out"),
  refusal(408),
  refusal(500),
])("after $status $code the item stays queued, and backs off from 1 s to 60 s", async (error) => {
  const { add, fail, attempts, states } = await open();
  await add("a");
  const waits = [];
  for (let round = 0; round < 9; round++) {
    await fail(error);
    expect(states()).toBe("a:queued");
    const failedAt = Date.now();
    while (attempts.length === round + 1) await vi.advanceTimersToNextTimerAsync();
    waits.push(Date.now() - failedAt);
  }
  expect(attempts).toHaveLength(10);
  expect(Math.min(...waits)).toBeGreaterThanOrEqual(1000);
  expect(waits[0]).toBeLessThanOrEqual(2000);
  expect(waits.at(-1)).toBeGreaterThanOrEqual(30_000);
  expect(Math.max(...waits)).toBeLessThanOrEqual(60_000);
});

test("messages written during an outage do not lengthen the backoff", async () => {
  const { add, fail, attempts } = await open(undefined, { isOnline: false });
  for (const id of "abcdefg") {
    await add(id);
    await fail(localFailure("no_connection"));
  }
  await pass(2000);
  expect(attempts).toHaveLength(8);
});

test("a reconnect cuts a backoff short, but not a wait that the server asked for", async () => {
  const { outbox, network, add, fail, tried } = await open(undefined, { isOnline: false });
  await add("a");
  await fail(localFailure("no_connection"));
  network.isOnline = true;
  outbox.retryNow();
  await pass();
  expect(tried()).toBe("a a");
  await fail(refusal(429, 20_000));
  outbox.retryNow();
  await pass(19_999);
  expect(tried()).toBe("a a");
  await pass(1);
  expect(tried()).toBe("a a a");
});

test("a reconnect during an attempt that then fails is not lost", async () => {
  const { outbox, add, fail, tried } = await open(undefined, { isOnline: false });
  await add("a");
  outbox.retryNow();
  await fail(localFailure("timeout"));
  expect(tried()).toBe("a a");
});

test.each(["unavailable", "no_connection"])(
  "a proxy's page (%s) backs off, though the app comes back online after each",
  async (code) => {
    const { outbox, add, fail, attempts } = await open();
    await add("a");
    const times = [];
    for (let elapsed = 0; elapsed < 60_000; elapsed += 100) {
      if (attempts.length > times.length) times.push(elapsed);
      outbox.retryNow();
      await fail(localFailure(code));
      outbox.retryNow();
      await pass(100);
    }
    const gaps = times.slice(1).map((time, index) => time - times[index]);
    expect(gaps.length).toBeGreaterThanOrEqual(4);
    for (const [index, gap] of gaps.entries()) expect(gap).toBeGreaterThanOrEqual(500 * 2 ** index);
  },
);

test("of many lanes four go at a time, and one that backs off gives up its turn", async () => {
  const { outbox, accept, fail, tried } = await open();
  await outbox.add(...Array.from("abcdefg", (id) => ({ id, lane: id, payload: id })));
  await pass();
  expect(tried()).toBe("a b c d");
  await accept();
  await fail(refusal(500));
  expect(tried()).toBe("a b c d e f");
});

test("an outbox is at rest once what is left is backing off", async () => {
  const { outbox, add, accept, fail } = await open();
  await add("a");
  await add("b");
  const rested = vi.fn();
  void outbox.atRest().then(rested);
  await accept();
  expect(rested).not.toHaveBeenCalled();
  await fail(refusal(500));
  expect(rested).toHaveBeenCalled();
});

test("items added together are all queued, or none is", async () => {
  const { outbox, device, states } = await open(fakeDevice({ capacity: 300 }));
  const items = Array.from("abcdefg", (id) => ({ id, lane: id, payload: id }));
  await expect(outbox.add(...items)).rejects.toThrow("Disk full");
  expect([states(), device.values.size]).toEqual(["", 0]);
});

test("offline, an item never claims to be sending", async () => {
  const { add, states, tried } = await open(undefined, { isOnline: false });
  await add("a");
  expect([states(), tried()]).toEqual(["a:queued", "a"]);
});

test("a refused item keeps its reason across a restart, lets the lane move on, and retries at the back", async () => {
  const first = await open();
  await first.add("a");
  await first.add("b");
  await first.fail(refusal(415));
  expect(first.states()).toBe("a:failed b:sending");
  first.outbox.stop();

  const { outbox, states, accept, tried } = await open(first.device);
  expect(outbox.items[0].failure).toBe("Refused with 415");
  await outbox.retry("a");
  await pass();
  expect(states()).toBe("b:sending a:queued");
  await accept();
  expect(tried()).toBe("b a");
});

test("discarding stops the upload and frees its file", async () => {
  const { outbox, device, add, attempts, tried } = await open();
  await add("a", { file: device.pick("offer.pdf", "application/pdf", "%PDF") });
  await add("b");
  attempts[0].onProgress(0.5);
  expect(outbox.items[0].progress).toBe(0.5);
  outbox.discard("a");
  await pass();
  expect(attempts[0].signal.aborted).toBe(true);
  expect([tried(), device.keptFiles.size]).toEqual(["a b", 0]);
});

test("a file outlives the picker's cache and a restart, and one that is gone fails with a reason", async () => {
  const first = await open();
  const { device } = first;
  await first.add("a", { file: device.pick("a.pdf", "application/pdf", "%PDF a") });
  await first.add("b", { file: device.pick("b.pdf", "application/pdf", "%PDF b") });
  first.outbox.stop();
  device.pickerCache.clear();
  device.keptFiles.delete("asha/b");

  const { outbox, attempts, accept } = await open(device);
  await pass();
  expect(await attempts[0].file.text()).toBe("%PDF a");
  await accept();
  expect(outbox.items).toMatchObject([{ id: "b", failure: expect.stringMatching(/no longer/) }]);
});

test("an item that cannot be stored is not queued, and leaves no file", async () => {
  const { device, add, states } = await open(fakeDevice({ capacity: 10 }));
  await expect(add("a", { file: device.pick("a.pdf", "application/pdf", "%PDF") })).rejects.toThrow(
    "Disk full",
  );
  expect([states(), device.keptFiles.size]).toEqual(["", 0]);
});

test("two tabs share the queue, and each item goes once", async () => {
  const one = await open();
  const two = await open(one.device);
  await one.add("a");
  await two.add("b");
  expect(two.states()).toBe("a:queued b:queued");
  for (let round = 0; round < 2; round++) {
    for (const attempt of [...one.attempts, ...two.attempts]) attempt.resolve();
    await pass();
  }
  expect([...one.attempts, ...two.attempts].map(({ id }) => id)).toEqual(["a", "b"]);
  expect([one.states(), two.states()]).toEqual(["", ""]);
});

test("one account neither sees, sends nor erases another's queue", async () => {
  const asha = await open();
  await asha.add("a");
  asha.outbox.stop();
  const rohan = await open(asha.device, { accountId: "rohan" });
  await rohan.add("r");
  rohan.outbox.stop();
  await new OutboxShelf({
    name: "messages",
    accountId: "rohan",
    ...asha.device.openWindow(),
  }).erase();
  expect(rohan.tried()).toBe("r");
  expect([...asha.device.values.keys()]).toEqual(["outbox.asha.messages.a"]);
});

test("an item of a later release is left alone", async () => {
  const device = fakeDevice();
  device.values.set("outbox.asha.messages.a", JSON.stringify({ version: 2 }));
  device.values.set("outbox.asha.messages.b", "{ damaged");
  const { states } = await open(device);
  expect([states(), device.values.size]).toEqual(["", 2]);
});
