/** A stretch of a file, with its own header. `end` is what the header claims, and may be past the file's. */
interface Part<Type> {
  type: Type;
  start: number;
  end: number;
}

const START_OF_SCAN = 0xda;

function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function nameAt(bytes: Uint8Array, at: number): string {
  return String.fromCodePoint(...bytes.subarray(at, at + 4));
}

/** A JPEG's segments, up to where its compressed rows begin. */
export function* jpegSegments(bytes: Uint8Array): Generator<Part<number>> {
  const view = viewOf(bytes);
  for (let start = 2; start + 4 <= bytes.length;) {
    const type = view.getUint8(start + 1);
    // Readers pass over padding between segments.
    if (bytes[start] !== 0xff || type === 0xff) {
      start += 1;
      continue;
    }
    const end = start + 2 + view.getUint16(start + 2);
    yield { type, start, end };
    if (type === START_OF_SCAN) return;
    start = end;
  }
}

/** Each has 4 bytes of length, 4 of type, its data, and 4 of checksum. */
export function* pngChunks(bytes: Uint8Array): Generator<Part<string>> {
  const view = viewOf(bytes);
  for (let start = 8; start + 8 <= bytes.length;) {
    const end = start + 12 + view.getUint32(start);
    yield { type: nameAt(bytes, start + 4), start, end };
    start = end;
  }
}

/** A HEIC's outermost boxes. A size of 1 means that a longer one follows, and 0 the rest of the file. */
export function* heicBoxes(bytes: Uint8Array): Generator<Part<string>> {
  const view = viewOf(bytes);
  for (let start = 0; start + 16 <= bytes.length;) {
    const stated = view.getUint32(start);
    const size = stated === 1 ? view.getUint32(start + 12) : stated;
    const end = size < 8 ? bytes.length : start + size;
    yield { type: nameAt(bytes, start + 4), start, end };
    start = end;
  }
}
