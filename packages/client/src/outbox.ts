import { createStore, type StoreApi } from "zustand/vanilla";
import { ApiError } from "./api-error.ts";
import type { Clock } from "./clock.ts";
import type { UploadFile } from "./http-request.ts";
import type { KeptFile, OutboxItem, PickedFile, StoredItem } from "./outbox-item.ts";
import { OutboxLanes } from "./outbox-lanes.ts";
import { OutboxShelf, type ShelfOptions } from "./outbox-shelf.ts";
import { reportFailure } from "./report-failure.ts";

const FILE_GONE = "The file is no longer on this device. Choose it again.";

export interface Attempt {
  file: UploadFile | undefined;
  signal: AbortSignal;
  onProgress: (share: number) => void;
}

/** The other windows that share this device's storage. */
export interface SharedWindows {
  /** Runs `task` while no other window runs one of the same name. */
  exclusively: (name: string, task: () => Promise<void>) => Promise<void>;
  /** Calls back when another window writes a key under `prefix`. Returns the function that stops it. */
  onStored: (prefix: string, listener: () => void) => () => void;
}

export interface OutboxOptions<Payload> extends ShelfOptions {
  clock: Clock;
  windows: SharedWindows;
  /** Sends the item under its id, so that a repeat is harmless, and shows the result before it resolves. */
  send: (item: StoredItem<Payload>, attempt: Attempt) => Promise<void>;
  /** While this says no, an attempt still goes but shows as queued until its file moves. */
  isOnline: () => boolean;
}

export interface NewItem<Payload> {
  id: string;
  lane: string;
  payload: Payload;
  /** A file that is already kept passes to the outbox, which deletes it with the item. */
  file?: PickedFile | KeptFile;
}

/**
 * A queue of writes that survives restarts. An item is stored before `add`
 * resolves and leaves only when the server has it or its owner discards it.
 */
export class Outbox<Payload> {
  readonly store: StoreApi<{ items: OutboxItem<Payload>[] }> = createStore(() => ({
    items: [] as OutboxItem<Payload>[],
  }));
  private readonly options: OutboxOptions<Payload>;
  private readonly shelf: OutboxShelf<Payload>;
  private readonly lanes: OutboxLanes;
  private readonly attempts = new Map<string, { abort: () => void; release: () => void }>();
  /** Ids that have left the queue but may not yet have left storage. */
  private readonly leaving = new Set<string>();
  private writes: Promise<unknown> = Promise.resolve();
  private stopWatching: (() => void) | undefined;

  constructor(options: OutboxOptions<Payload>) {
    this.options = options;
    this.shelf = new OutboxShelf(options);
    this.lanes = new OutboxLanes({
      ...options,
      waiting: () => this.items.filter(({ state }) => state !== "failed").map(({ lane }) => lane),
      sendHead: (lane) =>
        options.windows.exclusively(this.shelf.prefix + lane, () => this.sendHead(lane)),
    });
  }

  get items(): OutboxItem<Payload>[] {
    return this.store.getState().items;
  }

  /** Resolves once the stored queue is shown. */
  start(): Promise<void> {
    this.stopWatching = this.options.windows.onStored(this.shelf.prefix, () => void this.reload());
    this.lanes.start();
    return this.reload();
  }

  /** As `start`'s own promise, for whoever did not call it. */
  async loaded(): Promise<void> {
    await this.writes;
  }

  /** Resolves once each lane is empty, failed or backing off. */
  async atRest(): Promise<void> {
    await this.loaded();
    await this.lanes.atRest();
  }

  /** What is queued stays stored. */
  stop(): void {
    this.stopWatching?.();
    this.stopWatching = undefined;
    this.lanes.stop();
    for (const attempt of this.attempts.values()) attempt.abort();
  }

  /** Rejects, and queues nothing, if the device cannot store every item. An id is queued once. */
  add(...items: NewItem<Payload>[]): Promise<void> {
    return this.inTurn(async () => {
      const { order, queued_at } = this.placeAtBack();
      const stored = await this.shelf.putNew(
        items
          .filter(({ id }) => !this.find(id))
          .map((item, index) => ({ version: 1, ...item, order: order + index, queued_at })),
      );
      this.show([...this.items, ...stored.map((item) => ({ ...item, state: "queued" as const }))]);
      this.lanes.nudge(stored.map(({ lane }) => lane));
    });
  }

  /** A failed item rejoins at the back, which is where it will stand once it is sent. */
  retry(id: string): Promise<void> {
    return this.rewrite(id, () => ({ failure: undefined, ...this.placeAtBack() }));
  }

