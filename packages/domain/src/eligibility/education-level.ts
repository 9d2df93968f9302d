import { z } from "zod";
import type { TargetLevel } from "./target-level.ts";

export const EDUCATION_LEVELS = [
  "secondary",
  "higher_secondary",
  "diploma",
  "bachelors",
  "masters",
] as const;
export const educationLevelSchema = z.enum(EDUCATION_LEVELS, "Choose your highest education");
export type EducationLevel = z.infer<typeof educationLevelSchema>;

function isDegree(education: EducationLevel): boolean {
  return education === "bachelors" || education === "masters";
}

/** Why an education, finished or in progress, cannot lead to a level; null if it can. */
export function whyUnreachable(education: EducationLevel, target: TargetLevel): string | null {
  if (target === "PG" && !isDegree(education)) {
    return "Postgraduate study needs a bachelor's degree. If you are studying for one, choose it as your education";
  }
  if (target === "UG" && education === "secondary") {
    return "Undergraduate study needs Class XII or a diploma, not Class X alone. If you are in Class XI or XII, choose Class XII";
  }
  return null;
}

/** The levels worth suggesting after an education. A graduate is not sent back to a first degree. */
export function naturalNextLevels(education: EducationLevel): TargetLevel[] {
  if (isDegree(education)) return ["PG", "diploma"];
  return education === "secondary" ? ["diploma"] : ["UG", "diploma"];
}
