/** A hash of every answer's schema, written by `npm run pnpm -- contract`. */
export const ANSWER_SHAPES = "f7c11ee746a7";