  /** Also stops an attempt under way. If the server took the item meanwhile, it shows as sent. */
  discard(id: string): void {
    this.attempts.get(id)?.abort();
    this.settle(id);
  }

  /** The server has the item, as its echo on the socket shows. Any other id is ignored. */
  settle(id: string): void {
    const item = this.find(id);
    if (!item) return;
    this.leaving.add(id);
    // The lane need not wait for a reply that may never come.
    this.attempts.get(id)?.release();
    this.show(this.items.filter((other) => other !== item));
    // If this fails, the item returns at the next start and is sent again, which is harmless.
    this.inTurn(() => this.shelf.remove(item)).then(() => this.leaving.delete(id), reportFailure);
    this.lanes.nudge([item.lane]);
  }

  /** Cuts every backoff short, as on reconnect or return to the foreground. */
  retryNow(): void {
    this.lanes.nudge(this.items.map(({ lane }) => lane));
  }

  private find(id: string): OutboxItem<Payload> | undefined {
    return this.items.find((item) => item.id === id);
  }

  private show(items: OutboxItem<Payload>[]): void {
    this.store.setState({
      items: items.sort((a, b) => a.order - b.order || a.id.localeCompare(b.id)),
    });
  }

  private patch(id: string, change: Partial<OutboxItem<Payload>>): void {
    if (!this.find(id)) return;
    this.show(this.items.map((item) => (item.id === id ? { ...item, ...change } : item)));
  }

  /** The order rises even when the device's clock is set back. */
  private placeAtBack(): Pick<StoredItem<Payload>, "order" | "queued_at"> {
    const now = this.options.clock.now();
    const order = Math.max(now, (this.items.at(-1)?.order ?? 0) + 1);
    return { order, queued_at: new Date(now).toISOString() };
  }

  /** Storage is touched by one task at a time, in the order asked. */
  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.writes.then(task);
    this.writes = Promise.allSettled([result]);
    return result;
  }

  private rewrite(id: string, change: () => Partial<StoredItem<Payload>>): Promise<void> {
    return this.inTurn(async () => {
      const item = this.find(id);
      if (!item) return;
      const { state: _state, progress: _progress, ...stored } = { ...item, ...change() };
      const state = stored.failure === undefined ? "queued" : "failed";
      this.patch(id, { ...stored, state, progress: undefined });
      this.lanes.nudge([item.lane]);
      if (await this.shelf.has(id)) await this.shelf.put(stored);
    }).catch(reportFailure);
  }

  private reload(): Promise<void> {
    return this.inTurn(async () => {
      const stored = (await this.shelf.readAll()).filter(({ id }) => !this.leaving.has(id));
      const shown = new Map(this.items.map((item) => [item.id, item]));
      this.show(
        stored.map((item) => {
          const known = shown.get(item.id);
          if (known?.order === item.order && known.failure === item.failure) return known;
          return { ...item, state: item.failure === undefined ? "queued" : "failed" };
        }),
      );
      for (const [id, attempt] of this.attempts) if (!this.find(id)) attempt.abort();
      this.lanes.advance();
    }).catch(reportFailure);
  }

  /** Throws when the same item should be tried again later. */
  private async sendHead(lane: string): Promise<void> {
    const { send, isOnline } = this.options;
    const item = this.items.find((queued) => queued.lane === lane && queued.state !== "failed");
    if (!item) return;
    const { id } = item;
    // Another window may have sent or discarded it while this one waited for its turn.
    if (!(await this.shelf.has(id))) return this.settle(id);
    const file = await this.shelf.openFile(item);
    if (item.file && !file) return this.rewrite(id, () => ({ failure: FILE_GONE }));
    if (!this.stopWatching || !this.find(id)) return;

    const controller = new AbortController();
    const released = new Promise<void>((release) => {
      this.attempts.set(id, { abort: () => controller.abort(), release });
    });
    const attempt = this.attempts.get(id);
    if (isOnline()) this.patch(id, { state: "sending" });
    const onProgress = (progress: number): void => {
      if (this.attempts.get(id) === attempt) this.patch(id, { state: "sending", progress });
    };
    try {
      await Promise.race([send(item, { file, signal: controller.signal, onProgress }), released]);
      this.attempts.delete(id);
      this.settle(id);
      await this.writes;
    } catch (error) {
      this.attempts.delete(id);
      if (!this.find(id)) return;
      if (isRefusal(error)) return this.rewrite(id, () => ({ failure: error.message }));
      this.patch(id, { state: "queued", progress: undefined });
      throw error;
    }
  }
}

/** A 401 is about the sign-in and not the item, which waits for its owner to return. */
function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTransient && error.status !== 401;
}
