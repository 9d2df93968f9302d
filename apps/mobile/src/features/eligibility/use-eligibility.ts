import type { Destination } from "@overseas/domain/destinations/destination";
import type { EligibilityResult } from "@overseas/domain/eligibility/assessment";
import {
  checkEligibility,
  type Eligibility,
  getEligibility,
  saveQualification,
} from "@overseas/domain/eligibility/endpoints";
import type { QualificationFacts } from "@overseas/domain/eligibility/qualification";
import type { UseQueryResult } from "@tanstack/react-query";
import { useAccount } from "@/session/use-account";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { useEndpointQuery } from "@/session/use-endpoint-query";

function eligibilityKey(studentId: string): ["eligibility", string] {
  return ["eligibility", studentId];
}

/** A student's qualifications and results: the signed-in student's, unless staff name one. */
export function useEligibility(studentId?: string): UseQueryResult<Eligibility> {
  const { id } = useAccount();
  const student_id = studentId ?? id;
  return useEndpointQuery(eligibilityKey(student_id), getEligibility, { query: { student_id } });
}

export function resultFor(
  eligibility: Eligibility | undefined,
  destination: Destination,
): EligibilityResult | undefined {
  return eligibility?.items.find((result) => result.destination === destination);
}

/** Saves and runs the check. Once it resolves, no screen can show the earlier results. */
export function useSaveQualification(): (facts: QualificationFacts) => Promise<void> {
  const { id, api, queryClient } = useAccount();
  const { mutateAsync } = useEndpointMutation(saveQualification, { invalidates: ["shortlist"] });
  return async (body) => {
    await mutateAsync({ body });
    const queryKey = eligibilityKey(id);
    await queryClient.cancelQueries({ queryKey });
    await api.call(checkEligibility).then(
      (eligibility) => queryClient.setQueryData(queryKey, eligibility),
      // The save stands, so the result screen loads afresh and shows the failure if it lasts.
      () => void queryClient.resetQueries({ queryKey }),
    );
  };
}
