import { z } from "zod";
import { type DeviceStorage, readStored } from "../device-storage.ts";
import { reportFailure } from "../report-failure.ts";
import { type SavedThread, savedThreadSchema } from "./thread-state.ts";

/** Android cannot read a value above 2 MB or hold over 6 MB in all. A character takes at most three bytes. */
const BUDGET_CHARACTERS = 300_000;
/** So that one thread of long messages leaves room for others. */
const THREAD_CHARACTERS = BUDGET_CHARACTERS / 3;

const historySchema = z.object({ version: z.literal(1), threads: z.array(savedThreadSchema) });

function lastActive({ messages }: SavedThread): string {
  return messages.at(-1)?.sent_at ?? "";
}

/** Drops the older half of the messages until the rest fit. */
function fitted(thread: SavedThread): string {
  const json = JSON.stringify(thread);
  if (json.length <= THREAD_CHARACTERS) return json;
  return fitted({
    ...thread,
    messages: thread.messages.slice(Math.ceil(thread.messages.length / 2)),
  });
}

/** The recent messages of one account, for opening offline. It is only a copy, so a failure stops nothing. */
export class ThreadHistory {
  private readonly storage: DeviceStorage;
  private readonly key: string;

  constructor(storage: DeviceStorage, accountId: string) {
    this.storage = storage;
    this.key = `threads.${accountId}`;
  }

  async read(): Promise<SavedThread[]> {
    const history = await readStored(this.storage, this.key, historySchema).catch(() => undefined);
    return history?.threads ?? [];
  }

  /** Keeps the most recently active threads that fit. */
  async write(threads: readonly SavedThread[]): Promise<void> {
    const kept: string[] = [];
    let room = BUDGET_CHARACTERS;
    for (const thread of [...threads].sort((a, b) => lastActive(b).localeCompare(lastActive(a)))) {
      const json = fitted(thread);
      room -= json.length + 1;
      if (room < 0) break;
      kept.push(json);
    }
    const json = `{"version":1,"threads":[${kept.join(",")}]}`;
    await this.storage.setItem(this.key, json).catch(reportFailure);
  }

  async erase(): Promise<void> {
    await this.storage.removeItem(this.key).catch(reportFailure);
  }
}
