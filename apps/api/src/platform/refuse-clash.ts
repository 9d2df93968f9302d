import { EDIT_CLASH, isSameValue } from "@overseas/domain/contract/edit";
import { conflict } from "./refusal.ts";

/**
 * Refuses an edit whose `was` no longer holds. Call it with the row locked, and pass
 * as `current` only fields that the caller may read, since the refusal names their values.
 */
export function refuseClash(current: object, was: Record<string, unknown> = {}): void {
  const clashes = Object.entries(current).filter(
    ([name, value]) => Object.hasOwn(was, name) && !isSameValue(value, was[name]),
  );
  if (clashes.length === 0) return;
  const message = "This has just changed. Check it, then save again";
  throw Object.assign(conflict(EDIT_CLASH, message), {
    fields: Object.fromEntries(clashes.map(([name]) => [name, message])),
    detail: Object.fromEntries(clashes),
  });
}
