import { z } from "zod";
import type { Role } from "../accounts/profile.ts";
import { idField, instantField, isBlank, optionalText } from "../contract/fields.ts";
import { destinationSchema } from "../destinations/destination.ts";
import { fileInfoSchema } from "../files/file-info.ts";

export const MAX_MESSAGE_LENGTH = 4000;

/** What a message is about. An application's names are kept as they were, since a draft can be discarded. */
export const subjectSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("application"),
    id: idField,
    /** The institute's. */
    name: z.string(),
    /** The first release did not keep it. */
    course: z.string().optional(),
  }),
  z.object({ kind: z.literal("destination"), id: destinationSchema }),
]);
export type Subject = z.infer<typeof subjectSchema>;

export const QUOTE_LENGTH = 160;

/** The start of an earlier message of the same thread, as a reply shows it. */
export const quoteSchema = z.object({
  id: idField,
  seq: z.int(),
  sender_id: idField,
  body: z.string(),
  file_name: z.string().nullable(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const messageSchema = z
  .object({
    id: idField,
    student_id: idField,
    /** Counts up from 1 in each thread, without gaps. */
    seq: z.int(),
    sender_id: idField,
    /** Set for counsellors, of whom a thread that was handed over has several. */
    sender_name: z.string().nullable(),
    body: z.string(),
    attachment_key: z.string().nullable(),
    attachment: fileInfoSchema.nullable(),
    about: subjectSchema.nullable(),
    reply_to: quoteSchema.nullable(),
    sent_at: instantField,
    delivered_at: instantField.nullable(),
    read_at: instantField.nullable(),
  })
  .meta({ id: "Message" });
export type Message = z.infer<typeof messageSchema>;

export function quoteOf({ id, seq, sender_id, body, attachment }: Message): Quote {
  const start = Array.from(body).slice(0, QUOTE_LENGTH).join("");
  return { id, seq, sender_id, body: start, file_name: attachment?.name ?? null };
}

export function sideOf({ sender_id, student_id }: Pick<Message, "sender_id" | "student_id">): Role {
  return sender_id === student_id ? "student" : "counsellor";
}

export function otherSide(side: Role): Role {
  return side === "student" ? "counsellor" : "student";
}

/** In code points, so that an emoji counts as one. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** Multipart turns each line break into two characters, so they are put back before counting. */
export const bodyField = z
  .string("Write a message")
  .overwrite((text) => text.replaceAll("\r\n", "\n").trim())
  .refine(
    (text) => text.length <= MAX_MESSAGE_LENGTH || lengthOf(text) <= MAX_MESSAGE_LENGTH,
    `Use at most ${MAX_MESSAGE_LENGTH} characters`,
  )
  .pipe(optionalText(2 * MAX_MESSAGE_LENGTH));

/** A message with no file, which must therefore have words. */
export const wordsSchema = z.object({
  body: bodyField.refine((text) => !isBlank(text), "Write a message"),
});
