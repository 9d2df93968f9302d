import { readBudget } from "@overseas/domain/money/budget";
import type { TypedBudget } from "@overseas/domain/money/budget";
import type { Rates } from "@overseas/domain/money/rates";
import { badFields } from "../../platform/refusal.ts";

/** A body's `budget` in one currency, or a refusal beside that field. */
export function budgetWorth(typed: TypedBudget, currency: string, rates: Rates): number {
  const budget = readBudget(typed, currency, rates);
  if (typeof budget === "string") throw badFields({ budget });
  return budget;
}
