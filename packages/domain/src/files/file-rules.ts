export const MAX_FILE_BYTES = 10_485_760;
const PDF_HEADER = "%PDF-";
/** How much of a file's start `mimeOf` looks at. Readers take a PDF whose header starts in the first 1,024 bytes. */
export const HEAD_BYTES = 1023 + PDF_HEADER.length;

export const FILE_MIMES = ["application/pdf", "image/jpeg", "image/png", "image/heic"] as const;
export type FileMime = (typeof FILE_MIMES)[number];

const HEVC_BRANDS = new Set(["heic", "heix", "heim", "heis", "hevc", "hevx"]);

/** An archive, a program or a page may hold or mention a PDF near its start, and is still not one. */
const HOLDS_A_PDF =
  /^(PK\p{Cc}{2}|Rar!|MZ|(\u00EF\u00BB\u00BF)?\s*<(!doctype|html|svg|script|\?xml))/iu;

/** HEIC shares its container with AVIF and MP4. The brands in its first box tell them apart. */
function isHeic(head: Uint8Array, text: string): boolean {
  if (!text.startsWith("\0\0\0") || text.slice(4, 8) !== "ftyp") return false;
  const brands = text.slice(8, head[3]).match(/.{4}/gs) ?? [];
  return brands.some((brand) => HEVC_BRANDS.has(brand));
}

/**
 * The type of a file by its leading bytes, if it is one that we take. Names and
 * labels are ignored, since phones hand over HEIC labelled as JPEG, or as nothing.
 */
export function mimeOf(head: Uint8Array): FileMime | undefined {
  const text = String.fromCodePoint(...head.subarray(0, HEAD_BYTES));
  if (text.startsWith("\u00FF\u00D8\u00FF")) return "image/jpeg";
  if (text.startsWith("\u0089PNG\r\n\u001A\n")) return "image/png";
  if (isHeic(head, text)) return "image/heic";
  return text.includes(PDF_HEADER) && !HOLDS_A_PDF.test(text) ? "application/pdf" : undefined;
}

export type FileFault = "too_large" | "unsupported_type" | "empty_file";

/** The one check of a file, made on the device before upload and again by the server. */
export function checkFile(
  head: Uint8Array,
  sizeBytes: number,
): { mime: FileMime } | { fault: FileFault } {
  if (sizeBytes > MAX_FILE_BYTES) return { fault: "too_large" };
  if (sizeBytes === 0) return { fault: "empty_file" };
  const mime = mimeOf(head);
  return mime ? { mime } : { fault: "unsupported_type" };
}
