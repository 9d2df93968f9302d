import { matchesSearch } from "../search/search-words.ts";
import type { Branch } from "./branch.ts";

/** Words that people put around a place's name, and that are true of every branch. */
const OF_ANY_BRANCH = "the overseas branches offices centres centers in at near city";

export function findBranches(branches: readonly Branch[], typed: string): Branch[] {
  const matching = (more: string): Branch[] =>
    branches.filter(({ name, address, city, other_names }) =>
      matchesSearch([name, address, city, ...other_names, more].join(" "), typed),
    );
  const named = matching("");
  return named.length > 0 ? named : matching(OF_ANY_BRANCH);
}
