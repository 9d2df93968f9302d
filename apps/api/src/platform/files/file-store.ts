import { join } from "node:path";
import type { Readable } from "node:stream";
import type { Config } from "../config.ts";
import { diskStore } from "./disk-store.ts";
import { MemoryStore } from "./memory-store.ts";
import { s3Store } from "./s3-store.ts";

/** Holds bytes under keys of the form `<folder>/<name>`. A key is written once and never changed. */
export interface FileStore {
  /** Makes an empty store where there is none, so that it can be backed up before the first upload. */
  create?: () => Promise<unknown>;
  /** Resolves once the bytes would survive a power cut. `read` is called afresh for each try. */
  put: (key: string, read: () => Readable, sizeBytes: number) => Promise<void>;
  get: (key: string) => Promise<Readable | undefined>;
  /** Like `deleteFolder`, it succeeds if there is nothing to delete. */
  delete: (key: string) => Promise<void>;
  /** A student's files are all in the folder named by their id. */
  deleteFolder: (folder: string) => Promise<void>;
}

export function openFileStore(config: Config): FileStore {
  if (config.S3_ENDPOINT) return s3Store(config);
  return config.DATA_DIR ? diskStore(join(config.DATA_DIR, "files")) : new MemoryStore();
}
