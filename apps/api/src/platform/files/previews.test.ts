import { getDocumentFile } from "@overseas/domain/documents/endpoints";
import sharp from "sharp";
import { expect, test } from "vitest";
import { upload } from "../../testing/document-steps.ts";
import { heicFile, pdfFile } from "../../testing/sample-files.ts";
import { testServer } from "../../testing/test-server.ts";

const server = await testServer();
const student = await server.student();

const fill = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });
const fileOf = async (picture) => new File([await picture.toBuffer()], "picture");
const fetchVariant = ({ id }, variant) =>
  student.attempt(getDocumentFile, { params: { id }, query: { variant } });

/** Red, green and blue, each rounded to off or on, at shares of the width and height. */
async function colourAt(jpeg, across, down) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const at = (Math.floor(info.height * down) * info.width + Math.floor(info.width * across)) * 3;
  return [...data.subarray(at, at + 3)].map((level) => Math.round(level / 255));
}

async function sidewaysJpeg() {
  const red = await fill(64, 64, "red").png().toBuffer();
  const flat = await fill(128, 64, "blue")
    .composite([{ input: red, left: 0, top: 0 }])
    .png()
    .toBuffer();
  const exif = { IFD0: { Make: "SampleCam" }, IFD3: { GPSLatitude: "18/1 31/1 0/1" } };
  return fileOf(sharp(flat).withMetadata({ orientation: 6 }).withExifMerge(exif).jpeg());
}

test.each([
  ["JPEG", sidewaysJpeg],
  ["HEIC", heicFile],
])("a sideways %s is shown upright as a JPEG with no metadata", async (_type, make) => {
  const file = await make();
  const document = await upload(student, {}, file);
  expect(document.preview).toEqual({ width: 64, height: 128 });

  for (const variant of ["preview", "thumbnail"]) {
    const { body, headers } = await fetchVariant(document, variant);
    expect(headers.get("content-type")).toBe("image/jpeg");
    expect(await colourAt(body, 0.5, 0.2)).toEqual([1, 0, 0]);
    expect(await colourAt(body, 0.5, 0.8)).toEqual([0, 0, 1]);
    const { exif, xmp, iptc } = await sharp(body).metadata();
    expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
  }
  const original = (await fetchVariant(document, "original")).body;
  expect(Buffer.from(original).includes("SampleCam")).toBe(true);
});

test("transparency turns white", async () => {
  const document = await upload(student, {}, await fileOf(fill(40, 40, "#00000000").png()));
  expect(await colourAt((await fetchVariant(document, "preview")).body, 0.5, 0.5)).toEqual([
    1, 1, 1,
  ]);
});

test("a large photo is scaled to 2400 and 480", async () => {
  const document = await upload(student, {}, await fileOf(fill(4000, 3000, "teal").jpeg()));
  const thumbnail = await sharp((await fetchVariant(document, "thumbnail")).body).metadata();
  expect(document.preview).toEqual({ width: 2400, height: 1800 });
  expect(thumbnail).toMatchObject({ width: 480, height: 360 });
});

test.each([
  [1080, 12_000, { width: 720, height: 8000 }],
  [12_000, 1080, { width: 8000, height: 720 }],
  [600, 9000, { width: 600, height: 9000 }],
])("a screenshot of %i by %i keeps a readable short edge", async (width, height, preview) => {
  const file = await fileOf(fill(width, height, "white").jpeg());
  expect((await upload(student, {}, file)).preview).toEqual(preview);
});

test.each([
  ["a PDF", pdfFile],
  [
    "a cut-off JPEG",
    async () => new File([(await fileOf(fill(900, 900, "teal").jpeg())).slice(0, -999)], "a"),
  ],
  ["a JPEG that is only a signature", () => new File([Buffer.from("ffd8ffe0beef", "hex")], "a")],
  ["half a HEIC", () => new File([heicFile().slice(0, 300)], "a")],
  ["a HEIC that is only a signature", () => new File([heicFile().slice(0, 32)], "a")],
  [
    "a small PNG of 60 million pixels",
    () => fileOf(fill(10_000, 6000, "white").toColourspace("b-w").png({ compressionLevel: 1 })),
  ],
])("%s is kept and served, with no preview", async (_name, make) => {
  const file = await make();
  const document = await upload(student, {}, file);
  expect(document.preview).toBeNull();
  expect((await fetchVariant(document, "thumbnail")).status).toBe(404);
  expect((await fetchVariant(document, "original")).body).toHaveLength(file.size);
});
