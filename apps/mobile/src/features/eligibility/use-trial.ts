import type { Assessment } from "@overseas/domain/eligibility/assessment";
import { tryEligibility } from "@overseas/domain/eligibility/endpoints";
import type { QualificationFacts } from "@overseas/domain/eligibility/qualification";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEndpointQuery } from "@/session/use-endpoint-query";
import { eligibilityKeys } from "./use-eligibility";

const KEEP_FOR_MS = 60_000;

/** What other figures would give. Nothing is saved. */
export function useTrial(body: QualificationFacts): UseQueryResult<Assessment[]> {
  return useEndpointQuery(
    eligibilityKeys.trial(body),
    tryEligibility,
    { body },
    {
      select: ({ items }) => items,
      gcTime: KEEP_FOR_MS,
      meta: { persist: false },
    },
  );
}
