import { z } from "zod";
import { calendarDateField, optionalText, requiredText } from "../contract/fields.ts";
import { MAX_CONDITIONS, MAX_STEP_LENGTH } from "./limits.ts";
import type { Status } from "./status.ts";
import { isUnfinished } from "./step.ts";
import type { Step } from "./step.ts";

export const CHOICES = ["accept", "decline"] as const;
export const choiceSchema = z.enum(CHOICES, "Choose or decline the offer");
export type Choice = z.infer<typeof choiceSchema>;

/** An offer's dates and conditions are steps of its application. */
export const offerSchema = z.object({
  reference: z.string().nullable(),
  /** Never null beside a sum. */
  currency: z.string().nullable(),
  /** For a year, as is the scholarship. */
  tuition: z.number().nullable(),
  scholarship: z.number().nullable(),
  deposit: z.number().nullable(),
  course_months: z.number().nullable(),
  /** The student's wish. It moves no status. */
  choice: choiceSchema.nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

const sumField = z
  .number("Enter an amount, such as 24500")
  .min(0, "Enter an amount of 0 or more")
  .max(100_000_000, "That amount is too large")
  .multipleOf(0.01, "Use at most two decimal places");
const MONTHS_RANGE = "Enter the length in whole months, from 1 to 120";

/** What a counsellor copies from the letter, and may correct later. */
export const offerTermsSchema = z.object({
  reply_by: calendarDateField.nullable(),
  reference: optionalText(100).nullable(),
  /** The institute's own, unless given. */
  currency: z
    .string("Choose a currency")
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "Enter a currency's code, such as GBP")
    .nullable(),
  tuition: sumField.nullable(),
  scholarship: sumField.nullable(),
  deposit: sumField.nullable(),
  deposit_by: calendarDateField.nullable(),
  course_months: z.int(MONTHS_RANGE).min(1, MONTHS_RANGE).max(120, MONTHS_RANGE).nullable(),
});
export type OfferTerms = z.infer<typeof offerTermsSchema>;

export const newOfferSchema = offerTermsSchema
  .extend({
    conditions: z
      .array(
        z.object({
          text: requiredText(MAX_STEP_LENGTH, "Say what the condition is"),
          due_on: calendarDateField.nullish(),
        }),
      )
      .max(MAX_CONDITIONS, `An offer can have at most ${MAX_CONDITIONS} conditions`),
  })
  .partial();
export type NewOffer = z.infer<typeof newOfferSchema>;

/** As much of an application as the rules about its offer and steps need. */
export interface Standing {
  status: Status;
  offer: Pick<Offer, "choice"> | null;
}

/** The student has neither chosen nor declined, and the counsellor has not accepted for them. */
export function isUndecided({ status, offer }: Standing): boolean {
  return status === "offer_received" && !offer?.choice;
}

/** The student's choice, for as long as the counsellor has not moved the application on. */
export function pendingChoice({ status, offer }: Standing): Choice | null {
  return status === "offer_received" ? (offer?.choice ?? null) : null;
}

/** The choice that this step puts before the counsellor, if it is the reply and they have yet to act. */
export function choiceToConfirm(step: Step, application: Standing): Choice | null {
  return step.kind === "reply" && step.state === "claimed" ? pendingChoice(application) : null;
}

/** The reply to a declined offer that the counsellor keeps as a spare. It is theirs now, with its date. */
export function isSpareReply(step: Step, application: Standing): boolean {
  return step.kind === "reply" && step.state === "open" && pendingChoice(application) === "decline";
}

interface WithSteps {
  steps: readonly Step[];
}

/** The offer's reply or deposit, unless it has none or that was dropped. */
export function offerStep({ steps }: WithSteps, kind: "reply" | "deposit"): Step | undefined {
  return steps.find((step) => step.kind === kind && step.state !== "dropped");
}

/** Met or not. */
export function conditionsOf({ steps }: WithSteps): Step[] {
  return steps.filter((step) => step.kind === "condition" && step.state !== "dropped");
}

/** A claimed condition is unmet until the counsellor confirms it. */
export function unmetConditions(application: WithSteps): Step[] {
  return conditionsOf(application).filter(isUnfinished);
}

/** What to ask about before a visa is filed: unmet conditions and an unpaid deposit. */
export function unmetBeforeVisa({ steps }: WithSteps): Step[] {
  return steps.filter(
    (step) => (step.kind === "condition" || step.kind === "deposit") && isUnfinished(step),
  );
}

/** The terms as they stand, in the shape that corrects them. */
export function offerTerms(application: WithSteps & { offer: Offer | null }): OfferTerms {
  const { offer } = application;
  return {
    reply_by: offerStep(application, "reply")?.due_on ?? null,
    reference: offer?.reference ?? null,
    currency: offer?.currency ?? null,
    tuition: offer?.tuition ?? null,
    scholarship: offer?.scholarship ?? null,
    deposit: offer?.deposit ?? null,
    deposit_by: offerStep(application, "deposit")?.due_on ?? null,
    course_months: offer?.course_months ?? null,
  };
}
