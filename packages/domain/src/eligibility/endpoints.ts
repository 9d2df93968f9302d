import { z } from "zod";
import { endpoint, listOf } from "../contract/endpoint.ts";
import { idField } from "../contract/fields.ts";
import { assessmentSchema, eligibilityResultSchema } from "./assessment.ts";
import { qualificationInputSchema, qualificationSchema } from "./qualification.ts";

/** Results travel with what they were worked out from, so a cached copy never mixes two states. */
const eligibilitySchema = listOf(eligibilityResultSchema).extend({
  qualification: qualificationSchema.nullable(),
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
