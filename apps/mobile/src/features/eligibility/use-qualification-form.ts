import { zodResolver } from "@hookform/resolvers/zod";
import { setFamilyBudget } from "@overseas/domain/eligibility/endpoints";
import type { QualificationFacts } from "@overseas/domain/eligibility/qualification";
import { qualificationInputSchema } from "@overseas/domain/eligibility/qualification-input";
import { formatScore } from "@overseas/domain/eligibility/score-scale";
import { exactRupees } from "@overseas/domain/money/format-money";
import { useEffect } from "react";
import { type DefaultValues, useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

/** One form asks for all that the three answers need, though two routes store it. */
const answersSchema = qualificationInputSchema.and(setFamilyBudget.body);
type TypedAnswers = z.input<typeof answersSchema>;
export type Answers = z.output<typeof answersSchema>;
export type QualificationForm = UseFormReturn<TypedAnswers, unknown, Answers>;

/** The form holds numbers as text, just as they were typed. The schema reads them. */
export function asTyped(
  facts: QualificationFacts | null,
  budget: number | null,
): DefaultValues<TypedAnswers> {
  const { english_test, english_score = null } = facts ?? {};
  return {
    education_level: facts?.education_level,
    grade_pct: String(facts?.grade_pct ?? ""),
    passing_year: facts?.passing_year ?? "",
    gap_years: String(facts?.gap_years ?? ""),
    backlogs: String(facts?.backlogs ?? ""),
    english_test,
    english_score:
      !english_test || english_test === "none" || english_score === null
        ? ""
        : formatScore(english_test, english_score),
    english_lowest_section: String(facts?.english_lowest_section ?? ""),
    english_taken_on: facts?.english_taken_on ?? null,
    aptitude_test: facts?.aptitude_test ?? "none",
    aptitude_score: String(facts?.aptitude_score ?? ""),
    target_level: facts?.target_level,
    budget: budget === null ? "" : exactRupees(budget),
  };
}

/** An answer, and the field whose error depends on it. */
const DEPENDANTS = {
  education_level: "target_level",
  target_level: "target_level",
  english_score: "english_lowest_section",
} as const;

/** A form re-checks only the field that changed, which would leave "needs a bachelor's" beside a graduate. */
function useLinkedErrors({ subscribe, trigger, clearErrors }: QualificationForm): void {
  useEffect(() => {
    const stops = Object.entries(DEPENDANTS).map(([answer, dependant]) =>
      subscribe({
        name: answer as keyof typeof DEPENDANTS,
        exact: true,
        formState: { values: true },
        callback({ values }) {
          if (values[dependant]) void trigger(dependant);
          else clearErrors(dependant);
        },
      }),
    );
    return (): void => stops.forEach((stop) => stop());
  }, [subscribe, trigger, clearErrors]);
}

export function useQualificationForm(
  defaultValues: DefaultValues<TypedAnswers>,
  mode: "onTouched" | "onChange" = "onTouched",
): QualificationForm {
  const form = useForm<TypedAnswers, unknown, Answers>({
    resolver: zodResolver(answersSchema),
    defaultValues,
    mode,
  });
  useLinkedErrors(form);
  return form;
}
