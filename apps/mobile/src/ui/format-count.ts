const MOST_COUNTED = 99;

/** A count short enough for a badge, which never claims fewer than there are. */
export function formatCount(count: number): string {
  return count > MOST_COUNTED ? `${MOST_COUNTED}+` : String(count);
}
