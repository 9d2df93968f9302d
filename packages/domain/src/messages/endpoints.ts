import { z } from "zod";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { cursorField, idField, idParams, instantField, requiredText } from "../contract/fields.ts";
import { destinationSchema } from "../destinations/destination.ts";
import { fileQuery } from "../files/file-info.ts";
import { bodyField, messageSchema } from "./message.ts";
import { receiptsSchema } from "./receipts.ts";
import { THREAD_FILTERS, threadCountsSchema, threadSummarySchema } from "./thread-summary.ts";

export const PAGE_SIZE = 50;
export const LARGEST_PAGE = 200;
const LARGEST_SEQ = 2 ** 31 - 1 - LARGEST_PAGE;
const NOT_A_SEQ = "Give a whole number, 0 or more";

/** A number past the end of a thread means its end. */
const seqField = z
  .int(NOT_A_SEQ)
  .min(0, NOT_A_SEQ)
  .overwrite((seq) => Math.min(seq, LARGEST_SEQ));
const seqInQuery = z.coerce.number<number | string>(NOT_A_SEQ).pipe(seqField);

export const sendMessage = endpoint({
  method: "post",
  path: "/students/:id/messages",
  summary: "Send a message. Sending the same id again answers with the stored one",
  access: "signed_in",
  params: idParams,
  body: z
    .object({
      id: idField,
      body: bodyField.default(""),
      /** If it has been discarded meanwhile, the message goes without it. */
      application_id: idField.nullish(),
      destination: destinationSchema.nullish(),
      reply_to_id: idField.nullish(),
      /** False leaves the student's questions waiting, as a notice sent to several students should. */
      is_answer: z.union([z.boolean(), z.stringbool()], "Give true or false").optional(),
    })
    .refine(({ application_id, destination }) => !(application_id && destination), {
      path: ["destination"],
      error: "A message is about an application or a destination, not both",
    }),
  file: "optional",
  response: messageSchema,
});

export const listMessages = endpoint({
  method: "get",
  path: "/students/:id/messages",
  summary: "A run of the thread by rising seq, the latest by default, and its receipts",
  access: "signed_in",
  params: idParams,
  query: z
    .object({
      before: seqInQuery.optional(),
      after: seqInQuery.optional(),
      /** Takes the place of both: `after-50` goes forward, and a bare seq goes back. */
      cursor: z
        .string()
        .regex(/^(after-)?\d{1,9}$/, "That page no longer exists. Reload the list")
        .optional(),
      limit: seqInQuery
        .refine((limit) => limit > 0, "Ask for at least one message")
        .overwrite((limit) => Math.min(limit, LARGEST_PAGE))
        .default(PAGE_SIZE),
    })
    .refine(({ before, after }) => before === undefined || after === undefined, {
      path: ["after"],
      error: "Give before or after, not both",
    }),
  response: listOf(messageSchema).extend({ last_seq: z.int(), receipts: receiptsSchema }),
});

export const searchMessages = endpoint({
  method: "get",
  path: "/students/:id/messages/search",
  summary: "Messages whose text or file name holds every word, newest first",
  access: "signed_in",
  params: idParams,
  query: z.object({ q: requiredText(100, "Enter what to look for"), cursor: cursorField }),
  response: listOf(messageSchema),
});

export const countUnread = endpoint({
  method: "get",
  path: "/students/:id/messages/unread",
  summary: "How many of the other side's messages are above the caller's read mark",
  access: "signed_in",
  params: idParams,
  response: z.object({ unread: z.int() }),
});

export const getAttachment = endpoint({
  method: "get",
  path: "/students/:id/messages/:message_id/file",
  summary: "A message's file, or a picture of it",
  access: "signed_in",
  params: idParams.extend({ message_id: idField }),
  query: fileQuery,
});

export const raiseMarks = endpoint({
  method: "put",
  path: "/students/:id/receipts",
  summary: "Raise the caller's side's marks. A lower mark changes nothing",
  access: "signed_in",
  params: idParams,
  body: z.object({ delivered_seq: seqField.default(0), read_seq: seqField.default(0) }),
  response: receiptsSchema,
});

export const markAnswered = endpoint({
  method: "put",
  path: "/students/:id/answered",
  summary: "Say that the messages up to a seq need no reply. The student is not told",
  access: "counsellor",
  params: idParams,
  body: z.object({ seq: seqField }),
  response: z.object({ unanswered_since: instantField.nullable() }),
});

export const listThreads = endpoint({
  method: "get",
  path: "/threads",
  summary: "The caller's threads, latest first. Unanswered ones come longest wait first",
  access: "counsellor",
  query: z.object({
    filter: z.enum(THREAD_FILTERS, "Choose unanswered, unread or all").default("all"),
    /** Only this student's thread. */
    student_id: idField.optional(),
    cursor: cursorField,
  }),
  response: listOf(threadSummarySchema).extend({ counts: threadCountsSchema }),
});

export const sayTyping = endpoint({
  method: "post",
  path: "/students/:id/typing",
  summary: "Tell the other side that the caller is typing",
  access: "signed_in",
  params: idParams,
});

export const listUndelivered = endpoint({
  method: "get",
  path: "/deliveries",
  summary:
    "Everything above the caller's delivered mark, in each thread where a message awaits them",
  access: "signed_in",
  query: z.object({ cursor: cursorField }),
  response: listOf(messageSchema),
});

export const acknowledgeDeliveries = endpoint({
  method: "put",
  path: "/deliveries",
  summary: "Raise the delivered mark of many threads. Those that are not the caller's are left out",
  access: "signed_in",
  body: z.object({
    threads: z.array(z.object({ student_id: idField, delivered_seq: seqField })).max(LARGEST_PAGE),
  }),
  response: listOf(z.object({ student_id: idField, receipts: receiptsSchema })),
});
