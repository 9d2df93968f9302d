import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import type { FileStore } from "./file-store.ts";

/** The stand-in for tests: a map by key. */
export class MemoryStore implements FileStore {
  readonly contents = new Map<string, Buffer>();

  async put(key: string, read: () => Readable): Promise<void> {
    this.contents.set(key, await buffer(read()));
  }

  async get(key: string): Promise<Readable | undefined> {
    const bytes = this.contents.get(key);
    return bytes && Readable.from(bytes);
  }

  async delete(key: string): Promise<void> {
    this.contents.delete(key);
  }

  async deleteFolder(folder: string): Promise<void> {
    for (const key of this.contents.keys()) {
      if (key.startsWith(`${folder}/`)) this.contents.delete(key);
    }
  }
}
