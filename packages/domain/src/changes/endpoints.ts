import { z } from "zod";
import { endpoint } from "../contract/endpoint.ts";
import { idField, optionalText } from "../contract/fields.ts";
import { TOPICS } from "../contract/live-event.ts";

/** A short text for each topic, which differs whenever the caller's data under it does. */
const editionsSchema = z.partialRecord(z.enum([...TOPICS, "roster"]), z.string());
export type Editions = z.infer<typeof editionsSchema>;

export const getChanges = endpoint({
  method: "get",
  path: "/changes",
  summary: "The edition of each topic, so that a client refetches only what has changed",
  access: "signed_in",
  query: z.object({ roster: optionalText(20).optional() }),
  response: z.object({
    editions: editionsSchema,
    /** The students whom the caller reaches, or null if the `roster` asked with still stands. */
    student_ids: z.array(idField).nullable(),
  }),
});
