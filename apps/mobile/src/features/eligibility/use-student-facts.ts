import { useLingui } from "@lingui/react/macro";
import { formatRupees } from "@overseas/domain/money/format-money";
import { useEligibility } from "./use-eligibility";
import { summariseFacts } from "./wording";

/** "PG · 62% · IELTS 6.5 · budget ₹40 lakh", once the student has given their qualifications. */
export function useStudentFacts(studentId: string): string | undefined {
  const { t } = useLingui();
  const { qualification, budget } = useEligibility(studentId).data ?? {};
  if (!qualification) return undefined;
  const facts = summariseFacts(qualification);
  if (!budget) return facts;
  const sum = formatRupees(budget);
  return t`${facts} · budget ${sum}`;
}
