import type { UploadFile } from "@overseas/client/http-request";

/** What a picker says of a file. Only browsers give `file`. */
export interface PickerAsset {
  uri: string;
  name: string;
  file?: Blob;
}

export interface FileLabel {
  name: string;
  mime: string;
}

/** A file on the device, or one that was downloaded into memory. */
export type FileBytes = UploadFile | ArrayBuffer;

/** An address at which a file can be shown until it is released. */
export interface LentFile {
  uri: string;
  release: () => void;
}

/** Keeps the small print of an A4 page readable, at about 250 dots an inch, and a phone's screenshot as wide as it was. */
export const SHRUNK_PHOTO = { pixels: 3000 * 2250, shortEdge: 1080, quality: 0.8 };
