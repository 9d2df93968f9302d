const TIFF_HEADERS = ["II*\0", "MM\0*"];
const EXIF_POINTER = 0x87_69;
const GPS_POINTER = 0x88_25;
/** The latitude and longitude of the camera, and of what it looked at. */
const COORDINATES = new Set([0x02, 0x04, 0x14, 0x16]);
/** The bytes of one value, by its type's number. */
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const ENTRY_BYTES = 12;
/** Far above what cameras write, and low enough that no file can keep the search busy. */
const LIMITS = { blocks: 64, directories: 8, entries: 512 };

interface Entry {
  at: number;
  tag: number;
  /** The length of the value. */
  size: number;
  /** Where the value is, if it is longer than 4 bytes, or the directory that a pointer names. */
  offset: number;
}

/** An EXIF block, whose offsets all count from its header. */
class Tiff {
  readonly #bytes: Buffer;
  readonly #view: DataView;
  readonly #isLittleEndian: boolean;

  constructor(bytes: Buffer) {
    this.#bytes = bytes;
    this.#view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.#isLittleEndian = bytes[0] === 0x49;
  }

  erasePosition(): void {
    const directories = new Set([this.#long(4)]);
    for (const directory of directories) {
      const entries = this.#entries(directory);
      if (entries.length === 0 || directories.size > LIMITS.directories) continue;
      const link = directory + 2 + entries.length * ENTRY_BYTES;
      directories.add(this.#long(link));
      // Last first, since removing an entry moves those after it.
      for (const { at, tag, offset } of entries.toReversed()) {
        if (tag === EXIF_POINTER) directories.add(offset);
        if (tag !== GPS_POINTER || !this.#eraseGps(offset)) continue;
        this.#bytes.copyWithin(at, at + ENTRY_BYTES, link + 4);
        this.#view.setUint16(directory, this.#short(directory) - 1, this.#isLittleEndian);
      }
    }
  }

  /** Many cameras write a GPS directory with no position in it, which is left alone. */
  #eraseGps(directory: number): boolean {
    const entries = this.#entries(directory);
    if (!entries.some(({ tag }) => COORDINATES.has(tag))) return false;
    for (const { size, offset } of entries) {
      if (size > 4 && offset + size <= this.#bytes.length)
        this.#bytes.fill(0, offset, offset + size);
    }
    this.#bytes.fill(0, directory, directory + 2 + entries.length * ENTRY_BYTES);
    return true;
  }

  /** None where there is no whole directory. */
  #entries(directory: number): Entry[] {
    const length = this.#short(directory);
    const end = directory + 2 + length * ENTRY_BYTES;
    if (directory < 8 || length > LIMITS.entries || end > this.#bytes.length) return [];
    return Array.from({ length }, (_, index) => {
      const at = directory + 2 + index * ENTRY_BYTES;
      const size = (VALUE_BYTES[this.#short(at + 2)] ?? 0) * this.#long(at + 4);
      return { at, tag: this.#short(at), size, offset: this.#long(at + 8) };
    });
  }

  #short(at: number): number {
    return at + 2 > this.#bytes.length ? 0 : this.#view.getUint16(at, this.#isLittleEndian);
  }

  #long(at: number): number {
    return at + 4 > this.#bytes.length ? 0 : this.#view.getUint32(at, this.#isLittleEndian);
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
      new Tiff(bytes.subarray(at)).erasePosition();
      at = bytes.indexOf(header, at + header.length);
    }
  }
}
