import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { LiveConnection } from "./live-connection.ts";
import { fakeNetwork, json, never, refusal } from "./testing/fake-network.ts";

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

async function connect(refresh = json(200, { access_token: "access-1" }), checkpoint) {
  const server = { editions: { documents: "a", visits: "a", roster: "a" }, student_ids: ["asha"] };
  const { transport, tokens, seen } = fakeNetwork(({ url }) => {
    if (!url.startsWith("/changes")) return refresh;
    const isKnown = url.endsWith(`=${server.editions.roster}`);
    return server.answer?.() ?? json(200, { ...server, ...(isKnown && { student_ids: null }) });
  });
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
  live.onCatchUp((topics) => catchUps.push(topics));
  if (checkpoint) live.resumeFrom(checkpoint);
  live.start();
  await pass(0);
  return { live, sockets, events, catchUps, seen, server };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("it subscribes with no token in the address, and then asks again what has changed", async () => {
  const { sockets, catchUps, server } = await connect();
  server.editions.visits = "changed before the subscription";
  sockets[0].admit();
  await pass(0);
  expect(sockets[0].url).toBe("ws://127.0.0.1:1/api/live");
  expect(sockets[0].sent).toEqual([{ type: "auth", access_token: "access-0" }]);
  expect(catchUps).toEqual([["documents", "visits"], ["visits"]]);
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

test("a beating socket stays, and one question is asked each minute, in the foreground only", async () => {
  const { live, sockets, catchUps, seen } = await connect();
  sockets[0].admit();
  for (let beat = 0; beat < 16; beat += 1) {
    if (beat === 8) live.setForeground(false);
    await pass(15_000);
    sockets[0].say({ type: "heartbeat" });
  }
  expect(sockets).toHaveLength(1);
  expect(seen.requests).toHaveLength(4);
  expect(catchUps.slice(1)).toEqual([[], [], []]);

  live.setForeground(true);
  await pass(0);
  expect(sockets).toHaveLength(2);
});

test("where sockets are blocked it backs off, and asks every 10 s and on return", async () => {
  const { live, sockets, catchUps } = await connect();
  for (let second = 0; second < 60; second += 1) {
    sockets.at(-1).onclose?.({ code: 1006 });
    await pass(1000);
  }
  expect(sockets.length).toBeLessThan(10);
  expect(catchUps).toHaveLength(7);
  live.setForeground(false);
  live.setForeground(true);
  await pass(0);
  expect(catchUps).toHaveLength(8);
});

test("a lost event is healed within a minute, and one that was heard is not fetched twice", async () => {
  const { sockets, catchUps, server } = await connect();
  sockets[0].admit();
  await pass(0);
  Object.assign(server.editions, { documents: "heard", visits: "lost" });
  sockets[0].say({ type: "changed", topics: ["documents"] });
  for (let beat = 0; beat < 4; beat += 1) {
    await pass(15_000);
    sockets[0].say({ type: "heartbeat" });
  }
  expect(catchUps.slice(2)).toEqual([["documents"], ["visits"]]);
});

test("a burst of messages is followed by one question, and then by a whole quiet minute", async () => {
  const { sockets, catchUps, server } = await connect();
  sockets[0].admit();
  await pass(0);
  server.editions.messages = "after the burst";
  for (let tick = 0; tick < 120; tick += 1) {
    sockets[0].say({ type: tick < 5 ? "message" : "heartbeat" });
    await pass(500);
    expect(catchUps.slice(2)).toEqual(tick < 5 ? [] : [["messages"]]);
  }
});

test.each(["opens", "is blocked"])(
  "saved data is checked by one question, if the socket %s",
  async (fate) => {
    const saved = { editions: { documents: "a", visits: "older", roster: "a" }, student_ids: [] };
    const { live, sockets, catchUps } = await connect(undefined, saved);
    live.recheck([]);
    if (fate === "opens") sockets[0].admit();
    await pass(1000);
    expect(catchUps).toEqual([["visits"]]);
  },
);

test("news of a topic that nothing shows outdates it with no request", async () => {
  const { live, sockets, catchUps, seen } = await connect();
  const asked = seen.requests.length;
  live.isInUse = () => false;
  sockets[0].say({ type: "changed", topics: ["visits"] });
  await pass(0);
  expect(catchUps.at(-1)).toEqual(["visits"]);
  expect(seen.requests).toHaveLength(asked);
});

test("what an event named survives a question that fails or hangs", async () => {
  const { live, sockets, catchUps, server } = await connect();
  server.answer = vi.fn().mockReturnValueOnce(refusal(503)).mockReturnValueOnce(never());
  sockets[0].say({ type: "changed", topics: ["institutes"] });
  await pass(2000);
  live.reconnect();
  await pass(0);
  expect(catchUps.slice(1)).toEqual([["institutes"]]);
});

test("a student who is held but no longer ours is told of once, unless they came after the question left", async () => {
  const { live, server } = await connect();
  const [held, removed] = [["asha", "rohan"], []];
  live.holdStudents(() => held);
  live.onEvent(({ student_id }) => removed.push(student_id));
  live.recheck([]);
  held.push("newcomer");
  await pass(0);
  expect(removed).toEqual(["rohan"]);

  Object.assign(server, { editions: { roster: "b" }, student_ids: ["rohan", "newcomer"] });
  await pass(10_000);
  await pass(30_000);
  expect(removed).toEqual(["rohan", "asha"]);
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
  live.recheck(["notices"]);
  await pass(0);
  expect(vi.getTimerCount()).toBe(0);
  expect(sockets).toHaveLength(1);
});
