import type { KeptFile, PickedFile } from "@overseas/client/outbox-item";
import type { Endpoint } from "@overseas/domain/contract/endpoint";
import type { FileInfo, fileQuery } from "@overseas/domain/files/file-info";
import type { z } from "zod";

type FileEndpoint = Endpoint & { params: z.ZodObject; query: typeof fileQuery };

/** A file on the server, with the route that serves it. */
export interface StoredFile extends FileInfo {
  endpoint: FileEndpoint;
  params: Record<string, string>;
}

/** A file at any stage: just chosen, queued, or uploaded. */
export type ShownFile = PickedFile | KeptFile | StoredFile;

export function storedFile(
  endpoint: FileEndpoint,
  params: StoredFile["params"],
  { name, mime, size_bytes, preview }: FileInfo,
): StoredFile {
  return { endpoint, params, name, mime, size_bytes, preview };
}

export function isPdf({ mime }: ShownFile): boolean {
  return mime === "application/pdf";
}

/** Whether there is a picture to try. The server has already tried those that it holds. */
export function hasPicture(file: ShownFile): boolean {
  return "endpoint" in file ? file.preview !== null : !isPdf(file);
}
