import type { Message } from "@overseas/domain/messages/message";

/**
 * The messages of one thread that a device has, whatever order they came in.
 * Only an unbroken run of them is ever shown, so a screen cannot have a hole.
 */
export class HeldMessages {
  /** The end of the run that follows the thread as it grows. */
  tail = 0;
  /** A seq in an earlier run that is being shown instead, as after a search. */
  private focus: number | undefined;
  private readonly bySeq = new Map<number, Message>();
  private shown: Message[] = [];

  get isDetached(): boolean {
    return this.focus !== undefined;
  }

  /** Returns those that were not held before. */
  add(messages: readonly Message[]): Message[] {
    const fresh = messages.filter(({ seq }) => !this.bySeq.has(seq));
    for (const message of fresh) this.bySeq.set(message.seq, message);
    this.tail = this.endOfRun(this.tail);
    if (this.focus !== undefined) this.focusOn(this.focus);
    return fresh;
  }

  has(seq: number): boolean {
    return this.bySeq.has(seq);
  }

  at(seq: number): Message | undefined {
    return this.bySeq.get(seq);
  }

  /** The highest seq that can be reached from `seq` without a hole. */
  endOfRun(seq: number): number {
    let end = seq;
    while (this.bySeq.has(end + 1)) end += 1;
    return end;
  }

  /** Gives up on the hole below `seq`, which older pages can fill later. */
  skipTo(seq: number): void {
    this.tail = this.endOfRun(Math.max(seq, this.tail));
  }

  /** Shows the run around `seq`, or without one the latest. */
  focusOn(seq?: number): void {
    this.focus = seq !== undefined && this.endOfRun(seq) < this.tail ? seq : undefined;
  }

  /** The same array for as long as it holds the same messages. */
  window(): Message[] {
    const last = this.endOfRun(this.focus ?? this.tail);
    let first = last + 1;
    while (this.bySeq.has(first - 1)) first -= 1;
    if (this.shown.length !== last - first + 1 || (this.shown.at(-1)?.seq ?? 0) !== last) {
      this.shown = this.between(first - 1, last);
    }
    return this.shown;
  }

  /** Those held above `after`, up to and including `through`, by rising seq. */
  between(after: number, through = Infinity): Message[] {
    return [...this.bySeq.values()]
      .filter(({ seq }) => seq > after && seq <= through)
      .sort((a, b) => a.seq - b.seq);
  }

  keepLatest(count: number): void {
    this.focus = undefined;
    for (const seq of this.bySeq.keys()) if (seq <= this.tail - count) this.bySeq.delete(seq);
  }
}
