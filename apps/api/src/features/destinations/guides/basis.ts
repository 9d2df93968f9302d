import type { Basis } from "@overseas/domain/destinations/guide";

/** When the built-in guides were last gone through. */
export const REVIEWED_ON = "2027-01-06";

export function ruleFrom(date: string): Basis {
  return { standing: "rule", applies: "from", date };
}

export function ruleAsOf(date: string): Basis {
  return { standing: "rule", applies: "as_of", date };
}

export function typicalAsOf(date: string): Basis {
  return { standing: "typical", applies: "as_of", date };
}

export function unsettledAsOf(date: string): Basis {
  return { standing: "unsettled", applies: "as_of", date };
}

/** A rule of thumb, or a figure with no dated source behind it. */
export const TYPICAL = typicalAsOf(REVIEWED_ON.slice(0, "YYYY-MM".length));
