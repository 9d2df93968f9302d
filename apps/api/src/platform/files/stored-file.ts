import type { Readable } from "node:stream";
import type { FileInfo, FileVariant } from "@overseas/domain/files/file-info";
import type { Platform } from "../platform.ts";
import { notFound, Refusal } from "../refusal.ts";

export interface StoredFile extends FileInfo {
  key: string;
}

export function variantKey(key: string, variant: FileVariant): string {
  return variant === "original" ? key : `${key}.${variant}`;
}

/** Logs a failure of the store, and gives the answer that makes a client try again later. */
export function storeFailure({ log }: Platform, error: unknown): Refusal {
  log.error({ err: error }, "file store failed");
  return new Refusal(503, "files_unavailable", "Files are unavailable just now. Try again soon");
}

/** The bytes as they are stored, or a 404 or a 503. What leaves the server goes through `openOriginal`. */
export async function openStored(platform: Platform, key: string): Promise<Readable> {
  const bytes = await platform.files.get(key).catch((error: unknown) => {
    throw storeFailure(platform, error);
  });
  if (!bytes) throw notFound("file");
  return bytes;
}

/** The whole of a stored file, in memory. */
export async function readStored(platform: Platform, key: string): Promise<Buffer> {
  const bytes = await openStored(platform, key);
  try {
    return Buffer.concat(await bytes.toArray());
  } catch (error) {
    throw storeFailure(platform, error);
  }
}
