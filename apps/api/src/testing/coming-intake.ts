export const NEXT_YEAR = new Date().getFullYear() + 1;
/** An intake that is never in the past, whenever the tests run. */
export const COMING_INTAKE = `Sep ${NEXT_YEAR}`;
