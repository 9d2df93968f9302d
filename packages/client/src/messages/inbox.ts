import type { Role } from "@overseas/domain/accounts/profile";
import type { LiveEvent } from "@overseas/domain/contract/live-event";
import {
  acknowledgeDeliveries,
  LARGEST_PAGE,
  listUndelivered,
  sendMessage,
} from "@overseas/domain/messages/endpoints";
import { type Message, sideOf } from "@overseas/domain/messages/message";
import type { ApiClient } from "../api-client.ts";
import { hasStatus } from "../api-error.ts";
import type { Clock } from "../clock.ts";
import type { DeviceStorage } from "../device-storage.ts";
import type { CatchUpReason, LiveConnection } from "../live-connection.ts";
import type { StoredItem } from "../outbox-item.ts";
import type { Attempt, Outbox } from "../outbox.ts";
import { BackgroundTask } from "../background-task.ts";
import { type Draft, Drafts, EMPTY_DRAFT } from "./drafts.ts";
import { ThreadHistory } from "./thread-history.ts";
import { Thread } from "./thread.ts";

const SAVE_DELAY_MS = 500;

interface InboxOptions {
  accountId: string;
  side: Role;
  api: ApiClient;
  live: Pick<LiveConnection, "onEvent" | "onCatchUp">;
  /** Its lanes are student ids, and its `send` is this inbox's `post`. */
  outbox: Outbox<Draft>;
  storage: DeviceStorage;
  clock: Clock;
  /** Queued messages were dropped, since their student was handed over. */
  onUnsendable?: (count: number) => void;
}

/** All of one account's threads: routes events to them, says what was delivered, and stores their history. */
export class Inbox {
  readonly drafts: Drafts;
  private readonly options: InboxOptions;
  private readonly history: ThreadHistory;
  private readonly threads = new Map<string, Thread>();
  private readonly delivering: BackgroundTask;
  /** The delivered mark to send for each thread. A zero only asks whether the thread is still ours. */
  private readonly owed = new Map<string, number>();
  private mayHaveMissed = false;
  private isSaving = false;
  private cancelSave: (() => void) | undefined;
  private restored: Promise<void> = Promise.resolve();
  private stops: (() => void)[] = [];

  constructor(options: InboxOptions) {
    this.options = options;
    this.drafts = new Drafts(options.storage, options.accountId);
    this.history = new ThreadHistory(options.storage, options.accountId);
    this.delivering = new BackgroundTask(options.clock, () => this.deliver());
  }

  /** Call it before the socket opens. Resolves once the stored history is shown. */
  start(): Promise<void> {
    const { live, side, accountId } = this.options;
    if (side === "student") this.thread(accountId);
    this.stops = [
      live.onEvent((event) => this.hear(event)),
      live.onCatchUp((reason) => void this.restored.then(() => this.catchUp(reason))),
    ];
    this.restored = Promise.all([this.history.read(), this.drafts.restore()]).then(([saved]) => {
      for (const thread of saved) {
        const known = this.thread(thread.student_id);
        if (known.state.status !== "gone") known.restore(thread);
      }
      this.isSaving = this.stops.length > 0;
      this.saveSoon();
    });
    return this.restored;
  }

  stop(): void {
    for (const stop of this.stops.splice(0)) stop();
    for (const thread of this.threads.values()) thread.stop();
    this.delivering.stop();
    this.isSaving = false;
    this.cancelSave?.();
  }

  thread(studentId: string): Thread {
    const known = this.threads.get(studentId);
    if (known) return known;
    const { side, api, clock } = this.options;
    const thread = new Thread({
      studentId,
      side,
      api,
      clock,
      onMessages: (messages) => this.noteArrival(studentId, messages),
      onGone: () => this.forget(studentId),
    });
    thread.store.subscribe((now, before) => {
      const parts = ["messages", "receipts", "unread"] as const;
      if (parts.some((part) => now[part] !== before[part])) this.saveSoon();
    });
    this.threads.set(studentId, thread);
    return thread;
  }

  /** Sends one item of the outbox, and puts the stored message in its thread. */
  async post(
    { id, lane, payload: { body, about } }: StoredItem<Draft>,
    attempt: Attempt,
  ): Promise<void> {
    const subject = about && {
      [about.kind === "application" ? "application_id" : "destination"]: about.id,
    };
    try {
      const request = { params: { id: lane }, body: { id, body, ...subject }, ...attempt };
      this.receive(await this.options.api.call(sendMessage, request));
    } catch (error) {
      if (hasStatus(error, 404)) this.confirm([lane]);
      throw error;
    }
  }

