import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import type { FileInfo } from "@overseas/domain/files/file-info";
import type { Platform } from "../platform.ts";
import type { RateLimit } from "../rate-limiter.ts";
import { Refusal } from "../refusal.ts";
import { markLoose, settleLoose } from "./loose-files.ts";
import type { FileColumn } from "./loose-files.ts";
import type { UploadedFile } from "./receive-upload.ts";
import type { Previews } from "./render-previews.ts";
import { storeFailure, variantKey } from "./stored-file.ts";
import type { StoredFile } from "./stored-file.ts";

const UPLOADS: RateLimit = { name: "uploads", tries: 300, seconds: 3600 };

/** A picture that will not decode is still kept, since another program may open it. */
async function tryPreviews({ log }: Platform, file: UploadedFile): Promise<Previews | undefined> {
  if (file.mime === "application/pdf") return undefined;
  // Sharp is loaded with the first picture, which spares every other command its cost.
  const { renderPreviews } = await import("./render-previews.ts");
  try {
    return await renderPreviews(file);
  } catch (error) {
    log.warn({ err: error, mime: file.mime }, "picture has no preview");
    return undefined;
  }
}

async function store(platform: Platform, key: string, file: UploadedFile): Promise<FileInfo> {
  const { name, mime, size_bytes } = file;
  const previews = await tryPreviews(platform, file);
  await markLoose(platform.db, key, platform.now());
  try {
    if (previews) {
      for (const variant of ["preview", "thumbnail"] as const) {
        const bytes = previews[variant];
        await platform.files.put(
          variantKey(key, variant),
          () => Readable.from(bytes),
          bytes.length,
        );
      }
    }
    await platform.files.put(key, file.read, size_bytes);
  } catch (error) {
    throw storeFailure(platform, error);
  }
  const preview = previews ? { width: previews.width, height: previews.height } : null;
  return { name, mime, size_bytes, preview };
}

/**
 * Stores a student's file, then lets `writeRow` commit the row whose `column` names it,
 * so no row ever points at a missing file. If `writeRow` refuses, or writes no
 * such row, the file is removed again. Never call it inside a transaction.
 */
export async function keepUpload<Result>(
  platform: Platform,
  { studentId, column }: { studentId: string; column: FileColumn },
  file: UploadedFile,
  writeRow: (stored: StoredFile) => Promise<Result>,
): Promise<Result> {
  await platform.limiter.spend(UPLOADS, studentId);
  const key = `${studentId}/${randomUUID()}`;
  const info = await store(platform, key, file);
  try {
    const result = await writeRow({ key, ...info });
    await settleLoose(platform, key, [column]);
    return result;
  } catch (error) {
    // After any other failure the commit may yet land, so only the sweep can judge.
    if (error instanceof Refusal) await settleLoose(platform, key, [column]);
    throw error;
  }
}
