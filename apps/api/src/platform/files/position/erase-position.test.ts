import { crc32, deflateSync } from "node:zlib";
import { pngChunks } from "@overseas/domain/files/file-parts";
import { mimeOf } from "@overseas/domain/files/file-rules";
import exifr from "exifr";
import * as fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";
import { heicFile, locatedPicture } from "../../../testing/sample-files.ts";
import { decodeHeic } from "../decode-heic.ts";
import { erasePosition } from "./erase-position.ts";

const latin1 = (text) => Buffer.from(text, "latin1");
const plain = () => sharp({ create: { width: 8, height: 4, channels: 3, background: "teal" } });
const uprightPixels = (bytes) =>
  sharp(bytes, { autoOrient: true, failOn: "warning" }).raw().toBuffer({ resolveWithObject: true });
const xmp = (attributes, elements = "") =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmp:Rating="4" ${attributes}>${elements}</rdf:Description></rdf:RDF></x:xmpmeta>`;
const AS_ATTRIBUTES = xmp(`exif:GPSLatitude="18,31.2N" exif:GPSLongitude='73,51.4E'`);

function erased(picture) {
  const copy = Buffer.from(picture);
  erasePosition(copy, mimeOf(copy));
  return copy;
}

async function pngWith(type, ...data) {
  const png = await plain().png().toBuffer();
  const chunk = Buffer.concat([Buffer.alloc(4), latin1(type), ...data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(chunk.length - 12);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return Buffer.concat([png.subarray(0, 33), chunk, png.subarray(33)]);
}

/** With an APP1 segment for each of `blocks`. */
async function jpegWith(...blocks) {
  const jpeg = await plain().jpeg().toBuffer();
  const segments = blocks.map((block) => {
    const segment = latin1(`\xFF\xE1..${block}`);
    segment.writeUInt16BE(segment.length - 2, 2);
    return segment;
  });
  return Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]);
}

/** An EXIF block whose only tag is a latitude, which claims to be `count` fractions long. */
function exifWith(fractions, count = 3) {
  const long = (value) => value.toString(16).padStart(8, "0");
  const pointer = `0001 8825 0004 ${long(1)} ${long(26)} ${long(0)}`;
  const gps = `0001 0002 0005 ${long(count)} ${long(44)} ${long(0)}`;
  const hex = `4d4d002a ${long(8)} ${pointer} ${gps} ${fractions.map(long).join("")}`;
  return `Exif\0\0${Buffer.from(hex.replaceAll(" ", ""), "hex").toString("latin1")}`;
}
const PUNE = [18, 1, 31, 1, 13, 1];

test.each(["jpeg", "png"])(
  "a %s loses the position in its EXIF, and nothing else",
  async (format) => {
    const picture = await locatedPicture(format);
    const served = erased(picture);
    expect((await exifr.gps(picture)).latitude).toBeCloseTo(18.52, 1);
    const tags = await exifr.parse(served, { translateValues: false });
    expect(Object.keys(tags).join()).not.toMatch(/gps|itude/i);
    expect(tags).toMatchObject({ Make: "SampleCam", Orientation: 6 });
    expect((await uprightPixels(served)).data.equals((await uprightPixels(picture)).data)).toBe(
      true,
    );
  },
);

test("a HEIC loses its position, and decodes to the same upright pixels", async () => {
  const picture = Buffer.from(await heicFile().bytes());
  const tagsOf = async (bytes) => {
    const { exif } = await sharp(bytes).metadata();
    return exifr.parse(exif.subarray(exif.toString("latin1").search(/II\*|MM.\*/)));
  };
  const pixelsOf = (bytes) => decodeHeic({ bytes, maxPixels: 10_000 }, 30_000);
  expect(await tagsOf(picture)).toHaveProperty("GPSLatitude");
  expect(Object.keys(await tagsOf(erased(picture))).join()).not.toMatch(/gps|itude/i);
  expect(await pixelsOf(erased(picture))).toEqual(await pixelsOf(picture));
});

test.each([
  ["attributes", AS_ATTRIBUTES],
  [
    "elements",
    xmp(
      "",
      "<e:GPSLatitude>18,31.2N</e:GPSLatitude><e:GPSLongitude a='b'>73,51.4E</e:GPSLongitude>",
    ),
  ],
  ["elements with no prefix", xmp("", `<GPSLatitude xmlns="exif">18,31.2N</GPSLatitude>`)],
  ["a nested value", xmp("", "<e:GPSLatitude><rdf:value>18,31.2N</rdf:value></e:GPSLatitude>")],
  ["a drone's own names", xmp(`drone-dji:LRFTargetLat="+31.2" drone-dji:GpsLongtitude="+51.4"`)],
  ["another schema's names", xmp(`dwc:decimalLatitude="31.2" geo:Longitude="51.4"`)],
])("XMP loses a position written as %s, and keeps the rest", async (_form, text) => {
  for (const format of ["jpeg", "png"]) {
    const served = erased(await plain().withXmp(text).toFormat(format).toBuffer());
    expect((await sharp(served).metadata()).xmpAsString ?? "").not.toMatch(/31\.2|51\.4|itude/);
    expect((await uprightPixels(served)).info.width).toBe(8);
    if (format === "jpeg")
      expect(await exifr.parse(served, { xmp: true })).toMatchObject({ Rating: 4 });
  }
});

test("a position that is cut between two segments goes too", async () => {
  const xmpParts = AS_ATTRIBUTES.split(/(?<=GPSLat)/).map(
    (part) => `http://ns.adobe.com/xmp/extension/\0${"0".repeat(40)}${part}`,
  );
  const exif = exifWith(PUNE);
  const picture = await jpegWith(exif.slice(0, 20), `Exif\0\0${exif.slice(20)}`, ...xmpParts);
  const served = erased(picture);
  expect(served.toString("latin1")).not.toMatch(/31\.2|51\.4/);
  expect(served.toString("latin1")).not.toContain(exif.slice(-24));
  expect(await uprightPixels(served)).toEqual(await uprightPixels(picture));
});

