import type { Application } from "@overseas/domain/applications/application";
import { earliestFirst } from "@overseas/domain/applications/urgency";

/** An order that no move or choice can change, for rows and columns that must keep their places. */
export function inOrderStarted(applications: readonly Application[]): Application[] {
  return [...applications].sort(
    (a, b) => earliestFirst(a.created_at, b.created_at) || earliestFirst(a.id, b.id),
  );
}
