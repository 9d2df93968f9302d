import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { LiveConnection } from "./live-connection.ts";
import { fakeNetwork, json, refusal } from "./testing/fake-network.ts";

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

async function connect(refresh = json(200, { access_token: "access-1" })) {
  const { transport, tokens, seen } = fakeNetwork(() => refresh);
  const [sockets, events, catchUps] = [[], [], []];
  const openSocket = (url) => {
    const socket = {
      url,
      sent: [],
      send: (frame) => socket.sent.push(JSON.parse(frame)),
      close: vi.fn(),
      say: (event) => socket.onmessage?.({ data: JSON.stringify(event) }),
      admit() {
        socket.onopen();
        socket.say({ type: "ready" });
      },
    };
    sockets.push(socket);
    return socket;
  };
  const live = new LiveConnection({ transport, tokens, openSocket });
  live.onEvent((event) => events.push(event.type));
  live.onCatchUp((reason) => catchUps.push(reason));
  live.start();
  await pass(0);
  return { live, sockets, events, catchUps, seen };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("it subscribes first, with no token in the address, and refetches after", async () => {
  const { sockets, catchUps } = await connect();
  expect(catchUps).toEqual([]);
  sockets[0].admit();
  expect(sockets[0].url).toBe("ws://127.0.0.1:1/api/live");
  expect(sockets[0].sent).toEqual([{ type: "auth", access_token: "access-0" }]);
  expect(catchUps).toEqual(["gap"]);
});

test("a black-holed socket is replaced within 35 s, and is heard no more", async () => {
  const { sockets, events } = await connect();
  sockets[0].admit();
  await pass(35_000);
  expect(sockets).toHaveLength(2);
  expect(sockets[0].close).toHaveBeenCalled();
  sockets[0].say({ type: "resync" });
  expect(events).toEqual(["ready"]);
});

test("a beating socket stays, and data is refetched once a minute in the foreground only", async () => {
  const { live, sockets, catchUps } = await connect();
  sockets[0].admit();
  for (let beat = 0; beat < 16; beat += 1) {
    if (beat === 8) live.setForeground(false);
    await pass(15_000);
    sockets[0].say({ type: "heartbeat" });
  }
  expect(sockets).toHaveLength(1);
  expect(catchUps).toEqual(["gap", "routine", "routine"]);

  live.setForeground(true);
  await pass(0);
  expect(sockets).toHaveLength(2);
});

test("where sockets are blocked it backs off, and refetches every 10 s and on return", async () => {
  const { live, sockets, catchUps } = await connect();
  for (let second = 0; second < 60; second += 1) {
    sockets.at(-1).onclose?.({ code: 1006 });
    await pass(1000);
  }
  expect(sockets.length).toBeLessThan(10);
  expect(catchUps).toEqual(Array(6).fill("routine"));
  live.setForeground(false);
  live.setForeground(true);
  expect(catchUps.at(-1)).toBe("gap");
});

test("a 4401 renews the token at once, and does not spin if it comes again", async () => {
  const { sockets } = await connect();
  sockets[0].onclose({ code: 4401 });
  await pass(0);
  sockets[1].onopen();
  expect(sockets[1].sent).toEqual([{ type: "auth", access_token: "access-1" }]);
  sockets[1].onclose({ code: 4401 });
  await pass(999);
  expect(sockets).toHaveLength(2);
});

test("a revoked sign-in is reported as soon as its socket closes", async () => {
  const { sockets, seen } = await connect(refusal(401));
  sockets[0].admit();
  sockets[0].onclose({ code: 4401 });
  await pass(0);
  expect(seen.refusals).toBe(1);
});

test("stopping leaves no timer and opens nothing, even in mid-connect", async () => {
  const { live, sockets } = await connect();
  sockets[0].admit();
  live.reconnect();
  live.stop();
  await pass(0);
  expect(vi.getTimerCount()).toBe(0);
  expect(sockets).toHaveLength(1);
});
