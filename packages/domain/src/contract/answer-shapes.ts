/** A hash of every answer's schema, written by `npm run pnpm -- contract`. */
export const ANSWER_SHAPES = "6ac1de2d4568";
