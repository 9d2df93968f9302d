import type { FileInfo, FileVariant } from "@overseas/domain/files/file-info";
import type { Platform } from "../platform.ts";
import { Refusal } from "../refusal.ts";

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
