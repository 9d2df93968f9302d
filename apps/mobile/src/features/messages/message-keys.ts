import type { DeliveryState } from "./thread-rows";

export const messageKeys = {
  search: (studentId: string, q: string) => ["messages", studentId, "search", q] as const,
  /** Receipts carry marks and not times, so the times are asked for as the state changes. */
  times: (studentId: string, id: string, state: DeliveryState | undefined) =>
    ["messages", studentId, id, state] as const,
  summary: (studentId: string) => ["threads", studentId] as const,
};
