import { zodResolver } from "@hookform/resolvers/zod";
import {
  type QualificationFacts,
  type QualificationInput,
  qualificationInputSchema,
} from "@overseas/domain/eligibility/qualification";
import { formatScore } from "@overseas/domain/eligibility/score-scale";
import { useEffect } from "react";
import { type Control, type DefaultValues, useForm, type UseFormReturn } from "react-hook-form";

export type QualificationForm = UseFormReturn<QualificationInput, unknown, QualificationFacts>;
export type QualificationControl = Control<QualificationInput, unknown, QualificationFacts>;

const BLANK: DefaultValues<QualificationInput> = {
  grade_pct: "",
  passing_year: "",
  english_score: "",
  aptitude_test: "none",
  aptitude_score: "",
  gap_years: "0",
};

/** The form holds numbers as text, just as they were typed. The schema reads them. */
export function asTyped(facts: QualificationFacts): QualificationInput {
  const {
    education_level,
    passing_year,
    english_test,
    english_score,
    aptitude_test,
    target_level,
  } = facts;
  return {
    education_level,
    grade_pct: String(facts.grade_pct),
    passing_year,
    english_test,
    english_score:
      english_test === "none" || english_score === null
        ? ""
        : formatScore(english_test, english_score),
    aptitude_test,
    aptitude_score: String(facts.aptitude_score ?? ""),
    gap_years: String(facts.gap_years),
    target_level,
  };
}

/** A choice, and the field whose error depends on it. */
const DEPENDANTS = {
  education_level: "target_level",
  target_level: "target_level",
  english_test: "english_score",
  aptitude_test: "aptitude_score",
} as const;

/** A form re-checks only the field that changed, which would leave "IELTS bands run…" beside a PTE score. */
function useLinkedErrors({ subscribe, trigger, clearErrors }: QualificationForm): void {
  useEffect(() => {
    const stops = Object.entries(DEPENDANTS).map(([choice, dependant]) =>
      subscribe({
        name: choice as keyof typeof DEPENDANTS,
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
  saved: QualificationFacts | null,
  mode: "onTouched" | "onChange" = "onTouched",
): QualificationForm {
  const form = useForm<QualificationInput, unknown, QualificationFacts>({
    resolver: zodResolver(qualificationInputSchema),
    defaultValues: saved ? asTyped(saved) : BLANK,
    mode,
  });
  useLinkedErrors(form);
  return form;
}
