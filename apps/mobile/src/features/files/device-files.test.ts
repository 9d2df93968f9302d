import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { fileOnDevice, HEIC, JPEG, PDF, PNG } from "./testing/device-files";
import { lendContent } from "@/device/file-content";
import { eraseKeptFiles, keepFile, openKeptFile } from "@/device/kept-files";
import { pickFile } from "@/device/pick-file";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const MB = 2 ** 20;
const pick = (source) => pickFile(source, () => {});

function pickFromFiles(uri, name = "scan.pdf") {
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri, name, size: 1 }] });
  return pick("files");
}

function shrinksTo(uri) {
  const saveAsync = jest.fn(async () => ({ uri }));
  const renderAsync = async () => ({ saveAsync, release() {} });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ renderAsync, release() {} });
  return saveAsync;
}

afterEach(() => jest.restoreAllMocks());

describe("picking", () => {
  test.each([
    ["too_large", PDF, 10 * MB + 1],
    ["unsupported_type", "<html>", 100],
    ["empty_file", "", 0],
  ])("refuses a file as %s whatever the picker says of it", async (fault, head, size) => {
    expect(await pickFromFiles(fileOnDevice(head, size))).toEqual({ kind: "refused", fault });
  });

  test("takes a HEIC that is labelled as JPEG for what it is", async () => {
    const asset = { uri: fileOnDevice(HEIC, 500), fileName: "IMG_1.jpg", mimeType: "image/jpeg" };
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [asset] });
    expect((await pick("library")).file).toMatchObject({
      name: "IMG_1.heic",
      mime: "image/heic",
      size_bytes: 500,
    });
  });

  test("shrinks a photo before judging its size", async () => {
    shrinksTo(fileOnDevice(JPEG, 900));
    const { file } = await pickFromFiles(fileOnDevice(HEIC, 12 * MB), "IMG_2.HEIC");
    expect(file).toMatchObject({ name: "IMG_2.jpg", mime: "image/jpeg", size_bytes: 900 });
  });

  test("leaves a PNG exact unless it is too large, and then keeps it a PNG", async () => {
    const saveAsync = shrinksTo(fileOnDevice(PNG, 900));
    expect((await pickFromFiles(fileOnDevice(PNG, 3 * MB))).file.size_bytes).toBe(3 * MB);
    expect((await pickFromFiles(fileOnDevice(PNG, 11 * MB))).file.size_bytes).toBe(900);
    expect(saveAsync.mock.calls).toMatchObject([[{ format: "png" }]]);
  });

  test("sends a photo that the device cannot decode as it is", async () => {
    jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
      throw new Error("Unsupported");
    });
    expect((await pickFromFiles(fileOnDevice(HEIC, 2 * MB))).file.mime).toBe("image/heic");
  });

  test("tells a denied permission from a cancelled picker and a missing file", async () => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
    expect(await pick("camera")).toEqual({ kind: "denied" });
    expect(launchCameraAsync).not.toHaveBeenCalled();

    const library = jest.mocked(launchImageLibraryAsync);
    library.mockRejectedValueOnce({ code: "ERR_USER_REJECTED_PERMISSIONS" });
    expect(await pick("library")).toEqual({ kind: "denied" });
    library.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pick("library")).toEqual({ kind: "cancelled" });
    expect(await pickFromFiles(`${Paths.cache.uri}gone`)).toMatchObject({ kind: "refused" });
  });
});

describe("keeping", () => {
  test("a queued file outlives the cache and a move of the documents folder", async () => {
    const { file } = await pickFromFiles(fileOnDevice(PDF, 300));
    const bytes = await new File(file.content.uri).bytes();
    const stored = JSON.stringify(await keepFile("asha", "item", file));
    expect(stored).not.toContain("file:");

    for (const entry of Paths.cache.list()) entry.delete();
    const moved = new Directory(Paths.document, "after-update");
    moved.create();
    await new Directory(Paths.document, "outbox").move(moved);
    jest.spyOn(Paths, "document", "get").mockReturnValue(moved);

    const opened = await openKeptFile("asha", JSON.parse(stored));
    expect(opened).toEqual({ uri: opened.uri, name: "scan.pdf", type: "application/pdf" });
    expect(await new File(opened.uri).bytes()).toEqual(bytes);
  });

  test("signing out erases the account's queued, picked and viewed files, and no other's", async () => {
    const { file } = await pickFromFiles(fileOnDevice(PDF, 300));
    const kept = await keepFile("asha", "item", file);
    await keepFile("rohan", "item", file);
    const viewed = await lendContent(new ArrayBuffer(10), file);
    expect(new File(viewed.uri).exists).toBe(true);

    await eraseKeptFiles("asha");
    expect(await openKeptFile("asha", kept)).toBeUndefined();
    expect(await openKeptFile("rohan", kept)).toBeDefined();
    expect(Paths.cache.list()).toEqual([]);
  });
});
