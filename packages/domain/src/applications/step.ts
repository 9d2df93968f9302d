import { z } from "zod";
import { calendarDateField, idField, instantField, requiredText } from "../contract/fields.ts";
import { MAX_STEP_LENGTH } from "./limits.ts";
import { statusSchema } from "./status.ts";

/** All but `task` belong to the offer. */
export const STEP_KINDS = ["task", "reply", "deposit", "condition"] as const;
export const STEP_OWNERS = ["student", "counsellor", "institute", "visa_office"] as const;
/** `claimed`: the student says it is done, and the counsellor has yet to confirm. */
export const UNFINISHED_STATES = ["open", "claimed"] as const;
export const STEP_STATES = [...UNFINISHED_STATES, "done", "dropped"] as const;

export const stepOwnerSchema = z.enum(STEP_OWNERS, "Choose who owes this step");
export const stepTextField = requiredText(MAX_STEP_LENGTH, "Say what has to be done");

export const stepSchema = z.object({
  id: idField,
  application_id: idField,
  /** Rises within the application, in the order that its steps were added. */
  seq: z.number(),
  kind: z.enum(STEP_KINDS),
  text: z.string(),
  owner: stepOwnerSchema,
  /** Only ever a date that a person gave. */
  due_on: calendarDateField.nullable(),
  /** `HH:MM` on the consultancy's clock, and only beside a date. */
  due_time: z.iso.time({ precision: -1, error: "Enter a time, such as 09:30" }).nullable(),
  state: z.enum(STEP_STATES, "Choose a state"),
  /** When it came to its present state and owner. */
  since: instantField,
  /** The status that brought it, and whose next move settles it. Null for any other step. */
  usual_for: statusSchema.nullable(),
  /** Why the counsellor said Not done. It lasts until the state changes again. */
  returned_reason: z.string().nullable(),
  /** When the counsellor last chased it, in its present state. */
  chased_at: instantField.nullable(),
});
export type Step = z.infer<typeof stepSchema>;
export type StepOwner = Step["owner"];

export function isUnfinished({ state }: Pick<Step, "state">): boolean {
  return state === "open" || state === "claimed";
}

/** Who has to act now: a claimed step is still the student's, but it sits with the counsellor. */
export function waitsOn({ state, owner }: Pick<Step, "state" | "owner">): StepOwner {
  return state === "claimed" ? "counsellor" : owner;
}
