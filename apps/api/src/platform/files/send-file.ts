import { Readable } from "node:stream";
import type { FileVariant } from "@overseas/domain/files/file-info";
import { cleanFileName } from "@overseas/domain/files/file-name";
import { create as contentDisposition } from "content-disposition";
import type { Platform } from "../platform.ts";
import { notFound } from "../refusal.ts";
import { openOriginal } from "./open-original.ts";
import { openStored, variantKey } from "./stored-file.ts";
import type { StoredFile } from "./stored-file.ts";

interface DownloadLabel {
  name: string;
  mime: string;
  size_bytes?: number;
}

/** A download that no cache keeps and no browser runs. */
export function asDownload(
  body: Readable | string,
  { name, mime, size_bytes }: DownloadLabel,
): Response {
  return new Response(typeof body === "string" ? body : (Readable.toWeb(body) as ReadableStream), {
    headers: {
      "Content-Type": mime,
      ...(size_bytes !== undefined && { "Content-Length": String(size_bytes) }),
      "Content-Disposition": contentDisposition(name),
      "Content-Security-Policy": "default-src 'none'; sandbox",
      "X-Content-Type-Options": "nosniff",
      "Cache-Control": "private, no-store",
    },
  });
}

/** Streams a stored file. The caller has checked access. */
export async function sendFile(
  platform: Platform,
  file: StoredFile,
  variant: FileVariant,
): Promise<Response> {
  if (variant === "original") return asDownload(await openOriginal(platform, file), file);
  if (!file.preview) throw notFound("preview");
  const mime = "image/jpeg";
  const bytes = await openStored(platform, variantKey(file.key, variant));
  return asDownload(bytes, { name: cleanFileName(file.name, mime), mime });
}
