import { randomUUID } from "node:crypto";
import { createApiClient } from "@overseas/client/api-client";
import type { Clock } from "@overseas/client/clock";
import { systemClock } from "@overseas/client/clock";
import { LiveConnection } from "@overseas/client/live-connection";
import type { LiveSocket } from "@overseas/client/live-connection";
import { Inbox } from "@overseas/client/messages/inbox";
import type { Outgoing } from "@overseas/client/messages/outgoing";
import { Outbox } from "@overseas/client/outbox";
import type { PickedFile } from "@overseas/client/outbox-item";
import { fakeDevice } from "@overseas/client/testing/fake-device";
import { TokenKeeper } from "@overseas/client/token-keeper";
import { Transport } from "@overseas/client/transport";
import type { TransportOptions } from "@overseas/client/transport";
import type { Role } from "@overseas/domain/accounts/profile";
import type { Cast, Person } from "../../../testing/cast.ts";
import { openSession } from "../../sign-in/sessions.ts";

type Adapter = NonNullable<TransportOptions["adapter"]>;
type Request = Parameters<Adapter>[0];
type Reply = Awaited<ReturnType<Adapter>>;

/** The way between one device and the server. A test changes it to make trouble. */
export interface Link {
  /** `forward` really sends the request. Throwing is a broken connection. */
  carry: (request: Request, forward: () => Promise<Reply>) => Promise<Reply>;
  /** Whether a frame from the server gets through, given the number of its socket. */
  passes: (frame: string, socket: number) => boolean;
  socketsOpened: number;
}

export const CLEAR = {
  carry: (_request, forward) => forward(),
  passes: () => true,
} satisfies Partial<Link>;
const CUT = { carry: () => Promise.reject(new Error("Offline")), passes: () => false };

async function overHttp(request: Request): Promise<Reply> {
  const isForm = request.data instanceof FormData;
  const authorization = request.headers.get("Authorization");
  const response = await fetch(`${request.baseURL}${request.url}`, {
    method: request.method?.toUpperCase(),
    headers: {
      ...(!isForm && { "content-type": "application/json" }),
      ...(typeof authorization === "string" && { authorization }),
    },
    body: request.data,
  });
  const { status, statusText } = response;
  const headers = Object.fromEntries(response.headers);
  return { status, statusText, headers, data: await response.text(), config: request };
}

function throughLink(link: Link): { adapter: Adapter; openSocket: (url: string) => LiveSocket } {
  return {
    // A request that the client gave up on may still arrive, as on a real network.
    adapter: (request) =>
      new Promise((resolve, reject) => {
        request.signal?.addEventListener?.("abort", () => reject(new Error("Aborted")));
        link.carry(request, () => overHttp(request)).then(resolve, reject);
      }),
    openSocket(url) {
      const number = ++link.socketsOpened;
      const real = new WebSocket(url);
      const socket: LiveSocket = {
        onopen: null,
        onmessage: null,
        onclose: null,
        send: (frame) => real.send(frame),
        close: () => real.close(),
      };
      real.onopen = (event) => socket.onopen?.call(real, event);
      real.onclose = (event) => socket.onclose?.call(real, event);
      real.onmessage = (event) => {
        if (link.passes(String(event.data), number)) socket.onmessage?.call(real, event);
      };
      return socket;
    },
  };
}

interface DeviceOptions {
  clock?: Clock;
  /** Another device's, to be the same phone under another account. */
  disk?: ReturnType<typeof fakeDevice>;
}

/** The real client package, wired as the app wires it, on a device of its own. */
export async function signInDevice(
  server: Cast,
  person: Pick<Person, "id">,
  side: Role,
  { clock = systemClock, disk = fakeDevice() }: DeviceOptions = {},
) {
  const link: Link = { ...CLEAR, socketsOpened: 0 };
  let { refresh_token } = await openSession(server.platform, person.id);

  async function launch({ isLive = true } = {}) {
    const { adapter, openSocket } = throughLink(link);
    const transport = new Transport({ serverUrl: server.url, adapter, clock });
    const tokens = new TokenKeeper({
      transport,
      store: {
        read: async () => ({ refresh_token }),
        write: async (token) => void (refresh_token = token),
      },
    });
    const api = createApiClient(transport, tokens);
    const live = new LiveConnection({ transport, tokens, openSocket });
    const shared = { accountId: person.id, clock, ...disk.openWindow() };
    const outbox: Outbox<Outgoing> = new Outbox({
      ...shared,
      name: "messages",
      isOnline: () => link.carry !== CUT.carry,
      send: (item, attempt) => inbox.post(item, attempt),
    });
    const inbox = new Inbox({ ...shared, side, api, live, outbox, newId: randomUUID });
    live.onEvent(({ type }) => type === "ready" && outbox.retryNow());
    await Promise.all([inbox.start(), outbox.start()]);
    if (isLive) live.start();
    return { inbox, outbox, live, tokens };
  }

  const device = {
    link,
    disk,
    side,
    app: await launch(),
    thread: (studentId: string) => device.app.inbox.thread(studentId),
    async send(lane: string, body: string, file?: PickedFile) {
      const id = randomUUID();
      await device.app.outbox.add({ id, lane, payload: { body, about: null }, file });
      return id;
    },
    goOffline: () => void Object.assign(link, CUT),
    goOnline() {
      Object.assign(link, CLEAR);
      device.app.live.reconnect();
    },
    kill() {
      const { inbox, outbox, live, tokens } = device.app;
      for (const part of [inbox, outbox, live]) part.stop();
      tokens.close();
    },
    async restart(options?: { isLive: boolean }) {
      device.kill();
      device.app = await launch(options);
    },
  };
  return device;
}
