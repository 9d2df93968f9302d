import { z } from "zod";
import { profileSchema } from "../accounts/profile.ts";
import type { Profile } from "../accounts/profile.ts";

/** Enough of a student to name them in a list. */
export const studentLabelSchema = profileSchema.pick({ id: true, full_name: true }).extend({
  /** What tells them from a namesake in the caseload: the end of their number, or else their e-mail. */
  name_mark: z.string().nullable(),
});
export type StudentLabel = z.infer<typeof studentLabelSchema>;

export type Contact = Pick<Profile, "full_name" | "phone" | "email">;