test("a position whose length is wrong takes none of the picture with it", async () => {
  const picture = await jpegWith(exifWith(PUNE, 30));
  expect(erased(picture)).not.toEqual(picture);
  expect(await uprightPixels(erased(picture))).toEqual(await uprightPixels(picture));
});

test("a second picture and a video after a JPEG's end lose theirs", async () => {
  const first = await plain().jpeg().toBuffer();
  const video = latin1("\xA9xyz+18.5204+073.8567/");
  const served = erased(Buffer.concat([first, await locatedPicture("jpeg"), video]));
  expect(await exifr.gps(served.subarray(first.length))).toBeUndefined();
  expect(served.includes("18.5204")).toBe(false);
});

test("a PNG loses packed text that holds a position", async () => {
  const { exif } = await sharp(await locatedPicture("jpeg")).metadata();
  const hex = `\nexif\n${exif.length}\n${exif.toString("hex").replaceAll(/.{72}/g, "$&\n")}\n`;
  for (const [type, ...data] of [
    ["zTXt", latin1("Raw profile type exif\0\0"), deflateSync(hex)],
    ["tEXt", latin1(`Raw profile type APP1\0${hex}`)],
    ["tEXt", latin1("exif:GPSLatitude\u000018/1, 31/1, 0/1")],
    ["iTXt", latin1("XML:com.adobe.xmp\0\x01\0\0\0"), deflateSync(AS_ATTRIBUTES)],
  ]) {
    const served = erased(await pngWith(type, ...data));
    expect([...pngChunks(served)].map((chunk) => chunk.type)).not.toContain(type);
    expect(served.includes(data.at(-1))).toBe(false);
    expect((await uprightPixels(served)).info.width).toBe(8);
  }
});

test("a picture with no position stays byte for byte", async () => {
  const exif = { IFD0: { Make: "SampleCam" }, IFD3: { GPSDateStamp: "2027:01:07" } };
  const described = () => plain().withExif(exif).withXmp(xmp(`exif:GPSVersionID="2.2.0.0"`));
  for (const picture of [
    await described().jpeg().toBuffer(),
    await described().png().toBuffer(),
    await jpegWith(exifWith([0, 0, 0, 0, 0, 0])),
    await pngWith("zTXt", latin1("Comment\0\0"), deflateSync("Scanned at the branch")),
  ]) {
    expect(erased(picture)).toEqual(picture);
  }
});

test("no damage to a picture makes the search fail", async () => {
  const pictures = [
    await locatedPicture("jpeg"),
    await locatedPicture("png"),
    await heicFile().bytes(),
  ];
  const damage = fc.array(fc.tuple(fc.nat(900), fc.constantFrom(0, 1, 127, 255)), {
    maxLength: 60,
    size: "max",
  });
  await fc.assert(
    fc.property(fc.constantFrom(...pictures), damage, fc.nat(1500), (picture, changes, length) => {
      const damaged = Buffer.from(picture.subarray(0, length));
      for (const [at, byte] of changes) damaged[at] = byte;
      expect(() => erasePosition(damaged, mimeOf(picture))).not.toThrow();
    }),
    { seed: 1, numRuns: 2000 },
  );
});
