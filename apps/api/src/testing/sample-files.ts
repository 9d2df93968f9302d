import sharp from "sharp";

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
