import { createQueryClient } from "./create-query-client";

/** Holds what belongs to no account, and so outlives a sign-out. */
export const publicQueries = createQueryClient();
// No provider holds it while an account is open, and it must still hear that the connection is back.
publicQueries.mount();
