import { saveQualification } from "@overseas/domain/eligibility/endpoints";
import type { People } from "../harness/people.ts";

/** Eligible in all eight destinations. */
export const GRADUATE = {
  education_level: "bachelors",
  grade_pct: 72,
  passing_year: 2025,
  english_test: "IELTS",
  english_score: 6.5,
  gap_years: 1,
  target_level: "PG",
} as const;

/** A new student with saved qualifications, and their counsellor. */
export async function qualifiedPair(people: People, changes = {}): ReturnType<People["pair"]> {
  const pair = await people.pair();
  await pair.student.call(saveQualification, { body: { ...GRADUATE, ...changes } });
  return pair;
}
