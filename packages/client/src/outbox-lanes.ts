import { ApiError } from "./api-error.ts";
import { backoffMs } from "./backoff.ts";
import type { Clock } from "./clock.ts";

const LONGEST_WAIT_MS = 60_000;
/** A browser opens six connections to a server, and the screens need some of them. */
const MOST_AT_ONCE = 4;

interface LanesOptions {
  clock: Clock;
  isOnline: () => boolean;
  /** The lanes that have something to send, in the order of their turns. */
  waiting: () => Iterable<string>;
  /** Sends a lane's first item. Rejects when it should be tried again later. */
  sendHead: (lane: string) => Promise<void>;
}

/** What a lane remembers from a failure until its next success. */
interface Setback {
  /** Waits that ran their course. Only those lengthen the next, however much is added meanwhile. */
  waits: number;
  /** Attempts that failed though the server seemed to be in reach. */
  failuresOnline: number;
  /** Ends the backoff, which news of a connection cuts short. */
  endWait?: () => void;
  /** Ends the pause that nothing cuts short. */
  endHold?: () => void;
}

/**
 * Decides when each lane of an outbox tries. Coming back online retries at once, but a
 * proxy that spoils one route makes the app come back online after every failure. So an
 * attempt that failed while online also holds its lane, for longer each time.
 */
export class OutboxLanes {
  private readonly options: LanesOptions;
  private readonly running = new Map<string, Promise<void>>();
  private readonly setbacks = new Map<string, Setback>();
  /** Lanes that were nudged during an attempt, which may be stuck on the old connection. */
  private readonly nudged = new Set<string>();
  private isStarted = false;

  constructor(options: LanesOptions) {
    this.options = options;
  }

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    for (const { endWait, endHold } of this.setbacks.values()) {
      endWait?.();
      endHold?.();
    }
  }

  /** Starts every lane that is free to go. */
  advance(): void {
    for (const lane of this.options.waiting()) {
      if (!this.isStarted || this.running.size >= MOST_AT_ONCE) return;
      const { endWait, endHold } = this.setbacks.get(lane) ?? {};
      if (!endWait && !endHold && !this.running.has(lane)) this.running.set(lane, this.run(lane));
    }
  }

  /** Cuts the backoff of these lanes short. */
  nudge(lanes: Iterable<string>): void {
    for (const lane of lanes) {
      if (this.running.has(lane)) this.nudged.add(lane);
      this.setbacks.get(lane)?.endWait?.();
    }
    this.advance();
  }

  /** Resolves once no attempt is under way. */
  async atRest(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running.values());
  }

  private async run(lane: string): Promise<void> {
    const wasOnline = this.options.isOnline();
    try {
      await this.options.sendHead(lane);
      this.setbacks.delete(lane);
    } catch (error) {
      if (this.isStarted) this.backOff(lane, error, wasOnline);
    }
    this.nudged.delete(lane);
    this.running.delete(lane);
    this.advance();
  }

  private backOff(lane: string, error: unknown, wasOnline: boolean): void {
    const { clock } = this.options;
    const setback = this.setbacks.get(lane) ?? { waits: 0, failuresOnline: 0 };
    this.setbacks.set(lane, setback);
    const pause = (kind: "endWait" | "endHold", ms: number): void => {
      const cancel = clock.after(ms, () => {
        if (kind === "endWait") setback.waits += 1;
        setback[kind] = undefined;
        this.advance();
      });
      setback[kind] = () => {
        cancel();
        setback[kind] = undefined;
      };
    };

    const serversWish = error instanceof ApiError ? error.retryAfterMs : undefined;
    if (serversWish !== undefined) return pause("endHold", serversWish);
    if (wasOnline) pause("endHold", backoffMs(setback.failuresOnline++, LONGEST_WAIT_MS, clock));
    if (!this.nudged.has(lane)) pause("endWait", backoffMs(setback.waits, LONGEST_WAIT_MS, clock));
  }
}
