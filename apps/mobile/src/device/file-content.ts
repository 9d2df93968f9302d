import type { UploadFile } from "@overseas/client/http-request";
import { HEAD_BYTES } from "@overseas/domain/files/file-rules";
import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { shareAsync } from "expo-sharing";
import {
  type FileBytes,
  type FileLabel,
  type LentFile,
  type PickerAsset,
  SHRUNK_PHOTO,
} from "./file-content-types";

type OnDisk = Exclude<UploadFile, Blob>;

export function fileOf(content: UploadFile): File {
  return new File((content as OnDisk).uri);
}

export function contentOf({ uri }: PickerAsset): UploadFile {
  return { uri, name: "", type: "" };
}

/** Measures the file itself, since pickers often report no size, or that of another version. */
export async function inspectContent(
  content: UploadFile,
): Promise<{ head: Uint8Array; size: number }> {
  const file = fileOf(content);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { head: await handle.readBytes(HEAD_BYTES), size: file.size };
  } finally {
    handle.close();
  }
}

/** An upright copy with no metadata. A PNG stays one, since JPEG would turn what is clear black. */
export async function shrinkContent(content: UploadFile, mime: string): Promise<UploadFile> {
  const { edge, quality } = SHRUNK_PHOTO;
  const context = ImageManipulator.manipulate(fileOf(content).uri, {
    maxWidth: edge,
    maxHeight: edge,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const format = mime === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = image.saveAsync({ format, compress: quality });
  return contentOf(await saved.finally(() => image.release()));
}

/** Puts a copy in the cache under its own name, which other apps show and judge its type by. */
export async function lendContent(bytes: FileBytes, { name }: FileLabel): Promise<LentFile> {
  const folder = new Directory(Paths.cache, "lent", randomUUID());
  folder.create({ intermediates: true });
  const copy = new File(folder, name);
  await ("uri" in bytes ? fileOf(bytes).copy(copy) : copy.write(bytes as ArrayBuffer));
  return {
    uri: copy.uri,
    release() {
      if (folder.exists) folder.delete();
    },
  };
}

/** Offers the share sheet. The copy is not released, as the chosen app may read it later. */
export async function saveContent(bytes: FileBytes, label: FileLabel): Promise<void> {
  const { uri } = await lendContent(bytes, label);
  await shareAsync(uri, { mimeType: label.mime });
}

/** Opens a lent PDF in Quick Look on iOS, and in the person's own reader on Android. */
export function previewContent(uri: string, { name, mime }: FileLabel): Promise<void> {
  return new File(uri).preview({ title: name, mimeType: mime });
}

/** Empties the app's cache, where the pickers and viewers leave copies of people's papers. */
export function forgetCopies(): void {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // The system keeps a few entries of its own here, which cannot be deleted.
    }
  }
}
