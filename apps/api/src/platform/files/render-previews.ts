import { sizeWithin } from "@overseas/domain/files/picture-size";
import type { PictureBudget } from "@overseas/domain/files/picture-size";
import pLimit from "p-limit";
import sharp from "sharp";
import type { OutputInfo, Sharp } from "sharp";
import { decodeHeic } from "./decode-heic.ts";
import type { UploadedFile } from "./receive-upload.ts";

/** Enough to read the small print of an A4 scan. */
const PREVIEW: PictureBudget = { pixels: 2400 * 1800, shortEdge: 720 };
const THUMBNAIL: PictureBudget = { pixels: 480 * 360, shortEdge: 144 };
/** Takes a phone's 50-megapixel photo, and refuses a small file that unpacks to gigabytes. */
const MAX_PIXELS = 52_000_000;
/** Progressive pictures cannot be decoded a few rows at a time. */
const MAX_PROGRESSIVE_PIXELS = 26_000_000;
const TIMEOUT_SECONDS = 30;

/** Pictures wait their turn on disk, so memory follows these numbers and not the traffic. */
const inTurn = { heic: pLimit(1), other: pLimit(2) };
sharp.cache(false);

export interface Previews {
  width: number;
  height: number;
  preview: Buffer;
  thumbnail: Buffer;
}

async function decode(file: UploadedFile): Promise<Sharp> {
  const bytes = Buffer.concat(await file.read().toArray());
  if (file.mime === "image/heic") {
    const job = { bytes, maxPixels: MAX_PIXELS };
    const { data, width, height } = await decodeHeic(job, TIMEOUT_SECONDS * 1000);
    return sharp(data, { raw: { width, height, channels: 4 } });
  }
  const { isProgressive } = await sharp(bytes).metadata();
  const limitInputPixels = isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_PIXELS;
  // Many cameras write JPEGs that draw a warning and are fine.
  return sharp(bytes, { limitInputPixels, failOn: "error", autoOrient: true });
}

/** Sharp copies no metadata unless asked, so the position and the camera stay behind. */
async function asJpeg(
  picture: Sharp,
  budget: PictureBudget,
): Promise<{ data: Buffer; info: OutputInfo }> {
  const size = sizeWithin((await picture.metadata()).autoOrient, budget);
  return picture
    .timeout({ seconds: TIMEOUT_SECONDS })
    .resize({ ...size, fit: "fill" })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
}

async function render(file: UploadedFile): Promise<Previews> {
  const { data: preview, info } = await asJpeg(await decode(file), PREVIEW);
  const { data: thumbnail } = await asJpeg(sharp(preview), THUMBNAIL);
  return { width: info.width, height: info.height, preview, thumbnail };
}

/** Upright JPEGs of a picture that any browser can show. Rejects if it is damaged or too large. */
export function renderPreviews(file: UploadedFile): Promise<Previews> {
  return inTurn[file.mime === "image/heic" ? "heic" : "other"](render, file);
}
