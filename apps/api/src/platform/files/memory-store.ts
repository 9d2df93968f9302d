import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import type { FileStore } from "./file-store.ts";

/** The stand-in for tests: a map by key. */
export function memoryStore(): FileStore {
  const files = new Map<string, Buffer>();
  return {
    async put(key, bytes) {
      files.set(key, await buffer(bytes));
    },
    async get(key) {
      const bytes = files.get(key);
      return bytes && Readable.from(bytes);
    },
    async delete(key) {
      files.delete(key);
    },
    async deleteFolder(folder) {
      for (const key of files.keys()) if (key.startsWith(`${folder}/`)) files.delete(key);
    },
    keys: () => files.keys(),
  };
}
