import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { systemClock } from "./clock.ts";
import { Reachability } from "./reachability.ts";

function watch(probe) {
  const changes = [];
  const onChange = (isOnline) => changes.push(isOnline);
  return { changes, reachability: new Reachability({ probe, clock: systemClock, onChange }) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("a hint from the system changes nothing unless the probe agrees", async () => {
  const probe = vi.fn(async () => {});
  const { reachability, changes } = watch(probe);
  await reachability.check();
  expect(changes).toEqual([]);
  probe.mockRejectedValue(new Error("portal"));
  await reachability.check();
  reachability.record("answered");
  expect(changes).toEqual([false, true]);
});

test("at launch it probes only if no call is answered, and a hung network is offline in 6 s", async () => {
  const probe = vi.fn(
    (signal) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
  );
  const [answered, hung] = [watch(probe), watch(probe)];
  for (const { reachability } of [answered, hung]) reachability.checkUnlessAnswered();
  answered.reachability.record("answered");
  await vi.advanceTimersByTimeAsync(6000);
  expect(probe).toHaveBeenCalledTimes(1);
  expect([answered.changes, hung.changes]).toEqual([[], [false]]);
});

test("offline, it keeps probing until the server is back, and then stops", async () => {
  const probe = vi.fn().mockRejectedValue(new Error("down"));
  const { reachability, changes } = watch(probe);
  reachability.record("unanswered");
  await vi.advanceTimersByTimeAsync(600_000);
  probe.mockResolvedValue({});
  await vi.advanceTimersByTimeAsync(10_000);
  expect(changes).toEqual([false, true]);
  expect(vi.getTimerCount()).toBe(0);
});

test("slow calls prompt one probe, whose late failure does not overrule a newer reply", async () => {
  const held = Promise.withResolvers();
  const probe = vi.fn(() => held.promise);
  const { reachability, changes } = watch(probe);
  reachability.record("unanswered");
  reachability.record("unanswered");
  reachability.record("answered");
  held.reject(new Error("timeout"));
  await vi.advanceTimersByTimeAsync(0);
  expect(probe).toHaveBeenCalledOnce();
  expect(changes).toEqual([]);
});

test("one route that a proxy answers with its own page never counts as offline", async () => {
  const { reachability, changes } = watch(async () => {});
  reachability.record("unanswered");
  await vi.advanceTimersByTimeAsync(60_000);
  expect(changes).toEqual([]);
});

test("a network that hangs counts as offline within 8 s", async () => {
  const hang = (signal) => new Promise((_, reject) => signal.addEventListener("abort", reject));
  const { reachability, changes } = watch(hang);
  void reachability.check();
  await vi.advanceTimersByTimeAsync(7000);
  expect(changes).toEqual([false]);
});
