import { DESTINATION_CURRENCIES } from "../destinations/destination.ts";
import type { Qualification } from "../eligibility/qualification.ts";
import { carryBudget } from "../money/budget.ts";
import type { Rates } from "../money/rates.ts";
import type { Shortlist } from "./endpoints.ts";
import type { TypedSearch } from "./search.ts";

export type PastSearch = NonNullable<Shortlist["search"]>;

export function isOutdated(search: PastSearch, { updated_at }: Qualification): boolean {
  return updated_at > search.searched_at;
}

/**
 * A past search as it should be asked now: at the level of any newer
 * qualifications and, for another destination, with a budget of the same worth.
 */
export function searchAgain(
  past: PastSearch,
  qualification: Qualification,
  rates: Rates,
  destination = past.destination,
): TypedSearch {
  const typed = past.budget_typed ?? past.budget.toLocaleString("en-GB");
  const from = DESTINATION_CURRENCIES[past.destination];
  return {
    destination,
    target_level: (isOutdated(past, qualification) ? qualification : past).target_level,
    field: past.field,
    budget: carryBudget(typed, from, DESTINATION_CURRENCIES[destination], rates),
  };
}
