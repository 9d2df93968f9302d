import {
  CLOSE_UNAUTHORISED,
  HEARTBEAT_INTERVAL_MS,
  type LiveEvent,
  type Topic,
} from "@overseas/domain/contract/live-event";
import { createApiClient } from "./api-client.ts";
import { backoffMs } from "./backoff.ts";
import { ChangeFinder, type Checkpoint, type Holder } from "./change-finder.ts";
import type { Clock } from "./clock.ts";
import type { TokenKeeper } from "./token-keeper.ts";
import { TIMEOUT_MS, type Transport } from "./transport.ts";

/** Two missed heartbeats, and a little grace. */
const SILENCE_LIMIT_MS = 2 * HEARTBEAT_INTERVAL_MS + 2000;
const LONGEST_WAIT_MS = 30_000;
const ROUTINE_MS = { withSocket: 60_000, withoutSocket: 10_000 };
const SOON_MS = 1000;

/** The part of a WebSocket that is used here. */
export type LiveSocket = Pick<WebSocket, "onopen" | "onmessage" | "onclose" | "send" | "close">;

/** Told which topics to fetch again, perhaps none, and the checkpoint that the device is then at. */
type CatchUpListener = (topics: Topic[], checkpoint: Checkpoint) => unknown;

export interface LiveConnectionOptions {
  transport: Transport;
  tokens: TokenKeeper;
  openSocket?: (url: string) => LiveSocket;
}

/**
 * One account's socket. The database is the truth and this only makes it quick:
 * whoever shows data refetches it in `onCatchUp`, which fires after each
 * subscription is in place, so that start-up and recovery are one path, after an
 * event that names topics, and on a timer that heals a lost event.
 */
export class LiveConnection {
  /** Whether anything shows or waits on one of these topics. News of the others costs no request. */
  isInUse: (topics: readonly Topic[]) => boolean = () => true;
  private readonly options: LiveConnectionOptions;
  private readonly clock: Clock;
  private readonly eventListeners = new Set<(event: LiveEvent) => void>();
  private readonly catchUpListeners = new Set<CatchUpListener>();
  private readonly holders = new Set<Holder>();
  private readonly changes: ChangeFinder;
  private state: "stopped" | "connecting" | "ready" = "stopped";
  private socket: LiveSocket | undefined;
  /** Rises whenever an attempt is abandoned, so that its late token opens nothing. */
  private attempt = 0;
  private failures = 0;
  private isForeground = true;
  private cancelDeadline: (() => void) | undefined;
  private cancelRoutine: (() => void) | undefined;
  private cancelSoon: (() => void) | undefined;

  constructor(options: LiveConnectionOptions) {
    this.options = options;
    this.clock = options.transport.clock;
    this.changes = new ChangeFinder({
      api: createApiClient(options.transport, options.tokens),
      clock: this.clock,
      holders: this.holders,
      onStale: (...news) => [...this.catchUpListeners].map((listener) => listener(...news)),
      onFormerStudent: (student_id) => this.tell({ type: "student_removed", student_id }),
    });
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
  onCatchUp(listener: CatchUpListener): () => void {
    this.catchUpListeners.add(listener);
    return () => void this.catchUpListeners.delete(listener);
  }

  /**
   * Names the students of whom the caller holds anything. One who has left without an event, as
   * while the app was closed, is told of by a `student_removed` too. Returns the function that ends it.
   */
  holdStudents(held: Holder): () => void {
    this.holders.add(held);
    return () => void this.holders.delete(held);
  }

  /** Says that these topics have changed. Several calls in a burst lead to one or two catch-ups. */
  recheck(topics: readonly Topic[]): void {
    // A write can touch topics that its event does not name.
    if (topics.length > 0) this.catchUpSoon();
    else if (this.cancelSoon) return;
    this.changes.find(topics);
  }

  /** Says where the data stands that the device opened with. */
  resumeFrom(checkpoint: Checkpoint): void {
    this.changes.checkpoint = checkpoint;
  }

  /** One catch-up with no socket, as for a closed app. It waits for what the listeners return. */
  catchUpOnce(): Promise<void> {
    return this.changes.findAndWait();
  }

  start(): void {
    void this.connect();
    // With saved data to show meanwhile, the question that follows "ready" will usually do.
    if (this.changes.checkpoint.editions.roster) this.catchUpSoon();
    else this.catchUp();
  }

  stop(): void {
    this.drop();
    this.state = "stopped";
    this.cancelRoutine?.();
    this.cancelSoon?.();
    this.changes.stop();
  }

  /** Replaces the socket now, as after a change of network, when it may be dead without knowing. */
  reconnect(): void {
    if (this.state === "stopped") return;
    this.failures = 0;
    void this.connect();
    this.changes.abandon();
    // Where sockets are blocked, no "ready" will come to prompt it.
    this.catchUp();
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
    this.tell(event);
    if (event.type === "ready" || event.type === "resync") this.catchUp();
    if (event.type === "message" || event.type === "receipts") this.catchUpSoon();
    if (event.type === "changed") {
      if (this.isInUse(event.topics)) this.recheck(event.topics);
      else this.changes.outdate(event.topics);
    }
    if (event.type === "application") this.recheck(["applications", "caseload"]);
    if (event.type === "student_removed") this.recheck(["caseload"]);
  }

  private tell(event: LiveEvent): void {
    for (const listener of this.eventListeners) listener(event);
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

  private catchUp(): void {
    this.cancelSoon?.();
    this.cancelSoon = undefined;
    this.scheduleRoutine();
    this.changes.find("all");
  }

  /** Once for a whole burst of calls, unless something else asks first. */
  private catchUpSoon(): void {
    if (this.state === "stopped") return;
    this.cancelSoon?.();
    this.cancelSoon = this.clock.after(SOON_MS, () => this.catchUp());
  }

  private scheduleRoutine(): void {
    this.cancelRoutine?.();
    const ms = this.isReady ? ROUTINE_MS.withSocket : ROUTINE_MS.withoutSocket;
    this.cancelRoutine = this.clock.after(ms, () =>
      this.isForeground ? this.catchUp() : this.scheduleRoutine(),
    );
  }
}

function parseEvent(data: unknown): LiveEvent | null {
  try {
    return JSON.parse(String(data)) as LiveEvent | null;
  } catch {
    return null;
  }
}
