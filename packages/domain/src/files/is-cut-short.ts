import { heicBoxes, jpegSegments, pngChunks } from "./file-parts.ts";
import type { FileMime } from "./file-rules.ts";

function lastIndexOf(bytes: Uint8Array, text: string): number {
  const wanted = Array.from(text, (letter) => letter.codePointAt(0));
  for (let at = bytes.length - wanted.length; at >= 0; at--) {
    if (bytes[at] === wanted[0] && wanted.every((byte, next) => bytes[at + next] === byte))
      return at;
  }
  return -1;
}

function hasWhole(
  parts: Iterable<{ type: string; end: number }>,
  type: string,
  size: number,
): boolean {
  return [...parts].some((part) => part.type === type && part.end <= size);
}

/** Cameras and banks append things after a file's proper end, so that end is looked for, not expected last. */
const HAS_ITS_END: Record<FileMime, (bytes: Uint8Array) => boolean> = {
  "application/pdf": (bytes) => lastIndexOf(bytes, "%%EOF") >= lastIndexOf(bytes, " 0 obj"),
  // The thumbnail inside a segment has an end mark of its own.
  "image/jpeg": (bytes) =>
    lastIndexOf(bytes, "\u00FF\u00D9") >= ([...jpegSegments(bytes)].at(-1)?.end ?? 0),
  "image/png": (bytes) => hasWhole(pngChunks(bytes), "IEND", bytes.length),
  "image/heic": (bytes) =>
    ["meta", "mdat"].every((type) => hasWhole(heicBoxes(bytes), type, bytes.length)),
};

/** Whether a file stops before its end, as after a broken download. Viewers show what is there and say nothing. */
export function isCutShort(bytes: Uint8Array, mime: FileMime): boolean {
  return !HAS_ITS_END[mime](bytes);
}
