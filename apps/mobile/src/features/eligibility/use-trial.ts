import type { ApiError } from "@overseas/client/api-error";
import type { Assessment } from "@overseas/domain/eligibility/assessment";
import { tryEligibility } from "@overseas/domain/eligibility/endpoints";
import type { QualificationFacts } from "@overseas/domain/eligibility/qualification";
import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useApi } from "@/session/use-api";

/** Results together with the figures behind them, so that the two are never shown out of step. */
export interface Judged {
  facts: QualificationFacts;
  items: Assessment[];
}

const KEEP_FOR_MS = 60_000;

/** What other figures would give. The last answer stays up while the next one loads. */
export function useTrial(facts: QualificationFacts | null): {
  trial?: Judged;
  error: ApiError | null;
} {
  const api = useApi();
  const { data, error } = useQuery({
    queryKey: ["eligibility", "trial", facts],
    queryFn: facts
      ? async ({ signal }): Promise<Judged> => {
          const { items } = await api.call(tryEligibility, { body: facts, signal });
          return { facts, items };
        }
      : skipToken,
    placeholderData: facts ? keepPreviousData : undefined,
    gcTime: KEEP_FOR_MS,
    meta: { persist: false },
  });
  return { trial: data, error };
}
