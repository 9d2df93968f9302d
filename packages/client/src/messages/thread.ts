import type { Role } from "@overseas/domain/accounts/profile";
import { LARGEST_PAGE, PAGE_SIZE } from "@overseas/domain/messages/endpoints";
import { type Message, sideOf } from "@overseas/domain/messages/message";
import { mergeReceipts, type Receipts } from "@overseas/domain/messages/receipts";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type ApiError, localFailure } from "../api-error.ts";
import type { Clock } from "../clock.ts";
import { BackgroundTask } from "../background-task.ts";
import { Gaze } from "./gaze.ts";
import { HeldMessages } from "./held-messages.ts";
import { risenMark } from "./read-mark.ts";
import {
  type Page,
  type PageQuery,
  ThreadRequests,
  type ThreadRequestsOptions,
} from "./thread-requests.ts";
import { BLANK_THREAD, type SavedThread, type ThreadState } from "./thread-state.ts";
import { TypingSignal } from "./typing-signal.ts";

/** How much of a thread is kept while no screen shows it, in memory and on the device. */
const KEPT_MESSAGES = 2 * PAGE_SIZE;
/** A longer hole is not filled at once: the thread restarts from its latest page. */
const LONGEST_HOLE = 2 * LARGEST_PAGE;

interface ThreadOptions extends ThreadRequestsOptions {
  side: Role;
  clock: Clock;
  /** Told of messages as they are first held. */
  onMessages: (messages: Message[]) => void;
}

/** One thread as one device knows it. A screen subscribes to `store` and calls the methods. */
export class Thread {
  readonly store: StoreApi<ThreadState> = createStore(() => BLANK_THREAD);
  readonly typing: TypingSignal;
  private readonly options: ThreadOptions;
  private readonly requests: ThreadRequests;
  private readonly catchingUp: BackgroundTask;
  private readonly marking: BackgroundTask;
  private held = new HeldMessages();
  private lastSeq = 0;
  private readHere = 0;
  /** Messages that have been seen, though perhaps beyond one that has not. */
  private readonly seen = new Set<number>();
  private screens = 0;
  /** The receipts are the server's, and not just the zeros that a thread starts with. */
  private isKnown = false;
  /** The place to open at is still being fetched. */
  private isLanding = false;

  constructor(options: ThreadOptions) {
    const { clock } = options;
    this.options = options;
    this.requests = new ThreadRequests(options);
    this.catchingUp = new BackgroundTask(clock, () => this.fetchMissed());
    this.marking = new BackgroundTask(clock, () => this.sendReadMark());
    this.typing = new TypingSignal({
      clock,
      announce: () => this.requests.sayTyping(),
      onChange: (isOtherTyping) => this.store.setState({ isOtherTyping }),
    });
  }

  get state(): ThreadState {
    return this.store.getState();
  }

  /** A student's thread always is, since their tab shows its count. */
  get isFollowed(): boolean {
    return this.screens > 0 || this.options.side === "student";
  }

  /** How far this device could truthfully say "delivered". */
  get receivedSeq(): number {
    return this.held.endOfRun(this.state.receipts[this.options.side].delivered_seq);
  }

  private get readSeq(): number {
    return Math.max(this.readHere, this.state.receipts[this.options.side].read_seq);
  }

  private get holdsAllUnread(): boolean {
    return this.held.endOfRun(this.readSeq) >= this.lastSeq;
  }

  /** A screen shows the thread from now on. Returns the function to call when it no longer does. */
  open(): () => void {
    this.screens += 1;
    this.isLanding = !this.isKnown || !this.holdsAllUnread;
    this.held.focusOn();
    this.publish({ landing: { visit: this.state.landing.visit } });
    this.placeDivider();
    this.catchUp();
    return () => {
      this.screens -= 1;
      if (this.screens > 0) return;
      this.held.keepLatest(KEPT_MESSAGES);
      this.publish({ divider: undefined, paging: {}, landing: this.nextLanding() });
    };
  }

  /** Fetches what was missed. */
  catchUp(): void {
    if (this.isFollowed) this.catchingUp.request();
  }

  /** The server answers again, so a read mark made offline, or a fetch that failed, need wait no longer. */
  resume(): void {
    if (this.state.error?.isTransient) this.catchUp();
    this.marking.request();
  }

  /** Resolves once nothing is being fetched or sent. */
  async atRest(): Promise<void> {
    await Promise.all([this.catchingUp.atRest(), this.marking.atRest()]);
  }

  /** Marks where the unread messages begin, as the reader returns to the screen. */
  placeDivider(): void {
    const { unread: count } = this.state;
    this.store.setState({ divider: count > 0 ? { after: this.readSeq, count } : undefined });
  }

  /** For a screen to say what it shows. Nothing else raises the read mark unasked. */
  newGaze(): Gaze {
    return new Gaze(this.options.clock, (seqs) => {
      for (const seq of seqs) if (this.held.has(seq)) this.seen.add(seq);
      this.markRead(this.seenThrough());
    });
  }

