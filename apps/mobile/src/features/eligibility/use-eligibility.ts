import type { ApiError } from "@overseas/client/api-error";
import type { CallRequest } from "@overseas/client/http-request";
import type { ResponseOf } from "@overseas/domain/contract/endpoint";
import type { Destination } from "@overseas/domain/destinations/destination";
import type { EligibilityResult } from "@overseas/domain/eligibility/assessment";
import {
  checkEligibility,
  type Eligibility,
  getEligibility,
  saveQualification,
  setFamilyBudget,
} from "@overseas/domain/eligibility/endpoints";
import type { QualificationFacts } from "@overseas/domain/eligibility/qualification";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { useAccount } from "@/session/use-account";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { useEndpointQuery } from "@/session/use-endpoint-query";

export const eligibilityKeys = {
  of: (studentId: string) => ["eligibility", studentId] as const,
  trial: (facts: QualificationFacts) => ["eligibility", "trial", facts] as const,
};

/** A student's qualifications, budget and results: the signed-in student's, unless staff name one. */
export function useEligibility(studentId?: string, enabled = true): UseQueryResult<Eligibility> {
  const { id } = useAccount();
  const query = { student_id: studentId ?? id };
  return useEndpointQuery(
    eligibilityKeys.of(query.student_id),
    getEligibility,
    { query },
    { enabled },
  );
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
    const queryKey = eligibilityKeys.of(id);
    await queryClient.cancelQueries({ queryKey });
    await api.call(checkEligibility).then(
      (eligibility) => queryClient.setQueryData(queryKey, eligibility),
      // The save stands, so the result screen loads afresh and shows the failure if it lasts.
      () => void queryClient.resetQueries({ queryKey }),
    );
  };
}

type SetBudget = typeof setFamilyBudget;

export function useSetFamilyBudget(): UseMutationResult<
  ResponseOf<SetBudget>,
  ApiError,
  CallRequest<SetBudget>
> {
  const { id, queryClient } = useAccount();
  return useEndpointMutation(setFamilyBudget, {
    invalidates: ["eligibility"],
    onSuccess({ budget }) {
      queryClient.setQueryData<Eligibility>(
        eligibilityKeys.of(id),
        (old) => old && { ...old, budget },
      );
    },
  });
}
