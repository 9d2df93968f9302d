export const hasMouse = matchMedia("(pointer: fine)").matches;

/** A browser scrolls cards by itself, for fingers, wheels and keyboards alike. */
export function useSwipeDeck(): boolean {
  return false;
}

export function SwipeDeck(): null {
  return null;
}
