import { z } from "zod";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { idField, idParams, instantField } from "../contract/fields.ts";
import { destinationSchema } from "../destinations/destination.ts";
import { targetLevelSchema } from "../eligibility/target-level.ts";
import { instituteSchema } from "../institutes/institute.ts";
import { PARTS } from "./fit.ts";
import { searchInputSchema } from "./search.ts";

const shortlistItemSchema = z.object({
  id: idField,
  student_id: idField,
  institute_id: idField,
  institute: instituteSchema,
  /** A match out of 100, not a chance of admission. */
  score: z.int(),
  points: z.record(z.enum(PARTS), z.int()),
  /** Grade, English, budget and field, in that order. */
  reasons: z.array(z.string()),
  saved: z.boolean(),
  /** What the search that scored it asked for. */
  target_level: targetLevelSchema,
  field: z.string(),
  created_at: instantField,
});
export type ShortlistItem = z.infer<typeof shortlistItemSchema>;

const shortlistSchema = listOf(shortlistItemSchema).extend({
  /** What `items` answer; null before the first search. */
  search: z
    .object({
      destination: destinationSchema,
      target_level: targetLevelSchema,
      field: z.string(),
      /** In the destination's currency. */
      budget: z.number(),
      /** The budget as it was typed, if it came as text. */
      budget_typed: z.string().nullable(),
      searched_at: instantField,
    })
    .nullable(),
  /** From any search. */
  saved: z.array(shortlistItemSchema),
});
export type Shortlist = z.infer<typeof shortlistSchema>;

export const searchShortlist = endpoint({
  method: "post",
  path: "/shortlist",
  summary:
    "Rank the top 20 institutes that score 40; 409 without qualifications. A counsellor's search is not stored",
  access: "signed_in",
  body: searchInputSchema.extend({ student_id: idField.optional() }),
  response: shortlistSchema,
});

export const getShortlist = endpoint({
  method: "get",
  path: "/shortlist",
  summary:
    "A student's latest search, its results, and what they have saved; staff name the student",
  access: "signed_in",
  query: z.object({ student_id: idField.optional() }),
  response: shortlistSchema,
});

export const saveShortlistItem = endpoint({
  method: "patch",
  path: "/shortlist/:id",
  summary: "Save a match so that it outlives new searches, or stop saving it",
  access: "student",
  params: idParams,
  body: z.object({ saved: z.boolean("Say whether to save it") }),
  response: shortlistSchema,
});
