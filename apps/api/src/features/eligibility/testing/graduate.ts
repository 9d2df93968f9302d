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
