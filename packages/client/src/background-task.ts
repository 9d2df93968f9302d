import { ApiError } from "./api-error.ts";
import { backoffMs } from "./backoff.ts";
import type { Clock } from "./clock.ts";
import { reportFailure } from "./report-failure.ts";

const LONGEST_WAIT_MS = 60_000;

/**
 * Work that brings something up to date. However often it is asked for during
 * a run, it runs once more afterwards, and it retries by itself after an outage.
 * Any other failure is reported.
 */
export class BackgroundTask {
  private readonly task: () => Promise<void>;
  private readonly clock: Clock;
  private isRunning = false;
  private lastRun: Promise<void> = Promise.resolve();
  private isWanted = false;
  private isStopped = false;
  private failures = 0;
  private cancelRetry: (() => void) | undefined;

  constructor(clock: Clock, task: () => Promise<void>) {
    this.clock = clock;
    this.task = task;
  }

  request(): void {
    this.isWanted = true;
    if (!this.isRunning) this.lastRun = this.run();
  }

  /** Resolves once the work is done or is waiting to be tried again. */
  atRest(): Promise<void> {
    return this.lastRun;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
  }

  private async run(): Promise<void> {
    this.isRunning = true;
    while (this.isWanted && !this.isStopped) {
      this.isWanted = false;
      this.cancelRetry?.();
      try {
        await this.task();
        this.failures = 0;
      } catch (error) {
        if (this.isStopped) continue;
        reportFailure(error);
        if (!(error instanceof ApiError && error.isTransient)) continue;
        const wait = backoffMs(this.failures++, LONGEST_WAIT_MS, this.clock);
        this.cancelRetry = this.clock.after(wait, () => this.request());
      }
    }
    this.isRunning = false;
  }
}
