import type { Qualification } from "@overseas/domain/eligibility/qualification";
import { useGuidesAndRates } from "@/features/destinations/use-guides";
import { useEligibility } from "@/features/eligibility/use-eligibility";
import { useNow } from "@/ui/use-now";
import type { Answered } from "./prospects";

interface AnswersQuery {
  /** Null for a student who has given no qualifications. */
  data: (Answered & { facts: Qualification }) | null | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** A student's results together with the guides and rates, as one query. */
export function useAnswers(studentId: string): AnswersQuery {
  const eligibility = useEligibility(studentId);
  const content = useGuidesAndRates();
  const today = useNow();
  const state = {
    error: eligibility.error ?? content.error,
    refetch: (): Promise<unknown> => Promise.all([eligibility.refetch(), content.refetch()]),
  };
  if (!eligibility.data || !content.data) return { ...state, data: undefined };
  const { qualification: facts, items: assessments, budget } = eligibility.data;
  if (!facts) return { ...state, data: null };
  const { guides, rates } = content.data;
  const outlook = { level: facts.target_level, assessments, facts, budget, rates, today };
  return { ...state, data: { studentId, facts, guides, outlook } };
}
