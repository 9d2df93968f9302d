import * as endpoints from "@overseas/domain/eligibility/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { conflict } from "../../platform/refusal.ts";
import { route } from "../../platform/route.ts";
import { studentMeant } from "../profiles/student-access.ts";
import { storeFamilyBudget } from "./family-budget.ts";
import { assessEverywhere, currentEligibility, storeQualification } from "./service.ts";
import { familyBudgets, qualifications } from "./tables.ts";

export const eligibilityFeature: Feature = {
  routes: [
    route(endpoints.saveQualification, (platform, { actor, body }) =>
      storeQualification(platform, actor, body),
    ),
    route(endpoints.checkEligibility, async (platform, { actor }) => {
      const eligibility = await currentEligibility(platform, actor, actor.id);
      if (!eligibility.qualification) {
        throw conflict("no_qualifications", "Add your qualifications first");
      }
      return eligibility;
    }),
    route(endpoints.getEligibility, (platform, { actor, query }) =>
      currentEligibility(platform, actor, studentMeant(actor, query.student_id)),
    ),
    route(endpoints.tryEligibility, async (platform, { body }) => ({
      items: await assessEverywhere(platform, body),
      next: null,
    })),
    route(endpoints.setFamilyBudget, async (platform, { actor, body }) => ({
      budget: await storeFamilyBudget(platform, actor, body.budget),
    })),
  ],
  watches: [
    { topics: ["eligibility"], rows: qualifications.student_id },
    { topics: ["eligibility"], rows: familyBudgets.student_id },
  ],
};
