import { crc32, inflateSync } from "node:zlib";
import { jpegSegments, pngChunks } from "@overseas/domain/files/file-parts";
import type { FileMime } from "@overseas/domain/files/file-rules";
import { eraseExif } from "./erase-exif.ts";
import { eraseText } from "./erase-text.ts";

/** A JPEG's segments from this type up hold metadata, and no part of the picture. */
const FIRST_METADATA_TYPE = 0xe0;
/** What starts each part of a block that is too long for one segment. XMP adds a digest, length and offset. */
const PART_HEADER = /^(Exif..|http:\/\/ns\.adobe\.com\/xmp\/extension\/.{41})/s;

const PNG_TEXTS = new Set(["tEXt", "zTXt", "iTXt"]);
/** A private chunk that readers skip. */
const PNG_BLANK = "voId";
/** Far above real metadata, so that a small file cannot unpack to a great deal of work. */
const LIMITS = { parts: 1000, unpackedBytes: 16_777_216 };

/** Says whether there was a position. */
function eraseIn(bytes: Buffer): boolean {
  const before = crc32(bytes);
  eraseExif(bytes);
  eraseText(bytes);
  return crc32(bytes) !== before;
}

/**
 * The metadata is searched as one copy, since a long block is cut anywhere, even inside a
 * coordinate, and so that no wrong length or offset in it can reach the picture.
 */
function eraseInJpeg(jpeg: Buffer): void {
  const segments = [...jpegSegments(jpeg)].slice(0, LIMITS.parts);
  const parts = segments
    .filter(({ type }) => type >= FIRST_METADATA_TYPE)
    .map(({ start, end }) => jpeg.subarray(start + 4, end))
    .map((data) => data.subarray(PART_HEADER.exec(data.toString("latin1", 0, 80))?.[0].length));
  const whole = Buffer.concat(parts);
  eraseIn(whole);
  let at = 0;
  for (const part of parts) at += whole.copy(part, 0, at);
  eraseIn(jpeg.subarray(segments.at(-1)?.end));
}

/** A PNG's text may be compressed, and ImageMagick writes whole EXIF and XMP blocks there in hex. */
function unpackText(type: string, data: Buffer, maxOutputLength: number): Buffer {
  let start = data.indexOf(0) + 1;
  const isCompressed = type === "zTXt" || (type === "iTXt" && data[start] === 1);
  if (type === "zTXt") start += 1;
  // Two flags, then a language and a translated keyword.
  if (type === "iTXt") start = data.indexOf(0, data.indexOf(0, start + 2) + 1) + 1;
  const stored = data.subarray(start);
  const text = isCompressed ? inflateSync(stored, { maxOutputLength }) : stored;
  if (!data.toString("latin1", 0, 80).startsWith("Raw profile type ")) return text;
  // The block's name and length come first.
  const hex = text.toString("latin1").trim().split(/\s+/).slice(2);
  return Buffer.from(hex.join(""), "hex");
}

function eraseInPng(png: Buffer): void {
  let room = LIMITS.unpackedBytes;
  function hidesPosition(type: string, data: Buffer): boolean {
    if (/^[^\0]*gps(dest)?(latitude|longitude)/i.test(data.toString("latin1", 0, 80))) return true;
    try {
      const text = unpackText(type, data, room);
      room -= Math.max(text.length, data.length);
      return eraseIn(text);
    } catch {
      // What cannot be searched cannot be vouched for.
      room = 0;
      return true;
    }
  }

  const chunks = [...pngChunks(png)].filter(
    ({ type, end }) => type !== "IDAT" && end <= png.length,
  );
  for (const { type, start, end } of chunks.slice(0, LIMITS.parts)) {
    if (type === "IEND") eraseIn(png.subarray(end));
    const data = png.subarray(start + 8, end - 4);
    const wasErased = eraseIn(data);
    // Packed text cannot be edited at the same length, so all of it goes.
    if (PNG_TEXTS.has(type) && hidesPosition(type, data)) {
      png.write(PNG_BLANK, start + 4);
      data.fill(0);
    } else if (!wasErased) continue;
    png.writeUInt32BE(crc32(png.subarray(start + 4, end - 4)), end - 4);
  }
}

/**
 * Blanks a picture's GPS position where it lies, so the pixels, the orientation and every offset
 * stay. Sharp would encode it again, and ExifTool needs Perl and skips appended pictures.
 */
export function erasePosition(picture: Buffer, mime: FileMime): void {
  if (mime === "image/png") eraseInPng(picture);
  else if (mime === "image/jpeg") eraseInJpeg(picture);
  else eraseIn(picture);
}
