import { z } from "zod";
import { applicationBriefSchema } from "./application-brief.ts";
import { groupedStepSchema } from "./pressing.ts";
import { studentLabelSchema } from "./student-label.ts";

export const agendaItemSchema = groupedStepSchema.extend({
  application: applicationBriefSchema,
  student: studentLabelSchema,
  /** The student has not opened the application since the step came to its present state. */
  unseen: z.boolean(),
});
export type AgendaItem = z.infer<typeof agendaItemSchema>;
