import { FILE_MIMES } from "@overseas/domain/files/file-rules";
import { getDocumentAsync } from "expo-document-picker";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import type { PickerAsset } from "./file-content-types";

export type FileSource = "camera" | "library" | "files";

/** None if the person cancelled. */
type PickOutcome = PickerAsset[] | "denied" | "unreadable";

/** Windows knows HEIC only by its ending, and Android labels many a download as plain bytes. */
const LOOSE_TYPES = Platform.select({
  web: [".heic", ".heif"],
  android: ["application/octet-stream"],
  default: [],
});
const UNNAMED_PHOTO = "Photo";

async function browse(types: string[], multiple: boolean): Promise<PickerAsset[]> {
  // Android's picker copies to a folder that Expo Go forbids the app to read, so `contentOf` makes the copy.
  const copyToCacheDirectory = Platform.OS !== "android";
  const type = [...types, ...LOOSE_TYPES];
  return (await getDocumentAsync({ type, multiple, copyToCacheDirectory })).assets ?? [];
}

const PICKERS: Record<FileSource, (multiple: boolean) => Promise<PickOutcome>> = {
  files: (multiple) => browse([...FILE_MIMES, "image/heif"], multiple),
  async library(multiple) {
    // In a browser the image picker throws on a file with no type, which is how Windows hands over a HEIC.
    if (Platform.OS === "web") return browse(["image/*"], multiple);
    // The system's photo picker hands over the chosen pictures, and needs no access to the rest.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: multiple,
      orderedSelection: multiple,
    });
    return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName || UNNAMED_PHOTO }));
  },
  async camera() {
    if (!(await requestCameraPermissionsAsync()).granted) return "denied";
    const { assets } = await launchCameraAsync({ mediaTypes: "images" });
    return (assets ?? []).map(({ uri, file }) => ({ uri, file, name: UNNAMED_PHOTO }));
  },
};

/** Lets the person choose. It never rejects. */
export function pickFiles(source: FileSource, multiple = false): Promise<PickOutcome> {
  return PICKERS[source](multiple).catch((error: unknown) => {
    const isDenied = /PERMISSION/.test((error as { code?: string }).code ?? "");
    return isDenied && source !== "files" ? "denied" : "unreadable";
  });
}

/** The photo that was being taken when Android ended the app behind the camera. It is given once. */
export async function takeInterruptedPhoto(): Promise<PickerAsset | undefined> {
  const result = await getPendingResultAsync();
  const asset = result && "assets" in result ? result.assets?.[0] : undefined;
  return asset && { uri: asset.uri, name: UNNAMED_PHOTO };
}
