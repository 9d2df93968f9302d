import { z } from "zod";

export const errorBodySchema = z
  .object({
    error: z.object({
      /** Stable, for programs. */
      code: z.string(),
      /** Fit to show to a person. */
      message: z.string(),
      /** A message for each field at fault, by its dotted path. */
      fields: z.record(z.string(), z.string()).optional(),
      /** Values that a program needs to go on, which depend on the code. */
      detail: z.record(z.string(), z.unknown()).optional(),
    }),
  })
  .meta({ id: "Error" });
export type ErrorBody = z.infer<typeof errorBodySchema>;
