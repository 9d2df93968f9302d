import type { Guide } from "@overseas/domain/destinations/guide";

/** The rules of thumb for a destination that has none of its own. */
export const TYPICAL_ASKS: Guide["entry"]["typical"] = {
  section_margin: 0.5,
  max_backlogs: 4,
  higher_scores: [],
};
