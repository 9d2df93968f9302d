import { createWriteStream } from "node:fs";
import { mkdir, open, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import type { FileStore } from "./file-store.ts";

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

/** A new name survives a power cut only once its directory is synced, which Windows does not offer. */
async function syncDirectory(path: string): Promise<void> {
  if (process.platform === "win32") return;
  const directory = await open(path);
  try {
    await directory.sync();
  } finally {
    await directory.close();
  }
}

/** Files under `root`, readable by the server's user alone. */
export function diskStore(root: string): FileStore {
  return {
    create: () => mkdir(root, PRIVATE_FOLDER),
    async put(key, read) {
      const path = join(root, key);
      await mkdir(dirname(path), PRIVATE_FOLDER);
      await pipeline(read(), createWriteStream(path, { mode: 0o600, flush: true }));
      await Promise.all([dirname(path), root].map(syncDirectory));
    },
    async get(key) {
      try {
        return (await open(join(root, key))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return undefined;
        throw error;
      }
    },
    delete: (key) => rm(join(root, key), { force: true }),
    deleteFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
  };
}
