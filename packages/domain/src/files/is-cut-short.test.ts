import { expect, test } from "vitest";
import { isCutShort } from "./is-cut-short.ts";

const bytes = (text) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

test.each([
  ["image/jpeg", "\xFF\xD8\xFF\xE1\0\x06\xFF\xD8\xFF\xD9\xFF\xDA\0\x02rows\xFF\0rows\xFF\xD9", 14],
  ["image/png", "\x89PNG\r\n\x1A\n\0\0\0\x04IDATIENDsum.\0\0\0\0IENDsum.", 8],
  ["image/heic", "\0\0\0\x10ftypheic\0\0\0\0\0\0\0\x0Cmeta....\0\0\0\x14mdatrowsrowsrows", 16],
  ["application/pdf", "%PDF-1.7\n1 0 obj\nendobj\ntrailer\n%%EOF", 17],
])(
  "a whole %s passes, with anything after it, and one cut anywhere does not",
  (mime, whole, from) => {
    expect(isCutShort(bytes(whole), mime)).toBe(false);
    expect(isCutShort(bytes(`${whole}and what a camera or a bank appends`), mime)).toBe(false);
    for (let length = from; length < whole.length; length++) {
      expect(isCutShort(bytes(whole.slice(0, length)), mime), `${length} bytes`).toBe(true);
    }
  },
);
