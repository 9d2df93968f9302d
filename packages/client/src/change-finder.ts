import { type Editions, getChanges } from "@overseas/domain/changes/endpoints";
import { type Topic, TOPICS } from "@overseas/domain/contract/live-event";
import type { ApiClient } from "./api-client.ts";
import { BackgroundTask } from "./background-task.ts";
import type { Clock } from "./clock.ts";

interface ChangeFinderOptions {
  api: ApiClient;
  clock: Clock;
  /** The students of whom this device holds anything. */
  heldStudents: () => string[];
  onStale: (topics: Topic[], editions: Editions) => void;
  onFormerStudent: (studentId: string) => void;
}

/**
 * Asks the server one small question to learn what is out of date. An edition is
 * always read before its data is fetched, so a change in between shows in the next.
 */
export class ChangeFinder {
  /** The editions that the device's data is at least as new as. */
  editions: Editions = {};
  private readonly options: ChangeFinderOptions;
  private readonly asking: BackgroundTask;
  /** Each reason to ask: the topics that an event named, or "all" where any may have changed. */
  private readonly reasons: (readonly Topic[] | "all")[] = [];
  private question = new AbortController();

  constructor(options: ChangeFinderOptions) {
    this.options = options;
    this.asking = new BackgroundTask(options.clock, () => this.ask());
  }

  find(reason: readonly Topic[] | "all"): void {
    this.reasons.push(reason);
    this.asking.request();
  }

  /** Gives up a question that may hang on a network that has gone. */
  abandon(): void {
    this.question.abort();
  }

  stop(): void {
    this.asking.stop();
    this.abandon();
  }

  private async ask(): Promise<void> {
    const { api, heldStudents, onStale, onFormerStudent } = this.options;
    // Whatever comes after this moment may be newer than the answer.
    const reasonCount = this.reasons.length;
    const held = new Set(heldStudents());
    this.question = new AbortController();
    const { editions, student_ids } = await api.call(getChanges, {
      query: { roster: this.editions.roster },
      signal: this.question.signal,
    });

    if (student_ids) {
      for (const id of student_ids) held.delete(id);
      for (const id of held) onFormerStudent(id);
    }
    const changed = TOPICS.filter((topic) => editions[topic] !== this.editions[topic]);
    const reasons = this.reasons.splice(0, reasonCount);
    const stale = [...new Set(reasons.flatMap((reason) => (reason === "all" ? changed : reason)))];
    const reached = [...stale, "roster" as const].map((name) => [name, editions[name]]);
    this.editions = { ...this.editions, ...(Object.fromEntries(reached) as Editions) };
    onStale(stale, this.editions);
  }
}
