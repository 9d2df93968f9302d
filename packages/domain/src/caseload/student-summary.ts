import { z } from "zod";
import { profileSchema } from "../accounts/profile.ts";
import { applicationSchema } from "../applications/application.ts";
import { instantField } from "../contract/fields.ts";

/** A student as their counsellor sees them. */
export const studentSummarySchema = profileSchema
  .pick({
    id: true,
    role: true,
    full_name: true,
    phone: true,
    email: true,
    branch_id: true,
    branch_name: true,
    counsellor_id: true,
    created_at: true,
  })
  .extend({
    pending_documents: z.number(),
    unread_messages: z.number(),
    /** The student wrote last, whether or not that has been read. */
    awaiting_reply: z.boolean(),
    /** Came from another counsellor, and this one has yet to acknowledge it. */
    handed_over: z.boolean(),
    /**
     * The oldest of: an unanswered message, a pending document, a step that the
     * counsellor owes, anyone's step that is due, and a hand-over. Null if there is none.
     */
    waiting_since: instantField.nullable(),
    /** Open ones first, soonest due first. */
    applications: z.array(
      applicationSchema
        .pick({ id: true, status: true, course: true, next_step: true })
        .extend({ institute_name: z.string() }),
    ),
  });
export type StudentSummary = z.infer<typeof studentSummarySchema>;
