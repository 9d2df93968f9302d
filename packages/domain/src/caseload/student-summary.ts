import { z } from "zod";
import { profileSchema } from "../accounts/profile.ts";
import { applicationBriefSchema } from "./application-brief.ts";
import { pressingSchema } from "./pressing.ts";
import { studentLabelSchema } from "./student-label.ts";

/** A student as their counsellor sees them. */
export const studentSummarySchema = profileSchema
  .pick({
    role: true,
    phone: true,
    email: true,
    branch_id: true,
    branch_name: true,
    counsellor_id: true,
    created_at: true,
  })
  .extend({
    ...studentLabelSchema.shape,
    pending_documents: z.number(),
    unread_messages: z.number(),
    /** The counsellor's read mark, above which those were counted. */
    read_seq: z.number(),
    private_notes: z.number(),
    /** A message of theirs is unanswered, whether or not it has been read. */
    awaiting_reply: z.boolean(),
    /** Came from another counsellor, and this one has yet to acknowledge it. */
    handed_over: z.boolean(),
    /** The most pressing of their steps and waits, which gives them their place in the list. */
    pressing: pressingSchema.nullable(),
    /** Furthest first, and closed ones last. */
    applications: z.array(applicationBriefSchema),
  });
export type StudentSummary = z.infer<typeof studentSummarySchema>;
