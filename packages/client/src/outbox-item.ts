import { z } from "zod";
import type { UploadFile } from "./http-request.ts";

export const keptFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  mime: z.string(),
  size_bytes: z.number(),
});
/** Names a copy by an id and never by a path, which changes when the app is updated. */
export type KeptFile = z.infer<typeof keptFileSchema>;
/** A file where a picker left it, which the system may clear at any time. */
export type PickedFile = Omit<KeptFile, "id"> & { content: UploadFile };

/** Holds copies of the files that wait in a draft or an outbox. */
export interface FileKeeper {
  keep: (accountId: string, id: string, file: PickedFile) => Promise<KeptFile>;
  /** Undefined when the copy is gone. */
  open: (accountId: string, file: KeptFile) => Promise<UploadFile | undefined>;
  remove: (accountId: string, id: string) => Promise<void>;
  erase: (accountId: string) => Promise<void>;
}

/**
 * What is stored for each item. A change of shape needs a new `version` and a
 * reader for the old one, since a queue outlives an update of the app.
 */
export const storedItemSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  /** Items of one lane go one at a time, by rising `order`. */
  lane: z.string(),
  order: z.number(),
  queued_at: z.string(),
  payload: z.unknown(),
  file: keptFileSchema.optional(),
  /** Why the item was refused, in words fit to show. */
  failure: z.string().optional(),
});

export type StoredItem<Payload> = Omit<z.infer<typeof storedItemSchema>, "payload"> & {
  payload: Payload;
};

export type OutboxItem<Payload> = StoredItem<Payload> & {
  state: "queued" | "sending" | "failed";
  /** The share of the file sent so far, from 0 to 1. */
  progress?: number;
};
