import { z } from "zod";
import { optionalText } from "../contract/fields.ts";
import { destinationSchema } from "../destinations/destination.ts";
import { targetLevelSchema } from "../eligibility/target-level.ts";
import { budgetField } from "../money/budget.ts";

/** The search form and the body of its route. */
export const searchInputSchema = z.object({
  destination: destinationSchema,
  target_level: targetLevelSchema,
  /** Empty means any field. */
  field: optionalText(100).default(""),
  /** A year's tuition. A bare figure is in the destination's currency. */
  budget: budgetField("Enter your yearly budget for tuition, such as 20 lakh or 20,000"),
});
export type SearchInput = z.input<typeof searchInputSchema>;
export type TypedSearch = z.output<typeof searchInputSchema>;

/** A search with its budget in the destination's currency. */
export type Search = Omit<TypedSearch, "budget"> & { budget: number };
