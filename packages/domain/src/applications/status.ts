import { z } from "zod";

/** The path of an application that succeeds. */
export const STATUS_PATH = [
  "draft",
  "submitted",
  "offer_received",
  "offer_accepted",
  "visa_filed",
  "visa_granted",
] as const;
const ENDINGS = ["refused", "withdrawn"] as const;

export const STATUSES = [...STATUS_PATH, ...ENDINGS] as const;
export const statusSchema = z.enum(STATUSES, "Choose a status");
export type Status = z.infer<typeof statusSchema>;

export function isFinal(status: Status): boolean {
  return status === "refused" || status === "withdrawn";
}

/** The steps of the path that come after `status`; none once it is final. */
export function stepsAhead(status: Status): Status[] {
  return isFinal(status) ? [] : STATUS_PATH.slice(STATUSES.indexOf(status) + 1);
}

/** One step forward, or either ending. */
export function movesFrom(status: Status): Status[] {
  return isFinal(status) ? [] : [...stepsAhead(status).slice(0, 1), ...ENDINGS];
}

/** A refusal after the visa was filed is the visa's, not the institute's. */
export function isVisaRefusal(from: Status | null, to: Status): boolean {
  return to === "refused" && (from === "visa_filed" || from === "visa_granted");
}
