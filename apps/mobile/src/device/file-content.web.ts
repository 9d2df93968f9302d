import type { UploadFile } from "@overseas/client/http-request";
import { HEAD_BYTES } from "@overseas/domain/files/file-rules";
import { sizeWithin } from "@overseas/domain/files/picture-size";
import {
  type FileBytes,
  type FileLabel,
  type LentFile,
  type PickerAsset,
  SHRUNK_PHOTO,
} from "./file-content-types";

/** Long enough for a browser to start a download or load a tab. */
const HAND_OVER_MS = 60_000;

export async function contentOf({ uri, file }: PickerAsset): Promise<UploadFile> {
  URL.revokeObjectURL(uri);
  return file as Blob;
}

export async function readContent(content: UploadFile): Promise<Uint8Array> {
  return new Uint8Array(await (content as Blob).arrayBuffer());
}

export async function inspectContent(
  content: UploadFile,
): Promise<{ head: Uint8Array; size: number }> {
  const blob = content as Blob;
  return { head: await readContent(blob.slice(0, HEAD_BYTES)), size: blob.size };
}

/** An upright JPEG with no metadata. It rejects for HEIC, which only Safari can decode. */
export async function shrinkContent(content: UploadFile): Promise<UploadFile> {
  const photo = await createImageBitmap(content as Blob);
  const { width, height } = sizeWithin(photo, SHRUNK_PHOTO);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(photo, 0, 0, canvas.width, canvas.height);
  photo.close();
  return canvas.convertToBlob({ type: "image/jpeg", quality: SHRUNK_PHOTO.quality });
}

/** The type is always ours: under the one that it came with, a file could run as a page of the app. */
export async function lendContent(bytes: FileBytes, { name, mime }: FileLabel): Promise<LentFile> {
  const uri = URL.createObjectURL(new File([bytes as BlobPart], name, { type: mime }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export async function saveContent(bytes: FileBytes, label: FileLabel): Promise<void> {
  const { uri, release } = await lendContent(bytes, label);
  Object.assign(document.createElement("a"), { href: uri, download: label.name }).click();
  setTimeout(release, HAND_OVER_MS);
}

export async function previewContent(uri: string): Promise<void> {
  window.open(uri, "_blank", "noopener");
}

/** A browser's copies are in memory, and go with the page. */
export function forgetCopies(): void {}
