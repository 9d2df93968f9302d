import { File, Paths } from "expo-file-system";

export const PDF = "%PDF-1.7";
export const JPEG = "\xFF\xD8\xFF\xDA\0\x02rows\xFF\xD9";
export const CUT_OFF_JPEG = JPEG.slice(0, -2);
export const PNG = "\x89PNG\r\n\x1A\n";
export const HEIC = "\0\0\0\x18ftypheic\0\0\0\0mif1heic";

let made = 0;

/** Leaves a file in the cache of Expo's in-memory file system, as a picker would. Gives its address. */
export function fileOnDevice(head: string, size: number): string {
  const bytes = new Uint8Array(size);
  bytes.set(Uint8Array.from(head, (letter) => letter.charCodeAt(0)));
  const file = new File(Paths.cache, "DocumentPicker", `picked-${++made}`);
  file.create({ intermediates: true });
  file.writeSync(bytes);
  return file.uri;
}
