import { isOutage } from "./is-outage.ts";

/** A trip costs as much as several items, so a second group starts beside the first only for this many. */
const CROWD = 10;
const LARGEST_GROUP = 100;
/** PostgreSQL gave up waiting, and undid the statement. */
const GAVE_UP = /^(55P03|40P01|57014)$/;

export interface Gathering<Item, Result> {
  /** No group holds two items of one key, and those of one key start in the order in which they came. */
  keyOf: (item: Item) => string;
  /** Gives each item's result in its place, or fails having done nothing. It must not wait long for a lock. */
  together: (items: Item[]) => Promise<Result[]>;
  /** For an item that failed even in a group of its own. It may wait. */
  alone: (item: Item) => Promise<Result>;
}

interface Entry<Item, Result> extends Omit<PromiseWithResolvers<Result>, "promise"> {
  item: Item;
  key: string;
}

function isNoItemsFault(error: unknown): boolean {
  return isOutage(error) && !GAVE_UP.test(String((error as { code?: unknown }).code));
}

/**
 * Does what arrives together in one trip to the database. There is no timer:
 * a lone item leaves at once, and groups grow only while earlier ones are under way.
 * A group that fails is split, so that only the item at fault fails or waits.
 */
export class Gatherer<Item, Result> {
  readonly #gathering: Gathering<Item, Result>;
  #waiting: Entry<Item, Result>[] = [];
  #groups = 0;
  #isScheduled = false;
  readonly #keysInGroups = new Set<string>();
  /** The latest item of each key that is going alone. Its row may be locked, so the key joins no group. */
  readonly #goingAlone = new Map<string, Entry<Item, Result>>();

  constructor(gathering: Gathering<Item, Result>) {
    this.#gathering = gathering;
  }

  run(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.#waiting.push({ item, key: this.#gathering.keyOf(item), resolve, reject });
      if (this.#isScheduled) return;
      this.#isScheduled = true;
      // By then every request that has already arrived has been read.
      setImmediate(() => {
        this.#isScheduled = false;
        this.#startGroups();
      });
    });
  }

  #startGroups(): void {
    while (this.#groups === 0 || (this.#groups === 1 && this.#waiting.length >= CROWD)) {
      const group = this.#takeGroup();
      if (group.length === 0) return;
      void this.#runGroup(group);
    }
  }

  #takeGroup(): Entry<Item, Result>[] {
    const group: Entry<Item, Result>[] = [];
    for (const entry of this.#waiting.splice(0)) {
      if (this.#goingAlone.has(entry.key)) {
        void this.#runAlone(entry);
      } else if (this.#keysInGroups.has(entry.key) || group.length === LARGEST_GROUP) {
        this.#waiting.push(entry);
      } else {
        this.#keysInGroups.add(entry.key);
        group.push(entry);
      }
    }
    return group;
  }

  async #runGroup(group: Entry<Item, Result>[]): Promise<void> {
    this.#groups += 1;
    await this.#tryTogether(group);
    this.#groups -= 1;
    for (const { key } of group) this.#keysInGroups.delete(key);
    this.#startGroups();
  }

  async #tryTogether(group: Entry<Item, Result>[]): Promise<void> {
    try {
      const results = await this.#gathering.together(group.map(({ item }) => item));
      for (const [place, { resolve }] of group.entries()) resolve(results[place] as Result);
    } catch (error) {
      if (isNoItemsFault(error)) {
        // Those behind fail too, so that none waits through a second deadline.
        for (const { reject } of [...group, ...this.#waiting.splice(0)]) reject(error);
      } else if (group.length > 1) {
        await Promise.all(group.map((entry) => this.#tryTogether([entry])));
      } else {
        void this.#runAlone(group[0]!);
      }
    }
  }

  async #runAlone(entry: Entry<Item, Result>): Promise<void> {
    this.#goingAlone.set(entry.key, entry);
    await this.#gathering.alone(entry.item).then(entry.resolve, entry.reject);
    if (this.#goingAlone.get(entry.key) === entry) this.#goingAlone.delete(entry.key);
  }
}
