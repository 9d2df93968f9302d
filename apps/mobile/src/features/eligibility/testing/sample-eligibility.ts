import { assess } from "@overseas/domain/eligibility/assess";
import type { Eligibility } from "@overseas/domain/eligibility/endpoints";
import type { QualificationFacts } from "@overseas/domain/eligibility/qualification";
import { SAMPLE_DESTINATIONS } from "@/features/destinations/testing/sample-destinations";
import { STUDENT } from "@/session/testing/samples";

/** Half a band short everywhere. */
export const SAMPLE_FACTS: QualificationFacts = {
  education_level: "bachelors",
  grade_pct: 72,
  passing_year: new Date().getFullYear() - 1,
  english_test: "IELTS",
  english_score: 6,
  english_taken_on: null,
  english_lowest_section: null,
  aptitude_test: "none",
  aptitude_score: null,
  gap_years: 1,
  backlogs: null,
  target_level: "PG",
};

/** What the server would answer for these figures, by the sample guides. */
export function sampleEligibility(facts = SAMPLE_FACTS, budget: number | null = null): Eligibility {
  const row = { id: STUDENT.id, student_id: STUDENT.id };
  const at = STUDENT.created_at;
  return {
    qualification: { ...facts, ...row, updated_at: at },
    budget,
    items: SAMPLE_DESTINATIONS.items.map((guide) => ({
      ...assess(facts, guide, new Date()),
      ...row,
      computed_at: at,
    })),
    next: null,
  };
}
