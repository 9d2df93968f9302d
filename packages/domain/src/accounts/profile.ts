import { z } from "zod";
import { idField, instantField } from "../contract/fields.ts";
import { NOTIFICATION_KINDS } from "../contract/push-payload.ts";

export const ROLES = ["student", "counsellor"] as const;
const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

/** Name, phone and branch are null until the second step of sign-up is done. */
export const profileSchema = z
  .object({
    id: idField,
    role: roleSchema,
    full_name: z.string().nullable(),
    phone: z.string().nullable(),
    /** The number was proved by a code, so a code can sign this account in. */
    phone_verified: z.boolean(),
    /** Null for an account that signs in by phone alone. */
    email: z.string().nullable(),
    branch_id: idField.nullable(),
    counsellor_id: idField.nullable(),
    push_token: z.string().nullable(),
    created_at: instantField,
    muted_pushes: z.array(z.enum(NOTIFICATION_KINDS)),
    branch_name: z.string().nullable(),
    /** Students call their counsellor at the branch, never on a private number. */
    counsellor: z
      .object({
        id: idField,
        full_name: z.string(),
        branch_name: z.string(),
        branch_phone: z.string(),
      })
      .nullable(),
  })
  .meta({ id: "Profile" });
export type Profile = z.infer<typeof profileSchema>;
