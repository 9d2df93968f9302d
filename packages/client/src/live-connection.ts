import {
  CLOSE_UNAUTHORISED,
  HEARTBEAT_INTERVAL_MS,
  type LiveEvent,
} from "@overseas/domain/contract/live-event";
import { backoffMs } from "./backoff.ts";
import type { Clock } from "./clock.ts";
import type { TokenKeeper } from "./token-keeper.ts";
import { TIMEOUT_MS, type Transport } from "./transport.ts";

/** Two missed heartbeats, and a little grace. */
const SILENCE_LIMIT_MS = 2 * HEARTBEAT_INTERVAL_MS + 2000;
const LONGEST_WAIT_MS = 30_000;
const ROUTINE_MS = { withSocket: 60_000, withoutSocket: 10_000 };

/** The part of a WebSocket that is used here. */
export type LiveSocket = Pick<WebSocket, "onopen" | "onmessage" | "onclose" | "send" | "close">;

/** "gap": events may have been missed. "routine": the timer that heals a lost event. */
export type CatchUpReason = "gap" | "routine";

export interface LiveConnectionOptions {
  transport: Pick<Transport, "apiUrl" | "clock">;
  tokens: Pick<TokenKeeper, "current" | "discard">;
  openSocket?: (url: string) => LiveSocket;
}

/**
 * One account's socket. The database is the truth and this only makes it quick:
 * whoever shows data refetches it in `onCatchUp`, which fires after each
 * subscription is in place, so that start-up and recovery are one path.
 */
export class LiveConnection {
  private readonly options: LiveConnectionOptions;
  private readonly clock: Clock;
  private readonly eventListeners = new Set<(event: LiveEvent) => void>();
  private readonly catchUpListeners = new Set<(reason: CatchUpReason) => void>();
  private state: "stopped" | "connecting" | "ready" = "stopped";
  private socket: LiveSocket | undefined;
  /** Rises whenever an attempt is abandoned, so that its late token opens nothing. */
  private attempt = 0;
  private failures = 0;
  private isForeground = true;
  private cancelDeadline: (() => void) | undefined;
  private cancelRoutine: (() => void) | undefined;

  constructor(options: LiveConnectionOptions) {
    this.options = options;
    this.clock = options.transport.clock;
  }

  get isReady(): boolean {
    return this.state === "ready";
  }

  /** Returns the function that stops listening. */
  onEvent(listener: (event: LiveEvent) => void): () => void {
    this.eventListeners.add(listener);
    return () => void this.eventListeners.delete(listener);
  }

  /** Returns the function that stops listening. */
  onCatchUp(listener: (reason: CatchUpReason) => void): () => void {
    this.catchUpListeners.add(listener);
    return () => void this.catchUpListeners.delete(listener);
  }

  start(): void {
    void this.connect();
    this.scheduleRoutine();
  }

  stop(): void {
    this.drop();
    this.state = "stopped";
    this.cancelRoutine?.();
  }

  /** Replaces the socket now, as after a change of network, when it may be dead without knowing. */
  reconnect(): void {
    if (this.state === "stopped") return;
    // Where sockets are blocked, no "ready" will come to prompt the refetch.
    const wasFailing = this.failures > 0;
    this.failures = 0;
    void this.connect();
    if (wasFailing) this.catchUp("gap");
  }

  /** Nothing is refetched by the timer in the background. */
  setForeground(isForeground: boolean): void {
    const hasReturned = isForeground && !this.isForeground;
    this.isForeground = isForeground;
    if (hasReturned) this.reconnect();
  }

  private async connect(): Promise<void> {
    const { transport, tokens, openSocket = (url) => new WebSocket(url) } = this.options;
    this.drop();
    const attempt = this.attempt;
    try {
      const token = await tokens.current();
      if (attempt !== this.attempt) return;
      const socket = openSocket(`${transport.apiUrl.replace(/^http/, "ws")}/live`);
      this.socket = socket;
      socket.onopen = () => socket.send(JSON.stringify({ type: "auth", access_token: token }));
      socket.onmessage = ({ data }) => this.receive(data);
      socket.onclose = ({ code }) => {
        if (code === CLOSE_UNAUTHORISED) tokens.discard(token);
        // Asking at once tells an expired token from a revoked sign-in without delay.
        if (code === CLOSE_UNAUTHORISED && this.failures++ === 0) void this.connect();
        else this.retryLater();
      };
      this.setDeadline(TIMEOUT_MS, () => this.retryLater());
    } catch {
      if (attempt === this.attempt) this.retryLater();
    }
  }

  private receive(data: unknown): void {
    const event = parseEvent(data);
    if (!event) return;
    if (event.type === "ready") {
      this.state = "ready";
      this.failures = 0;
    }
    this.setDeadline(SILENCE_LIMIT_MS, () => void this.connect());
    for (const listener of this.eventListeners) listener(event);
    if (event.type === "ready" || event.type === "resync") this.catchUp("gap");
  }

  private retryLater(): void {
    this.drop();
    const wait = backoffMs(this.failures++, LONGEST_WAIT_MS, this.clock);
    this.setDeadline(wait, () => void this.connect());
  }

  private drop(): void {
    const { socket, isReady } = this;
    this.attempt += 1;
    this.state = "connecting";
    this.socket = undefined;
    this.cancelDeadline?.();
    if (isReady) this.scheduleRoutine();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  private setDeadline(ms: number, task: () => void): void {
    this.cancelDeadline?.();
    this.cancelDeadline = this.clock.after(ms, task);
  }

  private catchUp(reason: CatchUpReason): void {
    if (this.state === "stopped") return;
    this.scheduleRoutine();
    if (reason === "routine" && !this.isForeground) return;
    for (const listener of this.catchUpListeners) listener(reason);
  }

  private scheduleRoutine(): void {
    this.cancelRoutine?.();
    const ms = this.isReady ? ROUTINE_MS.withSocket : ROUTINE_MS.withoutSocket;
    this.cancelRoutine = this.clock.after(ms, () => this.catchUp("routine"));
  }
}

function parseEvent(data: unknown): LiveEvent | null {
  try {
    return JSON.parse(String(data)) as LiveEvent | null;
  } catch {
    return null;
  }
}
