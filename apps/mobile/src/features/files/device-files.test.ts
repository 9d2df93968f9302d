import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Image, Platform } from "react-native";
import { prepareFile } from "./prepare-file";
import { CUT_OFF_JPEG, fileOnDevice, HEIC, JPEG, PDF, PNG } from "./testing/device-files";
import { lendContent } from "@/device/file-content";
import { eraseKeptFiles, keepFile, openKeptFile } from "@/device/kept-files";
import { pickFiles } from "@/device/pick-file";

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
const prepare = (uri, name = "scan.pdf") => prepareFile({ uri, name });

function shrinksTo(uri, size = { width: 4000, height: 3000 }) {
  jest.spyOn(Image, "getSize").mockResolvedValue(size);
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
    expect(await prepare(fileOnDevice(head, size))).toBe(fault);
  });

  test("takes a HEIC that is labelled as JPEG for what it is", async () => {
    const asset = { uri: fileOnDevice(HEIC, 500), fileName: "IMG_1.jpg", mimeType: "image/jpeg" };
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [asset] });
    expect(await prepareFile((await pickFiles("library"))[0])).toMatchObject({
      name: "IMG_1.heic",
      mime: "image/heic",
      size_bytes: 500,
    });
  });

  test("shrinks a photo before judging its size", async () => {
    shrinksTo(fileOnDevice(JPEG, 900));
    const file = await prepare(fileOnDevice(HEIC, 12 * MB), "IMG_2.HEIC");
    expect(file).toMatchObject({ name: "IMG_2.jpg", mime: "image/jpeg", size_bytes: 900 });
  });

  test.each([
    [4000, 3000, 3000],
    [1080, 12_000, 12_000],
    [2160, 12_000, 6124],
  ])("shrinks %i by %i by area, to a long edge of %i", async (width, height, edge) => {
    shrinksTo(fileOnDevice(JPEG, 900), { width, height });
    const uri = fileOnDevice(JPEG, 2 * MB);
    await prepare(uri);
    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(uri, {
      maxWidth: edge,
      maxHeight: edge,
    });
  });

  test("marks a cut-off JPEG, and does not hide the damage by shrinking it", async () => {
    shrinksTo(fileOnDevice(JPEG, 900));
    expect(await prepare(fileOnDevice(CUT_OFF_JPEG, 2 * MB))).toMatchObject({
      is_cut_short: true,
      size_bytes: 2 * MB,
    });
  });

  test("makes its own copy on Android, where the picker's is out of Expo Go's reach", async () => {
    const provided = new File("content://com.android.providers.downloads/document/7");
    provided.create({ intermediates: true });
    provided.writeSync(PDF);
    jest.mocked(getDocumentAsync).mockImplementation(async ({ copyToCacheDirectory }) => {
      const copy = Platform.OS === "android" ? "file:///host/cache/7" : fileOnDevice(PDF, 8);
      return { assets: [{ uri: copyToCacheDirectory ? copy : provided.uri, name: "scan" }] };
    });
    const file = await prepareFile((await pickFiles("files"))[0]);
    expect(file).toMatchObject({ name: "scan.pdf", size_bytes: 8 });
    expect(file.content.uri.startsWith(Paths.cache.uri)).toBe(true);
  });

  test("leaves a PNG exact unless it is too large, and then keeps it a PNG", async () => {
    const saveAsync = shrinksTo(fileOnDevice(PNG, 900));
    expect((await prepare(fileOnDevice(PNG, 3 * MB))).size_bytes).toBe(3 * MB);
    expect((await prepare(fileOnDevice(PNG, 11 * MB))).size_bytes).toBe(900);
    expect(saveAsync.mock.calls).toMatchObject([[{ format: "png" }]]);
  });

  test("sends a photo that the device cannot decode as it is", async () => {
    jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
      throw new Error("Unsupported");
    });
    expect((await prepare(fileOnDevice(HEIC, 2 * MB))).mime).toBe("image/heic");
  });

  test("tells a denied permission from a cancelled picker and a missing file", async () => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
    expect(await pickFiles("camera")).toBe("denied");
    expect(launchCameraAsync).not.toHaveBeenCalled();

    const library = jest.mocked(launchImageLibraryAsync);
    library.mockRejectedValueOnce({ code: "ERR_USER_REJECTED_PERMISSIONS" });
    expect(await pickFiles("library")).toBe("denied");
    library.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pickFiles("library")).toEqual([]);
    await expect(prepare(`${Paths.cache.uri}gone`)).rejects.toThrow("exist");
  });
});

describe("keeping", () => {
  test("a queued file outlives the cache and a move of the documents folder", async () => {
    const file = await prepare(fileOnDevice(PDF, 300));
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

  test("a lent file's address has nothing that Java's URI refuses", async () => {
    const { uri } = await lendContent(new ArrayBuffer(10), { name: "Marks [1] {a^b}.pdf" });
    expect(decodeURI(uri)).toMatch(/\/Marks _1_ _a_b_\.pdf$/);
  });

  test("signing out erases the account's queued, picked and viewed files, and no other's", async () => {
    const file = await prepare(fileOnDevice(PDF, 300));
    const kept = await keepFile("asha", "item", file);
    await keepFile("rohan", "item", file);
    const viewed = await lendContent(new ArrayBuffer(10), file);
    expect(new File(viewed.uri).exists).toBe(true);
    new File(Paths.cache, "ExponentAsset-font.ttf").create();

    await eraseKeptFiles("asha");
    expect(await openKeptFile("asha", kept)).toBeUndefined();
    expect(await openKeptFile("rohan", kept)).toBeDefined();
    expect(Paths.cache.list().map(({ name }) => name)).toEqual(["ExponentAsset-font.ttf"]);
  });
});
