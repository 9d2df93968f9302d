import * as endpoints from "@overseas/domain/eligibility/endpoints";
import type { AccessCase } from "../../testing/access-case.ts";

export const accessCases: AccessCase[] = [
  { endpoint: endpoints.saveQualification, guards: "nothing" },
  { endpoint: endpoints.checkEligibility, guards: "nothing" },
  { endpoint: endpoints.setFamilyBudget, guards: "nothing" },
  { endpoint: endpoints.tryEligibility, guards: "nothing" },
  {
    endpoint: endpoints.getEligibility,
    guards: "student",
    arrange: ({ student }) => ({ query: { student_id: student.id } }),
  },
];