  private hear(event: LiveEvent): void {
    if (event.type === "message") this.receive(event.message);
    if (event.type === "receipts") this.ownThread(event.student_id)?.acceptReceipts(event.receipts);
    if (event.type === "typing") this.ownThread(event.student_id)?.typing.hear(true);
    if (event.type === "student_removed") this.forget(event.student_id);
    if (event.type === "changed" && event.topics.includes("messages")) this.catchUp("routine");
  }

  /** An event can trail the news that its student was handed over, and must not bring them back. */
  private ownThread(studentId: string): Thread | undefined {
    const thread = this.threads.get(studentId);
    return thread?.state.status === "gone" ? undefined : thread;
  }

  private receive(message: Message): void {
    const thread = this.thread(message.student_id);
    if (thread.state.status === "gone") return this.catchUp("routine");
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
    if (thread.receivedSeq >= latest) this.owe(studentId, thread.receivedSeq);
    else this.mayHaveMissed = true;
    this.delivering.request();
  }

  private catchUp(reason: CatchUpReason): void {
    for (const thread of this.threads.values()) thread.catchUp();
    this.mayHaveMissed = true;
    const { side, outbox } = this.options;
    const mayBeGone = side === "counsellor" && reason === "gap";
    const known = [...this.threads.keys()].filter((id) => this.ownThread(id));
    this.confirm(mayBeGone ? [...known, ...outbox.items.map(({ lane }) => lane)] : []);
  }

  private confirm(studentIds: string[]): void {
    for (const studentId of studentIds) this.owe(studentId, 0);
    this.delivering.request();
  }

  private owe(studentId: string, seq: number): void {
    this.owed.set(studentId, Math.max(seq, this.owed.get(studentId) ?? 0));
  }

  private async deliver(): Promise<void> {
    if (this.mayHaveMissed) {
      try {
        await this.fetchUndelivered();
      } catch (error) {
        this.mayHaveMissed = true;
        throw error;
      }
    }
    while (this.owed.size > 0) await this.acknowledge([...this.owed].slice(0, LARGEST_PAGE));
  }

  private async fetchUndelivered(): Promise<void> {
    let cursor: string | undefined;
    do {
      this.mayHaveMissed = cursor !== undefined && this.mayHaveMissed;
      const page = await this.options.api.call(listUndelivered, { query: { cursor } });
      // Taking these in must not count as a reason to ask for them again.
      const wasAskedMeanwhile: boolean = this.mayHaveMissed;
      for (const studentId of new Set(page.items.map(({ student_id }) => student_id))) {
        const messages = page.items.filter(({ student_id }) => student_id === studentId);
        this.thread(studentId).accept(messages, true);
        this.owe(studentId, messages.at(-1)?.seq ?? 0);
      }
      this.mayHaveMissed = wasAskedMeanwhile;
      cursor = page.next ?? undefined;
    } while (cursor);
  }

  private async acknowledge(marks: [studentId: string, seq: number][]): Promise<void> {
    const threads = marks.map(([student_id, delivered_seq]) => ({ student_id, delivered_seq }));
    const { items } = await this.options.api.call(acknowledgeDeliveries, { body: { threads } });
    const answers = new Map(items.map(({ student_id, receipts }) => [student_id, receipts]));
    for (const [studentId, seq] of marks) {
      const receipts = answers.get(studentId);
      // A student who was forgotten during the call stays forgotten.
      if (!this.owed.has(studentId)) continue;
      if (this.owed.get(studentId) === seq) this.owed.delete(studentId);
      if (receipts) this.thread(studentId).acceptReceipts(receipts);
      else this.forget(studentId);
    }
  }

  private forget(studentId: string): void {
    const { outbox, onUnsendable } = this.options;
    this.thread(studentId).clear("gone");
    this.owed.delete(studentId);
    this.drafts.change(studentId, EMPTY_DRAFT);
    const unsendable = outbox.items.filter(({ lane }) => lane === studentId);
    for (const { id } of unsendable) outbox.discard(id);
    if (unsendable.length > 0) onUnsendable?.(unsendable.length);
    this.save();
  }

  private saveSoon(): void {
    if (this.isSaving)
      this.cancelSave ??= this.options.clock.after(SAVE_DELAY_MS, () => this.save());
  }

  private save(): void {
    this.cancelSave?.();
    this.cancelSave = undefined;
    if (!this.isSaving) return;
    void this.history.write([...this.threads.values()].flatMap((thread) => thread.save() ?? []));
  }
}
