/** Tells a desk from a phone's browser. */
export function hasMouse(): boolean {
  return !matchMedia("(pointer: coarse)").matches;
}
