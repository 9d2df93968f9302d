import { z } from "zod";

/** The code of the 409 for an edit made on old values. Its `detail` holds those that stand now. */
export const EDIT_CLASH = "edit_clash";

/** What a PATCH carries: only what changed, and what the caller saw in those fields. */
export type Edit<Fields> = Partial<Fields> & { was?: Record<string, unknown> };

/** Its values are not checked, since what was stored under an older rule can still be edited. */
export const wasField = z
  .record(z.string(), z.unknown(), "Give the values that you saw, by field")
  .optional();

/** Compares as JSON would carry them, where a value that is left out is null. */
export function isSameValue(a: unknown, b: unknown): boolean {
  return JSON.stringify(a ?? null) === JSON.stringify(b ?? null);
}

export function editBetween<Fields extends object>(
  seen: Record<string, unknown>,
  wanted: Fields,
): Edit<Fields> {
  const changes = Object.entries(wanted).filter(([name, value]) => !isSameValue(value, seen[name]));
  return {
    ...(Object.fromEntries(changes) as Partial<Fields>),
    was: Object.fromEntries(changes.map(([name]) => [name, seen[name] ?? null])),
  };
}
