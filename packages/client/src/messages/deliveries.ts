import {
  acknowledgeDeliveries,
  LARGEST_PAGE,
  listUndelivered,
} from "@overseas/domain/messages/endpoints";
import type { Message } from "@overseas/domain/messages/message";
import type { Receipts } from "@overseas/domain/messages/receipts";
import type { ApiClient } from "../api-client.ts";
import { BackgroundTask } from "../background-task.ts";
import type { Clock } from "../clock.ts";

interface DeliveriesOptions {
  api: ApiClient;
  clock: Clock;
  onMissed: (studentId: string, messages: Message[]) => void;
  onReceipts: (studentId: string, receipts: Receipts) => void;
}

/** Fetches what has not been delivered, across all threads, and says in one call how far each now is. */
export class Deliveries {
  private readonly options: DeliveriesOptions;
  private readonly task: BackgroundTask;
  /** The delivered mark to send for each thread. */
  private readonly owed = new Map<string, number>();
  private mayHaveMissed = false;

  constructor(options: DeliveriesOptions) {
    this.options = options;
    this.task = new BackgroundTask(options.clock, () => this.deliver());
  }

  /** This device has had every message of the thread up to `seq`. */
  report(studentId: string, seq: number): void {
    this.owe(studentId, seq);
    this.task.request();
  }

  fetchMissed(): void {
    this.mayHaveMissed = true;
    this.task.request();
  }

  /** Cuts a backoff short. With nothing owed, it makes no call. */
  resume(): void {
    this.task.request();
  }

  forget(studentId: string): void {
    this.owed.delete(studentId);
  }

  atRest(): Promise<void> {
    return this.task.atRest();
  }

  stop(): void {
    this.task.stop();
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
        this.options.onMissed(studentId, messages);
        this.owe(studentId, messages.at(-1)?.seq ?? 0);
      }
      this.mayHaveMissed = wasAskedMeanwhile;
      cursor = page.next ?? undefined;
    } while (cursor);
  }

  private async acknowledge(marks: [studentId: string, seq: number][]): Promise<void> {
    const threads = marks.map(([student_id, delivered_seq]) => ({ student_id, delivered_seq }));
    const { items } = await this.options.api.call(acknowledgeDeliveries, { body: { threads } });
    // A student who was forgotten during the call stays forgotten.
    const answers = items.filter(({ student_id }) => this.owed.has(student_id));
    for (const [studentId, seq] of marks) {
      if (this.owed.get(studentId) === seq) this.owed.delete(studentId);
    }
    for (const { student_id, receipts } of answers) this.options.onReceipts(student_id, receipts);
  }
}
