import { LONGEST_GAP_YEARS } from "./criteria.ts";
import { readGap, readGrade, readPassingYear } from "./qualification-input.ts";

// Answers that are valid but probably slips. The form asks about them, and the server accepts them.

const HIGHEST_CGPA = 10;

/** Whether a grade is low enough to be a CGPA. Nothing converts one: universities' rules differ by nine points. */
export function looksLikeCgpa(typed: number | string): boolean {
  const grade = readGrade(typed);
  return typeof grade === "number" && grade <= HIGHEST_CGPA;
}

/** The whole years that have surely gone by since passing, if the stated gap disagrees; otherwise null. */
export function gapByYear(
  stated: Record<"passing_year" | "gap_years", number | string>,
  thisYear: number,
): number | null {
  const year = readPassingYear(stated.passing_year);
  const gap = readGap(stated.gap_years);
  if (typeof year !== "number" || typeof gap !== "number") return null;
  const most = Math.max(0, thisYear - year);
  const least = Math.max(0, most - 1);
  // People count a year either way, which matters only where it decides the outcome.
  const hidesLongGap = least > LONGEST_GAP_YEARS && gap <= LONGEST_GAP_YEARS;
  return gap < least - 1 || gap > most + 1 || hidesLongGap ? least : null;
}
