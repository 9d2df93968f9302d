import { z } from "zod";

export const TARGET_LEVELS = ["UG", "PG", "diploma"] as const;
export const targetLevelSchema = z.enum(TARGET_LEVELS, "Choose a level of study");
export type TargetLevel = z.infer<typeof targetLevelSchema>;
