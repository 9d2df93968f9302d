import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";
import { calendarDateField, instantField } from "../contract/fields.ts";
import type { Status } from "./status.ts";

const STEP_OWNERS = ["student", "counsellor", "institute", "visa_office"] as const;
export const stepOwnerSchema = z.enum(STEP_OWNERS, "Choose who owes this step");

export const nextStepSchema = z.object({
  text: z.string(),
  owner: stepOwnerSchema,
  due_on: calendarDateField.nullable(),
  /** When the present owner got it. */
  since: instantField,
  /** The student says it is done, and the counsellor has yet to confirm. */
  done_by_student: z.boolean(),
});
export type NextStep = z.infer<typeof nextStepSchema>;

const DEFAULT_STEPS: Partial<Record<Status, Pick<NextStep, "text" | "owner"> & { days: number }>> =
  {
    draft: { text: "Review and submit the application", owner: "counsellor", days: 7 },
    submitted: { text: "A decision on the application", owner: "institute", days: 42 },
    offer_received: { text: "Accept the offer and pay the deposit", owner: "student", days: 14 },
    offer_accepted: { text: "Upload the visa documents", owner: "student", days: 21 },
    visa_filed: { text: "A decision on the visa", owner: "visa_office", days: 42 },
  };
const DAYS_TO_CONFIRM = 2;

/** A moment, with the calendar date that it falls on for the consultancy. */
export interface Moment {
  at: string;
  today: string;
}

function daysAfter(date: string, days: number): string {
  return formatISO(addDays(parseISO(date), days), { representation: "date" });
}

/** The step that a status begins with; null when nothing is left to do. */
export function defaultNextStep(status: Status, { at, today }: Moment): NextStep | null {
  const step = DEFAULT_STEPS[status];
  if (!step) return null;
  const { text, owner, days } = step;
  return { text, owner, due_on: daysAfter(today, days), since: at, done_by_student: false };
}

/** The same step once the student has done it: the counsellor's to confirm, by its deadline at the latest. */
export function handedBack(step: NextStep, { at, today }: Moment): NextStep {
  const confirmBy = daysAfter(today, DAYS_TO_CONFIRM);
  const deadlineIsSooner = step.due_on !== null && step.due_on >= today && step.due_on < confirmBy;
  return {
    text: step.text,
    owner: "counsellor",
    due_on: deadlineIsSooner ? step.due_on : confirmBy,
    since: at,
    done_by_student: true,
  };
}
