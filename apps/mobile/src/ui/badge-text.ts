const MOST_COUNTED = 99;

/** A count as a badge shows it: nothing for none, and "99+" past two digits. */
export function badgeText(count: number): string | undefined {
  if (count <= 0) return undefined;
  return count > MOST_COUNTED ? `${MOST_COUNTED}+` : String(count);
}
