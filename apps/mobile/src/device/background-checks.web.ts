import type { backgroundChecks as onPhones } from "./background-checks";

/** A hidden tab keeps its socket, and nothing wakes a closed one. */
export const backgroundChecks: typeof onPhones = {
  define: () => {},
  start: async () => {},
  stop: async () => {},
  isHeadless: () => false,
};
