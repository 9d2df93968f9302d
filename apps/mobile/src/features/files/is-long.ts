import type { PictureSize } from "@overseas/domain/files/picture-size";

/** Taller than any phone's screen, as a scrolling screenshot is. Shown whole, it would be a sliver. */
export function isLong({ width, height }: PictureSize): boolean {
  return height > 2.5 * width;
}
