import { subjectSchema } from "@overseas/domain/messages/message";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type DeviceStorage, keysUnder, readStored } from "../device-storage.ts";

const draftSchema = z.object({ body: z.string(), about: subjectSchema.nullable() });
/** What is being written, and then what waits in the outbox. */
export type Draft = z.infer<typeof draftSchema>;
export const EMPTY_DRAFT: Draft = { body: "", about: null };

/** One account's unsent text, by student id, kept across restarts. */
export class Drafts {
  readonly store: StoreApi<Record<string, Draft>> = createStore(() => ({}));
  private readonly storage: DeviceStorage;
  private readonly prefix: string;
  private restoring: Promise<void> | undefined;

  constructor(storage: DeviceStorage, accountId: string) {
    this.storage = storage;
    this.prefix = `draft.${accountId}.`;
  }

  of(studentId: string): Draft {
    return this.store.getState()[studentId] ?? EMPTY_DRAFT;
  }

  /** Resolves once the stored drafts are in `store`. Anything typed meanwhile stays. */
  restore(): Promise<void> {
    this.restoring ??= this.readAll().catch(() => {});
    return this.restoring;
  }

  change(studentId: string, change: Partial<Draft>): void {
    const draft = { ...this.of(studentId), ...change };
    const key = this.prefix + studentId;
    this.store.setState({ [studentId]: draft });
    const isEmpty = draft.body === "" && !draft.about;
    // The text stays on screen whether or not the device has room for it.
    (isEmpty
      ? this.storage.removeItem(key)
      : this.storage.setItem(key, JSON.stringify(draft))
    ).catch(() => {});
  }

  async erase(): Promise<void> {
    for (const key of await keysUnder(this.storage, this.prefix))
      await this.storage.removeItem(key);
  }

  private async readAll(): Promise<void> {
    for (const key of await keysUnder(this.storage, this.prefix)) {
      const draft = await readStored(this.storage, key, draftSchema);
      const studentId = key.slice(this.prefix.length);
      if (draft) this.store.setState((typed) => ({ [studentId]: draft, ...typed }));
    }
  }
}
