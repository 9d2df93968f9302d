import * as fc from "fast-check";
import { expect, test } from "vitest";
import { cleanFileName } from "./file-name.ts";
import { checkFile, FILE_MIMES, MAX_FILE_BYTES, mimeOf } from "./file-rules.ts";

const bytes = (text: string) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
const box = (major: string, ...compatible: string[]) =>
  `\0\0\0${String.fromCharCode(16 + 4 * compatible.length)}ftyp${major}\0\0\0\0${compatible.join("")}`;

test.each([
  ["a PDF", "%PDF-1.7\n", "application/pdf"],
  ["a PDF after a byte-order mark and a blank line", "\xEF\xBB\xBF\r\n%PDF-1.4", "application/pdf"],
  ["a PDF after four zero bytes", "\0\0\0\0%PDF-1.4", "application/pdf"],
  ["a PDF after a server's headers", "HTTP/1.1 200 OK\r\n\r\n%PDF-1.4", "application/pdf"],
  ["a PDF that starts at the 1,024th byte", `${"x".repeat(1023)}%PDF-1.4`, "application/pdf"],
  ["a PDF that starts later", `${"x".repeat(1024)}%PDF-1.4`, undefined],
  ["a ZIP with a PDF in it", "PK\x03\x04a.pdf%PDF-1.4", undefined],
  ["a JPEG whose comment mentions a PDF", "\xFF\xD8\xFF\xFE%PDF-1.4", "image/jpeg"],
  ["a JPEG", "\xFF\xD8\xFF\xE1", "image/jpeg"],
  ["a PNG", "\x89PNG\r\n\x1A\n", "image/png"],
  ["an iPhone's HEIC", box("heic", "mif1", "heic"), "image/heic"],
  ["a HEIC whose main brand is the general one", box("mif1", "mif1", "heic"), "image/heic"],
  ["an AVIF", box("avif", "mif1", "miaf"), undefined],
  ["a video with the word heic after its first box", `${box("isom", "mp41")}heic`, undefined],
  ["a page that mentions a PDF", "<html>%PDF-1.7", undefined],
  ["a Word file", "PK\x03\x04", undefined],
  ["a WebP", "RIFF\0\0\0\0WEBP", undefined],
])("%s is known by its leading bytes", (_name, head, mime) => {
  expect(mimeOf(bytes(head))).toBe(mime);
});

test("the limit is 10,485,760 bytes exactly, and an empty file has its own fault", () => {
  const head = bytes("%PDF-1.7");
  expect(checkFile(head, 10_485_760)).toEqual({ mime: "application/pdf" });
  expect(checkFile(head, MAX_FILE_BYTES + 1)).toEqual({ fault: "too_large" });
  expect(checkFile(bytes(""), 0)).toEqual({ fault: "empty_file" });
});

test.each([
  ["Bank statement.PDF", "application/pdf", "Bank statement.pdf"],
  ["IMG_0042.jpg", "image/heic", "IMG_0042.heic"],
  ["पासपोर्ट.jpeg", "image/jpeg", "पासपोर्ट.jpg"],
  ["B.Tech sem 1", "application/pdf", "B.Tech sem 1.pdf"],
  ["offer.html", "application/pdf", "offer.html.pdf"],
  [String.raw`C:\Users\asha\scan.png`, "image/png", "scan.png"],
  ["../../.profile", "image/png", "profile.png"],
  ['a"\r\nb\u202Efdp', "image/png", "a b fdp.png"],
  ["", "image/jpeg", "file.jpg"],
] as const)("the name %j of a %s becomes %j", (given, mime, name) => {
  expect(cleanFileName(given, mime)).toBe(name);
});

test("any name comes out as one that a file system takes, and stays so", async () => {
  const names = fc.string({ unit: "binary", maxLength: 400, size: "max" });
  await fc.assert(
    fc.property(names, fc.constantFrom(...FILE_MIMES), (given, mime) => {
      const name = cleanFileName(given, mime);
      expect(encodeURIComponent(name).replaceAll(/%../g, "x").length).toBeLessThanOrEqual(255);
      expect(name).toMatch(/^[^./\\\p{Cc}][^/\\\p{Cc}]*$/u);
      expect(cleanFileName(name, mime)).toBe(name);
    }),
    { seed: 1 },
  );
});
