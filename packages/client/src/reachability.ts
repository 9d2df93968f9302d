import { backoffMs } from "./backoff.ts";
import type { Clock } from "./clock.ts";
import type { Contact } from "./transport.ts";

const LONGEST_WAIT_MS = 10_000;

export interface ReachabilityOptions {
  /** Calls the health route, and rejects unless our server answers. */
  probe: () => Promise<unknown>;
  clock: Clock;
  onChange: (isOnline: boolean) => void;
}

/**
 * Judges "online" from real replies alone. The system's network state is wrong
 * in both directions often enough that it only ever prompts a `check`.
 */
export class Reachability {
  private readonly options: ReachabilityOptions;
  private isOnline = true;
  private failures = 0;
  /** Rises with each piece of evidence, so that a slow probe cannot overrule a newer reply. */
  private evidence = 0;
  private probesInFlight = 0;
  private cancelProbe: (() => void) | undefined;

  constructor(options: ReachabilityOptions) {
    this.options = options;
  }

  /** One slow call proves little, so it is followed by a probe. */
  record(contact: Contact): void {
    if (contact !== "slow") this.settle(contact === "answered");
    else if (this.probesInFlight === 0) void this.check();
  }

  async check(): Promise<void> {
    const evidence = this.evidence;
    this.probesInFlight += 1;
    const isOnline = await this.options.probe().then(
      () => true,
      () => false,
    );
    this.probesInFlight -= 1;
    if (isOnline || evidence === this.evidence) this.settle(isOnline);
  }

  private settle(isOnline: boolean): void {
    const { clock, onChange } = this.options;
    this.evidence += 1;
    if (isOnline) {
      this.failures = 0;
      this.cancelProbe?.();
      this.cancelProbe = undefined;
    } else {
      this.cancelProbe ??= clock.after(backoffMs(this.failures++, LONGEST_WAIT_MS, clock), () => {
        this.cancelProbe = undefined;
        void this.check();
      });
    }
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    onChange(isOnline);
  }
}
