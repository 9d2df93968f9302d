import { z } from "zod";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { idField } from "../contract/fields.ts";
import { budgetField } from "../money/budget.ts";
import { assessmentSchema, eligibilityResultSchema } from "./assessment.ts";
import { qualificationInputSchema } from "./qualification-input.ts";
import { qualificationSchema } from "./qualification.ts";

const ASK_FOR_BUDGET = "Enter one sum, such as 40 lakh, or leave it empty";

/** What the family can spend on the whole first year, in rupees. */
const familyBudgetField = z.number().nullable();

/** Results travel with what they were worked out from, so a cached copy never mixes two states. */
const eligibilitySchema = listOf(eligibilityResultSchema).extend({
  qualification: qualificationSchema.nullable(),
  budget: familyBudgetField,
});
export type Eligibility = z.infer<typeof eligibilitySchema>;

export const saveQualification = endpoint({
  method: "put",
  path: "/qualifications",
  summary: "Save the caller's qualifications, which renews their results",
  access: "student",
  body: qualificationInputSchema,
  response: qualificationSchema,
});

export const checkEligibility = endpoint({
  method: "post",
  path: "/eligibility",
  summary: "The caller's result for each destination; 409 before qualifications are saved",
  access: "student",
  response: eligibilitySchema,
});

export const getEligibility = endpoint({
  method: "get",
  path: "/eligibility",
  summary: "A student's qualifications and current results, if any; staff name the student",
  access: "signed_in",
  query: z.object({ student_id: idField.optional() }),
  response: eligibilitySchema,
});

export const tryEligibility = endpoint({
  method: "post",
  path: "/eligibility/trial",
  summary: "The result that any qualifications would get; saves nothing",
  access: "signed_in",
  body: qualificationInputSchema,
  response: listOf(assessmentSchema),
});

export const setFamilyBudget = endpoint({
  method: "put",
  path: "/budget",
  summary:
    "Remember what the caller's family can spend on the first year; none or empty forgets it",
  access: "student",
  body: z.object({
    /** A bare figure is in rupees. */
    budget: z
      .union(
        [z.string().trim().length(0, ASK_FOR_BUDGET), budgetField(ASK_FOR_BUDGET)],
        ASK_FOR_BUDGET,
      )
      .default(""),
  }),
  response: z.object({ budget: familyBudgetField }),
});
