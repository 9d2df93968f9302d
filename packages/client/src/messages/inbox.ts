import type { Role } from "@overseas/domain/accounts/profile";
import type { LiveEvent } from "@overseas/domain/contract/live-event";
import { sendMessage } from "@overseas/domain/messages/endpoints";
import { type Message, sideOf } from "@overseas/domain/messages/message";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ApiClient } from "../api-client.ts";
import { hasStatus } from "../api-error.ts";
import type { Clock } from "../clock.ts";
import type { LiveConnection } from "../live-connection.ts";
import type { StoredItem } from "../outbox-item.ts";
import type { Attempt, Outbox } from "../outbox.ts";
import { Deliveries } from "./deliveries.ts";
import { Drafts, type DraftsOptions } from "./drafts.ts";
import { messagesOf, type Outgoing, requestOf } from "./outgoing.ts";
import { ThreadHistory } from "./thread-history.ts";
import type { ThreadState } from "./thread-state.ts";
import { Thread } from "./thread.ts";

const SAVE_DELAY_MS = 500;
const LASTING_PARTS = ["messages", "receipts", "unread", "readSeq"] as const;

/** What a list of threads needs to know of one. */
export type ThreadGlimpse = Pick<ThreadState, (typeof LASTING_PARTS)[number]>;

interface InboxOptions extends DraftsOptions {
  side: Role;
  api: ApiClient;
  live: Pick<LiveConnection, "onEvent" | "onCatchUp" | "holdStudents" | "recheck">;
  /** Its lanes are student ids, and its `send` is this inbox's `post`. */
  outbox: Outbox<Outgoing>;
  clock: Clock;
  /** Queued messages were dropped, since their student was handed over. */
  onUnsendable?: (count: number) => void;
}

/** All of one account's threads: queues what is written, routes events, and stores the history. */
export class Inbox {
  /** The threads on this device, by student id. */
  readonly store: StoreApi<Record<string, ThreadGlimpse>> = createStore(() => ({}));
  readonly drafts: Drafts;
  private readonly options: InboxOptions;
  private readonly history: ThreadHistory;
  private readonly deliveries: Deliveries;
  private readonly threads = new Map<string, Thread>();
  /** The stored history may be older than what the live connection last learnt. */
  private isBehind = true;
  private isSaving = false;
  private cancelSave: (() => void) | undefined;
  private restored: Promise<void> = Promise.resolve();
  private stops: (() => void)[] = [];

  constructor(options: InboxOptions) {
    this.options = options;
    this.drafts = new Drafts(options);
    this.history = new ThreadHistory(options.storage, options.accountId);
    this.deliveries = new Deliveries({
      ...options,
      onMissed: (studentId, messages) => this.thread(studentId).accept(messages, true),
      onReceipts: (studentId, receipts) => this.thread(studentId).acceptReceipts(receipts),
    });
  }

  /** Call it before the socket opens. Resolves once the stored history is shown. */
  start(): Promise<void> {
    const { live, outbox, side, accountId } = this.options;
    if (side === "student") this.thread(accountId);
    this.stops = [
      live.onEvent((event) => this.hear(event)),
      live.onCatchUp((topics) => {
        this.isBehind ||= topics.includes("messages");
        void this.restored.then(() => this.resume());
      }),
      live.holdStudents(() => this.heldStudentIds()),
      this.drafts.followOtherWindows(),
    ];
    this.restored = Promise.all([this.history.read(), this.drafts.restore()]).then(([saved]) => {
      for (const thread of saved) {
        const known = this.thread(thread.student_id);
        if (known.state.status !== "gone") known.restore(thread);
      }
      this.isSaving = this.stops.length > 0;
      this.saveSoon();
    });
    // The first question may have gone before the stored students were known.
    if (side === "counsellor")
      void this.restored.then(() => outbox.loaded()).then(() => live.recheck([]));
    return this.restored;
  }

  stop(): void {
    for (const stop of this.stops.splice(0)) stop();
    for (const thread of this.threads.values()) thread.stop();
    this.deliveries.stop();
    this.isSaving = false;
    this.cancelSave?.();
  }

  /** Catches up once, with no socket, and stores what came. It waits out no backoff. */
  async sync(): Promise<void> {
    await this.restored;
    this.resume();
    await Promise.all([...this.threads.values()].map((thread) => thread.atRest()));
    await this.deliveries.atRest();
    await this.save();
  }

