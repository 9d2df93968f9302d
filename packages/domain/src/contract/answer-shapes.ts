/** A hash of every answer's schema, written by `npm run pnpm -- contract`. */
export const ANSWER_SHAPES = "0cfb0a960b14";
