export interface PictureSize {
  width: number;
  height: number;
}

export interface PictureBudget {
  pixels: number;
  /** Kept whatever it costs in pixels, since a long screenshot is read across its short edge. */
  shortEdge: number;
}

/** The most that a JPEG can hold. */
const MAX_EDGE = 65_500;

/** Goes by area, which treats a page and a long screenshot alike. It never enlarges. */
export function sizeWithin({ width, height }: PictureSize, budget: PictureBudget): PictureSize {
  const wanted = Math.max(
    Math.sqrt(budget.pixels / (width * height)),
    budget.shortEdge / Math.min(width, height),
  );
  const scale = Math.min(1, wanted, MAX_EDGE / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
