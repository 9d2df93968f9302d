import { quoteSchema, subjectSchema } from "@overseas/domain/messages/message";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type DeviceStorage, keysUnder, readStored } from "../device-storage.ts";
import { type FileKeeper, keptFileSchema, type PickedFile } from "../outbox-item.ts";
import type { SharedWindows } from "../outbox.ts";
import { reportFailure } from "../report-failure.ts";

/** The defaults read the first release's drafts, which had neither field. */
const draftSchema = z.object({
  body: z.string(),
  about: subjectSchema.nullable(),
  reply_to: quoteSchema.nullable().default(null),
  files: z.array(keptFileSchema).default([]),
});
export type Draft = z.infer<typeof draftSchema>;
export const EMPTY_DRAFT: Draft = { body: "", about: null, reply_to: null, files: [] };

export interface DraftsOptions {
  accountId: string;
  storage: DeviceStorage;
  files: FileKeeper;
  windows: SharedWindows;
  newId: () => string;
}

function prefixOf(accountId: string): string {
  return `draft.${accountId}.`;
}

/** Their files are erased with the outbox's, among which they are kept. */
export async function eraseDrafts(storage: DeviceStorage, accountId: string): Promise<void> {
  for (const key of await keysUnder(storage, prefixOf(accountId))) await storage.removeItem(key);
}

/** What one account is writing, by student id. It is kept across restarts and shared by windows. */
export class Drafts {
  readonly store: StoreApi<Record<string, Draft>> = createStore(() => ({}));
  private readonly options: DraftsOptions;
  private readonly prefix: string;
  private restoring: Promise<void> | undefined;
  private attaching: Promise<unknown> = Promise.resolve();

  constructor(options: DraftsOptions) {
    this.options = options;
    this.prefix = prefixOf(options.accountId);
  }

  of(studentId: string): Draft {
    return this.store.getState()[studentId] ?? EMPTY_DRAFT;
  }

  /** Resolves once the stored drafts are in `store`. */
  restore(): Promise<void> {
    this.restoring ??= this.readAll().catch(reportFailure);
    return this.restoring;
  }

  /** Returns the function that stops following. */
  followOtherWindows(): () => void {
    return this.options.windows.onStored(this.prefix, () => {
      this.readAll().catch(reportFailure);
    });
  }

  change(studentId: string, change: Partial<Draft>): void {
    const { storage } = this.options;
    const draft = { ...this.of(studentId), ...change };
    const key = this.prefix + studentId;
    this.store.setState({ [studentId]: draft });
    const isEmpty = !draft.body && !draft.about && !draft.reply_to && draft.files.length === 0;
    // The draft stays on screen whether or not the device has room for it.
    const writing = isEmpty ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(draft));
    writing.catch(reportFailure);
  }

  /** Copies a file into the draft, after those attached before it. Rejects if the device has no room. */
  attach(studentId: string, picked: PickedFile): Promise<void> {
    const { accountId, files, newId } = this.options;
    const attached = Promise.allSettled([this.attaching, this.restore()]).then(async () => {
      const kept = await files.keep(accountId, newId(), picked);
      this.change(studentId, { files: [...this.of(studentId).files, kept] });
    });
    this.attaching = attached;
    return attached;
  }

  detach(studentId: string, fileId: string): void {
    const { accountId, files } = this.options;
    this.change(studentId, { files: this.of(studentId).files.filter(({ id }) => id !== fileId) });
    files.remove(accountId, fileId).catch(reportFailure);
  }

  /** Takes out what the outbox now holds, and leaves whatever was typed or attached meanwhile. */
  removeQueued(studentId: string, queued: Draft): void {
    const { body, files } = this.of(studentId);
    this.change(studentId, {
      ...EMPTY_DRAFT,
      body: body.startsWith(queued.body) ? body.slice(queued.body.length) : body,
      files: files.filter(({ id }) => !queued.files.some((file) => file.id === id)),
    });
  }

  discard(studentId: string): void {
    for (const { id } of this.of(studentId).files) this.detach(studentId, id);
    this.change(studentId, EMPTY_DRAFT);
  }

  /** Anything typed during the reading stays. */
  private async readAll(): Promise<void> {
    const { storage } = this.options;
    const before = this.store.getState();
    const drafts: Record<string, Draft> = {};
    for (const key of await keysUnder(storage, this.prefix)) {
      const draft = await readStored(storage, key, draftSchema);
      if (draft) drafts[key.slice(this.prefix.length)] = draft;
    }
    const typed = Object.entries(this.store.getState()).filter(([id, now]) => now !== before[id]);
    this.store.setState({ ...drafts, ...Object.fromEntries(typed) }, true);
  }
}
