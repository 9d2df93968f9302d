import type { UploadFile } from "@overseas/client/http-request";
import { reportFailure } from "@overseas/client/report-failure";
import { HEAD_BYTES } from "@overseas/domain/files/file-rules";
import { sizeWithin } from "@overseas/domain/files/picture-size";
import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { shareAsync } from "expo-sharing";
import { Image } from "react-native";
import {
  type FileBytes,
  type FileLabel,
  type LentFile,
  type PickerAsset,
  SHRUNK_PHOTO,
} from "./file-content-types";

type OnDisk = Exclude<UploadFile, Blob>;

const OUR_COPIES = "lent";
/** In the cache, as each library names its own. The rest is not ours to erase: Expo Go keeps the fonts there. */
const COPY_FOLDERS = [OUR_COPIES, "DocumentPicker", "ImagePicker", "ImageManipulator"];

function onDisk(uri: string): UploadFile {
  return { uri, name: "", type: "" };
}

function newCopy(name: string): File {
  const folder = new Directory(Paths.cache, OUR_COPIES, randomUUID());
  folder.create({ intermediates: true });
  // Expo leaves these unescaped in a file's address, which Java's URI then refuses.
  return new File(folder, name.replaceAll(/[[\]{}^`|]/g, "_"));
}

export function fileOf(content: UploadFile): File {
  return new File((content as OnDisk).uri);
}

/** Another app's `content:` address may allow no seeking, and stops working later, so it is copied. */
export async function contentOf({ uri }: PickerAsset): Promise<UploadFile> {
  if (!uri.startsWith("content:")) return onDisk(uri);
  const copy = newCopy("picked");
  await new File(uri).copy(copy);
  return onDisk(copy.uri);
}

export function readContent(content: UploadFile): Promise<Uint8Array> {
  return fileOf(content).bytes();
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
  const { uri } = fileOf(content);
  const { width, height } = sizeWithin(await Image.getSize(uri), SHRUNK_PHOTO);
  // One limit for both edges holds whichever way the picture is turned.
  const edge = Math.max(width, height);
  const context = ImageManipulator.manipulate(uri, { maxWidth: edge, maxHeight: edge });
  const image = await context.renderAsync().finally(() => context.release());
  const format = mime === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = image.saveAsync({ format, compress: SHRUNK_PHOTO.quality });
  return onDisk((await saved.finally(() => image.release())).uri);
}

/** Puts a copy in the cache under its own name, which other apps show and judge its type by. */
export async function lendContent(bytes: FileBytes, { name }: FileLabel): Promise<LentFile> {
  const copy = newCopy(name);
  const folder = copy.parentDirectory;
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

/** Erases the copies of people's papers that the pickers and viewers leave. */
export function forgetCopies(): void {
  for (const name of COPY_FOLDERS) {
    try {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    } catch (error) {
      reportFailure(error);
    }
  }
}
