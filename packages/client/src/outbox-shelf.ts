import { type DeviceStorage, keysUnder, readStored } from "./device-storage.ts";
import type { UploadFile } from "./http-request.ts";
import {
  type FileKeeper,
  type KeptFile,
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

type Unstored<Payload> = Omit<StoredItem<Payload>, "file"> & { file?: PickedFile | KeptFile };

function isPicked(file: PickedFile | KeptFile | undefined): file is PickedFile {
  return file !== undefined && "content" in file;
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

  put(item: StoredItem<Payload>): Promise<void> {
    return this.storage.setItem(this.prefix + item.id, JSON.stringify(item));
  }

  /** Stores all of the items or none, each after a copy of its file if that is not yet kept. */
  async putNew(items: readonly Unstored<Payload>[]): Promise<StoredItem<Payload>[]> {
    const stored: StoredItem<Payload>[] = [];
    try {
      for (const { file: given, ...item } of items) {
        const file = isPicked(given)
          ? await this.files.keep(this.accountId, item.id, given)
          : given;
        await this.put({ ...item, file });
        stored.push({ ...item, file });
      }
      return stored;
    } catch (error) {
      for (const { id, file } of items.slice(0, stored.length + 1)) {
        await this.storage.removeItem(this.prefix + id);
        if (isPicked(file)) await this.files.remove(this.accountId, id);
      }
      throw error;
    }
  }

  async openFile({ file }: StoredItem<Payload>): Promise<UploadFile | undefined> {
    return file && this.files.open(this.accountId, file);
  }

  async remove({ id, file }: StoredItem<Payload>): Promise<void> {
    await this.storage.removeItem(this.prefix + id);
    if (file) await this.files.remove(this.accountId, file.id);
  }

  async erase(): Promise<void> {
    for (const key of await keysUnder(this.storage, this.prefix))
      await this.storage.removeItem(key);
    await this.files.erase(this.accountId);
  }
}
