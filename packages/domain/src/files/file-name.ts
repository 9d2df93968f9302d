import type { FileMime } from "./file-rules.ts";

export const EXTENSIONS: Record<FileMime, string> = {
  "application/pdf": "pdf",
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/heic": "heic",
};

/** In UTF-16 units, of at most 3 bytes each, so that a name fits a file system's 255. */
const MAX_STEM_LENGTH = 80;
/** Controls, halves of a pair, what file systems forbid, and marks that reverse how a name reads. */
const UNSAFE = /[\p{Cc}\p{Surrogate}\p{Bidi_Control}<>:"/\\|?*\s]+/gu;

/** Any text as part of a file's name. It cannot hold a path, and may come out empty. */
export function cleanStem(text: string, maxLength = MAX_STEM_LENGTH): string {
  return text
    .slice(0, maxLength)
    .replaceAll(/\.{2,}/g, " ")
    .replaceAll(UNSAFE, " ")
    .replaceAll(/^[ .]+|[ .]+$/g, "");
}

/** A name that is safe to show, send in a header and save, ending as the file's real type does. */
export function cleanFileName(given: string, mime: FileMime): string {
  const name = given.split(/[/\\]/).at(-1) ?? "";
  const stem = cleanStem(name.replace(/\.(pdf|jpe?g|jfif|png|hei[cf]|webp)$/i, ""));
  return `${stem || "file"}.${EXTENSIONS[mime]}`;
}
