import type { KeptFile, PickedFile } from "@overseas/client/outbox-item";
import type { Endpoint } from "@overseas/domain/contract/endpoint";
import type { FileInfo, fileQuery, FileVariant } from "@overseas/domain/files/file-info";
import type { z } from "zod";

const READABLE_EDGE = 540;

type FileEndpoint = Endpoint & { params: z.ZodObject; query: typeof fileQuery };

/** A file on the server, with the route that serves it. */
export interface StoredFile extends FileInfo {
  endpoint: FileEndpoint;
  params: Record<string, string>;
}

/** A file that was just chosen, with what its check found. */
export type PreparedFile = PickedFile & { is_cut_short?: boolean };

/** A file at any stage: just chosen, queued, or uploaded. */
export type ShownFile = PreparedFile | KeptFile | StoredFile;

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

/** It stops before its end, or it is a picture that the server could not decode. */
export function looksDamaged(file: ShownFile): boolean {
  return "content" in file ? file.is_cut_short === true : !isPdf(file) && !hasPicture(file);
}

/** What to read a file by. Long pictures stored by the first release have previews too narrow for that. */
export function readableVariant(file: ShownFile): FileVariant {
  const preview = "endpoint" in file && file.mime !== "image/heic" ? file.preview : null;
  const isNarrow = preview !== null && Math.min(preview.width, preview.height) < READABLE_EDGE;
  return isPdf(file) || isNarrow ? "original" : "preview";
}
