import { pipeline, Transform } from "node:stream";
import type { Readable } from "node:stream";
import pLimit from "p-limit";
import type { Platform } from "../platform.ts";
import { erasePosition } from "./position/erase-position.ts";
import { openStored, readStored } from "./stored-file.ts";
import type { StoredFile } from "./stored-file.ts";

/** Bytes to serve in place of those stored at an offset. */
interface Patch {
  at: number;
  bytes: Buffer;
}

const PATCH_BYTES = 4096;
/** A picture is whole in memory only while it is searched, however slowly it is then downloaded. */
const inTurn = pLimit(4);

async function positionPatches(platform: Platform, file: StoredFile): Promise<Patch[]> {
  const stored = await readStored(platform, file.key);
  const erased = Buffer.from(stored);
  erasePosition(erased, file.mime);
  const patches: Patch[] = [];
  for (let at = 0; at < stored.length; at += PATCH_BYTES) {
    const bytes = erased.subarray(at, at + PATCH_BYTES);
    if (!bytes.equals(stored.subarray(at, at + PATCH_BYTES))) {
      patches.push({ at, bytes: Buffer.from(bytes) });
    }
  }
  return patches;
}

function patching(patches: Patch[]): Transform {
  let offset = 0;
  return new Transform({
    transform(stored: Buffer, _encoding, done): void {
      const chunk = Buffer.from(stored);
      for (const { at, bytes } of patches) {
        if (at < offset + chunk.length && offset < at + bytes.length) {
          bytes.copy(chunk, Math.max(0, at - offset), Math.max(0, offset - at));
        }
      }
      offset += chunk.length;
      done(null, chunk);
    },
  });
}

/**
 * A file as it may leave the server: a picture's GPS position is blanked, and its length stays.
 * Doing so on the way out covers whatever the store holds, a restored backup included.
 */
export async function openOriginal(platform: Platform, file: StoredFile): Promise<Readable> {
  const isPicture = file.mime !== "application/pdf";
  const patches = isPicture ? await inTurn(positionPatches, platform, file) : [];
  const bytes = await openStored(platform, file.key);
  // A failure of either stream ends both, and reaches whoever reads the last.
  return patches.length > 0 ? pipeline(bytes, patching(patches), () => {}) : bytes;
}
