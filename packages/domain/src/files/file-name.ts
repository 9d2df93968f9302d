import type { FileMime } from "./file-rules.ts";

const EXTENSIONS: Record<FileMime, string> = {
  "application/pdf": "pdf",
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/heic": "heic",
};

/** In UTF-16 units, of at most 3 bytes each, so that a name fits a file system's 255. */
const MAX_STEM_LENGTH = 80;
/** Controls, halves of a pair, what file systems forbid, and marks that reverse how a name reads. */
const UNSAFE = /[\p{Cc}\p{Surrogate}\p{Bidi_Control}<>:"|?*\s]+/gu;

/** A name that is safe to show, send in a header and save, ending as the file's real type does. */
export function cleanFileName(given: string, mime: FileMime): string {
  const stem = (given.split(/[/\\]/).at(-1) ?? "")
    .replace(/\.(pdf|jpe?g|jfif|png|hei[cf]|webp)$/i, "")
    .slice(0, MAX_STEM_LENGTH)
    .replaceAll(UNSAFE, " ")
    .replaceAll(/^[ .]+|[ .]+$/g, "");
  return `${stem || "file"}.${EXTENSIONS[mime]}`;
}
