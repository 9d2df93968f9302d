import type { Clock } from "../clock.ts";

/** A message that only flashes by, as a list is flung or finds its place, has not been seen. */
export const GLANCE_MS = 250;

/** What one screen has before its reader's eyes, and for how long. */
export class Gaze {
  private readonly clock: Clock;
  private readonly onSeen: (seqs: number[]) => void;
  /** Each message in view, with those that came into view at the same moment. */
  private inView = new Map<number, readonly number[]>();

  constructor(clock: Clock, onSeen: (seqs: number[]) => void) {
    this.clock = clock;
    this.onSeen = onSeen;
  }

  get seqs(): number[] {
    return [...this.inView.keys()];
  }

  /** Names the messages on screen now: none while it is covered, hidden or in the background. */
  restOn(seqs: readonly number[]): void {
    const arrivals = seqs.filter((seq) => !this.inView.has(seq));
    this.inView = new Map(seqs.map((seq) => [seq, this.inView.get(seq) ?? arrivals]));
    if (arrivals.length === 0) return;
    this.clock.after(GLANCE_MS, () =>
      this.onSeen(arrivals.filter((seq) => this.inView.get(seq) === arrivals)),
    );
  }
}
