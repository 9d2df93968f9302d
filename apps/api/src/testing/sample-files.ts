import { readFileSync } from "node:fs";
import sharp from "sharp";
import type { Sharp } from "sharp";

function noisy(width: number, height: number): Sharp {
  const noise = { type: "gaussian", mean: 128, sigma: 40 } as const;
  return sharp({ create: { width, height, channels: 3, background: "grey", noise } });
}

/** A file that starts as a PDF does, of exactly this size. */
export function pdfFile(bytes = 1024, name = "statement.pdf"): File {
  const content = Buffer.alloc(bytes, "0123456789 ");
  content.write("%PDF-1.7\n");
  return new File([content], name, { type: "application/pdf" });
}

/** A 600 by 400 JPEG. */
export async function photoFile(): Promise<File> {
  const create = { width: 600, height: 400, channels: 3, background: "teal" } as const;
  const content = await sharp({ create }).jpeg().toBuffer();
  return new File([new Uint8Array(content)], "photo.jpg", { type: "image/jpeg" });
}

/**
 * A generated HEIC, since nothing in the workspace can encode one. It is stored
 * 128 by 64, red then blue, with a quarter turn that puts red on top, and a GPS position.
 */
export function heicFile(name = "photo.heic", type = "image/heic"): File {
  return new File([readFileSync(new URL("sideways.heic", import.meta.url))], name, { type });
}

/** A noisy 12-megapixel JPEG of nearly 10 MB, the dearest that a phone is likely to send. */
export async function cameraPhotoFile(): Promise<File> {
  const content = await noisy(4032, 3024).jpeg({ quality: 94 }).toBuffer();
  return new File([new Uint8Array(content)], "photo.jpg", { type: "image/jpeg" });
}

/** A noisy picture, stored sideways, whose EXIF puts it in Pune. */
export function locatedPicture(format: "jpeg" | "png"): Promise<Buffer> {
  const IFD3 = {
    GPSLatitudeRef: "N",
    GPSLatitude: "18/1 31/1 13/1",
    GPSLongitudeRef: "E",
    GPSLongitude: "73/1 51/1 24/1",
  };
  return noisy(600, 400)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: "SampleCam" }, IFD3 })
    .toFormat(format)
    .toBuffer();
}

/** A scrolling screenshot of 1,080 by 12,000, as a JPEG that is large enough for the app to shrink. */
export async function longScreenshotFile(): Promise<File> {
  const content = await noisy(1080, 12_000).jpeg({ quality: 40 }).toBuffer();
  return new File([new Uint8Array(content)], "screenshot.jpg", { type: "image/jpeg" });
}
