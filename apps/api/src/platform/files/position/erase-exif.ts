const TIFF_HEADERS = ["II*\0", "MM\0*"];
const EXIF_POINTER = 0x87_69;
const GPS_POINTER = 0x88_25;
const LAST_GPS_TAG = 0x1f;
/** The latitude and longitude of the camera, and of what it looked at. */
const COORDINATES = new Set([0x02, 0x04, 0x14, 0x16]);
/** The bytes of one value, by its type's number. */
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const ENTRY_BYTES = 12;
/** Far above what cameras write, so that no file can keep the search busy or have its pixels blanked. */
const LIMITS = { blocks: 64, directories: 8, entries: 512, gpsValueBytes: 256 };

interface Entry {
  at: number;
  tag: number;
  /** The length of the value. */
  size: number;
  /** Where the value is, if it is longer than 4 bytes, or the directory that a pointer names. */
  offset: number;
}

/** In the byte order of the block's header, from which its offsets count. Zero past its end. */
function numberAt(tiff: Buffer, at: number, length: 2 | 4): number {
  if (at + length > tiff.length) return 0;
  return tiff[0] === 0x49 ? tiff.readUIntLE(at, length) : tiff.readUIntBE(at, length);
}

function entriesOf(tiff: Buffer, directory: number): Entry[] {
  const length = numberAt(tiff, directory, 2);
  if (directory < 8 || length > LIMITS.entries) return [];
  return Array.from({ length }, (_, index) => {
    const at = directory + 2 + index * ENTRY_BYTES;
    const size = (VALUE_BYTES[numberAt(tiff, at + 2, 2)] ?? 0) * numberAt(tiff, at + 4, 4);
    return { at, tag: numberAt(tiff, at, 2), size, offset: numberAt(tiff, at + 8, 4) };
  });
}

/** Many cameras write a GPS directory with no coordinates, and Android's picker zeroes them. Those stay. */
function eraseGps(tiff: Buffer, directory: number): boolean {
  const entries = entriesOf(tiff, directory)
    .filter(({ tag, size }) => tag <= LAST_GPS_TAG && size > 0 && size <= LIMITS.gpsValueBytes)
    .map(({ at, tag, size, offset }) => ({
      tag,
      entry: tiff.subarray(at, at + ENTRY_BYTES),
      value: tiff.subarray(size > 4 ? offset : at + 8).subarray(0, size),
    }));
  if (!entries.some(({ tag, value }) => COORDINATES.has(tag) && value.some(Boolean))) return false;
  for (const bytes of entries.flatMap(({ entry, value }) => [entry, value])) bytes.fill(0);
  return true;
}

function eraseInBlock(tiff: Buffer): void {
  const directories = new Set([numberAt(tiff, 4, 4)]);
  for (const directory of directories) {
    if (directories.size > LIMITS.directories) return;
    const entries = entriesOf(tiff, directory);
    const link = directory + 2 + entries.length * ENTRY_BYTES;
    if (entries.length > 0) directories.add(numberAt(tiff, link, 4));
    // Last first, since removing an entry moves those after it.
    for (const { at, tag, offset } of entries.toReversed()) {
      if (tag === EXIF_POINTER) directories.add(offset);
      if (tag !== GPS_POINTER || !eraseGps(tiff, offset)) continue;
      tiff.copyWithin(at, at + ENTRY_BYTES, link + 4);
      const left = numberAt(tiff, directory, 2) - 1;
      if (tiff[0] === 0x49) tiff.writeInt16LE(left, directory);
      else tiff.writeInt16BE(left, directory);
    }
  }
}

/**
 * Blanks the GPS directory of every EXIF block in `bytes`. Blocks are found by their own header
 * and not through the container, which also reaches the further pictures that phones append.
 */
export function eraseExif(bytes: Buffer): void {
  for (const header of TIFF_HEADERS) {
    let at = bytes.indexOf(header);
    for (let seen = 0; at !== -1 && seen < LIMITS.blocks; seen++) {
      eraseInBlock(bytes.subarray(at));
      at = bytes.indexOf(header, at + header.length);
    }
  }
}
