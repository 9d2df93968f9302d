import { TYPING_INTERVAL_MS } from "@overseas/domain/messages/thread-event";
import type { Clock } from "../clock.ts";
import { reportFailure } from "../report-failure.ts";

interface TypingOptions {
  clock: Clock;
  announce: () => Promise<unknown>;
  onChange: (isOtherTyping: boolean) => void;
}

/** One thread's typing indicator, both ways. A lost signal costs nothing, so none is retried. */
export class TypingSignal {
  private readonly options: TypingOptions;
  private endPause: (() => void) | undefined;
  private cancelExpiry: (() => void) | undefined;

  constructor(options: TypingOptions) {
    this.options = options;
  }

  /** May be called on every keystroke. */
  say(): void {
    if (this.endPause) return;
    this.endPause = this.options.clock.after(TYPING_INTERVAL_MS, () => {
      this.endPause = undefined;
    });
    this.options.announce().catch(reportFailure);
  }

  hear(isTyping: boolean): void {
    const { clock, onChange } = this.options;
    this.cancelExpiry?.();
    if (isTyping) this.cancelExpiry = clock.after(2 * TYPING_INTERVAL_MS, () => onChange(false));
    onChange(isTyping);
  }
}
