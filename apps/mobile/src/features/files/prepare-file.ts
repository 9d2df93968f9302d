import type { UploadFile } from "@overseas/client/http-request";
import { cleanFileName } from "@overseas/domain/files/file-name";
import {
  checkFile,
  type FileFault,
  type FileMime,
  MAX_FILE_BYTES,
  mimeOf,
} from "@overseas/domain/files/file-rules";
import { isCutShort } from "@overseas/domain/files/is-cut-short";
import { contentOf, inspectContent, readContent, shrinkContent } from "@/device/file-content";
import type { PickerAsset } from "@/device/file-content-types";
import type { PreparedFile } from "./shown-file";

/** A smaller photo gains too little to be worth encoding again. */
const SHRINK_ABOVE_BYTES = 1_000_000;
/** A larger file is not read whole, which a small phone has no memory for. */
const MAX_READ_BYTES = 3 * MAX_FILE_BYTES;

/** The smaller of a picture and its shrunk copy. One that the device cannot decode goes as it is. */
async function shrunk(content: UploadFile, mime: FileMime, size: number): Promise<UploadFile> {
  const copy = await shrinkContent(content, mime).catch(() => content);
  return (await inspectContent(copy)).size < size ? copy : content;
}

/** Shrinks a photo, and makes the server's checks. Rejects if the file cannot be read. */
export async function prepareFile(asset: PickerAsset): Promise<PreparedFile | FileFault> {
  const original = await contentOf(asset);
  const { head, size } = await inspectContent(original);
  const mime = mimeOf(head);
  const is_cut_short =
    mime && size <= MAX_READ_BYTES && isCutShort(await readContent(original), mime);
  // A PNG is usually a screenshot of text, and a damaged picture encoded again would pass for whole.
  const exactUpTo = mime === "image/png" || is_cut_short ? MAX_FILE_BYTES : SHRINK_ABOVE_BYTES;
  const isShrunk = mime && mime !== "application/pdf" && size > exactUpTo;
  const content = isShrunk ? await shrunk(original, mime, size) : original;

  const prepared = await inspectContent(content);
  const verdict = checkFile(prepared.head, prepared.size);
  if ("fault" in verdict) return verdict.fault;
  const name = cleanFileName(asset.name, verdict.mime);
  return { name, mime: verdict.mime, size_bytes: prepared.size, content, is_cut_short };
}
