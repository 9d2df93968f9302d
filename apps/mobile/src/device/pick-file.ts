import type { UploadFile } from "@overseas/client/http-request";
import type { PickedFile } from "@overseas/client/outbox-item";
import { cleanFileName } from "@overseas/domain/files/file-name";
import {
  checkFile,
  FILE_MIMES,
  type FileFault,
  MAX_FILE_BYTES,
  mimeOf,
} from "@overseas/domain/files/file-rules";
import { getDocumentAsync } from "expo-document-picker";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import { contentOf, inspectContent, shrinkContent } from "./file-content";
import type { PickerAsset } from "./file-content-types";

export type FileSource = "camera" | "library" | "files";

type PickOutcome =
  | { kind: "picked"; file: PickedFile }
  | { kind: "cancelled" }
  | { kind: "denied" }
  | { kind: "refused"; fault: FileFault | "unreadable" };

/** A smaller photo gains too little to be worth encoding again. */
const SHRINK_ABOVE_BYTES = 1_000_000;
/** Windows knows HEIC only by its ending, and Android labels many a download as plain bytes. */
const OFFERED_TYPES = [
  ...FILE_MIMES,
  "image/heif",
  ...Platform.select({
    web: [".heic", ".heif"],
    android: ["application/octet-stream"],
    default: [],
  }),
];

async function launch(source: FileSource): Promise<(PickerAsset & { name: string }) | undefined> {
  if (source === "files") return (await getDocumentAsync({ type: OFFERED_TYPES })).assets?.[0];
  // The system's photo picker hands over one chosen picture, and needs no access to the rest.
  const open = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await open({ mediaTypes: "images" })).assets?.[0];
  return asset && { ...asset, name: (source === "library" && asset.fileName) || "Photo" };
}

/** A PNG is usually a screenshot of text, so it is left exact unless it would be refused. */
function isWorthShrinking(mime: string | undefined, size: number): boolean {
  if (mime === "image/png") return size > MAX_FILE_BYTES;
  return (mime === "image/jpeg" || mime === "image/heic") && size > SHRINK_ABOVE_BYTES;
}

/** The smaller of a photo and its shrunk copy. One that the device cannot decode goes as it is. */
async function shrunk(content: UploadFile): Promise<UploadFile> {
  const { head, size } = await inspectContent(content);
  const mime = mimeOf(head);
  if (!mime || !isWorthShrinking(mime, size)) return content;
  const copy = await shrinkContent(content, mime).catch(() => content);
  return (await inspectContent(copy)).size < size ? copy : content;
}

async function pick(source: FileSource, onChosen: () => void): Promise<PickOutcome> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
    return { kind: "denied" };
  }
  const asset = await launch(source);
  if (!asset) return { kind: "cancelled" };
  onChosen();

  const content = await shrunk(contentOf(asset));
  const { head, size } = await inspectContent(content);
  const verdict = checkFile(head, size);
  if ("fault" in verdict) return { kind: "refused", fault: verdict.fault };
  const name = cleanFileName(asset.name, verdict.mime);
  return { kind: "picked", file: { name, mime: verdict.mime, size_bytes: size, content } };
}

/** Lets the person choose a file, shrinks a photo, and makes the server's checks. It never rejects. */
export function pickFile(source: FileSource, onChosen: () => void): Promise<PickOutcome> {
  return pick(source, onChosen).catch((error: unknown): PickOutcome => {
    const isDenied = /PERMISSION/.test((error as { code?: string }).code ?? "");
    return isDenied && source !== "files"
      ? { kind: "denied" }
      : { kind: "refused", fault: "unreadable" };
  });
}
