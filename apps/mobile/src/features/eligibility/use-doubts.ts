import { gapByYear, looksLikeCgpa } from "@overseas/domain/eligibility/doubts";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useNow } from "@/ui/use-now";
import type { QualificationForm } from "./use-qualification-form";

/** A question about an answer that looks like a slip. It is asked again if the answer changes. */
export interface Doubt {
  /** The answer was meant. */
  dismiss: () => void;
}

export interface GapDoubt extends Doubt {
  year: string;
  /** The gap that the year of passing points to. */
  likely: number;
  accept: () => void;
}

export function useCgpaDoubt({ control }: QualificationForm): Doubt | undefined {
  const grade = useWatch({ control, name: "grade_pct" });
  const [meant, setMeant] = useState<typeof grade>();
  return looksLikeCgpa(grade) && grade !== meant ? { dismiss: () => setMeant(grade) } : undefined;
}

export function useGapDoubt({ control, setValue }: QualificationForm): GapDoubt | undefined {
  const [passed, gap_years] = useWatch({ control, name: ["passing_year", "gap_years"] });
  const [meant, setMeant] = useState<string>();
  const year = String(passed);
  const answers = `${year} ${gap_years}`;
  const likely = gapByYear({ passing_year: year, gap_years }, useNow().getFullYear());
  if (likely === null || answers === meant) return undefined;
  return {
    year,
    likely,
    accept: () => setValue("gap_years", String(likely), { shouldDirty: true }),
    dismiss: () => setMeant(answers),
  };
}