  /** The seq up to which nothing has gone unseen, counting the messages `inView` as seen. */
  seenThrough(inView: readonly number[] = []): number {
    const wasSeen = (seq: number): boolean => this.seen.has(seq) || inView.includes(seq);
    return risenMark(this.readSeq, this.options.side, this.held, wasSeen);
  }

  /** With no `seq`, it is the reader's own choice to call the whole thread read. */
  markRead(seq = this.lastSeq): void {
    if (seq <= this.readSeq) return;
    const unread = Math.max(0, this.state.unread - this.countHeldUnread(seq));
    this.readHere = seq;
    this.publish({ unread });
    this.marking.request();
  }

  /** Extends the messages shown by a page at one end, if there is more. */
  async load(end: "older" | "newer"): Promise<void> {
    const { messages, isDetached, paging } = this.state;
    const [before, after] = [messages[0]?.seq ?? 1, messages.at(-1)?.seq];
    if (paging[end] === "loading" || (end === "older" ? before === 1 : !isDetached)) return;
    const report = (progress?: "loading" | "failed"): void =>
      this.publish({ paging: { ...this.state.paging, [end]: progress } });
    report("loading");
    await this.fetch(end === "older" ? { before } : { after }).then(
      () => report(),
      () => report("failed"),
    );
  }

  /** Shows the part of the thread around `seq`. Rejects if that cannot be fetched. */
  async jumpTo(seq: number): Promise<void> {
    if (await this.focusOn(seq)) this.publish({ paging: {}, landing: this.nextLanding(seq) });
  }

  /** Shows the thread from its first unread message, or else its end. Rejects if that cannot be fetched. */
  async showFirstUnread(): Promise<void> {
    if (this.state.unread > 0) await this.focusOn(this.readSeq + 1);
    else this.held.focusOn();
    this.placeDivider();
    this.publish({ paging: {}, landing: this.nextLanding() });
  }

  /** Shows the message that a notification names, or the first unread if it is not among the latest. */
  async showMessage(id: string): Promise<void> {
    const find = (): Message | undefined => this.held.between(0).find((held) => held.id === id);
    if (!find() || this.isLanding) {
      this.catchingUp.request();
      await this.catchingUp.atRest();
    }
    const message = find();
    await (message ? this.jumpTo(message.seq) : this.showFirstUnread());
  }

  showLatest(): void {
    const { unread, divider, landing } = this.state;
    // Every send comes here, and a new state would draw the list again.
    if (!this.held.isDetached && !divider && landing.seq === undefined) return;
    const { visit } = this.held.isDetached ? this.nextLanding() : landing;
    this.held.focusOn();
    this.publish({ divider: unread > 0 ? divider : undefined, landing: { visit } });
  }

  /** Takes messages from the socket or a reply, in any order. `wereMissed`: they did not come as they were sent. */
  accept(messages: readonly Message[], wereMissed = false): void {
    if (this.takeMessages(messages, wereMissed)) this.catchUpIfIncomplete();
  }

  acceptReceipts(heard: Receipts): void {
    const before = this.state.receipts[this.options.side].read_seq;
    this.takeReceipts(heard);
    if (heard[this.options.side].read_seq <= before) return;
    this.markRead(this.seenThrough());
    this.catchUpIfIncomplete();
  }

  /** Undefined while there is nothing worth storing. */
  save(): SavedThread | undefined {
    if (!this.isKnown) return undefined;
    const { receipts, unread } = this.state;
    const { tail } = this.held;
    const messages = this.held.between(tail - KEPT_MESSAGES, tail);
    return {
      student_id: this.options.studentId,
      messages,
      receipts,
      unread,
      read_seq: this.readHere,
    };
  }

  restore({ messages, receipts, unread, read_seq }: SavedThread): void {
    const last = messages.at(-1)?.seq ?? 0;
    this.held.add(messages);
    this.held.skipTo(last);
    this.lastSeq = Math.max(this.lastSeq, last);
    this.readHere = Math.max(this.readHere, read_seq);
    if (!this.isKnown) this.store.setState({ unread });
    this.takeReceipts(receipts);
    if (!this.isLanding || !this.holdsAllUnread) return;
    this.isLanding = false;
    this.placeDivider();
    this.publish();
  }

  /** Drops everything. The thread can fill again if the student is handed back. */
  clear(status: "gone" | "loading"): void {
    this.requests.abandon();
    this.held = new HeldMessages();
    this.lastSeq = this.readHere = 0;
    this.seen.clear();
    this.isKnown = false;
    this.isLanding = this.screens > 0;
    this.store.setState({
      ...BLANK_THREAD,
      status,
      isOpen: this.screens > 0,
      landing: this.nextLanding(),
    });
  }

  stop(): void {
    this.catchingUp.stop();
    this.marking.stop();
  }

