import { parentPort, workerData } from "node:worker_threads";
import decode from "heic-decode";

export interface HeicJob {
  bytes: Uint8Array;
  maxPixels: number;
}

/** Upright RGBA, since the decoder applies the file's own rotation. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

type Undecoded = Omit<Pixels, "data"> & { decode: () => Promise<Pixels> };

const { bytes, maxPixels } = workerData as HeicJob;
// The published types predate the size that each image gives before it is decoded.
const [image] = (await decode.all({ buffer: bytes })) as unknown as Undecoded[];
if (!image || image.width * image.height > maxPixels) throw new Error("Too many pixels");
const pixels: Pixels = await image.decode();
parentPort?.postMessage(pixels, [pixels.data.buffer as ArrayBuffer]);
