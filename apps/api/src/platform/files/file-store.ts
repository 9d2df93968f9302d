import { join } from "node:path";
import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { Disk } from "flydrive";
import { FSDriver } from "flydrive/drivers/fs";
import type { Config } from "../config.ts";

export interface FileStore {
  put: (key: string, bytes: Readable) => Promise<void>;
}

export function openFileStore(config: Config): FileStore {
  if (!config.DATA_DIR) {
    const files = new Map<string, Buffer>();
    return { put: async (key, bytes) => void files.set(key, await buffer(bytes)) };
  }
  const location = join(config.DATA_DIR, "files");
  const disk = new Disk(new FSDriver({ location, visibility: "private" }));
  return { put: (key, bytes) => disk.putStream(key, bytes) };
}