  private isUnread(message: Message): boolean {
    return message.seq > this.readSeq && sideOf(message) !== this.options.side;
  }

  private countHeldUnread(through?: number): number {
    return this.held.between(this.readSeq, through).filter((message) => this.isUnread(message))
      .length;
  }

  private nextLanding(seq?: number): ThreadState["landing"] {
    return { visit: this.state.landing.visit + 1, seq };
  }

  /** Says whether the thread has such a message. */
  private async focusOn(seq: number): Promise<boolean> {
    if (!this.held.has(seq)) await this.fetch({ after: Math.max(0, seq - PAGE_SIZE / 2) });
    if (!this.held.has(seq)) return false;
    if (seq > this.held.tail) this.held.skipTo(seq);
    this.held.focusOn(seq);
    return true;
  }

  /** Asks the server when there is a hole, or the unread cannot be counted from what is held. */
  private catchUpIfIncomplete(): void {
    const isWhole = this.held.tail >= this.lastSeq && this.holdsAllUnread;
    if (this.isFollowed && !isWhole) this.catchingUp.request();
  }

  /** Says whether any was new. */
  private takeMessages(messages: readonly Message[], wereMissed: boolean): boolean {
    const { tail } = this.held;
    const fresh = this.held.add(messages);
    if (fresh.length === 0) return false;
    this.lastSeq = Math.max(this.lastSeq, ...fresh.map(({ seq }) => seq));
    if (this.screens === 0) {
      this.held.skipTo(this.held.has(this.lastSeq) ? this.lastSeq : tail);
      this.held.keepLatest(KEPT_MESSAGES);
    }

    const hasNews = fresh.some((message) => message.seq > tail && this.isUnread(message));
    if (hasNews) this.typing.hear(false);
    const isMarked = wereMissed && hasNews && this.screens > 0;
    this.publish(isMarked ? { divider: { after: this.readSeq, count: 0 } } : {});
    this.options.onMessages(fresh);
    return true;
  }

  private takeReceipts(heard: Receipts): void {
    this.isKnown = true;
    this.store.setState({ receipts: mergeReceipts(this.state.receipts, heard) });
    this.publish();
  }

  private publish(change: Partial<ThreadState> = {}): void {
    const { held, state, options, readSeq } = this;
    const { error, divider, unread: lastCount } = { ...state, ...change };
    const unread = this.isKnown && this.holdsAllUnread ? this.countHeldUnread() : lastCount;
    // The line follows the count until the reading starts, whichever reply or event brought it.
    const isMiscounted = divider?.after === readSeq && divider.count !== unread;
    const messages = held.window();
    const ahead = held.between(held.tail).filter((message) => sideOf(message) === options.side);
    let status: ThreadState["status"] = error ? "failed" : "loading";
    if (!this.isKnown && state.status === "gone") status = "gone";
    else if (!this.isLanding && (this.isKnown || messages.length > 0)) status = "ready";
    this.store.setState({
      ...change,
      status,
      isOpen: this.screens > 0,
      messages,
      ahead: ahead.length + state.ahead.length > 0 ? ahead : state.ahead,
      isDetached: held.isDetached,
      readSeq,
      unread,
      divider: isMiscounted ? { after: readSeq, count: unread } : divider,
    });
  }

  private async fetch(query: PageQuery): Promise<Page> {
    const knownSeq = this.lastSeq;
    const page = await this.requests.page(query);
    // A thread shrinks only when the server is restored from a backup, and then the server is right.
    if (page.last_seq < knownSeq) {
      this.clear("loading");
      this.catchingUp.request();
      throw localFailure("cancelled");
    }
    this.lastSeq = Math.max(this.lastSeq, page.last_seq);
    this.takeReceipts(page.receipts);
    this.takeMessages(page.items, true);
    return page;
  }

  private async fetchMissed(): Promise<void> {
    try {
      await this.fillToEnd();
      if (!this.holdsAllUnread) this.publish(await this.requests.countUnread());
      if (this.isLanding) await this.showFirstUnread();
      this.isLanding = false;
      this.publish({ error: undefined });
    } catch (error) {
      this.isLanding = false;
      this.publish({ error: error as ApiError });
      throw error;
    }
  }

  private async fillToEnd(): Promise<void> {
    let limit = PAGE_SIZE;
    while (this.held.tail > 0 && this.lastSeq - this.held.tail <= LONGEST_HOLE) {
      const { next } = await this.fetch({ after: this.held.tail, limit });
      if (next === null) return;
      limit = LARGEST_PAGE;
    }
    this.isLanding ||= this.screens > 0 && (!this.isKnown || this.lastSeq > this.held.tail);
    const { last_seq } = await this.fetch({});
    this.held.skipTo(last_seq);
  }

  private async sendReadMark(): Promise<void> {
    if (this.readHere <= this.state.receipts[this.options.side].read_seq) return;
    this.acceptReceipts(await this.requests.raiseReadMark(this.readHere));
  }
}
