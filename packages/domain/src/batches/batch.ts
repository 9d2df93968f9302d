import { z } from "zod";
import { EVENT_STATUSES } from "../branches/branch-event.ts";
import { calendarDateField, idField, requiredText } from "../contract/fields.ts";

export const EXAMS = ["IELTS", "TOEFL", "PTE", "GRE", "GMAT", "SAT"] as const;
export const examSchema = z.enum(EXAMS, "Choose an exam");

export const BATCH_MODES = ["in_person", "online"] as const;
export type BatchMode = (typeof BATCH_MODES)[number];

/** What staff decide about a batch. */
export const batchFields = z.object({
  exam: examSchema,
  start_date: calendarDateField,
  timing: requiredText(100, "Enter the days and hours"),
  mode: z.enum(BATCH_MODES, "Choose in person or online"),
  capacity: z
    .int("Enter a whole number of seats")
    .min(1, "A batch needs at least 1 seat")
    .max(1000, "A batch has at most 1,000 seats"),
});

export const batchSchema = batchFields
  .extend({
    id: idField,
    branch_id: idField,
    enrolled: z.number(),
    status: z.enum(EVENT_STATUSES),
    branch_name: z.string(),
    /** The caller has a seat. */
    registered: z.boolean(),
  })
  .meta({ id: "Batch" });
export type Batch = z.infer<typeof batchSchema>;
