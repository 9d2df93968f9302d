import { Readable } from "node:stream";
import type { FileVariant } from "@overseas/domain/files/file-info";
import { cleanFileName } from "@overseas/domain/files/file-name";
import { create as contentDisposition } from "content-disposition";
import type { Platform } from "../platform.ts";
import { notFound } from "../refusal.ts";
import { storeFailure, variantKey } from "./stored-file.ts";
import type { StoredFile } from "./stored-file.ts";

/** Streams a file as a download that no cache keeps and no browser runs. The caller has checked access. */
export async function sendFile(
  platform: Platform,
  file: StoredFile,
  variant: FileVariant,
): Promise<Response> {
  const isOriginal = variant === "original";
  if (!isOriginal && !file.preview) throw notFound("preview");
  const bytes = await platform.files.get(variantKey(file.key, variant)).catch((error: unknown) => {
    throw storeFailure(platform, error);
  });
  if (!bytes) throw notFound("file");

  const mime = isOriginal ? file.mime : "image/jpeg";
  return new Response(Readable.toWeb(bytes) as ReadableStream, {
    headers: {
      "Content-Type": mime,
      ...(isOriginal && { "Content-Length": String(file.size_bytes) }),
      "Content-Disposition": contentDisposition(cleanFileName(file.name, mime)),
      "Content-Security-Policy": "default-src 'none'; sandbox",
      "X-Content-Type-Options": "nosniff",
      "Cache-Control": "private, no-store",
    },
  });
}