  thread(studentId: string): Thread {
    const known = this.threads.get(studentId);
    if (known) return known;
    const { side, api, clock, live } = this.options;
    const thread = new Thread({
      studentId,
      side,
      api,
      clock,
      onMessages: (messages) => this.noteArrival(studentId, messages),
      onNotFound: () => live.recheck([]),
    });
    thread.store.subscribe((now, before) => {
      if (LASTING_PARTS.every((part) => now[part] === before[part])) return;
      this.store.setState({ [studentId]: now });
      this.saveSoon();
    });
    this.threads.set(studentId, thread);
    return thread;
  }

  /** The draft clears only once the device has stored its messages. Rejects if it cannot. */
  async queueDraft(studentId: string): Promise<void> {
    const { outbox, newId } = this.options;
    const draft = this.drafts.of(studentId);
    await outbox.add(
      ...messagesOf(draft).map((item) => ({ ...item, id: newId(), lane: studentId })),
    );
    this.drafts.removeQueued(studentId, draft);
  }

  /** An ordinary message for each. Being the same for all, it answers nobody's question. */
  queueToSeveral(studentIds: readonly string[], body: string): Promise<void> {
    const { outbox, newId } = this.options;
    const payload = { body: body.trim(), about: null, is_answer: false };
    return outbox.add(...[...new Set(studentIds)].map((lane) => ({ id: newId(), lane, payload })));
  }

  /** Sends one item of the outbox, and puts the stored message in its thread. */
  async post(item: StoredItem<Outgoing>, attempt: Attempt): Promise<void> {
    const { api, live } = this.options;
    try {
      this.receive(await api.call(sendMessage, { ...requestOf(item), ...attempt }));
    } catch (error) {
      if (hasStatus(error, 404)) live.recheck([]);
      throw error;
    }
  }

  /** Every student of whom the device holds a thread, a draft or a queued message. */
  private heldStudentIds(): string[] {
    const lanes = this.options.outbox.items.map(({ lane }) => lane);
    const ids = [...this.threads.keys(), ...Object.keys(this.drafts.store.getState()), ...lanes];
    return [...new Set(ids)].filter((id) => this.threads.get(id)?.state.status !== "gone");
  }

  private hear(event: LiveEvent): void {
    if (event.type === "message") this.receive(event.message);
    if (event.type === "receipts") this.ownThread(event.student_id)?.acceptReceipts(event.receipts);
    if (event.type === "typing") this.ownThread(event.student_id)?.typing.hear(true);
    if (event.type === "student_removed") this.forget(event.student_id);
  }

  /** An event can trail the news that its student was handed over, and must not bring them back. */
  private ownThread(studentId: string): Thread | undefined {
    const thread = this.threads.get(studentId);
    return thread?.state.status === "gone" ? undefined : thread;
  }

  private receive(message: Message): void {
    const thread = this.thread(message.student_id);
    if (thread.state.status === "gone") return this.deliveries.fetchMissed();
    thread.accept([message]);
  }

  private noteArrival(studentId: string, messages: Message[]): void {
    const { outbox, side } = this.options;
    for (const { id } of messages) outbox.settle(id);
    const thread = this.thread(studentId);
    const mark = thread.state.receipts[side].delivered_seq;
    const latest = messages.findLast((message) => sideOf(message) !== side)?.seq ?? 0;
    if (latest <= mark) return;
    // A mark covers everything below it, so it may only pass what this device has really had.
    if (thread.receivedSeq >= latest) this.deliveries.report(studentId, thread.receivedSeq);
    else this.deliveries.fetchMissed();
  }

  private resume(): void {
    if (this.isBehind) this.catchUp();
    this.isBehind = false;
    for (const thread of this.threads.values()) thread.resume();
    this.deliveries.resume();
  }

  /** A student's one thread fetches for itself, so theirs is a single request. */
  private catchUp(): void {
    const { side, accountId } = this.options;
    for (const thread of this.threads.values()) thread.catchUp();
    if (side === "counsellor") this.deliveries.fetchMissed();
    else this.noteArrival(accountId, this.thread(accountId).state.messages);
  }

  private forget(studentId: string): void {
    const { outbox, onUnsendable } = this.options;
    this.thread(studentId).clear("gone");
    this.deliveries.forget(studentId);
    this.drafts.discard(studentId);
    const unsendable = outbox.items.filter(({ lane }) => lane === studentId);
    for (const { id } of unsendable) outbox.discard(id);
    if (unsendable.length > 0) onUnsendable?.(unsendable.length);
    void this.save();
  }

  private saveSoon(): void {
    if (this.isSaving)
      this.cancelSave ??= this.options.clock.after(SAVE_DELAY_MS, () => void this.save());
  }

  private async save(): Promise<void> {
    this.cancelSave?.();
    this.cancelSave = undefined;
    if (!this.isSaving) return;
    await this.history.write([...this.threads.values()].flatMap((thread) => thread.save() ?? []));
  }
}
