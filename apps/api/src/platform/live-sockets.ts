import type { Server } from "node:http";
import type { Duplex } from "node:stream";
import { CLOSE_UNAUTHORISED, HEARTBEAT_INTERVAL_MS } from "@overseas/domain/contract/live-event";
import type { LiveEvent } from "@overseas/domain/contract/live-event";
import { WebSocketServer } from "ws";
import type { RawData, WebSocket } from "ws";
import { z } from "zod";
import type { Platform } from "./platform.ts";
import type { Authenticate } from "./serve-route.ts";

const AUTH_DEADLINE_MS = 10_000;
const MAX_FRAME_BYTES = 4096;
/** A reader this far behind is cut off, and catches up by refetching. */
const MAX_BACKLOG_BYTES = 1_048_576;
const CLOSE_RESTARTING = 1012;

const authFrame = z.object({ type: z.literal("auth"), access_token: z.string() });

function tokenIn(frame: RawData): string | undefined {
  try {
    return authFrame.parse(JSON.parse((frame as Buffer).toString())).access_token;
  } catch {
    return undefined;
  }
}

/** Frames sent in one tick, such as a message and its push, leave in one system call. */
function gatherWrites(stream: Duplex): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/** An event goes to its sockets one after another, and is written out once for them all. */
let latest: { event: LiveEvent; frame: string } | undefined;

function send(socket: WebSocket, event: LiveEvent): void {
  if (latest?.event !== event) latest = { event, frame: JSON.stringify(event) };
  if (socket.bufferedAmount > MAX_BACKLOG_BYTES) socket.terminate();
  else socket.send(latest.frame);
}

/** Serves `/api/live`. Returns the function that closes every socket. */
export function serveLiveSockets(
  server: Server,
  platform: Platform,
  authenticate: Authenticate,
): () => void {
  const sockets = new WebSocketServer({
    noServer: true,
    path: "/api/live",
    maxPayload: MAX_FRAME_BYTES,
  });
  /** Each admitted socket, and whether it answered the last ping. */
  const admitted = new Map<WebSocket, boolean>();

  async function admit(socket: WebSocket, stream: Duplex, frame: RawData): Promise<void> {
    const token = tokenIn(frame);
    const actor = token ? await authenticate(platform, token) : null;
    if (!token || !actor) return socket.close(CLOSE_UNAUTHORISED);
    if (socket.readyState !== socket.OPEN) return;

    const recheck = async (): Promise<void> => {
      if (!(await authenticate(platform, token))) socket.close(CLOSE_UNAUTHORISED);
    };

    const unsubscribe = platform.bus.subscribe(actor.id, (event) => {
      // A sign-out may be among the events that this process missed.
      if (event.type === "resync") recheck().catch(() => socket.close(CLOSE_RESTARTING));
      if (event.type !== "signed_out") {
        gatherWrites(stream);
        if (admitted.has(socket)) send(socket, event);
      } else if (event.session_id === actor.session_id) {
        socket.close(CLOSE_UNAUTHORISED);
      }
    });
    socket.once("close", () => {
      unsubscribe();
      admitted.delete(socket);
    });

    // A revocation between the first check and the subscription would have been missed.
    await recheck();
    if (socket.readyState !== socket.OPEN) return;
    admitted.set(socket, true);
    socket.on("pong", () => admitted.set(socket, true));
    send(socket, { type: "ready" });
  }

  server.on("upgrade", (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, (socket) => {
      const deadline = setTimeout(() => socket.terminate(), AUTH_DEADLINE_MS).unref();
      socket.on("error", () => socket.terminate());
      socket.once("message", (frame) => {
        clearTimeout(deadline);
        admit(socket, stream, frame).catch(() => socket.close(CLOSE_RESTARTING));
      });
    });
  });

  const heartbeat = setInterval(() => {
    for (const [socket, answered] of admitted) {
      if (!answered) {
        socket.terminate();
        continue;
      }
      admitted.set(socket, false);
      socket.ping();
      send(socket, { type: "heartbeat" });
    }
  }, HEARTBEAT_INTERVAL_MS);

  return () => {
    clearInterval(heartbeat);
    for (const socket of sockets.clients) socket.terminate();
    sockets.close();
  };
}
