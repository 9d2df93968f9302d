import { type DeviceStorage, keysUnder, readStored } from "./device-storage.ts";
import type { UploadFile } from "./http-request.ts";
import {
  type FileKeeper,
  type PickedFile,
  type StoredItem,
  storedItemSchema,
} from "./outbox-item.ts";

export interface ShelfOptions {
  /** Tells this queue from the account's others, such as "messages". */
  name: string;
  accountId: string;
  storage: DeviceStorage;
  files: FileKeeper;
}

/**
 * Where one account's queue rests. Each item has a key of its own, so that two
 * tabs never overwrite each other's and no value nears Android's size limit.
 */
export class OutboxShelf<Payload> {
  readonly prefix: string;
  private readonly accountId: string;
  private readonly storage: DeviceStorage;
  private readonly files: FileKeeper;

  constructor({ name, accountId, storage, files }: ShelfOptions) {
    this.prefix = `outbox.${accountId}.${name}.`;
    this.accountId = accountId;
    this.storage = storage;
    this.files = files;
  }

  /** An item that this release cannot read stays where it is, for one that can. */
  async readAll(): Promise<StoredItem<Payload>[]> {
    const keys = await keysUnder(this.storage, this.prefix);
    const items = await Promise.all(
      keys.map((key) => readStored(this.storage, key, storedItemSchema)),
    );
    return items.filter((item) => item !== undefined) as StoredItem<Payload>[];
  }

  async has(id: string): Promise<boolean> {
    return (await this.storage.getItem(this.prefix + id)) !== null;
  }

  /** Copies the file first, and returns the item as it is stored. */
  async put(item: StoredItem<Payload>, picked?: PickedFile): Promise<StoredItem<Payload>> {
    try {
      const file = picked ? await this.files.keep(this.accountId, item.id, picked) : item.file;
      await this.storage.setItem(this.prefix + item.id, JSON.stringify({ ...item, file }));
      return { ...item, file };
    } catch (error) {
      if (picked) await this.files.remove(this.accountId, item.id);
      throw error;
    }
  }

  async openFile({ file }: StoredItem<Payload>): Promise<UploadFile | undefined> {
    return file && this.files.open(this.accountId, file);
  }

  async remove({ id, file }: StoredItem<Payload>): Promise<void> {
    await this.storage.removeItem(this.prefix + id);
    if (file) await this.files.remove(this.accountId, id);
  }

  async erase(): Promise<void> {
    for (const key of await keysUnder(this.storage, this.prefix))
      await this.storage.removeItem(key);
    await this.files.erase(this.accountId);
  }
}
