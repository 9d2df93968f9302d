import { z } from "zod";
import { optionalText } from "../contract/fields.ts";
import { DESTINATION_CURRENCIES, destinationSchema } from "../destinations/destination.ts";
import { targetLevelSchema } from "../eligibility/target-level.ts";
import { readAmount } from "../institutes/fee.ts";

const MAX_BUDGET = 100_000_000;
const ASK_FOR_BUDGET = "Enter your yearly budget for tuition, such as 20,000";

const budgetField = z
  .union([z.number(), z.string().max(40, { error: ASK_FOR_BUDGET, abort: true })], ASK_FOR_BUDGET)
  .transform((typed, context) => {
    const budget = readAmount(typed);
    if (budget && budget.amount >= 1 && budget.amount <= MAX_BUDGET) return budget;
    context.addIssue({ code: "custom", message: ASK_FOR_BUDGET });
    return z.NEVER;
  });

/** The search form and the body of its route. The budget may come as people type it. */
export const searchInputSchema = z
  .object({
    destination: destinationSchema,
    target_level: targetLevelSchema,
    /** Empty means any field. */
    field: optionalText(100).default(""),
    /** A year's tuition, in the destination's currency. */
    budget: budgetField,
  })
  .superRefine(({ destination, budget: { currencies } }, context) => {
    const currency = DESTINATION_CURRENCIES[destination];
    if (currencies.length === 0 || currencies.includes(currency)) return;
    const message = `Fees there are in ${currency}. Enter your budget in ${currency}`;
    context.addIssue({ code: "custom", path: ["budget"], message });
  })
  .transform(({ budget, ...rest }) => ({ ...rest, budget: budget.amount }));
export type SearchInput = z.input<typeof searchInputSchema>;
export type Search = z.output<typeof searchInputSchema>;
