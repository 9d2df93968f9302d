import { z } from "zod";
import { stepSchema } from "../applications/step.ts";
import { AGENDA_GROUPS, byUrgency, earliestFirst } from "../applications/urgency.ts";
import { instantField } from "../contract/fields.ts";

export const groupedStepSchema = z.object({ group: z.enum(AGENDA_GROUPS), step: stepSchema });

/** What fixes a step's place in the order of urgency, and so makes a cursor. */
export const stepPlaceSchema = groupedStepSchema.extend({
  step: stepSchema.pick({
    application_id: true,
    seq: true,
    due_on: true,
    due_time: true,
    since: true,
    chased_at: true,
  }),
});

/** The student waits for an answer, for a document's review, or for a new counsellor to catch up. */
export const waitSchema = z.object({
  group: z.literal("waiting"),
  for: z.enum(["answer", "review", "hand_over"]),
  since: instantField,
});
export type Wait = z.infer<typeof waitSchema>;

/** Something that puts a student before their counsellor. */
export const pressingSchema = z.union([groupedStepSchema, waitSchema]);
export type Pressing = z.infer<typeof pressingSchema>;

type Place = z.infer<typeof stepPlaceSchema> | Wait;

const FIRST_THAT_CAN_WAIT = AGENDA_GROUPS.indexOf("week");
const FOR_TODAY = [...AGENDA_GROUPS.slice(0, FIRST_THAT_CAN_WAIT), "waiting"];
const ORDER = [...FOR_TODAY, ...AGENDA_GROUPS.slice(FIRST_THAT_CAN_WAIT)];

/** The agenda's order of urgency, with waits after today's steps, the longest first. Nothing at all comes last. */
export function byPressing(a: Place | null, b: Place | null): number {
  if (!a || !b) return Number(!a) - Number(!b);
  if (a.group !== "waiting" && b.group !== "waiting") return byUrgency(a, b);
  if (a.group === "waiting" && b.group === "waiting") return earliestFirst(a.since, b.since);
  return ORDER.indexOf(a.group) - ORDER.indexOf(b.group);
}

export function isForToday(pressing: Pressing | null): boolean {
  return pressing !== null && FOR_TODAY.includes(pressing.group);
}
