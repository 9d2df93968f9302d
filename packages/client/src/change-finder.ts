import { type Editions, getChanges } from "@overseas/domain/changes/endpoints";
import { type Topic, TOPICS } from "@overseas/domain/contract/live-event";
import type { ApiClient } from "./api-client.ts";
import { BackgroundTask } from "./background-task.ts";
import type { Clock } from "./clock.ts";

/** What a device last learnt. It is stored with the data that it describes. */
export interface Checkpoint {
  /** The device's data is at least as new as these. */
  editions: Editions;
  student_ids: string[];
}

/** Lists the students of whom one part of the app holds anything. */
export type Holder = () => string[];

interface ChangeFinderOptions {
  api: ApiClient;
  clock: Clock;
  holders: ReadonlySet<Holder>;
  /** Returns the fetches that it started. */
  onStale: (topics: Topic[], checkpoint: Checkpoint) => unknown[];
  onFormerStudent: (studentId: string) => void;
}

/**
 * Asks the server one small question to learn what is out of date. An edition is
 * always read before its data is fetched, so a change in between shows in the next.
 */
export class ChangeFinder {
  checkpoint: Checkpoint = { editions: {}, student_ids: [] };
  private readonly options: ChangeFinderOptions;
  private readonly asking: BackgroundTask;
  /** Each reason to ask: the topics that an event named, or "all" where any may have changed. */
  private readonly reasons: (readonly Topic[] | "all")[] = [];
  /** A screen that stays open still holds a former student, and must not hear of them at each answer. */
  private readonly toldOf = new WeakMap<Holder, string[]>();
  private question = new AbortController();

  constructor(options: ChangeFinderOptions) {
    this.options = options;
    this.asking = new BackgroundTask(options.clock, async () => {
      await this.ask();
    });
  }

  find(reason: readonly Topic[] | "all"): void {
    this.reasons.push(reason);
    this.asking.request();
  }

  /** Says that these topics are stale, without asking for their editions. */
  outdate(topics: Topic[]): void {
    this.options.onStale(topics, this.checkpoint);
  }

  /** Asks once, and waits until what was stale has been fetched. */
  async findAndWait(): Promise<void> {
    this.reasons.push("all");
    await Promise.all(await this.ask());
  }

  /** Gives up a question that may hang on a network that has gone. */
  abandon(): void {
    this.question.abort();
  }

  stop(): void {
    this.asking.stop();
    this.abandon();
  }

  private async ask(): Promise<unknown[]> {
    const { api, holders, onStale } = this.options;
    // Whatever comes after this moment may be newer than the answer.
    const reasonCount = this.reasons.length;
    const held = new Map([...holders].map((holder) => [holder, [...holder()]]));
    const known = this.checkpoint;
    this.question = new AbortController();
    const answer = await api.call(getChanges, {
      query: { roster: known.editions.roster },
      signal: this.question.signal,
    });

    const student_ids = answer.student_ids ?? known.student_ids;
    this.tellOfFormer(held, new Set(student_ids));

    const changed = TOPICS.filter((topic) => answer.editions[topic] !== known.editions[topic]);
    const reasons = this.reasons.splice(0, reasonCount);
    const stale = [...new Set(reasons.flatMap((reason) => (reason === "all" ? changed : reason)))];
    const editions = { ...known.editions, roster: answer.editions.roster };
    for (const topic of stale) editions[topic] = answer.editions[topic];
    this.checkpoint = { editions, student_ids };
    return onStale(stale, this.checkpoint);
  }

  private tellOfFormer(held: Map<Holder, string[]>, ours: Set<string>): void {
    const news = [...held].flatMap(([holder, ids]) => {
      const told = this.toldOf.get(holder) ?? [];
      const former = ids.filter((id) => !ours.has(id));
      this.toldOf.set(holder, former);
      return former.filter((id) => !told.includes(id));
    });
    for (const id of new Set(news)) this.options.onFormerStudent(id);
  }
}
