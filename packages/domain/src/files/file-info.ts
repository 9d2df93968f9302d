import { z } from "zod";
import { FILE_MIMES } from "./file-rules.ts";

/** What is known of a stored file without fetching it. */
export const fileInfoSchema = z.object({
  name: z.string(),
  mime: z.enum(FILE_MIMES),
  size_bytes: z.int(),
  /** The size of the upright preview. Null for a PDF, and for a picture that would not decode. */
  preview: z.object({ width: z.int(), height: z.int() }).nullable(),
});
export type FileInfo = z.infer<typeof fileInfoSchema>;

export const FILE_VARIANTS = ["original", "preview", "thumbnail"] as const;
export type FileVariant = (typeof FILE_VARIANTS)[number];

/** The query of every route that answers with a file. Previews and thumbnails are JPEGs with no metadata. */
export const fileQuery = z.object({
  variant: z.enum(FILE_VARIANTS, "Choose original, preview or thumbnail").default("original"),
});
