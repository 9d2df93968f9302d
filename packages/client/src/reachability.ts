import { backoffMs } from "./backoff.ts";
import type { Clock } from "./clock.ts";
import type { Contact } from "./transport.ts";

const LONGEST_WAIT_MS = 10_000;
/** The health route's answer is one packet, so a connection that takes this long is of no use. */
const PROBE_MS = 5000;
const FIRST_ANSWER_MS = 1000;

export interface ReachabilityOptions {
  /** Calls the health route, and rejects unless our server answers. */
  probe: (signal: AbortSignal) => Promise<unknown>;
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

  /** One failed call proves little, since a proxy may fail one route alone. Only a probe says offline. */
  record(contact: Contact): void {
    if (contact === "answered") this.settle(true);
    else if (this.probesInFlight === 0) void this.check();
  }

  /** For the launch, whose own first calls usually settle it. */
  checkUnlessAnswered(): void {
    this.options.clock.after(FIRST_ANSWER_MS, () => {
      if (this.evidence === 0) this.record("unanswered");
    });
  }

  async check(): Promise<void> {
    const evidence = this.evidence;
    this.probesInFlight += 1;
    const deadline = new AbortController();
    const cancelDeadline = this.options.clock.after(PROBE_MS, () => deadline.abort());
    const isOnline = await this.options.probe(deadline.signal).then(
      () => true,
      () => false,
    );
    cancelDeadline();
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
