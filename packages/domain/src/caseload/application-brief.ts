import { z } from "zod";
import { applicationSchema } from "../applications/application.ts";
import { offerSchema } from "../applications/offer.ts";
import { instituteLabelSchema } from "../institutes/institute.ts";

/** As much of an application as a list needs to name it, filter by it and search it. */
export const applicationBriefSchema = applicationSchema
  .pick({ id: true, status: true, course: true, intake: true })
  .extend({
    /** The one spelling of the intake, which filters go by. */
    intake_label: z.string(),
    institute: instituteLabelSchema.pick({ name: true, destination: true }),
    offer: offerSchema.pick({ reference: true, choice: true }).nullable(),
  });
export type ApplicationBrief = z.infer<typeof applicationBriefSchema>;
