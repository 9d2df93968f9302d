import type { UploadFile } from "@overseas/client/http-request";

/** What a picker says of a file. Only browsers give `file`. */
export interface PickerAsset {
  uri: string;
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

/** A longest edge that keeps the small print of an A4 page readable, at about 250 dots an inch. */
export const SHRUNK_PHOTO = { edge: 3000, quality: 0.8 };
